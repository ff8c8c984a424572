//! Account deletion. Other parties keep terms, files, names, times and hashes, but not the email.

use uuid::Uuid;

use super::{EmailAddress, upsert_user};
use crate::agreements::refresh_listings;
use crate::attachments::delete_orphaned_files;
use crate::auth::codes::{CodeScope, verify_code};
use crate::auth::delete_credentials;
use crate::database::WriteTransaction;
use crate::error::Result;
use crate::state::AppState;

/// Deletes the account of whoever holds `email`, who may only ever have responded to a link.
pub async fn delete_account_with_code(
    state: &AppState,
    email: &EmailAddress,
    typed_code: &str,
) -> Result<()> {
    verify_code(state, email, CodeScope::Deletion, typed_code).await?;
    let verified_email = email.clone();
    // An address that was only ever typed as a contact has no user yet.
    let user_id = state
        .database
        .run_write_transaction(async move |transaction| {
            upsert_user(transaction, &verified_email, None, None).await
        })
        .await?;
    delete_account(state, user_id, email.as_str().to_owned()).await
}

pub async fn delete_account(state: &AppState, user_id: Uuid, email: String) -> Result<()> {
    let (agreement_ids, other_parties) = state
        .database
        .run_write_transaction(async move |transaction| {
            delete_credentials(transaction, user_id, &email).await?;
            clear_profile(transaction, user_id).await?;
            let mut agreement_ids = delete_unshared_agreements(transaction, user_id).await?;
            agreement_ids.extend(delete_unshared_uploads(transaction, user_id).await?);
            clear_slots(transaction, user_id, &email).await?;
            clear_drafts_of_others(transaction, &email).await?;
            let other_parties = list_other_parties(transaction, user_id).await?;
            delete_listings(transaction, user_id).await?;
            Ok((agreement_ids, other_parties))
        })
        .await?;

    state.live_updates.revalidate_sessions(user_id);
    for (party_id, agreement_id) in other_parties {
        state.live_updates.publish(&[party_id], agreement_id);
    }
    for agreement_id in agreement_ids {
        delete_orphaned_files(state, agreement_id).await?;
    }
    Ok(())
}

async fn clear_profile(transaction: &mut WriteTransaction, user_id: Uuid) -> Result<()> {
    sqlx::query!(
        "UPDATE users
         SET email = NULL, display_name = NULL, language = 'system', resolved_language = 'en',
             time_zone = 'UTC', default_handles = '{}'
         WHERE id = ?",
        user_id,
    )
    .execute(&mut transaction.connection)
    .await?;
    sqlx::query!("DELETE FROM outbox WHERE recipient_id = ?", user_id)
        .execute(&mut transaction.connection)
        .await?;
    Ok(())
}

/// Deletes the user's drafts, and the agreements to which they are the last party.
async fn delete_unshared_agreements(
    transaction: &mut WriteTransaction,
    user_id: Uuid,
) -> Result<Vec<Uuid>> {
    Ok(sqlx::query_scalar!(
        r#"
        DELETE FROM agreements WHERE id IN (
            SELECT id FROM agreements WHERE author_id = ?1 AND draft_content IS NOT NULL
            UNION ALL
            SELECT agreement_id FROM listings own
            WHERE user_id = ?1
              AND NOT EXISTS (SELECT 1 FROM listings WHERE agreement_id = own.agreement_id AND user_id != ?1)
        )
        RETURNING id AS "id!: Uuid"
        "#,
        user_id,
    )
    .fetch_all(&mut transaction.connection)
    .await?)
}

/// Deletes the rows of the user's uploads that no version names, and returns the agreement id of each.
async fn delete_unshared_uploads(
    transaction: &mut WriteTransaction,
    user_id: Uuid,
) -> Result<Vec<Uuid>> {
    Ok(sqlx::query_scalar!(
        r#"
        DELETE FROM attachments WHERE author_id = ? AND id NOT IN (
            SELECT unhex(item.value ->> 'id', '-') FROM versions, json_each(versions.attachments) AS item
            WHERE versions.agreement_id = attachments.agreement_id
        )
        RETURNING agreement_id AS "agreement_id!: Uuid"
        "#,
        user_id,
    )
    .fetch_all(&mut transaction.connection)
    .await?)
}

async fn clear_slots(transaction: &mut WriteTransaction, user_id: Uuid, email: &str) -> Result<()> {
    // A slot that was reserved for the email is bound to the deleted user, so that nobody else can take it.
    sqlx::query!(
        "UPDATE participants SET contact = NULL, user_id = ifnull(user_id, ?1)
         WHERE contact = ?2
            OR (user_id = ?1 AND agreement_id IN (SELECT agreement_id FROM listings WHERE user_id = ?1))",
        user_id,
        email,
    )
    .execute(&mut transaction.connection)
    .await?;
    sqlx::query!(
        "UPDATE participants SET contact = NULL
         WHERE agreement_id IN (SELECT agreement_id FROM listings WHERE user_id = ? AND scope = 'mine')",
        user_id,
    )
    .execute(&mut transaction.connection)
    .await?;
    Ok(())
}

/// Removes the email where another author's draft has it as a contact or a payment handle.
async fn clear_drafts_of_others(transaction: &mut WriteTransaction, email: &str) -> Result<()> {
    let fields = sqlx::query!(
        r#"
        SELECT a.id AS "agreement_id!: Uuid", cast(field.fullkey AS TEXT) AS "path!: String"
        FROM agreements a CROSS JOIN json_tree(a.draft_content) field
        WHERE a.draft_content IS NOT NULL AND instr(a.draft_content, ?1)
          AND field.atom = ?1 AND (field.key = 'contact' OR field.path = '$.handles')
        "#,
        email,
    )
    .fetch_all(&mut transaction.connection)
    .await?;
    for field in fields {
        sqlx::query!(
            "UPDATE agreements SET draft_content = json_remove(draft_content, ?) WHERE id = ?",
            field.path,
            field.agreement_id,
        )
        .execute(&mut transaction.connection)
        .await?;
    }
    Ok(())
}

/// Returns the user id and the agreement id of each other party to the user's agreements.
async fn list_other_parties(
    transaction: &mut WriteTransaction,
    user_id: Uuid,
) -> Result<Vec<(Uuid, Uuid)>> {
    Ok(sqlx::query!(
        r#"SELECT other.user_id AS "user_id!: Uuid", other.agreement_id AS "agreement_id!: Uuid"
           FROM listings own JOIN listings other USING (agreement_id)
           WHERE own.user_id = ?1 AND other.user_id != ?1"#,
        user_id,
    )
    .map(|row| (row.user_id, row.agreement_id))
    .fetch_all(&mut transaction.connection)
    .await?)
}

/// Deletes the user's listings. Those of the other parties can change with the deletion too.
async fn delete_listings(transaction: &mut WriteTransaction, user_id: Uuid) -> Result<()> {
    let agreement_ids = sqlx::query_scalar!(
        r#"DELETE FROM listings WHERE user_id = ? RETURNING agreement_id AS "agreement_id!: Uuid""#,
        user_id,
    )
    .fetch_all(&mut transaction.connection)
    .await?;
    for agreement_id in agreement_ids {
        refresh_listings(transaction, agreement_id).await?;
    }
    Ok(())
}
