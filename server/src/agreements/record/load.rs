//! Loads a whole record in one statement: every statement and row costs SQLx a thread switch,
//! and one statement reads one consistent state without a transaction.

use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::SqliteExecutor;
use sqlx::types::Json;
use uuid::Uuid;

use super::{Record, Version};
use crate::attachments::StoredAttachment;
use crate::error::Result;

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
        let terms: super::Snapshot = serde_json::from_str(&row.snapshot)?;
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
    let record = sqlx::query_scalar!(
        r#"
        SELECT json_object(
            'id', hex(a.id),
            'author_id', hex(a.author_id),
            'author_email', author.email,
            'author_display_name', author.display_name,
            'draft', json(a.draft_content),
            'lock_version', a.lock_version,
            'save_mutation_id', hex(a.save_mutation_id),
            'ai_drafted', json(iif(a.ai_drafted, 'true', 'false')),
            'share_token', a.share_token,
            'share_token_version', a.share_token_version,
            'cancelled_at', a.cancelled_at,
            'updated_at', coalesce(
                (SELECT at FROM events WHERE agreement_id = a.id AND type != 'viewed' ORDER BY id DESC LIMIT 1),
                a.saved_at
            ),
            'versions', (
                SELECT json_group_array(json_object(
                    'created_at', created_at, 'content_hash', content_hash,
                    'snapshot', snapshot, 'attachments', json(attachments)
                ))
                FROM versions WHERE agreement_id = a.id
            ),
            'slots', (
                SELECT json_group_array(json_object(
                    'key', hex(p.key), 'participant_id', hex(p.id), 'contact', p.contact,
                    'user_id', nullif(hex(p.user_id), ''), 'verified_email', u.email,
                    'binding_number', p.binding_number,
                    'first_version', p.first_version, 'last_version', p.last_version
                ))
                FROM participants p LEFT JOIN users u ON u.id = p.user_id WHERE p.agreement_id = a.id
            ),
            'responses', (
                SELECT json_group_array(json_object(
                    'id', id, 'participant_key', hex(participant_key), 'binding_number', binding_number,
                    'content_hash', content_hash, 'decision', decision, 'typed_name', typed_name,
                    'decline_reason', decline_reason, 'responded_at', responded_at
                ))
                FROM responses WHERE agreement_id = a.id
            ),
            'payments', (
                SELECT json_group_array(json_object(
                    'sequence_number', rowid, 'id', hex(id), 'participant_id', hex(participant_id),
                    'participant_name', participant_name, 'amount_minor', amount_minor, 'currency', currency,
                    'payer', payer, 'status', status, 'created_at', created_at, 'updated_at', updated_at
                ))
                FROM payments WHERE agreement_id = a.id
            ),
            'uploads', (
                SELECT json_group_array(json_object(
                    'id', hex(id), 'fileName', file_name, 'contentType', content_type,
                    'sizeBytes', size_bytes, 'sha256', sha256
                ))
                FROM attachments WHERE agreement_id = a.id
            )
        ) AS "record!: Json<Record>"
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

    Ok(record.map(|Json(mut record)| {
        // Sorting here is cheaper than an ORDER BY in each aggregate, which opens a temporary table.
        record.versions.sort_by_key(|version| version.number);
        record.responses.sort_by_key(|response| response.id);
        record
            .payments
            .sort_by_key(|payment| payment.sequence_number);
        record
    }))
}
