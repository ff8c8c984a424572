//! Tells anyone whether this server issued exactly the PDF that they upload.

use std::io::SeekFrom;

use actix_multipart::Multipart;
use actix_web::{HttpResponse, web};
use askama::Template;
use futures_util::TryStreamExt;
use tokio::fs::File;
use tokio::io::{AsyncReadExt, AsyncSeekExt, AsyncWriteExt};
use tokio::sync::Semaphore;

use super::feedback::Feedback;
use super::{Page, get_or_head};
use crate::error::{Error, ErrorCode, FieldErrorCode, Result};
use crate::exports::{VerifiedRecord, verify_record_pdf};
use crate::limits::MAX_ATTACHMENT_BYTES;
use crate::state::AppState;

/// Bounds the uploads that are in memory at once, since anyone may send them. The rest stay on disk.
static VERIFICATION_PERMITS: Semaphore = Semaphore::const_new(2);

enum Outcome {
    NotChecked,
    NotIssued,
    Issued(VerifiedRecord),
}

#[derive(Template)]
#[template(path = "pages/verify_record.html")]
struct VerifyRecordPage<'a> {
    page: &'a Page,
    outcome: Outcome,
    feedback: Feedback,
}

pub fn configure(config: &mut web::ServiceConfig) {
    config.service(
        web::resource("/verify-record")
            .route(get_or_head().to(show_form))
            .post(submit_file),
    );
}

async fn show_form(page: Page) -> Result<HttpResponse> {
    render_outcome(&page, Outcome::NotChecked, Feedback::default())
}

async fn submit_file(page: Page, multipart: Multipart) -> Result<HttpResponse> {
    match verify_upload(page.state(), multipart).await {
        Ok(outcome) => render_outcome(&page, outcome, Feedback::default()),
        Err(error) => render_outcome(&page, Outcome::NotChecked, Feedback::from_error(error)?),
    }
}

fn render_outcome(page: &Page, outcome: Outcome, feedback: Feedback) -> Result<HttpResponse> {
    page.render_with_status(
        feedback.status(),
        &VerifyRecordPage {
            page,
            outcome,
            feedback,
        },
    )
}

async fn verify_upload(state: &AppState, multipart: Multipart) -> Result<Outcome> {
    let mut file = receive_file(state, multipart).await?;
    let _permit = VERIFICATION_PERMITS
        .acquire()
        .await
        .map_err(anyhow::Error::from)?;
    let mut content = Vec::new();
    file.seek(SeekFrom::Start(0)).await?;
    file.read_to_end(&mut content).await?;
    if content.is_empty() {
        return Err(build_missing_file_error());
    }
    if !infer::archive::is_pdf(&content) {
        return Err(ErrorCode::FileTypeUnsupported.into());
    }
    let record = verify_record_pdf(state, content).await?;
    Ok(record.map_or(Outcome::NotIssued, Outcome::Issued))
}

/// Writes the form's first part to a file without a name, which disappears when it is closed.
async fn receive_file(state: &AppState, mut multipart: Multipart) -> Result<File> {
    let part = multipart.try_next().await.ok().flatten();
    let mut part = part.ok_or_else(build_missing_file_error)?;
    let mut file = File::from_std(tempfile::tempfile_in(&state.config.data_directory)?);
    let mut size_bytes = 0;
    while let Some(chunk) = part
        .try_next()
        .await
        .map_err(|_| build_missing_file_error())?
    {
        size_bytes += chunk.len() as u64;
        if size_bytes > MAX_ATTACHMENT_BYTES {
            return Err(ErrorCode::FileTooLarge.into());
        }
        file.write_all(&chunk).await?;
    }
    file.flush().await?;
    Ok(file)
}

fn build_missing_file_error() -> Error {
    Error::invalid_field("file", FieldErrorCode::Required)
}
