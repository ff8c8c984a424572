use super::DocumentBuilder;
use super::version::order_payer_first;
use crate::exports::pdf::{Row, Section, SectionContent, Tone};
use crate::payments::{Balance, Payment, PaymentStatus};

impl DocumentBuilder<'_> {
    pub(super) fn build_payments_section(&self) -> Option<Section> {
        let agreement = &self.record.agreement;
        if agreement.payments.is_empty() {
            return None;
        }
        let balance_row = agreement
            .balance
            .as_ref()
            .map(|balance| self.build_balance_row(balance));
        let payment_rows = agreement
            .payments
            .iter()
            .map(|payment| self.build_payment_row(payment));
        Some(Section {
            heading: self.translate("pdf-payments-heading", &[]),
            content: SectionContent::List {
                rows: payment_rows.chain(balance_row).collect(),
                note: Some(self.translate("pdf-payments-note", &[])),
            },
        })
    }

    fn build_payment_row(&self, payment: &Payment) -> Row {
        let (payer, payee) = order_payer_first(
            payment.payer,
            &self.record.agreement.author_name,
            &payment.participant_name,
        );
        let (status_key, tone) = match payment.status {
            PaymentStatus::Claimed => ("pdf-payment-claimed", Tone::Pending),
            PaymentStatus::Received => ("pdf-payment-received", Tone::Confirmed),
            PaymentStatus::NotReceived => ("pdf-payment-not-received", Tone::Declined),
            PaymentStatus::Voided => ("pdf-payment-voided", Tone::Neutral),
        };
        let mut details = vec![self.translate(
            "pdf-payment-direction",
            &[("payer", &payer), ("payee", &payee)],
        )];
        if payment.created_at != payment.updated_at {
            details.push(self.translate(
                "pdf-payment-reported",
                &[("time", &self.format_time(payment.created_at))],
            ));
        }
        Row {
            title: self.format_money(payment.amount_minor, payment.currency),
            details,
            chip: Some(self.build_chip(status_key, tone)),
            aside: Some(self.format_time(payment.updated_at)),
            ..Row::default()
        }
    }

    fn build_balance_row(&self, balance: &Balance) -> Row {
        let format_money = |amount_minor| self.format_money(amount_minor, balance.currency);
        let mut details = vec![self.translate(
            "pdf-balance-paid",
            &[
                ("paid", &format_money(balance.paid_minor)),
                ("total", &format_money(balance.total_minor)),
                ("version", &balance.version),
            ],
        )];
        if balance.overpaid_minor > 0 {
            details.push(self.translate(
                "pdf-balance-overpaid",
                &[("amount", &format_money(balance.overpaid_minor))],
            ));
        }
        Row {
            title: match balance.outstanding_minor {
                0 => self.translate("pdf-balance-settled", &[]),
                amount_minor => self.translate(
                    "pdf-balance-outstanding",
                    &[("amount", &format_money(amount_minor))],
                ),
            },
            details,
            ..Row::default()
        }
    }
}
