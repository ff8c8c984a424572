use std::sync::Arc;

use chrono::{DateTime, Utc};
use chrono_tz::Tz;

use super::pdf::render_pdf;
use super::record_document::build_document;
use super::seal::{Seal, append_seal};
use super::signed_record::build_proof_files;
use crate::agreements::{Access, Agreement, Participant, Snapshot, VersionSummary};
use crate::error::Result;
use crate::file_name::sanitize_file_name;
use crate::language::Language;
use crate::state::AppState;

const MAX_TITLE_LENGTH_IN_FILE_NAME: usize = 40;

pub struct RecordPdf {
    pub file_name: String,
    pub bytes: Vec<u8>,
}

/// Renders and seals the record as the party of `access` may read it. Nothing is stored.
pub async fn issue_record_pdf(
    state: &AppState,
    access: &Access,
    language: Language,
    time_zone: Tz,
) -> Result<RecordPdf> {
    let record = IssuedRecord::new(state, access)?;
    Ok(RecordPdf {
        file_name: record.build_file_name("pdf"),
        bytes: record
            .render(
                state,
                Locale {
                    language,
                    time_zone,
                },
            )
            .await?,
    })
}

#[derive(Clone, Copy)]
pub struct Locale {
    pub language: Language,
    pub time_zone: Tz,
}

/// What one party may read of a finalized agreement, at one moment.
pub struct IssuedRecord {
    pub agreement: Agreement,
    /// Oldest first, and never empty.
    pub versions: Vec<IssuedVersion>,
    pub issued_at: DateTime<Utc>,
    pub issuer_url: String,
}

pub struct IssuedVersion {
    pub summary: VersionSummary,
    pub snapshot: String,
    pub terms: Snapshot,
    pub participants: Vec<Participant>,
}

impl IssuedRecord {
    pub fn new(state: &AppState, access: &Access) -> Result<Arc<Self>> {
        access.require_party()?;
        access.record.get_current_version()?;
        let agreement = access.build_view(state)?;
        let build_version = |summary: &VersionSummary| {
            let version = access.get_readable_version(summary.version)?;
            Ok(IssuedVersion {
                summary: summary.clone(),
                snapshot: version.snapshot.clone(),
                terms: version.terms.clone(),
                participants: access.build_participants(version),
            })
        };
        Ok(Arc::new(Self {
            versions: agreement
                .versions
                .iter()
                .map(build_version)
                .collect::<Result<_>>()?,
            agreement,
            issued_at: state.clock.now(),
            issuer_url: state.config.build_url(""),
        }))
    }

    pub fn build_file_name(&self, extension: &str) -> String {
        let title = shorten_title(&self.agreement.title);
        format!("Consta - {title} - v{}.{extension}", self.agreement.version)
    }

    pub async fn render(self: &Arc<Self>, state: &AppState, locale: Locale) -> Result<Vec<u8>> {
        let (record, signer) = (self.clone(), state.record_signer.clone());
        let render_and_seal = move || {
            let pdf = render_pdf(
                &build_document(&record, locale),
                &build_proof_files(&signer, &record),
            )?;
            let seal = Seal {
                agreement_id: record.agreement.id,
                version: record.agreement.version,
                issued_at: record.issued_at,
            };
            Ok(append_seal(&signer, pdf, &seal)?)
        };
        state.pdf_queue.run(render_and_seal).await
    }
}

pub fn shorten_title(title: &str) -> String {
    sanitize_file_name(
        &title
            .chars()
            .take(MAX_TITLE_LENGTH_IN_FILE_NAME)
            .collect::<String>(),
    )
}
