use chrono::TimeDelta;
use serde_json::{Value, json};

use crate::harness::*;

async fn list_items(client: &Client, scope: &str) -> Value {
    client
        .get(&format!("/agreements?scope={scope}"))
        .await
        .expect_json()["items"]
        .take()
}

async fn list_all_titles(client: &Client, scope: &str) -> Vec<Value> {
    let (mut titles, mut cursor) = (Vec::new(), Some(String::new()));
    while let Some(current) = cursor {
        let page = client
            .get(&format!("/agreements?scope={scope}&cursor={current}"))
            .await
            .expect_json();
        titles.extend(collect_field(&page["items"], "title"));
        cursor = page["nextCursor"].as_str().map(str::to_owned);
    }
    titles
}

fn build_numbered_content(number: u32) -> Value {
    merge_json(
        build_content(&["Jo"]),
        json!({ "title": number.to_string() }),
    )
}

#[actix_web::test]
async fn new_account_has_no_agreements() {
    let app = TestApp::start().await;
    let page = app
        .sign_in_author()
        .await
        .get("/agreements?scope=mine")
        .await
        .expect_json();

    assert_eq!(page, json!({ "items": [], "nextCursor": null }));
}

#[actix_web::test]
async fn finalizing_moves_a_draft_to_mine() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo"])).await;

    assert_eq!(
        collect_field(&list_items(&agreement.author, "mine").await, "id"),
        [json!(agreement.id)]
    );
    assert_eq!(list_items(&agreement.author, "drafts").await, json!([]));
}

#[actix_web::test]
async fn row_counts_confirmations() {
    let app = TestApp::start().await;
    let agreement = app
        .create_agreement(build_content(&["Ana", "Jo", "Sam"]))
        .await;
    agreement.confirm(&app, 0).await;
    agreement.confirm(&app, 1).await;

    let row = &list_items(&agreement.author, "mine").await[0];

    assert_eq!(
        (&row["confirmedCount"], &row["participantCount"]),
        (&json!(2), &json!(3))
    );
}

#[actix_web::test]
async fn last_changed_agreement_comes_first() {
    let app = TestApp::start().await;
    let older = app.create_agreement(build_numbered_content(1)).await;
    app.clock.advance(TimeDelta::minutes(1));
    app.create_agreement(build_numbered_content(2)).await;
    app.clock.advance(TimeDelta::minutes(1));

    older.confirm(&app, 0).await;

    assert_eq!(list_all_titles(&older.author, "mine").await, ["1", "2"]);
}

#[actix_web::test]
async fn pages_hold_every_agreement_once_when_times_are_equal() {
    let app = TestApp::start().await;
    let author = app.sign_in_author().await;
    for number in 0..31 {
        TestAgreement::create(&author, build_numbered_content(number)).await;
    }

    let mut titles = list_all_titles(&author, "mine").await;

    titles.sort_by_key(|title| title.as_str().unwrap().parse::<u32>().unwrap());
    assert_eq!(
        titles,
        (0..31).map(|number| number.to_string()).collect::<Vec<_>>()
    );
}

#[actix_web::test]
async fn pages_of_drafts_run_from_newest_to_oldest() {
    let app = TestApp::start().await;
    let author = app.sign_in_author().await;
    for number in 0..35 {
        TestAgreement::create_draft(&author, build_numbered_content(number)).await;
        app.clock.advance(TimeDelta::milliseconds(250));
    }

    assert_eq!(
        list_all_titles(&author, "drafts").await,
        (0..35)
            .rev()
            .map(|number| number.to_string())
            .collect::<Vec<_>>()
    );
}

#[actix_web::test]
async fn malformed_cursor_is_refused() {
    let app = TestApp::start().await;
    app.sign_in_author()
        .await
        .get("/agreements?cursor=x")
        .await
        .expect_field_error("cursor", "invalid");
}

#[actix_web::test]
async fn shared_list_includes_responses_from_before_the_first_sign_in() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo"])).await;
    agreement.confirm_with_code(&app, 0, "jo@example.com").await;

    let items = list_items(&app.sign_in_as("Jo").await, "shared").await;

    assert_eq!(collect_field(&items, "counterpartyName"), ["Maya Chen"]);
}

#[actix_web::test]
async fn typed_contact_alone_puts_nothing_in_that_persons_lists() {
    let app = TestApp::start().await;
    let mut content = build_content(&["Jo"]);
    content["participants"][0]["contact"] = json!("jo@example.com");
    app.create_agreement(content).await;

    assert_eq!(
        list_items(&app.sign_in_as("Jo").await, "shared").await,
        json!([])
    );
}

#[actix_web::test]
async fn revision_awaits_a_bound_participant() {
    let app = TestApp::start().await;
    let mut agreement = app.create_agreement(build_content(&["Jo"])).await;
    let jo = agreement.confirm(&app, 0).await;

    agreement.revise(json!({ "body": "New terms." })).await;

    assert_eq!(
        jo.get("/overview").await.expect_json()["awaitingResponseCount"],
        1
    );
}

#[actix_web::test]
async fn people_from_earlier_agreements_are_suggested_once_each() {
    let app = TestApp::start().await;
    app.create_agreement(build_content(&["Jo", "Sam"])).await;
    app.clock.advance(TimeDelta::minutes(1));
    let author = app.create_agreement(build_content(&["Sam"])).await.author;

    let people = author.get("/people").await.expect_json();

    assert_eq!(collect_field(&people["items"], "name"), ["Sam", "Jo"]);
}
