//! The layout of attachments on disk.

use std::io::{self, ErrorKind};
use std::path::{Path, PathBuf};

use tempfile::{NamedTempFile, TempPath};
use uuid::Uuid;

use crate::blocking::{BlockingQueue, run_blocking};
use crate::error::{ErrorCode, Result};
use crate::file_system::{create_private_directory, sync_parent_directories};

const ATTACHMENT_DIRECTORY_NAME: &str = "attachments";
const TEMPORARY_DIRECTORY_NAME: &str = "uploads";
const THUMBNAIL_EXTENSION: &str = "thumbnail";

/// A file never changes once it is stored.
pub struct AttachmentStore {
    data_directory: PathBuf,
    min_free_bytes: u64,
    pub(super) root_directory: PathBuf,
    /// On the same volume as `root_directory`, so that a finished file moves by a rename.
    pub(super) temporary_directory: PathBuf,
    pub(super) thumbnail_queue: BlockingQueue,
}

impl AttachmentStore {
    pub fn open(data_directory: &Path, min_free_bytes: u64) -> io::Result<Self> {
        let store = Self {
            data_directory: data_directory.to_owned(),
            min_free_bytes,
            root_directory: data_directory.join(ATTACHMENT_DIRECTORY_NAME),
            temporary_directory: data_directory.join(TEMPORARY_DIRECTORY_NAME),
            thumbnail_queue: BlockingQueue::default(),
        };
        create_private_directory(&store.root_directory)?;
        create_private_directory(&store.temporary_directory)?;
        Ok(store)
    }

    pub fn get_file_path(&self, agreement_id: Uuid, attachment_id: Uuid) -> PathBuf {
        self.data_directory
            .join(build_relative_path(agreement_id, attachment_id))
    }

    pub(super) fn get_thumbnail_path(&self, agreement_id: Uuid, attachment_id: Uuid) -> PathBuf {
        self.get_file_path(agreement_id, attachment_id)
            .with_extension(THUMBNAIL_EXTENSION)
    }

    pub(super) fn get_directory(&self, agreement_id: Uuid) -> PathBuf {
        self.root_directory.join(agreement_id.to_string())
    }

    /// Fails with `disk_full` while the volume has less than `min_free_bytes` free.
    pub(super) async fn create_temporary_file(&self) -> Result<NamedTempFile> {
        let (directory, min_free_bytes) = (self.temporary_directory.clone(), self.min_free_bytes);
        run_blocking(move || {
            if fs4::available_space(&directory)? < min_free_bytes {
                return Err(ErrorCode::DiskFull.into());
            }
            Ok(NamedTempFile::new_in(directory)?)
        })
        .await
    }
}

/// The path of an attachment within a data directory.
pub fn build_relative_path(agreement_id: Uuid, attachment_id: Uuid) -> PathBuf {
    format!("{ATTACHMENT_DIRECTORY_NAME}/{agreement_id}/{attachment_id}").into()
}

/// Moves a synced file to `path`, and syncs the directories that name it.
pub(super) fn persist_file(file: TempPath, path: &Path) -> io::Result<()> {
    create_private_directory(path.parent().ok_or(ErrorKind::InvalidInput)?)?;
    file.persist(path)?;
    sync_parent_directories(path)
}
