use std::collections::BTreeSet;

use actix_web::web::{Data, Json, Path, Query};
use actix_web::{HttpResponse, delete, get, post, put};
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::access::{Action, Credential, authorize};
use super::change::{Effects, change_agreement, is_repeated_mutation};
use super::content::AgreementContent;
use super::drafts::{self, DraftSave};
use super::notifications::Notification;
use super::record::{Record, RecordUpdate, Slot};
use super::versions::{self, Revision};
use super::view::{Agreement, AgreementVersion};
use crate::activity::{EventType, NewEvent};
use crate::auth::AuthenticatedUser;
use crate::error::Result;
use crate::state::AppState;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct AgreementQuery {
    /// The amount for `paymentOptions`, in place of the viewer's outstanding allocation.
    pub paying_minor: Option<i64>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SaveDraftRequest {
    #[serde(flatten)]
    content: AgreementContent,
    /// The `lockVersion` that the author edited; 0 for a new draft.
    lock_version: i64,
    mutation_id: Uuid,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FinalizeRequest {
    /// The `lockVersion` that the author saw.
    lock_version: i64,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReviseRequest {
    #[serde(flatten)]
    content: AgreementContent,
    /// The version that the author edited.
    base_version: i64,
    mutation_id: Uuid,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MutationRequest {
    /// Generated once per action, and repeated in its retries.
    pub mutation_id: Uuid,
}

/// Reads a draft or a finalized agreement.
#[utoipa::path(params(("id" = Uuid, Path), AgreementQuery), responses((status = OK, body = Agreement)), security(("session" = []), ("receipt" = [])))]
#[get("/agreements/{id}")]
pub async fn get_agreement(
    state: Data<AppState>,
    credential: Credential,
    query: Query<AgreementQuery>,
) -> Result<Json<Agreement>> {
    let access = authorize(&state, &credential).await?;
    Ok(Json(access.build_view_paying(&state, query.paying_minor)?))
}

/// Creates or updates a draft, which may be incomplete.
#[utoipa::path(responses((status = OK, body = Agreement)), security(("session" = [])))]
#[put("/agreements/{id}")]
pub async fn save_draft(
    state: Data<AppState>,
    user: AuthenticatedUser,
    id: Path<Uuid>,
    Json(request): Json<SaveDraftRequest>,
) -> Result<Json<Agreement>> {
    let save = DraftSave {
        agreement_id: *id,
        content: request.content,
        lock_version: request.lock_version,
        mutation_id: request.mutation_id,
    };
    Ok(Json(
        drafts::save_draft(&state, user, save)
            .await?
            .build_view(&state)?,
    ))
}

/// Deletes a draft and its files. A finalized agreement can only be cancelled.
#[utoipa::path(responses((status = NO_CONTENT)), security(("session" = [])))]
#[delete("/agreements/{id}")]
pub async fn delete_draft(
    state: Data<AppState>,
    user: AuthenticatedUser,
    id: Path<Uuid>,
) -> Result<HttpResponse> {
    drafts::delete_draft(&state, user.id, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Locks a draft as version 1 and creates its link.
#[utoipa::path(params(("id" = Uuid, Path)), responses((status = OK, body = Agreement)), security(("session" = [])))]
#[post("/agreements/{id}/finalize")]
pub async fn finalize_agreement(
    state: Data<AppState>,
    credential: Credential,
    request: Json<FinalizeRequest>,
) -> Result<Json<Agreement>> {
    let access = versions::finalize(&state, credential, request.lock_version).await?;
    Ok(Json(access.build_view(&state)?))
}

/// Adds a version, which every participant is asked to confirm again.
#[utoipa::path(params(("id" = Uuid, Path)), responses((status = OK, body = Agreement)), security(("session" = [])))]
#[post("/agreements/{id}/revise")]
pub async fn revise_agreement(
    state: Data<AppState>,
    credential: Credential,
    Json(request): Json<ReviseRequest>,
) -> Result<Json<Agreement>> {
    let revision = Revision {
        content: request.content,
        base_version: request.base_version,
        mutation_id: request.mutation_id,
    };
    Ok(Json(
        versions::revise(&state, credential, revision)
            .await?
            .build_view(&state)?,
    ))
}

/// Cancels a finalized agreement, for good. Its parties keep the record.
#[utoipa::path(params(("id" = Uuid, Path)), responses((status = OK, body = Agreement)), security(("session" = [])))]
#[post("/agreements/{id}/cancel")]
pub async fn cancel_agreement(
    state: Data<AppState>,
    credential: Credential,
) -> Result<Json<Agreement>> {
    let access = change_agreement(&state, credential, async |_, access| {
        access.require_author()?;
        let record = &access.record;
        if record.cancelled_at.is_some() {
            return Ok(None);
        }
        access.require_action(Action::Cancel)?;
        let event = NewEvent::by_viewer(EventType::Cancelled, access)?;
        let mut effects = Effects::new(RecordUpdate::Cancel, event);
        effects.notify(
            list_affected_participant_ids(record),
            &Notification::Cancelled,
        );
        Ok(Some(effects))
    })
    .await?;
    Ok(Json(access.build_view(&state)?))
}

/// A removed participant is affected for as long as the last confirmed version names them.
fn list_affected_participant_ids(record: &Record) -> BTreeSet<Uuid> {
    let confirmed = record.find_last_confirmed_version();
    record
        .slots
        .iter()
        .filter(|slot| {
            !slot.is_removed()
                || confirmed.is_some_and(|version| slot.is_in_version(version.number))
        })
        .filter_map(Slot::party_id)
        .collect()
}

/// Replaces the shared link. Receipt links keep working.
#[utoipa::path(params(("id" = Uuid, Path)), responses((status = OK, body = Agreement)), security(("session" = [])))]
#[post("/agreements/{id}/rotate-share-token")]
pub async fn rotate_share_token(
    state: Data<AppState>,
    credential: Credential,
    Json(request): Json<MutationRequest>,
) -> Result<Json<Agreement>> {
    let access = change_agreement(&state, credential, async move |transaction, access| {
        access.require_author()?;
        if is_repeated_mutation(transaction, access.record.id, request.mutation_id).await? {
            return Ok(None);
        }
        access.require_action(Action::ReplaceLink)?;
        let event = NewEvent::by_viewer(EventType::LinkReplaced, access)?;
        Ok(Some(Effects::new(RecordUpdate::ReplaceShareToken, event)))
    })
    .await?;
    Ok(Json(access.build_view(&state)?))
}

/// Reads one version, with its responses and its differences from the one before.
#[utoipa::path(responses((status = OK, body = AgreementVersion)), security(("session" = []), ("receipt" = [])))]
#[get("/agreements/{id}/versions/{version}")]
pub async fn get_version(
    state: Data<AppState>,
    credential: Credential,
    path: Path<(Uuid, i64)>,
) -> Result<Json<AgreementVersion>> {
    let (_, number) = *path;
    Ok(Json(
        authorize(&state, &credential)
            .await?
            .build_version_view(&state, number)?,
    ))
}
