use actix_web::{HttpResponse, get, web};
use utoipa_actix_web::service_config::ServiceConfig;

use crate::error::Result;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(check_health);
}

#[utoipa::path(tag = "operations", responses((status = 200, description = "The database answers")))]
#[get("/health")]
async fn check_health(state: web::Data<AppState>) -> Result<HttpResponse> {
    sqlx::query!("SELECT id FROM users LIMIT 1")
        .fetch_optional(&mut *state.database.acquire_reader().await?)
        .await?;
    Ok(HttpResponse::Ok().finish())
}
