use std::num::NonZeroU32;
use std::sync::Arc;
use std::time::Duration;

use actix_web::{post, web};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::{DraftSuggestion, DraftingRequest};
use crate::auth::AuthenticatedUser;
use crate::clock::Clock;
use crate::error::{ErrorCode, Result};
use crate::limits::{MAX_DRAFTING_REQUESTS_PER_HOUR, MAX_DRAFTING_TEXT_LENGTH};
use crate::rate_limit::RateLimiter;
use crate::state::AppState;
use crate::validation::{Validator, normalize_paragraphs};

pub fn configure(config: &mut ServiceConfig) {
    config.service(suggest_draft);
}

/// Limits requests per account.
pub fn create_rate_limiter(clock: Arc<dyn Clock>) -> RateLimiter<Uuid> {
    let request_count = const { NonZeroU32::new(MAX_DRAFTING_REQUESTS_PER_HOUR).unwrap() };
    RateLimiter::new(request_count, Duration::from_secs(60 * 60), clock)
}

/// Drafts an agreement from the text of a conversation. Nothing is stored.
#[utoipa::path(
    tag = "drafting",
    security(("session" = [])),
    responses((status = 200, description = "The suggested content", body = DraftSuggestion))
)]
#[post("/ai/draft")]
async fn suggest_draft(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    body: web::Json<DraftingRequest>,
) -> Result<web::Json<DraftSuggestion>> {
    let mut request = body.into_inner();
    request.text = normalize_paragraphs(&request.text);
    let mut validator = Validator::default();
    validator.check_required("text", &request.text);
    validator.check_length("text", &request.text, MAX_DRAFTING_TEXT_LENGTH);
    validator.finish()?;

    let service = state
        .drafting_service
        .as_ref()
        .ok_or(ErrorCode::DraftingUnavailable)?;
    state.drafting_limiter.check(&user.id)?;
    let answer = service.draft_agreement(&request).await;
    answer
        .and_then(DraftSuggestion::from_answer)
        .map(web::Json)
        .map_err(|error| {
            tracing::warn!(error = format!("{error:#}"), "drafting failed");
            ErrorCode::DraftingFailed.into()
        })
}
