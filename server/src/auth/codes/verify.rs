use sha2::{Digest, Sha256};

use super::{CODE_DIGIT_COUNT, CODE_LIFETIME, CodeScope};
use crate::accounts::EmailAddress;
use crate::database::WriteTransaction;
use crate::error::{ErrorCode, Result};
use crate::language::Language;
use crate::limits::MAX_CODE_ATTEMPT_COUNT;
use crate::state::AppState;

/// Proof that the request had the right code. The code stays unused until `consume` commits.
#[derive(Debug, Clone)]
pub struct VerifiedCode {
    id: i64,
    /// The language in which the code was requested.
    pub language: Language,
}

impl VerifiedCode {
    /// Uses the code for the request that `purpose` identifies.
    ///
    /// A used code is accepted again for the same `purpose`, so that the request can be retried.
    pub async fn consume(&self, transaction: &mut WriteTransaction, purpose: &str) -> Result<()> {
        let purpose_digest = hex::encode(Sha256::digest(purpose));
        let result = sqlx::query!(
            "UPDATE verification_codes SET purpose_digest = ?1
             WHERE id = ?2 AND ifnull(purpose_digest, ?1) = ?1",
            purpose_digest,
            self.id,
        )
        .execute(&mut transaction.connection)
        .await?;
        if result.rows_affected() == 0 {
            return Err(ErrorCode::CodeExpired.into());
        }
        Ok(())
    }
}

struct StoredCode {
    id: i64,
    code_hash: String,
    language: Language,
    /// Neither used nor locked.
    is_usable: bool,
}

/// Checks `typed_code` against the newest code of `email` and `scope`. Only a wrong code costs an attempt.
pub async fn verify_code(
    state: &AppState,
    email: &EmailAddress,
    scope: CodeScope,
    typed_code: &str,
) -> Result<VerifiedCode> {
    let code = normalize_code(typed_code).ok_or(ErrorCode::CodeInvalid)?;
    let StoredCode {
        id,
        code_hash,
        language,
        ..
    } = find_current_code(state, email, scope)
        .await?
        .ok_or(ErrorCode::CodeExpired)?;
    state.code_guards.check_limiter.check(&id)?;

    // Held until the refund, so that simultaneous retries of a right code do not add up to a lock.
    let hasher = state.code_guards.hash_queue.acquire().await?;
    let attempt_count = state
        .database
        .run_write_transaction(async move |transaction| count_attempt(transaction, id).await)
        .await?;
    if !hasher.matches_hash(&state.keys, &code, code_hash).await? {
        return Err(if attempt_count < MAX_CODE_ATTEMPT_COUNT {
            ErrorCode::CodeInvalid.into()
        } else {
            ErrorCode::CodeLocked.into()
        });
    }
    state
        .database
        .run_write_transaction(async move |transaction| refund_attempt(transaction, id).await)
        .await?;
    Ok(VerifiedCode { id, language })
}

/// Whether the newest code of `email` and `scope` is neither used, locked nor expired.
pub async fn has_usable_code(
    state: &AppState,
    email: &EmailAddress,
    scope: CodeScope,
) -> Result<bool> {
    let code = find_current_code(state, email, scope).await?;
    Ok(code.is_some_and(|code| code.is_usable))
}

fn normalize_code(typed_code: &str) -> Option<String> {
    let code = typed_code.replace(
        |character: char| character.is_whitespace() || character == '-',
        "",
    );
    (code.len() == CODE_DIGIT_COUNT && code.bytes().all(|byte| byte.is_ascii_digit()))
        .then_some(code)
}

async fn find_current_code(
    state: &AppState,
    email: &EmailAddress,
    scope: CodeScope,
) -> Result<Option<StoredCode>> {
    let email = email.as_str();
    let scope = scope.to_string();
    let cutoff = state.clock.now() - CODE_LIFETIME;
    Ok(sqlx::query_as!(
        StoredCode,
        r#"SELECT id AS "id!", code_hash, language AS "language: _",
                  purpose_digest IS NULL AND attempt_count < ? AS "is_usable!: bool"
           FROM verification_codes
           WHERE email = ? AND scope = ? AND created_at > ? ORDER BY id DESC LIMIT 1"#,
        MAX_CODE_ATTEMPT_COUNT,
        email,
        scope,
        cutoff,
    )
    .fetch_optional(&mut *state.database.acquire_reader().await?)
    .await?)
}

/// Returns the attempt count, this attempt included.
async fn count_attempt(transaction: &mut WriteTransaction, code_id: i64) -> Result<i64> {
    sqlx::query_scalar!(
        "UPDATE verification_codes SET attempt_count = attempt_count + 1
         WHERE id = ? AND attempt_count < ? RETURNING attempt_count",
        code_id,
        MAX_CODE_ATTEMPT_COUNT,
    )
    .fetch_optional(&mut transaction.connection)
    .await?
    .ok_or(ErrorCode::CodeLocked.into())
}

async fn refund_attempt(transaction: &mut WriteTransaction, code_id: i64) -> Result<()> {
    sqlx::query!(
        "UPDATE verification_codes SET attempt_count = attempt_count - 1 WHERE id = ?",
        code_id
    )
    .execute(&mut transaction.connection)
    .await?;
    Ok(())
}
