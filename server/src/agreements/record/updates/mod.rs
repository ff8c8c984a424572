//! Every way in which a finalized record changes. Each is written to the database and to the
//! loaded record together, which spares the single writer a second load.

mod payments;
mod slots;
mod versions;

use uuid::Uuid;

use super::{Record, Response};
use crate::agreements::share_token::generate_share_token;
use crate::database::WriteTransaction;
use crate::error::Result;
use crate::payments::{PaymentStatus, StoredPayment};
pub use versions::NewVersion;

pub enum RecordUpdate {
    AddVersion(Box<NewVersion>),
    /// Ends the current link and issues one that starts at the current version.
    ReplaceShareToken,
    Cancel,
    SetContact {
        slot_key: Uuid,
        contact: Option<String>,
    },
    BindSlot {
        slot_key: Uuid,
        user_id: Uuid,
        email: String,
    },
    ResetSlot {
        slot_key: Uuid,
    },
    AddResponse(Response),
    AddPayment(StoredPayment),
    SetPaymentStatus {
        payment_id: Uuid,
        status: PaymentStatus,
    },
}

impl RecordUpdate {
    pub async fn apply(
        self,
        transaction: &mut WriteTransaction,
        record: &mut Record,
    ) -> Result<()> {
        match self {
            Self::AddVersion(version) => versions::add_version(transaction, record, *version).await,
            Self::ReplaceShareToken => replace_share_token(transaction, record).await,
            Self::Cancel => cancel_record(transaction, record).await,
            Self::SetContact { slot_key, contact } => {
                slots::set_contact(transaction, record, slot_key, contact).await
            }
            Self::BindSlot {
                slot_key,
                user_id,
                email,
            } => slots::bind_slot(transaction, record, slot_key, user_id, email).await,
            Self::ResetSlot { slot_key } => slots::reset_slot(transaction, record, slot_key).await,
            Self::AddResponse(response) => slots::add_response(transaction, record, response).await,
            Self::AddPayment(payment) => payments::add_payment(transaction, record, payment).await,
            Self::SetPaymentStatus { payment_id, status } => {
                payments::set_payment_status(transaction, record, payment_id, status).await
            }
        }
    }
}

async fn replace_share_token(
    transaction: &mut WriteTransaction,
    record: &mut Record,
) -> Result<()> {
    record.share_token = Some(generate_share_token());
    record.share_token_version = record.get_current_version()?.number;
    sqlx::query!(
        "UPDATE agreements SET share_token = ?, share_token_version = ? WHERE id = ?",
        record.share_token,
        record.share_token_version,
        record.id,
    )
    .execute(&mut transaction.connection)
    .await?;
    Ok(())
}

async fn cancel_record(transaction: &mut WriteTransaction, record: &mut Record) -> Result<()> {
    record.cancelled_at = Some(transaction.now);
    sqlx::query!(
        "UPDATE agreements SET cancelled_at = ? WHERE id = ?",
        record.cancelled_at,
        record.id
    )
    .execute(&mut transaction.connection)
    .await?;
    Ok(())
}
