//! Tells connected apps which agreement changed, so that they fetch it again.

mod socket;

use std::collections::HashMap;
use std::sync::{Mutex, MutexGuard, PoisonError};

use tokio::sync::broadcast;
use uuid::Uuid;

pub use socket::{ClientMessage, ServerMessage, configure};

/// A socket that falls this many signals behind is closed, and its app reconnects and refetches.
const CHANNEL_CAPACITY: usize = 64;

#[derive(Clone, Copy)]
enum Signal {
    AgreementChanged(Uuid),
    SessionRevoked,
}

/// One broadcast channel for each user with an open socket.
#[derive(Default)]
pub struct LiveUpdates {
    channels: Mutex<HashMap<Uuid, broadcast::Sender<Signal>>>,
}

impl LiveUpdates {
    /// Call this after the commit. It never waits for a client.
    pub fn publish(&self, user_ids: &[Uuid], agreement_id: Uuid) {
        self.send_signal(user_ids, Signal::AgreementChanged(agreement_id));
    }

    /// Closes the user's sockets whose session no longer exists.
    pub fn revalidate_sessions(&self, user_id: Uuid) {
        self.send_signal(&[user_id], Signal::SessionRevoked);
    }

    fn send_signal(&self, user_ids: &[Uuid], signal: Signal) {
        let channels = self.lock_channels();
        for sender in user_ids.iter().filter_map(|id| channels.get(id)) {
            // This cannot fail, because a channel is removed with its last receiver.
            let _ = sender.send(signal);
        }
    }

    fn subscribe(&self, user_id: Uuid) -> Subscription<'_> {
        let receiver = self
            .lock_channels()
            .entry(user_id)
            .or_insert_with(|| broadcast::Sender::new(CHANNEL_CAPACITY))
            .subscribe();
        Subscription {
            live_updates: self,
            user_id,
            receiver,
        }
    }

    fn lock_channels(&self) -> MutexGuard<'_, HashMap<Uuid, broadcast::Sender<Signal>>> {
        self.channels.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

struct Subscription<'a> {
    live_updates: &'a LiveUpdates,
    user_id: Uuid,
    receiver: broadcast::Receiver<Signal>,
}

impl Drop for Subscription<'_> {
    fn drop(&mut self) {
        let mut channels = self.live_updates.lock_channels();
        if channels
            .get(&self.user_id)
            .is_some_and(|sender| sender.receiver_count() == 1)
        {
            channels.remove(&self.user_id);
        }
    }
}
