use anyhow::Context;
use uuid::Uuid;

use crate::agreements::Record;
use crate::database::WriteTransaction;
use crate::error::Result;
use crate::payments::{PaymentStatus, StoredPayment};

pub async fn add_payment(
    transaction: &mut WriteTransaction,
    record: &mut Record,
    payment: StoredPayment,
) -> Result<()> {
    let currency_code = payment.currency.code();
    sqlx::query!(
        "INSERT INTO payments (agreement_id, id, participant_id, participant_name, amount_minor,
                               currency, payer, status, created_at, updated_at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)",
        record.id,
        payment.id,
        payment.original_participant_id,
        payment.participant_name,
        payment.amount_minor,
        currency_code,
        payment.payer,
        payment.status,
        payment.created_at,
        payment.updated_at,
    )
    .execute(&mut transaction.connection)
    .await?;
    record.payments.push(payment);
    Ok(())
}

pub async fn set_payment_status(
    transaction: &mut WriteTransaction,
    record: &mut Record,
    payment_id: Uuid,
    status: PaymentStatus,
) -> Result<()> {
    let payment = record
        .payments
        .iter_mut()
        .find(|payment| payment.id == payment_id)
        .context("payment_id is not in the record")?;
    payment.status = status;
    payment.updated_at = transaction.now;
    sqlx::query!(
        "UPDATE payments SET status = ?, updated_at = ? WHERE agreement_id = ? AND id = ?",
        payment.status,
        payment.updated_at,
        record.id,
        payment.id,
    )
    .execute(&mut transaction.connection)
    .await?;
    Ok(())
}
