use actix_web::web::{Data, Json, Path};
use actix_web::{post, put};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::changes::{self, NewPayment};
use super::payment::PaymentStatus;
use crate::agreements::{Agreement, Credential};
use crate::error::Result;
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
pub struct ReviewPaymentRequest {
    /// One of the payment's `nextStatuses`.
    status: PaymentStatus,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MarkPaidRequest {
    mutation_id: Uuid,
    /// Limits the action to this participant's allocation.
    participant_id: Option<Uuid>,
}

/// Reports a payment as the side that pays, or records one as the side that is paid.
#[utoipa::path(responses((status = OK, body = Agreement)), security(("session" = []), ("receipt" = [])))]
#[put("/agreements/{id}/payments/{paymentId}")]
pub async fn put_payment(
    state: Data<AppState>,
    credential: Credential,
    path: Path<(Uuid, Uuid)>,
    Json(payment): Json<NewPayment>,
) -> Result<Json<Agreement>> {
    let (_, payment_id) = *path;
    let access = changes::add_payment(&state, credential, payment_id, payment).await?;
    Ok(Json(access.build_view(&state)?))
}

/// Marks a payment as received or not received, or voids it.
#[utoipa::path(responses((status = OK, body = Agreement)), security(("session" = []), ("receipt" = [])))]
#[post("/agreements/{id}/payments/{paymentId}/review")]
pub async fn review_payment(
    state: Data<AppState>,
    credential: Credential,
    path: Path<(Uuid, Uuid)>,
    request: Json<ReviewPaymentRequest>,
) -> Result<Json<Agreement>> {
    let (_, payment_id) = *path;
    let access = changes::review_payment(&state, credential, payment_id, request.status).await?;
    Ok(Json(access.build_view(&state)?))
}

/// Marks all that is outstanding as received.
#[utoipa::path(params(("id" = Uuid, Path)), responses((status = OK, body = Agreement)), security(("session" = []), ("receipt" = [])))]
#[post("/agreements/{id}/mark-paid")]
pub async fn mark_paid(
    state: Data<AppState>,
    credential: Credential,
    request: Json<MarkPaidRequest>,
) -> Result<Json<Agreement>> {
    let access = changes::mark_paid(
        &state,
        credential,
        request.mutation_id,
        request.participant_id,
    )
    .await?;
    Ok(Json(access.build_view(&state)?))
}
