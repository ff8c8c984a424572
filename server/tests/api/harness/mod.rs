mod agreements;
mod app;
mod attachments;
mod bodies;
mod client;

use std::time::{Duration, Instant};

pub use agreements::*;
pub use app::{START_TIME, TestApp, copy_directory};
pub use attachments::*;
pub use bodies::*;
pub use client::{Client, TestResponse, send_request};

/// Generous, because it is reached only by a test that fails.
pub const TIMEOUT: Duration = Duration::from_secs(120);

/// Polls `probe` until it returns a value.
pub async fn wait_until<T>(description: &str, mut probe: impl AsyncFnMut() -> Option<T>) -> T {
    let deadline = Instant::now() + TIMEOUT;
    loop {
        if let Some(value) = probe().await {
            return value;
        }
        assert!(
            Instant::now() < deadline,
            "timed out waiting until {description}"
        );
        tokio::time::sleep(Duration::from_millis(20)).await;
    }
}
