//! The second step of a response, which submits the code and the decision together.

use actix_web::HttpResponse;
use actix_web::web::Form;
use askama::Template;
use serde::Deserialize;

use super::Link;
use super::identity::{Identity, list_choices};
use super::terms::{CodeProgress, FormState, render_refusal, render_terms};
use crate::agreements::{Agreement, Decision, Participant, ParticipantStatus};
use crate::auth::ClientAddress;
use crate::error::{ErrorCode, Result};
use crate::limits::MAX_DECLINE_REASON_LENGTH;
use crate::pages::components::{Changes, PayQuery, TermsCard};
use crate::pages::feedback::Feedback;
use crate::pages::verification::{Delivery, Verification};
use crate::pages::{Page, redirect_to};
use crate::participants::{ResponseRequest, submit_response};
use crate::validation::normalize_paragraphs;

#[derive(Clone, Copy, PartialEq, Eq, Deserialize)]
#[serde(rename_all = "lowercase")]
enum ResponseAction {
    Confirm,
    Decline,
    Resend,
}

#[derive(Default, Deserialize)]
#[serde(default, rename_all = "camelCase")]
pub struct ResponseForm {
    verification: String,
    verification_code: String,
    content_hash: String,
    decline_reason: String,
    time_zone: String,
    /// Absent where no button was pressed, as when a browser submits on Enter.
    action: Option<ResponseAction>,
}

#[derive(Template)]
#[template(path = "pages/link/response.html")]
struct ResponsePage<'a> {
    page: &'a Page,
    path: &'a str,
    agreement: &'a Agreement,
    participant: &'a Participant,
    verification: &'a Verification<Identity>,
    form: &'a ResponseForm,
    feedback: Feedback,
    /// Whether the terms differ from those that the previous page showed.
    was_revised: bool,
    changes: Option<Changes<'a>>,
    terms_card: TermsCard<'a>,
}

pub async fn show_code_step(page: Page) -> Result<HttpResponse> {
    let link = Link::open(&page).await?;
    let Some(verification) = Verification::<Identity>::read_cookie(&page) else {
        if link.receipt_token.is_some() {
            return Ok(redirect_to(&link.path).finish());
        }
        let state = FormState {
            code_progress: CodeProgress::Lost,
            ..FormState::default()
        };
        return render_terms(&page, &link, &PayQuery::default(), state);
    };
    let form = ResponseForm {
        content_hash: verification.purpose.content_hash.clone(),
        decline_reason: verification.purpose.decline_reason.clone(),
        ..ResponseForm::default()
    };
    render_code_step(&page, &link, verification, &form, Feedback::default())
}

pub async fn submit_code(
    page: Page,
    client_address: ClientAddress,
    form: Form<ResponseForm>,
) -> Result<HttpResponse> {
    let link = Link::open(&page).await?;
    let mut verification = Verification::<Identity>::decode(&form.verification)?;
    let result = match form.action {
        None => return render_code_step(&page, &link, verification, &form, Feedback::default()),
        Some(ResponseAction::Resend) => {
            resend_code(&page, &link, &mut verification, &form, client_address).await
        }
        Some(ResponseAction::Confirm) => {
            record_response(&page, &link, &verification, &form, Decision::Confirm).await
        }
        Some(ResponseAction::Decline) => {
            record_response(&page, &link, &verification, &form, Decision::Decline).await
        }
    };
    match result {
        Ok(response) => Ok(response),
        Err(error) => {
            let feedback = Feedback::from_error(error)?;
            // The refusal may be due to a change that committed after the link was first read.
            let link = Link::open(&page).await?;
            render_code_step(&page, &link, verification, &form, feedback)
        }
    }
}

impl ResponseForm {
    fn is_declining(&self) -> bool {
        self.action == Some(ResponseAction::Decline) || !self.decline_reason.is_empty()
    }
}

async fn record_response(
    page: &Page,
    link: &Link,
    verification: &Verification<Identity>,
    form: &ResponseForm,
    decision: Decision,
) -> Result<HttpResponse> {
    let request = ResponseRequest {
        participant_id: verification.purpose.participant_id,
        name: verification.purpose.name.clone(),
        decision,
        content_hash: form.content_hash.clone(),
        decline_reason: Some(form.decline_reason.clone()),
        email: Some(verification.email.clone()),
        verification_code: Some(form.verification_code.clone()),
        language: Some(page.language),
        time_zone: Some(form.time_zone.clone()),
    };
    let receipt = submit_response(page.state(), &link.share_token, None, request).await?;
    Ok(redirect_to(&format!("/r/{}", receipt.receipt_token))
        .cookie(link.build_receipt_cookie(page, &receipt.receipt_token))
        .cookie(verification.build_removal_cookie(page, &link.path))
        .finish())
}

async fn resend_code(
    page: &Page,
    link: &Link,
    verification: &mut Verification<Identity>,
    form: &ResponseForm,
    client_address: ClientAddress,
) -> Result<HttpResponse> {
    let participant_id = Some(verification.purpose.participant_id);
    link.request_code(page, participant_id, &verification.email, client_address)
        .await?;
    verification.mark_resent(page);
    verification.purpose.content_hash = form.content_hash.clone();
    // Up to its limit, the reason fits in the 4,096 bytes of a cookie.
    let decline_reason = normalize_paragraphs(&form.decline_reason);
    verification.purpose.decline_reason = decline_reason
        .chars()
        .take(MAX_DECLINE_REASON_LENGTH)
        .collect();
    Ok(verification.redirect_to_code_step(page, &link.path))
}

/// Returns to the first step where the slot cannot take this response any more.
fn render_code_step(
    page: &Page,
    link: &Link,
    verification: Verification<Identity>,
    form: &ResponseForm,
    feedback: Feedback,
) -> Result<HttpResponse> {
    let access = &link.access;
    let agreement = &access.build_view(page.state())?;
    let participant_id = verification.purpose.participant_id;
    let participant = list_choices(agreement)
        .into_iter()
        .find(|choice| choice.id == participant_id);
    let is_email_refused = matches!(
        feedback.code(),
        Some(ErrorCode::SlotTaken | ErrorCode::SlotEmailMismatch | ErrorCode::EmailHoldsOtherSlot)
    );
    let Some(participant) = participant.filter(|_| !is_email_refused) else {
        return render_refusal(page, link, verification.into(), feedback);
    };

    let differences = access.build_differences_since(&form.content_hash);
    let template = ResponsePage {
        page,
        path: &link.path,
        agreement,
        participant,
        verification: &verification,
        form,
        feedback,
        was_revised: agreement.content_hash.as_ref() != Some(&form.content_hash),
        changes: Changes::new(
            page,
            differences.as_ref().or(agreement.differences.as_ref()),
        ),
        terms_card: TermsCard {
            reader_id: Some(participant_id),
            ..TermsCard::new(page, access, agreement)?
        },
    };
    page.render_with_status(template.feedback.status(), &template)
}
