use serde_json::json;

use super::*;
use crate::harness::collect_field;

const VENMO_URL: &str = "https://venmo.com/maya-chen?txn=pay";

fn list_pay_links(document: &Document) -> Vec<&str> {
    document.list_attributes(".pay-buttons a", "href")
}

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

async fn list_statuses(agreement: &TestAgreement) -> Vec<Value> {
    collect_field(&agreement.read().await["payments"], "status")
}

#[actix_web::test]
async fn link_shows_one_pay_button_per_handle_with_the_amount() {
    let (app, agreement) = start_with(build_venmo_loan(json!({}))).await;

    let link = open_link(&app, &agreement).await;

    assert_eq!(link.select(".pay-buttons > *").len(), 1);
    assert_eq!(
        list_pay_links(&link),
        [format!("{VENMO_URL}&amount=50.00&note=Consta")]
    );
}

#[actix_web::test]
async fn zelle_is_copied_and_explained() {
    let (app, agreement) = start_with(build_venmo_loan(
        json!({ "handles": { "zelle": "pay@example.com" } }),
    ))
    .await;

    let link = open_link(&app, &agreement).await;

    assert_eq!(
        link.list_attributes(".pay-buttons button", "data-copy"),
        ["pay@example.com"]
    );
    link.expect_text("Zelle: pay@example.com · Send it from your bank’s app.");
}

#[actix_web::test]
async fn visitor_of_a_group_gets_pay_buttons_without_an_amount() {
    let participants = build_content(&["Ana", "Jo"])["participants"].clone();
    let (app, agreement) =
        start_with(build_venmo_loan(json!({ "participants": participants }))).await;

    let link = open_link(&app, &agreement).await;

    assert_eq!(list_pay_links(&link), [format!("{VENMO_URL}&note=Consta")]);
    assert_eq!(link.list_texts(".facts > div"), ["Ana$25.00", "Jo$25.00"]);
}

#[actix_web::test]
async fn side_that_is_paid_sees_its_handle_and_no_pay_button() {
    let (app, agreement) = start_with(build_venmo_loan(json!({ "payer": "author" }))).await;

    let link = open_link(&app, &agreement).await;

    link.expect_text("Maya Chen pays you $50.00")
        .expect_text("maya-chen");
    assert!(link.select("#pay").is_empty());
}

#[actix_web::test]
async fn edited_amount_is_shown_back_and_carried_by_the_pay_buttons() {
    let (app, agreement) = start_with(build_venmo_loan(json!({}))).await;

    let link = open_link(&app, &agreement)
        .await
        .fill("amount", "15,38")
        .press("Use this amount")
        .await;

    assert_eq!(link.get_value("amount"), "15.38");
    assert_eq!(
        list_pay_links(&link),
        [format!("{VENMO_URL}&amount=15.38&note=Consta")]
    );
}

#[actix_web::test]
async fn pay_link_with_an_edited_amount_redirects_to_the_provider() {
    let (app, agreement) = start_with(build_venmo_loan(json!({}))).await;

    let response = app
        .anonymous
        .get(&format!(
            "{}?amount=20&provider=venmo",
            get_share_url(&agreement)
        ))
        .await;

    assert_eq!(
        response.expect_status(303).get_header("location"),
        format!("{VENMO_URL}&amount=20.00&note=Consta")
    );
}

#[actix_web::test]
async fn pay_link_with_an_invalid_amount_shows_the_reason_instead() {
    let (app, agreement) = start_with(build_venmo_loan(json!({}))).await;

    for (amount, reason) in [
        ("0", "Enter an amount above zero."),
        ("1000000.01", "The amount can be one million at most."),
        ("1.2345", "That’s too many decimals for this currency."),
        ("ten", "Enter an amount, like 25 or 25.50."),
    ] {
        let url = format!(
            "{}?amount={amount}&provider=venmo",
            get_share_url(&agreement)
        );
        let link = Browser::new(&app).open(&url).await;

        assert_eq!(link.list_texts("#amount-error"), [reason]);
        assert_eq!(link.get_value("amount"), amount);
    }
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
    let payment_form = confirm_as_diego(&app, &agreement)
        .await
        .press("I’ve paid")
        .await;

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
    let payment_form = confirm_as_diego(&app, &agreement)
        .await
        .press("I’ve paid")
        .await;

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
    let payment_form = confirm_as_diego(&app, &agreement)
        .await
        .press("I’ve paid")
        .await;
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
