use std::time::Duration;

use futures_util::future::BoxFuture;

use crate::accounts::EmailAddress;
use crate::state::AppState;

/// A code is sent within the request, which the app abandons after 15 s.
pub const CODE_TIMEOUT: Duration = Duration::from_secs(10);

#[derive(Debug, Clone)]
pub struct Email {
    pub to: EmailAddress,
    pub subject: String,
    pub text: String,
    pub html: String,
    pub pdf: Option<PdfAttachment>,
    /// The target of an RFC 8058 one-click unsubscribe request.
    pub unsubscribe_url: Option<String>,
}

#[derive(Debug, Clone)]
pub struct PdfAttachment {
    pub file_name: String,
    pub content: Vec<u8>,
}

/// It holds no text from the mail server, whose replies quote the recipient's address.
#[derive(Debug, thiserror::Error)]
pub enum MailError {
    #[error("the mail server did not answer in time")]
    Timeout,
    #[error("the mail server is unreachable: {0}")]
    Unreachable(&'static str),
    #[error("the mail server refused the message with status {0}")]
    Refused(u16),
    #[error("the message cannot be encoded for the mail server")]
    Unencodable,
}

pub trait Mailer: Send + Sync {
    /// Resolves once the mail server has accepted `email`.
    fn send(&self, email: Email) -> BoxFuture<'_, Result<(), MailError>>;
}

pub async fn send_within(
    state: &AppState,
    email: Email,
    timeout: Duration,
) -> Result<(), MailError> {
    tokio::time::timeout(timeout, state.mailer.send(email))
        .await
        .unwrap_or(Err(MailError::Timeout))
}
