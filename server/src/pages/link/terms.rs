//! The page that a shared link opens: the terms, and the first step of a response.

use actix_web::HttpResponse;
use actix_web::web::{Form, Query};
use askama::Template;
use serde::Deserialize;
use uuid::Uuid;

use super::{Identity, Link};
use crate::accounts::EmailAddress;
use crate::agreements::{Action, Agreement, AgreementStatus, Participant, ParticipantStatus};
use crate::auth::ClientAddress;
use crate::error::{FieldErrorCode, Result};
use crate::limits::MAX_NAME_LENGTH;
use crate::pages::Page;
use crate::pages::components::{Changes, Parties, PayPanel, PayQuery, PayingView, TermsCard};
use crate::pages::feedback::Feedback;
use crate::pages::verification::Verification;
use crate::validation::{Validator, normalize_line};

#[derive(Deserialize)]
pub struct SlotQuery {
    /// The slot to preselect, for someone who comes from their receipt.
    participant: Option<Uuid>,
}

#[derive(Default, Deserialize)]
#[serde(default, rename_all = "camelCase")]
pub struct IdentityForm {
    participant_id: Option<Uuid>,
    name: String,
    email: String,
    content_hash: String,
}

impl From<Verification<Identity>> for IdentityForm {
    fn from(verification: Verification<Identity>) -> Self {
        Self {
            participant_id: Some(verification.purpose.participant_id),
            name: verification.purpose.name,
            email: verification.email,
            content_hash: verification.purpose.content_hash,
        }
    }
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
    /// The participants that the viewer may respond as.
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
        state.form = verification.into();
        state.code_progress = CodeProgress::Requested;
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
        Ok(verification) => Ok(verification
            .redirect_to_code_step(&page, &link.path)
            .finish()),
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
    let send_result = link
        .request_code(
            page,
            Some(identity.participant_id),
            &form.email,
            client_address,
        )
        .await;
    Verification::start(page, &form.email, identity, send_result)
}

impl IdentityForm {
    /// Checks every field before a code is sent, so that all errors show at once.
    fn parse_identity(&self) -> Result<Identity> {
        let name = normalize_line(&self.name);
        let mut validator = Validator::default();
        validator.check(
            "participantId",
            self.participant_id.is_some(),
            FieldErrorCode::Required,
        );
        validator.check_required("name", &name);
        validator.check_length("name", &name, MAX_NAME_LENGTH);
        validator.check(
            "email",
            EmailAddress::parse(&self.email).is_some(),
            FieldErrorCode::EmailInvalid,
        );
        validator.finish()?;
        Ok(Identity {
            participant_id: self.participant_id.unwrap_or_default(),
            name,
            content_hash: self.content_hash.clone(),
            decline_reason: String::new(),
        })
    }

    /// Selects the only choice unless another slot was asked for, and fills empty fields from the selected one.
    fn fill_defaults(&mut self, choices: &[&Participant]) {
        let selected = match choices {
            [only_choice] if self.participant_id.is_none() => Some(only_choice),
            _ => choices
                .iter()
                .find(|choice| Some(choice.id) == self.participant_id),
        };
        self.participant_id = selected.map(|participant| participant.id);
        let is_untouched = self.content_hash.is_empty();
        if let Some(participant) = selected.filter(|_| is_untouched) {
            self.name.clone_from(&participant.name);
            self.email = participant.verified_email.clone().unwrap_or_default();
        }
    }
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

pub(super) fn list_choices(agreement: &Agreement) -> Vec<&Participant> {
    if !agreement.actions.contains(&Action::Respond) {
        return Vec::new();
    }
    let is_choice = |participant: &&Participant| {
        participant.status != ParticipantStatus::Confirmed
            && !participant.deleted
            && agreement
                .viewer_participant_id
                .is_none_or(|id| id == participant.id)
    };
    agreement.participants.iter().filter(is_choice).collect()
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
