use chrono::{DateTime, Utc};

use super::seal::read_seal;
use crate::blocking::run_blocking;
use crate::error::Result;
use crate::state::AppState;

/// All that anyone who holds an issued PDF may learn about it.
#[derive(Debug, PartialEq)]
pub struct VerifiedRecord {
    pub issued_at: DateTime<Utc>,
    /// The version that the PDF shows.
    pub version: i64,
    /// Whether a later version exists.
    pub is_revised: bool,
    pub is_cancelled: bool,
    /// Whether the server no longer holds the agreement, since every party deleted their account.
    pub is_deleted: bool,
}

/// Returns `None` unless this server issued exactly the file `pdf`.
pub async fn verify_record_pdf(state: &AppState, pdf: Vec<u8>) -> Result<Option<VerifiedRecord>> {
    let signer = state.record_signer.clone();
    let Some(seal) = run_blocking(move || Ok(read_seal(&signer, &pdf))).await? else {
        return Ok(None);
    };
    let agreement = sqlx::query!(
        "SELECT version, cancelled_at FROM agreements WHERE id = ? AND version > 0",
        seal.agreement_id,
    )
    .fetch_optional(&mut *state.database.acquire_reader().await?)
    .await?;
    Ok(Some(VerifiedRecord {
        issued_at: seal.issued_at,
        version: seal.version,
        is_revised: agreement
            .as_ref()
            .is_some_and(|row| row.version > seal.version),
        is_cancelled: agreement
            .as_ref()
            .is_some_and(|row| row.cancelled_at.is_some()),
        is_deleted: agreement.is_none(),
    }))
}
