//! Removal of files that no draft or version names.

use std::io::ErrorKind;

use uuid::Uuid;

use crate::error::Result;
use crate::state::AppState;

/// Deletes the files of a deleted agreement. Call it after the deletion has committed.
pub async fn delete_agreement_files(state: &AppState, agreement_id: Uuid) -> Result<()> {
    let directory = state
        .config
        .data_directory
        .join("attachments")
        .join(agreement_id.to_string());
    match tokio::fs::remove_dir_all(directory).await {
        Err(error) if error.kind() != ErrorKind::NotFound => Err(error.into()),
        _ => Ok(()),
    }
}
