use std::sync::Arc;
use std::time::Duration;

use chrono::TimeDelta;
use consta_server::config::Environment;
use consta_server::drafting::{DraftingSettings, OpenAiDraftingService};
use consta_test_support::{DraftingEndpoint, EndpointAnswer};
use serde_json::{Value, json};

use crate::harness::{Client, TIMEOUT, TestApp, TestResponse};

const CONVERSATION: &str = "Them: Can you lend me $19.99?\nMe: Sure";

async fn request_draft(client: &Client, text: &str) -> TestResponse {
    let body = json!({ "text": text, "language": "es", "defaultCurrency": "MXN" });
    client.post("/ai/draft", body).await
}

/// Drafts through the real client and a local endpoint. Also returns what the endpoint received.
async fn draft_through_endpoint(answer: EndpointAnswer) -> (TestResponse, Value) {
    let timeout = if answer.is_some() {
        TIMEOUT
    } else {
        Duration::from_millis(50)
    };
    let endpoint = DraftingEndpoint::start(answer);
    let environment = Environment::from_iter([
        ("DRAFTING_URL", endpoint.url.as_str()),
        ("DRAFTING_MODEL", "test-model"),
        ("DRAFTING_API_KEY", "test-key"),
    ]);
    let settings = DraftingSettings::from_environment(&environment)
        .unwrap()
        .unwrap();
    let service = OpenAiDraftingService::with_timeout(settings, timeout).unwrap();
    let app = TestApp::start_with(|_| {}, Some(Arc::new(service))).await;
    let response =
        request_draft(&app.sign_in("maya@example.com", "Maya").await, CONVERSATION).await;
    (response, endpoint.get_last_request())
}

fn build_completion(message: Value, finish_reason: &str) -> EndpointAnswer {
    let completion = json!({ "choices": [{ "message": message, "finish_reason": finish_reason }] });
    Some((200, completion.to_string()))
}

fn build_answer_json() -> String {
    json!({ "title": "Loan", "body": "I lend it.", "amount": 19.99, "currency": "USD", "participantNames": ["Ana"] })
        .to_string()
}

async fn expect_drafting_failure(answer: EndpointAnswer) {
    let (response, _) = draft_through_endpoint(answer).await;
    response.expect_problem(502, "drafting_failed");
}

#[actix_web::test]
async fn answer_of_the_endpoint_becomes_a_suggestion() {
    let (response, _) = draft_through_endpoint(build_completion(
        json!({ "content": build_answer_json() }),
        "stop",
    ))
    .await;

    let expected = json!({
        "title": "Loan", "body": "I lend it.", "amountMinor": 1999, "currency": "USD", "participantNames": ["Ana"],
    });
    assert_eq!(response.expect_json(), expected);
}

#[actix_web::test]
async fn endpoint_receives_the_text_apart_from_the_instructions() {
    let (_, received) = draft_through_endpoint(build_completion(
        json!({ "content": build_answer_json() }),
        "stop",
    ))
    .await;

    let body = &received["body"];
    assert_eq!(received["authorization"], "Bearer test-key");
    assert_eq!(body["model"], "test-model");
    assert_eq!(body["response_format"]["json_schema"]["strict"], true);
    assert_eq!(
        body["messages"][1],
        json!({ "role": "user", "content": CONVERSATION })
    );
    let instructions = body["messages"][0]["content"].as_str().unwrap();
    for expected in [
        "Write in Spanish",
        "use MXN",
        "\"additionalProperties\":false",
    ] {
        assert!(instructions.contains(expected), "{expected}");
    }
}

#[actix_web::test]
async fn answer_in_a_code_block_is_accepted() {
    let message = json!({ "content": format!("```json\n{}\n```", build_answer_json()) });
    let (response, _) = draft_through_endpoint(build_completion(message, "stop")).await;

    assert_eq!(response.expect_json()["title"], "Loan");
}

#[actix_web::test]
async fn refusal_is_a_failure() {
    let message = json!({ "content": build_answer_json(), "refusal": "I can't help with that." });
    expect_drafting_failure(build_completion(message, "stop")).await;
}

#[actix_web::test]
async fn null_content_is_a_failure() {
    expect_drafting_failure(build_completion(json!({ "content": null }), "stop")).await;
}

#[actix_web::test]
async fn truncated_answer_is_a_failure_even_when_it_parses() {
    for finish_reason in ["length", "content_filter"] {
        expect_drafting_failure(build_completion(
            json!({ "content": build_answer_json() }),
            finish_reason,
        ))
        .await;
    }
}

#[actix_web::test]
async fn malformed_json_is_a_failure() {
    expect_drafting_failure(Some((200, "<html>".to_owned()))).await;
    expect_drafting_failure(build_completion(
        json!({ "content": "{\"title\": " }),
        "stop",
    ))
    .await;
}

#[actix_web::test]
async fn oversized_response_is_a_failure() {
    let message = json!({ "content": format!("{}{}", build_answer_json(), " ".repeat(300_000)) });
    expect_drafting_failure(build_completion(message, "stop")).await;
}

#[actix_web::test]
async fn rate_limit_of_the_endpoint_is_a_failure() {
    for code in [json!("rate_limit_exceeded"), json!(429)] {
        expect_drafting_failure(Some((
            429,
            json!({ "error": { "code": code } }).to_string(),
        )))
        .await;
    }
}

#[actix_web::test]
async fn stalled_endpoint_times_out() {
    expect_drafting_failure(None).await;
}

#[test]
fn url_without_a_model_is_a_configuration_error() {
    let environment = Environment::from_iter([("DRAFTING_URL", "http://127.0.0.1/v1")]);

    let error = DraftingSettings::from_environment(&environment).unwrap_err();

    assert_eq!(error.to_string(), "DRAFTING_MODEL is required");
}

#[actix_web::test]
async fn drafting_is_unavailable_without_an_endpoint() {
    let app = TestApp::start_with(|_| {}, None).await;
    let maya = app.sign_in("maya@example.com", "Maya").await;

    request_draft(&maya, CONVERSATION)
        .await
        .expect_problem(503, "drafting_unavailable");
}

#[actix_web::test]
async fn drafting_needs_a_session() {
    let app = TestApp::start().await;

    request_draft(&app.anonymous, CONVERSATION)
        .await
        .expect_problem(401, "session_invalid");
}

#[actix_web::test]
async fn text_holds_1_to_10000_code_points() {
    let app = TestApp::start().await;
    let maya = app.sign_in("maya@example.com", "Maya").await;
    let longest_text = "🤝".repeat(10_000);

    request_draft(&maya, &longest_text).await.expect_status(200);
    request_draft(&maya, &format!("{longest_text}a"))
        .await
        .expect_field_error("text", "too_long");
    request_draft(&maya, " \n")
        .await
        .expect_field_error("text", "required");
}

#[actix_web::test]
async fn each_account_makes_30_requests_an_hour() {
    let app = TestApp::start().await;
    let maya = app.sign_in("maya@example.com", "Maya").await;
    let diego = app.sign_in("diego@example.com", "Diego").await;
    for _ in 0..30 {
        request_draft(&maya, CONVERSATION).await.expect_status(200);
    }

    request_draft(&maya, CONVERSATION)
        .await
        .expect_problem(429, "rate_limited");
    request_draft(&diego, CONVERSATION).await.expect_status(200);
    app.clock.advance(TimeDelta::hours(1));
    request_draft(&maya, CONVERSATION).await.expect_status(200);
}
