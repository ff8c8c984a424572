//! Emails that a change queues for the parties.

use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use uuid::Uuid;

use super::record::Decision;
use crate::database::WriteTransaction;
use crate::error::Result;
use crate::payments::PaymentStatus;

/// What an outbox row tells its recipient. Stored as JSON, so variants and fields keep their names.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize)]
#[serde(
    tag = "type",
    rename_all = "snake_case",
    rename_all_fields = "camelCase"
)]
pub enum Notification {
    /// To the participant who responded, unless that response completed the version.
    ResponseCopy { version: i64, decision: Decision },
    /// To the author, unless the response completed the version.
    ResponseReceived {
        version: i64,
        participant_id: Uuid,
        decision: Decision,
    },
    /// To every party, once everyone has confirmed `version`.
    Completed { version: i64 },
    /// To bound participants who remain in `version`.
    Revised { version: i64 },
    /// To a bound participant whom a revision removed.
    Removed,
    /// To bound participants.
    Cancelled,
    /// To the other side of a payment that has just reached `status`.
    PaymentUpdated {
        payment_id: Uuid,
        status: PaymentStatus,
    },
    /// To a payer who confirmed and still owes.
    DueReminder { due_date: NaiveDate },
}

impl Notification {
    /// Writes one outbox row per pair of recipient id and notification.
    pub async fn enqueue_all(
        transaction: &mut WriteTransaction,
        agreement_id: Uuid,
        notifications: &[(Uuid, Notification)],
    ) -> Result<()> {
        let notifications = Json(notifications);
        sqlx::query!(
            "INSERT INTO outbox (recipient_id, agreement_id, notification, next_attempt_at)
             SELECT unhex(value ->> 0, '-'), ?, value -> 1, ? FROM json_each(?)",
            agreement_id,
            transaction.now,
            notifications,
        )
        .execute(&mut transaction.connection)
        .await?;
        Ok(())
    }
}
