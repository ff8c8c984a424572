use chrono::{DateTime, NaiveDate, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::payment::PaymentStatus;
use crate::agreements::{Payer, Record, Version, Viewer};
use crate::money::Currency;

/// What has been paid under the last fully confirmed version or, before there is one, the current.
#[derive(Debug, Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Balance {
    pub version: i64,
    pub currency: Currency,
    pub payer: Payer,
    pub due_date: Option<NaiveDate>,
    /// The sum of the allocations: the amount, less the author's own part.
    pub total_minor: i64,
    pub paid_minor: i64,
    pub outstanding_minor: i64,
    pub overpaid_minor: i64,
    /// When the last payment was received, once nothing is outstanding.
    pub paid_at: Option<DateTime<Utc>>,
    /// Includes, with no allocation, anyone who paid and was then removed.
    pub participants: Vec<ParticipantBalance>,
}

#[derive(Debug, Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ParticipantBalance {
    pub participant_id: Uuid,
    pub name: String,
    pub allocation_minor: i64,
    /// Payments that the payee has marked as received.
    pub paid_minor: i64,
    /// Payments that await the payee's review. They do not lower `outstandingMinor`.
    pub claimed_minor: i64,
    pub outstanding_minor: i64,
    pub overpaid_minor: i64,
}

impl Balance {
    /// Returns `None` where `version` has no amount.
    pub fn calculate(record: &Record, version: &Version) -> Option<Self> {
        let terms = &version.terms;
        let currency = terms.currency?;
        let mut participants: Vec<ParticipantBalance> = terms
            .participants
            .iter()
            .map(|participant| {
                ParticipantBalance::calculate(
                    record,
                    record.resolve_participant_id(participant.id),
                    &participant.name,
                    participant.allocation_minor.unwrap_or(0),
                )
            })
            .collect();
        for payment in record
            .payments
            .iter()
            .filter(|payment| payment.status.is_standing())
        {
            if participants
                .iter()
                .all(|participant| participant.participant_id != payment.participant_id)
            {
                participants.push(ParticipantBalance::calculate(
                    record,
                    payment.participant_id,
                    &payment.participant_name,
                    0,
                ));
            }
        }

        let outstanding_minor = participants
            .iter()
            .map(|participant| participant.outstanding_minor)
            .sum();
        let received_payments = record
            .payments
            .iter()
            .filter(|payment| payment.status == PaymentStatus::Received);
        Some(Self {
            version: version.number,
            currency,
            payer: terms.payer,
            due_date: terms.due_date,
            total_minor: participants
                .iter()
                .map(|participant| participant.allocation_minor)
                .sum(),
            paid_minor: participants
                .iter()
                .map(|participant| participant.paid_minor)
                .sum(),
            outstanding_minor,
            overpaid_minor: participants
                .iter()
                .map(|participant| participant.overpaid_minor)
                .sum(),
            paid_at: received_payments
                .map(|payment| payment.updated_at)
                .max()
                .filter(|_| outstanding_minor == 0),
            participants,
        })
    }

    /// Returns `None` also where `viewer` may not read the version that sets the balance.
    pub fn calculate_for_viewer(record: &Record, viewer: Viewer) -> Option<Self> {
        Self::calculate(record, viewer.find_balance_version(record)?)
    }

    pub fn find_participant(&self, participant_id: Uuid) -> Option<&ParticipantBalance> {
        self.participants
            .iter()
            .find(|participant| participant.participant_id == participant_id)
    }
}

impl ParticipantBalance {
    fn calculate(record: &Record, participant_id: Uuid, name: &str, allocation_minor: i64) -> Self {
        let sum_payments = |status: PaymentStatus| -> i64 {
            record
                .payments
                .iter()
                .filter(|payment| {
                    payment.participant_id == participant_id && payment.status == status
                })
                .map(|payment| payment.amount_minor)
                .sum()
        };
        let paid_minor = sum_payments(PaymentStatus::Received);
        Self {
            participant_id,
            name: name.to_owned(),
            allocation_minor,
            paid_minor,
            claimed_minor: sum_payments(PaymentStatus::Claimed),
            outstanding_minor: (allocation_minor - paid_minor).max(0),
            overpaid_minor: (paid_minor - allocation_minor).max(0),
        }
    }
}
