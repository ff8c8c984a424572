use serde_json::json;

use super::*;

async fn open_email_step(app: &TestApp, agreement: &TestAgreement) -> Document {
    open_link(app, agreement)
        .await
        .follow("Already responded?")
        .await
}

#[actix_web::test]
async fn browser_that_responded_opens_the_receipt_from_the_link() {
    let (app, agreement) = start_with_diego().await;
    let receipt = confirm_as_diego(&app, &agreement).await;

    let link = receipt.browser.open(get_share_url(&agreement)).await;

    assert_eq!(link.follow("Open your record").await.url, receipt.url);
}

#[actix_web::test]
async fn another_browser_reaches_the_receipt_through_the_email_and_remembers_it() {
    let (app, agreement) = start_with_diego().await;
    agreement.confirm(&app, 0).await;
    let email_step = open_email_step(&app, &agreement).await;

    let receipt = verify_email(&app, email_step, DIEGO_EMAIL)
        .await
        .press("Continue")
        .await;

    receipt.expect_text("It’s on record");
    receipt
        .browser
        .open(get_share_url(&agreement))
        .await
        .expect_text("Open your record")
        .expect_no_text("Already responded?");
}

#[actix_web::test]
async fn ive_paid_carries_the_amount_through_the_email_step() {
    let (app, agreement) = start_with(build_venmo_loan(json!({}))).await;
    agreement.confirm(&app, 0).await;
    let email_step = open_link(&app, &agreement)
        .await
        .fill("amount", "12,5")
        .press("I’ve paid")
        .await;

    let payment_form = verify_email(&app, email_step, DIEGO_EMAIL)
        .await
        .press("Continue")
        .await;

    assert_eq!(payment_form.get_value("amount"), "12.50");
}

#[actix_web::test]
async fn email_that_never_responded_is_led_to_respond_with_the_same_code() {
    let (app, agreement) = start_with_diego().await;
    let email_step = open_email_step(&app, &agreement).await;

    let refusal = verify_email(&app, email_step, DIEGO_EMAIL)
        .await
        .press("Continue")
        .await;
    refusal
        .expect_status(403)
        .expect_text("This email hasn’t responded");
    let link = refusal.follow("Respond to the agreement").await;

    verify_email(&app, link, DIEGO_EMAIL)
        .await
        .press("Confirm as Diego")
        .await
        .expect_text("It’s on record");
}

#[actix_web::test]
async fn wrong_code_reveals_no_receipt() {
    let (app, agreement) = start_with_diego().await;
    agreement.confirm(&app, 0).await;
    let email_step = open_email_step(&app, &agreement).await;
    let code_step = verify_email(&app, email_step, DIEGO_EMAIL).await;

    let refusal = code_step
        .fill("verificationCode", "12345")
        .press("Continue")
        .await;

    refusal
        .expect_status(422)
        .expect_text("That code isn’t right.");
}

#[actix_web::test]
async fn new_code_can_be_sent_from_the_recovery_step() {
    let (app, agreement) = start_with_diego().await;
    let email_step = open_email_step(&app, &agreement).await;
    let code_step = verify_email(&app, email_step, DIEGO_EMAIL).await;
    app.clock.advance(chrono::TimeDelta::minutes(1));

    code_step
        .press("Send a new code")
        .await
        .expect_text("We sent a new code to");

    assert_eq!(app.mailer.list_emails_to(DIEGO_EMAIL).len(), 2);
}
