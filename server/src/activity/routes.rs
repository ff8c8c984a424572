use actix_web::get;
use actix_web::web::{Data, Json, Query};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::event::{Event, EventType};
use crate::agreements::{Credential, authorize};
use crate::auth::AuthenticatedUser;
use crate::error::{Error, FieldErrorCode, Result};
use crate::limits::PAGE_SIZE;
use crate::state::AppState;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct EventQuery {
    cursor: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EventPage {
    items: Vec<Event>,
    next_cursor: Option<String>,
}

/// Lists one agreement's events, newest first, 30 to a page.
#[utoipa::path(params(("id" = Uuid, Path), EventQuery), responses((status = OK, body = EventPage)), security(("session" = []), ("receipt" = [])))]
#[get("/agreements/{id}/events")]
pub async fn list_agreement_events(
    state: Data<AppState>,
    credential: Credential,
    query: Query<EventQuery>,
) -> Result<Json<EventPage>> {
    let access = authorize(&state, &credential).await?;
    let user_id = access.get_user_id()?;
    let agreement_id = access.record.id;
    Ok(Json(
        select_events(&state, user_id, Some(agreement_id), &query).await?,
    ))
}

/// Lists the events of all of the user's agreements, newest first, 30 to a page.
#[utoipa::path(params(EventQuery), responses((status = OK, body = EventPage)), security(("session" = [])))]
#[get("/activity")]
pub async fn list_activity(
    state: Data<AppState>,
    user: AuthenticatedUser,
    query: Query<EventQuery>,
) -> Result<Json<EventPage>> {
    Ok(Json(select_events(&state, user.id, None, &query).await?))
}

/// A party sees the events of the versions in their listing's range.
async fn select_events(
    state: &AppState,
    user_id: Uuid,
    agreement_id: Option<Uuid>,
    query: &EventQuery,
) -> Result<EventPage> {
    let before_id = match query.cursor.as_deref().filter(|cursor| !cursor.is_empty()) {
        Some(cursor) => cursor
            .parse()
            .map_err(|_| Error::invalid_field("cursor", FieldErrorCode::Invalid))?,
        None => i64::MAX,
    };
    let row_limit = PAGE_SIZE as i64 + 1;
    let mut items = sqlx::query_as!(
        Event,
        r#"
        WITH visible AS (
            SELECT agreement_id, first_version, last_version FROM listings WHERE agreement_id = ?2 AND user_id = ?1
            UNION ALL
            -- The agreements of earlier pages, which may have older events too.
            SELECT agreement_id, first_version, last_version FROM listings
            WHERE ?2 IS NULL AND user_id = ?1 AND last_event_id >= ?3
            UNION ALL
            -- Each of the others adds at least its last event, so a page needs no more of them than it has rows.
            SELECT * FROM (
                SELECT agreement_id, first_version, last_version FROM listings
                WHERE ?2 IS NULL AND user_id = ?1 AND last_event_id < ?3
                ORDER BY last_event_id DESC LIMIT ?4
            )
        ), page AS (
            SELECT e.id FROM visible CROSS JOIN events e ON e.agreement_id = visible.agreement_id
            WHERE e.id < ?3 AND e.version BETWEEN first_version AND last_version
            ORDER BY e.id DESC LIMIT ?4
        )
        SELECT e.id AS "id!", e.type AS "event_type!: EventType", e.at AS "at!: DateTime<Utc>",
               coalesce(e.actor_name, u.display_name) AS "actor?: String",
               e.actor_id IS ?1 AS "actor_is_viewer!: bool",
               e.participant_name, e.amount_minor, e.currency,
               e.agreement_id AS "agreement_id!: Uuid", e.version AS "version!", v.title AS "title!"
        FROM page
        CROSS JOIN events e ON e.id = page.id
        CROSS JOIN versions v ON v.agreement_id = e.agreement_id AND v.version = e.version
        LEFT JOIN users u ON u.id = e.actor_id
        ORDER BY e.id DESC
        "#,
        user_id,
        agreement_id,
        before_id,
        row_limit,
    )
    .fetch_all(&mut *state.database.acquire_reader().await?)
    .await?;

    let has_next_page = items.len() > PAGE_SIZE;
    items.truncate(PAGE_SIZE);
    let next_cursor = items
        .last()
        .filter(|_| has_next_page)
        .map(|event| event.id.to_string());
    Ok(EventPage { items, next_cursor })
}
