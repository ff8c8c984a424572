//! The page behind a reminder's unsubscribe link. Only a POST changes the setting (RFC 8058).

use actix_web::{HttpResponse, web};
use askama::Template;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::accounts::{ProfileUpdate, User, load_user, update_user};
use crate::error::{ErrorCode, Result};
use crate::keys::Keys;
use crate::pages::{Page, get_or_head, redirect_to};
use crate::state::AppState;

const TOKEN_PURPOSE: &str = "reminders";

#[derive(Template)]
#[template(path = "pages/reminders.html")]
struct RemindersPage<'a> {
    page: &'a Page,
    token: &'a str,
    is_enabled: bool,
}

pub fn configure(config: &mut ServiceConfig) {
    config.map(|config| {
        config
            .service(
                web::resource("/reminders/{token}")
                    .route(get_or_head().to(show_setting))
                    .post(disable_reminders),
            )
            .service(web::resource("/reminders/{token}/enable").post(enable_reminders))
    });
}

pub fn build_unsubscribe_url(state: &AppState, user_id: Uuid) -> String {
    let token = build_unsubscribe_token(&state.keys, user_id);
    state.config.build_url(&format!("/reminders/{token}"))
}

pub fn build_unsubscribe_token(keys: &Keys, user_id: Uuid) -> String {
    let signature = keys.sign_token(TOKEN_PURPOSE, user_id.as_bytes());
    format!("{}.{signature}", user_id.simple())
}

async fn show_setting(page: Page, token: web::Path<String>) -> Result<HttpResponse> {
    let user = load_token_user(page.state(), &token).await?;
    page.render(&RemindersPage {
        page: &page,
        token: &token,
        is_enabled: user.reminders_enabled,
    })
}

/// RFC 8058 forbids answering this with a redirect.
async fn disable_reminders(page: Page, token: web::Path<String>) -> Result<HttpResponse> {
    store_setting(page.state(), &token, false).await?;
    show_setting(page, token).await
}

async fn enable_reminders(page: Page, token: web::Path<String>) -> Result<HttpResponse> {
    store_setting(page.state(), &token, true).await?;
    Ok(redirect_to(&format!("/reminders/{token}")).finish())
}

async fn store_setting(state: &AppState, token: &str, is_enabled: bool) -> Result<User> {
    let user_id = load_token_user(state, token).await?.id;
    let update = ProfileUpdate {
        reminders_enabled: Some(is_enabled),
        ..ProfileUpdate::default()
    };
    state
        .database
        .run_write_transaction(async move |transaction| {
            update_user(transaction, user_id, update).await
        })
        .await
}

/// Fails with `not_found` for a forged token and for a deleted account.
async fn load_token_user(state: &AppState, token: &str) -> Result<User> {
    let user_id = verify_token(state, token).ok_or(ErrorCode::NotFound)?;
    load_user(&mut *state.database.acquire_reader().await?, user_id)
        .await
        .map_err(|error| match error.code() {
            ErrorCode::SessionInvalid => ErrorCode::NotFound.into(),
            _ => error,
        })
}

fn verify_token(state: &AppState, token: &str) -> Option<Uuid> {
    let (user_id, signature) = token.split_once('.')?;
    let user_id: Uuid = user_id.parse().ok()?;
    state
        .keys
        .verify_token(TOKEN_PURPOSE, user_id.as_bytes(), signature)
        .then_some(user_id)
}
