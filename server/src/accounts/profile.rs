use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use serde::{Deserialize, Serialize};
use sqlx::SqliteExecutor;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::database::WriteTransaction;
use crate::error::{ErrorCode, FieldErrorCode, Result};
use crate::language::Language;
use crate::limits::MAX_NAME_LENGTH;
use crate::money::Handles;
use crate::validation::{Validator, normalize_line};

#[derive(Debug, Clone, Copy, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(rename_all = "lowercase")]
pub enum LanguagePreference {
    System,
    En,
    Es,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Uuid,
    pub email: String,
    /// Null until a new account adds one.
    #[schema(required)]
    pub display_name: Option<String>,
    pub language: LanguagePreference,
    /// The language of the user's emails.
    pub resolved_language: Language,
    /// An IANA name.
    pub time_zone: String,
    #[schema(value_type = Handles)]
    pub default_handles: Json<Handles>,
    pub reminders_enabled: bool,
    pub created_at: DateTime<Utc>,
}

/// An absent or null field keeps its value.
#[derive(Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProfileUpdate {
    pub display_name: Option<String>,
    pub language: Option<LanguagePreference>,
    /// What `system` means on the device. It is ignored while `language` is not `system`.
    pub resolved_language: Option<Language>,
    /// An IANA name.
    pub time_zone: Option<String>,
    /// Replaces all four handles.
    pub default_handles: Option<Handles>,
    pub reminders_enabled: Option<bool>,
}

impl ProfileUpdate {
    fn normalize_and_validate(&mut self) -> Result<()> {
        let mut validator = Validator::default();
        if let Some(name) = &mut self.display_name {
            *name = normalize_line(name);
            validator.check_required("displayName", name);
            validator.check_length("displayName", name, MAX_NAME_LENGTH);
        }
        if let Some(name) = &self.time_zone {
            validator.check(
                "timeZone",
                name.parse::<Tz>().is_ok(),
                FieldErrorCode::Invalid,
            );
        }
        if let Some(handles) = &mut self.default_handles {
            handles.normalize();
            handles.validate("defaultHandles", &mut validator);
        }
        validator.finish()
    }
}

/// Fails with `session_invalid` if the account was deleted.
pub async fn load_user(executor: impl SqliteExecutor<'_>, user_id: Uuid) -> Result<User> {
    sqlx::query_as!(
        User,
        r#"SELECT id AS "id: _", email AS "email!", display_name, language AS "language: _",
                  resolved_language AS "resolved_language: _", time_zone,
                  default_handles AS "default_handles: _",
                  reminders_enabled AS "reminders_enabled: _", created_at AS "created_at: _"
           FROM users WHERE id = ? AND email IS NOT NULL"#,
        user_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or(ErrorCode::SessionInvalid.into())
}

pub async fn update_user(
    transaction: &mut WriteTransaction,
    user_id: Uuid,
    mut update: ProfileUpdate,
) -> Result<User> {
    update.normalize_and_validate()?;
    let default_handles = update.default_handles.map(Json);
    sqlx::query!(
        "UPDATE users SET
             display_name = ifnull(?2, display_name),
             language = ifnull(?3, language),
             resolved_language = coalesce(nullif(ifnull(?3, language), 'system'), ?4, resolved_language),
             time_zone = ifnull(?5, time_zone),
             default_handles = ifnull(?6, default_handles),
             reminders_enabled = ifnull(?7, reminders_enabled)
         WHERE id = ?1",
        user_id,
        update.display_name,
        update.language,
        update.resolved_language,
        update.time_zone,
        default_handles,
        update.reminders_enabled,
    )
    .execute(&mut transaction.connection)
    .await?;
    load_user(&mut transaction.connection, user_id).await
}
