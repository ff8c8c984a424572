//! Photos and PDFs of an agreement: upload, storage, download and cleanup.

mod cleanup;
mod download;
mod file_type;
mod model;
mod receive;
mod repository;
mod routes;
mod store;
mod thumbnail;

pub use cleanup::{CLEANUP_INTERVAL, delete_orphaned_files, delete_unreferenced_files};
pub use file_type::ensure_extension;
pub use model::{Attachment, AttachmentKind, StoredAttachment};
pub use routes::configure;
pub use store::{AttachmentStore, build_relative_path};
