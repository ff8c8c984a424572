use serde_json::{Value, json};
use uuid::Uuid;

use crate::harness::*;

async fn try_save(app: &TestApp, overrides: Value) -> TestResponse {
    let body = build_save_request(merge_json(build_content(&["Jo"]), overrides), 0);
    app.sign_in_author()
        .await
        .put(&format!("/agreements/{}", Uuid::new_v4()), body)
        .await
}

async fn try_finalize(app: &TestApp, overrides: Value) -> TestResponse {
    app.create_draft(merge_json(build_content(&["Jo"]), overrides))
        .await
        .finalize()
        .await
}

fn build_participants_with(field: &str, values: &[Value]) -> Value {
    let participants = values
        .iter()
        .map(|value| merge_json(build_participant("Jo"), json!({ field: value })));
    json!({ "participants": participants.collect::<Vec<_>>() })
}

#[actix_web::test]
async fn title_is_limited_to_120_code_points() {
    let app = TestApp::start().await;
    try_save(&app, json!({ "title": "🤝".repeat(120) }))
        .await
        .expect_status(200);
    try_save(&app, json!({ "title": "a".repeat(121) }))
        .await
        .expect_field_error("title", "too_long");
}

#[actix_web::test]
async fn body_is_limited_to_5000_code_points() {
    let app = TestApp::start().await;
    try_save(&app, json!({ "body": "🤝".repeat(5000) }))
        .await
        .expect_status(200);
    try_save(&app, json!({ "body": "a".repeat(5001) }))
        .await
        .expect_field_error("body", "too_long");
}

#[actix_web::test]
async fn participant_name_is_limited_to_80_code_points() {
    let app = TestApp::start().await;
    try_save(&app, build_content(&[&"張".repeat(80)]))
        .await
        .expect_status(200);
    try_save(&app, build_content(&[&"a".repeat(81)]))
        .await
        .expect_field_error("participants.0.name", "too_long");
}

#[actix_web::test]
async fn agreement_has_at_most_20_participants() {
    let app = TestApp::start().await;
    try_finalize(&app, build_content(&["Jo"; 20]))
        .await
        .expect_status(200);
    try_save(&app, build_content(&["Jo"; 21]))
        .await
        .expect_field_error("participants", "too_many");
}

#[actix_web::test]
async fn participant_ids_are_unique() {
    let app = TestApp::start().await;
    let participant = build_participant("Jo");

    let response = try_save(&app, json!({ "participants": [participant, participant] })).await;

    response.expect_field_error("participants", "duplicate");
}

#[actix_web::test]
async fn amount_is_at_most_one_million() {
    let app = TestApp::start().await;
    try_save(&app, build_loan_content(&["Jo"], 100_000_000))
        .await
        .expect_status(200);
    try_save(&app, build_loan_content(&["Jo"], 100_000_001))
        .await
        .expect_field_error("amountMinor", "amount_too_large");
}

#[actix_web::test]
async fn amount_is_greater_than_zero() {
    let app = TestApp::start().await;
    try_save(&app, build_loan_content(&["Jo"], 1))
        .await
        .expect_status(200);
    try_save(&app, build_loan_content(&["Jo"], 0))
        .await
        .expect_field_error("amountMinor", "amount_zero");
}

#[actix_web::test]
async fn amount_needs_a_currency() {
    let app = TestApp::start().await;
    try_save(&app, json!({ "amountMinor": 500 }))
        .await
        .expect_field_error("currency", "required");
}

#[actix_web::test]
async fn finalize_without_a_participant_is_refused() {
    let app = TestApp::start().await;
    try_finalize(&app, build_content(&[]))
        .await
        .expect_field_error("participants", "participants_required");
}

#[actix_web::test]
async fn finalize_reports_every_missing_field_at_once() {
    let app = TestApp::start().await;
    let response = try_finalize(&app, json!({ "title": "  ", "body": "" })).await;

    assert_eq!(
        collect_field(&response.json()["errors"], "field"),
        ["title", "body"]
    );
}

#[actix_web::test]
async fn phone_number_is_a_valid_contact() {
    let app = TestApp::start().await;
    let overrides =
        build_participants_with("contact", &[json!("\u{202a}+52 (55) 1234-5678\u{202c}")]);

    let agreement = try_finalize(&app, overrides).await.expect_json();

    assert_eq!(
        agreement["participants"][0]["contact"],
        "+52 (55) 1234-5678"
    );
}

#[actix_web::test]
async fn malformed_contact_is_kept_in_a_draft_and_refused_at_finalize() {
    let app = TestApp::start().await;
    let response = try_finalize(&app, build_participants_with("contact", &[json!("jo@")])).await;

    response.expect_field_error("participants.0.contact", "contact_invalid");
}

#[actix_web::test]
async fn authors_own_email_is_not_a_contact() {
    let app = TestApp::start().await;
    let response = try_finalize(
        &app,
        build_participants_with("contact", &[json!("Maya@Example.com")]),
    )
    .await;

    response.expect_field_error("participants.0.contact", "contact_is_author");
}

#[actix_web::test]
async fn one_email_cannot_reserve_two_slots() {
    let app = TestApp::start().await;
    let contacts = [json!(" Ana@Example.com "), json!("ana@example.com")];

    let response = try_finalize(&app, build_participants_with("contact", &contacts)).await;

    response.expect_field_error("participants.1.contact", "duplicate");
}

#[actix_web::test]
async fn allocations_cannot_exceed_the_amount() {
    let app = TestApp::start().await;
    let participants = build_participants_with("allocationMinor", &[json!(600), json!(401)]);

    let response = try_finalize(
        &app,
        merge_json(build_loan_content(&[], 1000), participants),
    )
    .await;

    response.expect_field_error("allocations", "allocations_exceed_amount");
}

#[actix_web::test]
async fn author_who_pays_has_one_participant() {
    let app = TestApp::start().await;
    let overrides = merge_json(
        build_loan_content(&["Jo", "Sam"], 1000),
        json!({ "payer": "author" }),
    );

    try_finalize(&app, overrides)
        .await
        .expect_field_error("payer", "single_payee_required");
}

#[actix_web::test]
async fn malformed_handle_is_refused_at_finalize() {
    let app = TestApp::start().await;
    let overrides = merge_json(
        build_loan_content(&["Jo"], 1000),
        json!({ "handles": { "venmo": "a b" } }),
    );

    try_finalize(&app, overrides)
        .await
        .expect_field_error("handles.venmo", "handle_invalid");
}

#[actix_web::test]
async fn line_break_in_a_name_becomes_a_space() {
    let app = TestApp::start().await;
    let draft = try_save(&app, build_content(&["Ana\r\nNúñez 🤝"]))
        .await
        .expect_json();

    assert_eq!(draft["participants"][0]["name"], "Ana Núñez 🤝");
}
