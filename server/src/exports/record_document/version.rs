//! The sections that show one version: terms, people and attachments.

use super::DocumentBuilder;
use crate::agreements::{Participant, ParticipantStatus, Payer, Snapshot};
use crate::exports::issue::IssuedVersion;
use crate::exports::pdf::{Fact, Row, Section, SectionContent, Tone, split_lines};
use crate::i18n::format_date;
use crate::validation::normalize_line;

impl DocumentBuilder<'_> {
    pub(super) fn build_version_sections(&self, version: &IssuedVersion) -> Vec<Section> {
        let terms = &version.terms;
        let is_current = self.is_current(version);
        let build_section = |heading_key: &str, content| {
            let mut heading = self.translate(heading_key, &[]);
            if self.record.versions.len() > 1 {
                heading = self.translate(
                    "pdf-version-heading",
                    &[("heading", &heading), ("version", &terms.version)],
                );
            }
            Section { heading, content }
        };

        let terms_content = SectionContent::Terms {
            title: (!is_current).then(|| terms.title.clone()),
            lines: split_lines(&terms.body),
            facts: self.build_term_facts(terms),
            notes: self.describe_payment_terms(terms),
        };
        let terms_heading_key = if is_current {
            "pdf-terms-heading"
        } else {
            "pdf-confirmed-terms-heading"
        };
        let mut people = vec![self.build_author_row(version)];
        people.extend(
            version
                .participants
                .iter()
                .map(|participant| self.build_participant_row(terms, participant)),
        );
        let mut sections = vec![
            build_section(terms_heading_key, terms_content),
            build_section(
                "pdf-people-heading",
                SectionContent::List {
                    rows: people,
                    note: None,
                },
            ),
        ];

        if !terms.attachments.is_empty() {
            let rows = terms.attachments.iter().map(|attachment| Row {
                title: attachment.file_name.clone(),
                hash: Some(attachment.sha256.clone()),
                ..Row::default()
            });
            let note = Some(self.translate("pdf-attachments-note", &[]));
            sections.push(build_section(
                "pdf-attachments-heading",
                SectionContent::List {
                    rows: rows.collect(),
                    note,
                },
            ));
        }
        sections
    }

    fn build_term_facts(&self, terms: &Snapshot) -> Vec<Fact> {
        let amount = terms
            .amount_minor
            .zip(terms.currency)
            .map(|(amount_minor, currency)| {
                self.build_fact("pdf-amount", self.format_money(amount_minor, currency))
            });
        let due_date = terms
            .due_date
            .map(|date| self.build_fact("pdf-due-date", format_date(date, self.locale.language)));
        amount.into_iter().chain(due_date).collect()
    }

    fn describe_payment_terms(&self, terms: &Snapshot) -> Vec<String> {
        if terms.amount_minor.is_none() {
            return Vec::new();
        }
        let direction = match terms.participants.as_slice() {
            [participant] => {
                self.describe_direction(terms.payer, &terms.author_name, &participant.name)
            }
            _ => self.translate("pdf-group-pays", &[("payee", &terms.author_name)]),
        };
        let handles = terms
            .handles
            .iter()
            .map(|(provider, handle)| format!("{}: {handle}", provider.display_name()));
        [direction].into_iter().chain(handles).collect()
    }

    fn describe_direction(
        &self,
        payer: Payer,
        author_name: &str,
        participant_name: &str,
    ) -> String {
        let (payer, payee) = order_payer_first(payer, author_name, participant_name);
        self.translate("pdf-pays", &[("payer", &payer), ("payee", &payee)])
    }

    fn build_author_row(&self, version: &IssuedVersion) -> Row {
        let terms = &version.terms;
        let mut details = vec![self.describe_email(self.record.agreement.author_email.as_deref())];
        let allocated_minor: i64 = terms
            .participants
            .iter()
            .filter_map(|participant| participant.allocation_minor)
            .sum();
        let own_minor = terms
            .amount_minor
            .map(|amount_minor| amount_minor - allocated_minor);
        details.extend(
            self.describe_allocation(terms, own_minor.filter(|amount_minor| *amount_minor > 0)),
        );
        Row {
            title: self.translate("pdf-author", &[("name", &terms.author_name)]),
            details,
            chip: Some(self.build_chip("pdf-status-finalized", Tone::Confirmed)),
            aside: Some(self.format_time(version.summary.created_at)),
            ..Row::default()
        }
    }

    fn build_participant_row(&self, terms: &Snapshot, participant: &Participant) -> Row {
        let mut details = Vec::new();
        if participant.deleted || participant.verified_email.is_some() {
            details.push(self.describe_email(participant.verified_email.as_deref()));
        }
        details.extend(
            participant
                .typed_name
                .as_ref()
                .map(|name| self.translate("pdf-typed-name", &[("name", name)])),
        );
        details.extend(self.describe_allocation(terms, participant.allocation_minor));
        details.extend(participant.decline_reason.as_ref().map(|reason| {
            self.translate("pdf-decline-reason", &[("reason", &normalize_line(reason))])
        }));
        Row {
            title: participant.name.clone(),
            details,
            chip: Some(match participant.status {
                ParticipantStatus::Invited => self.build_chip("status-invited", Tone::Pending),
                ParticipantStatus::Confirmed => {
                    self.build_chip("pdf-person-confirmed", Tone::Confirmed)
                }
                ParticipantStatus::Declined => {
                    self.build_chip("pdf-person-declined", Tone::Declined)
                }
            }),
            aside: participant.responded_at.map(|time| self.format_time(time)),
            ..Row::default()
        }
    }

    fn describe_email(&self, email: Option<&str>) -> String {
        match email {
            Some(email) => self.translate("pdf-verified-email", &[("email", &email)]),
            None => self.translate("pdf-account-deleted", &[]),
        }
    }

    /// Returns `None` where a sole participant's allocation would only repeat the amount.
    fn describe_allocation(
        &self,
        terms: &Snapshot,
        allocation_minor: Option<i64>,
    ) -> Option<String> {
        if terms.participants.len() == 1 && allocation_minor == terms.amount_minor {
            return None;
        }
        let amount = self.format_money(allocation_minor?, terms.currency?);
        Some(self.translate("pdf-allocation", &[("amount", &amount)]))
    }
}

pub(super) fn order_payer_first<'a>(
    payer: Payer,
    author_name: &'a str,
    participant_name: &'a str,
) -> (&'a str, &'a str) {
    match payer {
        Payer::Participants => (participant_name, author_name),
        Payer::Author => (author_name, participant_name),
    }
}
