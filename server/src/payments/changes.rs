//! Reporting, recording and reviewing payments.

use std::sync::Arc;

use chrono::{DateTime, Utc};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::balance::{Balance, ParticipantBalance};
use super::payment::{PaymentRole, PaymentStatus, StoredPayment};
use crate::activity::{EventType, NewEvent};
use crate::agreements::{
    Access, Action, Credential, Effects, Money, Notification, RecordUpdate, Viewer,
    change_agreement, is_repeated_mutation,
};
use crate::error::{Error, ErrorCode, FieldErrorCode, Result};
use crate::limits::MAX_PAYMENT_COUNT;
use crate::money::{Currency, validate_amount};
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewPayment {
    /// The participant who pays or, where the author pays, is paid.
    pub participant_id: Uuid,
    pub amount_minor: i64,
    pub currency: Currency,
}

/// Adds a claim when the payer calls it, and a received payment when the payee does.
pub async fn add_payment(
    state: &Arc<AppState>,
    credential: Credential,
    payment_id: Uuid,
    payment: NewPayment,
) -> Result<Access> {
    validate_amount(payment.amount_minor, payment.currency)
        .map_err(|code| Error::invalid_field("amountMinor", code))?;
    change_agreement(state, credential, async move |transaction, access| {
        let record = &access.record;
        let participant_id = record.resolve_participant_id(payment.participant_id);
        if !access.viewer.is_payment_party(record, participant_id) {
            return Err(ErrorCode::Forbidden.into());
        }
        if let Some(stored) = record.find_payment(payment_id) {
            let is_retry = (stored.participant_id, stored.amount_minor, stored.currency)
                == (participant_id, payment.amount_minor, payment.currency);
            return if is_retry {
                Ok(None)
            } else {
                Err(ErrorCode::PaymentConflict.into())
            };
        }

        let (action, status) = match access.viewer.find_payment_role(record) {
            Some(PaymentRole::Payee) => (Action::RecordPayment, PaymentStatus::Received),
            _ => (Action::ReportPayment, PaymentStatus::Claimed),
        };
        access.require_action(action)?;
        let mut ledger = Ledger::new(access, transaction.now)?;
        if ledger.balance.currency != payment.currency {
            return Err(ErrorCode::PaymentConflict.into());
        }
        let participant = ledger.get_participant(participant_id)?;
        ledger.add_payment(payment_id, &participant, payment.amount_minor, status)?;
        Ok(Some(ledger.effects))
    })
    .await
}

pub async fn review_payment(
    state: &Arc<AppState>,
    credential: Credential,
    payment_id: Uuid,
    status: PaymentStatus,
) -> Result<Access> {
    change_agreement(state, credential, async move |transaction, access| {
        let payment = access.record.find_payment(payment_id);
        let payment = payment.ok_or(ErrorCode::NotFound)?;
        if !access
            .viewer
            .is_payment_party(&access.record, payment.participant_id)
        {
            return Err(ErrorCode::Forbidden.into());
        }
        if payment.status == status {
            return Ok(None);
        }
        let is_withdrawal = (payment.status, status)
            == (PaymentStatus::Claimed, PaymentStatus::Voided)
            && access.viewer.find_payment_role(&access.record) == Some(PaymentRole::Payer);
        access.require_action(if is_withdrawal {
            Action::ReportPayment
        } else {
            Action::RecordPayment
        })?;
        if !payment.list_next_statuses(access).contains(&status) {
            return Err(ErrorCode::PaymentConflict.into());
        }
        let mut ledger = Ledger::new(access, transaction.now)?;
        ledger.set_status(payment, status)?;
        Ok(Some(ledger.effects))
    })
    .await
}

