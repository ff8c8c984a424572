//! What the archives of one record and of a whole account hold.

use std::collections::HashSet;
use std::sync::Arc;

use uuid::Uuid;

use super::archive::Archive;
use super::issue::{IssuedRecord, Locale, shorten_title};
use super::signed_record::build_proof_files;
use crate::accounts::User;
use crate::agreements::{Access, Credential, authorize};
use crate::attachments::ensure_extension;
use crate::error::{Error, ErrorCode};
use crate::state::AppState;

pub async fn add_account(
    archive: &mut Archive,
    state: &AppState,
    user: &User,
    locale: Locale,
) -> anyhow::Result<()> {
    archive
        .add_bytes("profile.json", &serde_json::to_vec_pretty(user)?)
        .await?;
    let agreement_ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!: Uuid" FROM agreements WHERE author_id = ?1 AND draft_content IS NOT NULL
           UNION ALL
           SELECT agreement_id FROM listings WHERE user_id = ?1"#,
        user.id,
    )
    .fetch_all(&mut *state.database.acquire_reader().await?)
    .await?;

    for agreement_id in agreement_ids {
        let access = match authorize(
            state,
            &Credential::User {
                agreement_id,
                user_id: user.id,
            },
        )
        .await
        {
            // Deleted since it was listed.
            Err(Error::Refused(ErrorCode::NotFound)) => continue,
            result => result?,
        };
        if let Some(draft) = &access.record.draft {
            let directory = format!("drafts/{} {agreement_id}/", shorten_title(&draft.title));
            archive
                .add_bytes(
                    &format!("{directory}draft.json"),
                    &serde_json::to_vec_pretty(draft)?,
                )
                .await?;
            add_attachments(archive, state, &access, &directory).await?;
        } else {
            let record = IssuedRecord::new(state, &access)?;
            let directory = format!(
                "records/{} {agreement_id}/",
                shorten_title(&record.agreement.title)
            );
            add_record(archive, state, &record, locale, &directory).await?;
            add_attachments(archive, state, &access, &directory).await?;
        }
    }
    Ok(())
}

/// `directory` is empty or ends with a slash.
pub async fn add_record(
    archive: &mut Archive,
    state: &AppState,
    record: &Arc<IssuedRecord>,
    locale: Locale,
    directory: &str,
) -> anyhow::Result<()> {
    archive
        .add_bytes(
            &format!("{directory}record.pdf"),
            &record.render(state, locale).await?,
        )
        .await?;
    for file in build_proof_files(&state.record_signer, record) {
        archive
            .add_bytes(&format!("{directory}{}", file.name), &file.content)
            .await?;
    }
    Ok(())
}

/// The names are numbered, because two attachments may share one.
pub async fn add_attachments(
    archive: &mut Archive,
    state: &AppState,
    access: &Access,
    directory: &str,
) -> anyhow::Result<()> {
    let mut added_ids = HashSet::new();
    for attachment in access.list_readable_attachments() {
        if added_ids.insert(attachment.id) {
            let file_name = ensure_extension(&attachment.file_name, &attachment.content_type);
            let name = format!("{directory}attachments/{:02} {file_name}", added_ids.len());
            let path = state
                .attachment_store
                .get_file_path(access.record.id, attachment.id);
            archive.add_file(&name, &path).await?;
        }
    }
    Ok(())
}
