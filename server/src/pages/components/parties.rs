use askama::Template;

use crate::agreements::{
    Access, Agreement, AgreementStatus, Participant, ParticipantStatus, Version,
};
use crate::error::Result;
use crate::pages::Page;

/// Who answered one version and when, with its fingerprint.
#[derive(Template)]
#[template(path = "pages/components/parties.html")]
pub struct Parties<'a> {
    pub page: &'a Page,
    /// The card's heading.
    pub title: &'a str,
    pub version: &'a Version,
    pub status: AgreementStatus,
    pub author_email: Option<&'a str>,
    pub participants: &'a [Participant],
}

impl<'a> Parties<'a> {
    /// `agreement` is the view of `access`.
    pub fn new(page: &'a Page, access: &'a Access, agreement: &'a Agreement) -> Result<Self> {
        Ok(Self {
            page,
            title: &agreement.title,
            version: access.get_readable_version(agreement.version)?,
            status: agreement.status,
            author_email: agreement.author_email.as_deref(),
            participants: &agreement.participants,
        })
    }

    fn count_confirmations(&self) -> usize {
        let participants = self.participants.iter();
        participants
            .filter(|participant| participant.status == ParticipantStatus::Confirmed)
            .count()
    }

    fn is_group(&self) -> bool {
        self.participants.len() > 1
    }

    /// The first 16 digits of the content hash, in four groups.
    fn format_fingerprint(&self) -> String {
        let groups = [0, 4, 8, 12].map(|start| &self.version.content_hash[start..start + 4]);
        groups.join(" ").to_uppercase()
    }
}
