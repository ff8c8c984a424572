//! Kills the server under write traffic. `CRASH_TEST_KILL_COUNT` and `CRASH_TEST_SEED` change the run.

use std::cell::RefCell;
use std::collections::HashSet;
use std::time::Duration;
use std::{env, fs};

use futures_util::future::join_all;
use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};
use reqwest::{Method, RequestBuilder};
use serde_json::{Value, json};
use sha2::{Digest, Sha256};
use uuid::Uuid;
use uuid::fmt::Hyphenated;

use super::installation::Installation;
use crate::harness::{
    AUTHOR_EMAIL, Client, build_loan_content, build_save_request, build_upload_form, collect_field,
    merge_json, wait_until,
};

const PARTICIPANT_EMAIL: &str = "ana@example.com";
const CLIENT_COUNT: usize = 3;
const WRITES_PER_AGREEMENT: usize = 6;
const FILE_SIZE_BYTES: usize = 256 * 1024;

/// A write that the server acknowledged.
enum Write {
    Draft,
    Upload { path: String, content_hash: String },
    Finalize { content_hash: Value },
    Confirm { responded_at: Value },
    Payment { id: Uuid },
}

type Journal = RefCell<Vec<(Uuid, Write)>>;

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

#[actix_web::test]
async fn acknowledged_writes_and_their_emails_survive_sigkill() {
    let read_setting = |name, default| env::var(name).map_or(default, |text| text.parse().unwrap());
    let mut random = StdRng::seed_from_u64(read_setting("CRASH_TEST_SEED", 1));
    let installation = Installation::create().await;
    let mut server = installation.start_server().await;
    let mut author = server.sign_in(AUTHOR_EMAIL, "Maya").await;
    let mut participant = server.sign_in(PARTICIPANT_EMAIL, "Ana").await;
    let journal = Journal::default();

    for kill_index in 0..read_setting("CRASH_TEST_KILL_COUNT", 3) {
        // The first round is long enough for every kind of write.
        let round_length = CLIENT_COUNT * WRITES_PER_AGREEMENT;
        let write_count = if kill_index == 0 {
            round_length
        } else {
            random.random_range(1..=round_length)
        };
        let target_count = journal.borrow().len() + write_count;
        let kill_delay = Duration::from_micros(random.random_range(0..20_000));
        let traffic = join_all((0..CLIENT_COUNT).map(|_| async {
            while write_agreement(&author, &participant, &journal)
                .await
                .is_ok()
            {}
        }));
        tokio::join!(traffic, async {
            wait_until("enough writes are acknowledged", async || {
                (journal.borrow().len() >= target_count).then_some(())
            })
            .await;
            tokio::time::sleep(kill_delay).await;
            server.send_sigkill().await;
        });
        server = installation.start_server().await;
        (author, participant) = (
            server.resume_session(&author),
            server.resume_session(&participant),
        );
    }

    wait_until_outbox_is_empty(&installation).await;
    let writes = journal.into_inner();
    println!("checking {} acknowledged writes", writes.len());
    let mail_index = MailIndex::build(&installation);
    for (agreement_id, write) in &writes {
        check_write(&mail_index, &author, *agreement_id, write).await;
    }
    check_storage(&installation).await;
}

/// Fails when the connection does. Any refusal fails the test.
async fn try_send(request: RequestBuilder) -> reqwest::Result<Value> {
    let response = request.send().await?;
    let status = response.status();
    let body = response.json().await?;
    assert!(status.is_success(), "{body}");
    Ok(body)
}

/// Takes one agreement from its draft to a payment.
async fn write_agreement(
    author: &Client,
    participant: &Client,
    journal: &Journal,
) -> reqwest::Result<()> {
    let id = Uuid::new_v4();
    let record_write = |write| journal.borrow_mut().push((id, write));
    let send_json = |client: &Client, method, path: String, body: Value| {
        try_send(client.build_request(method, &path).json(&body))
    };
    let path = format!("/agreements/{id}");
    let content = merge_json(build_loan_content(&["Ana"], 5000), json!({ "title": id }));
    let participant_id = content["participants"][0]["id"].clone();
    send_json(
        author,
        Method::PUT,
        path.clone(),
        build_save_request(content.clone(), 0),
    )
    .await?;
    record_write(Write::Draft);

    let mut file = format!("%PDF-1.7 {id}").into_bytes();
    file.resize(FILE_SIZE_BYTES, b' ');
    let content_hash = hex::encode(Sha256::digest(&file));
    let upload = author.build_request(Method::POST, &format!("{path}/attachments"));
    let form = build_upload_form(Uuid::new_v4(), "quote.pdf", &file);
    let attachment_id = try_send(upload.multipart(form)).await?["id"].take();
    let attachment_path = format!("{path}/attachments/{}", attachment_id.as_str().unwrap());
    record_write(Write::Upload {
        path: attachment_path,
        content_hash,
    });

    let content = merge_json(content, json!({ "attachmentIds": [attachment_id] }));
    send_json(
        author,
        Method::PUT,
        path.clone(),
        build_save_request(content, 1),
    )
    .await?;
    record_write(Write::Draft);

    let agreement = send_json(
        author,
        Method::POST,
        format!("{path}/finalize"),
        json!({ "lockVersion": 2 }),
    )
    .await?;
    let content_hash = &agreement["contentHash"];
    record_write(Write::Finalize {
        content_hash: content_hash.clone(),
    });

    let link_path = format!(
        "/links/{}/response",
        agreement["shareToken"].as_str().unwrap()
    );
    let body = json!({ "participantId": participant_id, "name": "Ana", "decision": "confirm", "contentHash": content_hash });
    let mut receipt = send_json(participant, Method::POST, link_path, body).await?;
    record_write(Write::Confirm {
        responded_at: receipt["respondedAt"].take(),
    });

    let payment_id = Uuid::new_v4();
    let body = json!({ "participantId": participant_id, "amountMinor": 1000, "currency": "USD" });
    send_json(
        participant,
        Method::PUT,
        format!("{path}/payments/{payment_id}"),
        body,
    )
    .await?;
    record_write(Write::Payment { id: payment_id });
    Ok(())
}

/// Times out only if the worker stops making progress, since a long run leaves a long queue.
async fn wait_until_outbox_is_empty(installation: &Installation) {
    let mut remaining_count = installation.count_queued_emails().await;
    while remaining_count > 0 {
        remaining_count = wait_until("the next email is sent", async || {
            Some(installation.count_queued_emails().await).filter(|count| *count < remaining_count)
        })
        .await;
    }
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
async fn check_storage(installation: &Installation) {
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
                .join(format!("attachments/{agreement_id}/{id}")),
        )
        .unwrap();
        assert_eq!(hex::encode(Sha256::digest(file)), expected_hash);
    }
}
