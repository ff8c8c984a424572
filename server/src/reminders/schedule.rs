use chrono::{DateTime, Days, NaiveDate, NaiveDateTime, Timelike, Utc};
use chrono_tz::Tz;
use uuid::Uuid;

use crate::agreements::{Credential, Notification, authorize};
use crate::database::WriteTransaction;
use crate::error::{Error, ErrorCode, Result};
use crate::state::AppState;

const EARLY_REMINDER_DAYS: u8 = 3;
const MORNING_START_HOUR: u32 = 9;
const MORNING_END_HOUR: u32 = 12;
/// A reminder that the server missed in the morning is still sent until this hour.
const LATEST_HOUR: u32 = 20;

/// A party to an agreement with something outstanding that is due soon.
struct Candidate {
    agreement_id: Uuid,
    user_id: Uuid,
    due_date: NaiveDate,
    /// Unix time in milliseconds of the agreement's last change.
    updated_at: i64,
    time_zone: String,
    /// The `days_before` of the latest reminder that was queued for `due_date`.
    last_days_before: Option<i64>,
}

/// Queues each reminder whose time has come in its payer's time zone.
pub async fn queue_due_reminders(state: &AppState) -> Result<()> {
    let now = state.clock.now();
    for candidate in list_candidates(state, now.date_naive()).await? {
        let Some(days_before) = find_due_reminder(&candidate, now) else {
            continue;
        };
        if !is_confirmed_payer(state, &candidate).await? {
            continue;
        }
        state
            .database
            .run_write_transaction(async move |transaction| {
                queue_reminder(transaction, &candidate, days_before).await
            })
            .await?;
        state.outbox_signal.notify_one();
    }
    Ok(())
}

async fn list_candidates(state: &AppState, utc_date: NaiveDate) -> Result<Vec<Candidate>> {
    // A local date differs from `utc_date` by at most a day.
    let first_date = utc_date - Days::new(1);
    let last_date = utc_date + Days::new(u64::from(EARLY_REMINDER_DAYS) + 1);
    Ok(sqlx::query_as!(
        Candidate,
        r#"SELECT agreement_id AS "agreement_id: _", user_id AS "user_id: _",
                  summary ->> 'dueDate' AS "due_date!: NaiveDate", updated_at AS "updated_at!", time_zone,
                  (SELECT min(days_before) FROM reminders r
                   WHERE (r.agreement_id, r.user_id, r.due_date) = (l.agreement_id, l.user_id, l.summary ->> 'dueDate')
                  ) AS "last_days_before?: i64"
           FROM listings l JOIN users ON users.id = l.user_id
           WHERE summary ->> 'dueDate' BETWEEN ? AND ? AND summary ->> 'outstandingMinor' > 0 AND reminders_enabled"#,
        first_date,
        last_date,
    )
    .fetch_all(&mut *state.database.acquire_reader().await?)
    .await?)
}

/// Returns the `days_before` of the reminder that `candidate` should get at `now`.
fn find_due_reminder(candidate: &Candidate, now: DateTime<Utc>) -> Option<i64> {
    let time_zone: Tz = candidate.time_zone.parse().unwrap_or_default();
    let to_local =
        |time: DateTime<Utc>| -> NaiveDateTime { time.with_timezone(&time_zone).naive_local() };
    let local_now = to_local(now);
    let days_before = (candidate.due_date - local_now.date()).num_days();
    let morning_end = local_now.date().and_hms_opt(MORNING_END_HOUR, 0, 0)?;

    let is_reminder_day = days_before == 0 || days_before == i64::from(EARLY_REMINDER_DAYS);
    let is_reminder_hour = (MORNING_START_HOUR..LATEST_HOUR).contains(&local_now.hour());
    let was_owed_this_morning =
        to_local(DateTime::from_timestamp_millis(candidate.updated_at)?) < morning_end;
    let is_unsent = candidate
        .last_days_before
        .is_none_or(|last| days_before < last);
    (is_reminder_day && is_reminder_hour && was_owed_this_morning && is_unsent)
        .then_some(days_before)
}

