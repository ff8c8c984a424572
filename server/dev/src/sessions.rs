use actix_web::{post, web};
use consta_server::auth::SignInResponse;
use consta_server::error::Result;
use consta_server::state::AppState;
use consta_test_support::create_session;
use serde::Deserialize;

pub fn configure(config: &mut web::ServiceConfig) {
    config.service(sign_in_without_code);
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct SessionRequest {
    email: String,
    display_name: Option<String>,
}

#[post("/dev/sessions")]
async fn sign_in_without_code(
    state: web::Data<AppState>,
    web::Json(body): web::Json<SessionRequest>,
) -> Result<web::Json<SignInResponse>> {
    Ok(web::Json(
        create_session(&state, &body.email, body.display_name).await?,
    ))
}
