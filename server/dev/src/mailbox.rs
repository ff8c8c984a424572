//! Keeps sent mail in memory, and serves it as a page and as JSON.

use actix_web::http::header::{CONTENT_SECURITY_POLICY, ContentDisposition, ContentType};
use actix_web::{HttpResponse, get, web};
use anyhow::Context;
use askama::Template;
use consta_server::email::{Email, MailError, Mailer};
use consta_server::error::{ErrorCode, Result};
use consta_test_support::{FakeMailer, find_code};
use futures_util::future::BoxFuture;
use serde::Deserialize;
use serde_json::{Value, json};

const PAGE_POLICY: &str = "default-src 'none'; style-src 'unsafe-inline'; script-src 'unsafe-inline'; \
                           connect-src 'self'; img-src data:";
const MAX_LISTED_EMAIL_COUNT: usize = 100;

#[derive(Default)]
pub struct Mailbox(FakeMailer);

impl Mailer for Mailbox {
    fn send(&self, email: Email) -> BoxFuture<'_, Result<(), MailError>> {
        // Shows how the app and the pages handle a mail failure.
        if email.to.as_str().ends_with(".invalid") {
            return Box::pin(async { Err(MailError::Refused(550)) });
        }
        if let Some(code) = find_code(&email) {
            println!("code for {}: {code}", email.to.as_str());
        }
        self.0.send(email)
    }
}

pub fn configure(config: &mut web::ServiceConfig) {
    config
        .service(list_emails)
        .service(show_mailbox)
        .service(download_pdf);
}

#[derive(Deserialize)]
struct ListQuery {
    to: Option<String>,
}

#[get("/dev/mail.json")]
async fn list_emails(
    mailbox: web::Data<Mailbox>,
    query: web::Query<ListQuery>,
) -> web::Json<Value> {
    let emails = match &query.to {
        // An unescaped `+` in a query string arrives as a space.
        Some(recipient) => mailbox
            .0
            .list_emails_to(&recipient.trim().replace(' ', "+")),
        None => mailbox.0.list_emails(),
    };
    let describe_email = |email: &Email| json!({ "to": email.to.as_str(), "subject": email.subject, "text": email.text, "html": email.html, "code": find_code(email) });
    web::Json(emails.iter().rev().map(describe_email).collect())
}

#[derive(Deserialize)]
struct PageQuery {
    index: Option<usize>,
}

#[derive(Template)]
#[template(path = "mailbox.html")]
struct MailboxPage<'a> {
    email_count: usize,
    listed_emails: Vec<(usize, &'a Email)>,
    selected_index: usize,
    selected_email: Option<&'a Email>,
}

#[get("/dev/mail")]
async fn show_mailbox(
    mailbox: web::Data<Mailbox>,
    query: web::Query<PageQuery>,
) -> Result<HttpResponse> {
    let emails = mailbox.0.list_emails();
    let selected_index = query.index.unwrap_or(emails.len().saturating_sub(1));
    let page = MailboxPage {
        email_count: emails.len(),
        listed_emails: emails
            .iter()
            .enumerate()
            .rev()
            .take(MAX_LISTED_EMAIL_COUNT)
            .collect(),
        selected_index,
        selected_email: emails.get(selected_index),
    };
    Ok(HttpResponse::Ok()
        .content_type(ContentType::html())
        .insert_header((CONTENT_SECURITY_POLICY, PAGE_POLICY))
        .body(page.render().context("failed to render mailbox.html")?))
}

#[get("/dev/mail/{index}/pdf")]
async fn download_pdf(
    mailbox: web::Data<Mailbox>,
    index: web::Path<usize>,
) -> Result<HttpResponse> {
    let email = mailbox.0.list_emails().into_iter().nth(*index);
    let pdf = email
        .and_then(|email| email.pdf)
        .ok_or(ErrorCode::NotFound)?;
    Ok(HttpResponse::Ok()
        .content_type("application/pdf")
        .insert_header(ContentDisposition::attachment(pdf.file_name))
        .body(pdf.content))
}
