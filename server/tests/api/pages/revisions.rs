use chrono::TimeDelta;
use serde_json::json;

use super::*;

const NEW_BODY: &str = "The money for the new clutch is paid back by March 1.";

#[actix_web::test]
async fn revision_under_an_open_code_step_shows_the_changes_and_asks_again() {
    let (app, mut agreement) = start_with_diego().await;
    let code_step = reach_code_step(&app, &agreement).await;
    agreement.revise(json!({ "body": NEW_BODY })).await;

    let refusal = code_step.press("Confirm as Diego").await;

    refusal
        .expect_status(409)
        .expect_text("The terms just changed");
    assert_eq!(
        refusal.list_texts("del, ins"),
        ["Removed: February", "Added: March"]
    );
    assert_eq!(agreement.read().await["status"], "pending");
}

#[actix_web::test]
async fn typed_code_confirms_the_new_version_after_that_refusal() {
    let (app, mut agreement) = start_with_diego().await;
    let code_step = reach_code_step(&app, &agreement).await;
    agreement.revise(json!({ "body": NEW_BODY })).await;

    code_step
        .press("Confirm as Diego")
        .await
        .press("Confirm as Diego")
        .await;

    assert_eq!(
        agreement.read().await["participants"][0]["confirmedHash"],
        agreement.view["contentHash"]
    );
}

#[actix_web::test]
async fn revision_under_an_open_first_step_is_shown_before_the_decision() {
    let (app, mut agreement) = start_with_diego().await;
    let link = open_link(&app, &agreement).await;
    agreement.revise(json!({ "body": NEW_BODY })).await;

    verify_email(&app, link, DIEGO_EMAIL)
        .await
        .expect_text("The terms just changed")
        .expect_text("Added: March");
}

#[actix_web::test]
async fn removal_of_the_chosen_slot_returns_to_the_first_step() {
    let (app, mut agreement) = start_with(build_content(&["Diego", "Jo"])).await;
    let link = open_link(&app, &agreement)
        .await
        .fill("participantId", agreement.get_participant_id(0));
    let code_step = verify_email(&app, link.fill("name", "Diego"), DIEGO_EMAIL).await;
    agreement.remove_participant(0).await;

    code_step
        .press("Confirm as Diego")
        .await
        .expect_status(409)
        .expect_text("Maya Chen changed this agreement while you had it open.")
        .expect_text("Person removed Removed: Diego");
}

#[actix_web::test]
async fn link_lists_the_changed_fields() {
    let (app, mut agreement) = start_with(build_venmo_loan(json!({}))).await;
    let mut participants = agreement.content["participants"].clone();
    participants[0]["name"] = json!("Diego Ramos");
    agreement.revise(json!({
        "amountMinor": 6000, "dueDate": "2027-03-01", "handles": { "venmo": "maya-two" }, "participants": participants,
    })).await;

    assert_eq!(
        open_link(&app, &agreement)
            .await
            .list_texts("#changes dl > div"),
        [
            "Amount Removed: $50.00 USD Added: $60.00 USD",
            "Due date Added: Mar 1, 2027",
            "Venmo Removed: maya-chen Added: maya-two",
            "Name Removed: Diego Added: Diego Ramos",
        ]
    );
}

#[actix_web::test]
async fn receipt_names_and_opens_the_last_version_that_everyone_confirmed() {
    let (app, mut agreement) = start_with_diego().await;
    let receipt = confirm_as_diego(&app, &agreement).await;
    agreement.revise(json!({ "body": NEW_BODY })).await;

    let receipt = receipt.reload().await;

    receipt.expect_text("Version 1 is the last one everyone confirmed");
    receipt
        .follow("Open version 1")
        .await
        .expect_text("paid back by February 1.")
        .expect_text("Confirmed by everyone");
}

#[actix_web::test]
async fn receipt_leads_to_a_response_to_the_new_version() {
    let (app, mut agreement) = start_with_diego().await;
    let receipt = confirm_as_diego(&app, &agreement).await;
    agreement.revise(json!({ "body": NEW_BODY })).await;
    app.clock.advance(TimeDelta::minutes(1));

    let link = receipt.reload().await.follow("Respond to version 2").await;
    assert_eq!(link.get_value("email"), DIEGO_EMAIL);
    let receipt = verify_email(&app, link, DIEGO_EMAIL)
        .await
        .press("Confirm as Diego")
        .await;

    receipt
        .expect_text("It’s on record")
        .expect_no_text("is the last one");
}

#[actix_web::test]
async fn version_page_shows_its_differences_from_the_one_before() {
    let (app, mut agreement) = start_with_diego().await;
    let receipt = confirm_as_diego(&app, &agreement).await;
    agreement.revise(json!({ "body": NEW_BODY })).await;
    agreement.revise(json!({ "title": "Clutch" })).await;

    let version = receipt.reload().await.follow("Version 2").await;

    assert_eq!(
        version.list_texts("del, ins"),
        ["Removed: February", "Added: March"]
    );
    version.expect_text("This is an earlier version.");
}

#[actix_web::test]
async fn removed_participant_keeps_their_version_and_sees_nothing_later() {
    let (app, mut agreement) = start_with(build_content(&["Diego", "Jo"])).await;
    let receipt = agreement.confirm_with_code(&app, 0, DIEGO_EMAIL).await;
    let receipt_url = receipt["receiptUrl"].as_str().unwrap();
    agreement.remove_participant(0).await;
    agreement.revise(json!({ "body": NEW_BODY })).await;

    let receipt = Browser::new(&app).open(receipt_url).await;

    receipt
        .expect_text("You’re no longer part of this agreement")
        .expect_no_text("March");
    assert!(receipt.select("a[href^='/a/']").is_empty());
    receipt
        .browser
        .open(&format!("{receipt_url}/versions/2"))
        .await
        .expect_status(404);
}
