use chrono::TimeDelta;

use super::*;

#[actix_web::test]
async fn code_step_survives_a_reload_with_no_email_in_its_url() {
    let (app, agreement) = start_with_diego().await;

    let code_step = reach_code_step(&app, &agreement).await.reload().await;

    assert_eq!(
        code_step.url.as_str(),
        format!("{}/code", get_share_url(&agreement))
    );
    code_step.expect_text("We sent a code to diego@example.com");
    assert_eq!(app.mailer.list_emails().len(), 1);
}

#[actix_web::test]
async fn reopened_link_leads_back_to_the_code_step() {
    let (app, agreement) = start_with_diego().await;
    let browser = reach_code_step(&app, &agreement).await.browser;

    let link = browser.open(get_share_url(&agreement)).await;

    link.follow("Enter the code")
        .await
        .expect_text("Confirm as Diego");
}

#[actix_web::test]
async fn code_step_without_its_cookie_asks_for_the_details_again() {
    let (app, agreement) = start_with_diego().await;
    let url = reach_code_step(&app, &agreement).await.url;

    let document = Browser::new(&app).open(url.as_str()).await;

    document
        .expect_text("Enter your details again")
        .expect_no_text(DIEGO_EMAIL);
}

#[actix_web::test]
async fn changing_the_email_keeps_the_typed_name() {
    let (app, agreement) = start_with_diego().await;
    let link = open_link(&app, &agreement).await.fill("name", "Diego R.");
    let code_step = verify_email(&app, link, "typo@example.com").await;

    let link = code_step.follow("Change email").await;

    assert_eq!(link.get_value("name"), "Diego R.");
    verify_email(&app, link, DIEGO_EMAIL)
        .await
        .press("Confirm as Diego")
        .await
        .expect_text(DIEGO_EMAIL);
}

#[actix_web::test]
async fn code_pasted_with_a_space_is_accepted() {
    let (app, agreement) = start_with_diego().await;
    let code_step = reach_code_step(&app, &agreement).await;
    let code = app.mailer.get_last_code(DIEGO_EMAIL);

    let code_step = code_step.fill(
        "verificationCode",
        &format!("{} {}\n", &code[..3], &code[3..]),
    );

    code_step
        .press("Confirm as Diego")
        .await
        .expect_text("It’s on record");
}

#[actix_web::test]
async fn wrong_code_is_refused_at_its_field() {
    let (app, agreement) = start_with_diego().await;
    let code_step = type_wrong_code(&app, reach_code_step(&app, &agreement).await);

    let refusal = code_step.press("Confirm as Diego").await;

    assert_eq!(
        refusal
            .expect_status(422)
            .list_texts("#verificationCode-error"),
        ["That code isn’t right. Check the email and try again."]
    );
}

#[actix_web::test]
async fn fifth_wrong_code_locks_it_until_a_new_one_is_sent() {
    let (app, agreement) = start_with_diego().await;
    let code_step = lock_code(&app, &agreement).await;
    code_step
        .expect_status(429)
        .expect_text("this code is locked")
        .expect_no_text("Confirm as");
    app.clock.advance(TimeDelta::seconds(60));

    let code_step = code_step.press("Send a new code").await;

    code_step.expect_text("We sent a new code to");
    let code_step = code_step.fill("verificationCode", &app.mailer.get_last_code(DIEGO_EMAIL));
    code_step
        .press("Confirm as Diego")
        .await
        .expect_text("It’s on record");
}

#[actix_web::test]
async fn longest_decline_reason_survives_an_expired_code() {
    let (app, agreement) = start_with_diego().await;
    let reason = "🤝".repeat(500);
    let code_step = reach_code_step(&app, &agreement)
        .await
        .fill("declineReason", &reason);
    app.clock.advance(TimeDelta::minutes(10));

    let refusal = code_step.press("Decline as Diego").await;
    refusal.expect_text("That code has expired");
    let code_step = refusal.press("Send a new code").await;

    assert_eq!(code_step.get_value("declineReason"), reason);
    assert!(
        code_step.get_value("verification").len() < 4000,
        "the value must fit in a cookie"
    );
}
