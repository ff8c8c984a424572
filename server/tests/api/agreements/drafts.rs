use futures_util::{StreamExt, stream};
use serde_json::json;
use uuid::Uuid;

use crate::harness::*;

#[actix_web::test]
async fn incomplete_draft_is_saved() {
    let app = TestApp::start().await;
    let draft = app.create_draft(json!({ "title": "Half an idea" })).await;

    let stored = draft.read().await;

    assert_eq!(
        (&stored["title"], &stored["status"]),
        (&json!("Half an idea"), &json!("draft"))
    );
}

#[actix_web::test]
async fn save_answers_with_what_a_read_returns() {
    let app = TestApp::start().await;
    let draft = app.create_draft(build_loan_content(&["Jo"], 5000)).await;

    assert_eq!(draft.view, draft.read().await);
}

#[actix_web::test]
async fn save_increments_the_lock_version() {
    let app = TestApp::start().await;
    let draft = app.create_draft(build_content(&["Jo"])).await;

    let saved = draft.try_save(json!({ "title": "New" }), 1).await;

    assert_eq!(saved.expect_json()["lockVersion"], 2);
}

#[actix_web::test]
async fn repeated_save_answers_the_same() {
    let app = TestApp::start().await;
    let author = app.sign_in_author().await;
    let (path, body) = (
        format!("/agreements/{}", Uuid::new_v4()),
        build_save_request(build_content(&["Jo"]), 0),
    );
    let first = author.put(&path, body.clone()).await.expect_json();

    assert_eq!(author.put(&path, body).await.expect_json(), first);
}

#[actix_web::test]
async fn save_over_a_newer_lock_version_is_a_conflict() {
    let app = TestApp::start().await;
    let draft = app.create_draft(build_content(&["Jo"])).await;

    let response = draft.try_save(json!({}), 0).await;

    response.expect_problem(409, "draft_conflict");
}

#[actix_web::test]
async fn finalized_agreement_cannot_be_overwritten_by_a_save() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo"])).await;

    let response = agreement.try_save(json!({}), 1).await;

    response.expect_problem(409, "agreement_finalized");
}

#[actix_web::test]
async fn deleted_draft_is_not_found() {
    let app = TestApp::start().await;
    let draft = app.create_draft(build_content(&["Jo"])).await;

    draft.try_delete().await.expect_status(204);

    draft
        .author
        .get(&draft.build_path(""))
        .await
        .expect_problem(404, "not_found");
}

#[actix_web::test]
async fn repeated_deletion_answers_the_same() {
    let app = TestApp::start().await;
    let draft = app.create_draft(build_content(&["Jo"])).await;
    draft.try_delete().await.expect_status(204);

    draft.try_delete().await.expect_status(204);
}

#[actix_web::test]
async fn late_save_does_not_restore_a_deleted_draft() {
    let app = TestApp::start().await;
    let draft = app.create_draft(build_content(&["Jo"])).await;
    draft.try_delete().await.expect_status(204);

    let response = draft.try_save(json!({}), 0).await;

    response.expect_problem(404, "not_found");
}

#[actix_web::test]
async fn finalized_agreement_cannot_be_deleted() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo"])).await;

    agreement
        .try_delete()
        .await
        .expect_problem(409, "agreement_finalized");
}

#[actix_web::test]
async fn refused_save_does_not_undo_the_saves_that_share_its_commit() {
    let app = TestApp::start().await;
    let author = app.sign_in_author().await;
    let saves = (0..30).map(async |index| {
        // The unknown attachment is noticed only after the row is written.
        let attachment_ids = if index % 2 == 0 {
            vec![]
        } else {
            vec![Uuid::new_v4()]
        };
        let body = build_save_request(
            json!({ "title": index.to_string(), "attachmentIds": attachment_ids }),
            0,
        );
        author
            .put(&format!("/agreements/{}", Uuid::new_v4()), body)
            .await
    });
    futures_util::future::join_all(saves).await;

    let page = author.get("/agreements?scope=drafts").await.expect_json();

    let mut indexes: Vec<u32> = collect_field(&page["items"], "title")
        .iter()
        .map(|title| title.as_str().unwrap().parse().unwrap())
        .collect();
    indexes.sort_unstable();
    assert_eq!(indexes, (0..30).step_by(2).collect::<Vec<_>>());
}

#[actix_web::test]
async fn account_holds_at_most_1000_drafts() {
    let app = TestApp::start().await;
    let author = app.sign_in_author().await;
    stream::iter(0..1000)
        .for_each_concurrent(16, async |_| {
            drop(TestAgreement::create_draft(&author, json!({})).await)
        })
        .await;

    let response = author
        .put(
            &format!("/agreements/{}", Uuid::new_v4()),
            build_save_request(json!({}), 0),
        )
        .await;

    response.expect_problem(422, "draft_limit_reached");
}
