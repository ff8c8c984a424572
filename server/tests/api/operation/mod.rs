//! Tests of the production binary, as an operator runs it.

mod backup;
mod crash;
mod installation;
mod lifecycle;
mod logs;
mod smtp_tls;
