//! Reporting and recording a payment, and a payee's review of those on the receipt.

use actix_web::HttpResponse;
use actix_web::web::{Form, Query};
use askama::Template;
use serde::Deserialize;
use uuid::Uuid;

use super::Receipt;
use super::overview::render_receipt;
use crate::agreements::{Action, Agreement, Payer};
use crate::error::{Error, ErrorCode, Result};
use crate::money::{Currency, format_plain_amount, parse_amount};
use crate::pages::components::PayQuery;
use crate::pages::feedback::Feedback;
use crate::pages::{Page, redirect_to};
use crate::payments::{
    NewPayment, ParticipantBalance, Payment, PaymentStatus, add_payment, mark_paid, review_payment,
};

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct PaymentForm {
    /// Generated with the form, so that a repeated post counts once.
    payment_id: Uuid,
    amount: String,
    currency: Currency,
}

#[derive(Deserialize)]
#[serde(untagged, rename_all_fields = "camelCase")]
pub enum ReviewForm {
    SetStatus {
        payment_id: Uuid,
        status: PaymentStatus,
    },
    MarkPaid {
        mutation_id: Uuid,
    },
}

#[derive(Template)]
#[template(path = "pages/receipt/payment.html")]
struct PaymentPage<'a> {
    page: &'a Page,
    path: &'a str,
    agreement: &'a Agreement,
    is_payee: bool,
    currency: Currency,
    own_balance: &'a ParticipantBalance,
    open_claims: Vec<&'a Payment>,
    payment_id: Uuid,
    amount: String,
    feedback: Feedback,
}

pub async fn show_payment_form(page: Page, query: Query<PayQuery>) -> Result<HttpResponse> {
    let receipt = Receipt::open(&page).await?;
    render_payment_form(&page, &receipt, &query.amount, Feedback::default())
}

pub async fn submit_payment(page: Page, form: Form<PaymentForm>) -> Result<HttpResponse> {
    let receipt = Receipt::open(&page).await?;
    match save_payment(&page, &receipt, &form).await {
        Ok(()) => Ok(redirect_to_payments(&receipt)),
        Err(error) => {
            render_payment_form(&page, &receipt, &form.amount, Feedback::from_error(error)?)
        }
    }
}

pub async fn submit_review(page: Page, Form(form): Form<ReviewForm>) -> Result<HttpResponse> {
    let receipt = Receipt::open(&page).await?;
    let credential = receipt.access.credential.clone();
    let result = match form {
        ReviewForm::SetStatus { payment_id, status } => {
            review_payment(page.state(), credential, payment_id, status).await
        }
        ReviewForm::MarkPaid { mutation_id } => {
            mark_paid(page.state(), credential, mutation_id, None).await
        }
    };
    match result {
        Ok(_) => Ok(redirect_to_payments(&receipt)),
        Err(error) => render_receipt(
            &page,
            &receipt,
            &PayQuery::default(),
            Feedback::from_error(error)?,
        ),
    }
}

async fn save_payment(page: &Page, receipt: &Receipt, form: &PaymentForm) -> Result<()> {
    let access = &receipt.access;
    let slot = access
        .viewer
        .find_slot(&access.record)
        .ok_or(ErrorCode::NotFound)?;
    let payment = NewPayment {
        participant_id: slot.participant_id,
        amount_minor: parse_amount(&form.amount, form.currency)
            .map_err(|code| Error::invalid_field("amount", code))?,
        currency: form.currency,
    };
    add_payment(
        page.state(),
        access.credential.clone(),
        form.payment_id,
        payment,
    )
    .await?;
    Ok(())
}

fn redirect_to_payments(receipt: &Receipt) -> HttpResponse {
    redirect_to(&format!("{}#payments", receipt.path)).finish()
}

/// Shows the receipt instead where the viewer can add no payment.
fn render_payment_form(
    page: &Page,
    receipt: &Receipt,
    typed_amount: &str,
    feedback: Feedback,
) -> Result<HttpResponse> {
    let agreement = &receipt.access.build_view(page.state())?;
    let is_payee = agreement.actions.contains(&Action::RecordPayment);
    let can_add_payment = is_payee || agreement.actions.contains(&Action::ReportPayment);
    let balance = agreement.balance.as_ref().filter(|_| can_add_payment);
    let own_balance =
        balance.and_then(|balance| balance.find_participant(agreement.viewer_participant_id?));
    let Some((balance, own_balance)) = balance.zip(own_balance) else {
        return render_receipt(page, receipt, &PayQuery::default(), feedback);
    };

    let is_open_claim = |payment: &&Payment| {
        payment.status == PaymentStatus::Claimed
            && payment.participant_id == own_balance.participant_id
    };
    let template = PaymentPage {
        page,
        path: &receipt.path,
        agreement,
        is_payee,
        currency: balance.currency,
        own_balance,
        open_claims: agreement.payments.iter().filter(is_open_claim).collect(),
        payment_id: Uuid::new_v4(),
        amount: format_amount_field(typed_amount, own_balance, balance.currency),
        feedback,
    };
    page.render_with_status(template.feedback.status(), &template)
}

/// Shows a typed amount back as it was read. An empty field starts at what nobody has reported yet.
fn format_amount_field(
    typed_amount: &str,
    balance: &ParticipantBalance,
    currency: Currency,
) -> String {
    let unreported_minor = balance.outstanding_minor - balance.claimed_minor;
    match parse_amount(typed_amount, currency) {
        Ok(amount_minor) => format_plain_amount(amount_minor, currency),
        Err(_) if typed_amount.is_empty() && unreported_minor > 0 => {
            format_plain_amount(unreported_minor, currency)
        }
        Err(_) => typed_amount.to_owned(),
    }
}
