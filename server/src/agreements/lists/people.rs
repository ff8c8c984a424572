use actix_web::get;
use actix_web::web::{Data, Json};
use serde::Serialize;
use utoipa::ToSchema;

use crate::auth::AuthenticatedUser;
use crate::error::Result;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
pub struct Person {
    name: String,
    contact: Option<String>,
}

#[derive(Serialize, ToSchema)]
pub struct PersonList {
    items: Vec<Person>,
}

/// Lists up to 50 people whom the user named in their latest 100 agreements, most recent first.
#[utoipa::path(responses((status = OK, body = PersonList)), security(("session" = [])))]
#[get("/people")]
pub async fn list_people(
    state: Data<AppState>,
    user: AuthenticatedUser,
) -> Result<Json<PersonList>> {
    let items = sqlx::query_as!(
        Person,
        r#"
        SELECT named.value ->> 'name' AS "name!: String", p.contact AS "contact?: String"
        FROM (
            SELECT agreement_id, last_version, updated_at FROM listings
            WHERE user_id = ? AND scope = 'mine' ORDER BY updated_at DESC LIMIT 100
        ) l
        CROSS JOIN versions v ON v.agreement_id = l.agreement_id AND v.version = l.last_version
        CROSS JOIN json_each(v.snapshot, '$.participants') named
        CROSS JOIN participants p
            ON p.agreement_id = l.agreement_id AND p.id = unhex(named.value ->> 'id', '-') AND p.last_version IS NULL
        GROUP BY 1, 2 ORDER BY max(l.updated_at) DESC, 1 LIMIT 50
        "#,
        user.id,
    )
    .fetch_all(&mut *state.database.acquire_reader().await?)
    .await?;
    Ok(Json(PersonList { items }))
}
