//! Tests of the server over HTTP. Each test has its own database and port.

mod account_deletion;
mod activity;
mod agreements;
mod auth;
mod drafting;
mod harness;
mod http;
mod live_socket;
mod participants;
mod payments;
mod profile;
