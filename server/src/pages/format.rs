//! What templates call to print text, amounts and times in the page's language.

use std::fmt;

use askama::filters::{Html, HtmlSafe, escape};
use chrono::{DateTime, NaiveDate, SecondsFormat, Utc};
use chrono_tz::Tz;

use super::Page;
use crate::i18n::{Message, format_date, format_timestamp};
use crate::language::Language;
use crate::money::{Currency, format_amount, format_amount_with_code};

impl Page {
    pub fn translate<'a>(&self, key: &'a str) -> Message<'a> {
        Message::new(self.language, key)
    }

    /// For a message that holds a time, which is an element.
    pub fn translate_html<'a>(&self, key: &'a str) -> HtmlMessage<'a> {
        HtmlMessage {
            message: self.translate(key),
            language: self.language,
        }
    }

    pub fn format_date(&self, date: &NaiveDate) -> String {
        format_date(*date, self.language)
    }

    pub fn format_amount(&self, amount_minor: &i64, currency: &Currency) -> String {
        format_amount(*amount_minor, *currency, self.language)
    }

    pub fn format_amount_with_code(&self, amount_minor: &i64, currency: &Currency) -> String {
        format_amount_with_code(*amount_minor, *currency, self.language)
    }

    /// For rows, where the script leaves out the zone and the current year.
    pub fn format_short_time(&self, timestamp: &DateTime<Utc>) -> TimeElement {
        TimeElement {
            timestamp: *timestamp,
            language: self.language,
            format: "short",
        }
    }
}

/// A time in UTC, which the script replaces with the reader's local time.
pub struct TimeElement {
    timestamp: DateTime<Utc>,
    language: Language,
    format: &'static str,
}

impl HtmlSafe for TimeElement {}

impl fmt::Display for TimeElement {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(
            formatter,
            r#"<time datetime="{}" data-format="{}">{}</time>"#,
            self.timestamp.to_rfc3339_opts(SecondsFormat::AutoSi, true),
            self.format,
            format_timestamp(self.timestamp, Tz::UTC, self.language),
        )
    }
}

/// A message that is printed as HTML. Its text arguments are escaped.
pub struct HtmlMessage<'a> {
    message: Message<'a>,
    language: Language,
}

impl<'a> HtmlMessage<'a> {
    pub fn with(mut self, name: &'a str, text: impl fmt::Display) -> Self {
        let Ok(escaped_text) = escape(text, Html);
        self.message = self.message.with(name, escaped_text.to_string());
        self
    }

    pub fn with_time(mut self, name: &'a str, timestamp: &DateTime<Utc>) -> Self {
        let element = TimeElement {
            timestamp: *timestamp,
            language: self.language,
            format: "long",
        };
        self.message = self.message.with(name, element.to_string());
        self
    }
}

impl HtmlSafe for HtmlMessage<'_> {}

impl fmt::Display for HtmlMessage<'_> {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        self.message.fmt(formatter)
    }
}
