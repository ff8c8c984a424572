use chrono::TimeDelta;
use serde_json::json;

use super::{ANA_EMAIL, JO_EMAIL, assert_contains, get_last_email, list_subjects};
use crate::harness::{
    AUTHOR_EMAIL, TestAgreement, TestApp, build_content, build_loan_content, merge_json,
};

#[actix_web::test]
async fn copy_holds_the_terms_parties_times_hash_receipt_link_and_pdf() {
    let app = TestApp::start().await;
    let terms = json!({ "dueDate": "2027-02-01", "handles": { "venmo": "maya-chen" } });
    let agreement = app
        .create_agreement(merge_json(build_loan_content(&["Ana", "Jo"], 75000), terms))
        .await;
    app.clock.advance(TimeDelta::minutes(2));

    let receipt = agreement.confirm_with_code(&app, 0, ANA_EMAIL).await;

    let email = get_last_email(&app, ANA_EMAIL).await;
    assert_eq!(email.subject, "You confirmed “Car repair loan”");
    assert_contains(
        &email,
        &[
            agreement.content["body"].as_str().unwrap(),
            "$750.00",
            "Ana pays Maya Chen",
            "$375.00",
            "Feb 1, 2027",
            "maya-chen",
            AUTHOR_EMAIL,
            "Finalized Jan 10, 2027 at 12:00 PM UTC",
            "Confirmed Jan 10, 2027 at 12:02 PM UTC",
            "Invited",
            agreement.view["contentHash"].as_str().unwrap(),
            receipt["receiptUrl"].as_str().unwrap(),
            "A record of agreement, not legal advice.",
        ],
    );
    assert!(email.pdf.unwrap().content.starts_with(b"%PDF-"));
}

#[actix_web::test]
async fn author_hears_of_each_response_and_everyone_gets_one_completed_record() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Ana", "Jo"])).await;

    agreement.confirm(&app, 0).await;
    agreement.confirm(&app, 1).await;

    let completed = "Everyone confirmed “Car repair loan”";
    assert_eq!(
        list_subjects(&app, AUTHOR_EMAIL).await,
        ["Ana confirmed “Car repair loan”", completed]
    );
    assert_eq!(
        list_subjects(&app, ANA_EMAIL).await,
        ["You confirmed “Car repair loan”", completed]
    );
    assert_eq!(list_subjects(&app, JO_EMAIL).await, [completed]);
}

#[actix_web::test]
async fn decline_reason_reaches_the_author_and_the_participants_copy() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Ana"])).await;
    let response = merge_json(
        agreement.build_response(0, "decline"),
        json!({ "declineReason": "Too soon" }),
    );

    app.sign_in_as("Ana")
        .await
        .post(&agreement.build_link_path("/response"), response)
        .await
        .expect_status(200);

    assert_contains(
        &get_last_email(&app, AUTHOR_EMAIL).await,
        &["Ana declined", "Too soon"],
    );
    assert_contains(
        &get_last_email(&app, ANA_EMAIL).await,
        &["You declined", "Too soon"],
    );
}

#[actix_web::test]
async fn each_recipient_reads_their_own_language_and_time_zone() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Ana"])).await;
    let settings = json!({ "language": "es", "timeZone": "America/Los_Angeles" });
    app.sign_in_as("Ana")
        .await
        .patch("/me", settings)
        .await
        .expect_status(200);

    agreement.confirm(&app, 0).await;

    assert_contains(
        &get_last_email(&app, ANA_EMAIL).await,
        &["Confirmado por todos el 10 ene 2027, 4:00 a.m. PST"],
    );
    assert_contains(
        &get_last_email(&app, AUTHOR_EMAIL).await,
        &["Confirmed by everyone on Jan 10, 2027 at 12:00 PM UTC"],
    );
}

#[actix_web::test]
async fn markup_and_other_scripts_stay_text() {
    let app = TestApp::start().await;
    let markup = "<img src=x onerror=alert(1)> { $title }";
    let author = app
        .sign_in(AUTHOR_EMAIL, "<b>張偉</b>\r\nBcc: x@example.com")
        .await;
    let terms = json!({ "title": markup, "body": format!("محمد\n{markup}") });
    let agreement =
        TestAgreement::create(&author, merge_json(build_content(&["<b>Núñez 🤝"]), terms)).await;
    let response = merge_json(
        agreement.build_response(0, "decline"),
        json!({ "declineReason": markup }),
    );

    app.sign_in_as("Ana")
        .await
        .post(&agreement.build_link_path("/response"), response)
        .await
        .expect_status(200);

    for recipient in [AUTHOR_EMAIL, ANA_EMAIL] {
        let email = get_last_email(&app, recipient).await;
        assert_contains(&email, &[markup, "<b>張偉</b> Bcc:", "<b>Núñez 🤝"]);
        assert!(
            !email.html.contains("<img") && !email.html.contains("<b>"),
            "{}",
            email.html
        );
        assert!(email.subject.contains(markup) && !email.subject.contains(['\r', '\n']));
    }
}

