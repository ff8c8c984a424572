use actix_web::{HttpRequest, HttpResponse, post, web};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use super::ClientAddress;
use super::codes::{CodeScope, send_code, verify_code};
use super::extractors::parse_bearer_token;
use super::sessions::{NewSession, revoke_session};
use crate::accounts::{EmailAddress, User, load_user, upsert_user};
use crate::error::Result;
use crate::language::Language;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(request_sign_in_code)
        .service(sign_in)
        .service(sign_out);
}

#[derive(Deserialize, ToSchema)]
struct SignInCodeRequest {
    email: String,
    #[serde(default)]
    language: Language,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SignInRequest {
    email: String,
    verification_code: String,
    /// The language that the app shows.
    language: Option<Language>,
    /// The device's IANA time zone. An unknown name is ignored.
    time_zone: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignInResponse {
    pub session_token: String,
    pub user: User,
}

#[utoipa::path(tag = "auth", responses((status = 204, description = "The code was emailed")))]
#[post("/auth/code")]
async fn request_sign_in_code(
    state: web::Data<AppState>,
    client_address: ClientAddress,
    body: web::Json<SignInCodeRequest>,
) -> Result<HttpResponse> {
    let email = EmailAddress::parse_field("email", &body.email)?;
    send_code(
        &state,
        &email,
        CodeScope::SignIn,
        body.language,
        client_address,
    )
    .await?;
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(
    tag = "auth",
    responses((status = 200, description = "A new session", body = SignInResponse))
)]
#[post("/auth/verify")]
async fn sign_in(
    state: web::Data<AppState>,
    body: web::Json<SignInRequest>,
) -> Result<web::Json<SignInResponse>> {
    let email = EmailAddress::parse_field("email", &body.email)?;
    let time_zone = body.time_zone.as_ref().and_then(|name| name.parse().ok());
    let code = verify_code(&state, &email, CodeScope::SignIn, &body.verification_code).await?;
    let language = body.language.unwrap_or(code.language);
    let session = NewSession::generate()?;
    let response = state
        .database
        .run_write_transaction(async move |transaction| {
            code.consume(transaction, "sign_in").await?;
            let user_id = upsert_user(transaction, &email, Some(language), time_zone).await?;
            Ok(SignInResponse {
                session_token: session.insert(transaction, user_id).await?,
                user: load_user(&mut transaction.connection, user_id).await?,
            })
        })
        .await?;
    Ok(web::Json(response))
}

#[utoipa::path(
    tag = "auth",
    security(("session" = [])),
    responses((status = 204, description = "The session was revoked"))
)]
#[post("/auth/sign-out")]
async fn sign_out(state: web::Data<AppState>, request: HttpRequest) -> Result<HttpResponse> {
    revoke_session(&state, parse_bearer_token(&request)?).await?;
    Ok(HttpResponse::NoContent().finish())
}
