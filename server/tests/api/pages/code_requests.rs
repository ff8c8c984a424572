use chrono::TimeDelta;

use super::*;

/// Diego declines, and 20 s later asks for a code in order to confirm.
async fn request_code_after_declining(app: &TestApp, agreement: &TestAgreement) -> Document {
    let receipt = reach_code_step(app, agreement)
        .await
        .press("Decline as Diego")
        .await;
    app.clock.advance(TimeDelta::seconds(20));
    let link = receipt.follow("Changed your mind?").await;
    link.fill("name", "Diego R.").press("Send me a code").await
}

#[actix_web::test]
async fn cooldown_after_a_used_code_names_the_wait_and_asks_for_no_code() {
    let (app, agreement) = start_with_diego().await;

    let code_step = request_code_after_declining(&app, &agreement).await;

    code_step
        .expect_text("You need a new code")
        .expect_text("You can ask for it in 40 s.");
    assert!(code_step.select("#verificationCode").is_empty());
}

#[actix_web::test]
async fn decline_becomes_a_confirmation_after_the_cooldown_with_the_typed_name() {
    let (app, agreement) = start_with_diego().await;
    let code_step = request_code_after_declining(&app, &agreement).await;
    app.clock.advance(TimeDelta::seconds(40));

    let code_step = code_step.press("Send a new code").await;
    let receipt = code_step
        .fill("verificationCode", &app.mailer.get_last_code(DIEGO_EMAIL))
        .press("Confirm as Diego")
        .await;

    receipt
        .expect_text("It’s on record")
        .expect_text("Responded as Diego R.");
}

#[actix_web::test]
async fn reopened_link_does_not_announce_a_code_that_the_cooldown_postponed() {
    let (app, agreement) = start_with_diego().await;
    let browser = request_code_after_declining(&app, &agreement).await.browser;

    let link = browser.open(get_share_url(&agreement)).await;

    link.expect_no_text("We sent a code");
}

#[actix_web::test]
async fn cooldown_after_a_locked_code_asks_for_a_new_one() {
    let (app, agreement) = start_with_diego().await;
    let link = lock_code(&app, &agreement)
        .await
        .follow("Change email")
        .await;

    link.press("Send me a code")
        .await
        .expect_text("You need a new code");
}

#[actix_web::test]
async fn resend_within_the_cooldown_names_the_wait() {
    let (app, agreement) = start_with_diego().await;
    let code_step = reach_code_step(&app, &agreement).await;
    app.clock.advance(TimeDelta::seconds(20));

    let refusal = code_step.press("Send a new code").await;

    refusal
        .expect_status(429)
        .expect_text("You can ask for another in 40 s.");
    assert_eq!(
        refusal.list_attributes("[value=resend]", "data-delay"),
        ["40"]
    );
}

#[actix_web::test]
async fn pressing_send_twice_sends_one_code_and_reaches_the_code_step() {
    let (app, agreement) = start_with_diego().await;
    let link = open_link(&app, &agreement).await.fill("email", DIEGO_EMAIL);

    link.press("Send me a code").await;
    let code_step = link.press("Send me a code").await;

    code_step.expect_text("Less than a minute ago we sent a code to diego@example.com");
    assert_eq!(app.mailer.list_emails().len(), 1);
}

#[actix_web::test]
async fn mail_failure_keeps_the_form_and_allows_an_immediate_retry() {
    let (app, agreement) = start_with_diego().await;
    app.mailer.set_outage(true);

    let refusal = open_link(&app, &agreement)
        .await
        .fill("email", DIEGO_EMAIL)
        .press("Send me a code")
        .await;
    refusal
        .expect_status(503)
        .expect_text("We couldn’t send the email.");
    app.mailer.set_outage(false);

    refusal
        .press("Send me a code")
        .await
        .expect_text("We sent a code to diego@example.com");
}

#[actix_web::test]
async fn rate_limit_names_the_wait() {
    let app = TestApp::start_with_config(|config| config.max_unused_codes_per_address = 1).await;
    let agreement = app.create_agreement(build_content(&["Diego"])).await;
    let code_step = reach_code_step(&app, &agreement).await;
    app.clock.advance(TimeDelta::minutes(30));

    code_step
        .press("Send a new code")
        .await
        .expect_status(429)
        .expect_text("Try again in about 24 h.");
}
