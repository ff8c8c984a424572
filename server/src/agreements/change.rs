//! The one path by which a finalized agreement changes.

use std::sync::Arc;

use uuid::Uuid;

use super::access::{Access, Credential, load_access};
use super::lists::write_listings;
use super::notifications::Notification;
use super::record::{Record, RecordKey, RecordUpdate, load_record};
use crate::activity::NewEvent;
use crate::database::WriteTransaction;
use crate::error::Result;
use crate::state::AppState;

/// Everything that one change writes.
#[derive(Default)]
pub struct Effects {
    pub updates: Vec<RecordUpdate>,
    pub events: Vec<NewEvent>,
    /// Pairs of recipient id and notification.
    pub notifications: Vec<(Uuid, Notification)>,
}

impl Effects {
    pub fn new(update: RecordUpdate, event: NewEvent) -> Self {
        Self {
            updates: vec![update],
            events: vec![event],
            notifications: Vec::new(),
        }
    }

    pub fn notify(
        &mut self,
        recipient_ids: impl IntoIterator<Item = Uuid>,
        notification: &Notification,
    ) {
        let notifications = recipient_ids
            .into_iter()
            .map(|id| (id, notification.clone()));
        self.notifications.extend(notifications);
    }
}

/// Runs `operation` on the agreement's latest state and returns the state after it.
///
/// Its effects and the parties' listings commit together, and open apps are told
/// afterwards. `operation` returns `None` where it changed nothing, as for a repeated request.
pub async fn change_agreement(
    state: &Arc<AppState>,
    credential: Credential,
    operation: impl AsyncFnOnce(&mut WriteTransaction, &Access) -> Result<Option<Effects>>
    + Send
    + 'static,
) -> Result<Access> {
    let transaction_state = Arc::clone(state);
    let (access, announcement) = state
        .database
        .run_write_transaction(async move |transaction| {
            let mut access =
                load_access(&transaction_state, &mut transaction.connection, &credential).await?;
            let announcement = match operation(transaction, &access).await? {
                Some(effects) => {
                    Some(apply_effects(transaction, &mut access.record, effects).await?)
                }
                None => None,
            };
            Ok((access, announcement))
        })
        .await?;

    if let Some(announcement) = announcement {
        state
            .live_updates
            .publish(&announcement.party_ids, access.record.id);
        if announcement.has_queued_email {
            state.outbox_signal.notify_one();
        }
    }
    Ok(access)
}

/// Who is told of a change once it has committed.
struct Announcement {
    /// The parties before or after the change.
    party_ids: Vec<Uuid>,
    has_queued_email: bool,
}

async fn apply_effects(
    transaction: &mut WriteTransaction,
    record: &mut Record,
    effects: Effects,
) -> Result<Announcement> {
    let mut party_ids = record.list_party_ids();
    for update in effects.updates {
        update.apply(transaction, record).await?;
    }
    record.credit_payments();
    for event in &effects.events {
        event.insert(transaction, record.id).await?;
        record.updated_at = transaction.now;
    }
    let has_queued_email = !effects.notifications.is_empty();
    if has_queued_email {
        Notification::enqueue_all(transaction, record.id, &effects.notifications).await?;
    }
    write_listings(transaction, record).await?;
    // This makes every test of a change check its updates against the database.
    debug_assert_eq!(
        load_record(&mut transaction.connection, RecordKey::Id(record.id))
            .await?
            .as_ref(),
        Some(&*record)
    );

    party_ids.extend(record.list_party_ids());
    party_ids.sort_unstable();
    party_ids.dedup();
    Ok(Announcement {
        party_ids,
        has_queued_email,
    })
}

/// Records `mutation_id`, and returns whether an earlier request already did.
pub async fn is_repeated_mutation(
    transaction: &mut WriteTransaction,
    agreement_id: Uuid,
    mutation_id: Uuid,
) -> Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO mutations (agreement_id, id) VALUES (?, ?) ON CONFLICT DO NOTHING",
        agreement_id,
        mutation_id,
    )
    .execute(&mut transaction.connection)
    .await?;
    Ok(result.rows_affected() == 0)
}
