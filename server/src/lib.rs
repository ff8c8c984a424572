//! The Consta server: the JSON API of the app, and the pages that participants open from a link.

pub mod accounts;
pub mod attachments;
pub mod auth;
pub mod clock;
pub mod config;
pub mod constants;
pub mod database;
pub mod drafting;
pub mod email;
pub mod error;
pub mod health;
pub mod http;
pub mod i18n;
pub mod jobs;
pub mod keys;
pub mod language;
pub mod limits;
pub mod live_updates;
pub mod money;
pub mod openapi;
pub mod rate_limit;
pub mod routes;
pub mod startup;
pub mod state;
pub mod validation;
