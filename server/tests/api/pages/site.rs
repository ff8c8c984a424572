use consta_server::limits::MAX_ATTACHMENT_BYTES;
use reqwest::Method;
use reqwest::multipart::{Form, Part};
use serde_json::json;

use super::*;

async fn download_pdf(app: &TestApp, agreement: &TestAgreement) -> Vec<u8> {
    let receipt = confirm_as_diego(app, agreement).await;
    receipt.follow("Download the record").await.response.body
}

async fn upload_record(app: &TestApp, content: Vec<u8>) -> Document {
    let browser = Browser::new(app);
    let form = Form::new().part("file", Part::bytes(content).file_name("record.pdf"));
    let request = browser.client.build_request(Method::POST, "/verify-record");
    browser.navigate(request.multipart(form)).await
}

async fn reach_deletion_code_step(app: &TestApp) -> Document {
    verify_email(
        app,
        Browser::new(app).open("/account/delete").await,
        DIEGO_EMAIL,
    )
    .await
}

#[actix_web::test]
async fn untouched_pdf_is_genuine_and_reveals_nothing_else() {
    let (app, agreement) = start_with_diego().await;
    let pdf = download_pdf(&app, &agreement).await;

    upload_record(&app, pdf)
        .await
        .expect_text("We issued exactly this file on Jan 10, 2027 at 12:00 PM UTC.")
        .expect_text("has not been revised or cancelled")
        .expect_no_text("Maya")
        .expect_no_text("Car repair");
}

#[actix_web::test]
async fn pdf_with_one_changed_byte_is_not_verified() {
    let (app, agreement) = start_with_diego().await;
    let mut pdf = download_pdf(&app, &agreement).await;
    let index = pdf.len() / 2;
    pdf[index] ^= 1;

    upload_record(&app, pdf)
        .await
        .expect_text("We can’t verify this file");
}

#[actix_web::test]
async fn verification_reports_a_later_revision_and_cancellation() {
    let (app, mut agreement) = start_with_diego().await;
    let pdf = download_pdf(&app, &agreement).await;
    agreement.revise(json!({ "title": "Clutch" })).await;
    agreement.cancel().await.expect_status(200);

    upload_record(&app, pdf)
        .await
        .expect_text("has been revised since")
        .expect_text("has been cancelled");
}

#[actix_web::test]
async fn verification_refuses_an_empty_file_and_another_file_type() {
    let app = TestApp::start().await;

    upload_record(&app, Vec::new())
        .await
        .expect_status(422)
        .expect_text("Choose a PDF first.");
    upload_record(&app, b"text".to_vec())
        .await
        .expect_status(415)
        .expect_text("That file isn’t a PDF.");
}

#[actix_web::test]
async fn verification_reads_a_file_up_to_the_size_limit() {
    let app = TestApp::start().await;
    let mut content = b"%PDF-1.7".to_vec();
    content.resize(MAX_ATTACHMENT_BYTES as usize, b' ');

    upload_record(&app, content.clone())
        .await
        .expect_status(200);
    content.push(b' ');
    upload_record(&app, content)
        .await
        .expect_status(413)
        .expect_text("This file is over 15 MB");
}

#[actix_web::test]
async fn link_responder_deletes_their_account_and_the_author_keeps_the_record() {
    let (app, agreement) = start_with_diego().await;
    agreement.confirm(&app, 0).await;
    let code_step = reach_deletion_code_step(&app).await;
    code_step.expect_text("What stays");

    code_step
        .press("Delete my account")
        .await
        .expect_text("Your account is deleted");

    let participant = &agreement.read().await["participants"][0];
    assert_eq!(participant["status"], "confirmed");
    assert_eq!(participant["verifiedEmail"], Value::Null);
}

#[actix_web::test]
async fn account_stays_after_a_wrong_code_or_a_post_without_the_button() {
    let app = TestApp::start().await;
    let diego = app.sign_in_as("Diego").await;
    let code_step = reach_deletion_code_step(&app).await;

    code_step
        .submit(code_step.select("#verificationCode")[0])
        .await;
    code_step
        .fill("verificationCode", "12345")
        .press("Delete my account")
        .await
        .expect_status(422);

    diego.get("/me").await.expect_status(200);
}

#[actix_web::test]
async fn unknown_path_is_a_page_for_a_browser_and_a_problem_for_the_app() {
    let app = TestApp::start().await;

    Browser::new(&app)
        .open("/nothing")
        .await
        .expect_status(404)
        .expect_text("There’s nothing here");
    app.anonymous
        .get("/nothing")
        .await
        .expect_problem(404, "not_found");
}

#[actix_web::test]
async fn home_page_leads_to_privacy_and_on_to_deletion() {
    let app = TestApp::start().await;

    let privacy = Browser::new(&app).open("/").await.follow("Privacy").await;

    privacy
        .expect_text("What is stored")
        .follow("Delete your account")
        .await
        .expect_text("Send me a code");
}

#[actix_web::test]
async fn page_is_compressed_for_a_browser() {
    let app = TestApp::start().await;
    let browser = Browser::new(&app).with_header("accept-encoding", "gzip, br");

    let response = browser.open("/").await.response;

    assert_eq!(response.get_header("content-encoding"), "gzip");
    assert_eq!(response.get_header("vary"), "accept-encoding");
}

#[actix_web::test]
async fn app_link_files_are_not_found_while_unset() {
    let app = TestApp::start().await;

    app.anonymous
        .get("/.well-known/apple-app-site-association")
        .await
        .expect_status(404);
    app.anonymous
        .get("/.well-known/assetlinks.json")
        .await
        .expect_status(404);
}

#[actix_web::test]
async fn app_link_files_name_the_configured_apps() {
    let app = TestApp::start_with_config(|config| {
        config.ios_app_id = Some("ABCDE12345.app.consta".to_owned());
        config.android_certificate_sha256 = Some("AB:CD".to_owned());
    })
    .await;

    let apple = app
        .anonymous
        .get("/.well-known/apple-app-site-association")
        .await
        .expect_json();
    let android = app
        .anonymous
        .get("/.well-known/assetlinks.json")
        .await
        .expect_json();

    assert_eq!(
        apple["applinks"]["details"][0]["appIDs"],
        json!(["ABCDE12345.app.consta"])
    );
    assert_eq!(
        android[0]["target"]["sha256_cert_fingerprints"],
        json!(["AB:CD"])
    );
}
