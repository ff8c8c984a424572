//! What an author writes, and its validation.

use std::collections::HashSet;

use chrono::{Datelike, NaiveDate};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::contact::{normalize_contact, validate_contact};
use crate::error::{FieldErrorCode, Result};
use crate::limits::{
    MAX_ATTACHMENT_COUNT, MAX_BODY_LENGTH, MAX_CONTACT_LENGTH, MAX_HANDLE_LENGTH, MAX_NAME_LENGTH,
    MAX_PARTICIPANT_COUNT, MAX_TITLE_LENGTH,
};
use crate::money::{Currency, Handles, split_equally, validate_amount};
use crate::validation::{Validator, normalize_line, normalize_paragraphs};

/// The side that pays the amount.
#[derive(
    Debug, Clone, Copy, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "lowercase")]
#[sqlx(rename_all = "lowercase")]
pub enum Payer {
    #[default]
    Participants,
    Author,
}

#[derive(Debug, Clone, Default, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AgreementContent {
    #[serde(default)]
    pub title: String,
    #[serde(default)]
    pub body: String,
    #[serde(default)]
    pub participants: Vec<ParticipantContent>,
    pub amount_minor: Option<i64>,
    pub currency: Option<Currency>,
    pub due_date: Option<NaiveDate>,
    #[serde(default)]
    pub handles: Handles,
    #[serde(default)]
    pub payer: Payer,
    /// Ids of files already uploaded to this agreement.
    #[serde(default)]
    pub attachment_ids: Vec<Uuid>,
    #[serde(default)]
    pub ai_drafted: bool,
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ParticipantContent {
    pub id: Uuid,
    pub name: String,
    /// An email address, which reserves the slot for it, or a phone number.
    pub contact: Option<String>,
    /// Participants without one split equally what the other allocations leave of the amount.
    pub allocation_minor: Option<i64>,
}

impl AgreementContent {
    /// Normalizes the content and checks the limits that hold even for an incomplete draft.
    pub fn into_draft(mut self) -> Result<Self> {
        self.title = normalize_line(&self.title);
        self.body = normalize_paragraphs(&self.body);
        self.handles.normalize();
        for participant in &mut self.participants {
            participant.name = normalize_line(&participant.name);
            participant.contact = participant.contact.as_deref().and_then(normalize_contact);
        }

        let mut validator = Validator::default();
        validator.check_length("title", &self.title, MAX_TITLE_LENGTH);
        validator.check_length("body", &self.body, MAX_BODY_LENGTH);
        let is_due_date_valid = self
            .due_date
            .is_none_or(|date| (1900..=9999).contains(&date.year()));
        validator.check("dueDate", is_due_date_valid, FieldErrorCode::Invalid);
        for (_, handle) in self.handles.iter() {
            validator.check_length("handles", handle, MAX_HANDLE_LENGTH);
        }
        self.check_amount(&mut validator);
        self.check_participant_limits(&mut validator);
        check_id_list(
            &mut validator,
            "attachmentIds",
            self.attachment_ids.clone(),
            MAX_ATTACHMENT_COUNT,
        );
        validator.finish()?;
        Ok(self)
    }

    /// Checks that normalized content can become a version. `verified_emails` holds, for each
    /// participant, the verified email that its slot is already bound to.
    pub fn validate_complete(
        &self,
        author_email: &str,
        verified_emails: &[Option<&str>],
    ) -> Result<()> {
        let mut validator = Validator::default();
        validator.check_required("title", &self.title);
        validator.check_required("body", &self.body);
        validator.check(
            "participants",
            !self.participants.is_empty(),
            FieldErrorCode::ParticipantsRequired,
        );

        let mut taken_emails: Vec<&str> = verified_emails.iter().flatten().copied().collect();
        for (index, participant) in self.participants.iter().enumerate() {
            validator.check_required(&format!("participants.{index}.name"), &participant.name);
            if let (Some(contact), None) = (&participant.contact, verified_emails[index]) {
                if let Err(code) = validate_contact(contact, author_email, &taken_emails) {
                    validator.add_error(format!("participants.{index}.contact"), code);
                }
                taken_emails.push(contact);
            }
        }

        if let Some(amount_minor) = self.amount_minor {
            self.handles.validate("handles", &mut validator);
            let has_one_payee = self.payer == Payer::Participants || self.participants.len() <= 1;
            validator.check("payer", has_one_payee, FieldErrorCode::SinglePayeeRequired);
            let is_within_amount = self.sum_explicit_allocations() <= amount_minor;
            validator.check(
                "allocations",
                is_within_amount,
                FieldErrorCode::AllocationsExceedAmount,
            );
        }
        validator.finish()
    }

    /// Returns each participant's allocation, in order; `None` for all when there is no amount.
    pub fn resolve_allocations(&self) -> Vec<Option<i64>> {
        let allocations = self
            .participants
            .iter()
            .map(|participant| participant.allocation_minor);
        let Some(amount_minor) = self.amount_minor else {
            return vec![None; self.participants.len()];
        };
        let unallocated_count = allocations.clone().filter(Option::is_none).count();
        let remainder_minor = amount_minor - self.sum_explicit_allocations();
        let mut equal_parts = split_equally(remainder_minor, unallocated_count).into_iter();
        allocations
            .map(|allocation| allocation.or_else(|| equal_parts.next()))
            .collect()
    }

    fn sum_explicit_allocations(&self) -> i64 {
        self.participants
            .iter()
            .filter_map(|participant| participant.allocation_minor)
            .fold(0, i64::saturating_add)
    }

    fn check_amount(&self, validator: &mut Validator) {
        match (self.amount_minor, self.currency) {
            (Some(amount_minor), Some(currency)) => {
                if let Err(code) = validate_amount(amount_minor, currency) {
                    validator.add_error("amountMinor", code);
                }
            }
            (Some(_), None) => validator.add_error("currency", FieldErrorCode::Required),
            (None, _) => {}
        }
    }

    fn check_participant_limits(&self, validator: &mut Validator) {
        let ids = self
            .participants
            .iter()
            .map(|participant| participant.id)
            .collect();
        check_id_list(validator, "participants", ids, MAX_PARTICIPANT_COUNT);
        for (index, participant) in self.participants.iter().enumerate() {
            let contact = participant.contact.as_deref().unwrap_or_default();
            validator.check_length(
                &format!("participants.{index}.name"),
                &participant.name,
                MAX_NAME_LENGTH,
            );
            validator.check_length(
                &format!("participants.{index}.contact"),
                contact,
                MAX_CONTACT_LENGTH,
            );
            if participant.allocation_minor.is_some_and(i64::is_negative) {
                validator.add_error(
                    format!("participants.{index}.allocationMinor"),
                    FieldErrorCode::AmountNegative,
                );
            }
        }
    }
}

fn check_id_list(validator: &mut Validator, field: &str, ids: Vec<Uuid>, max_count: usize) {
    validator.check(field, ids.len() <= max_count, FieldErrorCode::TooMany);
    let is_unique = ids.iter().collect::<HashSet<_>>().len() == ids.len();
    validator.check(field, is_unique, FieldErrorCode::Duplicate);
}
