use chrono::{DateTime, TimeDelta, Utc};
use sqlx::SqliteExecutor;

use super::{CODE_DIGIT_COUNT, CodeScope, UNUSED_CODE_LIMIT_PERIOD};
use crate::accounts::EmailAddress;
use crate::auth::ClientAddress;
use crate::database::WriteTransaction;
use crate::email::{self, render_code_email};
use crate::error::{Error, ErrorCode, Result};
use crate::language::Language;
use crate::limits::MAX_UNUSED_CODES_PER_EMAIL;
use crate::state::AppState;

pub const COOLDOWN: TimeDelta = TimeDelta::seconds(60);

struct CodeRequest {
    email: String,
    scope: String,
    language: Language,
    client_address: String,
    max_unused_codes_per_address: usize,
}

/// Emails a new code, which replaces the previous one of `email` and `scope`.
///
/// If the mail cannot be sent, no cooldown starts and the previous code stays valid.
pub async fn send_code(
    state: &AppState,
    email: &EmailAddress,
    scope: CodeScope,
    language: Language,
    client_address: ClientAddress,
) -> Result<()> {
    state.code_guards.count_request(client_address)?;
    let request = CodeRequest {
        email: email.as_str().to_owned(),
        scope: scope.to_string(),
        language,
        client_address: client_address.to_string(),
        max_unused_codes_per_address: state.config.max_unused_codes_per_address,
    };
    // This check avoids hashing for a refused request. `insert_code` repeats the check atomically.
    check_limits(
        &mut *state.database.acquire_reader().await?,
        &request,
        state.clock.now(),
    )
    .await?;

    let code = format!("{:0CODE_DIGIT_COUNT$}", rand::random_range(0..1_000_000));
    let message = render_code_email(email, scope, language, &code)?;
    let code_hash = {
        let hasher = state.code_guards.hash_queue.acquire().await?;
        hasher.hash_code(&state.keys, &code).await?
    };
    let code_id = state
        .database
        .run_write_transaction(async move |transaction| {
            insert_code(transaction, &request, &code_hash).await
        })
        .await?;

    if let Err(error) = email::send_within(state, message, email::CODE_TIMEOUT).await {
        tracing::warn!(%error, "failed to send a verification code");
        delete_code(state, code_id).await?;
        return Err(ErrorCode::MailUnavailable.into());
    }
    Ok(())
}

async fn check_limits(
    executor: impl SqliteExecutor<'_>,
    request: &CodeRequest,
    now: DateTime<Utc>,
) -> Result<()> {
    let period_start = now - UNUSED_CODE_LIMIT_PERIOD;
    let codes = sqlx::query!(
        r#"SELECT scope, client_address, created_at AS "created_at: DateTime<Utc>", purpose_digest
           FROM verification_codes WHERE email = ? AND created_at > ? ORDER BY id DESC"#,
        request.email,
        period_start,
    )
    .fetch_all(executor)
    .await?;

    let unused_codes = codes.iter().filter(|code| code.purpose_digest.is_none());
    let limiting_codes = [
        unused_codes.clone().nth(MAX_UNUSED_CODES_PER_EMAIL - 1),
        unused_codes
            .filter(|code| code.client_address == request.client_address)
            .nth(request.max_unused_codes_per_address - 1),
    ];
    if let Some(created_at) = limiting_codes
        .iter()
        .flatten()
        .map(|code| code.created_at)
        .max()
    {
        return Err(build_throttled_error(
            ErrorCode::RateLimited,
            created_at - period_start,
        ));
    }
    match codes.iter().find(|code| code.scope == request.scope) {
        Some(code) if now < code.created_at + COOLDOWN => Err(build_throttled_error(
            ErrorCode::CodeCooldown,
            code.created_at + COOLDOWN - now,
        )),
        _ => Ok(()),
    }
}

fn build_throttled_error(code: ErrorCode, delay: TimeDelta) -> Error {
    Error::throttled(code, delay.to_std().unwrap_or_default())
}

async fn insert_code(
    transaction: &mut WriteTransaction,
    request: &CodeRequest,
    code_hash: &str,
) -> Result<i64> {
    check_limits(&mut transaction.connection, request, transaction.now).await?;
    let result = sqlx::query!(
        "INSERT INTO verification_codes (email, scope, code_hash, language, client_address, created_at)
         VALUES (?, ?, ?, ?, ?, ?)",
        request.email,
        request.scope,
        code_hash,
        request.language,
        request.client_address,
        transaction.now,
    )
    .execute(&mut transaction.connection)
    .await?;
    Ok(result.last_insert_rowid())
}

/// A code with a failed attempt stays, so that a mail outage gives no unlimited attempts.
async fn delete_code(state: &AppState, code_id: i64) -> Result<()> {
    state
        .database
        .run_write_transaction(async move |transaction| {
            sqlx::query!(
                "DELETE FROM verification_codes WHERE id = ? AND attempt_count = 0",
                code_id
            )
            .execute(&mut transaction.connection)
            .await?;
            Ok(())
        })
        .await
}
