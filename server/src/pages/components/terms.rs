use askama::Template;
use uuid::Uuid;

use crate::agreements::{Access, Agreement, Payer, Snapshot};
use crate::attachments::{Attachment, AttachmentKind};
use crate::error::Result;
use crate::i18n::format_file_size;
use crate::pages::Page;

/// The text, amount, due date, handles and attachments of one version.
#[derive(Template)]
#[template(path = "pages/components/terms.html")]
pub struct TermsCard<'a> {
    pub page: &'a Page,
    pub terms: &'a Snapshot,
    pub attachments: &'a [Attachment],
    /// The participant who is addressed as "you".
    pub reader_id: Option<Uuid>,
    /// False where the pay buttons show the handles.
    pub shows_handles: bool,
}

impl<'a> TermsCard<'a> {
    /// `agreement` is the view of `access`.
    pub fn new(page: &'a Page, access: &'a Access, agreement: &'a Agreement) -> Result<Self> {
        Ok(Self {
            page,
            terms: &access.get_readable_version(agreement.version)?.terms,
            attachments: &agreement.attachments,
            reader_id: agreement.viewer_participant_id,
            shows_handles: true,
        })
    }

    /// The reader's allocation, unless the reader is an unknown member of a group.
    fn find_own_allocation(&self) -> Option<i64> {
        let participant = match (self.reader_id, self.terms.participants.as_slice()) {
            (_, [only_participant]) => only_participant,
            (reader_id, _) => self.terms.find_participant(reader_id?)?,
        };
        participant.allocation_minor
    }

    fn get_displayed_amount(&self) -> i64 {
        let amount_minor = self.find_own_allocation().or(self.terms.amount_minor);
        amount_minor.unwrap_or_default()
    }

    fn is_share_displayed(&self) -> bool {
        Some(self.get_displayed_amount()) != self.terms.amount_minor
    }

    fn get_amount_label_key(&self) -> &'static str {
        match (self.terms.payer, self.find_own_allocation()) {
            (Payer::Author, _) => "terms-author-pays",
            (Payer::Participants, Some(_)) => "terms-you-pay",
            (Payer::Participants, None) => "terms-total",
        }
    }

    fn list_attachments(&self, kind: AttachmentKind) -> Vec<&Attachment> {
        let attachments = self.attachments.iter();
        attachments
            .filter(|attachment| attachment.kind == kind)
            .collect()
    }
}
