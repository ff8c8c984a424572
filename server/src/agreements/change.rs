//! The one path by which a finalized agreement changes.

use std::sync::Arc;

use uuid::Uuid;

use super::access::{Access, Credential, load_access};
use super::lists::refresh_listings;
use super::notifications::Notification;
use crate::activity::NewEvent;
use crate::database::WriteTransaction;
use crate::error::Result;
use crate::state::AppState;

/// What a change leaves behind besides its own rows.
#[derive(Default)]
pub struct Effects {
    pub events: Vec<NewEvent>,
    /// Pairs of recipient id and notification.
    pub notifications: Vec<(Uuid, Notification)>,
}

impl Effects {
    pub fn from_event(event: NewEvent) -> Self {
        Self {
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
/// Its events, queued emails and the parties' listings commit with it, and open apps are told
/// afterwards. `operation` returns `None` where it changed nothing, as for a repeated request.
pub async fn change_agreement(
    state: &Arc<AppState>,
    credential: Credential,
    operation: impl AsyncFnOnce(&mut WriteTransaction, &Access) -> Result<Option<Effects>>
    + Send
    + 'static,
) -> Result<Access> {
    let transaction_state = Arc::clone(state);
    let (access, effects, mut party_ids) = state
        .database
        .run_write_transaction(async move |transaction| {
            let mut access =
                load_access(&transaction_state, &mut transaction.connection, &credential).await?;
            let earlier_party_ids = access.record.list_party_ids();
            let effects = operation(transaction, &access).await?;
            if let Some(effects) = &effects {
                apply_effects(transaction, &mut access, effects).await?;
            }
            Ok((access, effects, earlier_party_ids))
        })
        .await?;

    if let Some(effects) = effects {
        party_ids.extend(access.record.list_party_ids());
        party_ids.sort_unstable();
        party_ids.dedup();
        state.live_updates.publish(&party_ids, access.record.id);
        if !effects.notifications.is_empty() {
            state.outbox_signal.notify_one();
        }
    }
    Ok(access)
}

async fn apply_effects(
    transaction: &mut WriteTransaction,
    access: &mut Access,
    effects: &Effects,
) -> Result<()> {
    let agreement_id = access.record.id;
    for event in &effects.events {
        event.insert(transaction, agreement_id).await?;
    }
    if !effects.notifications.is_empty() {
        Notification::enqueue_all(transaction, agreement_id, &effects.notifications).await?;
    }
    access.record = refresh_listings(transaction, agreement_id).await?;
    Ok(())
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
