//! Tests of the server over HTTP. Each test has its own database and port.

mod access;
mod account_deletion;
mod activity;
mod agreements;
mod attachments;
mod auth;
mod drafting;
mod emails;
mod exports;
mod full_disk;
mod generated_requests;
mod harness;
mod http;
mod live_socket;
mod operation;
mod pages;
mod participants;
mod payments;
mod profile;
mod released_data;
