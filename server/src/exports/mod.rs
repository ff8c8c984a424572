//! Records that outlive the server: the PDF, the signed JSON, their verification, and archives.
//! The formats are specified in `docs/record-format.md`.

mod archive;
mod archive_contents;
mod issue;
mod pdf;
mod record_document;
mod routes;
mod seal;
mod signed_record;
mod signing;
mod verification;

pub use issue::{RecordPdf, issue_record_pdf};
pub use routes::configure;
pub use signing::RecordSigner;
pub use verification::{VerifiedRecord, verify_record_pdf};
