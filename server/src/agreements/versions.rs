//! Finalizing and revising: the two ways in which a version is made.

use std::sync::Arc;

use uuid::Uuid;

use super::access::{Access, Action, Credential};
use super::change::{Effects, change_agreement, is_repeated_mutation};
use super::content::{AgreementContent, Payer};
use super::notifications::Notification;
use super::record::{NewVersion, Record, RecordUpdate, Slot};
use super::snapshot::Snapshot;
use crate::activity::{EventType, NewEvent};
use crate::error::{ErrorCode, Result};
use crate::limits::MAX_VERSION_COUNT;
use crate::payments::{Balance, require_compatible_payments};
use crate::state::AppState;

pub async fn finalize(
    state: &Arc<AppState>,
    credential: Credential,
    lock_version: i64,
) -> Result<Access> {
    change_agreement(state, credential, async move |_, access| {
        access.require_author()?;
        let record = &access.record;
        if record.lock_version != lock_version {
            return Err(ErrorCode::DraftConflict.into());
        }
        let Some(content) = &record.draft else {
            return Ok(None);
        };
        let version = build_version(record, content, 1)?;
        let event = NewEvent::new(
            EventType::Finalized,
            record.author_id,
            &version.terms.author_name,
        );
        Ok(Some(Effects::new(RecordUpdate::AddVersion(version), event)))
    })
    .await
}

pub struct Revision {
    pub content: AgreementContent,
    pub base_version: i64,
    pub mutation_id: Uuid,
}

pub async fn revise(
    state: &Arc<AppState>,
    credential: Credential,
    revision: Revision,
) -> Result<Access> {
    let content = revision.content.into_draft()?;
    change_agreement(state, credential, async move |transaction, access| {
        access.require_author()?;
        let record = &access.record;
        if is_repeated_mutation(transaction, record.id, revision.mutation_id).await? {
            return Ok(None);
        }
        access.require_action(Action::Revise)?;
        let version = build_revised_version(record, &content, revision.base_version)?;
        let number = version.terms.version;
        let (kept_slots, removed_slots): (Vec<&Slot>, Vec<&Slot>) =
            record.list_current_slots().partition(|slot| {
                version
                    .terms
                    .find_participant(slot.participant_id)
                    .is_some()
            });

        let event = NewEvent::new(
            EventType::Revised,
            record.author_id,
            &version.terms.author_name,
        );
        let mut effects = Effects::new(RecordUpdate::AddVersion(version), event);
        if removed_slots.iter().any(|slot| slot.user_id.is_some()) {
            effects.updates.push(RecordUpdate::ReplaceShareToken);
        }
        effects.notify(
            kept_slots.into_iter().filter_map(Slot::party_id),
            &Notification::Revised { version: number },
        );
        effects.notify(
            removed_slots.into_iter().filter_map(Slot::party_id),
            &Notification::Removed,
        );
        Ok(Some(effects))
    })
    .await
}

fn build_version(
    record: &Record,
    content: &AgreementContent,
    number: i64,
) -> Result<Box<NewVersion>> {
    let author_name = record
        .author_display_name
        .as_deref()
        .ok_or(ErrorCode::DisplayNameRequired)?;
    let verified_emails: Vec<Option<&str>> = content
        .participants
        .iter()
        .map(|participant| {
            record
                .find_current_slot(participant.id)?
                .verified_email
                .as_deref()
        })
        .collect();
    content.validate_complete(
        record.author_email.as_deref().unwrap_or_default(),
        &verified_emails,
    )?;
    let attachments = record.select_uploads(&content.attachment_ids)?;
    Ok(Box::new(NewVersion {
        terms: Snapshot::new(record.id, number, author_name, content, &attachments),
        attachments,
        participants: content.participants.clone(),
    }))
}

fn build_revised_version(
    record: &Record,
    content: &AgreementContent,
    base_version: i64,
) -> Result<Box<NewVersion>> {
    let current = &record.get_current_version()?.terms;
    if current.version != base_version {
        return Err(ErrorCode::VersionConflict.into());
    }
    if current.version >= MAX_VERSION_COUNT {
        return Err(ErrorCode::VersionLimitReached.into());
    }
    let version = build_version(record, content, current.version + 1)?;
    let comparable = Snapshot {
        version: current.version,
        author_name: current.author_name.clone(),
        ..version.terms.clone()
    };
    if comparable == *current {
        return Err(ErrorCode::RevisionUnchanged.into());
    }
    require_compatible_payments(record, &version.terms)?;
    refuse_payee_removal(record, &version.terms)?;
    Ok(version)
}

/// An author who still owes on confirmed terms could otherwise replace the payee with someone
/// who confirms a lower amount.
fn refuse_payee_removal(record: &Record, snapshot: &Snapshot) -> Result<()> {
    let balance = record
        .find_last_confirmed_version()
        .and_then(|version| Balance::calculate(record, version));
    let removes_payee = balance.is_some_and(|balance| {
        balance.payer == Payer::Author
            && balance.participants.iter().any(|payee| {
                payee.outstanding_minor > 0
                    && snapshot.find_participant(payee.participant_id).is_none()
            })
    });
    if removes_payee {
        Err(ErrorCode::PayeeRequired.into())
    } else {
        Ok(())
    }
}
