//! The input of the notification templates. Every string is final, translated, plain text.

use anyhow::Context;
use askama::Template;

use crate::accounts::EmailAddress;
use crate::email::Email;
use crate::error::Result;
use crate::language::Language;

#[derive(Default)]
pub struct Content {
    pub language: Language,
    pub subject: String,
    pub heading: String,
    pub introduction: String,
    pub quote: Option<Fact>,
    pub card: Card,
    pub link: Option<Link>,
    /// Says what `link` is for.
    pub link_note: Option<String>,
    pub disclaimer: String,
    pub unsubscribe_link: Option<Link>,
}

#[derive(Default)]
pub struct Card {
    pub title: String,
    pub body: Option<String>,
    pub facts: Vec<Fact>,
    pub people: Vec<Person>,
    /// The version with its content hash, and then each attachment with its SHA-256.
    pub hashes: Vec<Fact>,
}

pub struct Fact {
    pub label: String,
    pub value: String,
}

pub struct Person {
    pub name: String,
    pub email: Option<String>,
    pub status: String,
    pub tone: Tone,
}

pub enum Tone {
    Neutral,
    Confirmed,
    Declined,
}

pub struct Link {
    pub label: String,
    pub url: String,
}

#[derive(Template)]
#[template(path = "email/notification.txt")]
struct NotificationText<'a> {
    content: &'a Content,
}

#[derive(Template)]
#[template(path = "email/notification.html")]
struct NotificationHtml<'a> {
    content: &'a Content,
}

impl Content {
    pub fn render(self, to: EmailAddress) -> Result<Email> {
        let content = &self;
        Ok(Email {
            to,
            text: NotificationText { content }
                .render()
                .context("failed to render notification.txt")?,
            html: NotificationHtml { content }
                .render()
                .context("failed to render notification.html")?,
            subject: self.subject,
            pdf: None,
            unsubscribe_url: self.unsubscribe_link.map(|link| link.url),
        })
    }
}
