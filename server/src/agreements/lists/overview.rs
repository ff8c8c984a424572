use actix_web::get;
use actix_web::web::{self, Data};
use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::AuthenticatedUser;
use crate::error::Result;
use crate::money::Currency;
use crate::state::AppState;

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Overview {
    /// The user's own agreements that are pending.
    waiting_on_others_count: i64,
    /// Agreements shared with the user whose current version they have yet to respond to.
    awaiting_response_count: i64,
    /// What is outstanding on confirmed terms, per currency.
    totals: Vec<CurrencyTotal>,
    /// The earliest due date among `totals`, which may have passed.
    next_due: Option<DueAgreement>,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CurrencyTotal {
    currency: Currency,
    receivable_minor: i64,
    payable_minor: i64,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DueAgreement {
    id: Uuid,
    title: String,
    due_date: NaiveDate,
}

/// Counts and totals over all of the user's agreements.
#[utoipa::path(responses((status = OK, body = Overview)), security(("session" = [])))]
#[get("/overview")]
pub async fn get_overview(
    state: Data<AppState>,
    user: AuthenticatedUser,
) -> Result<web::Json<Overview>> {
    let overview = sqlx::query_scalar!(
        r#"
        SELECT json_object(
            'waitingOnOthersCount', count(*) FILTER (WHERE is_awaiting AND scope = 'mine'),
            'awaitingResponseCount', count(*) FILTER (WHERE is_awaiting AND scope = 'shared'),
            'totals', json((
                SELECT json_group_array(json_object(
                    'currency', currency, 'receivableMinor', receivable_minor, 'payableMinor', payable_minor
                ))
                FROM (
                    SELECT currency, sum(receivable_minor) AS receivable_minor, sum(payable_minor) AS payable_minor
                    FROM listings WHERE user_id = ?1 AND receivable_minor + payable_minor > 0
                    GROUP BY currency ORDER BY count(*) DESC, currency
                )
            )),
            'nextDue', json((
                SELECT json_object('id', hex(agreement_id), 'title', summary ->> 'title', 'dueDate', due_date)
                FROM listings WHERE user_id = ?1 AND due_date IS NOT NULL ORDER BY due_date LIMIT 1
            ))
        ) AS "overview!: Json<Overview>"
        FROM listings WHERE user_id = ?1
        "#,
        user.id,
    )
    .fetch_one(&mut *state.database.acquire_reader().await?)
    .await?;
    Ok(web::Json(overview.0))
}
