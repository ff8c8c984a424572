//! Background jobs.

use std::time::Duration;

use actix_web::web;
use tokio::task::JoinSet;

use crate::error::Result;
use crate::state::AppState;
use crate::{attachments, auth, email, reminders};

const CLEANUP_INTERVAL: Duration = Duration::from_secs(10 * 60);
const REMINDER_INTERVAL: Duration = Duration::from_secs(5 * 60);

/// Each job ends after its current step once `state.shutdown` is cancelled.
pub fn spawn_jobs(state: &web::Data<AppState>) -> JoinSet<()> {
    let mut jobs = JoinSet::new();
    jobs.spawn(repeat_job(
        state.clone(),
        "delete_expired_credentials",
        CLEANUP_INTERVAL,
        |state| async move { auth::delete_expired_credentials(&state).await },
    ));
    jobs.spawn(repeat_job(
        state.clone(),
        "remove_idle_drafting_limits",
        CLEANUP_INTERVAL,
        |state| async move {
            state.drafting_limiter.remove_idle_keys();
            Ok(())
        },
    ));
    jobs.spawn(repeat_job(
        state.clone(),
        "delete_unreferenced_files",
        attachments::CLEANUP_INTERVAL,
        |state| async move { attachments::delete_unreferenced_files(&state).await },
    ));
    jobs.spawn(repeat_job(
        state.clone(),
        "queue_due_reminders",
        REMINDER_INTERVAL,
        |state| async move { reminders::queue_due_reminders(&state).await },
    ));
    jobs.spawn(email::run_outbox_worker(state.clone().into_inner()));
    jobs
}

/// Runs `job` at the start, and again `interval` after each run.
async fn repeat_job<F: Future<Output = Result<()>>>(
    state: web::Data<AppState>,
    name: &'static str,
    interval: Duration,
    job: impl Fn(web::Data<AppState>) -> F,
) {
    while !state.shutdown.is_cancelled() {
        if let Err(error) = job(state.clone()).await {
            tracing::error!(job = name, error = format!("{error:#}"), "job failed");
        }
        state
            .shutdown
            .run_until_cancelled(tokio::time::sleep(interval))
            .await;
    }
}
