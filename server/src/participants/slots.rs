//! Corrections that the author makes to a slot without a revision.

use actix_web::web::{Data, Json, Path};
use actix_web::{patch, post};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::activity::{EventType, NewEvent};
use crate::agreements::{
    Action, Agreement, Credential, Effects, MutationRequest, Record, RecordUpdate, Slot,
    change_agreement, is_repeated_mutation, normalize_contact, validate_contact,
};
use crate::error::{Error, ErrorCode, Result};
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
pub struct UpdateContactRequest {
    /// An email address or phone number; absent or blank to remove it.
    contact: Option<String>,
}

/// Corrects the contact of a slot that nobody has responded in.
#[utoipa::path(responses((status = OK, body = Agreement)), security(("session" = [])))]
#[patch("/agreements/{id}/participants/{participantId}")]
pub async fn update_contact(
    state: Data<AppState>,
    credential: Credential,
    path: Path<(Uuid, Uuid)>,
    request: Json<UpdateContactRequest>,
) -> Result<Json<Agreement>> {
    let (_, participant_id) = *path;
    let contact = request.contact.as_deref().and_then(normalize_contact);
    let access = change_agreement(&state, credential, async move |_, access| {
        access.require_author()?;
        let slot = access
            .record
            .find_current_slot(participant_id)
            .ok_or(ErrorCode::NotFound)?;
        if slot.contact == contact {
            return Ok(None);
        }
        access.require_action(Action::ManageSlots)?;
        if slot.user_id.is_some() {
            return Err(ErrorCode::SlotTaken.into());
        }
        if let Some(contact) = &contact {
            validate_new_contact(&access.record, contact)?;
        }
        Ok(Some(Effects {
            updates: vec![RecordUpdate::SetContact {
                slot_key: slot.key,
                contact,
            }],
            ..Effects::default()
        }))
    })
    .await?;
    Ok(Json(access.build_view(&state)?))
}

fn validate_new_contact(record: &Record, contact: &str) -> Result<()> {
    let taken_emails: Vec<&str> = record
        .list_current_slots()
        .filter_map(Slot::reserved_email)
        .collect();
    validate_contact(
        contact,
        record.author_email.as_deref().unwrap_or_default(),
        &taken_emails,
    )
    .map_err(|code| Error::invalid_field("contact", code))
}

/// Frees a slot that the wrong person took. Their response stops counting and their receipt link ends.
#[utoipa::path(responses((status = OK, body = Agreement)), security(("session" = [])))]
#[post("/agreements/{id}/participants/{participantId}/reset")]
pub async fn reset_slot(
    state: Data<AppState>,
    credential: Credential,
    path: Path<(Uuid, Uuid)>,
    Json(request): Json<MutationRequest>,
) -> Result<Json<Agreement>> {
    let (_, participant_id) = *path;
    let access = change_agreement(&state, credential, async move |transaction, access| {
        access.require_author()?;
        let record = &access.record;
        if is_repeated_mutation(transaction, record.id, request.mutation_id).await? {
            return Ok(None);
        }
        access.require_action(Action::ManageSlots)?;
        let slot = record
            .find_current_slot(participant_id)
            .ok_or(ErrorCode::NotFound)?;
        if !access.can_reset_slot(slot) {
            return Err(ErrorCode::SlotResetUnavailable.into());
        }

        let participant = record
            .get_current_version()?
            .terms
            .find_participant(participant_id);
        let event = NewEvent {
            participant_name: participant.map(|participant| participant.name.clone()),
            ..NewEvent::by_viewer(EventType::SlotReset, access)?
        };
        let update = RecordUpdate::ResetSlot { slot_key: slot.key };
        Ok(Some(Effects::new(update, event)))
    })
    .await?;
    Ok(Json(access.build_view(&state)?))
}
