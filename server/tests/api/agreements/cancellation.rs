use chrono::TimeDelta;
use serde_json::json;

use crate::harness::*;

#[actix_web::test]
async fn cancelled_agreement_still_names_its_confirmed_version() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo"])).await;
    agreement.confirm(&app, 0).await;

    let view = agreement.cancel().await.expect_json();

    assert_eq!(view["status"], "cancelled");
    assert_eq!(view["confirmedVersion"]["confirmedAt"], START_TIME);
}

#[actix_web::test]
async fn repeated_cancellation_answers_the_same() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo"])).await;
    let first = agreement.cancel().await.expect_json();
    app.clock.advance(TimeDelta::minutes(1));

    assert_eq!(agreement.cancel().await.expect_json(), first);
}

#[actix_web::test]
async fn cancelled_agreement_accepts_no_response_revision_or_payment() {
    let app = TestApp::start().await;
    let agreement = app
        .create_agreement(build_loan_content(&["Jo"], 5000))
        .await;
    let jo = app.sign_in_as("Jo").await;

    agreement.cancel().await.expect_status(200);

    agreement
        .respond(&jo, 0, "confirm")
        .await
        .expect_problem(409, "agreement_cancelled");
    agreement
        .try_revise(json!({ "body": "New terms." }))
        .await
        .expect_problem(409, "agreement_cancelled");
    agreement
        .pay(&agreement.author, 0, 100)
        .await
        .expect_problem(409, "agreement_cancelled");
}

#[actix_web::test]
async fn draft_cannot_be_cancelled() {
    let app = TestApp::start().await;
    let draft = app.create_draft(build_content(&["Jo"])).await;

    draft
        .cancel()
        .await
        .expect_problem(409, "agreement_not_finalized");
}
