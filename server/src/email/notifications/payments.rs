//! Emails about payments and due dates.

use chrono::NaiveDate;
use uuid::Uuid;

use super::Recipient;
use super::card::list_handle_facts;
use super::content::{Card, Content};
use crate::agreements::Viewer;
use crate::i18n::format_date;
use crate::payments::{ParticipantBalance, PaymentStatus};
use crate::reminders::build_unsubscribe_url;

impl Recipient<'_> {
    pub(super) fn compose_payment(
        &self,
        payment_id: Uuid,
        status: PaymentStatus,
    ) -> Option<Content> {
        let agreement = &self.agreement;
        let payment = agreement
            .payments
            .iter()
            .find(|payment| payment.id == payment_id)?;
        let key = match status {
            PaymentStatus::Claimed => "email-payment-claimed",
            PaymentStatus::Received => "email-payment-received",
            PaymentStatus::NotReceived => "email-payment-not-received",
            PaymentStatus::Voided => "email-payment-voided",
        };
        let name = self.get_counterparty_name(&payment.participant_name);
        let amount = self.format_amount(payment.amount_minor, payment.currency);
        let content = self.start_content(
            key,
            &[
                ("title", &agreement.title),
                ("name", &name),
                ("amount", &amount),
            ],
        );

        let mut facts = vec![self.build_fact("email-this-payment", amount)];
        if let Some(balance) = &agreement.balance
            && let Some(payer_balance) = balance.find_participant(payment.participant_id)
        {
            facts.extend([
                self.build_amount_fact("email-paid", payer_balance.paid_minor, balance.currency),
                self.build_amount_fact(
                    "email-outstanding",
                    payer_balance.outstanding_minor,
                    balance.currency,
                ),
            ]);
        }
        Some(Content {
            card: Card {
                title: agreement.title.clone(),
                facts,
                ..Card::default()
            },
            ..content
        })
    }

    /// Returns `None` if the payer has since paid, reported the rest as paid, or turned reminders off.
    pub(super) fn compose_reminder(&self, due_date: NaiveDate) -> Option<Content> {
        let balance = self.agreement.balance.as_ref()?;
        let payer_balance = self.find_own_balance()?;
        let unreported_minor = payer_balance.outstanding_minor - payer_balance.claimed_minor;
        let today = self
            .state
            .clock
            .now()
            .with_timezone(&self.time_zone)
            .date_naive();
        let is_current = balance.due_date == Some(due_date) && today <= due_date;
        let is_owing = unreported_minor > 0 && self.access.is_confirmed_payer();
        if !(self.reminders_enabled && is_current && is_owing) {
            return None;
        }

        let terms = &self.access.record.find_version(balance.version)?.terms;
        let key = if today == due_date {
            "email-reminder-today"
        } else {
            "email-reminder-soon"
        };
        let name = self.get_counterparty_name(&payer_balance.name);
        let date = format_date(due_date, self.language);
        let content = self.start_content(
            key,
            &[("title", &terms.title), ("name", &name), ("date", &date)],
        );
        let mut facts = vec![
            self.build_amount_fact("email-outstanding", unreported_minor, balance.currency),
            self.build_fact("email-due-date", date),
        ];
        facts.extend(list_handle_facts(&terms.handles));
        Some(Content {
            card: Card {
                title: terms.title.clone(),
                facts,
                ..Card::default()
            },
            unsubscribe_link: Some(self.build_link(
                "email-unsubscribe",
                build_unsubscribe_url(self.state, self.id),
            )),
            ..content
        })
    }

    /// An author who pays has one participant.
    fn find_own_balance(&self) -> Option<&ParticipantBalance> {
        let (record, viewer) = (&self.access.record, self.access.viewer);
        let mut balances = self.agreement.balance.as_ref()?.participants.iter();
        balances.find(|balance| viewer.is_payment_party(record, balance.participant_id))
    }

    fn get_counterparty_name<'a>(&'a self, participant_name: &'a str) -> &'a str {
        match self.access.viewer {
            Viewer::Author => participant_name,
            _ => &self.agreement.author_name,
        }
    }
}
