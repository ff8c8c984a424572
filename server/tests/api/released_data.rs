//! Opens a data directory that release 1.0.0 wrote, with invented people and keys.
//!
//! The fixture is never regenerated: later releases must keep reading it.

use std::path::Path;

use serde_json::{Value, json};
use sha2::{Digest, Sha256};
use sqlx::{Connection, SqliteConnection};

use crate::harness::{Client, TestApp, collect_field, copy_directory};

const FIXTURE_DIRECTORY: &str = concat!(env!("CARGO_MANIFEST_DIR"), "/tests/fixtures/data-1.0.0");
const DAY_AFTER_FIXTURE: &str = "2027-01-11T12:00:00Z";

async fn open_fixture() -> TestApp {
    let app = TestApp::start_on_copy(Path::new(FIXTURE_DIRECTORY)).await;
    app.clock.set(DAY_AFTER_FIXTURE.parse().unwrap());
    app
}

/// A token that release 1.0.0 issued.
fn get_token(name: &str) -> String {
    let tokens: Value =
        serde_json::from_str(include_str!("../fixtures/tokens-1.0.0.json")).unwrap();
    tokens[name].as_str().unwrap().to_owned()
}

async fn read_agreements(app: &TestApp, scope: &str) -> Value {
    let maya = Client::new(&app.base_url, Some(get_token("sessionToken")));
    let page = maya
        .get(&format!("/agreements?scope={scope}"))
        .await
        .expect_json();
    let mut agreements = Vec::new();
    for id in collect_field(&page["items"], "id") {
        agreements.push(
            maya.get(&format!("/agreements/{}", id.as_str().unwrap()))
                .await
                .expect_json(),
        );
    }
    json!(agreements)
}

#[actix_web::test]
async fn records_keep_their_statuses_balances_and_hashes() {
    let agreements = read_agreements(&open_fixture().await, "mine").await;

    let statuses = ["confirmed", "confirmed", "pending", "confirmed", "declined"];
    assert_eq!(collect_field(&agreements, "status"), statuses);
    assert_eq!(agreements[0]["outstandingMinor"], 32000);
    for agreement in agreements.as_array().unwrap() {
        let snapshot = agreement["snapshot"].as_str().unwrap();
        assert_eq!(
            agreement["contentHash"],
            hex::encode(Sha256::digest(snapshot))
        );
    }
}

#[actix_web::test]
async fn draft_stays_readable() {
    let app = open_fixture().await;

    assert_eq!(
        read_agreements(&app, "drafts").await[0]["title"],
        "Dog sitting"
    );
}

#[actix_web::test]
async fn revised_record_keeps_its_confirmed_version() {
    let app = open_fixture().await;

    assert_eq!(
        read_agreements(&app, "shared").await[0]["confirmedVersion"]["version"],
        1
    );
}

#[actix_web::test]
async fn activity_still_starts_with_the_newest_event() {
    let app = open_fixture().await;
    let maya = Client::new(&app.base_url, Some(get_token("sessionToken")));

    let page = maya.get("/activity").await.expect_json();

    assert_eq!(page["items"][0]["title"], "Cabin weekend");
}

#[actix_web::test]
async fn every_listing_names_an_event_of_its_agreement() {
    let app = open_fixture().await;

    let unmatched_count: i64 = app
        .query_scalar(
            "SELECT count(*) FROM listings LEFT JOIN events
                 ON events.id = last_event_id AND events.agreement_id = listings.agreement_id
             WHERE events.id IS NULL",
        )
        .await;

    assert_eq!(unmatched_count, 0);
}

#[actix_web::test]
async fn list_rows_are_recomputed_where_a_removed_participant_may_have_paid() {
    let directory = copy_directory(Path::new(FIXTURE_DIRECTORY));
    let database_path = directory.path().join("consta.db");
    let mut connection = SqliteConnection::connect(database_path.to_str().unwrap())
        .await
        .unwrap();
    sqlx::query(
        "INSERT INTO participants (key, agreement_id, id, first_version, last_version)
         SELECT randomblob(16), agreement_id, randomblob(16), 0, 0 FROM payments;
         UPDATE listings SET summary = json_set(summary, '$.outstandingMinor', 1)",
    )
    .execute(&mut connection)
    .await
    .unwrap();
    connection.close().await.unwrap();

    let app = TestApp::start_on_copy(directory.path()).await;

    let maya = Client::new(&app.base_url, Some(get_token("sessionToken")));
    let page = maya.get("/agreements?scope=mine").await.expect_json();
    assert_eq!(page["items"][0]["outstandingMinor"], 32000);
}

#[actix_web::test]
async fn shared_link_still_serves_its_attachment() {
    let app = open_fixture().await;

    let agreement = app
        .anonymous
        .get(&format!("/links/{}", get_token("shareToken")))
        .await
        .expect_json();

    let attachment = &agreement["attachments"][0];
    let file = app
        .anonymous
        .get(attachment["url"].as_str().unwrap())
        .await
        .body;
    assert_eq!(attachment["sha256"], hex::encode(Sha256::digest(file)));
}

#[actix_web::test]
async fn receipt_link_still_opens() {
    let app = open_fixture().await;

    let page = app
        .anonymous
        .get(&format!("/r/{}", get_token("receiptToken")))
        .await;

    assert!(page.expect_status(200).text().contains("Cabin weekend"));
}

#[actix_web::test]
async fn queued_email_is_still_sent() {
    let app = open_fixture().await;

    app.flush_outbox().await;

    assert_eq!(
        app.mailer.list_emails_to("sam@example.com")[0].subject,
        "Everyone confirmed “Cabin weekend”"
    );
}
