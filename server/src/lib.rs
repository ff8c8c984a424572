//! The Consta server: the JSON API of the app, and the pages that participants open from a link.

pub mod clock;
pub mod database;
pub mod error;
pub mod language;
pub mod limits;
pub mod validation;
