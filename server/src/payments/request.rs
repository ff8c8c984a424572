//! Decides whether a viewer is offered pay buttons, and for how much.

use super::balance::Balance;
use super::payment::PaymentRole;
use crate::agreements::{Access, Payer, Snapshot, Viewer};
use crate::error::{Error, Result};
use crate::money::{Currency, PaymentOption, build_payment_options, validate_amount};

#[derive(Default)]
pub struct PaymentRequest {
    pub amount_minor: Option<i64>,
    pub currency: Option<Currency>,
    pub options: Vec<PaymentOption>,
}

/// `balance` is the viewer's, and `paying_minor` the amount that they typed, if any.
pub fn build_payment_request(
    access: &Access,
    balance: Option<&Balance>,
    paying_minor: Option<i64>,
) -> Result<PaymentRequest> {
    let Some((terms, owed_minor)) = find_amount_owed(access, balance) else {
        return Ok(PaymentRequest::default());
    };
    let (Some(currency), false) = (terms.currency, owed_minor == Some(0)) else {
        return Ok(PaymentRequest::default());
    };
    if let Some(paying_minor) = paying_minor {
        validate_amount(paying_minor, currency)
            .map_err(|code| Error::invalid_field("payingMinor", code))?;
    }
    let amount_minor = paying_minor.or(owed_minor);
    Ok(PaymentRequest {
        amount_minor,
        currency: Some(currency),
        options: build_payment_options(&terms.handles, amount_minor, currency),
    })
}

/// Returns the terms under which the viewer pays, and what they owe where that is known.
fn find_amount_owed<'a>(
    access: &'a Access,
    balance: Option<&Balance>,
) -> Option<(&'a Snapshot, Option<i64>)> {
    let (record, viewer) = (&access.record, access.viewer);
    if access.record.require_open().is_err() {
        return None;
    }
    if let Some(balance) = balance {
        let own_balances = balance
            .participants
            .iter()
            .filter(|participant| viewer.is_payment_party(record, participant.participant_id));
        let owed_minor = own_balances
            .map(|participant| participant.outstanding_minor)
            .sum();
        let terms = &record.find_version(balance.version)?.terms;
        return (viewer.find_payment_role(record)? == PaymentRole::Payer)
            .then_some((terms, Some(owed_minor)));
    }

    // Without a balance the viewer knows only the current terms, and no payments.
    let terms = &record.versions.last()?.terms;
    if viewer == Viewer::Author || viewer.is_removed(record) || terms.payer == Payer::Author {
        return None;
    }
    let participant = match (viewer.find_slot(record), terms.participants.as_slice()) {
        (Some(slot), _) => terms.find_participant(slot.participant_id),
        (None, [only_participant]) => Some(only_participant),
        (None, _) => None,
    };
    Some((
        terms,
        participant.and_then(|participant| participant.allocation_minor),
    ))
}
