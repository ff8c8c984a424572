//! What happens to files when their draft or their author's account is deleted.

use std::io;

use futures_util::{StreamExt, stream};
use reqwest::Body;
use reqwest::multipart::{Form, Part};
use sha2::{Digest, Sha256};
use tokio::sync::oneshot;
use uuid::Uuid;

use crate::harness::{
    Client, SAMPLE_PDF, TestAgreement, TestApp, TestResponse, build_content, wait_until,
};

/// Starts an upload, deletes `path` as the author once the file is arriving, and ends the upload.
async fn upload_during_deletion(
    app: &TestApp,
    agreement: &TestAgreement,
    path: &str,
) -> TestResponse {
    let (sender, receiver) = oneshot::channel::<&[u8]>();
    let chunks = stream::iter([Ok(SAMPLE_PDF)]).chain(stream::once(async {
        receiver.await.map_err(io::Error::other)
    }));
    let form = Form::new().text("id", Uuid::new_v4().to_string()).part(
        "file",
        Part::stream(Body::wrap_stream(chunks)).file_name("quote.pdf"),
    );
    let delete = async {
        wait_until("the upload has a temporary file", async || {
            (app.count_files("uploads") == 1).then_some(())
        })
        .await;
        agreement.author.delete(path).await.expect_status(204);
        sender.send(b"\n").unwrap();
    };
    tokio::join!(agreement.send_upload(&agreement.author, form), delete).0
}

#[track_caller]
fn assert_no_files(app: &TestApp) {
    assert_eq!(
        (app.count_files("attachments"), app.count_files("uploads")),
        (0, 0)
    );
}

#[actix_web::test]
async fn upload_during_the_deletion_of_its_draft_leaves_no_file() {
    let app = TestApp::start().await;
    let draft = app.create_draft(build_content(&["Diego"])).await;

    let response = upload_during_deletion(&app, &draft, &draft.build_path("")).await;

    response.expect_problem(404, "not_found");
    assert_no_files(&app);
}

#[actix_web::test]
async fn upload_during_account_deletion_adds_no_file_to_a_retained_record() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Diego"])).await;
    agreement.confirm(&app, 0).await;

    let response = upload_during_deletion(&app, &agreement, "/me").await;

    response.expect_problem(404, "not_found");
    assert_no_files(&app);
}

#[actix_web::test]
async fn account_deletion_removes_the_files_of_drafts_and_of_unsent_revisions() {
    let app = TestApp::start().await;
    let draft = app.create_draft(build_content(&["Ana"])).await;
    draft.upload("draft.pdf", SAMPLE_PDF).await;
    let agreement = app.create_agreement(build_content(&["Diego"])).await;
    agreement.confirm(&app, 0).await;
    agreement.upload("unsent.pdf", SAMPLE_PDF).await;

    agreement.author.delete("/me").await.expect_status(204);

    assert_no_files(&app);
}

#[actix_web::test]
async fn receipt_still_downloads_the_agreed_file_after_the_author_is_deleted() {
    let app = TestApp::start().await;
    let (agreement, attachment) = app
        .create_agreement_with_file(build_content(&["Diego"]))
        .await;
    agreement.upload("unsent.pdf", SAMPLE_PDF).await;
    let receipt = agreement
        .confirm_with_code(&app, 0, "diego@example.com")
        .await;

    agreement.author.delete("/me").await.expect_status(204);

    let view = agreement
        .read_as(&Client::from_receipt(&app.base_url, &receipt))
        .await;
    let url = view["attachments"][0]["url"].as_str().unwrap();
    let file = app.anonymous.get(url).await;
    let snapshot = view["snapshot"].as_str().unwrap();
    assert_eq!(
        hex::encode(Sha256::digest(&file.body)),
        attachment["sha256"]
    );
    assert_eq!(
        hex::encode(Sha256::digest(snapshot)),
        agreement.view["contentHash"]
    );
}
