//! Emails about responses, revisions and cancellation.

use uuid::Uuid;

use super::Recipient;
use super::content::{Card, Content};
use crate::agreements::{AgreementVersion, Decision, Response, Slot};

impl Recipient<'_> {
    pub(super) fn compose_copy(&self, number: i64, decision: Decision) -> Option<Content> {
        let version = self.find_version(number)?;
        let slot = self.access.viewer.find_slot(&self.access.record)?;
        let response = self.find_response(slot, &version, decision)?;
        let key = match decision {
            Decision::Confirm => "email-copy-confirmed",
            Decision::Decline => "email-copy-declined",
        };
        let terms = &version.terms;
        let time = self.format_time(response.responded_at);
        let content = self.start_content(
            key,
            &[
                ("title", &terms.title),
                ("author", &terms.author_name),
                ("time", &time),
            ],
        );
        Some(Content {
            quote: response
                .decline_reason
                .clone()
                .map(|reason| self.build_fact("email-your-reason", reason)),
            card: self.build_record_card(&version),
            ..content
        })
    }

    pub(super) fn compose_response(
        &self,
        number: i64,
        participant_id: Uuid,
        decision: Decision,
    ) -> Option<Content> {
        let version = self.find_version(number)?;
        let slot = self
            .access
            .record
            .find_slot_in_version(participant_id, number)?;
        let response = self.find_response(slot, &version, decision)?;
        let key = match decision {
            Decision::Confirm => "email-response-confirmed",
            Decision::Decline => "email-response-declined",
        };
        let terms = &version.terms;
        let name = &terms.find_participant(participant_id)?.name;
        let content = self.start_content(key, &[("title", &terms.title), ("name", name)]);
        Some(Content {
            quote: response
                .decline_reason
                .clone()
                .map(|reason| self.build_fact("email-their-reason", reason)),
            card: Card {
                people: self.list_people(&version),
                ..self.build_summary_card(terms)
            },
            ..content
        })
    }

    pub(super) fn compose_completion(&self, number: i64) -> Option<Content> {
        let version = self.find_version(number)?;
        let time = self.format_time(version.summary.confirmed_at?);
        Some(Content {
            card: self.build_record_card(&version),
            ..self.start_content(
                "email-completed",
                &[("title", &version.terms.title), ("time", &time)],
            )
        })
    }

    pub(super) fn compose_revision(&self, number: i64) -> Option<Content> {
        let terms = self.find_version(number)?.terms;
        let content = self.start_content(
            "email-revised",
            &[
                ("title", &terms.title),
                ("author", &terms.author_name),
                ("version", &number),
            ],
        );
        Some(Content {
            card: self.build_summary_card(&terms),
            // A receipt link cannot confirm.
            link: Some(self.build_share_link("email-review-changes")?),
            link_note: None,
            ..content
        })
    }

    pub(super) fn compose_removal(&self) -> Option<Content> {
        let terms = self.find_version(self.agreement.version)?.terms;
        self.agreement.viewer_removed.then(|| Content {
            card: self.build_summary_card(&terms),
            ..self.start_content(
                "email-removed",
                &[("title", &terms.title), ("author", &terms.author_name)],
            )
        })
    }

    pub(super) fn compose_cancellation(&self) -> Option<Content> {
        let terms = self.find_version(self.agreement.version)?.terms;
        let time = self.format_time(self.agreement.cancelled_at?);
        let content = self.start_content(
            "email-cancelled",
            &[
                ("title", &terms.title),
                ("author", &terms.author_name),
                ("time", &time),
            ],
        );
        let mut card = self.build_summary_card(&terms);
        let confirmed_at = self
            .agreement
            .confirmed_version
            .as_ref()
            .and_then(|version| version.confirmed_at);
        card.facts
            .extend(confirmed_at.map(|time| {
                self.build_fact("email-confirmed-by-everyone", self.format_time(time))
            }));
        Some(Content { card, ..content })
    }

    /// Returns `None` if the recipient may not read version `number`.
    fn find_version(&self, number: i64) -> Option<AgreementVersion> {
        self.access.build_version_view(self.state, number).ok()
    }

    /// The response may be an earlier one than the slot's latest, since a decline can be followed by a confirmation.
    fn find_response(
        &self,
        slot: &Slot,
        version: &AgreementVersion,
        decision: Decision,
    ) -> Option<&Response> {
        self.access.record.responses.iter().rfind(|response| {
            response.participant_key == slot.key
                && response.binding_number == slot.binding_number
                && response.content_hash == version.summary.content_hash
                && response.decision == decision
        })
    }
}
