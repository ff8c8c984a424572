use actix_web::{HttpResponse, delete, get, patch, web};
use utoipa_actix_web::service_config::ServiceConfig;

use super::{ProfileUpdate, User, deletion, load_user, update_user};
use crate::auth::AuthenticatedUser;
use crate::error::Result;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(delete_account)
        .service(get_profile)
        .service(update_profile);
}

#[utoipa::path(
    tag = "accounts",
    security(("session" = [])),
    responses((status = 200, description = "The signed-in user", body = User))
)]
#[get("/me")]
async fn get_profile(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
) -> Result<web::Json<User>> {
    Ok(web::Json(
        load_user(&mut *state.database.acquire_reader().await?, user.id).await?,
    ))
}

#[utoipa::path(
    tag = "accounts",
    security(("session" = [])),
    responses((status = 200, description = "The updated user", body = User))
)]
#[patch("/me")]
async fn update_profile(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    body: web::Json<ProfileUpdate>,
) -> Result<web::Json<User>> {
    let user = state
        .database
        .run_write_transaction(async move |transaction| {
            update_user(transaction, user.id, body.into_inner()).await
        })
        .await?;
    Ok(web::Json(user))
}

/// Deletes the account. Other parties keep the finalized agreements that they hold.
#[utoipa::path(responses((status = NO_CONTENT)), security(("session" = [])))]
#[delete("/me")]
async fn delete_account(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
) -> Result<HttpResponse> {
    deletion::delete_account(&state, user.id, user.email).await?;
    Ok(HttpResponse::NoContent().finish())
}
