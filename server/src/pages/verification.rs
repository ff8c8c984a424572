//! The state between a page's email step and its code step.
//!
//! A cookie carries it to the code step, which so survives a reload with no email in its URL.
//! That step's form posts it back in a hidden field, so that a repeated post is the same request.
//! It grants nothing and is not signed: the code is the proof.

use actix_web::HttpResponseBuilder;
use actix_web::cookie::Cookie;
use actix_web::cookie::time::Duration;
use base64::Engine;
use base64::engine::general_purpose::URL_SAFE_NO_PAD;
use chrono::{DateTime, TimeDelta, Utc};
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};

use super::cookies::CookieSpec;
use super::{Page, redirect_to};
use crate::auth::codes::COOLDOWN;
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

    /// `send_result` is that of the code request. A cooldown leads to the code step too, since it
    /// means that a code has just been sent.
    pub fn start(page: &Page, email: &str, purpose: P, send_result: Result<()>) -> Result<Self> {
        let (delivery, delay) = match send_result {
            Ok(()) => (Delivery::Sent, COOLDOWN),
            Err(error) if error.code() == ErrorCode::CodeCooldown => {
                let seconds = error.retry_after_seconds().unwrap_or_default();
                (Delivery::Skipped, TimeDelta::seconds(seconds.cast_signed()))
            }
            Err(error) => return Err(error),
        };
        Ok(Self {
            email: email.trim().to_owned(),
            delivery,
            resend_at: page.state().clock.now() + delay,
            purpose,
        })
    }

    pub fn mark_resent(&mut self, page: &Page) {
        self.delivery = Delivery::Resent;
        self.resend_at = page.state().clock.now() + COOLDOWN;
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
    pub fn redirect_to_code_step(&self, page: &Page, path: &str) -> HttpResponseBuilder {
        let mut response = redirect_to(&format!("{path}/code"));
        response.cookie(Self::COOKIE.build(page, path, &self.encode()));
        response
    }

    pub fn build_removal_cookie(page: &Page, path: &str) -> Cookie<'static> {
        Self::COOKIE.build_removal(page, path)
    }
}
