//! Tests of the production binary, as an operator runs it.

mod backup;
mod crash;
mod lifecycle;
mod logs;
mod server_process;
mod smtp_listener;
