//! "Already responded?" and "I've paid": both lead to the receipt, through the visitor's email
//! unless this browser remembers it.

use actix_web::HttpResponse;
use actix_web::web::{Form, Path, Query};
use askama::Template;
use serde::{Deserialize, Serialize};
use url::form_urlencoded;

use super::Link;
use crate::auth::ClientAddress;
use crate::error::{ErrorCode, Result};
use crate::pages::components::PayQuery;
use crate::pages::feedback::Feedback;
use crate::pages::verification::{CodeAction, CodeForm, Delivery, Purpose, Verification};
use crate::pages::{Page, redirect_to};
use crate::participants::recover_receipt;

#[derive(Clone, Copy, PartialEq, Eq, Deserialize)]
#[serde(rename_all = "lowercase")]
enum Destination {
    Receipt,
    Payment,
}

#[derive(Deserialize)]
pub struct RecoveryPath {
    destination: Destination,
}

#[derive(Serialize, Deserialize)]
struct Recovery {
    /// The "Paying now" field, as typed.
    amount: String,
}

impl Purpose for Recovery {
    const COOKIE_NAME: &'static str = "recovery";
}

#[derive(Default, Deserialize)]
#[serde(default)]
pub struct EmailForm {
    email: String,
    amount: String,
}

/// What every step of a recovery works with.
struct Flow {
    page: Page,
    link: Link,
    destination: Destination,
    email_step_path: String,
}

#[derive(Template)]
#[template(path = "pages/link/recovery_email.html")]
struct EmailPage<'a> {
    page: &'a Page,
    flow: &'a Flow,
    form: &'a EmailForm,
    feedback: Feedback,
}

#[derive(Template)]
#[template(path = "pages/link/recovery_code.html")]
struct CodePage<'a> {
    page: &'a Page,
    flow: &'a Flow,
    verification: &'a Verification<Recovery>,
    typed_code: &'a str,
    feedback: Feedback,
}

pub async fn show_email_step(
    page: Page,
    path: Path<RecoveryPath>,
    query: Query<PayQuery>,
) -> Result<HttpResponse> {
    let flow = Flow::open(page, path.destination).await?;
    if let Some(receipt_token) = &flow.link.receipt_token {
        return Ok(redirect_to(&flow.build_destination_url(receipt_token, &query.amount)).finish());
    }
    let mut form = EmailForm {
        amount: query.into_inner().amount,
        ..EmailForm::default()
    };
    if let Some(verification) = Verification::<Recovery>::read_cookie(&flow.page) {
        form.email = verification.email;
        if form.amount.is_empty() {
            form.amount = verification.purpose.amount;
        }
    }
    flow.render_email_step(&form, Feedback::default())
}

pub async fn submit_email(
    page: Page,
    path: Path<RecoveryPath>,
    client_address: ClientAddress,
    form: Form<EmailForm>,
) -> Result<HttpResponse> {
    let flow = Flow::open(page, path.destination).await?;
    let Flow { page, link, .. } = &flow;
    let recovery = Recovery {
        amount: form.amount.clone(),
    };
    let request = link.request_code(page, None, &form.email, client_address);
    match Verification::start(page, &form.email, link.get_code_scope(), recovery, request).await {
        Ok(verification) => Ok(verification.redirect_to_code_step(page, &flow.email_step_path)),
        Err(error) => flow.render_email_step(&form, Feedback::from_error(error)?),
    }
}

pub async fn show_code_step(page: Page, path: Path<RecoveryPath>) -> Result<HttpResponse> {
    let flow = Flow::open(page, path.destination).await?;
    match Verification::read_cookie(&flow.page) {
        Some(verification) => flow.render_code_step(&verification, "", Feedback::default()),
        None => Ok(redirect_to(&flow.email_step_path).finish()),
    }
}

pub async fn submit_code(
    page: Page,
    path: Path<RecoveryPath>,
    client_address: ClientAddress,
    form: Form<CodeForm>,
) -> Result<HttpResponse> {
    let flow = Flow::open(page, path.destination).await?;
    let mut verification = Verification::decode(&form.verification)?;
    let typed_code = &form.verification_code;
    let result = if form.action == Some(CodeAction::Resend) {
        flow.resend_code(&mut verification, client_address).await
    } else {
        flow.redirect_to_destination(&verification, typed_code)
            .await
    };
    result.or_else(|error| {
        flow.render_code_step(&verification, typed_code, Feedback::from_error(error)?)
    })
}

impl Flow {
    async fn open(page: Page, destination: Destination) -> Result<Self> {
        let link = Link::open(&page).await?;
        let email_step_path = match destination {
            Destination::Receipt => format!("{}/receipt", link.path),
            Destination::Payment => format!("{}/payment", link.path),
        };
        Ok(Self {
            page,
            link,
            destination,
            email_step_path,
        })
    }

    fn build_destination_url(&self, receipt_token: &str, amount: &str) -> String {
        match self.destination {
            Destination::Receipt => format!("/r/{receipt_token}"),
            Destination::Payment => {
                let amount: String = form_urlencoded::byte_serialize(amount.as_bytes()).collect();
                format!("/r/{receipt_token}/payment?amount={amount}")
            }
        }
    }

    async fn resend_code(
        &self,
        verification: &mut Verification<Recovery>,
        client_address: ClientAddress,
    ) -> Result<HttpResponse> {
        let Self { page, link, .. } = self;
        link.request_code(page, None, &verification.email, client_address)
            .await?;
        verification.mark_resent(page);
        Ok(verification.redirect_to_code_step(page, &self.email_step_path))
    }

    async fn redirect_to_destination(
        &self,
        verification: &Verification<Recovery>,
        typed_code: &str,
    ) -> Result<HttpResponse> {
        let Self { page, link, .. } = self;
        let email = &verification.email;
        let receipt = recover_receipt(page.state(), &link.share_token, email, typed_code).await?;
        let url = self.build_destination_url(&receipt.receipt_token, &verification.purpose.amount);
        Ok(redirect_to(&url)
            .cookie(link.build_receipt_cookie(page, &receipt.receipt_token))
            .cookie(verification.build_removal_cookie(page, &self.email_step_path))
            .finish())
    }

    fn render_email_step(&self, form: &EmailForm, feedback: Feedback) -> Result<HttpResponse> {
        let page = &self.page;
        let template = EmailPage {
            page,
            flow: self,
            form,
            feedback,
        };
        page.render_with_status(template.feedback.status(), &template)
    }

    fn render_code_step(
        &self,
        verification: &Verification<Recovery>,
        typed_code: &str,
        feedback: Feedback,
    ) -> Result<HttpResponse> {
        let page = &self.page;
        let template = CodePage {
            page,
            flow: self,
            verification,
            typed_code,
            feedback,
        };
        page.render_with_status(template.feedback.status(), &template)
    }
}
