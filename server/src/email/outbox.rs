//! Sends queued notifications. A row is deleted only after the mail server has accepted its email,
//! so a crash can repeat an email and cannot lose one.

use std::collections::HashSet;
use std::panic::AssertUnwindSafe;
use std::sync::Arc;
use std::time::Duration;

use anyhow::anyhow;
use chrono::TimeDelta;
use futures_util::FutureExt;
use sqlx::types::Json;
use tokio::task::JoinSet;
use tokio::time::sleep;
use uuid::Uuid;

use super::notifications::render_notification;
use super::{MailError, send_within};
use crate::database::WriteTransaction;
use crate::error::Result;
use crate::state::AppState;

const MAX_CONCURRENT_DELIVERY_COUNT: usize = 4;
const DELIVERY_TIMEOUT: Duration = Duration::from_secs(30);
const POLL_INTERVAL: Duration = Duration::from_secs(5);
const FIRST_RETRY_DELAY: TimeDelta = TimeDelta::seconds(15);
const MAX_RETRY_DELAY: TimeDelta = TimeDelta::minutes(30);
/// About three days. It does not apply while the mail server is unreachable.
const MAX_ATTEMPT_COUNT: i64 = 150;

struct Entry {
    id: i64,
    recipient_id: Uuid,
    agreement_id: Uuid,
    notification: String,
    attempt_count: i64,
}

#[derive(Clone, Copy)]
enum Outcome {
    Delete,
    RetryAfter(TimeDelta),
}

/// Runs until `state.shutdown` is cancelled, and then finishes the deliveries in progress.
///
/// Each recipient has one delivery at a time, which keeps their emails in order and keeps a
/// stalled recipient from taking every connection.
pub async fn run_outbox_worker(state: Arc<AppState>) {
    let mut deliveries = JoinSet::new();
    let mut busy_recipient_ids = HashSet::new();
    while !state.shutdown.is_cancelled() {
        if deliveries.len() < MAX_CONCURRENT_DELIVERY_COUNT {
            match find_due_entry(&state, &busy_recipient_ids).await {
                Ok(Some(entry)) => {
                    busy_recipient_ids.insert(entry.recipient_id);
                    deliveries.spawn(process_entry(state.clone(), entry));
                    continue;
                }
                Ok(None) => {}
                Err(error) => tracing::error!(%error, "failed to read the outbox"),
            }
        }
        tokio::select! {
            Some(Ok(recipient_id)) = deliveries.join_next() => {
                busy_recipient_ids.remove(&recipient_id);
            }
            () = state.outbox_signal.notified() => {}
            () = sleep(POLL_INTERVAL) => {}
            () = state.shutdown.cancelled() => {}
        }
    }
    deliveries.join_all().await;
}

async fn find_due_entry(
    state: &AppState,
    busy_recipient_ids: &HashSet<Uuid>,
) -> Result<Option<Entry>> {
    let now = state.clock.now();
    let busy_recipient_ids = Json(busy_recipient_ids);
    // The inner limit bounds the scan past the backlog of a busy recipient.
    Ok(sqlx::query_as!(
        Entry,
        r#"SELECT id AS "id!", recipient_id AS "recipient_id: _", agreement_id AS "agreement_id: _",
                  notification, attempt_count
           FROM (SELECT * FROM outbox WHERE next_attempt_at <= ? ORDER BY next_attempt_at, id LIMIT 1000)
           WHERE recipient_id NOT IN (SELECT unhex(value, '-') FROM json_each(?))
           ORDER BY next_attempt_at, id LIMIT 1"#,
        now,
        busy_recipient_ids,
    )
    .fetch_optional(&mut *state.database.acquire_reader().await?)
    .await?)
}

