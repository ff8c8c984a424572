//! Records that outlive the server: the PDF, the signed JSON, their verification, and archives.
//! The formats are specified in `docs/record-format.md`.

pub mod pdf;
pub mod seal;
mod signing;
mod verification;

pub use signing::RecordSigner;
pub use verification::{VerifiedRecord, verify_record_pdf};
