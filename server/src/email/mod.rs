//! Rendering and delivery of email.

mod code_email;
mod mailer;
mod notifications;
mod outbox;
mod smtp;

pub use code_email::render_code_email;
pub use mailer::{CODE_TIMEOUT, Email, MailError, Mailer, PdfAttachment, send_within};
pub use outbox::run_outbox_worker;
pub use smtp::SmtpMailer;
