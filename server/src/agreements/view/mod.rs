//! Builds what a viewer sees of a record. The API, the pages, the emails and the PDF all show this.

mod participants;
mod types;

use super::access::{Access, Credential, Viewer};
use super::content::AgreementContent;
use super::differences::Differences;
use super::record::Version;
use super::share_token::build_share_url;
use crate::attachments::{Attachment, StoredAttachment};
use crate::error::Result;
use crate::payments::{Balance, build_payment_request, list_payments};
use crate::state::AppState;
pub use types::{Agreement, AgreementVersion, Participant, VersionSummary, ViewerRole};

impl From<Viewer> for ViewerRole {
    fn from(viewer: Viewer) -> Self {
        match viewer {
            Viewer::Author => Self::Author,
            Viewer::Participant(_) => Self::Participant,
            Viewer::Visitor => Self::Visitor,
        }
    }
}

impl Access {
    pub fn build_view(&self, state: &AppState) -> Result<Agreement> {
        self.build_view_paying(state, None)
    }

    /// Like `build_view`, with payment options for `paying_minor` where it is given.
    pub fn build_view_paying(
        &self,
        state: &AppState,
        paying_minor: Option<i64>,
    ) -> Result<Agreement> {
        if let Some(content) = &self.record.draft {
            return self.build_draft_view(state, content);
        }
        let (record, viewer) = (&self.record, self.viewer);
        let version = self.get_newest_version()?;
        let terms = &version.terms;
        let versions: Vec<VersionSummary> = viewer
            .list_readable_versions(record)
            .map(|version| self.summarize_version(version))
            .collect();
        let share_token = record
            .share_token
            .clone()
            .filter(|_| !viewer.is_removed(record));
        let balance = Balance::calculate_for_viewer(record, viewer);
        let payment_request = build_payment_request(self, balance.as_ref(), paying_minor)?;

        Ok(Agreement {
            id: record.id,
            status: record.derive_status(version),
            version: version.number,
            lock_version: record.lock_version,
            updated_at: viewer.get_updated_at(record, version),
            title: terms.title.clone(),
            body: terms.body.clone(),
            amount_minor: terms.amount_minor,
            currency: terms.currency,
            due_date: terms.due_date,
            handles: terms.handles.clone(),
            payer: terms.payer,
            participants: self.build_participants(version),
            attachments: self.build_attachments(state, &version.attachments),
            ai_drafted: record.ai_drafted,
            author_name: terms.author_name.clone(),
            author_email: record.author_email.clone().filter(|_| viewer.is_party()),
            author_deleted: record.author_email.is_none(),
            viewer_role: viewer.into(),
            viewer_participant_id: viewer.find_slot(record).map(|slot| slot.participant_id),
            viewer_removed: viewer.is_removed(record),
            actions: self.list_actions(),
            snapshot: Some(version.snapshot.clone()),
            content_hash: Some(version.content_hash.clone()),
            finalized_at: Some(version.created_at),
            cancelled_at: record.cancelled_at,
            share_url: share_token
                .as_deref()
                .map(|token| build_share_url(&state.config, token)),
            share_token,
            confirmed_version: self
                .find_confirmed_version(version)
                .map(|confirmed| self.summarize_version(confirmed)),
            versions,
            differences: self
                .find_comparison_base(version)
                .map(|base| Differences::between(&base.terms, terms)),
            outstanding_minor: balance.as_ref().map(|balance| balance.outstanding_minor),
            paid: balance
                .as_ref()
                .is_some_and(|balance| balance.outstanding_minor == 0),
            paid_at: balance.as_ref().and_then(|balance| balance.paid_at),
            balance,
            payments: list_payments(self),
            payment_options: payment_request.options,
            paying_minor: payment_request.amount_minor,
            paying_currency: payment_request.currency,
        })
    }

