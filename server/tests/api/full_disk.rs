use std::fs;

use image::ImageFormat;
use serde_json::json;
use uuid::Uuid;

use crate::harness::{
    SAMPLE_PDF, TestApp, build_content, build_save_request, encode_image, merge_json,
};

/// SQLite answers at this limit as it does on a full disk. It cannot go below the current size.
const FILL_DISK: &str = "PRAGMA max_page_count = 1";
const FREE_DISK: &str = "PRAGMA max_page_count = 1000000";

#[actix_web::test]
async fn full_disk_refuses_writes_keeps_reads_and_recovers() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Ana"])).await;
    let path = format!("/agreements/{}", Uuid::new_v4());
    let content = merge_json(
        build_content(&["Ana"]),
        json!({ "body": "🤝".repeat(5000) }),
    );
    let request = build_save_request(content, 0);

    app.execute_sql(FILL_DISK).await;
    agreement
        .author
        .put(&path, request.clone())
        .await
        .expect_problem(507, "disk_full");
    assert_eq!(agreement.read().await, agreement.view);

    app.execute_sql(FREE_DISK).await;
    agreement
        .author
        .put(&path, request)
        .await
        .expect_status(200);
}

#[actix_web::test]
async fn low_disk_space_refuses_uploads_and_commits_confirmations() {
    let app = TestApp::start_with_config(|config| config.min_free_disk_bytes = u64::MAX).await;
    let agreement = app.create_agreement(build_content(&["Ana"])).await;

    let upload = agreement.try_upload("quote.pdf", SAMPLE_PDF).await;
    agreement.confirm(&app, 0).await;

    upload.expect_problem(507, "disk_full");
    assert_eq!(agreement.read().await["status"], "confirmed");
}

#[actix_web::test]
async fn original_is_sent_while_its_thumbnail_cannot_be_stored() {
    let app = TestApp::start().await;
    let draft = app.create_draft(build_content(&["Ana"])).await;
    let photo = encode_image(4, 4, ImageFormat::Png);
    let attachment = draft.upload("photo.png", &photo).await;
    // As on a full disk, writing the temporary file fails.
    fs::remove_dir(app.state.config.data_directory.join("uploads")).unwrap();

    let url = format!("{}?size=thumbnail", attachment["url"].as_str().unwrap());

    assert_eq!(draft.author.get(&url).await.expect_status(200).body, photo);
}
