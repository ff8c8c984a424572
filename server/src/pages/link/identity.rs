//! The first step of a response, which asks for a name and an email.

use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::accounts::EmailAddress;
use crate::agreements::{Action, Agreement, Participant, ParticipantStatus};
use crate::error::{FieldErrorCode, Result};
use crate::limits::MAX_NAME_LENGTH;
use crate::pages::verification::{Purpose, Verification};
use crate::validation::{Validator, normalize_line};

#[derive(Serialize, Deserialize)]
pub struct Identity {
    pub participant_id: Uuid,
    pub name: String,
    /// The hash of the terms that the first step showed.
    pub content_hash: String,
    /// Kept while a new code is sent.
    pub decline_reason: String,
}

impl Purpose for Identity {
    const COOKIE_NAME: &'static str = "response";
}

#[derive(Default, Deserialize)]
#[serde(default, rename_all = "camelCase")]
pub struct IdentityForm {
    pub participant_id: Option<Uuid>,
    pub name: String,
    pub email: String,
    pub content_hash: String,
}

impl From<Verification<Identity>> for IdentityForm {
    fn from(verification: Verification<Identity>) -> Self {
        Self {
            participant_id: Some(verification.purpose.participant_id),
            name: verification.purpose.name,
            email: verification.email,
            content_hash: verification.purpose.content_hash,
        }
    }
}

impl IdentityForm {
    /// Checks every field before a code is sent, so that all errors show at once.
    pub fn parse_identity(&self) -> Result<Identity> {
        let name = normalize_line(&self.name);
        let mut validator = Validator::default();
        validator.check(
            "participantId",
            self.participant_id.is_some(),
            FieldErrorCode::Required,
        );
        validator.check_required("name", &name);
        validator.check_length("name", &name, MAX_NAME_LENGTH);
        validator.check(
            "email",
            EmailAddress::parse(&self.email).is_some(),
            FieldErrorCode::EmailInvalid,
        );
        validator.finish()?;
        Ok(Identity {
            participant_id: self.participant_id.unwrap_or_default(),
            name,
            content_hash: self.content_hash.clone(),
            decline_reason: String::new(),
        })
    }

    /// Selects the only choice unless another slot was asked for, and fills empty fields from the selected one.
    pub fn fill_defaults(&mut self, choices: &[&Participant]) {
        let selected = match choices {
            [only_choice] if self.participant_id.is_none() => Some(only_choice),
            _ => choices
                .iter()
                .find(|choice| Some(choice.id) == self.participant_id),
        };
        self.participant_id = selected.map(|participant| participant.id);
        let is_untouched = self.content_hash.is_empty();
        if let Some(participant) = selected.filter(|_| is_untouched) {
            self.name.clone_from(&participant.name);
            self.email = participant.verified_email.clone().unwrap_or_default();
        }
    }
}

/// The participants that the viewer may respond as.
pub fn list_choices(agreement: &Agreement) -> Vec<&Participant> {
    if !agreement.actions.contains(&Action::Respond) {
        return Vec::new();
    }
    let is_choice = |participant: &&Participant| {
        participant.status != ParticipantStatus::Confirmed
            && !participant.deleted
            && agreement
                .viewer_participant_id
                .is_none_or(|id| id == participant.id)
    };
    agreement.participants.iter().filter(is_choice).collect()
}
