use chrono::TimeDelta;
use serde_json::json;

use super::*;
use crate::harness::AUTHOR_EMAIL;

#[actix_web::test]
async fn receipt_lists_the_parties_with_their_verified_emails() {
    let (app, agreement) = start_with_diego().await;

    let parties = confirm_as_diego(&app, &agreement)
        .await
        .list_texts(".parties li");

    assert_eq!(
        parties,
        [
            format!("Maya Chen Confirmed Jan 10, 2027 at 12:00 PM UTC {AUTHOR_EMAIL}"),
            format!("Diego Confirmed Jan 10, 2027 at 12:00 PM UTC {DIEGO_EMAIL}"),
        ]
    );
}

#[actix_web::test]
async fn fingerprint_shows_four_groups_and_copies_the_whole_hash() {
    let (app, agreement) = start_with_diego().await;
    let content_hash = agreement.view["contentHash"].as_str().unwrap();

    let receipt = confirm_as_diego(&app, &agreement).await;

    let fingerprint = &receipt.list_texts("[data-copy] code")[0];
    assert_eq!(
        fingerprint.split(' ').map(str::len).collect::<Vec<_>>(),
        [4; 4]
    );
    assert!(content_hash.starts_with(&fingerprint.replace(' ', "").to_lowercase()));
    assert_eq!(
        receipt.list_attributes("[data-copy]", "data-copy"),
        [content_hash]
    );
}

#[actix_web::test]
async fn only_a_fresh_receipt_announces_the_emailed_copy() {
    let (app, agreement) = start_with_diego().await;
    let receipt = confirm_as_diego(&app, &agreement).await;
    receipt.expect_text("A copy is on its way");

    app.clock.advance(TimeDelta::days(1));

    receipt
        .reload()
        .await
        .expect_no_text("A copy is on its way");
}

#[actix_web::test]
async fn decline_can_become_a_confirmation_from_the_receipt_in_another_browser() {
    let (app, agreement) = start_with(build_content(&["Ana", "Diego"])).await;
    let diego = app.sign_in_as("Diego").await;
    let receipt = agreement.respond(&diego, 1, "decline").await.expect_json();
    let receipt = Browser::new(&app)
        .open(receipt["receiptUrl"].as_str().unwrap())
        .await;

    let link = receipt.follow("Changed your mind?").await;
    let receipt = verify_email(&app, link, DIEGO_EMAIL)
        .await
        .press("Confirm as Diego")
        .await;

    receipt.expect_text("It’s on record");
}

#[actix_web::test]
async fn cancelled_receipt_still_says_that_everyone_confirmed() {
    let (app, agreement) = start_with_diego().await;
    let receipt = confirm_as_diego(&app, &agreement).await;
    app.clock.advance(TimeDelta::days(1));
    agreement.cancel().await.expect_status(200);

    receipt.reload().await.expect_text(
        "Confirmed by everyone on Jan 10, 2027 at 12:00 PM UTC; cancelled by Maya Chen on Jan 11, 2027 at 12:00 PM UTC.",
    );
}

#[actix_web::test]
async fn receipt_outlives_the_authors_account() {
    let (app, agreement) = start_with_diego().await;
    let receipt = confirm_as_diego(&app, &agreement).await;

    agreement.author.delete("/me").await.expect_status(204);

    receipt
        .reload()
        .await
        .expect_text("It’s on record")
        .expect_text("Maya Chen deleted their account.")
        .expect_no_text(AUTHOR_EMAIL);
}

#[actix_web::test]
async fn receipt_with_a_wrong_signature_is_not_found() {
    let (app, agreement) = start_with_diego().await;
    let receipt = confirm_as_diego(&app, &agreement).await;

    for suffix in ["", "/payment", "/versions/1", "/due-date.ics"] {
        receipt
            .browser
            .open(&format!("{}A{suffix}", receipt.url))
            .await
            .expect_status(404);
    }
}

#[actix_web::test]
async fn receipt_downloads_the_pdf() {
    let (app, agreement) = start_with_diego().await;

    let download = confirm_as_diego(&app, &agreement)
        .await
        .follow("Download the record")
        .await;

    assert_eq!(
        download.response.get_header("content-type"),
        "application/pdf"
    );
}

#[actix_web::test]
async fn calendar_file_holds_the_due_date_as_a_whole_day_with_the_title_as_text() {
    let overrides = json!({ "title": "Rent, gas; more", "dueDate": "2027-09-01" });
    let (app, agreement) = start_with(build_venmo_loan(overrides)).await;

    let download = confirm_as_diego(&app, &agreement)
        .await
        .follow("Add the due date")
        .await;

    let calendar = download.response.text();
    assert!(
        calendar.contains("DTSTART;VALUE=DATE:20270901\r\n"),
        "{calendar}"
    );
    assert!(
        calendar.contains("SUMMARY:Due: Rent\\, gas\\; more\r\n"),
        "{calendar}"
    );
    assert!(
        !calendar.contains("DTEND;VALUE=DATE:20270901"),
        "DTEND is exclusive: {calendar}"
    );
}

#[actix_web::test]
async fn paid_agreement_offers_no_calendar_file() {
    let (app, agreement) = start_with(build_venmo_loan(json!({ "dueDate": "2027-09-01" }))).await;
    let receipt = confirm_as_diego(&app, &agreement).await;

    agreement
        .pay(&agreement.author, 0, 5000)
        .await
        .expect_status(200);

    receipt.reload().await.expect_no_text("Add the due date");
}

#[actix_web::test]
async fn calendar_file_keeps_the_confirmed_date_while_a_revision_is_pending() {
    let (app, mut agreement) =
        start_with(build_venmo_loan(json!({ "dueDate": "2027-09-01" }))).await;
    let receipt = confirm_as_diego(&app, &agreement).await;
    agreement.revise(json!({ "dueDate": "2027-02-01" })).await;

    let download = receipt.follow("Add the due date").await;

    assert!(
        download
            .response
            .text()
            .contains("DTSTART;VALUE=DATE:20270901")
    );
}
