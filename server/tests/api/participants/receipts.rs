use serde_json::json;

use crate::harness::*;

async fn recover_receipt(app: &TestApp, agreement: &TestAgreement, email: &str) -> TestResponse {
    app.anonymous
        .post(
            &agreement.build_link_path("/code"),
            json!({ "email": email }),
        )
        .await
        .expect_status(204);
    let body = json!({ "email": email, "verificationCode": app.mailer.get_last_code(email) });
    app.anonymous
        .post(&agreement.build_link_path("/receipt"), body)
        .await
}

#[actix_web::test]
async fn receipt_keeps_working_after_the_link_is_replaced() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo"])).await;
    let holder = agreement
        .confirm_without_session(&app, 0, "jo@example.com")
        .await;

    agreement.rotate_share_token().await;

    assert_eq!(
        agreement.read_as(&holder).await["viewerParticipantId"],
        agreement.get_participant_id(0)
    );
}

#[actix_web::test]
async fn receipt_opens_no_other_agreement() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo"])).await;
    let other = app.create_agreement(build_content(&["Jo"])).await;
    other.confirm(&app, 0).await;

    let holder = agreement
        .confirm_without_session(&app, 0, "jo@example.com")
        .await;

    holder
        .get(&other.build_path(""))
        .await
        .expect_problem(404, "not_found");
}

#[actix_web::test]
async fn altered_receipt_token_is_refused() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo"])).await;
    let receipt = agreement.confirm_with_code(&app, 0, "jo@example.com").await;
    let (slot_key, signature) = receipt["receiptToken"]
        .as_str()
        .unwrap()
        .split_once('.')
        .unwrap();

    let altered_token = format!("{slot_key}.{}", signature.chars().rev().collect::<String>());

    let holder = Client::from_receipt(&app.base_url, &json!({ "receiptToken": altered_token }));
    holder
        .get(&agreement.build_path(""))
        .await
        .expect_problem(404, "not_found");
}

#[actix_web::test]
async fn participant_recovers_their_receipt_with_a_code() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo"])).await;
    let receipt = agreement
        .respond(&app.sign_in_as("Jo").await, 0, "confirm")
        .await
        .expect_json();

    assert_eq!(
        recover_receipt(&app, &agreement, "jo@example.com")
            .await
            .expect_json(),
        receipt
    );
}

#[actix_web::test]
async fn email_that_never_responded_has_no_receipt() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo"])).await;
    agreement.confirm(&app, 0).await;

    recover_receipt(&app, &agreement, "eve@example.com")
        .await
        .expect_problem(403, "not_a_participant");
}
