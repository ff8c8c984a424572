use serde_json::{Value, json};

use crate::harness::*;

fn build_searchable_content() -> Value {
    merge_json(
        build_content(&["Ana Núñez"]),
        json!({ "title": "Préstamo", "body": "100% for the CLUTCH" }),
    )
}

async fn count_matches(client: &Client, scope: &str, query: &str) -> usize {
    let parameters = url::form_urlencoded::Serializer::new(String::new())
        .append_pair("query", query)
        .finish();
    let page = client
        .get(&format!("/agreements?scope={scope}&{parameters}"))
        .await
        .expect_json();
    page["items"].as_array().unwrap().len()
}

#[actix_web::test]
async fn search_matches_title_terms_and_people_ignoring_accents_and_case() {
    let app = TestApp::start().await;
    let author = app
        .create_agreement(build_searchable_content())
        .await
        .author;

    for query in ["prestamo", "PRÉST", "clutch", "nunez", "ana clutch"] {
        assert_eq!(
            count_matches(&author, "mine", query).await,
            1,
            "query {query}"
        );
    }
}

#[actix_web::test]
async fn search_needs_every_word() {
    let app = TestApp::start().await;
    let author = app
        .create_agreement(build_searchable_content())
        .await
        .author;

    assert_eq!(count_matches(&author, "mine", "clutch bicycle").await, 0);
}

#[actix_web::test]
async fn search_matches_punctuation_literally() {
    let app = TestApp::start().await;
    let author = app
        .create_agreement(build_searchable_content())
        .await
        .author;

    assert_eq!(count_matches(&author, "mine", "100%").await, 1);
    assert_eq!(count_matches(&author, "mine", "c%h' OR \"_").await, 0);
}

#[actix_web::test]
async fn search_covers_drafts() {
    let app = TestApp::start().await;
    let author = app.create_draft(build_searchable_content()).await.author;

    assert_eq!(count_matches(&author, "drafts", "nunez").await, 1);
    assert_eq!(count_matches(&author, "drafts", "bicycle").await, 0);
}

#[actix_web::test]
async fn removed_participant_cannot_search_later_terms() {
    let app = TestApp::start().await;
    let mut agreement = app.create_agreement(build_content(&["Jo", "Sam"])).await;
    let sam = agreement.confirm(&app, 1).await;
    agreement.remove_participant(1).await;

    agreement.revise(json!({ "body": "Confidential" })).await;

    assert_eq!(count_matches(&sam, "shared", "confidential").await, 0);
}

#[actix_web::test]
async fn query_is_limited_to_200_code_points() {
    let app = TestApp::start().await;
    let author = app.sign_in_author().await;

    author
        .get(&format!("/agreements?query={}", "a".repeat(200)))
        .await
        .expect_status(200);
    author
        .get(&format!("/agreements?query={}", "a".repeat(201)))
        .await
        .expect_field_error("query", "too_long");
}
