//! What each viewer may read and do.

use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Access, Credential, Viewer};
use crate::agreements::{AgreementStatus, Decision, Payer, Record, Slot, Version};
use crate::attachments::StoredAttachment;
use crate::error::{ErrorCode, Result};
use crate::payments::PaymentRole;

/// A change to a finalized agreement.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Action {
    Revise,
    Cancel,
    ReplaceLink,
    ManageSlots,
    /// Confirm or decline through the link.
    Respond,
    /// Report a payment, as the side that pays.
    ReportPayment,
    /// Record or review a payment, or mark everything paid, as the side that is paid.
    RecordPayment,
}

impl Action {
    const ALL: [Self; 7] = [
        Self::Revise,
        Self::Cancel,
        Self::ReplaceLink,
        Self::ManageSlots,
        Self::Respond,
        Self::ReportPayment,
        Self::RecordPayment,
    ];
}

impl Viewer {
    pub fn of_user(record: &Record, user_id: Uuid) -> Option<Self> {
        if record.author_id == user_id {
            return record.author_email.as_ref().map(|_| Self::Author);
        }
        record
            .find_slot_of_user(user_id)
            .map(|slot| Self::Participant(slot.key))
    }

    pub fn find_slot(self, record: &Record) -> Option<&Slot> {
        match self {
            Self::Participant(key) => record.find_slot_by_key(key),
            Self::Author | Self::Visitor => None,
        }
    }

    /// Someone who was removed and added again keeps the versions and payments of their earlier slot.
    fn list_slots(self, record: &Record) -> impl Iterator<Item = &Slot> {
        let user_id = self.find_slot(record).and_then(|slot| slot.user_id);
        record
            .slots
            .iter()
            .filter(move |slot| user_id.is_some() && slot.user_id == user_id)
    }

    pub fn find_user_id(self, record: &Record) -> Option<Uuid> {
        match self {
            Self::Author => Some(record.author_id),
            _ => self.find_slot(record)?.user_id,
        }
    }

    pub fn is_party(self) -> bool {
        self != Self::Visitor
    }

    pub fn is_removed(self, record: &Record) -> bool {
        self.find_slot(record).is_some_and(Slot::is_removed)
    }

    pub fn can_read_version(self, record: &Record, number: i64) -> bool {
        match (self, self.find_slot(record)) {
            (Self::Author, _) => true,
            (_, Some(own_slot)) => {
                number <= own_slot.last_version.unwrap_or(i64::MAX)
                    && self
                        .list_slots(record)
                        .any(|slot| slot.is_in_version(number))
            }
            (_, None) => record
                .versions
                .last()
                .is_some_and(|current| current.number == number),
        }
    }

    /// Oldest first.
    pub fn list_readable_versions(
        self,
        record: &Record,
    ) -> impl DoubleEndedIterator<Item = &Version> {
        record
            .versions
            .iter()
            .filter(move |version| self.can_read_version(record, version.number))
    }

    /// The current version, or for a removed participant the last one that named them.
    pub fn find_newest_version(self, record: &Record) -> Option<&Version> {
        self.list_readable_versions(record).next_back()
    }

    /// The time of the last change that the viewer may know of, given their `newest` readable version.
    pub fn get_updated_at(self, record: &Record, newest: &Version) -> DateTime<Utc> {
        match record.find_version(newest.number + 1) {
            Some(removing_version) => removing_version.created_at,
            None if self.is_party() => record.updated_at,
            None => newest.created_at,
        }
    }

    /// Returns the version that sets the balance, if the viewer may read it and its payments.
    pub fn find_balance_version(self, record: &Record) -> Option<&Version> {
        record
            .find_balance_version()
            .filter(|version| self.is_party() && self.can_read_version(record, version.number))
    }

    /// The viewer's side of the amount that sets the balance.
    pub fn find_payment_role(self, record: &Record) -> Option<PaymentRole> {
        let terms = &self.find_balance_version(record)?.terms;
        let is_paying = (self == Self::Author) == (terms.payer == Payer::Author);
        terms.amount_minor.map(|_| {
            if is_paying {
                PaymentRole::Payer
            } else {
                PaymentRole::Payee
            }
        })
    }

    /// Whether the viewer is one of the two sides of `participant_id`'s payments.
    pub fn is_payment_party(self, record: &Record, participant_id: Uuid) -> bool {
        self == Self::Author
            || self
                .list_slots(record)
                .any(|slot| slot.participant_id == participant_id)
    }
}

