use actix_files::NamedFile;
use actix_web::http::header::{self, DispositionType, HeaderValue};
use actix_web::{HttpRequest, HttpResponse};
use anyhow::Context;
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::file_type::ensure_extension;
use super::thumbnail::prepare_thumbnail;
use super::{AttachmentKind, AttachmentStore, StoredAttachment};
use crate::blocking::run_blocking;
use crate::error::Result;
use crate::file_name::build_content_disposition;

const THUMBNAIL_CONTENT_TYPE: &str = "image/jpeg";
/// Browsers' built-in viewers need the file itself and inline styles, and `sandbox` disables them.
const CONTENT_SECURITY_POLICY: &str = "default-src 'none'; img-src 'self'; object-src 'self'; \
    style-src 'unsafe-inline'; frame-ancestors 'none'";
/// Each reuse is revalidated, so that a replaced link stops showing its files.
const CACHE_CONTROL: &str = "private, no-cache";

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct DownloadQuery {
    /// A PDF, or an image that cannot be decoded, is sent whole in any case.
    #[serde(default)]
    #[param(inline)]
    size: DownloadSize,
}

#[derive(Default, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
enum DownloadSize {
    #[default]
    Original,
    Thumbnail,
}

/// Answers with the file, honoring range and conditional headers. The caller has checked access.
pub async fn send_attachment(
    store: &AttachmentStore,
    request: &HttpRequest,
    agreement_id: Uuid,
    attachment: &StoredAttachment,
    query: &DownloadQuery,
) -> Result<HttpResponse> {
    let mut path = store.get_file_path(agreement_id, attachment.id);
    let mut content_type = attachment.content_type.as_str();
    if query.size == DownloadSize::Thumbnail
        && attachment.kind() == AttachmentKind::Image
        && let Some(thumbnail_path) = prepare_thumbnail(store, agreement_id, attachment.id).await?
    {
        (path, content_type) = (thumbnail_path, THUMBNAIL_CONTENT_TYPE);
    }

    let file_name = ensure_extension(&attachment.file_name, content_type);
    let mut response = run_blocking(|| Ok(NamedFile::open(path)?))
        .await?
        .set_content_type(
            content_type
                .parse()
                .context("invalid stored content_type")?,
        )
        .set_content_disposition(build_content_disposition(
            DispositionType::Inline,
            &file_name,
        ))
        .into_response(request);
    for (name, value) in [
        (header::CONTENT_SECURITY_POLICY, CONTENT_SECURITY_POLICY),
        (header::CACHE_CONTROL, CACHE_CONTROL),
    ] {
        response
            .headers_mut()
            .insert(name, HeaderValue::from_static(value));
    }
    Ok(response)
}
