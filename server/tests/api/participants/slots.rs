use serde_json::json;

use crate::harness::*;

async fn create_reserved_agreement(app: &TestApp) -> TestAgreement {
    let mut content = build_content(&["Ana", "Jo"]);
    content["participants"][0]["contact"] = json!("ana@example.com");
    app.create_agreement(content).await
}

async fn update_contact(agreement: &TestAgreement, index: usize, contact: &str) -> TestResponse {
    let path = agreement.build_path(&format!(
        "/participants/{}",
        agreement.get_participant_id(index)
    ));
    agreement
        .author
        .patch(&path, json!({ "contact": contact }))
        .await
}

#[actix_web::test]
async fn reserved_slot_refuses_another_email() {
    let app = TestApp::start().await;
    let agreement = create_reserved_agreement(&app).await;

    agreement
        .request_code(&app, 0, "eve@example.com")
        .await
        .expect_problem(403, "slot_email_mismatch");
}

#[actix_web::test]
async fn reserved_slot_takes_its_email_in_any_letter_case() {
    let app = TestApp::start().await;
    let agreement = create_reserved_agreement(&app).await;

    agreement
        .request_code(&app, 0, " Ana@Example.com ")
        .await
        .expect_status(204);
}

#[actix_web::test]
async fn email_with_a_reserved_slot_cannot_take_an_open_one() {
    let app = TestApp::start().await;
    let agreement = create_reserved_agreement(&app).await;

    agreement
        .request_code(&app, 1, "ana@example.com")
        .await
        .expect_problem(409, "email_holds_other_slot");
}

#[actix_web::test]
async fn one_email_confirms_only_one_slot() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo", "Sam"])).await;
    let jo = agreement.confirm(&app, 0).await;

    agreement
        .respond(&jo, 1, "confirm")
        .await
        .expect_problem(409, "email_holds_other_slot");
}

#[actix_web::test]
async fn author_cannot_take_a_slot() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo"])).await;

    agreement
        .respond(&agreement.author, 0, "confirm")
        .await
        .expect_problem(403, "author_cannot_respond");
}

#[actix_web::test]
async fn slot_stays_bound_across_revisions() {
    let app = TestApp::start().await;
    let mut agreement = app.create_agreement(build_content(&["Jo"])).await;
    agreement.confirm(&app, 0).await;

    agreement.revise(json!({ "body": "New terms." })).await;

    agreement
        .respond(&app.sign_in_as("Eve").await, 0, "confirm")
        .await
        .expect_problem(409, "slot_taken");
}

#[actix_web::test]
async fn corrected_contact_reserves_the_slot_without_a_revision() {
    let app = TestApp::start().await;
    let agreement = create_reserved_agreement(&app).await;

    let view = update_contact(&agreement, 0, "Ana.N@example.com")
        .await
        .expect_json();

    assert_eq!(view["contentHash"], agreement.view["contentHash"]);
    agreement
        .request_code(&app, 0, "ana.n@example.com")
        .await
        .expect_status(204);
}

#[actix_web::test]
async fn contact_of_another_slot_is_refused() {
    let app = TestApp::start().await;
    let agreement = create_reserved_agreement(&app).await;

    update_contact(&agreement, 1, "ana@example.com")
        .await
        .expect_field_error("contact", "duplicate");
}

#[actix_web::test]
async fn contact_of_a_bound_slot_cannot_change() {
    let app = TestApp::start().await;
    let agreement = create_reserved_agreement(&app).await;
    agreement.confirm(&app, 0).await;

    update_contact(&agreement, 0, "eve@example.com")
        .await
        .expect_problem(409, "slot_taken");
}

#[actix_web::test]
async fn reset_slot_can_be_taken_by_the_right_person_and_history_keeps_both() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo", "Sam"])).await;
    agreement
        .respond(&app.sign_in_as("Sam").await, 0, "confirm")
        .await
        .expect_status(200);

    agreement.reset_slot(0).await.expect_status(200);
    agreement.confirm(&app, 0).await;

    assert_eq!(
        agreement.read().await["participants"][0]["verifiedEmail"],
        "jo@example.com"
    );
    assert_eq!(
        agreement.list_event_types().await,
        ["finalized", "confirmed", "slot_reset", "confirmed"]
    );
}

#[actix_web::test]
async fn reset_revokes_the_access_of_the_previous_holder() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo", "Sam"])).await;
    let eve = app.sign_in_as("Eve").await;
    let receipt = agreement.respond(&eve, 0, "confirm").await.expect_json();

    agreement.reset_slot(0).await.expect_status(200);
    agreement.confirm(&app, 0).await;

    Client::from_receipt(&app.base_url, &receipt)
        .get(&agreement.build_path(""))
        .await
        .expect_status(404);
    eve.get(&agreement.build_path("")).await.expect_status(404);
    assert_eq!(
        eve.get("/agreements?scope=shared").await.expect_json()["items"],
        json!([])
    );
}

#[actix_web::test]
async fn slot_cannot_be_reset_once_a_version_is_fully_confirmed() {
    let app = TestApp::start().await;
    let mut agreement = app.create_agreement(build_content(&["Jo"])).await;
    agreement.confirm(&app, 0).await;
    agreement.revise(json!({ "body": "New terms." })).await;

    agreement
        .reset_slot(0)
        .await
        .expect_problem(409, "slot_reset_unavailable");
}

#[actix_web::test]
async fn corrected_contact_is_limited_to_254_code_points() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo"])).await;
    let build_phone_number = |length: usize| format!("{:-<length$}", "5550100199");

    update_contact(&agreement, 0, &build_phone_number(254))
        .await
        .expect_status(200);
    update_contact(&agreement, 0, &build_phone_number(255))
        .await
        .expect_field_error("contact", "too_long");
}

#[actix_web::test]
async fn late_retry_does_not_take_a_reset_slot_again() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo", "Sam"])).await;
    let path = agreement.build_link_path("/response");
    let body = agreement
        .build_verified_response(&app, 0, "eve@example.com", "confirm")
        .await;
    app.anonymous
        .post(&path, body.clone())
        .await
        .expect_status(200);
    agreement.reset_slot(0).await.expect_status(200);

    let response = app.anonymous.post(&path, body).await;

    response.expect_problem(422, "code_expired");
}

#[actix_web::test]
async fn refused_emails_for_a_reserved_slot_count_as_code_requests() {
    let app = TestApp::start_with_config(|config| {
        config.max_code_requests_per_address = 1.try_into().unwrap();
    })
    .await;
    let agreement = create_reserved_agreement(&app).await;
    agreement
        .request_code(&app, 0, "abe@example.com")
        .await
        .expect_problem(403, "slot_email_mismatch");

    for email in ["amy@example.com", "ana@example.com"] {
        agreement
            .request_code(&app, 0, email)
            .await
            .expect_problem(429, "rate_limited");
    }
}
