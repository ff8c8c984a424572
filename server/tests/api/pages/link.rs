use serde_json::json;

use super::*;
use crate::harness::{START_TIME, build_mutation};

#[actix_web::test]
async fn link_shows_the_terms_with_the_amount_and_due_date() {
    let (app, agreement) = start_with(build_venmo_loan(json!({ "dueDate": "2027-09-01" }))).await;

    open_link(&app, &agreement)
        .await
        .expect_status(200)
        .expect_text("Maya Chen asks you to confirm Car repair loan")
        .expect_text("The money for the new clutch is paid back by February 1.")
        .expect_text("You pay Maya Chen $50.00 USD")
        .expect_text("Due Sep 1, 2027")
        .expect_text("A record of agreement, not legal advice.");
}

#[actix_web::test]
async fn two_presses_lead_from_the_link_to_a_receipt_with_the_recorded_time() {
    let (app, agreement) = start_with_diego().await;
    app.clock.advance(chrono::TimeDelta::minutes(2));

    let receipt = confirm_as_diego(&app, &agreement).await;

    receipt.expect_text("It’s on record You confirmed on Jan 10, 2027 at 12:02 PM UTC.");
    let participant = &agreement.read().await["participants"][0];
    assert_eq!(participant["status"], "confirmed");
    assert_eq!(
        participant["respondedAt"],
        receipt.list_attributes(".hero time", "datetime")[0]
    );
}

#[actix_web::test]
async fn pressing_confirm_twice_records_one_confirmation() {
    let (app, agreement) = start_with_diego().await;
    let code_step = reach_code_step(&app, &agreement).await;

    let first_receipt = code_step.press("Confirm as Diego").await;
    app.clock.advance(chrono::TimeDelta::seconds(5));
    let second_receipt = code_step.press("Confirm as Diego").await;

    assert_eq!(first_receipt.url, second_receipt.url);
    assert_eq!(
        second_receipt.list_attributes(".hero time", "datetime"),
        [START_TIME]
    );
    assert_eq!(
        agreement.list_event_types().await,
        ["finalized", "viewed", "confirmed"]
    );
}

#[actix_web::test]
async fn code_form_posted_without_a_button_decides_nothing() {
    let (app, agreement) = start_with_diego().await;
    let code_step = reach_code_step(&app, &agreement).await;

    let next = code_step
        .submit(code_step.select("#verificationCode")[0])
        .await;

    assert_eq!(
        next.get_value("verificationCode"),
        app.mailer.get_last_code(DIEGO_EMAIL)
    );
    assert_eq!(
        agreement.read().await["participants"][0]["status"],
        "invited"
    );
}

#[actix_web::test]
async fn decline_records_its_reason() {
    let (app, agreement) = start_with_diego().await;
    let code_step = reach_code_step(&app, &agreement).await;

    let receipt = code_step
        .fill("declineReason", "Make it March")
        .press("Decline as Diego")
        .await;

    receipt
        .expect_text("You declined on")
        .expect_text("Make it March");
    assert_eq!(agreement.read().await["status"], "declined");
}

#[actix_web::test]
async fn overlong_decline_reason_is_refused_at_its_field_and_kept() {
    let (app, agreement) = start_with_diego().await;
    let code_step = reach_code_step(&app, &agreement).await;
    let reason = "ñ".repeat(501);

    let refusal = code_step
        .fill("declineReason", &reason)
        .press("Decline as Diego")
        .await;

    refusal.expect_status(422);
    assert_eq!(
        refusal.list_texts("details[open] #declineReason-error"),
        ["Use at most 500 characters."]
    );
    assert_eq!(refusal.get_value("declineReason"), reason);
}

#[actix_web::test]
async fn every_invalid_field_is_marked_at_once_and_no_code_is_sent() {
    let (app, agreement) = start_with(build_content(&["Ana", "Jo"])).await;

    let refusal = open_link(&app, &agreement)
        .await
        .fill("email", "jo@")
        .press("Send me a code")
        .await;

    assert_eq!(
        refusal.expect_status(422).list_texts(".field-error"),
        [
            "Choose your name.",
            "Enter your name.",
            "Enter an email like you@example.com."
        ]
    );
    assert_eq!(refusal.get_value("email"), "jo@");
    assert!(app.mailer.list_emails().is_empty());
}

#[actix_web::test]
async fn typed_name_is_recorded_beside_the_written_one() {
    let (app, agreement) = start_with_diego().await;
    let link = open_link(&app, &agreement).await.fill("name", "Núñez 🤝");

    let receipt = verify_email(&app, link, DIEGO_EMAIL)
        .await
        .press("Confirm as Diego")
        .await;

    receipt.expect_text("Responded as Núñez 🤝");
}

#[actix_web::test]
async fn reported_time_zone_is_stored_for_the_participant() {
    let (app, agreement) = start_with_diego().await;
    let code_step = reach_code_step(&app, &agreement).await;

    code_step
        .fill("timeZone", "America/Bogota")
        .press("Confirm as Diego")
        .await;

    let user = app.sign_in_as("Diego").await.get("/me").await.expect_json();
    assert_eq!(user["timeZone"], "America/Bogota");
}

#[actix_web::test]
async fn fully_confirmed_link_offers_no_response() {
    let (app, agreement) = start_with_diego().await;
    agreement.confirm(&app, 0).await;

    open_link(&app, &agreement)
        .await
        .expect_text("Confirmed by everyone on Jan 10, 2027")
        .expect_no_text("Send me a code");
}

#[actix_web::test]
async fn cancelled_link_offers_no_response_or_payment() {
    let (app, agreement) = start_with(build_venmo_loan(json!({}))).await;
    agreement.cancel().await.expect_status(200);

    open_link(&app, &agreement)
        .await
        .expect_text("Cancelled by Maya Chen on Jan 10, 2027")
        .expect_no_text("Send me a code")
        .expect_no_text("I’ve paid");
}

#[actix_web::test]
async fn confirming_after_a_cancellation_says_that_nothing_was_recorded() {
    let (app, agreement) = start_with_diego().await;
    let code_step = reach_code_step(&app, &agreement).await;
    agreement.cancel().await.expect_status(200);

    code_step
        .press("Confirm as Diego")
        .await
        .expect_status(409)
        .expect_text("That wasn’t recorded, because Maya Chen has cancelled this agreement.");
}

#[actix_web::test]
async fn link_of_a_deleted_author_is_read_only_and_says_so() {
    let (app, agreement) = start_with(build_content(&["Ana", "Jo"])).await;
    agreement.confirm(&app, 0).await;
    agreement.author.delete("/me").await.expect_status(204);

    open_link(&app, &agreement)
        .await
        .expect_text("Maya Chen deleted their account.")
        .expect_no_text("Send me a code");
}

#[actix_web::test]
async fn unknown_link_is_a_dead_end_page_for_any_client() {
    let app = TestApp::start().await;
    let preview_client = Browser::new(&app).with_header("accept", "*/*");

    preview_client
        .open("/a/unknown")
        .await
        .expect_status(404)
        .expect_text("This link doesn’t work anymore");
}

#[actix_web::test]
async fn replaced_link_is_a_dead_end_even_where_a_receipt_is_remembered() {
    let (app, agreement) = start_with_diego().await;
    let receipt = confirm_as_diego(&app, &agreement).await;
    let path = agreement.build_path("/rotate-share-token");
    agreement
        .author
        .post(&path, build_mutation())
        .await
        .expect_status(200);

    receipt
        .browser
        .open(get_share_url(&agreement))
        .await
        .expect_status(404);
    receipt.reload().await.expect_text("It’s on record");
}
