use serde_json::json;

use crate::harness::*;

/// Jo owes Maya 50.00 USD and has reported paying 20.00.
async fn create_claimed_loan(app: &TestApp) -> (TestAgreement, Client) {
    let agreement = app
        .create_agreement(build_loan_content(&["Jo"], 5000))
        .await;
    let jo = agreement.confirm(app, 0).await;
    agreement.pay(&jo, 0, 2000).await.expect_status(200);
    (agreement, jo)
}

#[actix_web::test]
async fn claim_does_not_lower_the_balance() {
    let app = TestApp::start().await;
    let (agreement, _) = create_claimed_loan(&app).await;

    let view = agreement.read().await;

    assert_eq!(
        (
            &view["outstandingMinor"],
            &view["participants"][0]["paidClaimAt"]
        ),
        (&json!(5000), &json!(START_TIME))
    );
}

#[actix_web::test]
async fn received_claim_lowers_the_balance() {
    let app = TestApp::start().await;
    let (agreement, _) = create_claimed_loan(&app).await;

    let view = agreement
        .review_last_payment(&agreement.author, "received")
        .await
        .expect_json();

    assert_eq!(view["outstandingMinor"], 3000);
}

#[actix_web::test]
async fn payer_cannot_mark_their_own_claim_received() {
    let app = TestApp::start().await;
    let (agreement, jo) = create_claimed_loan(&app).await;

    agreement
        .review_last_payment(&jo, "received")
        .await
        .expect_problem(403, "forbidden");
}

#[actix_web::test]
async fn payer_can_withdraw_their_claim() {
    let app = TestApp::start().await;
    let (agreement, jo) = create_claimed_loan(&app).await;

    let view = agreement
        .review_last_payment(&jo, "voided")
        .await
        .expect_json();

    assert_eq!(view["balance"]["participants"][0]["claimedMinor"], 0);
}

#[actix_web::test]
async fn participant_cannot_report_for_another() {
    let app = TestApp::start().await;
    let agreement = app
        .create_agreement(build_loan_content(&["Jo", "Sam"], 5000))
        .await;
    let jo = agreement.confirm(&app, 0).await;

    agreement
        .pay(&jo, 1, 2500)
        .await
        .expect_problem(403, "forbidden");
}

#[actix_web::test]
async fn history_keeps_each_step_of_a_payment() {
    let app = TestApp::start().await;
    let (agreement, _) = create_claimed_loan(&app).await;

    for status in ["not_received", "received", "voided"] {
        agreement
            .review_last_payment(&agreement.author, status)
            .await
            .expect_status(200);
    }

    assert_eq!(
        agreement.list_event_types().await[2..],
        [
            "paid_claim",
            "payment_not_received",
            "paid",
            "payment_voided"
        ]
    );
}

#[actix_web::test]
async fn voided_payment_is_final() {
    let app = TestApp::start().await;
    let (agreement, jo) = create_claimed_loan(&app).await;
    agreement
        .review_last_payment(&jo, "voided")
        .await
        .expect_status(200);

    agreement
        .review_last_payment(&agreement.author, "received")
        .await
        .expect_problem(409, "payment_conflict");
}

#[actix_web::test]
async fn mark_paid_accepts_the_open_claim_and_records_the_rest() {
    let app = TestApp::start().await;
    let (agreement, _) = create_claimed_loan(&app).await;

    let view = agreement
        .author
        .post(&agreement.build_path("/mark-paid"), build_mutation())
        .await
        .expect_json();

    assert_eq!(
        collect_field(&view["payments"], "amountMinor"),
        [2000, 3000]
    );
    assert_eq!(
        collect_field(&view["payments"], "status"),
        ["received", "received"]
    );
}

#[actix_web::test]
async fn repeated_mark_paid_does_not_replace_a_payment_voided_since() {
    let app = TestApp::start().await;
    let (agreement, _) = create_claimed_loan(&app).await;
    let (path, body) = (agreement.build_path("/mark-paid"), build_mutation());
    agreement
        .author
        .post(&path, body.clone())
        .await
        .expect_status(200);
    agreement
        .review_last_payment(&agreement.author, "voided")
        .await
        .expect_status(200);

    assert_eq!(
        agreement.author.post(&path, body).await.expect_json()["outstandingMinor"],
        3000
    );
}

#[actix_web::test]
async fn mark_paid_can_name_one_participant() {
    let app = TestApp::start().await;
    let agreement = app
        .create_agreement(build_loan_content(&["Jo", "Sam"], 5000))
        .await;
    let body = merge_json(
        build_mutation(),
        json!({ "participantId": agreement.get_participant_id(1) }),
    );

    let view = agreement
        .author
        .post(&agreement.build_path("/mark-paid"), body)
        .await
        .expect_json();

    assert_eq!(
        collect_field(&view["balance"]["participants"], "outstandingMinor"),
        [2500, 0]
    );
}

#[actix_web::test]
async fn payee_without_the_app_reviews_a_claim_with_their_receipt() {
    let app = TestApp::start().await;
    let agreement = app
        .create_agreement(merge_json(
            build_loan_content(&["Jo"], 5000),
            json!({ "payer": "author" }),
        ))
        .await;
    let payee = agreement
        .confirm_without_session(&app, 0, "jo@example.com")
        .await;
    agreement
        .pay(&agreement.author, 0, 5000)
        .await
        .expect_status(200);

    assert_eq!(
        agreement
            .review_last_payment(&payee, "received")
            .await
            .expect_json()["paid"],
        true
    );
}
