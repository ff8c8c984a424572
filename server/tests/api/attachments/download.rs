use image::{GenericImageView, ImageFormat};
use reqwest::Method;
use serde_json::{Value, json};

use crate::harness::{SAMPLE_PDF, TestApp, build_content, encode_image, send_request};

fn get_url(attachment: &Value) -> &str {
    attachment["url"].as_str().unwrap()
}

fn build_suffix(attachment: &Value) -> String {
    format!("/attachments/{}", attachment["id"].as_str().unwrap())
}

#[actix_web::test]
async fn file_downloads_under_its_name_with_safe_headers() {
    let app = TestApp::start().await;
    let (agreement, attachment) = app
        .create_agreement_with_file(build_content(&["Diego"]))
        .await;

    let response = agreement.author.get(get_url(&attachment)).await;

    assert_eq!(response.body, SAMPLE_PDF);
    for (name, expected) in [
        ("content-type", "application/pdf"),
        (
            "content-disposition",
            "inline; filename=\"Pr_stamo _.pdf\"; filename*=UTF-8''Pr%C3%A9stamo%20%F0%9F%8F%A0.pdf",
        ),
        ("x-content-type-options", "nosniff"),
        ("cache-control", "private, no-cache"),
    ] {
        assert_eq!(response.get_header(name), expected);
    }
    assert!(
        response
            .get_header("content-security-policy")
            .starts_with("default-src 'none'")
    );
}

#[actix_web::test]
async fn range_request_gets_only_those_bytes() {
    let app = TestApp::start().await;
    let (agreement, attachment) = app
        .create_agreement_with_file(build_content(&["Diego"]))
        .await;

    let request = agreement
        .author
        .build_request(Method::GET, get_url(&attachment))
        .header("range", "bytes=1-3");

    assert_eq!(send_request(request).await.expect_status(206).body, b"PDF");
}

#[actix_web::test]
async fn link_and_receipt_holders_get_urls_that_need_no_session() {
    let app = TestApp::start().await;
    let (agreement, attachment) = app
        .create_agreement_with_file(build_content(&["Diego"]))
        .await;
    let link_view = app
        .anonymous
        .get(&agreement.build_link_path(""))
        .await
        .expect_json();
    let receipt = agreement
        .confirm_with_code(&app, 0, "diego@example.com")
        .await;
    let receipt_path = format!(
        "/receipts/{}{}",
        receipt["receiptToken"].as_str().unwrap(),
        build_suffix(&attachment)
    );

    for url in [get_url(&link_view["attachments"][0]), &receipt_path] {
        assert_eq!(app.anonymous.get(url).await.body, SAMPLE_PDF);
    }
}

#[actix_web::test]
async fn other_user_gets_no_file() {
    let app = TestApp::start().await;
    let (_agreement, attachment) = app
        .create_agreement_with_file(build_content(&["Diego"]))
        .await;

    app.sign_in_as("Sam")
        .await
        .get(get_url(&attachment))
        .await
        .expect_problem(404, "not_found");
    app.anonymous
        .get(get_url(&attachment))
        .await
        .expect_status(401);
}

#[actix_web::test]
async fn replaced_link_gets_no_file() {
    let app = TestApp::start().await;
    let (agreement, attachment) = app
        .create_agreement_with_file(build_content(&["Diego"]))
        .await;
    agreement.rotate_share_token().await;

    app.anonymous
        .get(&agreement.build_link_path(&build_suffix(&attachment)))
        .await
        .expect_status(404);
}

#[actix_web::test]
async fn file_of_an_unsent_revision_is_private_to_the_author() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Diego"])).await;
    let diego = agreement.confirm(&app, 0).await;

    let attachment = agreement.upload("quote.pdf", SAMPLE_PDF).await;

    agreement
        .author
        .get(get_url(&attachment))
        .await
        .expect_status(200);
    diego.get(get_url(&attachment)).await.expect_status(404);
    app.anonymous
        .get(&agreement.build_link_path(&build_suffix(&attachment)))
        .await
        .expect_status(404);
}

#[actix_web::test]
async fn file_of_an_earlier_version_stays_readable_to_its_parties_only() {
    let app = TestApp::start().await;
    let (mut agreement, attachment) = app
        .create_agreement_with_file(build_content(&["Diego"]))
        .await;
    let diego = agreement.confirm(&app, 0).await;

    agreement.revise(json!({ "attachmentIds": [] })).await;

    assert_eq!(diego.get(get_url(&attachment)).await.body, SAMPLE_PDF);
    app.anonymous
        .get(&agreement.build_link_path(&build_suffix(&attachment)))
        .await
        .expect_status(404);
}

#[actix_web::test]
async fn thumbnail_is_a_small_jpeg_that_is_made_once() {
    let app = TestApp::start().await;
    let draft = app.create_draft(build_content(&["Diego"])).await;
    let attachment = draft
        .upload("photo.png", &encode_image(960, 240, ImageFormat::Png))
        .await;
    let url = format!("{}?size=thumbnail", get_url(&attachment));

    let (first, second) = (draft.author.get(&url).await, draft.author.get(&url).await);

    assert_eq!(first.get_header("content-type"), "image/jpeg");
    assert_eq!(
        image::load_from_memory(&first.body).unwrap().dimensions(),
        (480, 120)
    );
    assert_eq!(first.get_header("etag"), second.get_header("etag"));
}

#[actix_web::test]
async fn file_without_a_thumbnail_is_sent_whole() {
    let app = TestApp::start().await;
    let draft = app.create_draft(build_content(&["Diego"])).await;
    for content in [SAMPLE_PDF, b"\xff\xd8\xff\xe0 damaged JPEG"] {
        let attachment = draft.upload("file", content).await;

        let response = draft
            .author
            .get(&format!("{}?size=thumbnail", get_url(&attachment)))
            .await;

        assert_eq!(response.expect_status(200).body, content);
    }
}

#[actix_web::test]
async fn head_on_a_download_answers_like_get_without_the_body() {
    let app = TestApp::start().await;
    let (agreement, attachment) = app
        .create_agreement_with_file(build_content(&["Diego"]))
        .await;
    let receipt = agreement
        .confirm_with_code(&app, 0, "diego@example.com")
        .await;
    let receipt_path = format!("/receipts/{}", receipt["receiptToken"].as_str().unwrap());
    let suffix = build_suffix(&attachment);

    for (path, expected_type) in [
        (agreement.build_path(&suffix), "application/pdf"),
        (agreement.build_link_path(&suffix), "application/pdf"),
        (format!("{receipt_path}{suffix}"), "application/pdf"),
        (agreement.build_path("/record.pdf"), "application/pdf"),
        (format!("{receipt_path}/record.pdf"), "application/pdf"),
        (agreement.build_path("/record.zip"), "application/zip"),
        (format!("{receipt_path}/record.zip"), "application/zip"),
        ("/me/export".to_owned(), "application/zip"),
        (
            "/.well-known/consta-signing-key.pem".to_owned(),
            "application/x-pem-file",
        ),
    ] {
        let response = send_request(agreement.author.build_request(Method::HEAD, &path)).await;

        assert_eq!(
            (
                response.status,
                response.get_header("content-type"),
                response.body.len()
            ),
            (200, expected_type, 0),
            "{path}"
        );
    }
}
