//! The card that shows one version's terms and parties.

use std::iter;

use super::Recipient;
use super::content::{Card, Fact, Person, Tone};
use crate::agreements::{AgreementVersion, Participant, ParticipantStatus, Payer, Snapshot};
use crate::i18n::format_date;
use crate::money::{Currency, Handles, format_amount_with_code};

impl Recipient<'_> {
    /// The title, amount and due date.
    pub(super) fn build_summary_card(&self, terms: &Snapshot) -> Card {
        let amount = terms
            .amount_minor
            .zip(terms.currency)
            .map(|(amount_minor, currency)| {
                self.build_amount_fact("email-amount", amount_minor, currency)
            });
        let due_date = terms
            .due_date
            .map(|date| self.build_fact("email-due-date", format_date(date, self.language)));
        Card {
            title: terms.title.clone(),
            facts: amount.into_iter().chain(due_date).collect(),
            ..Card::default()
        }
    }

    /// The full terms, the parties with their times, and the hashes.
    pub(super) fn build_record_card(&self, version: &AgreementVersion) -> Card {
        let terms = &version.terms;
        let mut card = self.build_summary_card(terms);
        card.facts.extend(self.list_allocation_facts(terms));
        card.facts.extend(list_handle_facts(&terms.handles));

        let content_hash = Fact {
            label: self.translate("email-fingerprint", &[("version", &terms.version)]),
            value: version.summary.content_hash.clone(),
        };
        let attachment_hashes = terms.attachments.iter().map(|attachment| Fact {
            label: self.translate("email-attachment", &[("name", &attachment.file_name)]),
            value: attachment.sha256.clone(),
        });
        Card {
            body: Some(terms.body.clone()),
            people: self.list_people(version),
            hashes: iter::once(content_hash).chain(attachment_hashes).collect(),
            ..card
        }
    }

    pub(super) fn list_people(&self, version: &AgreementVersion) -> Vec<Person> {
        let time = self.format_time(version.summary.created_at);
        let author = Person {
            name: version.terms.author_name.clone(),
            email: self.agreement.author_email.clone(),
            status: self.translate("email-status-finalized", &[("time", &time)]),
            tone: Tone::Confirmed,
        };
        let participants = version.participants.iter();
        iter::once(author)
            .chain(participants.map(|participant| self.describe_participant(participant)))
            .collect()
    }

    pub(super) fn build_fact(&self, label_key: &str, value: String) -> Fact {
        Fact {
            label: self.translate(label_key, &[]),
            value,
        }
    }

    pub(super) fn build_amount_fact(
        &self,
        label_key: &str,
        amount_minor: i64,
        currency: Currency,
    ) -> Fact {
        self.build_fact(label_key, self.format_amount(amount_minor, currency))
    }

    pub(super) fn format_amount(&self, amount_minor: i64, currency: Currency) -> String {
        format_amount_with_code(amount_minor, currency, self.language)
    }

    fn list_allocation_facts(&self, terms: &Snapshot) -> impl Iterator<Item = Fact> {
        terms.participants.iter().filter_map(|participant| {
            let (payer, payee) = match terms.payer {
                Payer::Participants => (&participant.name, &terms.author_name),
                Payer::Author => (&terms.author_name, &participant.name),
            };
            Some(Fact {
                label: self.translate("email-allocation", &[("payer", payer), ("payee", payee)]),
                value: self.format_amount(participant.allocation_minor?, terms.currency?),
            })
        })
    }

    fn describe_participant(&self, participant: &Participant) -> Person {
        let (status_key, tone) = match participant.status {
            ParticipantStatus::Invited => ("status-invited", Tone::Neutral),
            ParticipantStatus::Confirmed => ("email-status-confirmed", Tone::Confirmed),
            ParticipantStatus::Declined => ("email-status-declined", Tone::Declined),
        };
        let time = participant.responded_at.map(|time| self.format_time(time));
        let name = &participant.name;
        Person {
            name: match &participant.typed_name {
                Some(typed) => {
                    self.translate("email-typed-name", &[("name", name), ("typed", typed)])
                }
                None => name.clone(),
            },
            email: participant.verified_email.clone(),
            status: self.translate(status_key, &[("time", &time.unwrap_or_default())]),
            tone,
        }
    }
}

pub(super) fn list_handle_facts(handles: &Handles) -> impl Iterator<Item = Fact> {
    handles.iter().map(|(provider, handle)| Fact {
        label: provider.display_name().to_owned(),
        value: handle.to_owned(),
    })
}
