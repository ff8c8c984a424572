use actix_web::get;
use actix_web::web::{self, Data, Query};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::search::split_search_words;
use super::summary::AgreementSummary;
use crate::agreements::AgreementContent;
use crate::auth::AuthenticatedUser;
use crate::error::{Error, FieldErrorCode, Result};
use crate::limits::{MAX_SEARCH_QUERY_LENGTH, PAGE_SIZE};
use crate::state::AppState;
use crate::validation::Validator;

/// One row more than a page, which tells whether another page follows.
const ROW_LIMIT: i64 = PAGE_SIZE as i64 + 1;
/// The start of the year 9999, the last whose RFC 3339 text sorts correctly.
const MAX_TIMESTAMP_MILLIS: i64 = 253_370_764_800_000;

#[derive(Clone, Copy, Default, PartialEq, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(rename_all = "lowercase")]
pub enum Scope {
    #[default]
    Mine,
    Shared,
    Drafts,
}

#[derive(Deserialize, IntoParams)]
pub struct ListQuery {
    #[serde(default)]
    #[param(inline, required = false)]
    scope: Scope,
    /// Words that the title, terms or names must all contain, ignoring accents and case.
    query: Option<String>,
    cursor: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AgreementPage {
    items: Vec<AgreementSummary>,
    next_cursor: Option<String>,
}

/// The sort key of the last row of the page before.
struct Cursor {
    updated_at: DateTime<Utc>,
    id: Uuid,
}

impl Cursor {
    fn parse(text: Option<&str>) -> Option<Self> {
        let (millis, id) = match text.filter(|text| !text.is_empty()) {
            None => (MAX_TIMESTAMP_MILLIS, Uuid::max()),
            Some(text) => {
                let (millis, id) = text.split_once('_')?;
                (millis.parse().ok()?, id.parse().ok()?)
            }
        };
        Some(Self {
            updated_at: DateTime::from_timestamp_millis(millis)?,
            id,
        })
    }

    fn format(summary: &AgreementSummary) -> String {
        format!(
            "{}_{}",
            summary.updated_at.timestamp_millis(),
            summary.id.simple()
        )
    }
}

/// Lists the user's agreements, last changed first, 30 to a page.
#[utoipa::path(params(ListQuery), responses((status = OK, body = AgreementPage)), security(("session" = [])))]
#[get("/agreements")]
pub async fn list_agreements(
    state: Data<AppState>,
    user: AuthenticatedUser,
    query: Query<ListQuery>,
) -> Result<web::Json<AgreementPage>> {
    let search_query = query.query.as_deref().unwrap_or_default();
    let mut validator = Validator::default();
    validator.check_length("query", search_query, MAX_SEARCH_QUERY_LENGTH);
    validator.finish()?;
    let words = Some(split_search_words(search_query))
        .filter(|words| !words.is_empty())
        .map(Json);
    let cursor = Cursor::parse(query.cursor.as_deref())
        .ok_or_else(|| Error::invalid_field("cursor", FieldErrorCode::Invalid))?;

    let mut items = match query.scope {
        Scope::Drafts => select_drafts(&state, user.id, &cursor, words).await?,
        scope => select_listings(&state, user.id, scope, &cursor, words).await?,
    };
    items.sort_by_key(|summary| std::cmp::Reverse((summary.updated_at, summary.id)));
    let has_next_page = items.len() > PAGE_SIZE;
    items.truncate(PAGE_SIZE);
    let next_cursor = items.last().filter(|_| has_next_page).map(Cursor::format);
    Ok(web::Json(AgreementPage { items, next_cursor }))
}

// Both queries return their page as one JSON row, because each row costs SQLx a thread switch.

async fn select_listings(
    state: &AppState,
    user_id: Uuid,
    scope: Scope,
    cursor: &Cursor,
    words: Option<Json<Vec<String>>>,
) -> Result<Vec<AgreementSummary>> {
    let cursor_millis = cursor.updated_at.timestamp_millis();
    let summaries = sqlx::query_scalar!(
        r#"
        SELECT concat('[', group_concat(summary), ']') AS "summaries!: Json<Vec<AgreementSummary>>"
        FROM (
            SELECT summary FROM listings l
            WHERE user_id = ?1 AND scope = ?2 AND (updated_at, agreement_id) < (?3, ?4)
              AND (?5 IS NULL OR NOT EXISTS (
                  SELECT 1 FROM versions v CROSS JOIN json_each(?5) word
                  WHERE v.agreement_id = l.agreement_id AND v.version = l.last_version
                    AND instr(v.search_text, word.value) = 0
              ))
            ORDER BY updated_at DESC, agreement_id DESC LIMIT ?6
        )
        "#,
        user_id,
        scope,
        cursor_millis,
        cursor.id,
        words,
        ROW_LIMIT,
    )
    .fetch_one(&mut *state.database.acquire_reader().await?)
    .await?;
    Ok(summaries.0)
}

async fn select_drafts(
    state: &AppState,
    user_id: Uuid,
    cursor: &Cursor,
    words: Option<Json<Vec<String>>>,
) -> Result<Vec<AgreementSummary>> {
    let drafts = sqlx::query_scalar!(
        r#"
        SELECT concat('[', group_concat(draft), ']') AS "drafts!: Json<Vec<(Uuid, DateTime<Utc>, AgreementContent)>>"
        FROM (
            SELECT concat('["', hex(id), '","', saved_at, '",', draft_content, ']') AS draft FROM agreements
            WHERE author_id = ?1 AND draft_content IS NOT NULL AND (saved_at, id) < (?2, ?3)
              AND (?4 IS NULL OR NOT EXISTS (
                  SELECT 1 FROM json_each(?4) word WHERE instr(draft_search_text, word.value) = 0
              ))
            ORDER BY saved_at DESC, id DESC LIMIT ?5
        )
        "#,
        user_id,
        cursor.updated_at,
        cursor.id,
        words,
        ROW_LIMIT,
    )
    .fetch_one(&mut *state.database.acquire_reader().await?)
    .await?;
    let drafts = drafts.0.into_iter();
    Ok(drafts
        .map(|(id, saved_at, content)| AgreementSummary::from_draft(id, saved_at, content))
        .collect())
}
