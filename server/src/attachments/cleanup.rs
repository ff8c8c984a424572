//! Removal of files that no draft or version names.

use std::path::{Path, PathBuf};
use std::time::Duration;
use std::{fs, io};

use chrono::TimeDelta;
use uuid::Uuid;

use super::StoredAttachment;
use super::repository::load_attachments;
use crate::blocking::run_blocking;
use crate::database::WriteTransaction;
use crate::error::Result;
use crate::state::AppState;

pub const CLEANUP_INTERVAL: Duration = Duration::from_secs(12 * 60 * 60);
const UNREFERENCED_RETENTION: TimeDelta = TimeDelta::weeks(1);
const MAX_TEMPORARY_FILE_AGE: Duration = Duration::from_secs(60 * 60);
/// Keeps each transaction short, since other writes wait for it.
const BATCH_ROW_COUNT: i64 = 500;

/// Deletes attachments that nothing has named for a week, and files that a crash left behind.
pub async fn delete_unreferenced_files(state: &AppState) -> Result<()> {
    let last_row_id = sqlx::query_scalar!("SELECT ifnull(max(rowid), 0) FROM attachments")
        .fetch_one(&mut *state.database.acquire_reader().await?)
        .await?;
    for first_row_id in (1..=last_row_id).step_by(BATCH_ROW_COUNT as usize) {
        state
            .database
            .run_write_transaction(async move |transaction| {
                expire_rows(transaction, first_row_id).await
            })
            .await?;
    }

    let store = &state.attachment_store;
    let mut directories = tokio::fs::read_dir(&store.root_directory).await?;
    while !state.shutdown.is_cancelled()
        && let Some(entry) = directories.next_entry().await?
    {
        if let Some(agreement_id) = parse_id(&entry.path()) {
            delete_orphaned_files(state, agreement_id).await?;
        }
    }

    let directory = store.temporary_directory.clone();
    run_blocking(move || Ok(delete_stale_files(&directory)?)).await
}

async fn expire_rows(transaction: &mut WriteTransaction, first_row_id: i64) -> Result<()> {
    let last_row_id = first_row_id + BATCH_ROW_COUNT - 1;
    let cutoff = transaction.now - UNREFERENCED_RETENTION;
    sqlx::query!(
        "UPDATE attachments SET referenced_at = ?
         WHERE rowid BETWEEN ? AND ? AND id IN (
             SELECT unhex(item.value ->> 'id', '-')
             FROM versions, json_each(versions.attachments) AS item
             WHERE versions.agreement_id = attachments.agreement_id
             UNION ALL
             SELECT unhex(item.value, '-')
             FROM agreements, json_each(agreements.draft_content, '$.attachmentIds') AS item
             WHERE agreements.id = attachments.agreement_id
         )",
        transaction.now,
        first_row_id,
        last_row_id,
    )
    .execute(&mut transaction.connection)
    .await?;
    sqlx::query!(
        "DELETE FROM attachments WHERE rowid BETWEEN ? AND ? AND referenced_at < ?",
        first_row_id,
        last_row_id,
        cutoff,
    )
    .execute(&mut transaction.connection)
    .await?;
    Ok(())
}

/// Deletes the agreement's files that have no row. Call it after a deletion of rows has committed.
pub async fn delete_orphaned_files(state: &AppState, agreement_id: Uuid) -> Result<()> {
    let directory = state.attachment_store.get_directory(agreement_id);
    let listed_directory = directory.clone();
    let mut paths = run_blocking(move || Ok(list_files(&listed_directory)?)).await?;
    let attachments =
        load_attachments(&mut *state.database.acquire_reader().await?, agreement_id).await?;
    paths.retain(|path| is_orphaned(path, &attachments));
    if paths.is_empty() {
        return Ok(());
    }
    // Checked again as the writer, because an upload's file appears before its row commits. That
    // check alone would not do: the writer also sees deletions of rows that may yet roll back.
    let delete_files = async move |transaction: &mut WriteTransaction| {
        let attachments = load_attachments(&mut transaction.connection, agreement_id).await?;
        for path in paths.iter().filter(|path| is_orphaned(path, &attachments)) {
            ignore_not_found(fs::remove_file(path))?;
        }
        // Fails, as intended, while the directory holds a file.
        let _ = fs::remove_dir(directory);
        Ok(())
    };
    state.database.run_write_transaction(delete_files).await
}

/// Whether `path` is the original or the thumbnail of none of `attachments`.
fn is_orphaned(path: &Path, attachments: &[StoredAttachment]) -> bool {
    parse_id(path).is_some_and(|id| attachments.iter().all(|attachment| attachment.id != id))
}

fn delete_stale_files(directory: &Path) -> io::Result<()> {
    for path in list_files(directory)? {
        // An upload in progress may finish and move its file at any moment.
        ignore_not_found(fs::metadata(&path).and_then(|metadata| {
            if metadata.modified()?.elapsed().unwrap_or_default() > MAX_TEMPORARY_FILE_AGE {
                fs::remove_file(&path)?;
            }
            Ok(())
        }))?;
    }
    Ok(())
}

fn list_files(directory: &Path) -> io::Result<Vec<PathBuf>> {
    match fs::read_dir(directory) {
        Err(error) if error.kind() == io::ErrorKind::NotFound => Ok(Vec::new()),
        entries => entries?.map(|entry| Ok(entry?.path())).collect(),
    }
}

fn parse_id(path: &Path) -> Option<Uuid> {
    path.file_stem()?.to_str()?.parse().ok()
}

fn ignore_not_found(result: io::Result<()>) -> io::Result<()> {
    match result {
        Err(error) if error.kind() == io::ErrorKind::NotFound => Ok(()),
        other => other,
    }
}
