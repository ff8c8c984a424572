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

#[derive(Template)]
#[template(path = "pages/link/recovery_email.html")]
struct EmailPage<'a> {
    page: &'a Page,
    link_path: &'a str,
    destination: Destination,
    form: &'a EmailForm,
    feedback: Feedback,
}

#[derive(Template)]
#[template(path = "pages/link/recovery_code.html")]
struct CodePage<'a> {
    page: &'a Page,
    link_path: &'a str,
    path: String,
    verification: Verification<Recovery>,
    typed_code: &'a str,
    feedback: Feedback,
}

impl Destination {
    fn build_email_step_path(self, link: &Link) -> String {
        match self {
            Self::Receipt => format!("{}/receipt", link.path),
            Self::Payment => format!("{}/payment", link.path),
        }
    }

    fn build_url(self, receipt_token: &str, amount: &str) -> String {
        match self {
            Self::Receipt => format!("/r/{receipt_token}"),
            Self::Payment => {
                let amount: String = form_urlencoded::byte_serialize(amount.as_bytes()).collect();
                format!("/r/{receipt_token}/payment?amount={amount}")
            }
        }
    }
}

pub async fn show_email_step(
    page: Page,
    path: Path<RecoveryPath>,
    query: Query<PayQuery>,
) -> Result<HttpResponse> {
    let link = Link::open(&page).await?;
    if let Some(receipt_token) = &link.receipt_token {
        return Ok(redirect_to(&path.destination.build_url(receipt_token, &query.amount)).finish());
    }
    let mut form = EmailForm {
        amount: query.into_inner().amount,
        ..EmailForm::default()
    };
    if let Some(verification) = Verification::<Recovery>::read_cookie(&page) {
        form.email = verification.email;
        if form.amount.is_empty() {
            form.amount = verification.purpose.amount;
        }
    }
    render_email_step(&page, &link, path.destination, &form, Feedback::default())
}

pub async fn submit_email(
    page: Page,
    path: Path<RecoveryPath>,
    client_address: ClientAddress,
    form: Form<EmailForm>,
) -> Result<HttpResponse> {
    let link = Link::open(&page).await?;
    let send_result = link
        .request_code(&page, None, &form.email, client_address)
        .await;
    let recovery = Recovery {
        amount: form.amount.clone(),
    };
    match Verification::start(&page, &form.email, recovery, send_result) {
        Ok(verification) => {
            let step_path = path.destination.build_email_step_path(&link);
            Ok(verification
                .redirect_to_code_step(&page, &step_path)
                .finish())
        }
        Err(error) => render_email_step(
            &page,
            &link,
            path.destination,
            &form,
            Feedback::from_error(error)?,
        ),
    }
}

pub async fn show_code_step(page: Page, path: Path<RecoveryPath>) -> Result<HttpResponse> {
    let link = Link::open(&page).await?;
    match Verification::read_cookie(&page) {
        Some(verification) => render_code_step(
            &page,
            &link,
            path.destination,
            verification,
            "",
            Feedback::default(),
        ),
        None => Ok(redirect_to(&path.destination.build_email_step_path(&link)).finish()),
    }
}

pub async fn submit_code(
    page: Page,
    path: Path<RecoveryPath>,
    client_address: ClientAddress,
    form: Form<CodeForm>,
) -> Result<HttpResponse> {
    let link = Link::open(&page).await?;
    let step_path = path.destination.build_email_step_path(&link);
    let mut verification = Verification::<Recovery>::decode(&form.verification)?;
    let typed_code = &form.verification_code;
    let result = if form.action == Some(CodeAction::Resend) {
        link.request_code(&page, None, &verification.email, client_address)
            .await
            .map(|()| {
                verification.mark_resent(&page);
                verification
                    .redirect_to_code_step(&page, &step_path)
                    .finish()
            })
    } else {
        recover_receipt(
            page.state(),
            &link.share_token,
            &verification.email,
            typed_code,
        )
        .await
        .map(|receipt| {
            redirect_to(
                &path
                    .destination
                    .build_url(&receipt.receipt_token, &verification.purpose.amount),
            )
            .cookie(link.build_receipt_cookie(&page, &receipt.receipt_token))
            .cookie(Verification::<Recovery>::build_removal_cookie(
                &page, &step_path,
            ))
            .finish()
        })
    };
    result.or_else(|error| {
        render_code_step(
            &page,
            &link,
            path.destination,
            verification,
            typed_code,
            Feedback::from_error(error)?,
        )
    })
}

fn render_email_step(
    page: &Page,
    link: &Link,
    destination: Destination,
    form: &EmailForm,
    feedback: Feedback,
) -> Result<HttpResponse> {
    let template = EmailPage {
        page,
        link_path: &link.path,
        destination,
        form,
        feedback,
    };
    page.render_with_status(template.feedback.status(), &template)
}

fn render_code_step(
    page: &Page,
    link: &Link,
    destination: Destination,
    verification: Verification<Recovery>,
    typed_code: &str,
    feedback: Feedback,
) -> Result<HttpResponse> {
    let template = CodePage {
        page,
        link_path: &link.path,
        path: destination.build_email_step_path(link),
        verification,
        typed_code,
        feedback,
    };
    page.render_with_status(template.feedback.status(), &template)
}
