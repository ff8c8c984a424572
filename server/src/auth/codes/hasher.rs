//! Argon2id at OWASP's cost (19 MiB, 2 passes), off the async workers and a few at a time.

use std::sync::Arc;
use std::thread::available_parallelism;

use anyhow::Context;
use argon2::password_hash::phc::PasswordHash;
use argon2::{Argon2, PasswordHasher, PasswordVerifier};
use tokio::sync::{OwnedSemaphorePermit, Semaphore};

use crate::blocking::run_blocking;
use crate::error::{Error, ErrorCode, Result};
use crate::keys::Keys;

/// At 35 ms a hash, the last in the queue is answered well within the app's 15 s timeout.
const MAX_QUEUE_LENGTH: usize = 100;
const MAX_CONCURRENT_HASH_COUNT: usize = 4;
const CORES_PER_CONCURRENT_HASH: usize = 4;
const FULL_QUEUE_RETRY_SECONDS: u64 = 5;

pub(super) struct HashQueue {
    queue_permits: Semaphore,
    hash_permits: Arc<Semaphore>,
}

impl HashQueue {
    pub(super) fn new() -> Self {
        let core_count = available_parallelism().map_or(1, usize::from);
        let permit_count =
            (core_count / CORES_PER_CONCURRENT_HASH).clamp(1, MAX_CONCURRENT_HASH_COUNT);
        Self {
            queue_permits: Semaphore::new(MAX_QUEUE_LENGTH),
            hash_permits: Arc::new(Semaphore::new(permit_count)),
        }
    }

    /// Waits for a hasher, or fails with `rate_limited` when the queue is full.
    pub(super) async fn acquire(&self) -> Result<CodeHasher> {
        let _queue_permit = self
            .queue_permits
            .try_acquire()
            .map_err(|_| Error::Throttled {
                code: ErrorCode::RateLimited,
                retry_after_seconds: FULL_QUEUE_RETRY_SECONDS,
            })?;
        let permit = self.hash_permits.clone().acquire_owned().await;
        Ok(CodeHasher(Arc::new(
            permit.context("hash_permits is closed")?,
        )))
    }
}

pub(super) struct CodeHasher(Arc<OwnedSemaphorePermit>);

impl CodeHasher {
    pub(super) async fn hash_code(&self, keys: &Keys, code: &str) -> Result<String> {
        let password = derive_password(keys, code);
        self.run_blocking(move || Ok(Argon2::default().hash_password(&password)?.to_string()))
            .await
    }

    pub(super) async fn matches_hash(&self, keys: &Keys, code: &str, hash: String) -> Result<bool> {
        let password = derive_password(keys, code);
        self.run_blocking(move || {
            let hash = PasswordHash::new(&hash)?;
            Ok(Argon2::default().verify_password(&password, &hash).is_ok())
        })
        .await
    }

    async fn run_blocking<T: Send + 'static>(
        &self,
        operation: impl FnOnce() -> anyhow::Result<T> + Send + 'static,
    ) -> Result<T> {
        // The thread holds the permit too, because it keeps running if the request is cancelled.
        let permit = self.0.clone();
        run_blocking(move || {
            let _permit = permit;
            Ok(operation()?)
        })
        .await
    }
}

/// Keyed with the server secret, because a copy of the database could be searched for a million codes.
fn derive_password(keys: &Keys, code: &str) -> Vec<u8> {
    keys.sign_token("verification-code", code.as_bytes())
        .into_bytes()
}

#[cfg(test)]
mod tests {
    use futures_util::FutureExt;

    use super::*;

    #[tokio::test]
    async fn request_past_the_queue_length_is_refused_at_once() {
        let queue = HashQueue::new();
        queue.hash_permits.forget_permits(MAX_CONCURRENT_HASH_COUNT);
        let mut waiters: Vec<_> = (0..MAX_QUEUE_LENGTH)
            .map(|_| Box::pin(queue.acquire()))
            .collect();
        assert!(
            waiters
                .iter_mut()
                .all(|waiter| waiter.now_or_never().is_none())
        );

        let error = queue.acquire().await.err().unwrap();

        assert_eq!(error.code(), ErrorCode::RateLimited);
    }
}
