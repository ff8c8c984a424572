//! Six-digit verification codes, which prove control of an email address.

mod hasher;
mod send;
mod verify;

use std::fmt;
use std::num::NonZeroU32;
use std::sync::Arc;
use std::time::Duration;

use chrono::TimeDelta;
use uuid::Uuid;

use super::ClientAddress;
use crate::clock::Clock;
use crate::config::Config;
use crate::database::WriteTransaction;
use crate::error::Result;
use crate::rate_limit::RateLimiter;
use hasher::HashQueue;
pub use send::{COOLDOWN, send_code};
pub use verify::{VerifiedCode, has_usable_code, verify_code};

pub const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(10);
const CODE_DIGIT_COUNT: usize = 6;
const REQUEST_LIMIT_PERIOD: Duration = Duration::from_secs(10 * 60);
/// A right code costs no attempt, and could otherwise be repeated to occupy the hash queue.
const MAX_CHECK_COUNT: NonZeroU32 = NonZeroU32::new(30).unwrap();
const UNUSED_CODE_LIMIT_PERIOD: TimeDelta = TimeDelta::days(1);

/// What a code is valid for. Each email has its own code and cooldown in each scope.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum CodeScope {
    SignIn,
    Agreement(Uuid),
    Deletion,
}

impl fmt::Display for CodeScope {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        match self {
            Self::SignIn => formatter.write_str("sign_in"),
            Self::Agreement(id) => write!(formatter, "agreement:{id}"),
            Self::Deletion => formatter.write_str("deletion"),
        }
    }
}

/// Bounds the CPU time and memory that unauthenticated requests can take.
pub struct CodeGuards {
    request_limiter: RateLimiter<ClientAddress>,
    /// Keyed by code id.
    check_limiter: RateLimiter<i64>,
    hash_queue: HashQueue,
}

impl CodeGuards {
    pub fn new(config: &Config, clock: Arc<dyn Clock>) -> Self {
        let request_count = config.max_code_requests_per_address;
        Self {
            request_limiter: RateLimiter::new(request_count, REQUEST_LIMIT_PERIOD, clock.clone()),
            check_limiter: RateLimiter::new(MAX_CHECK_COUNT, REQUEST_LIMIT_PERIOD, clock),
            hash_queue: HashQueue::new(),
        }
    }

    /// Counts one code request of `client_address`, or fails with `rate_limited`.
    pub fn count_request(&self, client_address: ClientAddress) -> Result<()> {
        self.request_limiter.check(&client_address)
    }

    pub(super) fn remove_idle_keys(&self) {
        self.request_limiter.remove_idle_keys();
        self.check_limiter.remove_idle_keys();
    }
}

pub(super) async fn delete_expired_codes(transaction: &mut WriteTransaction) -> Result<()> {
    let cutoff = transaction.now - UNUSED_CODE_LIMIT_PERIOD;
    sqlx::query!(
        "DELETE FROM verification_codes WHERE created_at <= ?",
        cutoff
    )
    .execute(&mut transaction.connection)
    .await?;
    Ok(())
}
