//! Finalizing and revising: the two ways in which a version is made.

use std::sync::Arc;

use serde_json::json;
use sqlx::types::Json;
use uuid::Uuid;

use super::access::{Access, Action, Credential};
use super::change::{Effects, change_agreement, is_repeated_mutation};
use super::content::{AgreementContent, Payer};
use super::lists::build_search_text;
use super::notifications::Notification;
use super::record::{Record, Slot};
use super::share_token::{generate_share_token, replace_share_token};
use super::snapshot::Snapshot;
use crate::activity::{EventType, NewEvent};
use crate::database::WriteTransaction;
use crate::error::{ErrorCode, Result};
use crate::limits::MAX_VERSION_COUNT;
use crate::payments::{Balance, require_compatible_payments};
use crate::state::AppState;

pub async fn finalize(
    state: &Arc<AppState>,
    credential: Credential,
    lock_version: i64,
) -> Result<Access> {
    change_agreement(state, credential, async move |transaction, access| {
        access.require_author()?;
        let record = &access.record;
        if record.lock_version != lock_version {
            return Err(ErrorCode::DraftConflict.into());
        }
        let Some(content) = &record.draft else {
            return Ok(None);
        };
        let snapshot = build_snapshot(record, content, 1)?;
        insert_version(transaction, record, content, &snapshot).await?;

        let share_token = generate_share_token();
        sqlx::query!(
            "UPDATE agreements
             SET version = 1, share_token = ?, share_token_version = 1, draft_content = NULL, draft_search_text = NULL
             WHERE id = ?",
            share_token,
            record.id,
        )
        .execute(&mut transaction.connection)
        .await?;
        let event = NewEvent::new(EventType::Finalized, record.author_id, &snapshot.author_name);
        Ok(Some(Effects::from_event(event)))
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
        let snapshot = build_revised_snapshot(record, &content, revision.base_version)?;
        let (kept_slots, removed_slots): (Vec<&Slot>, Vec<&Slot>) = record
            .current_slots()
            .partition(|slot| snapshot.find_participant(slot.participant_id).is_some());

        remove_slots(transaction, &removed_slots, revision.base_version).await?;
        insert_version(transaction, record, &content, &snapshot).await?;
        sqlx::query!(
            "UPDATE agreements SET version = ? WHERE id = ?",
            snapshot.version,
            record.id
        )
        .execute(&mut transaction.connection)
        .await?;
        if removed_slots.iter().any(|slot| slot.user_id.is_some()) {
            replace_share_token(transaction, record.id).await?;
        }

        let mut effects = Effects::from_event(NewEvent::new(
            EventType::Revised,
            record.author_id,
            &snapshot.author_name,
        ));
        effects.notify(
            kept_slots.into_iter().filter_map(Slot::party_id),
            &Notification::Revised {
                version: snapshot.version,
            },
        );
        effects.notify(
            removed_slots.into_iter().filter_map(Slot::party_id),
            &Notification::Removed,
        );
        Ok(Some(effects))
    })
    .await
}

fn build_snapshot(record: &Record, content: &AgreementContent, number: i64) -> Result<Snapshot> {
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
    Ok(Snapshot::new(
        record.id,
        number,
        author_name,
        content,
        &attachments,
    ))
}

fn build_revised_snapshot(
    record: &Record,
    content: &AgreementContent,
    base_version: i64,
) -> Result<Snapshot> {
    let current = &record.get_current_version()?.terms;
    if current.version != base_version {
        return Err(ErrorCode::VersionConflict.into());
    }
    if current.version >= MAX_VERSION_COUNT {
        return Err(ErrorCode::VersionLimitReached.into());
    }
    let snapshot = build_snapshot(record, content, current.version + 1)?;
    let comparable = Snapshot {
        version: current.version,
        author_name: current.author_name.clone(),
        ..snapshot.clone()
    };
    if comparable == *current {
        return Err(ErrorCode::RevisionUnchanged.into());
    }
    require_compatible_payments(record, &snapshot)?;
    refuse_payee_removal(record, &snapshot)?;
    Ok(snapshot)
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

async fn remove_slots(
    transaction: &mut WriteTransaction,
    slots: &[&Slot],
    last_version: i64,
) -> Result<()> {
    for slot in slots {
        sqlx::query!(
            "UPDATE participants SET last_version = ? WHERE key = ?",
            last_version,
            slot.key
        )
        .execute(&mut transaction.connection)
        .await?;
    }
    Ok(())
}

/// Stores `snapshot`, adds a slot for each new participant, and updates the contacts of unbound slots.
async fn insert_version(
    transaction: &mut WriteTransaction,
    record: &Record,
    content: &AgreementContent,
    snapshot: &Snapshot,
) -> Result<()> {
    let (canonical_json, content_hash) = snapshot.serialize_and_hash()?;
    let attachments = Json(record.select_uploads(&content.attachment_ids)?);
    let names = snapshot
        .participants
        .iter()
        .map(|participant| participant.name.as_str());
    let texts = [
        snapshot.title.as_str(),
        &snapshot.author_name,
        &snapshot.body,
    ];
    let search_text = build_search_text(texts.into_iter().chain(names));
    sqlx::query!(
        "INSERT INTO versions (agreement_id, version, created_at, content_hash, title, attachments, search_text, snapshot)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?)",
        record.id,
        snapshot.version,
        transaction.now,
        content_hash,
        snapshot.title,
        attachments,
        search_text,
        canonical_json,
    )
    .execute(&mut transaction.connection)
    .await?;

    let slots: Vec<_> = content
        .participants
        .iter()
        .map(|participant| {
            // Time-ordered keys are appended to their index, which writes fewer pages.
            let key = record
                .find_current_slot(participant.id)
                .map_or_else(Uuid::now_v7, |slot| slot.key);
            json!({ "key": key, "id": participant.id, "contact": participant.contact })
        })
        .collect();
    let slots = Json(slots);
    sqlx::query!(
        "INSERT INTO participants (key, agreement_id, id, contact, first_version)
         SELECT unhex(value ->> 'key', '-'), ?, unhex(value ->> 'id', '-'), value ->> 'contact', ?
         FROM json_each(?) WHERE TRUE
         ON CONFLICT DO UPDATE SET contact = excluded.contact WHERE user_id IS NULL",
        record.id,
        snapshot.version,
        slots,
    )
    .execute(&mut transaction.connection)
    .await?;
    Ok(())
}
