//! Translated messages from `locales/`, and localized dates and sizes.

mod format;
mod messages;

pub use format::{format_date, format_file_size, format_timestamp};
pub use messages::{Argument, Message, translate};
