//! Tests of the server over HTTP. Each test has its own database and port.

mod auth;
mod drafting;
mod harness;
mod http;
mod live_socket;
mod profile;
