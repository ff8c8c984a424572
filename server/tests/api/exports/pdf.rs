use chrono::TimeDelta;
use serde_json::json;

use super::{download_file, expect_success, read_json};
use crate::harness::{Client, TestApp, build_content, build_loan_content, merge_json};

/// Returns the text that is on the pages, with each run of whitespace as one space.
async fn download_text(client: &Client, target: &str) -> String {
    let directory = download_file(client, target, "record.pdf").await;
    let text = expect_success(directory.path(), "pdftotext record.pdf -");
    text.replace('\u{200b}', "")
        .split_whitespace()
        .collect::<Vec<_>>()
        .join(" ")
}

#[track_caller]
fn assert_contains(text: &str, expected_parts: &[&str]) {
    for expected in expected_parts {
        assert!(text.contains(expected), "{expected:?} is not in {text:?}");
    }
}

#[actix_web::test]
async fn pdf_shows_terms_parties_files_payments_and_where_to_verify() {
    let app = TestApp::start().await;
    let terms = json!({ "dueDate": "2027-02-01", "handles": { "venmo": "maya-chen" } });
    let (agreement, attachment) = app
        .create_agreement_with_file(merge_json(build_loan_content(&["Diego"], 75_000), terms))
        .await;
    app.clock.advance(TimeDelta::minutes(14));
    let diego = agreement.confirm(&app, 0).await;
    agreement
        .pay(&agreement.author, 0, 25_000)
        .await
        .expect_status(200);

    let text = download_text(
        &diego,
        &agreement.build_path("/record.pdf?timeZone=America/Los_Angeles"),
    )
    .await;

    assert_contains(
        &text,
        &[
            "Car repair loan",
            "The money for the new clutch is paid back by February 1.",
            "$750.00 USD",
            "Feb 1, 2027",
            "Diego pays Maya Chen.",
            "Venmo: maya-chen",
            "maya@example.com",
            "diego@example.com",
            "Jan 10, 2027 at 4:14 AM PST",
            "$500.00 USD to go",
            attachment["sha256"].as_str().unwrap(),
            agreement.view["contentHash"].as_str().unwrap(),
            &format!("{}/verify-record", app.base_url),
            "A record of agreement, not legal advice.",
        ],
    );
}

#[actix_web::test]
async fn pdf_defaults_to_the_language_and_zone_of_its_reader() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Diego"])).await;
    let response = agreement
        .build_verified_response(&app, 0, "diego@example.com", "confirm")
        .await;
    let response = merge_json(
        response,
        json!({ "language": "es", "timeZone": "America/Mexico_City" }),
    );
    let receipt = app
        .anonymous
        .post(&agreement.build_link_path("/response"), response)
        .await
        .expect_json();

    let path = format!(
        "/receipts/{}/record.pdf",
        receipt["receiptToken"].as_str().unwrap()
    );

    assert_contains(
        &download_text(&app.anonymous, &path).await,
        &["Todos confirmaron el 10 ene 2027, 6:00 a.m. CST"],
    );
}

#[actix_web::test]
async fn unconfirmed_revision_still_prints_what_everyone_confirmed() {
    let app = TestApp::start().await;
    let mut agreement = app
        .create_agreement(build_loan_content(&["Diego"], 75_000))
        .await;
    let diego = agreement.confirm(&app, 0).await;
    agreement
        .revise(json!({ "amountMinor": 90_000, "body": "New terms." }))
        .await;

    let text = download_text(&diego, &agreement.build_path("/record.pdf")).await;

    assert_contains(
        &text,
        &[
            "Version 1 is the last one that everyone confirmed.",
            "New terms.",
            "$900.00 USD",
            "The money for the new clutch",
            "$750.00 USD",
            "Diego confirmed on Jan 10, 2027",
        ],
    );
}

#[actix_web::test]
async fn cancelled_record_names_the_confirmation_and_the_cancellation() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Diego"])).await;
    let diego = agreement.confirm(&app, 0).await;
    app.clock.advance(TimeDelta::days(1));
    agreement.cancel().await.expect_status(200);

    let text = download_text(&diego, &agreement.build_path("/record.pdf")).await;

    assert_contains(
        &text,
        &[
            "Confirmed by everyone on Jan 10, 2027 at 12:00 PM UTC; cancelled by Maya Chen on Jan 11, 2027",
        ],
    );
}

#[actix_web::test]
async fn removed_participant_gets_nothing_of_later_versions() {
    let app = TestApp::start().await;
    let mut agreement = app.create_agreement(build_content(&["Diego", "Ana"])).await;
    let diego = agreement.confirm(&app, 0).await;
    agreement.remove_participant(0).await;
    agreement.revise(json!({ "title": "Secret" })).await;

    let directory = download_file(&diego, &agreement.build_path("/record.pdf"), "record.pdf").await;

    let text = expect_success(
        directory.path(),
        "pdfdetach -saveall record.pdf; pdftotext record.pdf -; cat *.json",
    );
    assert!(!text.contains("Secret"));
    assert_eq!(
        read_json(&directory.path().join("record.json"))["version"],
        1
    );
}

