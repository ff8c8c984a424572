//! What changed between two versions: word by word for text, field by field for the rest.

mod text;

use chrono::NaiveDate;
use serde::Serialize;
use utoipa::ToSchema;

use super::content::Payer;
use super::snapshot::Snapshot;
use crate::money::{Currency, PaymentProvider};
use text::compare_text;
pub use text::{SegmentKind, TextSegment};

#[derive(Debug, Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Differences {
    /// The earlier of the two versions.
    pub base_version: i64,
    /// Absent when unchanged, like `body`.
    pub title: Option<Vec<TextSegment>>,
    pub body: Option<Vec<TextSegment>>,
    pub fields: Vec<FieldChange>,
}

#[derive(Debug, Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Money {
    pub amount_minor: i64,
    pub currency: Currency,
}

#[derive(Debug, Clone, PartialEq, Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum FieldChange {
    Amount {
        before: Option<Money>,
        after: Option<Money>,
    },
    DueDate {
        before: Option<NaiveDate>,
        after: Option<NaiveDate>,
    },
    Payer {
        before: Payer,
        after: Payer,
    },
    Handle {
        provider: PaymentProvider,
        before: Option<String>,
        after: Option<String>,
    },
    AuthorRenamed {
        before: String,
        after: String,
    },
    ParticipantAdded {
        name: String,
    },
    ParticipantRemoved {
        name: String,
    },
    ParticipantRenamed {
        before: String,
        after: String,
    },
    Allocation {
        name: String,
        before: Option<Money>,
        after: Option<Money>,
    },
    AttachmentAdded {
        name: String,
    },
    AttachmentRemoved {
        name: String,
    },
}

impl Differences {
    pub fn between(before: &Snapshot, after: &Snapshot) -> Self {
        let mut fields = compare_scalar_fields(before, after);
        fields.extend(compare_handles(before, after));
        fields.extend(compare_participants(before, after));
        fields.extend(compare_attachments(before, after));
        Self {
            base_version: before.version,
            title: compare_text(&before.title, &after.title),
            body: compare_text(&before.body, &after.body),
            fields,
        }
    }
}

fn to_money(amount_minor: Option<i64>, terms: &Snapshot) -> Option<Money> {
    Some(Money {
        amount_minor: amount_minor?,
        currency: terms.currency?,
    })
}

fn compare_scalar_fields(before: &Snapshot, after: &Snapshot) -> Vec<FieldChange> {
    let mut changes = Vec::new();
    let amounts = (
        to_money(before.amount_minor, before),
        to_money(after.amount_minor, after),
    );
    if amounts.0 != amounts.1 {
        changes.push(FieldChange::Amount {
            before: amounts.0,
            after: amounts.1,
        });
    }
    if before.payer != after.payer && after.amount_minor.is_some() {
        changes.push(FieldChange::Payer {
            before: before.payer,
            after: after.payer,
        });
    }
    if before.due_date != after.due_date {
        changes.push(FieldChange::DueDate {
            before: before.due_date,
            after: after.due_date,
        });
    }
    if before.author_name != after.author_name {
        changes.push(FieldChange::AuthorRenamed {
            before: before.author_name.clone(),
            after: after.author_name.clone(),
        });
    }
    changes
}

fn compare_handles(before: &Snapshot, after: &Snapshot) -> impl Iterator<Item = FieldChange> {
    PaymentProvider::ALL.into_iter().filter_map(|provider| {
        let find_handle = |terms: &Snapshot| {
            let mut handles = terms.handles.iter();
            handles
                .find(|(other, _)| *other == provider)
                .map(|(_, handle)| handle.to_owned())
        };
        let (before, after) = (find_handle(before), find_handle(after));
        (before != after).then_some(FieldChange::Handle {
            provider,
            before,
            after,
        })
    })
}

fn compare_participants(before: &Snapshot, after: &Snapshot) -> Vec<FieldChange> {
    let mut changes: Vec<FieldChange> = before
        .participants
        .iter()
        .filter(|participant| after.find_participant(participant.id).is_none())
        .map(|participant| FieldChange::ParticipantRemoved {
            name: participant.name.clone(),
        })
        .collect();

    for participant in &after.participants {
        let name = participant.name.clone();
        let Some(earlier) = before.find_participant(participant.id) else {
            changes.push(FieldChange::ParticipantAdded { name });
            continue;
        };
        if earlier.name != name {
            changes.push(FieldChange::ParticipantRenamed {
                before: earlier.name.clone(),
                after: name.clone(),
            });
        }
        let allocations = (
            to_money(earlier.allocation_minor, before),
            to_money(participant.allocation_minor, after),
        );
        // An allocation that is the whole amount in both versions would repeat the change of amount.
        let is_whole_amount = earlier.allocation_minor == before.amount_minor
            && participant.allocation_minor == after.amount_minor;
        if allocations.0 != allocations.1 && !is_whole_amount {
            changes.push(FieldChange::Allocation {
                name,
                before: allocations.0,
                after: allocations.1,
            });
        }
    }
    changes
}

fn compare_attachments(before: &Snapshot, after: &Snapshot) -> impl Iterator<Item = FieldChange> {
    let list_missing_names = |terms: &Snapshot, other: &Snapshot| -> Vec<String> {
        let missing = terms
            .attachments
            .iter()
            .filter(|attachment| !other.attachments.contains(attachment));
        missing
            .map(|attachment| attachment.file_name.clone())
            .collect()
    };
    let removed = list_missing_names(before, after)
        .into_iter()
        .map(|name| FieldChange::AttachmentRemoved { name });
    let added = list_missing_names(after, before)
        .into_iter()
        .map(|name| FieldChange::AttachmentAdded { name });
    removed.chain(added)
}