async fn is_confirmed_payer(state: &AppState, candidate: &Candidate) -> Result<bool> {
    let credential = Credential::User {
        agreement_id: candidate.agreement_id,
        user_id: candidate.user_id,
    };
    match authorize(state, &credential).await {
        // Deleted since it was listed.
        Err(Error::Refused(ErrorCode::NotFound)) => Ok(false),
        result => Ok(result?.is_confirmed_payer()),
    }
}

async fn queue_reminder(
    transaction: &mut WriteTransaction,
    candidate: &Candidate,
    days_before: i64,
) -> Result<()> {
    // Selecting from `listings` skips an agreement or account that was deleted since the read.
    let result = sqlx::query!(
        "INSERT INTO reminders (agreement_id, user_id, due_date, days_before)
         SELECT agreement_id, user_id, ?4, ?1 FROM listings
         WHERE agreement_id = ?2 AND user_id = ?3 AND summary ->> 'dueDate' = ?4
         ON CONFLICT DO NOTHING",
        days_before,
        candidate.agreement_id,
        candidate.user_id,
        candidate.due_date,
    )
    .execute(&mut transaction.connection)
    .await?;
    if result.rows_affected() == 0 {
        return Ok(());
    }
    let notification = Notification::DueReminder {
        due_date: candidate.due_date,
    };
    Notification::enqueue_all(
        transaction,
        candidate.agreement_id,
        &[(candidate.user_id, notification)],
    )
    .await
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_candidate(time_zone: &str) -> Candidate {
        Candidate {
            agreement_id: Uuid::nil(),
            user_id: Uuid::nil(),
            due_date: "2027-09-01".parse().unwrap(),
            updated_at: 0,
            time_zone: time_zone.to_owned(),
            last_days_before: None,
        }
    }

    fn find_reminder_at(candidate: &Candidate, now: &str) -> Option<i64> {
        find_due_reminder(candidate, now.parse().unwrap())
    }

    #[test]
    fn reminders_are_three_days_before_and_on_the_day() {
        let candidate = build_candidate("UTC");

        let reminders = ["08-28", "08-29", "08-30", "08-31", "09-01", "09-02"]
            .map(|date| find_reminder_at(&candidate, &format!("2027-{date}T09:00:00Z")));

        assert_eq!(reminders, [None, Some(3), None, None, Some(0), None]);
    }

    #[test]
    fn morning_starts_at_nine_in_the_payers_zone() {
        for (time_zone, offset) in [
            ("Pacific/Kiritimati", "+14:00"),
            ("America/Anchorage", "-08:00"),
        ] {
            let candidate = build_candidate(time_zone);

            assert_eq!(
                find_reminder_at(&candidate, &format!("2027-09-01T08:59:59{offset}")),
                None
            );
            assert_eq!(
                find_reminder_at(&candidate, &format!("2027-09-01T09:00:00{offset}")),
                Some(0)
            );
        }
    }

    #[test]
    fn missed_reminder_is_sent_later_that_day_but_not_at_night() {
        let candidate = build_candidate("UTC");

        assert_eq!(
            find_reminder_at(&candidate, "2027-09-01T19:59:59Z"),
            Some(0)
        );
        assert_eq!(find_reminder_at(&candidate, "2027-09-01T20:00:00Z"), None);
    }

    #[test]
    fn payer_who_confirmed_that_afternoon_is_not_reminded() {
        let confirmed_at: DateTime<Utc> = "2027-09-01T15:00:00Z".parse().unwrap();
        let candidate = Candidate {
            updated_at: confirmed_at.timestamp_millis(),
            ..build_candidate("UTC")
        };

        assert_eq!(find_reminder_at(&candidate, "2027-09-01T15:05:00Z"), None);
    }
}
