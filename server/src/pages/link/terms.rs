//! The page that a shared link opens: the terms, and the first step of a response.

use actix_web::HttpResponse;
use actix_web::web::{Form, Query};
use askama::Template;
use serde::Deserialize;
use uuid::Uuid;

use super::Link;
use super::identity::{Identity, IdentityForm, list_choices};
use crate::agreements::{Agreement, AgreementStatus, Participant};
use crate::auth::ClientAddress;
use crate::error::Result;
use crate::pages::Page;
use crate::pages::components::{Changes, Parties, PayPanel, PayQuery, PayingView, TermsCard};
use crate::pages::feedback::Feedback;
use crate::pages::verification::{Delivery, Verification};

#[derive(Deserialize)]
pub struct SlotQuery {
    /// The slot to preselect, for someone who comes from their receipt.
    participant: Option<Uuid>,
}

/// How far this browser has come with a code.
#[derive(Clone, Copy, Default, PartialEq, Eq)]
pub enum CodeProgress {
    #[default]
    NotRequested,
    Requested,
    /// The code step was opened without its cookie.
    Lost,
}

#[derive(Default)]
pub struct FormState {
    pub form: IdentityForm,
    pub code_progress: CodeProgress,
    pub feedback: Feedback,
}

#[derive(Template)]
#[template(path = "pages/link/terms.html")]
struct TermsPage<'a> {
    page: &'a Page,
    path: &'a str,
    agreement: &'a Agreement,
    /// The participant whose receipt this browser remembers.
    reader: Option<&'a Participant>,
    choices: Vec<&'a Participant>,
    form: IdentityForm,
    code_progress: CodeProgress,
    feedback: Feedback,
    changes: Option<Changes<'a>>,
    terms_card: TermsCard<'a>,
    parties: Parties<'a>,
    pay_panel: Option<PayPanel<'a>>,
}

pub async fn show_terms(
    page: Page,
    slot_query: Query<SlotQuery>,
    pay_query: Query<PayQuery>,
) -> Result<HttpResponse> {
    let link = Link::open(&page).await?;
    let mut state = FormState::default();
    state.form.participant_id = slot_query.participant;
    if let Some(verification) = Verification::<Identity>::read_cookie(&page) {
        if verification.delivery != Delivery::Postponed {
            state.code_progress = CodeProgress::Requested;
        }
        state.form = verification.into();
    }
    render_terms(&page, &link, &pay_query, state)
}

pub async fn submit_identity(
    page: Page,
    client_address: ClientAddress,
    Form(form): Form<IdentityForm>,
) -> Result<HttpResponse> {
    let link = Link::open(&page).await?;
    match start_verification(&page, &link, &form, client_address).await {
        Ok(verification) => Ok(verification.redirect_to_code_step(&page, &link.path)),
        Err(error) => render_refusal(&page, &link, form, Feedback::from_error(error)?),
    }
}

async fn start_verification(
    page: &Page,
    link: &Link,
    form: &IdentityForm,
    client_address: ClientAddress,
) -> Result<Verification<Identity>> {
    let identity = form.parse_identity()?;
    let participant_id = Some(identity.participant_id);
    let request = link.request_code(page, participant_id, &form.email, client_address);
    Verification::start(page, &form.email, link.get_code_scope(), identity, request).await
}

pub(super) fn render_refusal(
    page: &Page,
    link: &Link,
    form: IdentityForm,
    feedback: Feedback,
) -> Result<HttpResponse> {
    let state = FormState {
        form,
        feedback,
        ..FormState::default()
    };
    render_terms(page, link, &PayQuery::default(), state)
}

pub(super) fn render_terms(
    page: &Page,
    link: &Link,
    pay_query: &PayQuery,
    state: FormState,
) -> Result<HttpResponse> {
    let access = &link.access;
    let view = PayingView::build(page, access, pay_query)?;
    if let Some(redirect) = view.find_provider_redirect() {
        return Ok(redirect);
    }
    let agreement = &view.agreement;
    let FormState {
        mut form,
        code_progress,
        feedback,
    } = state;
    let choices = list_choices(agreement);
    form.fill_defaults(&choices);
    let differences = access.build_differences_since(&form.content_hash);
    let people_title = page.translate("link-people").to_string();

    let template = TermsPage {
        page,
        path: &link.path,
        agreement,
        reader: agreement.find_viewer_participant(),
        changes: Changes::new(
            page,
            differences.as_ref().or(agreement.differences.as_ref()),
        ),
        terms_card: TermsCard {
            shows_handles: agreement.payment_options.is_empty(),
            ..TermsCard::new(page, access, agreement)?
        },
        parties: Parties {
            title: &people_title,
            ..Parties::new(page, access, agreement)?
        },
        pay_panel: PayPanel::new(page, &view, &link.path, false),
        choices,
        form,
        code_progress,
        feedback,
    };
    page.render_with_status(template.feedback.status(), &template)
}

impl TermsPage<'_> {
    fn get_introduction_key(&self) -> &'static str {
        if self.choices.is_empty() {
            "link-from-author"
        } else {
            "link-asks-to-confirm"
        }
    }

    fn asks_which_participant(&self) -> bool {
        self.reader.is_none() && self.agreement.participants.len() > 1
    }

    /// A two-person agreement that awaits its first response has nothing to say about its people.
    fn shows_parties(&self) -> bool {
        let participants = &self.agreement.participants;
        participants.len() > 1 || self.agreement.status != AgreementStatus::Pending
    }
}
