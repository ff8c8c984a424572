//! Reads an upload into a temporary file, one chunk at a time.

use actix_multipart::{Field, Multipart, MultipartError};
use futures_util::stream::Fuse;
use futures_util::{Stream, StreamExt, TryStreamExt};
use sha2::{Digest, Sha256};
use tempfile::TempPath;
use tokio::io::{AsyncWriteExt, BufWriter};
use uuid::Uuid;

use super::file_type::{SIGNATURE_LENGTH, detect_content_type};
use super::{AttachmentStore, StoredAttachment};
use crate::error::{Error, ErrorCode, FieldErrorCode, Result};
use crate::file_name::sanitize_file_name;
use crate::limits::MAX_ATTACHMENT_BYTES;

const MAX_TEXT_FIELD_BYTES: usize = 2048;
const WRITE_BUFFER_BYTES: usize = 256 * 1024;

/// Dropping it deletes the file.
pub struct Upload {
    pub attachment: StoredAttachment,
    pub file: TempPath,
}

struct ReceivedFile {
    path: TempPath,
    part_file_name: String,
    content_type: &'static str,
    size_bytes: u64,
    sha256: String,
}

/// Accepts the parts `id`, `fileName` and `file` in any order, and each only once.
pub async fn receive_upload(store: &AttachmentStore, mut form: Multipart) -> Result<Upload> {
    let (mut id, mut file_name, mut file) = (None, None, None);
    while let Some(mut field) = read_next(&mut form).await? {
        match field.name() {
            Some("id") if id.is_none() => id = Some(read_text(&mut field, "id").await?),
            Some("fileName") if file_name.is_none() => {
                file_name = Some(read_text(&mut field, "fileName").await?);
            }
            Some("file") if file.is_none() => {
                // A `Field` panics if it is polled after its end.
                let mut field = field.fuse();
                let result = receive_file(store, &mut field).await;
                if result
                    .as_ref()
                    .is_err_and(|error| error.code() != ErrorCode::ValidationFailed)
                {
                    discard_remainder(&mut field).await;
                }
                file = Some(result?);
            }
            Some("file") => return Err(Error::invalid_field("file", FieldErrorCode::TooMany)),
            _ => return Err(ErrorCode::ValidationFailed.into()),
        }
    }

    let file = file.ok_or_else(|| Error::invalid_field("file", FieldErrorCode::Required))?;
    let id = id.ok_or_else(|| Error::invalid_field("id", FieldErrorCode::Required))?;
    Ok(Upload {
        attachment: StoredAttachment {
            id: Uuid::parse_str(&id)
                .map_err(|_| Error::invalid_field("id", FieldErrorCode::Invalid))?,
            file_name: sanitize_file_name(&file_name.unwrap_or(file.part_file_name)),
            content_type: file.content_type.to_owned(),
            size_bytes: file.size_bytes as i64,
            sha256: file.sha256,
        },
        file: file.path,
    })
}

async fn receive_file(store: &AttachmentStore, field: &mut Fuse<Field>) -> Result<ReceivedFile> {
    let (file, path) = store.create_temporary_file().await?.into_parts();
    let mut writer = BufWriter::with_capacity(WRITE_BUFFER_BYTES, tokio::fs::File::from(file));
    let mut hasher = Sha256::new();
    let mut signature = Vec::new();
    let mut size_bytes = 0;

    while let Some(chunk) = read_next(field).await? {
        size_bytes += chunk.len() as u64;
        if size_bytes > MAX_ATTACHMENT_BYTES {
            return Err(ErrorCode::FileTooLarge.into());
        }
        signature.extend(chunk.iter().take(SIGNATURE_LENGTH - signature.len()));
        hasher.update(&chunk);
        writer.write_all(&chunk).await?;
    }
    let content_type = detect_content_type(&signature).ok_or(ErrorCode::FileTypeUnsupported)?;
    writer.flush().await?;
    writer.get_ref().sync_all().await?;

    let disposition = field.get_ref().content_disposition();
    Ok(ReceivedFile {
        path,
        part_file_name: disposition
            .and_then(|header| header.get_filename())
            .unwrap_or_default()
            .to_owned(),
        content_type,
        size_bytes,
        sha256: hex::encode(hasher.finalize()),
    })
}

/// Reads a bounded remainder of a refused file, because a client that is cut off while sending
/// reports a network error instead of the refusal.
async fn discard_remainder(field: &mut Fuse<Field>) {
    let mut discarded_bytes = 0;
    while discarded_bytes <= MAX_ATTACHMENT_BYTES
        && let Ok(Some(chunk)) = read_next(field).await
    {
        discarded_bytes += chunk.len() as u64;
    }
}

async fn read_text(field: &mut Field, name: &str) -> Result<String> {
    let mut bytes = Vec::new();
    while let Some(chunk) = read_next(field).await? {
        if bytes.len() + chunk.len() > MAX_TEXT_FIELD_BYTES {
            return Err(Error::invalid_field(name, FieldErrorCode::TooLong));
        }
        bytes.extend_from_slice(&chunk);
    }
    String::from_utf8(bytes).map_err(|_| Error::invalid_field(name, FieldErrorCode::Invalid))
}

/// A malformed or interrupted body is a validation failure.
async fn read_next<T>(
    stream: &mut (impl Stream<Item = Result<T, MultipartError>> + Unpin),
) -> Result<Option<T>> {
    let item = stream.try_next().await;
    item.map_err(|_| ErrorCode::ValidationFailed.into())
}
