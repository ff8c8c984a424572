use std::fs;

use reqwest::Method;
use serde_json::json;

use super::{download_and_unzip, expect_success, read_json};
use crate::harness::{SAMPLE_PDF, TestAgreement, TestApp, build_content, merge_json};

#[actix_web::test]
async fn account_export_holds_the_profile_drafts_and_shared_records_and_nothing_else() {
    let app = TestApp::start().await;
    let (agreement, _) = app
        .create_agreement_with_file(build_content(&["Diego"]))
        .await;
    let diego = agreement.confirm(&app, 0).await;
    agreement.upload("unsent revision.pdf", SAMPLE_PDF).await;
    app.create_agreement(build_content(&["Ana"])).await;
    let draft = TestAgreement::create_draft(
        &diego,
        merge_json(build_content(&[]), json!({ "title": "../Rent: 1/2" })),
    )
    .await;
    draft.upload("lease.pdf", SAMPLE_PDF).await;

    let directory = download_and_unzip(&diego, "/me/export").await;

    let draft_directory = format!("./drafts/Rent_ 1 2 {}", draft.id);
    let record_directory = format!("./records/Car repair loan {}", agreement.id);
    let expected = [
        format!("{draft_directory}/attachments/01 lease.pdf"),
        format!("{draft_directory}/draft.json"),
        "./profile.json".to_owned(),
        format!("{record_directory}/attachments/01 Préstamo 🏠.pdf"),
        format!("{record_directory}/consta-signing-key.pem"),
        format!("{record_directory}/record.json"),
        format!("{record_directory}/record.pdf"),
        format!("{record_directory}/record.sig"),
        format!("{record_directory}/snapshot-v1.json"),
    ];
    assert_eq!(
        expect_success(directory.path(), "find . -type f | sort")
            .lines()
            .collect::<Vec<_>>(),
        expected
    );
    assert_eq!(
        read_json(&directory.path().join("profile.json"))["email"],
        "diego@example.com"
    );
    assert_eq!(
        read_json(&directory.path().join(&expected[1]))["title"],
        "../Rent: 1/2"
    );
}

#[actix_web::test]
async fn file_that_two_versions_name_is_archived_once() {
    let app = TestApp::start().await;
    let (mut agreement, attachment) = app
        .create_agreement_with_file(build_content(&["Diego"]))
        .await;
    let diego = agreement.confirm(&app, 0).await;
    let same_name_attachment = agreement.upload("Préstamo 🏠.pdf", b"%PDF-1.7 other").await;
    agreement
        .revise(json!({ "attachmentIds": [attachment["id"], same_name_attachment["id"]] }))
        .await;

    let directory = download_and_unzip(&diego, &agreement.build_path("/record.zip")).await;

    assert_eq!(
        expect_success(directory.path(), "ls attachments"),
        "01 Préstamo 🏠.pdf\n02 Préstamo 🏠.pdf\n"
    );
}

#[actix_web::test]
async fn archive_that_cannot_be_finished_fails_the_download() {
    let app = TestApp::start().await;
    let (agreement, attachment) = app
        .create_agreement_with_file(build_content(&["Diego"]))
        .await;
    let attachment_id = attachment["id"].as_str().unwrap().parse().unwrap();
    fs::remove_file(
        app.state
            .attachment_store
            .get_file_path(agreement.id, attachment_id),
    )
    .unwrap();

    let download = async {
        agreement
            .author
            .build_request(Method::GET, "/me/export")
            .send()
            .await?
            .bytes()
            .await
    };

    assert!(download.await.is_err());
}

#[actix_web::test]
async fn account_export_needs_a_session() {
    let app = TestApp::start().await;

    app.anonymous
        .get("/me/export")
        .await
        .expect_problem(401, "session_invalid");
}
