//! Photos and PDFs of an agreement: upload, storage, download and cleanup.

mod model;

pub use model::{Attachment, AttachmentKind, StoredAttachment};
