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
async fn verification_refuses_an_empty_file() {
    let app = TestApp::start().await;

    upload_record(&app, Vec::new())
        .await
        .expect_status(422)
        .expect_text("Choose a PDF first.");
}

#[actix_web::test]
async fn verification_refuses_another_file_type() {
    let app = TestApp::start().await;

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