#[actix_web::test]
async fn contact_that_the_author_typed_is_in_no_copy() {
    let app = TestApp::start().await;
    let mut content = build_content(&["Diego"]);
    content["participants"][0]["contact"] = json!("private@example.com");
    let agreement = app.create_agreement(content).await;

    let directory = download_file(
        &agreement.author,
        &agreement.build_path("/record.pdf"),
        "record.pdf",
    )
    .await;

    let text = expect_success(
        directory.path(),
        "pdfdetach -saveall record.pdf; pdftotext record.pdf -; cat *.json",
    );
    assert!(
        !text.contains("private@")
            && !text.contains(agreement.view["shareToken"].as_str().unwrap())
    );
}

#[actix_web::test]
async fn markup_and_other_scripts_stay_intact_text() {
    let app = TestApp::start().await;
    let title = "<img src=x onerror=alert(1)> #panic() *b* $x$ // \"q\"";
    let content = merge_json(
        build_content(&["張偉", "محمد", "Núñez 🤝"]),
        json!({ "title": title }),
    );
    let agreement = app.create_agreement(content).await;

    let text = download_text(&agreement.author, &agreement.build_path("/record.pdf")).await;

    assert_contains(&text, &[title, "張偉", "Núñez", "🤝"]);
    assert!(
        !text.contains("[U+"),
        "install the fonts that docs/deployment.md names: {text}"
    );
}

#[actix_web::test]
async fn longest_record_keeps_all_its_text_on_the_pages() {
    let app = TestApp::start().await;
    let names = vec!["Z".repeat(80); 20];
    let names: Vec<_> = names.iter().map(String::as_str).collect();
    let body = format!(
        "{}{}{}",
        "! ".repeat(500),
        "[ ".repeat(500),
        "Q".repeat(3000)
    );
    let content = merge_json(
        build_content(&names),
        json!({ "title": "W".repeat(120), "body": body }),
    );
    let agreement = app.create_agreement(content).await;

    // Poppler leaves out text beyond the edge of a page.
    let text = download_text(&agreement.author, &agreement.build_path("/record.pdf")).await;

    let counts = ['W', '!', '[', 'Q', 'Z'].map(|character| text.matches(character).count());
    assert_eq!(counts, [120, 500, 500, 3000, 1600]);
}

#[actix_web::test]
async fn draft_has_no_record() {
    let app = TestApp::start().await;
    let draft = app.create_draft(build_content(&["Diego"])).await;

    for suffix in ["/record.pdf", "/record.zip"] {
        draft
            .author
            .get(&draft.build_path(suffix))
            .await
            .expect_problem(409, "agreement_not_finalized");
    }
}

#[actix_web::test]
async fn other_user_gets_no_record() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Diego"])).await;
    let other_user = app.sign_in_as("Sam").await;

    for suffix in ["/record.pdf", "/record.zip"] {
        other_user
            .get(&agreement.build_path(suffix))
            .await
            .expect_problem(404, "not_found");
    }
}

#[actix_web::test]
async fn no_version_is_named_the_last_confirmed_for_a_reader_who_was_not_a_party_to_it() {
    let app = TestApp::start().await;
    let mut agreement = app.create_agreement(build_content(&["Diego", "Ana"])).await;
    let diego = agreement.confirm(&app, 0).await;
    agreement.confirm(&app, 1).await;
    agreement.remove_participant(0).await;
    agreement.confirm(&app, 0).await;
    agreement.add_participant("Diego").await;
    agreement.confirm(&app, 1).await;

    let text = download_text(&diego, &agreement.build_path("/record.pdf")).await;

    assert_contains(&text, &["Version 1", "Version 3"]);
    assert!(!text.contains("last one that everyone confirmed"), "{text}");
    assert_eq!(
        agreement.read_as(&diego).await["confirmedVersion"],
        json!(null)
    );
}

#[actix_web::test]
async fn longest_body_that_no_font_covers_is_printed_as_code_points() {
    let app = TestApp::start().await;
    // Plane 4 is unassigned.
    let body: String = ('\u{40000}'..).take(5000).collect();
    let content = merge_json(build_content(&["Diego"]), json!({ "body": body }));
    let agreement = app.create_agreement(content).await;

    let text = download_text(&agreement.author, &agreement.build_path("/record.pdf")).await;

    assert_eq!(text.replace(' ', "").matches("[U+4").count(), 5000);
}
