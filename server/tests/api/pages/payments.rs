use serde_json::json;

use super::*;
use crate::harness::collect_field;

/// Returns the receipt of Diego, whom the author owes 50.00 USD and has reported 20.00 as paid.
async fn start_as_payee() -> (TestApp, TestAgreement, Document) {
    let (app, agreement) = start_with(build_venmo_loan(json!({ "payer": "author" }))).await;
    let receipt = confirm_as_diego(&app, &agreement).await;
    agreement
        .pay(&agreement.author, 0, 2000)
        .await
        .expect_status(200);
    (app, agreement, receipt.reload().await)
}

async fn reach_payment_form(app: &TestApp, agreement: &TestAgreement) -> Document {
    confirm_as_diego(app, agreement)
        .await
        .press("I’ve paid")
        .await
}

async fn list_statuses(agreement: &TestAgreement) -> Vec<Value> {
    collect_field(&agreement.read().await["payments"], "status")
}

#[actix_web::test]
async fn partial_payment_is_a_claim_until_the_author_marks_it_received() {
    let (app, agreement) = start_with(build_venmo_loan(json!({}))).await;
    let payment_form = confirm_as_diego(&app, &agreement)
        .await
        .fill("amount", "20")
        .press("I’ve paid")
        .await;

    let receipt = payment_form.press("Tell Maya Chen I’ve paid").await;
    receipt
        .expect_text("$20.00 USD Participant says paid")
        .expect_text("$0.00 paid · $50.00 to go");
    agreement
        .review_last_payment(&agreement.author, "received")
        .await
        .expect_status(200);

    let receipt = receipt.reload().await;
    receipt.expect_text("$20.00 paid · $30.00 to go");
    assert_eq!(receipt.get_value("amount"), "30.00");
}

#[actix_web::test]
async fn payment_reported_twice_counts_once() {
    let (app, agreement) = start_with(build_venmo_loan(json!({}))).await;
    let payment_form = reach_payment_form(&app, &agreement).await;

    payment_form.press("Tell Maya Chen").await;
    payment_form
        .press("Tell Maya Chen")
        .await
        .expect_status(200);

    assert_eq!(list_statuses(&agreement).await, ["claimed"]);
}

#[actix_web::test]
async fn payer_can_withdraw_a_claim() {
    let (app, agreement) = start_with(build_venmo_loan(json!({}))).await;
    let payment_form = reach_payment_form(&app, &agreement).await;

    payment_form
        .press("Tell Maya Chen")
        .await
        .press("Take it back")
        .await;

    assert_eq!(list_statuses(&agreement).await, ["voided"]);
}

#[actix_web::test]
async fn payment_reported_after_a_cancellation_is_refused() {
    let (app, agreement) = start_with(build_venmo_loan(json!({}))).await;
    let payment_form = reach_payment_form(&app, &agreement).await;
    agreement.cancel().await.expect_status(200);

    payment_form
        .press("Tell Maya Chen")
        .await
        .expect_status(409)
        .expect_text("That wasn’t recorded");
}

#[actix_web::test]
async fn payee_marks_a_claim_as_received() {
    let (_app, _agreement, receipt) = start_as_payee().await;

    receipt
        .press("I received it")
        .await
        .expect_text("$20.00 paid · $30.00 to go");
}

#[actix_web::test]
async fn payee_marks_a_claim_as_not_received() {
    let (_app, agreement, receipt) = start_as_payee().await;

    receipt.press("Not received").await;

    assert_eq!(list_statuses(&agreement).await, ["not_received"]);
}

#[actix_web::test]
async fn payee_voids_a_received_payment() {
    let (_app, _agreement, receipt) = start_as_payee().await;

    let receipt = receipt
        .press("I received it")
        .await
        .press("Void this payment")
        .await;

    receipt
        .expect_text("$20.00 USD Voided")
        .expect_text("$0.00 paid");
}

#[actix_web::test]
async fn payee_who_records_a_payment_is_offered_the_open_claims_first() {
    let (_app, _agreement, receipt) = start_as_payee().await;

    let payment_form = receipt.follow("Record a payment").await;

    payment_form.expect_text("Is it one of these? $20.00 USD Maya Chen says paid");
    assert_eq!(payment_form.get_value("amount"), "30.00");
}

#[actix_web::test]
async fn overpayment_is_shown() {
    let (_app, _agreement, receipt) = start_as_payee().await;
    let payment_form = receipt
        .follow("Record a payment")
        .await
        .fill("amount", "55");

    payment_form
        .press("Record this payment")
        .await
        .expect_text("$55.00 paid · $5.00 extra");
}

#[actix_web::test]
async fn mark_paid_pressed_twice_settles_the_balance_once() {
    let (_app, agreement, receipt) = start_as_payee().await;

    receipt.press("Mark paid").await;
    receipt
        .press("Mark paid")
        .await
        .expect_text("$50.00 USD Paid")
        .expect_no_text("Mark paid");

    assert_eq!(list_statuses(&agreement).await, ["received", "received"]);
}

#[actix_web::test]
async fn review_of_a_withdrawn_claim_is_refused() {
    let (_app, agreement, receipt) = start_as_payee().await;
    agreement
        .review_last_payment(&agreement.author, "voided")
        .await
        .expect_status(200);

    receipt
        .press("I received it")
        .await
        .expect_status(409)
        .expect_text("The payments changed while you had this page open.");
}
