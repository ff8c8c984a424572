//! The Consta server: the JSON API of the app, and the pages that participants open from a link.

pub mod attachments;
pub mod clock;
pub mod constants;
pub mod database;
pub mod drafting;
pub mod error;
pub mod i18n;
pub mod language;
pub mod limits;
pub mod money;
pub mod validation;