/// Returns the entry's `recipient_id`.
async fn process_entry(state: Arc<AppState>, entry: Entry) -> Uuid {
    let result = AssertUnwindSafe(deliver_entry(&state, &entry))
        .catch_unwind()
        .await;
    let outcome = match result.unwrap_or_else(|_| Err(anyhow!("delivery panicked"))) {
        Ok(()) => Outcome::Delete,
        Err(error) => handle_failure(&entry, &error),
    };
    // While the disk is full this must not return, or the email would be sent again and again.
    let id = entry.id;
    while let Err(error) = state
        .database
        .run_write_transaction(async move |transaction| {
            store_outcome(transaction, id, outcome).await
        })
        .await
    {
        tracing::error!(outbox_id = id, %error, "failed to update the outbox");
        if state
            .shutdown
            .run_until_cancelled(sleep(POLL_INTERVAL))
            .await
            .is_none()
        {
            break;
        }
    }
    entry.recipient_id
}

async fn deliver_entry(state: &AppState, entry: &Entry) -> anyhow::Result<()> {
    let notification = serde_json::from_str(&entry.notification)?;
    let email = render_notification(state, entry.agreement_id, entry.recipient_id, &notification);
    if let Some(email) = email.await? {
        send_within(state, email, DELIVERY_TIMEOUT).await?;
        tracing::info!(outbox_id = entry.id, "email sent");
    }
    Ok(())
}

fn handle_failure(entry: &Entry, error: &anyhow::Error) -> Outcome {
    let attempt_count = entry.attempt_count + 1;
    let is_outage = matches!(
        error.downcast_ref(),
        Some(MailError::Timeout | MailError::Unreachable(_))
    );
    let error = format!("{error:#}");
    if attempt_count >= MAX_ATTEMPT_COUNT && !is_outage {
        tracing::error!(
            outbox_id = entry.id,
            attempt_count,
            error,
            "email abandoned"
        );
        return Outcome::Delete;
    }
    tracing::warn!(outbox_id = entry.id, attempt_count, error, "email deferred");
    Outcome::RetryAfter(compute_retry_delay(attempt_count))
}

fn compute_retry_delay(attempt_count: i64) -> TimeDelta {
    let exponent = (attempt_count - 1).clamp(0, 16);
    MAX_RETRY_DELAY.min(FIRST_RETRY_DELAY * (1 << exponent))
}

async fn store_outcome(
    transaction: &mut WriteTransaction,
    id: i64,
    outcome: Outcome,
) -> Result<()> {
    match outcome {
        Outcome::Delete => {
            sqlx::query!("DELETE FROM outbox WHERE id = ?", id)
                .execute(&mut transaction.connection)
                .await?
        }
        Outcome::RetryAfter(delay) => {
            let next_attempt_at = transaction.now + delay;
            sqlx::query!(
                "UPDATE outbox SET attempt_count = attempt_count + 1, next_attempt_at = ? WHERE id = ?",
                next_attempt_at,
                id,
            )
            .execute(&mut transaction.connection)
            .await?
        }
    };
    Ok(())
}

#[cfg(test)]
mod tests {
    use super::*;

    fn is_abandoned(earlier_attempt_count: i64, error: MailError) -> bool {
        let entry = Entry {
            id: 1,
            recipient_id: Uuid::nil(),
            agreement_id: Uuid::nil(),
            notification: String::new(),
            attempt_count: earlier_attempt_count,
        };
        matches!(handle_failure(&entry, &error.into()), Outcome::Delete)
    }

    #[test]
    fn retry_delay_doubles_up_to_thirty_minutes() {
        let delays = [1, 2, 3, 8, 10_000].map(|count| compute_retry_delay(count).num_seconds());

        assert_eq!(delays, [15, 30, 60, 1800, 1800]);
    }

    #[test]
    fn refused_email_is_abandoned_at_the_attempt_limit() {
        assert!(!is_abandoned(
            MAX_ATTEMPT_COUNT - 2,
            MailError::Refused(550)
        ));
        assert!(is_abandoned(MAX_ATTEMPT_COUNT - 1, MailError::Refused(550)));
    }

    #[test]
    fn outage_never_abandons_an_email() {
        assert!(!is_abandoned(10_000, MailError::Timeout));
    }
}
