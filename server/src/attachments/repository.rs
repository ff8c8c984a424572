use std::path::Path;

use sqlx::SqliteExecutor;
use uuid::Uuid;

use super::StoredAttachment;
use super::receive::Upload;
use super::store::persist_file;
use crate::database::WriteTransaction;
use crate::error::{ErrorCode, Result};
use crate::limits::{MAX_ACCOUNT_STORAGE_BYTES, MAX_UPLOAD_COUNT};

/// Every file uploaded to the agreement, which only its author may read.
pub async fn load_attachments(
    executor: impl SqliteExecutor<'_>,
    agreement_id: Uuid,
) -> Result<Vec<StoredAttachment>> {
    Ok(sqlx::query_as!(
        StoredAttachment,
        r#"SELECT id AS "id: _", file_name, content_type, size_bytes, sha256
           FROM attachments WHERE agreement_id = ? ORDER BY rowid"#,
        agreement_id,
    )
    .fetch_all(executor)
    .await?)
}

async fn find_attachment(
    executor: impl SqliteExecutor<'_>,
    agreement_id: Uuid,
    attachment_id: Uuid,
) -> Result<Option<StoredAttachment>> {
    Ok(sqlx::query_as!(
        StoredAttachment,
        r#"SELECT id AS "id: _", file_name, content_type, size_bytes, sha256
           FROM attachments WHERE agreement_id = ? AND id = ?"#,
        agreement_id,
        attachment_id,
    )
    .fetch_optional(executor)
    .await?)
}

/// Records `upload` and moves its file to `path`. A repeated upload returns the first one.
///
/// The rename is inside the transaction, so that of two uploads with one id only the recorded one
/// reaches `path`.
pub async fn save_upload(
    transaction: &mut WriteTransaction,
    agreement_id: Uuid,
    upload: Upload,
    path: &Path,
) -> Result<StoredAttachment> {
    let Upload { attachment, file } = upload;
    let connection = &mut transaction.connection;
    if let Some(existing) = find_attachment(&mut *connection, agreement_id, attachment.id).await? {
        if existing.sha256 != attachment.sha256 {
            return Err(ErrorCode::AttachmentConflict.into());
        }
        return Ok(existing);
    }

    // While the file was arriving, the agreement may have been cancelled, or it or its author deleted.
    let agreement = sqlx::query!(
        r#"SELECT a.author_id, a.cancelled_at,
                  (SELECT count(*) FROM attachments WHERE agreement_id = a.id) AS "upload_count!: i64",
                  (SELECT ifnull(sum(size_bytes), 0) FROM attachments WHERE author_id = a.author_id) AS "used_bytes!: i64"
           FROM agreements a JOIN users author ON author.id = a.author_id
           WHERE a.id = ? AND (a.version > 0 OR a.draft_content IS NOT NULL) AND author.email IS NOT NULL"#,
        agreement_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or(ErrorCode::NotFound)?;
    if agreement.cancelled_at.is_some() {
        return Err(ErrorCode::AgreementCancelled.into());
    }
    let total_bytes = (agreement.used_bytes + attachment.size_bytes) as u64;
    if total_bytes > MAX_ACCOUNT_STORAGE_BYTES || agreement.upload_count >= MAX_UPLOAD_COUNT {
        return Err(ErrorCode::StorageLimitReached.into());
    }

    sqlx::query!(
        "INSERT INTO attachments
             (agreement_id, id, author_id, file_name, content_type, size_bytes, sha256, referenced_at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?)",
        agreement_id,
        attachment.id,
        agreement.author_id,
        attachment.file_name,
        attachment.content_type,
        attachment.size_bytes,
        attachment.sha256,
        transaction.now,
    )
    .execute(connection)
    .await?;
    persist_file(file, path)?;
    Ok(attachment)
}
