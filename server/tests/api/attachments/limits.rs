use consta_server::limits::{MAX_ATTACHMENT_COUNT, MAX_UPLOAD_COUNT};
use serde_json::json;

use crate::harness::{SAMPLE_PDF, TestApp, build_content};

#[actix_web::test]
async fn version_names_at_most_10_attachments() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Diego"])).await;
    let mut ids = Vec::new();
    for _ in 0..=MAX_ATTACHMENT_COUNT {
        ids.push(agreement.upload("quote.pdf", SAMPLE_PDF).await["id"].take());
    }

    agreement
        .try_revise(json!({ "attachmentIds": ids }))
        .await
        .expect_field_error("attachmentIds", "too_many");
    agreement
        .try_revise(json!({ "attachmentIds": ids[1..] }))
        .await
        .expect_status(200);
}

#[actix_web::test]
async fn agreement_holds_at_most_1000_uploads() {
    let app = TestApp::start().await;
    let draft = app.create_draft(build_content(&["Diego"])).await;
    draft.upload("first.pdf", SAMPLE_PDF).await;
    // Going through the API would sync 1,000 files.
    let copy_rows = sqlx::query(
        "WITH RECURSIVE counter (number) AS (SELECT 1 UNION ALL SELECT number + 1 FROM counter WHERE number < ?)
         INSERT INTO attachments
         SELECT agreement_id, randomblob(16), author_id, file_name, content_type, size_bytes, sha256, referenced_at
         FROM attachments, counter",
    )
    .bind(MAX_UPLOAD_COUNT - 2);
    let database = &app.state.database;
    database
        .run_write_transaction(async |transaction| {
            Ok(copy_rows.execute(&mut transaction.connection).await?)
        })
        .await
        .unwrap();

    draft
        .try_upload("last.pdf", SAMPLE_PDF)
        .await
        .expect_status(200);
    draft
        .try_upload("extra.pdf", SAMPLE_PDF)
        .await
        .expect_problem(422, "storage_limit_reached");
}
