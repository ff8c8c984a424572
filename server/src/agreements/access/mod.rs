//! Access is decided here and nowhere else: a credential resolves to one `Viewer` of one record.

mod credential;
mod permissions;
mod receipt_token;

use sqlx::SqliteExecutor;
use uuid::Uuid;

use super::record::{Record, RecordKey, load_record};
use crate::error::{ErrorCode, Result};
use crate::state::AppState;
pub use credential::{Credential, RECEIPT_TOKEN_HEADER};
pub use permissions::Action;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Viewer {
    Author,
    /// The person bound to the slot with this key.
    Participant(Uuid),
    /// A link holder who is not known to be a party.
    Visitor,
}

/// A record together with who is looking at it.
pub struct Access {
    pub record: Record,
    pub viewer: Viewer,
    pub credential: Credential,
}

/// Loads the agreement that `credential` names. Someone else's agreement is refused like an unknown one.
pub async fn authorize(state: &AppState, credential: &Credential) -> Result<Access> {
    load_access(
        state,
        &mut *state.database.acquire_reader().await?,
        credential,
    )
    .await
}

pub(super) async fn load_access(
    state: &AppState,
    executor: impl SqliteExecutor<'_>,
    credential: &Credential,
) -> Result<Access> {
    let (record, viewer) = match credential {
        Credential::User {
            agreement_id,
            user_id,
        } => {
            let record = load_record(executor, RecordKey::Id(*agreement_id)).await?;
            let record = record
                .filter(|record| !record.is_deleted())
                .ok_or(ErrorCode::NotFound)?;
            let viewer = Viewer::of_user(&record, *user_id).ok_or(ErrorCode::NotFound)?;
            (record, viewer)
        }
        Credential::Link {
            share_token,
            user_id,
        } => {
            let record = load_record(executor, RecordKey::ShareToken(share_token)).await?;
            let record = record.ok_or(ErrorCode::LinkNotFound)?;
            // The link shows the current version, to which a removed participant is not a party.
            let party = user_id
                .and_then(|user_id| Viewer::of_user(&record, user_id))
                .filter(|viewer| !viewer.is_removed(&record));
            (record, party.unwrap_or(Viewer::Visitor))
        }
        Credential::Receipt {
            receipt_token,
            agreement_id,
        } => {
            let key = receipt_token::parse_slot_key(receipt_token).ok_or(ErrorCode::NotFound)?;
            let record = load_record(executor, RecordKey::ParticipantKey(key)).await?;
            let record = record
                .filter(|record| agreement_id.is_none_or(|id| id == record.id))
                .filter(|record| {
                    record
                        .find_slot_by_key(key)
                        .is_some_and(|slot| slot.accepts_receipt_token(state, receipt_token))
                })
                .ok_or(ErrorCode::NotFound)?;
            (record, Viewer::Participant(key))
        }
    };
    Ok(Access {
        record,
        viewer,
        credential: credential.clone(),
    })
}
