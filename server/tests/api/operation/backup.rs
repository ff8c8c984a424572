use std::fs;
use std::os::unix::fs::PermissionsExt;
use std::path::Path;
use std::process::Output;

use serde_json::json;
use sha2::{Digest, Sha256};

use super::installation::Installation;
use crate::harness::{AUTHOR_EMAIL, Client, SAMPLE_PDF, TestAgreement, build_content};

async fn run_backup(installation: &Installation, output_directory: &Path) -> Output {
    installation
        .build_command()
        .arg("backup")
        .arg(output_directory)
        .output()
        .await
        .unwrap()
}

#[track_caller]
fn expect_failure(output: Output, expected_message: &str) {
    let message = String::from_utf8(output.stderr).unwrap();
    assert!(
        !output.status.success() && message.contains(expected_message),
        "{message}"
    );
}

async fn create_agreement_with_file(author: &Client) -> TestAgreement {
    let mut agreement = TestAgreement::create(author, build_content(&["Ana"])).await;
    let attachment = agreement.upload("quote.pdf", SAMPLE_PDF).await;
    agreement
        .revise(json!({ "attachmentIds": [attachment["id"]] }))
        .await;
    agreement
}

#[actix_web::test]
async fn backup_of_a_running_server_restores_the_record_its_files_and_its_keys() {
    let (original, restored) = (Installation::create().await, Installation::create().await);
    let server = original.start_server().await;
    let author = server.sign_in(AUTHOR_EMAIL, "Maya").await;
    let agreement = create_agreement_with_file(&author).await;
    let participant = server.sign_in("ana@example.com", "Ana").await;
    let receipt = agreement
        .respond(&participant, 0, "confirm")
        .await
        .expect_json();
    let key_path = "/.well-known/consta-signing-key.pem";

    let output = run_backup(&original, restored.get_path()).await;

    assert!(output.status.success(), "{output:?}");
    let restored_server = restored.start_server().await;
    let record = agreement
        .read_as(&restored_server.resume_session(&author))
        .await;
    assert_eq!(record, agreement.read().await);
    assert_eq!(
        record["contentHash"],
        hex::encode(Sha256::digest(record["snapshot"].as_str().unwrap()))
    );
    let file_path = format!(
        "/receipts/{}/attachments/{}",
        receipt["receiptToken"].as_str().unwrap(),
        record["attachments"][0]["id"].as_str().unwrap()
    );
    assert_eq!(
        restored_server.anonymous.get(&file_path).await.body,
        SAMPLE_PDF
    );
    assert_eq!(
        restored_server
            .anonymous
            .get(key_path)
            .await
            .expect_status(200)
            .body,
        server.anonymous.get(key_path).await.body
    );
}

#[actix_web::test]
async fn backup_never_overwrites_a_directory() {
    let installation = Installation::create().await;
    installation.start_server().await.send_sigkill().await;

    expect_failure(
        run_backup(&installation, installation.get_path()).await,
        "is not empty",
    );
}

#[actix_web::test]
async fn backup_without_a_database_fails() {
    let installation = Installation::create().await;

    let output = run_backup(&installation, &installation.get_path().join("backup")).await;

    expect_failure(output, "found no database in DATA_DIRECTORY");
}

#[actix_web::test]
async fn backup_that_lacks_an_attachment_fails_and_cannot_be_mistaken_for_complete() {
    let (original, restored) = (Installation::create().await, Installation::create().await);
    let server = original.start_server().await;
    let agreement = create_agreement_with_file(&server.sign_in(AUTHOR_EMAIL, "Maya").await).await;
    fs::remove_dir_all(
        original
            .get_path()
            .join(format!("attachments/{}", agreement.id)),
    )
    .unwrap();

    expect_failure(
        run_backup(&original, restored.get_path()).await,
        &agreement.id.to_string(),
    );

    assert!(!restored.get_path().join("consta.db").exists());
}

#[actix_web::test]
async fn database_and_its_backup_are_readable_only_by_their_owner() {
    let (original, restored) = (Installation::create().await, Installation::create().await);
    let _server = original.start_server().await;

    run_backup(&original, restored.get_path()).await;

    for path in [
        original.get_path().join("consta.db"),
        original.get_path().join("consta.db-wal"),
        restored.get_path().join("consta.db"),
    ] {
        let mode = fs::metadata(&path).unwrap().permissions().mode();
        assert_eq!(mode & 0o777, 0o600, "{path:?}");
    }
}
