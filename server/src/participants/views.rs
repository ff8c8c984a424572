//! The `viewed` event. Only a POST logs one, because mail scanners and link previews fetch links.

use super::codes::build_visitor_credential;
use crate::activity::{EventType, NewEvent};
use crate::agreements::{Access, authorize, refresh_listings};
use crate::auth::AuthenticatedUser;
use crate::error::Result;
use crate::state::AppState;

pub async fn log_signed_in_view(
    state: &AppState,
    share_token: &str,
    user: &AuthenticatedUser,
) -> Result<()> {
    let access = authorize(state, &build_visitor_credential(share_token)).await?;
    let record = &access.record;
    if record.author_id == user.id {
        return Ok(());
    }
    let terms = &record.get_current_version()?.terms;
    let slot = record
        .list_current_slots()
        .find(|slot| slot.reserved_email() == Some(&user.email));
    let participant = slot.and_then(|slot| terms.find_participant(slot.participant_id));
    let event = NewEvent {
        actor_id: Some(user.id),
        actor_name: participant.map(|participant| participant.name.clone()),
        ..NewEvent::anonymous(EventType::Viewed)
    };
    log_view(state, &access, event).await
}

/// Logs `event` unless this version already has a view by the same actor, or is read-only.
pub async fn log_view(state: &AppState, access: &Access, event: NewEvent) -> Result<()> {
    if access.record.require_open().is_err() {
        return Ok(());
    }
    let agreement_id = access.record.id;
    let is_new = state
        .database
        .run_write_transaction(async move |transaction| {
            let is_new = event.insert(transaction, agreement_id).await?;
            if is_new {
                refresh_listings(transaction, agreement_id).await?;
            }
            Ok(is_new)
        })
        .await?;
    if is_new {
        state
            .live_updates
            .publish(&access.record.list_party_ids(), agreement_id);
    }
    Ok(())
}
