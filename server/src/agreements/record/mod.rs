//! Everything stored about one agreement. It is private: `Access` decides what a viewer gets of it.

mod load;
mod status;
mod updates;

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::content::AgreementContent;
use super::snapshot::Snapshot;
use crate::attachments::StoredAttachment;
use crate::error::{Error, ErrorCode, FieldErrorCode, Result};
use crate::payments::StoredPayment;
pub use load::{RecordKey, load_record};
pub use status::{AgreementStatus, ParticipantStatus};
pub use updates::{NewVersion, RecordUpdate};

#[derive(Debug, Default, PartialEq)]
pub struct Record {
    pub id: Uuid,
    pub author_id: Uuid,
    /// `None` once the author has deleted their account.
    pub author_email: Option<String>,
    pub author_display_name: Option<String>,
    /// `None` once the agreement is finalized, or the draft deleted.
    pub draft: Option<AgreementContent>,
    pub lock_version: i64,
    pub save_mutation_id: Uuid,
    pub ai_drafted: bool,
    pub share_token: Option<String>,
    pub share_token_version: i64,
    pub cancelled_at: Option<DateTime<Utc>>,
    pub updated_at: DateTime<Utc>,
    /// Oldest first, like `responses` and `payments`.
    pub versions: Vec<Version>,
    pub slots: Vec<Slot>,
    pub responses: Vec<Response>,
    pub payments: Vec<StoredPayment>,
    /// Every file uploaded to the agreement, whether or not a version names it.
    pub uploads: Vec<StoredAttachment>,
}

#[derive(Debug, PartialEq, Deserialize)]
#[serde(try_from = "load::VersionRow")]
pub struct Version {
    pub number: i64,
    pub created_at: DateTime<Utc>,
    pub content_hash: String,
    /// The exact text that `content_hash` covers.
    pub snapshot: String,
    /// `snapshot`, parsed.
    pub terms: Snapshot,
    pub attachments: Vec<StoredAttachment>,
}

/// A participant's position in the agreement, across the versions that name them.
#[derive(Debug, Default, PartialEq, Serialize, Deserialize)]
pub struct Slot {
    pub key: Uuid,
    pub participant_id: Uuid,
    pub contact: Option<String>,
    /// Set once the slot is bound.
    pub user_id: Option<Uuid>,
    /// The bound user's email; `None` once that user has deleted their account.
    pub verified_email: Option<String>,
    pub binding_number: i64,
    pub first_version: i64,
    pub last_version: Option<i64>,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(rename_all = "lowercase")]
pub enum Decision {
    Confirm,
    Decline,
}

#[derive(Debug, PartialEq, Deserialize)]
pub struct Response {
    pub participant_key: Uuid,
    pub binding_number: i64,
    pub content_hash: String,
    pub decision: Decision,
    pub typed_name: String,
    pub decline_reason: Option<String>,
    pub responded_at: DateTime<Utc>,
}

impl Slot {
    pub fn is_in_version(&self, number: i64) -> bool {
        self.first_version <= number && self.last_version.is_none_or(|last| number <= last)
    }

    pub fn is_removed(&self) -> bool {
        self.last_version.is_some()
    }

    /// The bound user, unless they have deleted their account.
    pub fn party_id(&self) -> Option<Uuid> {
        self.user_id.filter(|_| self.verified_email.is_some())
    }

    /// The only email that may respond in this slot, if there is one.
    pub fn reserved_email(&self) -> Option<&str> {
        match self.user_id {
            Some(_) => self.verified_email.as_deref(),
            None => self
                .contact
                .as_deref()
                .filter(|contact| contact.contains('@')),
        }
    }
}

impl Record {
    pub fn is_deleted(&self) -> bool {
        self.draft.is_none() && self.versions.is_empty()
    }

    pub fn get_current_version(&self) -> Result<&Version> {
        Ok(self
            .versions
            .last()
            .ok_or(ErrorCode::AgreementNotFinalized)?)
    }

