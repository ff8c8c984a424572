//! Confirming and declining.

use std::sync::Arc;

use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::codes::build_visitor_credential;
use super::eligibility::require_eligible_email;
use crate::accounts::{EmailAddress, upsert_user};
use crate::activity::{EventType, NewEvent};
use crate::agreements::{
    Access, Decision, Effects, Notification, ParticipantStatus, Record, RecordUpdate, Response,
    Slot, authorize, change_agreement,
};
use crate::auth::AuthenticatedUser;
use crate::auth::codes::{CodeScope, VerifiedCode, verify_code};
use crate::database::WriteTransaction;
use crate::error::{Error, ErrorCode, FieldErrorCode, Result};
use crate::language::Language;
use crate::limits::{MAX_DECLINE_REASON_LENGTH, MAX_NAME_LENGTH};
use crate::payments::require_compatible_payments;
use crate::state::AppState;
use crate::validation::{Validator, normalize_line, normalize_paragraphs};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ResponseRequest {
    pub participant_id: Uuid,
    pub name: String,
    pub decision: Decision,
    /// The hash of the terms that the participant saw.
    pub content_hash: String,
    pub decline_reason: Option<String>,
    /// Required with `verificationCode`, unless the request has a session.
    pub email: Option<String>,
    pub verification_code: Option<String>,
    /// For the participant's emails. The default is the language of the code request.
    pub language: Option<Language>,
    /// An IANA name, for the times in the participant's emails. An unknown one is ignored.
    pub time_zone: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Receipt {
    pub agreement_id: Uuid,
    pub responded_at: DateTime<Utc>,
    /// Opens the `/agreements/{id}` routes in the `X-Receipt-Token` header.
    pub receipt_token: String,
    pub receipt_url: String,
}

impl Receipt {
    pub(super) fn new(state: &AppState, record: &Record, slot: &Slot, response: &Response) -> Self {
        Self {
            agreement_id: record.id,
            responded_at: response.responded_at,
            receipt_token: slot.build_receipt_token(state),
            receipt_url: slot.build_receipt_url(state),
        }
    }
}

/// How the responder proved their email.
enum Responder {
    SignedIn(AuthenticatedUser),
    Verified(EmailAddress, VerifiedCode),
}

impl Responder {
    fn email(&self) -> &str {
        match self {
            Self::SignedIn(user) => &user.email,
            Self::Verified(email, _) => email.as_str(),
        }
    }

    /// Creates the user of a verified email that has none.
    async fn resolve_user_id(
        &self,
        transaction: &mut WriteTransaction,
        request: &ResponseRequest,
    ) -> Result<Uuid> {
        match self {
            Self::SignedIn(user) => Ok(user.id),
            Self::Verified(email, code) => {
                let language = request.language.unwrap_or(code.language);
                let time_zone = request
                    .time_zone
                    .as_deref()
                    .and_then(|name| name.parse::<Tz>().ok());
                upsert_user(transaction, email, Some(language), time_zone).await
            }
        }
    }
}

/// Records a response. A code in `request` takes precedence over `user`.
pub async fn submit_response(
    state: &Arc<AppState>,
    share_token: &str,
    user: Option<AuthenticatedUser>,
    request: ResponseRequest,
) -> Result<Receipt> {
    let request = request.normalize()?;
    let responder = identify_responder(state, share_token, user, &request).await?;
    let (participant_id, content_hash) = (request.participant_id, request.content_hash.clone());

    let access = change_agreement(
        state,
        build_visitor_credential(share_token),
        async move |transaction, access| {
            if let Responder::Verified(_, code) = &responder {
                code.consume(transaction, &request.describe_for_code(&access.record))
                    .await?;
            }
            record_response(transaction, access, &responder, &request).await
        },
    )
    .await?;

    let record = &access.record;
    let slot = record
        .find_current_slot(participant_id)
        .ok_or(ErrorCode::NotFound)?;
    let response = record
        .find_response(slot, &content_hash)
        .ok_or(ErrorCode::NotFound)?;
    Ok(Receipt::new(state, record, slot, response))
}

impl ResponseRequest {
    fn normalize(mut self) -> Result<Self> {
        self.name = normalize_line(&self.name);
        self.decline_reason = self
            .decline_reason
            .map(|reason| normalize_paragraphs(&reason))
            .filter(|reason| self.decision == Decision::Decline && !reason.is_empty());

        let mut validator = Validator::default();
        validator.check_required("name", &self.name);
        validator.check_length("name", &self.name, MAX_NAME_LENGTH);
        let decline_reason = self.decline_reason.as_deref().unwrap_or_default();
        validator.check_length("declineReason", decline_reason, MAX_DECLINE_REASON_LENGTH);
        validator.finish()?;
        Ok(self)
    }

    /// Identifies the response, so that a used code is accepted again only for the same one, and
    /// not after its slot was reset.
    fn describe_for_code(&self, record: &Record) -> String {
        let slot = record.find_current_slot(self.participant_id);
        format!(
            "{:?}",
            (
                self.participant_id,
                slot.map(|slot| slot.binding_number),
                self.decision,
                &self.content_hash,
                &self.name,
                &self.decline_reason
            )
        )
    }
}

async fn identify_responder(
    state: &AppState,
    share_token: &str,
    user: Option<AuthenticatedUser>,
    request: &ResponseRequest,
) -> Result<Responder> {
    let Some(typed_code) = &request.verification_code else {
        let missing_code = || Error::invalid_field("verificationCode", FieldErrorCode::Required);
        return user.map(Responder::SignedIn).ok_or_else(missing_code);
    };
    let agreement_id = authorize(state, &build_visitor_credential(share_token))
        .await?
        .record
        .id;
    let email = EmailAddress::parse_field("email", request.email.as_deref().unwrap_or_default())?;
    let code = verify_code(
        state,
        &email,
        CodeScope::Agreement(agreement_id),
        typed_code,
    )
    .await?;
    Ok(Responder::Verified(email, code))
}

async fn record_response(
    transaction: &mut WriteTransaction,
    access: &Access,
    responder: &Responder,
    request: &ResponseRequest,
) -> Result<Option<Effects>> {
    let record = &access.record;
    let version = record.get_current_version()?;
    let slot = record
        .find_current_slot(request.participant_id)
        .ok_or(ErrorCode::ContentHashMismatch)?;
    require_eligible_email(record, slot, responder.email())?;

    let earlier_response = record.find_response(slot, &request.content_hash);
    let is_retry = earlier_response.is_some_and(|earlier| {
        earlier.decision == request.decision && earlier.decline_reason == request.decline_reason
    });
    if is_retry {
        return Ok(None);
    }
    access.record.require_open()?;
    if request.content_hash != version.content_hash {
        return Err(ErrorCode::ContentHashMismatch.into());
    }
    match (ParticipantStatus::from(earlier_response), request.decision) {
        (ParticipantStatus::Confirmed, _) => return Err(ErrorCode::AlreadyConfirmed.into()),
        (ParticipantStatus::Declined, Decision::Decline) => {
            return Err(ErrorCode::AlreadyDeclined.into());
        }
        // A payment made under the confirmed version since this one was written would change meaning.
        (_, Decision::Confirm) => require_compatible_payments(record, &version.terms)?,
        (_, Decision::Decline) => {}
    }

    let user_id = responder.resolve_user_id(transaction, request).await?;
    let response = Response {
        participant_key: slot.key,
        binding_number: slot.binding_number,
        content_hash: version.content_hash.clone(),
        decision: request.decision,
        typed_name: request.name.clone(),
        decline_reason: request.decline_reason.clone(),
        responded_at: transaction.now,
    };
    let mut effects = build_effects(record, slot, user_id, response)?;
    if slot.user_id.is_none() {
        effects.updates.push(RecordUpdate::BindSlot {
            slot_key: slot.key,
            user_id,
            email: responder.email().to_owned(),
        });
    }
    Ok(Some(effects))
}

/// `record` is the state before the response.
fn build_effects(
    record: &Record,
    slot: &Slot,
    user_id: Uuid,
    response: Response,
) -> Result<Effects> {
    let current = record.get_current_version()?;
    let (version, participant_id, decision) =
        (current.number, slot.participant_id, response.decision);
    let participant = current
        .terms
        .find_participant(participant_id)
        .ok_or(ErrorCode::NotFound)?;
    let event_type = match decision {
        Decision::Confirm => EventType::Confirmed,
        Decision::Decline => EventType::Declined,
    };
    let event = NewEvent::new(event_type, user_id, &participant.name);
    let mut effects = Effects::new(RecordUpdate::AddResponse(response), event);

    let confirmed_count = record.count_participants(current, ParticipantStatus::Confirmed);
    if decision == Decision::Confirm && confirmed_count + 1 == current.terms.participants.len() {
        let other_slots = record
            .list_current_slots()
            .filter(|slot| slot.participant_id != participant_id);
        let party_ids = other_slots
            .filter_map(Slot::party_id)
            .chain([user_id, record.author_id]);
        effects.notify(party_ids, &Notification::Completed { version });
    } else {
        effects.notify([user_id], &Notification::ResponseCopy { version, decision });
        effects.notify(
            [record.author_id],
            &Notification::ResponseReceived {
                version,
                participant_id,
                decision,
            },
        );
    }
    Ok(effects)
}
