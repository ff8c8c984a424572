//! Email verification for link holders.

use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::eligibility::require_eligible_email;
use super::responses::Receipt;
use super::views::log_view;
use crate::accounts::EmailAddress;
use crate::activity::{EventType, NewEvent};
use crate::agreements::{Credential, authorize};
use crate::auth::ClientAddress;
use crate::auth::codes::{CodeScope, send_code, verify_code};
use crate::error::{ErrorCode, Result};
use crate::language::Language;
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LinkCodeRequest {
    /// The slot to respond in. Left out by someone who has responded and asks for their receipt.
    pub participant_id: Option<Uuid>,
    pub email: String,
    #[serde(default)]
    pub language: Language,
}

pub(super) fn build_visitor_credential(share_token: &str) -> Credential {
    Credential::Link {
        share_token: share_token.to_owned(),
        user_id: None,
    }
}

pub async fn request_link_code(
    state: &AppState,
    share_token: &str,
    request: &LinkCodeRequest,
    client_address: ClientAddress,
) -> Result<()> {
    let access = authorize(state, &build_visitor_credential(share_token)).await?;
    let record = &access.record;
    let email = EmailAddress::parse_field("email", &request.email)?;
    if let Some(participant_id) = request.participant_id {
        access.record.require_open()?;
        // A slot disappears only through a revision, so the caller holds outdated terms.
        let slot = record
            .find_current_slot(participant_id)
            .ok_or(ErrorCode::ContentHashMismatch)?;
        if let Err(refusal) = require_eligible_email(record, slot, email.as_str()) {
            // A refusal tells whose email this is, so unlimited ones would let a link holder guess it.
            state.code_guards.count_request(client_address)?;
            return Err(refusal);
        }
    }
    send_code(
        state,
        &email,
        CodeScope::Agreement(record.id),
        request.language,
        client_address,
    )
    .await?;
    log_view(state, &access, NewEvent::anonymous(EventType::Viewed)).await
}

/// Returns the receipt of the slot that `typed_email` is bound to.
pub async fn recover_receipt(
    state: &AppState,
    share_token: &str,
    typed_email: &str,
    typed_code: &str,
) -> Result<Receipt> {
    let record = authorize(state, &build_visitor_credential(share_token))
        .await?
        .record;
    let email = EmailAddress::parse_field("email", typed_email)?;
    let code = verify_code(state, &email, CodeScope::Agreement(record.id), typed_code).await?;

    let slot = record
        .list_current_slots()
        .find(|slot| slot.verified_email.as_deref() == Some(email.as_str()));
    let slot = slot.ok_or(ErrorCode::NotAParticipant)?;
    let response = record
        .responses
        .iter()
        .rfind(|response| response.participant_key == slot.key);
    let receipt = Receipt::new(
        state,
        &record,
        slot,
        response.ok_or(ErrorCode::NotAParticipant)?,
    );
    state
        .database
        .run_write_transaction(async move |transaction| code.consume(transaction, "receipt").await)
        .await?;
    Ok(receipt)
}
