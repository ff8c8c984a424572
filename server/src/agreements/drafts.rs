//! Saving and deleting drafts. A draft is one row, and a save without attachments is one statement.

use sqlx::types::Json;
use uuid::Uuid;

use super::access::{Access, Credential, Viewer};
use super::content::AgreementContent;
use super::lists::build_search_text;
use super::record::{Record, RecordKey, load_record};
use crate::attachments::delete_orphaned_files;
use crate::auth::AuthenticatedUser;
use crate::database::WriteTransaction;
use crate::error::{ErrorCode, Result};
use crate::limits::MAX_DRAFT_COUNT;
use crate::state::AppState;

pub struct DraftSave {
    pub agreement_id: Uuid,
    pub content: AgreementContent,
    /// The lock version that the author edited; 0 for a new draft.
    pub lock_version: i64,
    pub mutation_id: Uuid,
}

pub async fn save_draft(
    state: &AppState,
    author: AuthenticatedUser,
    mut save: DraftSave,
) -> Result<Access> {
    save.content = save.content.into_draft()?;
    let content = &save.content;
    let names = content
        .participants
        .iter()
        .map(|participant| participant.name.as_str());
    let search_text = build_search_text(
        [content.title.as_str(), &content.body]
            .into_iter()
            .chain(names),
    );
    let credential = Credential::User {
        agreement_id: save.agreement_id,
        user_id: author.id,
    };

    let record = state
        .database
        .run_write_transaction(async move |transaction| {
            if !write_draft(transaction, author.id, &save, &search_text).await? {
                return resolve_unapplied_save(transaction, author.id, &save).await;
            }
            if save.content.attachment_ids.is_empty() {
                return Ok(Record {
                    id: save.agreement_id,
                    author_id: author.id,
                    author_email: Some(author.email),
                    author_display_name: author.display_name,
                    lock_version: save.lock_version + 1,
                    ai_drafted: save.content.ai_drafted,
                    updated_at: transaction.now,
                    draft: Some(save.content),
                    ..Record::default()
                });
            }
            let record = load_own_record(transaction, author.id, save.agreement_id).await?;
            record.select_uploads(&save.content.attachment_ids)?;
            Ok(record)
        })
        .await?;
    Ok(Access {
        record,
        viewer: Viewer::Author,
        credential,
    })
}

/// Returns whether the row was written.
async fn write_draft(
    transaction: &mut WriteTransaction,
    author_id: Uuid,
    save: &DraftSave,
    search_text: &str,
) -> Result<bool> {
    let content = Json(&save.content);
    let result = if save.lock_version == 0 {
        sqlx::query!(
            "INSERT INTO agreements
                 (id, author_id, draft_content, draft_search_text, lock_version, save_mutation_id, saved_at, ai_drafted)
             SELECT ?, id, ?, ?, 1, ?, ?, ? FROM users
             WHERE id = ? AND email IS NOT NULL
               AND (SELECT count(*) FROM agreements WHERE author_id = users.id AND draft_content IS NOT NULL) < ?
             ON CONFLICT DO NOTHING",
            save.agreement_id,
            content,
            search_text,
            save.mutation_id,
            transaction.now,
            save.content.ai_drafted,
            author_id,
            MAX_DRAFT_COUNT,
        )
        .execute(&mut transaction.connection)
        .await?
    } else {
        sqlx::query!(
            "UPDATE agreements
             SET draft_content = ?, draft_search_text = ?, lock_version = lock_version + 1,
                 save_mutation_id = ?, saved_at = ?, ai_drafted = ?
             WHERE id = ? AND author_id = ? AND lock_version = ? AND draft_content IS NOT NULL",
            content,
            search_text,
            save.mutation_id,
            transaction.now,
            save.content.ai_drafted,
            save.agreement_id,
            author_id,
            save.lock_version,
        )
        .execute(&mut transaction.connection)
        .await?
    };
    Ok(result.rows_affected() == 1)
}

/// Returns the stored record where `save` repeats the last one, and otherwise the reason for refusal.
async fn resolve_unapplied_save(
    transaction: &mut WriteTransaction,
    author_id: Uuid,
    save: &DraftSave,
) -> Result<Record> {
    let refusal = match load_record(
        &mut transaction.connection,
        RecordKey::Id(save.agreement_id),
    )
    .await?
    {
        None if save.lock_version == 0 => ErrorCode::DraftLimitReached,
        None => ErrorCode::NotFound,
        Some(record) => match refuse_other_users(record, author_id)? {
            record if record.is_deleted() => ErrorCode::NotFound,
            record if record.save_mutation_id == save.mutation_id => return Ok(record),
            record if record.draft.is_none() => ErrorCode::AgreementFinalized,
            _ => ErrorCode::DraftConflict,
        },
    };
    Err(refusal.into())
}

pub async fn delete_draft(state: &AppState, author_id: Uuid, agreement_id: Uuid) -> Result<()> {
    state
        .database
        .run_write_transaction(async move |transaction| {
            if !load_own_record(transaction, author_id, agreement_id)
                .await?
                .versions
                .is_empty()
            {
                return Err(ErrorCode::AgreementFinalized.into());
            }
            sqlx::query!(
                "UPDATE agreements SET draft_content = NULL, draft_search_text = NULL WHERE id = ?",
                agreement_id,
            )
            .execute(&mut transaction.connection)
            .await?;
            sqlx::query!(
                "DELETE FROM attachments WHERE agreement_id = ?",
                agreement_id
            )
            .execute(&mut transaction.connection)
            .await?;
            Ok(())
        })
        .await?;
    delete_orphaned_files(state, agreement_id).await
}

/// Unlike `authorize`, this also returns a deleted draft.
async fn load_own_record(
    transaction: &mut WriteTransaction,
    author_id: Uuid,
    agreement_id: Uuid,
) -> Result<Record> {
    let record = load_record(&mut transaction.connection, RecordKey::Id(agreement_id)).await?;
    refuse_other_users(record.ok_or(ErrorCode::NotFound)?, author_id)
}

fn refuse_other_users(record: Record, user_id: Uuid) -> Result<Record> {
    match Viewer::of_user(&record, user_id) {
        Some(Viewer::Author) => Ok(record),
        Some(_) => Err(ErrorCode::Forbidden.into()),
        None => Err(ErrorCode::NotFound.into()),
    }
}
