use serde_json::json;

use super::*;
use crate::harness::AUTHOR_EMAIL;

/// Ana's slot is open to any email, and Jo's only to jo@example.com.
async fn start_with_group() -> (TestApp, TestAgreement) {
    let mut content = build_content(&["Ana", "Jo", "Sam"]);
    content["participants"][1]["contact"] = json!("jo@example.com");
    start_with(content).await
}

async fn choose_slot(app: &TestApp, agreement: &TestAgreement, index: usize) -> Document {
    let link = open_link(app, agreement).await;
    link.fill("participantId", agreement.get_participant_id(index))
        .fill("name", "Typed name")
}

async fn request_code(
    app: &TestApp,
    agreement: &TestAgreement,
    index: usize,
    email: &str,
) -> Document {
    choose_slot(app, agreement, index)
        .await
        .fill("email", email)
        .press("Send me a code")
        .await
}

#[actix_web::test]
async fn group_link_offers_the_open_slots_with_masked_emails() {
    let (app, agreement) = start_with_group().await;
    agreement.confirm(&app, 2).await;

    let link = open_link(&app, &agreement).await;

    link.expect_text("Which one are you?")
        .expect_text("Pending · 1/3");
    assert_eq!(
        link.list_texts(".choices label"),
        ["Ana", "Jo j•••@example.com"]
    );
}

#[actix_web::test]
async fn only_slot_shows_its_masked_email() {
    let mut content = build_content(&["Diego"]);
    content["participants"][0]["contact"] = json!(DIEGO_EMAIL);
    let (app, agreement) = start_with(content).await;

    open_link(&app, &agreement)
        .await
        .expect_text("Use d•••@example.com.")
        .expect_no_text("Which one");
}

#[actix_web::test]
async fn chosen_slot_names_the_confirm_button_and_takes_the_confirmation() {
    let (app, agreement) = start_with_group().await;
    let link = choose_slot(&app, &agreement, 1).await;

    verify_email(&app, link, "jo@example.com")
        .await
        .press("Confirm as Jo")
        .await;

    assert_eq!(
        agreement.read().await["participants"][1]["status"],
        "confirmed"
    );
}

#[actix_web::test]
async fn each_refusal_of_a_slot_says_what_to_do() {
    let (app, agreement) = start_with_group().await;
    agreement
        .respond(&app.sign_in_as("Sam").await, 2, "decline")
        .await
        .expect_status(200);

    for (index, email, status, expected_advice) in [
        (
            0,
            AUTHOR_EMAIL,
            403,
            "The others respond with their own email.",
        ),
        (
            0,
            "jo@example.com",
            409,
            "Choose that name, or use another email.",
        ),
        (
            1,
            "other@example.com",
            403,
            "Use that one, or ask Maya Chen to correct it.",
        ),
        (2, "other@example.com", 409, "ask Maya Chen to reset it."),
    ] {
        let refusal = request_code(&app, &agreement, index, email).await;

        assert!(
            refusal.expect_status(status).list_texts("[role=alert]")[0].ends_with(expected_advice),
            "{expected_advice}"
        );
        assert_eq!(refusal.get_value("email"), email);
        assert_eq!(
            refusal.list_attributes("[checked]", "value"),
            [agreement.get_participant_id(index)]
        );
    }
}

#[actix_web::test]
async fn slot_taken_during_the_code_step_returns_to_the_choice() {
    let (app, agreement) = start_with_group().await;
    let code_step = verify_email(&app, choose_slot(&app, &agreement, 0).await, DIEGO_EMAIL).await;
    agreement.confirm(&app, 0).await;

    code_step
        .press("Confirm as Ana")
        .await
        .expect_status(409)
        .expect_text("Someone already responded under this name")
        .expect_text("Which one are you?");
}

#[actix_web::test]
async fn losing_the_chosen_slot_does_not_select_the_remaining_one() {
    let (app, agreement) = start_with(build_content(&["Ana", "Jo"])).await;
    let code_step = verify_email(&app, choose_slot(&app, &agreement, 0).await, DIEGO_EMAIL).await;
    agreement.confirm(&app, 0).await;

    let refusal = code_step.press("Confirm as Ana").await;

    assert!(refusal.select("[checked]").is_empty());
}

#[actix_web::test]
async fn someone_else_can_respond_in_a_browser_that_remembers_a_receipt() {
    let (app, agreement) = start_with_group().await;
    let code_step = verify_email(&app, choose_slot(&app, &agreement, 0).await, DIEGO_EMAIL).await;
    let browser = code_step.press("Confirm as Ana").await.browser;
    let link = browser.open(get_share_url(&agreement)).await;
    link.expect_no_text("Which one are you?");

    let link = link.press("Not Ana?").await;

    link.expect_text("Which one are you?")
        .expect_no_text(DIEGO_EMAIL);
}

#[actix_web::test]
async fn reset_slot_ends_the_receipt_and_its_cookie() {
    let (app, agreement) = start_with_group().await;
    let code_step = verify_email(&app, choose_slot(&app, &agreement, 0).await, DIEGO_EMAIL).await;
    let receipt = code_step.press("Confirm as Ana").await;

    agreement.reset_slot(0).await.expect_status(200);

    receipt.reload().await.expect_status(404);
    receipt
        .browser
        .open(get_share_url(&agreement))
        .await
        .expect_text("Which one are you?");
}
