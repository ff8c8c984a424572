//! The state between a page's email step and its code step.
//!
//! A cookie carries it to the code step, which so survives a reload with no email in its URL.
//! That step's form posts it back in a hidden field, so that a repeated post is the same request.
//! It grants nothing and is not signed: the code is the proof.

use actix_web::HttpResponse;
use actix_web::cookie::Cookie;
use actix_web::cookie::time::Duration;
use base64::Engine;
use base64::engine::general_purpose::URL_SAFE_NO_PAD;
use chrono::{DateTime, TimeDelta, Utc};
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};

use super::cookies::CookieSpec;
use super::feedback::Feedback;
use super::{Page, redirect_to};
use crate::accounts::EmailAddress;
use crate::auth::codes::{COOLDOWN, CodeScope, has_usable_code};
use crate::error::{ErrorCode, Result};

/// What a code is for, with whatever else the email step collected.
pub trait Purpose: Serialize + DeserializeOwned {
    const COOKIE_NAME: &'static str;
}

#[derive(Clone, Copy, PartialEq, Eq, Serialize, Deserialize)]
pub enum Delivery {
    Sent,
    Resent,
    /// The request met the cooldown, so the previous code is the one to enter.
    Skipped,
    /// The request met the cooldown, and the previous code is used or locked.
    Postponed,
}

#[derive(Serialize, Deserialize)]
pub struct Verification<P> {
    pub email: String,
    pub delivery: Delivery,
    resend_at: DateTime<Utc>,
    pub purpose: P,
}

/// The button that submitted a code step.
#[derive(Clone, Copy, PartialEq, Eq, Deserialize)]
#[serde(rename_all = "lowercase")]
pub enum CodeAction {
    Submit,
    Resend,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct CodeForm {
    pub verification: String,
    #[serde(default)]
    pub verification_code: String,
    pub action: Option<CodeAction>,
}

impl<P: Purpose> Verification<P> {
    /// It outlasts the code, so that an expired one can be replaced from the code step.
    const COOKIE: CookieSpec = CookieSpec {
        name: P::COOKIE_NAME,
        max_age: Duration::hours(1),
    };

    /// Awaits `code_request`, which is for `typed_email` and `scope`. A cooldown leads to the code
    /// step too, which keeps what was typed until the next code can be sent.
    pub async fn start(
        page: &Page,
        typed_email: &str,
        scope: CodeScope,
        purpose: P,
        code_request: impl Future<Output = Result<()>>,
    ) -> Result<Self> {
        let (delivery, delay) = match code_request.await {
            Ok(()) => (Delivery::Sent, COOLDOWN),
            Err(error) if error.code() == ErrorCode::CodeCooldown => {
                let email = EmailAddress::parse_field("email", typed_email)?;
                let delivery = if has_usable_code(page.state(), &email, scope).await? {
                    Delivery::Skipped
                } else {
                    Delivery::Postponed
                };
                let seconds = error.retry_after_seconds().unwrap_or_default();
                (delivery, TimeDelta::seconds(seconds.cast_signed()))
            }
            Err(error) => return Err(error),
        };
        Ok(Self {
            email: typed_email.trim().to_owned(),
            delivery,
            resend_at: page.state().clock.now() + delay,
            purpose,
        })
    }

    pub fn mark_resent(&mut self, page: &Page) {
        self.delivery = Delivery::Resent;
        self.resend_at = page.state().clock.now() + COOLDOWN;
    }

    /// Whether only a new code can complete the step.
    pub fn needs_new_code(&self, feedback: &Feedback) -> bool {
        self.delivery == Delivery::Postponed
            || matches!(
                feedback.code(),
                Some(ErrorCode::CodeExpired | ErrorCode::CodeLocked)
            )
    }

    pub fn count_seconds_until_resend(&self, page: &Page) -> i64 {
        let delay = self.resend_at - page.state().clock.now();
        (delay.as_seconds_f64().ceil() as i64).max(0)
    }

    pub fn encode(&self) -> String {
        URL_SAFE_NO_PAD.encode(serde_json::to_vec(self).expect("a purpose holds only plain values"))
    }

    pub fn decode(text: &str) -> Result<Self> {
        let json = URL_SAFE_NO_PAD.decode(text).ok();
        json.and_then(|json| serde_json::from_slice(&json).ok())
            .ok_or(ErrorCode::ValidationFailed.into())
    }

    pub fn read_cookie(page: &Page) -> Option<Self> {
        Self::decode(&Self::COOKIE.read(&page.request)?).ok()
    }

    /// Redirects from the email step at `path` to its code step.
    pub fn redirect_to_code_step(&self, page: &Page, path: &str) -> HttpResponse {
        redirect_to(&format!("{path}/code"))
            .cookie(Self::COOKIE.build(page, path, &self.encode()))
            .finish()
    }

    pub fn build_removal_cookie(&self, page: &Page, path: &str) -> Cookie<'static> {
        Self::COOKIE.build_removal(page, path)
    }
}