    /// Refuses a draft, and a finalized agreement that has become read-only.
    pub fn require_open(&self) -> Result<()> {
        self.get_current_version()?;
        if self.cancelled_at.is_some() {
            Err(ErrorCode::AgreementCancelled.into())
        } else if self.author_email.is_none() {
            Err(ErrorCode::AuthorDeleted.into())
        } else {
            Ok(())
        }
    }

    pub fn find_version(&self, number: i64) -> Option<&Version> {
        self.versions
            .iter()
            .find(|version| version.number == number)
    }

    pub fn list_current_slots(&self) -> impl Iterator<Item = &Slot> {
        self.slots.iter().filter(|slot| !slot.is_removed())
    }

    pub fn find_current_slot(&self, participant_id: Uuid) -> Option<&Slot> {
        self.list_current_slots()
            .find(|slot| slot.participant_id == participant_id)
    }

    pub fn find_slot_by_key(&self, key: Uuid) -> Option<&Slot> {
        self.slots.iter().find(|slot| slot.key == key)
    }

    pub fn find_slot_in_version(&self, participant_id: Uuid, number: i64) -> Option<&Slot> {
        self.slots
            .iter()
            .find(|slot| slot.participant_id == participant_id && slot.is_in_version(number))
    }

    pub fn find_payment(&self, payment_id: Uuid) -> Option<&StoredPayment> {
        self.payments
            .iter()
            .find(|payment| payment.id == payment_id)
    }

    /// Returns the current slot that matches, or else the one that was removed last.
    pub fn find_latest_slot(&self, is_match: impl Fn(&Slot) -> bool) -> Option<&Slot> {
        self.slots
            .iter()
            .filter(|slot| is_match(slot))
            .max_by_key(|slot| slot.last_version.unwrap_or(i64::MAX))
    }

    pub fn find_slot_of_user(&self, user_id: Uuid) -> Option<&Slot> {
        self.find_latest_slot(|slot| slot.party_id() == Some(user_id))
    }

    /// The author and every bound participant, removed ones included, who still have an account.
    pub fn list_party_ids(&self) -> Vec<Uuid> {
        let author_id = self.author_email.as_ref().map(|_| self.author_id);
        let mut party_ids: Vec<Uuid> = self
            .slots
            .iter()
            .filter_map(Slot::party_id)
            .chain(author_id)
            .collect();
        party_ids.sort_unstable();
        party_ids.dedup();
        party_ids
    }

    /// Returns the id that `participant_id`'s person has in their latest slot. It differs only for
    /// someone who was removed and added again, whose balance and payments follow them.
    pub fn resolve_participant_id(&self, participant_id: Uuid) -> Uuid {
        self.find_latest_slot(|slot| slot.participant_id == participant_id)
            .and_then(|slot| slot.user_id)
            .and_then(|user_id| self.find_latest_slot(|slot| slot.user_id == Some(user_id)))
            .map_or(participant_id, |slot| slot.participant_id)
    }

    /// Sets each payment's `participant_id`, after a load or a change.
    pub fn credit_payments(&mut self) {
        for index in 0..self.payments.len() {
            let original_id = self.payments[index].original_participant_id;
            self.payments[index].participant_id = self.resolve_participant_id(original_id);
        }
    }

    /// Returns the uploads that `attachment_ids` names, in that order.
    pub fn select_uploads(&self, attachment_ids: &[Uuid]) -> Result<Vec<StoredAttachment>> {
        let find_upload = |id: &Uuid| self.uploads.iter().find(|upload| upload.id == *id).cloned();
        let uploads: Option<Vec<_>> = attachment_ids.iter().map(find_upload).collect();
        uploads.ok_or_else(|| {
            Error::invalid_field("attachmentIds", FieldErrorCode::AttachmentNotUploaded)
        })
    }
}
