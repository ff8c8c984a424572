//! Decides what the record PDF says, in the reader's language and time zone.

mod history;
mod payments;
mod version;

use chrono::{DateTime, Utc};

use super::issue::{IssuedRecord, IssuedVersion, Locale};
use super::pdf::{Chip, Document, Fact, Section, SectionContent, Tone};
use crate::agreements::AgreementStatus;
use crate::i18n::{Argument, format_timestamp, translate};
use crate::money::{Currency, format_amount_with_code};

pub fn build_document(record: &IssuedRecord, locale: Locale) -> Document {
    let builder = DocumentBuilder { record, locale };
    let agreement = &record.agreement;
    let current = builder.get_current_version();

    let mut sections = builder.build_version_sections(current);
    sections.extend(builder.build_payments_section());
    sections.push(builder.build_proof_section());
    // One side cannot undo what all confirmed, so a copy of a later version still proves it.
    if let Some(confirmed) = builder.find_earlier_confirmed_version() {
        sections.extend(builder.build_version_sections(confirmed));
    }
    sections.extend(builder.build_history_section());

    Document {
        language: locale.language,
        label: builder.translate("pdf-label", &[]),
        title: agreement.title.clone(),
        subtitle: builder.describe_version(current),
        status: builder.build_status_chip(agreement.status),
        notices: builder.build_notices(),
        sections,
        footer: builder.translate("record-disclaimer", &[]),
    }
}

struct DocumentBuilder<'a> {
    record: &'a IssuedRecord,
    locale: Locale,
}

impl DocumentBuilder<'_> {
    fn get_current_version(&self) -> &IssuedVersion {
        self.record
            .versions
            .last()
            .expect("an issued record has a version")
    }

    fn is_current(&self, version: &IssuedVersion) -> bool {
        version.summary.version == self.record.agreement.version
    }

    fn find_earlier_confirmed_version(&self) -> Option<&IssuedVersion> {
        let number = self.record.agreement.confirmed_version.as_ref()?.version;
        self.record
            .versions
            .iter()
            .find(|version| version.summary.version == number && !self.is_current(version))
    }

    fn describe_version(&self, version: &IssuedVersion) -> String {
        let summary = &version.summary;
        let (key, time) = match summary.confirmed_at {
            Some(confirmed_at) => ("pdf-subtitle-confirmed", confirmed_at),
            None => ("pdf-subtitle-open", summary.created_at),
        };
        self.translate(
            key,
            &[
                ("version", &summary.version),
                ("time", &self.format_time(time)),
            ],
        )
    }

    fn build_notices(&self) -> Vec<String> {
        let agreement = &self.record.agreement;
        let mut notices = Vec::new();
        if let Some(cancelled_at) = agreement.cancelled_at {
            let confirmed_at = agreement
                .confirmed_version
                .as_ref()
                .and_then(|summary| summary.confirmed_at);
            let key = if confirmed_at.is_some() {
                "pdf-notice-confirmed-and-cancelled"
            } else {
                "pdf-notice-cancelled"
            };
            notices.push(
                self.translate(
                    key,
                    &[
                        ("name", &agreement.author_name),
                        ("time", &self.format_time(cancelled_at)),
                        (
                            "confirmedTime",
                            &confirmed_at
                                .map(|time| self.format_time(time))
                                .unwrap_or_default(),
                        ),
                    ],
                ),
            );
        }
        if let Some(confirmed) = self.find_earlier_confirmed_version() {
            notices.push(self.translate(
                "pdf-notice-last-confirmed",
                &[
                    ("version", &confirmed.summary.version),
                    ("currentVersion", &agreement.version),
                ],
            ));
        }
        if agreement.viewer_removed {
            notices.push(self.translate("pdf-notice-removed", &[]));
        }
        if agreement.author_deleted {
            notices.push(self.translate(
                "pdf-notice-author-deleted",
                &[("name", &agreement.author_name)],
            ));
        }
        notices
    }

    fn build_proof_section(&self) -> Section {
        let summary = &self.get_current_version().summary;
        Section {
            heading: self.translate("pdf-proof-heading", &[]),
            content: SectionContent::Proof {
                fingerprint: Fact {
                    label: self
                        .translate("pdf-proof-fingerprint", &[("version", &summary.version)]),
                    value: summary.content_hash.clone(),
                },
                explanation: self.translate("pdf-proof-explanation", &[]),
                url: format!("{}/verify-record", self.record.issuer_url),
                issue_note: self.translate(
                    "pdf-proof-issued",
                    &[("time", &self.format_time(self.record.issued_at))],
                ),
            },
        }
    }

    fn build_status_chip(&self, status: AgreementStatus) -> Chip {
        match status {
            AgreementStatus::Confirmed => self.build_chip("pdf-status-confirmed", Tone::Confirmed),
            AgreementStatus::Declined => self.build_chip("pdf-status-declined", Tone::Declined),
            AgreementStatus::Cancelled => self.build_chip("pdf-status-cancelled", Tone::Neutral),
            AgreementStatus::Draft | AgreementStatus::Pending => {
                self.build_chip("pdf-status-pending", Tone::Pending)
            }
        }
    }

    fn build_chip(&self, key: &str, tone: Tone) -> Chip {
        Chip {
            label: self.translate(key, &[]),
            tone,
        }
    }

    fn build_fact(&self, label_key: &str, value: String) -> Fact {
        Fact {
            label: self.translate(label_key, &[]),
            value,
        }
    }

    fn translate(&self, key: &str, arguments: &[(&str, &dyn Argument)]) -> String {
        translate(self.locale.language, key, arguments)
    }

    fn format_time(&self, time: DateTime<Utc>) -> String {
        format_timestamp(time, self.locale.time_zone, self.locale.language)
    }

    fn format_money(&self, amount_minor: i64, currency: Currency) -> String {
        format_amount_with_code(amount_minor, currency, self.locale.language)
    }
}
