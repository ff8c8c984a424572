//! Renders a queued notification from the record as it is when the email is sent.

mod card;
mod content;
mod payments;
mod versions;

use anyhow::Context;
use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use uuid::Uuid;

use super::{Email, PdfAttachment};
use crate::accounts::{EmailAddress, load_user};
use crate::agreements::{Access, Agreement, Credential, Notification, authorize};
use crate::error::{ErrorCode, Result};
use crate::exports::{RecordPdf, issue_record_pdf};
use crate::i18n::{Argument, format_timestamp, translate};
use crate::language::Language;
use crate::state::AppState;
use content::{Content, Link};

/// Returns `None` if the recipient is no longer a party, or the notification no longer applies.
pub async fn render_notification(
    state: &AppState,
    agreement_id: Uuid,
    recipient_id: Uuid,
    notification: &Notification,
) -> Result<Option<Email>> {
    let recipient = match Recipient::load(state, agreement_id, recipient_id).await {
        Ok(recipient) => recipient,
        Err(error)
            if matches!(
                error.code(),
                ErrorCode::NotFound | ErrorCode::SessionInvalid
            ) =>
        {
            return Ok(None);
        }
        Err(error) => return Err(error),
    };
    let Some(content) = recipient.compose(notification) else {
        return Ok(None);
    };
    let mut email = content.render(recipient.email.clone())?;
    if matches!(
        notification,
        Notification::ResponseCopy { .. } | Notification::Completed { .. }
    ) {
        let Recipient {
            access,
            language,
            time_zone,
            ..
        } = &recipient;
        email.pdf = convert_pdf(issue_record_pdf(state, access, *language, *time_zone).await);
    }
    Ok(Some(email))
}

/// The email holds the full terms too, so it is sent without a PDF that failed.
fn convert_pdf(result: Result<RecordPdf>) -> Option<PdfAttachment> {
    let pdf = result
        .inspect_err(|error| tracing::error!(%error, "failed to render the PDF of an email"))
        .ok()?;
    Some(PdfAttachment {
        file_name: pdf.file_name,
        content: pdf.bytes,
    })
}

/// A party, with the agreement as they may see it.
struct Recipient<'a> {
    state: &'a AppState,
    id: Uuid,
    email: EmailAddress,
    language: Language,
    time_zone: Tz,
    reminders_enabled: bool,
    access: Access,
    agreement: Agreement,
}

impl<'a> Recipient<'a> {
    async fn load(state: &'a AppState, agreement_id: Uuid, user_id: Uuid) -> Result<Self> {
        let user = load_user(&mut *state.database.acquire_reader().await?, user_id).await?;
        let access = authorize(
            state,
            &Credential::User {
                agreement_id,
                user_id,
            },
        )
        .await?;
        Ok(Self {
            state,
            id: user_id,
            email: EmailAddress::parse(&user.email).context("users.email is malformed")?,
            language: user.resolved_language,
            time_zone: user.time_zone.parse().unwrap_or_default(),
            reminders_enabled: user.reminders_enabled,
            agreement: access.build_view(state)?,
            access,
        })
    }

    fn compose(&self, notification: &Notification) -> Option<Content> {
        match *notification {
            Notification::ResponseCopy { version, decision } => {
                self.compose_copy(version, decision)
            }
            Notification::ResponseReceived {
                version,
                participant_id,
                decision,
            } => self.compose_response(version, participant_id, decision),
            Notification::Completed { version } => self.compose_completion(version),
            Notification::Revised { version } => self.compose_revision(version),
            Notification::Removed => self.compose_removal(),
            Notification::Cancelled => self.compose_cancellation(),
            Notification::PaymentUpdated { payment_id, status } => {
                self.compose_payment(payment_id, status)
            }
            Notification::DueReminder { due_date } => self.compose_reminder(due_date),
        }
    }

    /// Builds content from the messages `{key}-subject`, `{key}-heading` and `{key}-introduction`.
    fn start_content(&self, key: &str, arguments: &[(&str, &dyn Argument)]) -> Content {
        let translate_part = |part| self.translate(&format!("{key}-{part}"), arguments);
        let slot = self.access.viewer.find_slot(&self.access.record);
        let (link, link_note_key) = match slot {
            Some(slot) => {
                let url = slot.build_receipt_url(self.state);
                (
                    Some(self.build_link("email-open-receipt", url)),
                    "email-link-note-participant",
                )
            }
            None => (
                self.build_share_link("email-open-agreement"),
                "email-link-note-author",
            ),
        };
        Content {
            language: self.language,
            subject: translate_part("subject"),
            heading: translate_part("heading"),
            introduction: translate_part("introduction"),
            link,
            link_note: Some(self.translate(link_note_key, &[])),
            disclaimer: self.translate("record-disclaimer", &[]),
            ..Content::default()
        }
    }

    fn build_link(&self, label_key: &str, url: String) -> Link {
        Link {
            label: self.translate(label_key, &[]),
            url,
        }
    }

    /// A removed participant has no share link.
    fn build_share_link(&self, label_key: &str) -> Option<Link> {
        Some(self.build_link(label_key, self.agreement.share_url.clone()?))
    }

    fn translate(&self, key: &str, arguments: &[(&str, &dyn Argument)]) -> String {
        translate(self.language, key, arguments)
    }

    fn format_time(&self, time: DateTime<Utc>) -> String {
        format_timestamp(time, self.time_zone, self.language)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn failed_pdf_is_left_out_and_does_not_fail_the_email() {
        assert!(convert_pdf(Err(anyhow::anyhow!("layout failed").into())).is_none());
    }
}