    pub fn build_version_view(&self, state: &AppState, number: i64) -> Result<AgreementVersion> {
        let version = self.get_readable_version(number)?;
        let previous = self
            .record
            .find_version(number - 1)
            .filter(|previous| self.can_compare_with(previous.number));
        Ok(AgreementVersion {
            summary: self.summarize_version(version),
            snapshot: version.snapshot.clone(),
            terms: version.terms.clone(),
            participants: self.build_participants(version),
            attachments: self.build_attachments(state, &version.attachments),
            differences: previous
                .map(|previous| Differences::between(&previous.terms, &version.terms)),
        })
    }

    /// Returns what changed since the version with `content_hash`, for a link holder who had it open.
    pub fn build_differences_since(&self, content_hash: &str) -> Option<Differences> {
        let newest = self.get_newest_version().ok()?;
        let base = self
            .record
            .versions
            .iter()
            .find(|version| version.content_hash == content_hash)?;
        (base.number < newest.number && self.can_compare_with(base.number))
            .then(|| Differences::between(&base.terms, &newest.terms))
    }

    fn build_draft_view(&self, state: &AppState, content: &AgreementContent) -> Result<Agreement> {
        let record = &self.record;
        Ok(Agreement {
            id: record.id,
            lock_version: record.lock_version,
            updated_at: record.updated_at,
            title: content.title.clone(),
            body: content.body.clone(),
            amount_minor: content.amount_minor,
            currency: content.currency,
            due_date: content.due_date,
            handles: content.handles.clone(),
            payer: content.payer,
            participants: content.participants.iter().map(Participant::from).collect(),
            attachments: self
                .build_attachments(state, &record.select_uploads(&content.attachment_ids)?),
            ai_drafted: record.ai_drafted,
            author_name: record.author_display_name.clone().unwrap_or_default(),
            author_email: record.author_email.clone(),
            ..Agreement::default()
        })
    }

    fn summarize_version(&self, version: &Version) -> VersionSummary {
        VersionSummary {
            version: version.number,
            created_at: version.created_at,
            content_hash: version.content_hash.clone(),
            status: self.record.derive_version_status(version),
            confirmed_at: self.record.find_confirmed_at(version),
        }
    }

    /// Returns the last version up to `newest` that everyone confirmed, if the viewer may read it.
    /// An earlier one that they may read has been superseded, and is not named in its stead.
    fn find_confirmed_version(&self, newest: &Version) -> Option<&Version> {
        let record = &self.record;
        record
            .versions
            .iter()
            .rfind(|version| {
                version.number <= newest.number && record.find_confirmed_at(version).is_some()
            })
            .filter(|version| self.viewer.can_read_version(record, version.number))
    }

    /// Picks the version that `newest` is shown against: the last that the viewer responded to, or
    /// that everyone confirmed. Comparing only with the one before would let a second revision
    /// hide what the first changed.
    fn find_comparison_base(&self, newest: &Version) -> Option<&Version> {
        let record = &self.record;
        if record.find_confirmed_at(newest).is_some() {
            return None;
        }
        let slot = self.viewer.find_slot(record);
        let was_reviewed = |version: &&Version| match slot {
            Some(slot) => record.find_response(slot, &version.content_hash).is_some(),
            None => record.find_confirmed_at(version).is_some(),
        };
        let mut candidates = record.versions.iter().filter(|version| {
            version.number < newest.number && self.can_compare_with(version.number)
        });
        candidates
            .clone()
            .rfind(was_reviewed)
            .or_else(|| candidates.next())
    }

    /// Each URL works with the credential that the viewer presented.
    fn build_attachments(
        &self,
        state: &AppState,
        attachments: &[StoredAttachment],
    ) -> Vec<Attachment> {
        let build_attachment = |attachment: &StoredAttachment| {
            let parent_path = match &self.credential {
                Credential::User { agreement_id, .. } => format!("/agreements/{agreement_id}"),
                Credential::Link { share_token, .. } => format!("/links/{share_token}"),
                Credential::Receipt { receipt_token, .. } => format!("/receipts/{receipt_token}"),
            };
            let url = state
                .config
                .build_url(&format!("{parent_path}/attachments/{}", attachment.id));
            Attachment::new(attachment, url)
        };
        attachments.iter().map(build_attachment).collect()
    }
}
