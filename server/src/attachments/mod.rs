//! Photos and PDFs of an agreement: upload, storage, download and cleanup.

mod cleanup;
mod model;

pub use cleanup::delete_agreement_files;
pub use model::{Attachment, AttachmentKind, StoredAttachment};
