use actix_web::http::header::DispositionType;
use actix_web::web::{Data, Query};
use actix_web::{HttpResponse, route};
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;

use super::archive::stream_archive;
use super::archive_contents::{add_account, add_attachments, add_record};
use super::issue::{IssuedRecord, Locale, issue_record_pdf};
use super::signed_record::PUBLIC_KEY_CONTENT_TYPE;
use crate::accounts::{User, load_user};
use crate::agreements::{Access, Credential, authorize};
use crate::auth::AuthenticatedUser;
use crate::error::Result;
use crate::file_name::build_content_disposition;
use crate::language::Language;
use crate::openapi::Binary;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(download_record_pdf)
        .service(download_receipt_pdf)
        .service(download_record_archive)
        .service(download_receipt_archive)
        .service(export_account)
        .service(get_signing_key);
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct LocaleQuery {
    /// Defaults to the reader's stored language.
    language: Option<Language>,
    /// An IANA name. The reader's stored zone replaces an absent or unknown one.
    time_zone: Option<String>,
}

impl LocaleQuery {
    fn resolve(&self, reader: &User) -> Locale {
        let mut zone_names = self.time_zone.iter().chain([&reader.time_zone]);
        Locale {
            language: self.language.unwrap_or(reader.resolved_language),
            time_zone: zone_names
                .find_map(|name| name.parse().ok())
                .unwrap_or_default(),
        }
    }
}

/// Issues the sealed PDF of a finalized agreement, with the signed record inside it.
#[utoipa::path(
    get,
    tag = "exports",
    params(("id" = Uuid, Path), LocaleQuery),
    responses((status = OK, description = "The PDF", body = Binary, content_type = "application/pdf")),
    security(("session" = []), ("receipt" = []))
)]
#[route("/agreements/{id}/record.pdf", method = "GET", method = "HEAD")]
async fn download_record_pdf(
    state: Data<AppState>,
    credential: Credential,
    query: Query<LocaleQuery>,
) -> Result<HttpResponse> {
    send_pdf(&state, &credential, &query).await
}

#[utoipa::path(
    get,
    tag = "exports",
    params(("receiptToken" = String, Path), LocaleQuery),
    responses((status = OK, description = "The PDF", body = Binary, content_type = "application/pdf"))
)]
#[route("/receipts/{receiptToken}/record.pdf", method = "GET", method = "HEAD")]
async fn download_receipt_pdf(
    state: Data<AppState>,
    credential: Credential,
    query: Query<LocaleQuery>,
) -> Result<HttpResponse> {
    send_pdf(&state, &credential, &query).await
}

/// Streams the PDF, the signed record with its signature and key, the snapshots and the attachments.
#[utoipa::path(
    get,
    tag = "exports",
    params(("id" = Uuid, Path), LocaleQuery),
    responses((status = OK, description = "The archive", body = Binary, content_type = "application/zip")),
    security(("session" = []), ("receipt" = []))
)]
#[route("/agreements/{id}/record.zip", method = "GET", method = "HEAD")]
async fn download_record_archive(
    state: Data<AppState>,
    credential: Credential,
    query: Query<LocaleQuery>,
) -> Result<HttpResponse> {
    send_record_archive(state, &credential, &query).await
}

#[utoipa::path(
    get,
    tag = "exports",
    params(("receiptToken" = String, Path), LocaleQuery),
    responses((status = OK, description = "The archive", body = Binary, content_type = "application/zip"))
)]
#[route("/receipts/{receiptToken}/record.zip", method = "GET", method = "HEAD")]
async fn download_receipt_archive(
    state: Data<AppState>,
    credential: Credential,
    query: Query<LocaleQuery>,
) -> Result<HttpResponse> {
    send_record_archive(state, &credential, &query).await
}

/// Streams the profile, every draft, and every record that the user is a party to.
#[utoipa::path(
    get,
    tag = "exports",
    params(LocaleQuery),
    responses((status = OK, description = "The archive", body = Binary, content_type = "application/zip")),
    security(("session" = []))
)]
#[route("/me/export", method = "GET", method = "HEAD")]
async fn export_account(
    state: Data<AppState>,
    user: AuthenticatedUser,
    query: Query<LocaleQuery>,
) -> Result<HttpResponse> {
    let user = load_user(&mut *state.database.acquire_reader().await?, user.id).await?;
    let locale = query.resolve(&user);
    let now = state.clock.now();
    let file_name = format!(
        "consta-{}.zip",
        now.with_timezone(&locale.time_zone).date_naive()
    );
    Ok(stream_archive(&file_name, now, async move |archive| {
        add_account(archive, &state, &user, locale).await
    }))
}

/// The Ed25519 public key that checks this server's records.
#[utoipa::path(
    get,
    tag = "exports",
    responses((status = OK, description = "The key", body = String, content_type = "application/x-pem-file"))
)]
#[route("/.well-known/consta-signing-key.pem", method = "GET", method = "HEAD")]
async fn get_signing_key(state: Data<AppState>) -> HttpResponse {
    HttpResponse::Ok()
        .content_type(PUBLIC_KEY_CONTENT_TYPE)
        .body(state.record_signer.public_key_pem().to_owned())
}

async fn send_pdf(
    state: &AppState,
    credential: &Credential,
    query: &LocaleQuery,
) -> Result<HttpResponse> {
    let (access, locale) = authorize_reader(state, credential, query).await?;
    let pdf = issue_record_pdf(state, &access, locale.language, locale.time_zone).await?;
    Ok(HttpResponse::Ok()
        .content_type("application/pdf")
        // A viewer's own "save" may rewrite the file, which would break its seal.
        .insert_header(build_content_disposition(
            DispositionType::Attachment,
            &pdf.file_name,
        ))
        .body(pdf.bytes))
}

async fn send_record_archive(
    state: Data<AppState>,
    credential: &Credential,
    query: &LocaleQuery,
) -> Result<HttpResponse> {
    let (access, locale) = authorize_reader(&state, credential, query).await?;
    let record = IssuedRecord::new(&state, &access)?;
    Ok(stream_archive(
        &record.build_file_name("zip"),
        record.issued_at,
        async move |archive| {
            add_record(archive, &state, &record, locale, "").await?;
            add_attachments(archive, &state, &access, "").await
        },
    ))
}

async fn authorize_reader(
    state: &AppState,
    credential: &Credential,
    query: &LocaleQuery,
) -> Result<(Access, Locale)> {
    let access = authorize(state, credential).await?;
    let user_id = access.get_user_id()?;
    let locale =
        query.resolve(&load_user(&mut *state.database.acquire_reader().await?, user_id).await?);
    Ok((access, locale))
}
