use reqwest::Method;
use serde_json::json;

use crate::harness::*;

#[actix_web::test]
async fn reading_a_link_logs_no_event() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo"])).await;

    app.anonymous
        .get(&agreement.build_link_path(""))
        .await
        .expect_status(200);
    send_request(
        app.anonymous
            .build_request(Method::HEAD, &agreement.build_link_path("")),
    )
    .await;

    assert_eq!(agreement.list_event_types().await, ["finalized"]);
}

#[actix_web::test]
async fn code_requests_log_one_anonymous_view_per_version() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo", "Sam"])).await;

    agreement
        .request_code(&app, 0, "jo@example.com")
        .await
        .expect_status(204);
    agreement
        .request_code(&app, 1, "sam@example.com")
        .await
        .expect_status(204);

    let events = agreement.list_events().await;
    assert_eq!(
        collect_field(&events, "actor"),
        [json!(null), json!("Maya Chen")]
    );
}

#[actix_web::test]
async fn signed_in_view_is_logged_once_by_name() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo"])).await;
    let jo = app.sign_in_as("Jo").await;

    for _ in 0..2 {
        jo.post(&agreement.build_link_path("/views"), json!({}))
            .await
            .expect_status(204);
    }

    let events = agreement.list_events().await;
    assert_eq!(collect_field(&events, "actor"), ["Jo", "Maya Chen"]);
}

#[actix_web::test]
async fn authors_own_view_is_not_logged() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo"])).await;

    agreement
        .author
        .post(&agreement.build_link_path("/views"), json!({}))
        .await
        .expect_status(204);

    assert_eq!(agreement.list_event_types().await, ["finalized"]);
}

#[actix_web::test]
async fn activity_holds_the_events_of_the_users_agreements_newest_first() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo"])).await;
    app.create_agreement(build_content(&["Sam"])).await;

    let jo = agreement.confirm(&app, 0).await;

    let items = &jo.get("/activity").await.expect_json()["items"];
    assert_eq!(collect_field(items, "type"), ["confirmed", "finalized"]);
    assert_eq!(collect_field(items, "actorIsViewer"), [true, false]);
}

#[actix_web::test]
async fn activity_continues_on_a_second_page() {
    let app = TestApp::start().await;
    let mut agreement = app.create_agreement(build_content(&["Jo"])).await;
    for number in 0..30 {
        agreement
            .revise(json!({ "body": number.to_string() }))
            .await;
    }
    let first_page = agreement.author.get("/activity").await.expect_json();

    let path = format!(
        "/activity?cursor={}",
        first_page["nextCursor"].as_str().unwrap()
    );
    let second_page = agreement.author.get(&path).await.expect_json();

    assert_eq!(collect_field(&second_page["items"], "type"), ["finalized"]);
    assert_eq!(second_page["nextCursor"], json!(null));
}

/// Finalizes more agreements than one page of activity holds, and returns them oldest first.
async fn create_agreements_beyond_a_page(app: &TestApp) -> Vec<TestAgreement> {
    let author = app.sign_in_author().await;
    let mut agreements = Vec::new();
    for _ in 0..40 {
        agreements.push(TestAgreement::create(&author, build_content(&["Jo"])).await);
    }
    agreements
}

#[actix_web::test]
async fn view_of_an_old_agreement_leads_the_activity() {
    let app = TestApp::start().await;
    let oldest = &create_agreements_beyond_a_page(&app).await[0];

    oldest
        .request_code(&app, 0, "jo@example.com")
        .await
        .expect_status(204);

    let page = oldest.author.get("/activity").await.expect_json();
    assert_eq!(page["items"][0]["type"], "viewed");
}

#[actix_web::test]
async fn activity_pages_hold_every_event_once() {
    let app = TestApp::start().await;
    let oldest = &create_agreements_beyond_a_page(&app).await[0];
    oldest.confirm(&app, 0).await;

    let first_page = oldest.author.get("/activity").await.expect_json();
    let path = format!(
        "/activity?cursor={}",
        first_page["nextCursor"].as_str().unwrap()
    );
    let second_page = oldest.author.get(&path).await.expect_json();

    let ids = [first_page, second_page].map(|page| collect_field(&page["items"], "id"));
    assert_eq!(ids.concat(), (1..=41).rev().collect::<Vec<_>>());
}
