use anyhow::ensure;
use futures_util::future::BoxFuture;
use lettre::message::header::{ContentType, HeaderName, HeaderValue};
use lettre::message::{Attachment, Mailbox, MultiPart};
use lettre::transport::smtp::{self, PoolConfig};
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use url::Url;
use uuid::Uuid;

use super::{Email, MailError, Mailer};
use crate::config::{Environment, has_loopback_host};

type Transport = AsyncSmtpTransport<Tokio1Executor>;

pub struct SmtpMailer {
    transport: Transport,
    sender: Mailbox,
}

impl SmtpMailer {
    pub fn from_environment(environment: &Environment) -> anyhow::Result<Self> {
        Ok(Self {
            transport: environment.require("SMTP_URL", create_transport)?,
            sender: environment.require("MAIL_FROM", str::parse::<Mailbox>)?,
        })
    }

    fn build_message(&self, email: Email) -> anyhow::Result<Message> {
        let mut builder = Message::builder()
            .from(self.sender.clone())
            .to(Mailbox::new(None, email.to.into()))
            .subject(email.subject)
            .message_id(Some(format!(
                "<{}@{}>",
                Uuid::new_v4(),
                self.sender.email.domain()
            )))
            // Suppresses out-of-office replies (RFC 3834).
            .raw_header(create_header("Auto-Submitted", "auto-generated".to_owned()));
        if let Some(url) = email.unsubscribe_url {
            builder = builder
                .raw_header(create_header("List-Unsubscribe", format!("<{url}>")))
                .raw_header(create_header(
                    "List-Unsubscribe-Post",
                    "List-Unsubscribe=One-Click".to_owned(),
                ));
        }
        let mut body = MultiPart::alternative_plain_html(email.text, email.html);
        if let Some(pdf) = email.pdf {
            let content_type = ContentType::parse("application/pdf")?;
            body = MultiPart::mixed()
                .multipart(body)
                .singlepart(Attachment::new(pdf.file_name).body(pdf.content, content_type));
        }
        Ok(builder.multipart(body)?)
    }
}

impl Mailer for SmtpMailer {
    fn send(&self, email: Email) -> BoxFuture<'_, Result<(), MailError>> {
        Box::pin(async move {
            let message = self
                .build_message(email)
                .map_err(|_| MailError::Unencodable)?;
            self.transport.send(message).await.map_err(convert_error)?;
            Ok(())
        })
    }
}

fn create_transport(text: &str) -> anyhow::Result<Transport> {
    let url = Url::parse(text)?;
    ensure!(
        url.scheme() == "smtps" || url.query() == Some("tls=required") || has_loopback_host(&url),
        "expected smtps://HOST or smtp://HOST?tls=required, unless HOST is loopback"
    );
    // A send that times out leaves its connection in mid-transaction, so none is reused.
    let pool_config = PoolConfig::new().max_size(0);
    Ok(Transport::from_url(text)?.pool_config(pool_config).build())
}

fn create_header(name: &'static str, value: String) -> HeaderValue {
    HeaderValue::new(HeaderName::new_from_ascii_str(name), value)
}

fn convert_error(error: smtp::Error) -> MailError {
    match error.status() {
        Some(status) => MailError::Refused(status.into()),
        None if error.is_timeout() => MailError::Timeout,
        None if error.is_tls() => MailError::Unreachable("TLS failed"),
        None if error.is_client() => MailError::Unreachable("a required SMTP extension is missing"),
        None => MailError::Unreachable("the connection or its TLS handshake failed"),
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::accounts::EmailAddress;

    #[tokio::test]
    async fn remote_server_requires_tls() {
        assert!(create_transport("smtp://mail.example").is_err());
        assert!(create_transport("smtp://mail.example?tls=opportunistic").is_err());
        assert!(create_transport("smtp://mail.example?tls=required").is_ok());
        assert!(create_transport("smtps://mail.example").is_ok());
    }

    #[tokio::test]
    async fn message_has_one_click_unsubscribe_headers_and_no_injected_header() {
        let variables = [
            ("SMTP_URL", "smtp://localhost"),
            ("MAIL_FROM", "mail@consta.example"),
        ];
        let mailer = SmtpMailer::from_environment(&variables.into_iter().collect()).unwrap();
        let url = format!("https://consta.example/reminders/{}", "a".repeat(76));
        let email = Email {
            to: EmailAddress::parse("ana@example.com").unwrap(),
            subject: "Loan\r\nBcc: jo@example.com".to_owned(),
            text: String::new(),
            html: String::new(),
            pdf: None,
            unsubscribe_url: Some(url.clone()),
        };

        let headers = mailer.build_message(email).unwrap().headers().to_string();

        let headers = headers.replace("\r\n ", " ");
        assert!(
            headers.contains(&format!("List-Unsubscribe: <{url}>\r\n")),
            "{headers}"
        );
        assert!(headers.contains("List-Unsubscribe-Post: List-Unsubscribe=One-Click\r\n"));
        assert!(!headers.contains("\nBcc:"), "{headers}");
    }

    #[tokio::test]
    async fn loopback_server_needs_no_tls() {
        assert!(create_transport("smtp://127.0.0.1:2525").is_ok());
        assert!(create_transport("smtp://localhost").is_ok());
    }
}
