use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::agreements::{Access, Payer, Record, Snapshot};
use crate::error::{ErrorCode, Result};
use crate::money::Currency;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum PaymentRole {
    Payer,
    Payee,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum PaymentStatus {
    /// Reported by the payer, and not yet reviewed by the payee.
    Claimed,
    Received,
    NotReceived,
    Voided,
}

impl PaymentStatus {
    pub fn is_standing(self) -> bool {
        matches!(self, Self::Claimed | Self::Received)
    }

    fn list_next_statuses(self, role: PaymentRole) -> &'static [Self] {
        match (role, self) {
            (PaymentRole::Payee, Self::Claimed) => &[Self::Received, Self::NotReceived],
            // A transfer can arrive after it was reported missing.
            (PaymentRole::Payee, Self::NotReceived) => &[Self::Received],
            (PaymentRole::Payee, Self::Received) | (PaymentRole::Payer, Self::Claimed) => {
                &[Self::Voided]
            }
            _ => &[],
        }
    }
}

#[derive(Debug, PartialEq, Deserialize)]
pub struct StoredPayment {
    pub id: Uuid,
    /// The participant that the payment was made for.
    pub original_participant_id: Uuid,
    /// The participant that it counts for, set by `Record::credit_payments`.
    #[serde(skip)]
    pub participant_id: Uuid,
    pub participant_name: String,
    pub amount_minor: i64,
    pub currency: Currency,
    pub payer: Payer,
    pub status: PaymentStatus,
    pub created_at: DateTime<Utc>,
    pub updated_at: DateTime<Utc>,
}

#[derive(Debug, Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Payment {
    pub id: Uuid,
    /// The participant who paid or, where `payer` is `author`, was paid.
    pub participant_id: Uuid,
    pub participant_name: String,
    pub payer: Payer,
    pub amount_minor: i64,
    pub currency: Currency,
    pub status: PaymentStatus,
    pub created_at: DateTime<Utc>,
    pub updated_at: DateTime<Utc>,
    /// The statuses that the viewer may give it.
    pub next_statuses: Vec<PaymentStatus>,
}

impl StoredPayment {
    fn matches_terms(&self, terms: &Snapshot) -> bool {
        terms.currency == Some(self.currency) && terms.payer == self.payer
    }

    pub(super) fn list_next_statuses(&self, access: &Access) -> &'static [PaymentStatus] {
        let (record, viewer) = (&access.record, access.viewer);
        let is_reviewable = access.record.require_open().is_ok()
            && viewer.is_payment_party(record, self.participant_id)
            && viewer
                .find_balance_version(record)
                .is_some_and(|version| self.matches_terms(&version.terms));
        match viewer.find_payment_role(record) {
            Some(role) if is_reviewable => self.status.list_next_statuses(role),
            _ => &[],
        }
    }
}

/// Returns every payment to a viewer who may see the balance, and only their own to any other party.
pub fn list_payments(access: &Access) -> Vec<Payment> {
    let (record, viewer) = (&access.record, access.viewer);
    let can_see_balance = viewer.find_balance_version(record).is_some();
    record
        .payments
        .iter()
        .filter(|payment| {
            can_see_balance || viewer.is_payment_party(record, payment.participant_id)
        })
        .map(|payment| Payment {
            id: payment.id,
            participant_id: payment.participant_id,
            participant_name: payment.participant_name.clone(),
            payer: payment.payer,
            amount_minor: payment.amount_minor,
            currency: payment.currency,
            status: payment.status,
            created_at: payment.created_at,
            updated_at: payment.updated_at,
            next_statuses: payment.list_next_statuses(access).to_vec(),
        })
        .collect()
}

/// Refuses `terms` whose currency or payer differs from that of a standing payment.
pub fn require_compatible_payments(record: &Record, terms: &Snapshot) -> Result<()> {
    let mut standing_payments = record
        .payments
        .iter()
        .filter(|payment| payment.status.is_standing());
    if standing_payments.all(|payment| payment.matches_terms(terms)) {
        Ok(())
    } else {
        Err(ErrorCode::PaymentTermsLocked.into())
    }
}
