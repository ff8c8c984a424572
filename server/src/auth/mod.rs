//! Verification codes and sessions.

mod client_address;
pub mod codes;
mod extractors;
mod routes;
pub mod sessions;

use uuid::Uuid;

use crate::database::WriteTransaction;
use crate::error::Result;
use crate::state::AppState;
pub use client_address::ClientAddress;
pub use extractors::{AuthenticatedUser, OptionalUser};
pub use routes::{SignInResponse, configure};

/// Deletes the user's sessions and every verification code of `email`.
///
/// After the commit, `LiveUpdates::revalidate_sessions` closes the user's open WebSockets.
pub async fn delete_credentials(
    transaction: &mut WriteTransaction,
    user_id: Uuid,
    email: &str,
) -> Result<()> {
    sqlx::query!("DELETE FROM sessions WHERE user_id = ?", user_id)
        .execute(&mut transaction.connection)
        .await?;
    sqlx::query!("DELETE FROM verification_codes WHERE email = ?", email)
        .execute(&mut transaction.connection)
        .await?;
    Ok(())
}

pub async fn delete_expired_credentials(state: &AppState) -> Result<()> {
    state.code_guards.remove_idle_keys();
    state
        .database
        .run_write_transaction(async |transaction| {
            sessions::delete_expired_sessions(transaction).await?;
            codes::delete_expired_codes(transaction).await
        })
        .await
}
