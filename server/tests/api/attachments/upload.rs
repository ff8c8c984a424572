use futures_util::future::join_all;
use image::ImageFormat;
use reqwest::multipart::{Form, Part};
use serde_json::json;
use sha2::{Digest, Sha256};
use uuid::Uuid;

use crate::harness::{
    SAMPLE_PDF, TestAgreement, TestApp, build_content, build_upload_form, encode_image,
};

async fn start_with_draft() -> (TestApp, TestAgreement) {
    let app = TestApp::start().await;
    let draft = app.create_draft(build_content(&["Diego"])).await;
    (app, draft)
}

fn build_pdf(size_bytes: u64) -> Vec<u8> {
    let mut content = SAMPLE_PDF.to_vec();
    content.resize(size_bytes as usize, b' ');
    content
}

#[actix_web::test]
async fn upload_answers_with_the_hash_and_url_of_the_file() {
    let (app, draft) = start_with_draft().await;
    let id = Uuid::new_v4();

    let response = draft
        .send_upload(
            &draft.author,
            build_upload_form(id, "quote.pdf", SAMPLE_PDF),
        )
        .await;

    let expected = json!({
        "id": id,
        "fileName": "quote.pdf",
        "kind": "pdf",
        "contentType": "application/pdf",
        "sizeBytes": SAMPLE_PDF.len(),
        "sha256": hex::encode(Sha256::digest(SAMPLE_PDF)),
        "url": format!("{}/agreements/{}/attachments/{id}", app.base_url, draft.id),
    });
    assert_eq!(response.expect_json(), expected);
}

#[actix_web::test]
async fn type_comes_from_the_content_and_not_the_name() {
    let (_app, draft) = start_with_draft().await;
    for format in [ImageFormat::Jpeg, ImageFormat::Png, ImageFormat::WebP] {
        let attachment = draft.upload("scan.pdf", &encode_image(4, 4, format)).await;

        assert_eq!(attachment["kind"], "image");
        assert_eq!(attachment["contentType"], format.to_mime_type());
    }
}

#[actix_web::test]
async fn unsupported_content_is_refused_and_leaves_no_file() {
    let (app, draft) = start_with_draft().await;
    let heic: &[u8] = b"\0\0\0\x18ftypheic\0\0\0\0mif1heic";
    for content in [heic, b"<svg onload='alert(1)'/>", b"GIF89a", b""] {
        draft
            .try_upload("photo.jpg", content)
            .await
            .expect_problem(415, "file_type_unsupported");
    }

    assert_eq!(
        app.count_files("attachments") + app.count_files("uploads"),
        0
    );
}

#[actix_web::test]
async fn file_of_exactly_15_mib_is_stored() {
    let (_app, draft) = start_with_draft().await;
    let content = build_pdf(15 * 1024 * 1024);

    let attachment = draft.upload("large.pdf", &content).await;

    assert!(
        draft
            .author
            .get(attachment["url"].as_str().unwrap())
            .await
            .body
            == content
    );
}

#[actix_web::test]
async fn file_one_byte_over_15_mib_is_refused_and_the_draft_kept() {
    let (app, draft) = start_with_draft().await;

    let response = draft
        .try_upload("large.pdf", &build_pdf(15 * 1024 * 1024 + 1))
        .await;

    response.expect_problem(413, "file_too_large");
    assert_eq!(
        app.count_files("attachments") + app.count_files("uploads"),
        0
    );
    assert_eq!(draft.read().await, draft.view);
}

#[actix_web::test]
async fn concurrent_retries_store_one_file_and_answer_the_same() {
    let (app, draft) = start_with_draft().await;
    let id = Uuid::new_v4();

    let uploads = (0..4).map(|_| {
        draft.send_upload(
            &draft.author,
            build_upload_form(id, "quote.pdf", SAMPLE_PDF),
        )
    });
    let responses = join_all(uploads).await;

    assert!(
        responses
            .iter()
            .all(|response| response.expect_json() == responses[0].expect_json())
    );
    assert_eq!(
        (app.count_files("attachments"), app.count_files("uploads")),
        (1, 0)
    );
}

#[actix_web::test]
async fn used_id_cannot_replace_its_file() {
    let app = TestApp::start().await;
    let (agreement, attachment) = app
        .create_agreement_with_file(build_content(&["Diego"]))
        .await;
    let id = attachment["id"].as_str().unwrap().parse().unwrap();

    let response = agreement
        .send_upload(
            &agreement.author,
            build_upload_form(id, "quote.pdf", b"%PDF-1.7 other"),
        )
        .await;

    response.expect_problem(409, "attachment_conflict");
    assert_eq!(
        agreement
            .author
            .get(attachment["url"].as_str().unwrap())
            .await
            .body,
        SAMPLE_PDF
    );
}

#[actix_web::test]
async fn file_name_part_replaces_the_name_in_the_header() {
    let (_app, draft) = start_with_draft().await;
    let form = build_upload_form(Uuid::new_v4(), "Pr%C3%A9stamo.pdf", SAMPLE_PDF)
        .text("fileName", "Préstamo.pdf");

    assert_eq!(
        draft.send_upload(&draft.author, form).await.expect_json()["fileName"],
        "Préstamo.pdf"
    );
}

#[actix_web::test]
async fn malformed_form_names_its_field() {
    let (_app, draft) = start_with_draft().await;
    let build_file = || Part::bytes(SAMPLE_PDF).file_name("quote.pdf");
    for (form, field, code) in [
        (Form::new().part("file", build_file()), "id", "required"),
        (
            Form::new().text("id", "../1").part("file", build_file()),
            "id",
            "invalid",
        ),
        (
            Form::new().text("id", Uuid::new_v4().to_string()),
            "file",
            "required",
        ),
        (
            Form::new()
                .part("file", build_file())
                .part("file", build_file()),
            "file",
            "too_many",
        ),
    ] {
        draft
            .send_upload(&draft.author, form)
            .await
            .expect_field_error(field, code);
    }
}

#[actix_web::test]
async fn body_that_is_not_a_form_is_refused() {
    let (_app, draft) = start_with_draft().await;

    let response = draft
        .author
        .post(&draft.build_path("/attachments"), json!({}))
        .await;

    response.expect_problem(422, "validation_failed");
}

#[actix_web::test]
async fn only_the_author_uploads() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Diego"])).await;
    let participant = agreement.confirm(&app, 0).await;
    let other_user = app.sign_in_as("Sam").await;

    for (client, expected_status) in [
        (&participant, 403),
        (&other_user, 404),
        (&app.anonymous, 401),
    ] {
        let form = build_upload_form(Uuid::new_v4(), "quote.pdf", SAMPLE_PDF);
        agreement
            .send_upload(client, form)
            .await
            .expect_status(expected_status);
    }
}

#[actix_web::test]
async fn cancelled_agreement_takes_no_upload() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Diego"])).await;
    agreement.cancel().await.expect_status(200);

    agreement
        .try_upload("quote.pdf", SAMPLE_PDF)
        .await
        .expect_problem(409, "agreement_cancelled");
}
