use anyhow::Context;
use argon2::password_hash::phc::PasswordHash;
use argon2::{Argon2, Params, PasswordHasher, PasswordVerifier};
use base64::Engine;
use base64::engine::general_purpose::URL_SAFE_NO_PAD;
use chrono::{DateTime, TimeDelta, Utc};
use uuid::Uuid;

use super::AuthenticatedUser;
use crate::database::WriteTransaction;
use crate::error::{ErrorCode, Result};
use crate::state::AppState;

const IDLE_TIMEOUT: TimeDelta = TimeDelta::days(90);
/// `last_used_at` is written at most this often, so that a read request stays a read.
const REFRESH_INTERVAL: TimeDelta = TimeDelta::days(1);

/// `<id>.<secret>`. It has no `Debug`, so it cannot reach a log.
pub struct SessionToken {
    id: Uuid,
    secret: [u8; 32],
}

impl SessionToken {
    pub fn parse(text: &str) -> Option<Self> {
        let (id, secret) = text.split_once('.')?;
        Some(Self {
            id: id.parse().ok()?,
            secret: URL_SAFE_NO_PAD.decode(secret).ok()?.try_into().ok()?,
        })
    }
}

/// A session that is hashed and not yet stored.
pub struct NewSession {
    token: SessionToken,
    secret_hash: String,
}

impl NewSession {
    pub fn generate() -> Result<Self> {
        let token = SessionToken {
            id: Uuid::new_v4(),
            secret: rand::random(),
        };
        // A random 256-bit secret needs no work factor, and every request checks it.
        let params = Params::new(
            Params::MIN_M_COST,
            Params::MIN_T_COST,
            Params::MIN_P_COST,
            None,
        )
        .context("invalid argon2 parameters")?;
        let secret_hash = Argon2::from(params)
            .hash_password(&token.secret)
            .context("failed to hash a session secret")?
            .to_string();
        Ok(Self { token, secret_hash })
    }

    /// Stores the session and returns its bearer token.
    pub async fn insert(self, transaction: &mut WriteTransaction, user_id: Uuid) -> Result<String> {
        let SessionToken { id, secret } = self.token;
        sqlx::query!(
            "INSERT INTO sessions (id, user_id, secret_hash, last_used_at) VALUES (?, ?, ?, ?)",
            id,
            user_id,
            self.secret_hash,
            transaction.now,
        )
        .execute(&mut transaction.connection)
        .await?;
        Ok(format!(
            "{}.{}",
            id.simple(),
            URL_SAFE_NO_PAD.encode(secret)
        ))
    }
}

pub async fn authenticate(state: &AppState, token: &SessionToken) -> Result<AuthenticatedUser> {
    let session = sqlx::query!(
        r#"SELECT secret_hash, last_used_at AS "last_used_at: DateTime<Utc>",
                  user_id AS "user_id: Uuid", email AS "email!", display_name
           FROM sessions JOIN users ON users.id = user_id
           WHERE sessions.id = ? AND email IS NOT NULL"#,
        token.id,
    )
    .fetch_optional(&mut *state.database.acquire_reader().await?)
    .await?
    .ok_or(ErrorCode::SessionInvalid)?;

    let idle_time = state.clock.now() - session.last_used_at;
    let secret_hash = PasswordHash::new(&session.secret_hash).context("malformed secret_hash")?;
    let is_secret_valid = Argon2::default()
        .verify_password(&token.secret, &secret_hash)
        .is_ok();
    if !is_secret_valid || idle_time >= IDLE_TIMEOUT {
        return Err(ErrorCode::SessionInvalid.into());
    }
    if idle_time >= REFRESH_INTERVAL
        && let Err(error) = refresh_session(state, token.id).await
    {
        // Reads must keep working while the disk is full.
        tracing::warn!(%error, "failed to update last_used_at");
    }
    Ok(AuthenticatedUser {
        id: session.user_id,
        email: session.email,
        display_name: session.display_name,
    })
}

async fn refresh_session(state: &AppState, id: Uuid) -> Result<()> {
    state
        .database
        .run_write_transaction(async move |transaction| {
            sqlx::query!(
                "UPDATE sessions SET last_used_at = ? WHERE id = ?",
                transaction.now,
                id
            )
            .execute(&mut transaction.connection)
            .await?;
            Ok(())
        })
        .await
}

pub(super) async fn revoke_session(state: &AppState, token: SessionToken) -> Result<()> {
    let user = authenticate(state, &token).await?;
    let id = token.id;
    state
        .database
        .run_write_transaction(async move |transaction| {
            sqlx::query!("DELETE FROM sessions WHERE id = ?", id)
                .execute(&mut transaction.connection)
                .await?;
            Ok(())
        })
        .await?;
    state.live_updates.revalidate_sessions(user.id);
    Ok(())
}

pub(super) async fn delete_expired_sessions(transaction: &mut WriteTransaction) -> Result<()> {
    let cutoff = transaction.now - IDLE_TIMEOUT;
    sqlx::query!("DELETE FROM sessions WHERE last_used_at <= ?", cutoff)
        .execute(&mut transaction.connection)
        .await?;
    Ok(())
}
