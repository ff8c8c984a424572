use anyhow::Context;
use uuid::Uuid;

use crate::agreements::{Record, Response, Slot};
use crate::database::WriteTransaction;
use crate::error::{ErrorCode, Result};

pub async fn set_contact(
    transaction: &mut WriteTransaction,
    record: &mut Record,
    slot_key: Uuid,
    contact: Option<String>,
) -> Result<()> {
    sqlx::query!(
        "UPDATE participants SET contact = ? WHERE key = ?",
        contact,
        slot_key
    )
    .execute(&mut transaction.connection)
    .await?;
    get_slot_mut(record, slot_key)?.contact = contact;
    Ok(())
}

/// Fails with `session_invalid` if the user has deleted their account since the request began.
pub async fn bind_slot(
    transaction: &mut WriteTransaction,
    record: &mut Record,
    slot_key: Uuid,
    user_id: Uuid,
    email: String,
) -> Result<()> {
    let result = sqlx::query!(
        "UPDATE participants SET user_id = ?1
         WHERE agreement_id = ?2 AND key = ?3 AND (SELECT email FROM users WHERE id = ?1) = ?4",
        user_id,
        record.id,
        slot_key,
        email,
    )
    .execute(&mut transaction.connection)
    .await?;
    if result.rows_affected() == 0 {
        return Err(ErrorCode::SessionInvalid.into());
    }
    let slot = get_slot_mut(record, slot_key)?;
    slot.user_id = Some(user_id);
    slot.verified_email = Some(email);
    Ok(())
}

pub async fn reset_slot(
    transaction: &mut WriteTransaction,
    record: &mut Record,
    slot_key: Uuid,
) -> Result<()> {
    let agreement_id = record.id;
    let slot = get_slot_mut(record, slot_key)?;
    let user_id = slot.user_id.take();
    slot.verified_email = None;
    slot.binding_number += 1;
    sqlx::query!(
        "UPDATE participants SET user_id = NULL, binding_number = ? WHERE key = ?;
         DELETE FROM listings WHERE agreement_id = ? AND user_id = ?",
        slot.binding_number,
        slot_key,
        agreement_id,
        user_id,
    )
    .execute(&mut transaction.connection)
    .await?;
    Ok(())
}

pub async fn add_response(
    transaction: &mut WriteTransaction,
    record: &mut Record,
    response: Response,
) -> Result<()> {
    let version = record.get_current_version()?.number;
    sqlx::query!(
        "INSERT INTO responses (agreement_id, participant_key, binding_number, version, content_hash,
                                decision, typed_name, decline_reason, responded_at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)",
        record.id,
        response.participant_key,
        response.binding_number,
        version,
        response.content_hash,
        response.decision,
        response.typed_name,
        response.decline_reason,
        response.responded_at,
    )
    .execute(&mut transaction.connection)
    .await?;
    record.responses.push(response);
    Ok(())
}

fn get_slot_mut(record: &mut Record, slot_key: Uuid) -> Result<&mut Slot> {
    let slot = record.slots.iter_mut().find(|slot| slot.key == slot_key);
    Ok(slot.context("slot_key is not in the record")?)
}
