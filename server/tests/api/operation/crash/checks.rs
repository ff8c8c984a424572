use std::collections::HashSet;
use std::fs;

use consta_server::attachments::build_relative_path;
use futures_util::{StreamExt, stream};
use serde_json::json;
use sha2::{Digest, Sha256};
use uuid::Uuid;
use uuid::fmt::Hyphenated;

use super::PARTICIPANT_EMAIL;
use super::traffic::Write;
use crate::harness::{AUTHOR_EMAIL, Client, collect_field};
use crate::operation::installation::Installation;

const CONCURRENT_CHECK_COUNT: usize = 8;

/// The ids of the agreements for which each kind of email arrived.
struct MailIndex {
    author_completions: HashSet<Uuid>,
    participant_completions: HashSet<Uuid>,
    payment_claims: HashSet<Uuid>,
}

impl MailIndex {
    /// An email names its agreement's id, because the test uses that as the title.
    fn build(installation: &Installation) -> Self {
        let collect_ids = |recipient, phrase| {
            let messages = installation.smtp.list_messages_to(recipient);
            messages
                .iter()
                .filter_map(|message| Some(message.split_once("Content-Type: text/html")?.0))
                .filter(|text| text.contains(phrase))
                .flat_map(|text| text.as_bytes().windows(Hyphenated::LENGTH))
                .filter_map(|window| Uuid::try_parse_ascii(window).ok())
                .collect()
        };
        Self {
            author_completions: collect_ids(AUTHOR_EMAIL, "Confirmed by everyone"),
            participant_completions: collect_ids(PARTICIPANT_EMAIL, "Confirmed by everyone"),
            payment_claims: collect_ids(AUTHOR_EMAIL, "says they paid"),
        }
    }
}

pub async fn check_writes(installation: &Installation, author: &Client, writes: &[(Uuid, Write)]) {
    let mail_index = &MailIndex::build(installation);
    stream::iter(writes)
        .for_each_concurrent(CONCURRENT_CHECK_COUNT, |(id, write)| {
            check_write(mail_index, author, *id, write)
        })
        .await;
}

async fn check_write(mail_index: &MailIndex, author: &Client, id: Uuid, write: &Write) {
    let agreement = author.get(&format!("/agreements/{id}")).await.expect_json();
    match write {
        Write::Draft => assert_eq!(agreement["title"], json!(id)),
        Write::Upload { path, content_hash } => {
            assert_eq!(
                &hex::encode(Sha256::digest(author.get(path).await.body)),
                content_hash
            );
        }
        Write::Finalize { content_hash } => assert_eq!(&agreement["contentHash"], content_hash),
        Write::Confirm { responded_at } => {
            assert_eq!(&agreement["participants"][0]["respondedAt"], responded_at);
            assert!(mail_index.author_completions.contains(&id));
            assert!(mail_index.participant_completions.contains(&id));
        }
        Write::Payment { id: payment_id } => {
            assert_eq!(
                collect_field(&agreement["payments"], "id"),
                [json!(payment_id)]
            );
            assert!(mail_index.payment_claims.contains(&id));
        }
    }
}

/// Covers the writes that committed and were never acknowledged too.
pub async fn check_storage(installation: &Installation) {
    let connection = &mut installation.open_database().await;
    let integrity: String = sqlx::query_scalar("PRAGMA integrity_check")
        .fetch_one(&mut *connection)
        .await
        .unwrap();
    assert_eq!(integrity, "ok");
    assert!(
        sqlx::query("PRAGMA foreign_key_check")
            .fetch_all(&mut *connection)
            .await
            .unwrap()
            .is_empty()
    );

    let query = sqlx::query_as("SELECT agreement_id, id, sha256 FROM attachments");
    let attachments: Vec<(Uuid, Uuid, String)> = query.fetch_all(connection).await.unwrap();
    for (agreement_id, id, expected_hash) in attachments {
        let file = fs::read(
            installation
                .get_path()
                .join(build_relative_path(agreement_id, id)),
        )
        .unwrap();
        assert_eq!(hex::encode(Sha256::digest(file)), expected_hash);
    }
}
