use anyhow::Context;
use askama::Template;

use super::Email;
use crate::accounts::EmailAddress;
use crate::auth::codes::{CODE_LIFETIME, CodeScope};
use crate::error::Result;
use crate::i18n::translate;
use crate::language::Language;

/// It quotes nothing that a user wrote, because anyone can have it sent to any address.
struct CodeContent<'a> {
    language: Language,
    subject: String,
    heading: String,
    introduction: String,
    code: &'a str,
    footer: String,
}

#[derive(Template)]
#[template(path = "email/code.txt")]
struct CodeText<'a> {
    content: &'a CodeContent<'a>,
}

#[derive(Template)]
#[template(path = "email/code.html")]
struct CodeHtml<'a> {
    content: &'a CodeContent<'a>,
}

pub fn render_code_email(
    to: &EmailAddress,
    scope: CodeScope,
    language: Language,
    code: &str,
) -> Result<Email> {
    let key = match scope {
        CodeScope::SignIn => "email-code-sign-in",
        CodeScope::Agreement(_) => "email-code-agreement",
        CodeScope::Deletion => "email-code-deletion",
    };
    let minutes = CODE_LIFETIME.num_minutes();
    let content = &CodeContent {
        language,
        subject: translate(language, &format!("{key}-subject"), &[("code", &code)]),
        heading: translate(language, &format!("{key}-heading"), &[]),
        introduction: translate(language, &format!("{key}-introduction"), &[]),
        code,
        footer: translate(language, "email-code-footer", &[("minutes", &minutes)]),
    };
    Ok(Email {
        to: to.clone(),
        subject: content.subject.clone(),
        text: CodeText { content }
            .render()
            .context("failed to render code.txt")?,
        html: CodeHtml { content }
            .render()
            .context("failed to render code.html")?,
        pdf: None,
        unsubscribe_url: None,
    })
}
