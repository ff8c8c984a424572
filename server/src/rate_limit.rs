//! In-memory token buckets that follow the injected clock.

use std::hash::Hash;
use std::num::NonZeroU32;
use std::sync::Arc;
use std::time::Duration;

use chrono::DateTime;
use governor::Quota;
use governor::clock::Clock as _;
use governor::middleware::NoOpMiddleware;
use governor::state::keyed::DefaultKeyedStateStore;

use crate::clock::Clock;
use crate::error::{Error, ErrorCode, Result};

pub struct RateLimiter<K: Hash + Eq + Clone>(
    governor::RateLimiter<K, DefaultKeyedStateStore<K>, ClockAdapter, NoOpMiddleware<Duration>>,
);

impl<K: Hash + Eq + Clone> RateLimiter<K> {
    /// Allows each key `request_count` requests at once, and restores them evenly over `period`.
    pub fn new(request_count: NonZeroU32, period: Duration, clock: Arc<dyn Clock>) -> Self {
        let quota = Quota::with_period(period / request_count.get())
            .expect("period is at least request_count nanoseconds")
            .allow_burst(request_count);
        let store = DefaultKeyedStateStore::default();
        Self(governor::RateLimiter::new(
            quota,
            store,
            ClockAdapter(clock),
        ))
    }

    /// Counts one request of `key`, or fails with `rate_limited`.
    pub fn check(&self, key: &K) -> Result<()> {
        self.0.check_key(key).map_err(|refusal| {
            let delay = refusal.wait_time_from(self.0.clock().now());
            Error::throttled(ErrorCode::RateLimited, delay)
        })
    }

    /// Frees the memory of keys whose bucket is full again.
    pub fn remove_idle_keys(&self) {
        self.0.retain_recent();
        self.0.shrink_to_fit();
    }
}

struct ClockAdapter(Arc<dyn Clock>);

impl governor::clock::Clock for ClockAdapter {
    type Instant = Duration;

    fn now(&self) -> Duration {
        (self.0.now() - DateTime::UNIX_EPOCH)
            .to_std()
            .unwrap_or_default()
    }
}
