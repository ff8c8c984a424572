use super::DocumentBuilder;
use crate::agreements::{AgreementStatus, Participant, ParticipantStatus};
use crate::exports::issue::IssuedVersion;
use crate::exports::pdf::{Row, Section, SectionContent, Tone};

impl DocumentBuilder<'_> {
    /// Returns `None` for a single version, which the other sections already describe.
    pub(super) fn build_history_section(&self) -> Option<Section> {
        let versions = &self.record.versions;
        (versions.len() > 1).then(|| Section {
            heading: self.translate("pdf-history-heading", &[]),
            content: SectionContent::List {
                rows: versions
                    .iter()
                    .rev()
                    .map(|version| self.build_history_row(version))
                    .collect(),
                note: None,
            },
        })
    }

    fn build_history_row(&self, version: &IssuedVersion) -> Row {
        let summary = &version.summary;
        let time = self.format_time(summary.created_at);
        let finalization = self.translate(
            "pdf-history-finalized",
            &[("name", &version.terms.author_name), ("time", &time)],
        );
        let responses = version
            .participants
            .iter()
            .filter_map(|participant| self.describe_response(participant));
        Row {
            title: self.translate("pdf-history-version", &[("version", &summary.version)]),
            details: [finalization].into_iter().chain(responses).collect(),
            hash: Some(summary.content_hash.clone()),
            chip: Some(
                if summary.status == AgreementStatus::Pending && !self.is_current(version) {
                    self.build_chip("pdf-status-replaced", Tone::Neutral)
                } else {
                    self.build_status_chip(summary.status)
                },
            ),
            aside: None,
        }
    }

    fn describe_response(&self, participant: &Participant) -> Option<String> {
        let key = match participant.status {
            ParticipantStatus::Invited => return None,
            ParticipantStatus::Confirmed => "pdf-history-confirmed",
            ParticipantStatus::Declined => "pdf-history-declined",
        };
        let time = self.format_time(participant.responded_at?);
        Some(self.translate(key, &[("name", &participant.name), ("time", &time)]))
    }
}
