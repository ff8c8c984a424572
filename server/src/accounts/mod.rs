//! Users and their profiles.

mod deletion;
mod email_address;
mod profile;
mod routes;

use chrono_tz::Tz;
use uuid::Uuid;

use crate::database::WriteTransaction;
use crate::error::Result;
use crate::language::Language;
pub use deletion::delete_account_with_code;
pub use email_address::EmailAddress;
pub use profile::{ProfileUpdate, User, load_user, update_user};
pub use routes::configure;

/// Returns the id of the user with the verified `email`, creating the user if needed.
///
/// `language` and `time_zone` are what the client reports. A language chosen in Settings is kept.
pub async fn upsert_user(
    transaction: &mut WriteTransaction,
    email: &EmailAddress,
    language: Option<Language>,
    time_zone: Option<Tz>,
) -> Result<Uuid> {
    let new_id = Uuid::new_v4();
    let email = email.as_str();
    let time_zone = time_zone.map(Tz::name);
    Ok(sqlx::query_scalar!(
        r#"INSERT INTO users (id, email, resolved_language, time_zone, created_at)
           VALUES (?1, ?2, ifnull(?3, 'en'), ifnull(?4, 'UTC'), ?5)
           ON CONFLICT (email) DO UPDATE SET
               resolved_language = iif(language = 'system', ifnull(?3, resolved_language), language),
               time_zone = ifnull(?4, time_zone)
           RETURNING id AS "id!: Uuid""#,
        new_id,
        email,
        language,
        time_zone,
        transaction.now,
    )
    .fetch_one(&mut transaction.connection)
    .await?)
}
