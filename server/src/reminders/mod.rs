//! Due-date reminders for payers, and the link that turns them off.

mod schedule;
mod unsubscribe;

pub use schedule::queue_due_reminders;
pub use unsubscribe::{build_unsubscribe_token, build_unsubscribe_url, configure};
