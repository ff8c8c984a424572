//! Runs disk and CPU work off the async workers.

use std::sync::Arc;

use anyhow::Context;
use tokio::sync::Mutex;

use crate::cores::move_to_background;
use crate::error::Result;

pub async fn run_blocking<T: Send + 'static>(
    task: impl FnOnce() -> Result<T> + Send + 'static,
) -> Result<T> {
    let background_task = || {
        move_to_background();
        task()
    };
    tokio::task::spawn_blocking(background_task)
        .await
        .context("the blocking task panicked")?
}

/// Runs tasks one at a time, in order of arrival, which bounds their memory.
#[derive(Default)]
pub struct BlockingQueue(Arc<Mutex<()>>);

impl BlockingQueue {
    pub async fn run<T: Send + 'static>(
        &self,
        task: impl FnOnce() -> Result<T> + Send + 'static,
    ) -> Result<T> {
        let guard = self.0.clone().lock_owned().await;
        run_blocking(move || {
            // Held by the task, which keeps running if its caller is cancelled.
            let _guard = guard;
            task()
        })
        .await
    }
}