impl Access {
    pub fn require_author(&self) -> Result<()> {
        require(self.viewer == Viewer::Author, ErrorCode::Forbidden)
    }

    pub fn require_party(&self) -> Result<()> {
        require(self.viewer.is_party(), ErrorCode::Forbidden)
    }

    pub fn require_action(&self, action: Action) -> Result<()> {
        match action {
            Action::Revise | Action::Cancel | Action::ReplaceLink | Action::ManageSlots => {
                self.require_author()?
            }
            Action::Respond => self.require_open_response()?,
            Action::ReportPayment => self.require_payment_role(PaymentRole::Payer)?,
            Action::RecordPayment => self.require_payment_role(PaymentRole::Payee)?,
        }
        self.record.require_open()
    }

    pub fn list_actions(&self) -> Vec<Action> {
        Action::ALL
            .into_iter()
            .filter(|action| self.require_action(*action).is_ok())
            .collect()
    }

    /// A confirmed version is final, so a slot can be reset only before there is one.
    pub fn can_reset_slot(&self, slot: &Slot) -> bool {
        self.require_action(Action::ManageSlots).is_ok()
            && slot.party_id().is_some()
            && self.record.find_last_confirmed_version().is_none()
    }

    /// Whether the viewer pays under open terms that they confirmed and nobody declined.
    pub fn is_confirmed_payer(&self) -> bool {
        let (record, viewer) = (&self.record, self.viewer);
        let Some(version) = viewer.find_balance_version(record) else {
            return false;
        };
        let has_responded = viewer == Viewer::Author
            || viewer
                .list_slots(record)
                .any(|slot| record.find_response(slot, &version.content_hash).is_some());
        has_responded
            && record.derive_version_status(version) != AgreementStatus::Declined
            && self.require_action(Action::ReportPayment).is_ok()
    }

    pub fn get_user_id(&self) -> Result<Uuid> {
        Ok(self
            .viewer
            .find_user_id(&self.record)
            .ok_or(ErrorCode::Forbidden)?)
    }

    pub fn get_newest_version(&self) -> Result<&Version> {
        let version = self.viewer.find_newest_version(&self.record);
        Ok(version.ok_or(ErrorCode::NotFound)?)
    }

    pub fn get_readable_version(&self, number: i64) -> Result<&Version> {
        let version = self.record.find_version(number);
        Ok(version
            .filter(|_| self.viewer.can_read_version(&self.record, number))
            .ok_or(ErrorCode::NotFound)?)
    }

    /// Whether the viewer may see how the terms differ from those of version `number`.
    /// A link holder may where that link showed it.
    pub fn can_compare_with(&self, number: i64) -> bool {
        let was_shown_by_link = matches!(self.credential, Credential::Link { .. })
            && number >= self.record.share_token_version;
        was_shown_by_link || self.viewer.can_read_version(&self.record, number)
    }

    pub fn list_readable_attachments(&self) -> Vec<&StoredAttachment> {
        if self.viewer == Viewer::Author {
            return self.record.uploads.iter().collect();
        }
        self.viewer
            .list_readable_versions(&self.record)
            .flat_map(|version| &version.attachments)
            .collect()
    }

    fn require_open_response(&self) -> Result<()> {
        require(
            self.viewer != Viewer::Author,
            ErrorCode::AuthorCannotRespond,
        )?;
        require(!self.viewer.is_removed(&self.record), ErrorCode::Forbidden)?;
        let content_hash = &self.record.get_current_version()?.content_hash;
        let is_open = |slot: &Slot| {
            let response = self.record.find_response(slot, content_hash);
            response.is_none_or(|response| response.decision == Decision::Decline)
        };
        let has_open_slot = match self.viewer.find_slot(&self.record) {
            Some(slot) => is_open(slot),
            None => self.record.list_current_slots().any(is_open),
        };
        require(has_open_slot, ErrorCode::AlreadyConfirmed)
    }

    fn require_payment_role(&self, expected_role: PaymentRole) -> Result<()> {
        self.require_party()?;
        let role = self
            .viewer
            .find_payment_role(&self.record)
            .ok_or(ErrorCode::PaymentUnavailable)?;
        require(role == expected_role, ErrorCode::Forbidden)
    }
}

fn require(is_allowed: bool, refusal: ErrorCode) -> Result<()> {
    if is_allowed {
        Ok(())
    } else {
        Err(refusal.into())
    }
}
