//! Account deletion with an email code, also for people who only ever responded to a link.

use actix_web::HttpResponse;
use actix_web::web::{self, Form};
use askama::Template;
use serde::{Deserialize, Serialize};

use super::feedback::Feedback;
use super::verification::{CodeAction, CodeForm, Delivery, Purpose, Verification};
use super::{Page, get_or_head, redirect_to};
use crate::accounts::{EmailAddress, delete_account_with_code};
use crate::auth::ClientAddress;
use crate::auth::codes::{CodeScope, send_code};
use crate::error::Result;

const PATH: &str = "/account/delete";

#[derive(Serialize, Deserialize)]
struct Deletion;

impl Purpose for Deletion {
    const COOKIE_NAME: &'static str = "deletion";
}

#[derive(Deserialize)]
struct EmailForm {
    email: String,
}

#[derive(Template)]
#[template(path = "pages/account/email.html")]
struct EmailPage<'a> {
    page: &'a Page,
    email: &'a str,
    feedback: Feedback,
}

#[derive(Template)]
#[template(path = "pages/account/code.html")]
struct CodePage<'a> {
    page: &'a Page,
    verification: Verification<Deletion>,
    typed_code: &'a str,
    feedback: Feedback,
}

#[derive(Template)]
#[template(path = "pages/account/deleted.html")]
struct DeletedPage<'a> {
    page: &'a Page,
}

pub fn configure(config: &mut web::ServiceConfig) {
    config
        .service(
            web::resource(PATH)
                .route(get_or_head().to(show_email_step))
                .post(submit_email),
        )
        .service(
            web::resource("/account/delete/code")
                .route(get_or_head().to(show_code_step))
                .post(submit_code),
        )
        .service(web::resource("/account/deleted").route(get_or_head().to(show_result)));
}

async fn show_email_step(page: Page) -> Result<HttpResponse> {
    let verification = Verification::<Deletion>::read_cookie(&page);
    let email = verification.map(|verification| verification.email);
    render_email_step(&page, &email.unwrap_or_default(), Feedback::default())
}

async fn submit_email(
    page: Page,
    client_address: ClientAddress,
    form: Form<EmailForm>,
) -> Result<HttpResponse> {
    let request = request_code(&page, &form.email, client_address);
    match Verification::start(&page, &form.email, CodeScope::Deletion, Deletion, request).await {
        Ok(verification) => Ok(verification.redirect_to_code_step(&page, PATH)),
        Err(error) => render_email_step(&page, &form.email, Feedback::from_error(error)?),
    }
}

async fn show_code_step(page: Page) -> Result<HttpResponse> {
    match Verification::read_cookie(&page) {
        Some(verification) => render_code_step(&page, verification, "", Feedback::default()),
        None => Ok(redirect_to(PATH).finish()),
    }
}

async fn submit_code(
    page: Page,
    client_address: ClientAddress,
    form: Form<CodeForm>,
) -> Result<HttpResponse> {
    let mut verification = Verification::<Deletion>::decode(&form.verification)?;
    let typed_code = &form.verification_code;
    let result = match form.action {
        None => Ok(redirect_to("/account/delete/code").finish()),
        Some(CodeAction::Resend) => resend_code(&page, &mut verification, client_address).await,
        Some(CodeAction::Submit) => delete_account(&page, &verification, typed_code).await,
    };
    result.or_else(|error| {
        render_code_step(
            &page,
            verification,
            typed_code,
            Feedback::from_error(error)?,
        )
    })
}

async fn show_result(page: Page) -> Result<HttpResponse> {
    page.render(&DeletedPage { page: &page })
}

async fn request_code(page: &Page, typed_email: &str, client_address: ClientAddress) -> Result<()> {
    let email = EmailAddress::parse_field("email", typed_email)?;
    send_code(
        page.state(),
        &email,
        CodeScope::Deletion,
        page.language,
        client_address,
    )
    .await
}

async fn resend_code(
    page: &Page,
    verification: &mut Verification<Deletion>,
    client_address: ClientAddress,
) -> Result<HttpResponse> {
    request_code(page, &verification.email, client_address).await?;
    verification.mark_resent(page);
    Ok(verification.redirect_to_code_step(page, PATH))
}

async fn delete_account(
    page: &Page,
    verification: &Verification<Deletion>,
    typed_code: &str,
) -> Result<HttpResponse> {
    let email = EmailAddress::parse_field("email", &verification.email)?;
    delete_account_with_code(page.state(), &email, typed_code).await?;
    Ok(redirect_to("/account/deleted")
        .cookie(verification.build_removal_cookie(page, PATH))
        .finish())
}

fn render_email_step(page: &Page, email: &str, feedback: Feedback) -> Result<HttpResponse> {
    let template = EmailPage {
        page,
        email,
        feedback,
    };
    page.render_with_status(template.feedback.status(), &template)
}

fn render_code_step(
    page: &Page,
    verification: Verification<Deletion>,
    typed_code: &str,
    feedback: Feedback,
) -> Result<HttpResponse> {
    let template = CodePage {
        page,
        verification,
        typed_code,
        feedback,
    };
    page.render_with_status(template.feedback.status(), &template)
}
