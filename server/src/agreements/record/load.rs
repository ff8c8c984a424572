//! Loads a whole record in one statement: every statement and row costs SQLx a thread switch,
//! and one statement reads one consistent state without a transaction.

use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::SqliteExecutor;
use sqlx::types::Json;
use uuid::Uuid;

use super::{Record, Response, Slot, Version};
use crate::agreements::{AgreementContent, Snapshot};
use crate::attachments::StoredAttachment;
use crate::error::Result;
use crate::payments::StoredPayment;

#[derive(Clone, Copy)]
pub enum RecordKey<'a> {
    Id(Uuid),
    ShareToken(&'a str),
    ParticipantKey(Uuid),
}

#[derive(Deserialize)]
pub(super) struct VersionRow {
    created_at: DateTime<Utc>,
    content_hash: String,
    snapshot: String,
    attachments: Vec<StoredAttachment>,
}

impl TryFrom<VersionRow> for Version {
    type Error = serde_json::Error;

    fn try_from(row: VersionRow) -> serde_json::Result<Self> {
        let terms: Snapshot = serde_json::from_str(&row.snapshot)?;
        Ok(Self {
            number: terms.version,
            created_at: row.created_at,
            content_hash: row.content_hash,
            snapshot: row.snapshot,
            terms,
            attachments: row.attachments,
        })
    }
}

pub async fn load_record(
    executor: impl SqliteExecutor<'_>,
    key: RecordKey<'_>,
) -> Result<Option<Record>> {
    let (id, share_token, participant_key) = match key {
        RecordKey::Id(id) => (Some(id), None, None),
        RecordKey::ShareToken(share_token) => (None, Some(share_token), None),
        RecordKey::ParticipantKey(participant_key) => (None, None, Some(participant_key)),
    };
    let row = sqlx::query!(
        r#"
        SELECT a.id AS "id!: Uuid", a.author_id AS "author_id!: Uuid",
            author.email AS "author_email?", author.display_name AS "author_display_name?",
            a.draft_content AS "draft?: Json<AgreementContent>", a.lock_version AS "lock_version!",
            a.save_mutation_id AS "save_mutation_id!: Uuid", a.ai_drafted AS "ai_drafted!: bool",
            a.share_token AS "share_token?", a.share_token_version AS "share_token_version!",
            a.cancelled_at AS "cancelled_at?: DateTime<Utc>",
            coalesce(
                (SELECT at FROM events WHERE agreement_id = a.id AND type != 'viewed' ORDER BY id DESC LIMIT 1),
                a.saved_at
            ) AS "updated_at!: DateTime<Utc>",
            (
                SELECT json_group_array(json_object(
                    'created_at', created_at, 'content_hash', content_hash,
                    'snapshot', snapshot, 'attachments', json(attachments)
                ))
                FROM versions WHERE agreement_id = a.id
            ) AS "versions!: Json<Vec<Version>>",
            (
                SELECT json_group_array(json_object(
                    'key', hex(p.key), 'participant_id', hex(p.id), 'contact', p.contact,
                    'user_id', nullif(hex(p.user_id), ''), 'verified_email', u.email,
                    'binding_number', p.binding_number,
                    'first_version', p.first_version, 'last_version', p.last_version
                ))
                FROM participants p LEFT JOIN users u ON u.id = p.user_id WHERE p.agreement_id = a.id
            ) AS "slots!: Json<Vec<Slot>>",
            (
                SELECT json_group_array(json_array(id, json_object(
                    'participant_key', hex(participant_key), 'binding_number', binding_number,
                    'content_hash', content_hash, 'decision', decision, 'typed_name', typed_name,
                    'decline_reason', decline_reason, 'responded_at', responded_at
                )))
                FROM responses WHERE agreement_id = a.id
            ) AS "responses!: Json<Vec<(i64, Response)>>",
            (
                SELECT json_group_array(json_array(rowid, json_object(
                    'id', hex(id), 'original_participant_id', hex(participant_id),
                    'participant_name', participant_name, 'amount_minor', amount_minor, 'currency', currency,
                    'payer', payer, 'status', status, 'created_at', created_at, 'updated_at', updated_at
                )))
                FROM payments WHERE agreement_id = a.id
            ) AS "payments!: Json<Vec<(i64, StoredPayment)>>",
            (
                SELECT json_group_array(json_object(
                    'id', hex(id), 'fileName', file_name, 'contentType', content_type,
                    'sizeBytes', size_bytes, 'sha256', sha256
                ))
                FROM attachments WHERE agreement_id = a.id
            ) AS "uploads!: Json<Vec<StoredAttachment>>"
        FROM agreements a JOIN users author ON author.id = a.author_id
        WHERE a.id = coalesce(
            ?,
            (SELECT id FROM agreements WHERE share_token = ?),
            (SELECT agreement_id FROM participants WHERE key = ?)
        )
        "#,
        id,
        share_token,
        participant_key,
    )
    .fetch_optional(executor)
    .await?;

    let Some(row) = row else {
        return Ok(None);
    };
    let mut record = Record {
        id: row.id,
        author_id: row.author_id,
        author_email: row.author_email,
        author_display_name: row.author_display_name,
        draft: row.draft.map(|Json(content)| content),
        lock_version: row.lock_version,
        save_mutation_id: row.save_mutation_id,
        ai_drafted: row.ai_drafted,
        share_token: row.share_token,
        share_token_version: row.share_token_version,
        cancelled_at: row.cancelled_at,
        updated_at: row.updated_at,
        versions: row.versions.0,
        slots: row.slots.0,
        responses: sort_by_rowid(row.responses.0),
        payments: sort_by_rowid(row.payments.0),
        uploads: row.uploads.0,
    };
    // Sorting here is cheaper than an ORDER BY in each aggregate, which opens a temporary table.
    record.versions.sort_by_key(|version| version.number);
    record.credit_payments();
    Ok(Some(record))
}

fn sort_by_rowid<T>(mut rows: Vec<(i64, T)>) -> Vec<T> {
    rows.sort_by_key(|(rowid, _)| *rowid);
    rows.into_iter().map(|(_, row)| row).collect()
}