#[actix_web::test]
async fn unverified_contact_gets_nothing() {
    let app = TestApp::start().await;
    let mut content = build_content(&["Jo"]);
    content["participants"][0]["contact"] = json!(JO_EMAIL);
    let mut agreement = app.create_agreement(content).await;

    agreement.revise(json!({ "body": "New terms" })).await;
    agreement.cancel().await.expect_status(200);

    assert!(list_subjects(&app, JO_EMAIL).await.is_empty());
}

#[actix_web::test]
async fn revision_sends_the_new_link_to_those_who_stay_and_nothing_new_to_the_removed() {
    let app = TestApp::start().await;
    let mut agreement = app.create_agreement(build_content(&["Ana", "Jo"])).await;
    agreement.confirm(&app, 0).await;
    agreement.confirm(&app, 1).await;
    let participants = json!([agreement.content["participants"][0]]);

    agreement
        .revise(json!({ "title": "Private loan", "participants": participants }))
        .await;

    let share_url = agreement.view["shareUrl"].as_str().unwrap();
    assert_contains(
        &get_last_email(&app, ANA_EMAIL).await,
        &["Private loan", "Version 2", share_url],
    );
    let removal = get_last_email(&app, JO_EMAIL).await;
    assert_eq!(
        removal.subject,
        "Maya Chen removed you from “Car repair loan”"
    );
    assert!(!removal.text.contains("Private loan") && !removal.text.contains(share_url));
}

#[actix_web::test]
async fn cancellation_says_that_everyone_had_confirmed() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Ana"])).await;
    agreement.confirm(&app, 0).await;
    app.clock.advance(TimeDelta::days(1));

    agreement.cancel().await.expect_status(200);

    assert_contains(
        &get_last_email(&app, ANA_EMAIL).await,
        &[
            "Maya Chen cancelled",
            "Jan 11, 2027",
            "Confirmed by everyone",
            "Jan 10, 2027",
        ],
    );
}

#[actix_web::test]
async fn each_step_of_a_payment_reaches_the_other_side() {
    let app = TestApp::start().await;
    let agreement = app
        .create_agreement(build_loan_content(&["Ana"], 5000))
        .await;
    let ana = agreement.confirm(&app, 0).await;

    agreement.pay(&ana, 0, 2000).await.expect_status(200);
    assert_contains(
        &get_last_email(&app, AUTHOR_EMAIL).await,
        &["Ana says they paid", "$20.00"],
    );

    for (status, heading, outstanding) in [
        ("not_received", "Maya Chen hasn’t received it", "$50.00"),
        ("received", "Maya Chen marked it as received", "$30.00"),
        ("voided", "Maya Chen voided a payment", "$50.00"),
    ] {
        agreement
            .review_last_payment(&agreement.author, status)
            .await
            .expect_status(200);

        assert_contains(
            &get_last_email(&app, ANA_EMAIL).await,
            &[heading, outstanding],
        );
    }
}

#[actix_web::test]
async fn cancellation_reaches_a_removed_participant_whose_version_still_stands() {
    let app = TestApp::start().await;
    let mut agreement = app.create_agreement(build_content(&["Ana", "Jo"])).await;
    agreement.confirm(&app, 0).await;
    agreement.confirm(&app, 1).await;
    agreement.remove_participant(0).await;

    agreement.cancel().await.expect_status(200);

    assert_contains(
        &get_last_email(&app, ANA_EMAIL).await,
        &["Maya Chen cancelled"],
    );
}

#[actix_web::test]
async fn confirmation_stands_and_its_email_goes_out_when_the_pdf_fails() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Ana"])).await;
    // A PDF cannot embed two snapshots with the same version number.
    app.execute_sql(
        "INSERT INTO versions (agreement_id, version, created_at, content_hash, title, attachments, search_text, snapshot)
         SELECT agreement_id, 0, created_at, content_hash, title, attachments, search_text, snapshot FROM versions",
    )
    .await;

    agreement.confirm(&app, 0).await;

    let email = get_last_email(&app, ANA_EMAIL).await;
    assert!(email.pdf.is_none());
    assert_contains(
        &email,
        &[
            "the new clutch",
            agreement.view["contentHash"].as_str().unwrap(),
        ],
    );
    assert_eq!(agreement.read().await["status"], "confirmed");
}
