use crate::agreements::{Record, Slot};
use crate::error::{ErrorCode, Result};

/// Checks that the holder of `email` may respond in `slot`.
pub fn require_eligible_email(record: &Record, slot: &Slot, email: &str) -> Result<()> {
    let holds_other_slot = record
        .list_current_slots()
        .any(|other| other.key != slot.key && other.reserved_email() == Some(email));
    let refusal = if record.author_email.as_deref() == Some(email) {
        ErrorCode::AuthorCannotRespond
    } else if slot.reserved_email() == Some(email) {
        return Ok(());
    } else if holds_other_slot {
        ErrorCode::EmailHoldsOtherSlot
    } else if slot.user_id.is_some() {
        ErrorCode::SlotTaken
    } else if slot.reserved_email().is_some() {
        ErrorCode::SlotEmailMismatch
    } else {
        return Ok(());
    };
    Err(refusal.into())
}
