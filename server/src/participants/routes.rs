use actix_web::web::{Data, Json, Path, Query};
use actix_web::{HttpResponse, get, post};
use serde::Deserialize;
use utoipa::ToSchema;

use super::codes::{self, LinkCodeRequest};
use super::responses::{self, Receipt, ResponseRequest};
use super::views::log_signed_in_view;
use crate::agreements::{Agreement, AgreementQuery, Credential, authorize};
use crate::auth::{AuthenticatedUser, ClientAddress, OptionalUser};
use crate::error::Result;
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RecoverReceiptRequest {
    email: String,
    verification_code: String,
}

/// Reads the current version through its link. With a party's session it holds all that they may see.
#[utoipa::path(params(("shareToken" = String, Path), AgreementQuery), responses((status = OK, body = Agreement)), security((), ("session" = [])))]
#[get("/links/{shareToken}")]
pub async fn get_link(
    state: Data<AppState>,
    credential: Credential,
    query: Query<AgreementQuery>,
) -> Result<Json<Agreement>> {
    let access = authorize(&state, &credential).await?;
    Ok(Json(access.build_view_paying(&state, query.paying_minor)?))
}

/// Logs that the signed-in user has seen the current version.
#[utoipa::path(responses((status = NO_CONTENT)), security(("session" = [])))]
#[post("/links/{shareToken}/views")]
pub async fn create_link_view(
    state: Data<AppState>,
    user: AuthenticatedUser,
    share_token: Path<String>,
) -> Result<HttpResponse> {
    log_signed_in_view(&state, &share_token, &user).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Emails a verification code for this agreement.
#[utoipa::path(responses((status = NO_CONTENT)))]
#[post("/links/{shareToken}/code")]
pub async fn request_link_code(
    state: Data<AppState>,
    client_address: ClientAddress,
    share_token: Path<String>,
    request: Json<LinkCodeRequest>,
) -> Result<HttpResponse> {
    codes::request_link_code(&state, &share_token, &request, client_address).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Confirms or declines the current version, with a verification code or a session.
#[utoipa::path(responses((status = OK, body = Receipt)), security((), ("session" = [])))]
#[post("/links/{shareToken}/response")]
pub async fn submit_response(
    state: Data<AppState>,
    OptionalUser(user): OptionalUser,
    share_token: Path<String>,
    Json(request): Json<ResponseRequest>,
) -> Result<Json<Receipt>> {
    Ok(Json(
        responses::submit_response(&state, &share_token, user, request).await?,
    ))
}

/// Returns the receipt of someone who has already responded.
#[utoipa::path(responses((status = OK, body = Receipt)))]
#[post("/links/{shareToken}/receipt")]
pub async fn recover_receipt(
    state: Data<AppState>,
    share_token: Path<String>,
    request: Json<RecoverReceiptRequest>,
) -> Result<Json<Receipt>> {
    Ok(Json(
        codes::recover_receipt(
            &state,
            &share_token,
            &request.email,
            &request.verification_code,
        )
        .await?,
    ))
}
