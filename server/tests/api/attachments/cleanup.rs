use std::fs::{self, File};
use std::time::SystemTime;

use chrono::TimeDelta;
use consta_server::attachments::delete_unreferenced_files;
use image::ImageFormat;
use serde_json::json;
use uuid::Uuid;

use crate::harness::{SAMPLE_PDF, TestApp, build_content, encode_image};

async fn run_cleanup_after_days(app: &TestApp, day_count: i64) {
    app.clock.advance(TimeDelta::days(day_count));
    delete_unreferenced_files(&app.state).await.unwrap();
}

#[actix_web::test]
async fn unnamed_file_and_its_thumbnail_are_removed_after_a_week() {
    let app = TestApp::start().await;
    let draft = app.create_draft(build_content(&["Diego"])).await;
    let attachment = draft
        .upload("photo.png", &encode_image(4, 4, ImageFormat::Png))
        .await;
    let url = format!("{}?size=thumbnail", attachment["url"].as_str().unwrap());

    run_cleanup_after_days(&app, 7).await;
    draft.author.get(&url).await.expect_status(200);
    run_cleanup_after_days(&app, 1).await;

    draft.author.get(&url).await.expect_status(404);
    assert_eq!(app.count_files("attachments"), 0);
}

#[actix_web::test]
async fn week_starts_when_the_draft_stops_naming_the_file() {
    let app = TestApp::start().await;
    let mut draft = app.create_draft(build_content(&["Diego"])).await;
    let attachment = draft.upload("quote.pdf", SAMPLE_PDF).await;
    draft.save_attachments(&[&attachment]).await;
    run_cleanup_after_days(&app, 30).await;

    draft.save_attachments(&[]).await;

    run_cleanup_after_days(&app, 6).await;
    assert_eq!(app.count_files("attachments"), 1);
    run_cleanup_after_days(&app, 2).await;
    assert_eq!(app.count_files("attachments"), 0);
}

#[actix_web::test]
async fn file_of_an_earlier_version_is_kept() {
    let app = TestApp::start().await;
    let (mut agreement, attachment) = app
        .create_agreement_with_file(build_content(&["Diego"]))
        .await;
    agreement.revise(json!({ "attachmentIds": [] })).await;

    run_cleanup_after_days(&app, 30).await;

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
async fn deleting_a_draft_removes_its_files() {
    let app = TestApp::start().await;
    let draft = app.create_draft(build_content(&["Diego"])).await;
    draft.upload("quote.pdf", SAMPLE_PDF).await;

    draft.try_delete().await.expect_status(204);

    assert_eq!(app.count_files("attachments"), 0);
}

#[actix_web::test]
async fn file_without_a_row_is_removed() {
    let app = TestApp::start().await;
    let store = &app.state.attachment_store;
    let path = store.get_file_path(Uuid::new_v4(), Uuid::new_v4());
    fs::create_dir_all(path.parent().unwrap()).unwrap();
    fs::write(&path, SAMPLE_PDF).unwrap();

    run_cleanup_after_days(&app, 0).await;

    assert!(!path.exists());
}

#[actix_web::test]
async fn only_stale_temporary_files_are_removed() {
    let app = TestApp::start().await;
    let directory = app.state.config.data_directory.join("uploads");
    let stale_file = File::create(directory.join("stale")).unwrap();
    stale_file.set_modified(SystemTime::UNIX_EPOCH).unwrap();
    File::create(directory.join("current")).unwrap();

    run_cleanup_after_days(&app, 0).await;

    assert!(!directory.join("stale").exists());
    assert!(directory.join("current").exists());
}
