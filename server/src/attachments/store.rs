//! The layout of attachments on disk.

use std::fs::{self, File};
use std::io::{self, ErrorKind};
use std::path::{Path, PathBuf};

use tempfile::{NamedTempFile, TempPath};
use uuid::Uuid;

use crate::blocking::{BlockingQueue, run_blocking};
use crate::error::{ErrorCode, Result};
use crate::keys::create_private_directory;

pub const ATTACHMENT_DIRECTORY_NAME: &str = "attachments";
const TEMPORARY_DIRECTORY_NAME: &str = "uploads";
const THUMBNAIL_EXTENSION: &str = "thumbnail";

/// Files are at `attachments/{agreement_id}/{attachment_id}`, and never change once there.
pub struct AttachmentStore {
    pub(super) root_directory: PathBuf,
    /// On the same volume as `root_directory`, so that a finished file moves by a rename.
    pub(super) temporary_directory: PathBuf,
    pub(super) thumbnail_queue: BlockingQueue,
}

impl AttachmentStore {
    pub fn open(data_directory: &Path) -> io::Result<Self> {
        let store = Self {
            root_directory: data_directory.join(ATTACHMENT_DIRECTORY_NAME),
            temporary_directory: data_directory.join(TEMPORARY_DIRECTORY_NAME),
            thumbnail_queue: BlockingQueue::default(),
        };
        create_private_directory(&store.root_directory)?;
        create_private_directory(&store.temporary_directory)?;
        Ok(store)
    }

    pub fn get_file_path(&self, agreement_id: Uuid, attachment_id: Uuid) -> PathBuf {
        self.get_directory(agreement_id)
            .join(attachment_id.to_string())
    }

    pub(super) fn get_thumbnail_path(&self, agreement_id: Uuid, attachment_id: Uuid) -> PathBuf {
        self.get_file_path(agreement_id, attachment_id)
            .with_extension(THUMBNAIL_EXTENSION)
    }

    pub(super) fn get_directory(&self, agreement_id: Uuid) -> PathBuf {
        self.root_directory.join(agreement_id.to_string())
    }

    /// Fails with `disk_full` while the volume has less than `reserve_bytes` free.
    pub(super) async fn create_temporary_file(&self, reserve_bytes: u64) -> Result<NamedTempFile> {
        let directory = self.temporary_directory.clone();
        run_blocking(move || {
            if fs4::available_space(&directory)? < reserve_bytes {
                return Err(ErrorCode::DiskFull.into());
            }
            Ok(NamedTempFile::new_in(directory)?)
        })
        .await
    }
}

/// Moves a synced file to `path`, and syncs the directories that name it.
pub(super) fn persist_file(file: TempPath, path: &Path) -> io::Result<()> {
    let directory = path.parent().ok_or(ErrorKind::InvalidInput)?;
    fs::create_dir_all(directory)?;
    file.persist(path)?;
    directory
        .ancestors()
        .take(2)
        .try_for_each(|ancestor| File::open(ancestor)?.sync_all())
}

pub(super) fn ignore_not_found(result: io::Result<()>) -> io::Result<()> {
    match result {
        Err(error) if error.kind() == ErrorKind::NotFound => Ok(()),
        other => other,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[tokio::test]
    async fn no_file_is_created_below_the_disk_reserve() {
        let directory = tempfile::tempdir().unwrap();
        let store = AttachmentStore::open(directory.path()).unwrap();

        let error = store.create_temporary_file(u64::MAX).await.unwrap_err();

        assert_eq!(error.code(), ErrorCode::DiskFull);
    }
}
