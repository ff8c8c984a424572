use serde_json::json;

use crate::harness::{SAMPLE_PDF, TestAgreement, TestApp, build_content};

#[actix_web::test]
async fn version_names_at_most_10_attachments() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Diego"])).await;
    let mut ids = Vec::new();
    for _ in 0..11 {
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
    app.execute_sql(
        "WITH RECURSIVE counter (number) AS (SELECT 1 UNION ALL SELECT number + 1 FROM counter WHERE number < 998)
         INSERT INTO attachments
         SELECT agreement_id, randomblob(16), author_id, file_name, content_type, size_bytes, sha256, referenced_at
         FROM attachments, counter",
    )
    .await;

    draft
        .try_upload("last.pdf", SAMPLE_PDF)
        .await
        .expect_status(200);
    draft
        .try_upload("extra.pdf", SAMPLE_PDF)
        .await
        .expect_problem(422, "storage_limit_reached");
}

#[actix_web::test]
async fn account_stores_at_most_2_gib() {
    let app = TestApp::start().await;
    let draft = app.create_draft(build_content(&["Diego"])).await;
    draft.upload("first.pdf", SAMPLE_PDF).await;
    let used_bytes = 2 * 1024 * 1024 * 1024 - SAMPLE_PDF.len();
    app.execute_sql(&format!("UPDATE attachments SET size_bytes = {used_bytes}"))
        .await;
    let other_draft = TestAgreement::create_draft(&draft.author, build_content(&["Ana"])).await;

    other_draft
        .try_upload("large.pdf", &[SAMPLE_PDF, b" "].concat())
        .await
        .expect_problem(422, "storage_limit_reached");
    other_draft
        .try_upload("last.pdf", SAMPLE_PDF)
        .await
        .expect_status(200);
}
