//! Statuses are derived from responses, and never stored.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{Decision, Record, Response, Slot, Version};

#[derive(Debug, Clone, Copy, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum AgreementStatus {
    #[default]
    Draft,
    Pending,
    Confirmed,
    Declined,
    Cancelled,
}

#[derive(Debug, Clone, Copy, Default, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum ParticipantStatus {
    #[default]
    Invited,
    Confirmed,
    Declined,
}

impl From<Option<&Response>> for ParticipantStatus {
    fn from(response: Option<&Response>) -> Self {
        match response.map(|response| response.decision) {
            None => Self::Invited,
            Some(Decision::Confirm) => Self::Confirmed,
            Some(Decision::Decline) => Self::Declined,
        }
    }
}

impl Record {
    /// Returns the latest response to `content_hash` by the person who now holds `slot`.
    pub fn find_response(&self, slot: &Slot, content_hash: &str) -> Option<&Response> {
        self.responses.iter().rfind(|response| {
            response.participant_key == slot.key
                && response.binding_number == slot.binding_number
                && response.content_hash == content_hash
        })
    }

    /// Returns one item per participant of `version`, in no particular order.
    pub fn list_responses<'a>(
        &'a self,
        version: &'a Version,
    ) -> impl Iterator<Item = Option<&'a Response>> {
        self.slots
            .iter()
            .filter(|slot| slot.is_in_version(version.number))
            .map(|slot| self.find_response(slot, &version.content_hash))
    }

    pub fn count_participants(&self, version: &Version, status: ParticipantStatus) -> usize {
        self.list_responses(version)
            .filter(|response| ParticipantStatus::from(*response) == status)
            .count()
    }

    /// Returns the time of the last confirmation, if every participant has confirmed `version`.
    pub fn find_confirmed_at(&self, version: &Version) -> Option<DateTime<Utc>> {
        self.list_responses(version)
            .try_fold(version.created_at, |latest, response| {
                let confirmation =
                    response.filter(|response| response.decision == Decision::Confirm)?;
                Some(latest.max(confirmation.responded_at))
            })
    }

    /// The status that the responses give `version`, whether or not the agreement is cancelled.
    pub fn derive_version_status(&self, version: &Version) -> AgreementStatus {
        if self.find_confirmed_at(version).is_some() {
            AgreementStatus::Confirmed
        } else if self.count_participants(version, ParticipantStatus::Declined) > 0 {
            AgreementStatus::Declined
        } else {
            AgreementStatus::Pending
        }
    }

    /// The agreement's status for a viewer whose newest readable version is `version`.
    pub fn derive_status(&self, version: &Version) -> AgreementStatus {
        match self.cancelled_at {
            Some(_) => AgreementStatus::Cancelled,
            None => self.derive_version_status(version),
        }
    }

    pub fn find_last_confirmed_version(&self) -> Option<&Version> {
        self.versions
            .iter()
            .rfind(|version| self.find_confirmed_at(version).is_some())
    }

    /// The version that sets the balance: one side cannot change it by revising what all confirmed.
    pub fn find_balance_version(&self) -> Option<&Version> {
        self.find_last_confirmed_version().or(self.versions.last())
    }
}
