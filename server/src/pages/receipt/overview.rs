use actix_web::HttpResponse;
use actix_web::web::Query;
use askama::Template;
use chrono::TimeDelta;
use uuid::Uuid;

use super::Receipt;
use super::calendar::find_due_terms;
use crate::agreements::{
    Action, Agreement, AgreementStatus, Participant, ParticipantStatus, Payer,
};
use crate::error::{ErrorCode, Result};
use crate::pages::Page;
use crate::pages::components::{Changes, Parties, PayPanel, PayQuery, PayingView, TermsCard};
use crate::pages::feedback::Feedback;
use crate::payments::PaymentStatus;

/// For this long after a response, the receipt says that the emailed copy is on its way.
const COPY_NOTICE_PERIOD: TimeDelta = TimeDelta::minutes(10);

#[derive(Template)]
#[template(path = "pages/receipt/overview.html")]
struct ReceiptPage<'a> {
    page: &'a Page,
    path: &'a str,
    receipt_token: &'a str,
    agreement: &'a Agreement,
    reader: &'a Participant,
    has_due_date: bool,
    /// Makes a repeated "Mark paid" count once.
    mutation_id: Uuid,
    feedback: Feedback,
    parties: Parties<'a>,
    pay_panel: Option<PayPanel<'a>>,
    changes: Option<Changes<'a>>,
    terms_card: TermsCard<'a>,
}

pub async fn show_receipt(page: Page, query: Query<PayQuery>) -> Result<HttpResponse> {
    let receipt = Receipt::open(&page).await?;
    render_receipt(&page, &receipt, &query, Feedback::default())
}

pub(super) fn render_receipt(
    page: &Page,
    receipt: &Receipt,
    pay_query: &PayQuery,
    feedback: Feedback,
) -> Result<HttpResponse> {
    let access = &receipt.access;
    let view = PayingView::build(page, access, pay_query)?;
    if let Some(redirect) = view.find_provider_redirect() {
        return Ok(redirect);
    }
    let agreement = &view.agreement;
    let can_respond = agreement.actions.contains(&Action::Respond);
    let template = ReceiptPage {
        page,
        path: &receipt.path,
        receipt_token: &receipt.token,
        agreement,
        reader: agreement
            .find_viewer_participant()
            .ok_or(ErrorCode::NotFound)?,
        has_due_date: find_due_terms(access).is_some(),
        mutation_id: Uuid::new_v4(),
        feedback,
        parties: Parties::new(page, access, agreement)?,
        pay_panel: PayPanel::new(page, &view, &receipt.path, !can_respond),
        changes: Changes::new(page, agreement.differences.as_ref()),
        terms_card: TermsCard::new(page, access, agreement)?,
    };
    page.render_with_status(template.feedback.status(), &template)
}

impl ReceiptPage<'_> {
    fn is_response_recent(&self) -> bool {
        let now = self.page.state().clock.now();
        self.reader
            .responded_at
            .is_some_and(|responded_at| now - responded_at < COPY_NOTICE_PERIOD)
    }

    /// A receipt cannot confirm or decline, so responding goes through the shared link.
    fn find_response_url(&self) -> Option<String> {
        let share_token = self.agreement.share_token.as_ref()?;
        let can_respond = self.agreement.actions.contains(&Action::Respond);
        can_respond.then(|| format!("/a/{share_token}?participant={}", self.reader.id))
    }

    fn can_record_payment(&self) -> bool {
        self.agreement.actions.contains(&Action::RecordPayment)
    }

    /// Without payments, a balance tells nothing to the only payer, or about a cancelled agreement.
    fn shows_payments(&self) -> bool {
        let agreement = self.agreement;
        let is_only_payer = self.pay_panel.is_some() && agreement.participants.len() == 1;
        let has_open_balance = agreement.balance.is_some() && agreement.cancelled_at.is_none();
        !agreement.payments.is_empty() || (has_open_balance && !is_only_payer)
    }
}