/// Settles what is outstanding, for everyone or for `participant_id`. Open claims that fit are
/// accepted first, so that no payment counts twice, and the rest is recorded as one payment each.
pub async fn mark_paid(
    state: &Arc<AppState>,
    credential: Credential,
    mutation_id: Uuid,
    participant_id: Option<Uuid>,
) -> Result<Access> {
    change_agreement(state, credential, async move |transaction, access| {
        if is_repeated_mutation(transaction, access.record.id, mutation_id).await? {
            return Ok(None);
        }
        access.require_action(Action::RecordPayment)?;
        let mut ledger = Ledger::new(access, transaction.now)?;
        let participants = match participant_id {
            Some(id) => vec![ledger.get_participant(access.record.resolve_participant_id(id))?],
            None => ledger.balance.participants.clone(),
        };

        for participant in &participants {
            let mut outstanding_minor = participant.outstanding_minor;
            for payment in &access.record.payments {
                let is_open_claim = payment.participant_id == participant.participant_id
                    && payment.status == PaymentStatus::Claimed;
                if is_open_claim && payment.amount_minor <= outstanding_minor {
                    ledger.set_status(payment, PaymentStatus::Received)?;
                    outstanding_minor -= payment.amount_minor;
                }
            }
            if outstanding_minor > 0 {
                ledger.add_payment(
                    Uuid::new_v4(),
                    participant,
                    outstanding_minor,
                    PaymentStatus::Received,
                )?;
            }
        }
        Ok(Some(ledger.effects))
    })
    .await
}

/// Collects the update, event and email of each step.
struct Ledger<'a> {
    access: &'a Access,
    now: DateTime<Utc>,
    balance: Balance,
    payment_count: usize,
    effects: Effects,
}

impl<'a> Ledger<'a> {
    fn new(access: &'a Access, now: DateTime<Utc>) -> Result<Self> {
        let record = &access.record;
        let balance = Balance::calculate_for_viewer(record, access.viewer);
        Ok(Self {
            access,
            now,
            balance: balance.ok_or(ErrorCode::PaymentUnavailable)?,
            payment_count: record.payments.len(),
            effects: Effects::default(),
        })
    }

    fn get_participant(&self, participant_id: Uuid) -> Result<ParticipantBalance> {
        let participant = self.balance.find_participant(participant_id).cloned();
        participant.ok_or_else(|| Error::invalid_field("participantId", FieldErrorCode::Invalid))
    }

    fn add_payment(
        &mut self,
        id: Uuid,
        participant: &ParticipantBalance,
        amount_minor: i64,
        status: PaymentStatus,
    ) -> Result<()> {
        if self.payment_count >= MAX_PAYMENT_COUNT {
            return Err(ErrorCode::PaymentLimitReached.into());
        }
        self.payment_count += 1;
        let payment = StoredPayment {
            id,
            original_participant_id: participant.participant_id,
            participant_id: participant.participant_id,
            participant_name: participant.name.clone(),
            amount_minor,
            currency: self.balance.currency,
            payer: self.balance.payer,
            status,
            created_at: self.now,
            updated_at: self.now,
        };
        self.announce_status(&payment, status)?;
        self.effects.updates.push(RecordUpdate::AddPayment(payment));
        Ok(())
    }

    fn set_status(&mut self, payment: &StoredPayment, status: PaymentStatus) -> Result<()> {
        self.effects.updates.push(RecordUpdate::SetPaymentStatus {
            payment_id: payment.id,
            status,
        });
        self.announce_status(payment, status)
    }

    fn announce_status(&mut self, payment: &StoredPayment, status: PaymentStatus) -> Result<()> {
        let event_type = match status {
            PaymentStatus::Claimed => EventType::PaidClaim,
            PaymentStatus::Received => EventType::Paid,
            PaymentStatus::NotReceived => EventType::PaymentNotReceived,
            PaymentStatus::Voided => EventType::PaymentVoided,
        };
        self.effects.events.push(NewEvent {
            participant_name: Some(payment.participant_name.clone()),
            amount: Some(Money {
                amount_minor: payment.amount_minor,
                currency: payment.currency,
            }),
            ..NewEvent::by_viewer(event_type, self.access)?
        });

        let record = &self.access.record;
        let counterparty_id = match self.access.viewer {
            Viewer::Author => record
                .find_latest_slot(|slot| slot.participant_id == payment.participant_id)
                .and_then(|slot| slot.party_id()),
            _ => Some(record.author_id),
        };
        self.effects.notify(
            counterparty_id,
            &Notification::PaymentUpdated {
                payment_id: payment.id,
                status,
            },
        );
        Ok(())
    }
}
