use std::fs;
use std::path::Path;

use consta_server::exports::{VerifiedRecord, verify_record_pdf};
use serde_json::json;

use super::{download_and_unzip, download_file, expect_success, read_json, run_script};
use crate::harness::{START_TIME, TestAgreement, TestApp, build_content};

/// The `sh` code blocks of the documentation, as one script.
fn read_documented_commands() -> String {
    let blocks = include_str!("../../../../docs/record-format.md")
        .split("```sh\n")
        .skip(1);
    blocks
        .map(|block| block.split_once("```").unwrap().0)
        .collect()
}

fn flip_middle_byte(path: &Path) {
    let mut bytes = fs::read(path).unwrap();
    let index = bytes.len() / 2;
    bytes[index] ^= 1;
    fs::write(path, bytes).unwrap();
}

async fn download_pdf(agreement: &TestAgreement) -> Vec<u8> {
    agreement
        .author
        .get(&agreement.build_path("/record.pdf"))
        .await
        .expect_status(200)
        .body
        .clone()
}

#[actix_web::test]
async fn documented_commands_pass_only_while_every_file_is_unmodified() {
    let app = TestApp::start().await;
    let (agreement, _) = app
        .create_agreement_with_file(build_content(&["Diego"]))
        .await;
    let diego = agreement.confirm(&app, 0).await;
    let directory = download_and_unzip(&diego, &agreement.build_path("/record.zip")).await;
    let commands = read_documented_commands();

    let output = expect_success(directory.path(), &commands);

    assert_eq!(output.matches("Signature Verified Successfully").count(), 2);
    for name in [
        "record.json",
        "record.sig",
        "record.pdf",
        "snapshot-v1.json",
        "attachments/01 Préstamo 🏠.pdf",
    ] {
        let path = directory.path().join(name);
        flip_middle_byte(&path);
        assert!(
            !run_script(directory.path(), &commands).status.success(),
            "{name}"
        );
        flip_middle_byte(&path);
    }
}

#[actix_web::test]
async fn record_inside_the_pdf_is_signed_by_the_published_key() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Diego"])).await;
    let diego = agreement.confirm(&app, 0).await;
    let directory = download_file(&diego, &agreement.build_path("/record.pdf"), "record.pdf").await;
    let published_key = app
        .anonymous
        .get("/.well-known/consta-signing-key.pem")
        .await
        .body;
    fs::write(directory.path().join("published.pem"), published_key).unwrap();

    expect_success(
        directory.path(),
        "pdfdetach -saveall record.pdf
         openssl pkeyutl -verify -pubin -inkey published.pem -rawin -in record.json -sigfile record.sig",
    );

    let expected = json!({
        "formatVersion": 1,
        "issuer": app.base_url,
        "issuedAt": START_TIME,
        "agreementId": agreement.id,
        "status": "confirmed",
        "cancelledAt": null,
        "authorEmail": "maya@example.com",
        "version": 1,
        "snapshot": agreement.view["snapshot"],
        "lastConfirmedVersion": 1,
        "versions": [{
            "version": 1,
            "contentHash": agreement.view["contentHash"],
            "status": "confirmed",
            "finalizedAt": START_TIME,
            "confirmedAt": START_TIME,
            "responses": [{
                "participantId": agreement.get_participant_id(0),
                "name": "Diego",
                "typedName": null,
                "verifiedEmail": "diego@example.com",
                "status": "confirmed",
                "respondedAt": START_TIME,
                "declineReason": null,
            }],
        }],
        "payments": [],
    });
    assert_eq!(read_json(&directory.path().join("record.json")), expected);
}

#[actix_web::test]
async fn verification_reports_what_happened_since_the_pdf_was_issued() {
    let app = TestApp::start().await;
    let mut agreement = app.create_agreement(build_content(&["Diego"])).await;
    let pdf = download_pdf(&agreement).await;
    let verify_pdf = async || {
        verify_record_pdf(&app.state, pdf.clone())
            .await
            .unwrap()
            .unwrap()
    };
    let mut expected = VerifiedRecord {
        issued_at: START_TIME.parse().unwrap(),
        version: 1,
        is_revised: false,
        is_cancelled: false,
        is_deleted: false,
    };
    assert_eq!(verify_pdf().await, expected);

    agreement.revise(json!({ "body": "New terms." })).await;
    expected.is_revised = true;
    assert_eq!(verify_pdf().await, expected);

    agreement.cancel().await.expect_status(200);
    expected.is_cancelled = true;
    assert_eq!(verify_pdf().await, expected);

    agreement.author.delete("/me").await.expect_status(204);
    assert!(verify_pdf().await.is_deleted);
}

#[actix_web::test]
async fn pdf_with_one_changed_byte_is_not_verified() {
    let app = TestApp::start().await;
    let mut pdf = download_pdf(&app.create_agreement(build_content(&["Diego"])).await).await;

    pdf[1000] ^= 1;

    assert_eq!(verify_record_pdf(&app.state, pdf).await.unwrap(), None);
}

#[actix_web::test]
async fn participant_keeps_a_checkable_record_after_the_author_deletes_their_account() {
    let app = TestApp::start().await;
    let (agreement, _) = app
        .create_agreement_with_file(build_content(&["Diego"]))
        .await;
    let receipt = agreement
        .confirm_with_code(&app, 0, "diego@example.com")
        .await;
    agreement.author.delete("/me").await.expect_status(204);

    let path = format!(
        "/receipts/{}/record.zip",
        receipt["receiptToken"].as_str().unwrap()
    );
    let directory = download_and_unzip(&app.anonymous, &path).await;

    expect_success(directory.path(), &read_documented_commands());
    assert!(
        !expect_success(directory.path(), "pdftotext record.pdf -; cat *.json").contains("maya@")
    );
}
