use serde_json::{Value, json};
use sqlx::AssertSqlSafe;

use crate::harness::*;

/// Returns each `table.column` in which some row contains `text`.
async fn find_columns_containing(app: &TestApp, text: &str) -> Vec<String> {
    let mut reader = app.state.database.acquire_reader().await.unwrap();
    let columns: Vec<(String, String)> = sqlx::query_as(
        "SELECT t.name, c.name FROM sqlite_schema t, pragma_table_info(t.name) c WHERE t.type = 'table'",
    )
    .fetch_all(&mut *reader)
    .await
    .unwrap();
    let mut matches = Vec::new();
    for (table, column) in columns {
        let query =
            format!(r#"SELECT EXISTS (SELECT 1 FROM "{table}" WHERE instr("{column}", ?))"#);
        if sqlx::query_scalar(AssertSqlSafe(query))
            .bind(text)
            .fetch_one(&mut *reader)
            .await
            .unwrap()
        {
            matches.push(format!("{table}.{column}"));
        }
    }
    matches
}

fn build_content_reserved_for_jo() -> Value {
    let mut content = build_loan_content(&["Jo"], 5000);
    content["participants"][0]["contact"] = json!("jo@example.com");
    content
}

#[actix_web::test]
async fn deleted_participants_email_is_in_no_table() {
    let app = TestApp::start().await;
    let confirmed = app.create_agreement(build_content_reserved_for_jo()).await;
    confirmed.confirm_with_code(&app, 0, "jo@example.com").await;
    app.create_agreement(build_content_reserved_for_jo()).await;
    app.create_draft(merge_json(
        build_content_reserved_for_jo(),
        json!({ "handles": { "zelle": "jo@example.com" } }),
    ))
    .await;

    app.sign_in_as("Jo")
        .await
        .delete("/me")
        .await
        .expect_status(204);

    assert_eq!(
        find_columns_containing(&app, "jo@example.com").await,
        [""; 0]
    );
}

#[actix_web::test]
async fn deleted_authors_email_stays_only_as_a_handle_in_agreed_terms() {
    let app = TestApp::start().await;
    let handles = json!({ "zelle": AUTHOR_EMAIL });
    let content = merge_json(
        build_loan_content(&["Jo"], 5000),
        json!({ "handles": handles }),
    );
    app.create_draft(content.clone()).await;
    let agreement = app.create_agreement(content).await;
    agreement.confirm(&app, 0).await;
    agreement
        .author
        .patch("/me", json!({ "defaultHandles": handles }))
        .await
        .expect_status(200);

    agreement.author.delete("/me").await.expect_status(204);

    assert_eq!(
        find_columns_containing(&app, AUTHOR_EMAIL).await,
        ["versions.snapshot"]
    );
}

#[actix_web::test]
async fn deletion_revokes_every_session() {
    let app = TestApp::start().await;
    let (first_device, second_device) = (app.sign_in_author().await, app.sign_in_author().await);

    first_device.delete("/me").await.expect_status(204);

    second_device
        .get("/me")
        .await
        .expect_problem(401, "session_invalid");
}

#[actix_web::test]
async fn receipt_keeps_the_record_after_the_author_is_deleted() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo"])).await;
    let holder = agreement
        .confirm_without_session(&app, 0, "jo@example.com")
        .await;

    agreement.author.delete("/me").await.expect_status(204);

    let view = agreement.read_as(&holder).await;
    assert_eq!(
        (&view["snapshot"], &view["contentHash"]),
        (&agreement.view["snapshot"], &agreement.view["contentHash"])
    );
    assert_eq!(
        (&view["status"], &view["authorDeleted"]),
        (&json!("confirmed"), &json!(true))
    );
}

#[actix_web::test]
async fn deleted_authors_agreement_is_read_only() {
    let app = TestApp::start().await;
    let agreement = app
        .create_agreement(build_loan_content(&["Jo", "Sam"], 5000))
        .await;
    let jo = agreement.confirm(&app, 0).await;

    agreement.author.delete("/me").await.expect_status(204);

    agreement
        .pay(&jo, 0, 100)
        .await
        .expect_problem(409, "author_deleted");
    agreement
        .respond(&app.sign_in_as("Sam").await, 1, "confirm")
        .await
        .expect_problem(409, "author_deleted");
}

#[actix_web::test]
async fn agreement_that_no_other_party_holds_is_deleted() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo"])).await;

    agreement.author.delete("/me").await.expect_status(204);

    assert_eq!(find_columns_containing(&app, "clutch").await, [""; 0]);
}

#[actix_web::test]
async fn agreement_is_deleted_with_its_last_party() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo"])).await;
    let jo = agreement.confirm(&app, 0).await;
    agreement.author.delete("/me").await.expect_status(204);

    jo.delete("/me").await.expect_status(204);

    assert_eq!(find_columns_containing(&app, "clutch").await, [""; 0]);
}

#[actix_web::test]
async fn author_keeps_the_name_and_time_of_a_deleted_participant() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo"])).await;

    agreement
        .confirm(&app, 0)
        .await
        .delete("/me")
        .await
        .expect_status(204);

    let view = agreement.read().await;
    let participant = &view["participants"][0];
    assert_eq!(
        (&participant["name"], &participant["respondedAt"]),
        (&json!("Jo"), &json!(START_TIME))
    );
    assert_eq!(view["status"], "confirmed");
}

#[actix_web::test]
async fn nobody_can_take_a_slot_that_was_reserved_for_a_deleted_email() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content_reserved_for_jo()).await;

    app.sign_in_as("Jo")
        .await
        .delete("/me")
        .await
        .expect_status(204);

    agreement
        .respond(&app.sign_in_as("Eve").await, 0, "confirm")
        .await
        .expect_problem(409, "slot_taken");
}

#[actix_web::test]
async fn deleted_participants_receipt_is_revoked() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo"])).await;
    let holder = agreement
        .confirm_without_session(&app, 0, "jo@example.com")
        .await;

    app.sign_in_as("Jo")
        .await
        .delete("/me")
        .await
        .expect_status(204);

    holder
        .get(&agreement.build_path(""))
        .await
        .expect_status(404);
}

#[actix_web::test]
async fn signing_up_again_starts_empty() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo"])).await;
    agreement.confirm(&app, 0).await;
    agreement.author.delete("/me").await.expect_status(204);

    let new_account = app.sign_in_author().await;

    assert_eq!(
        new_account.get("/agreements").await.expect_json()["items"],
        json!([])
    );
    new_account
        .get(&agreement.build_path(""))
        .await
        .expect_status(404);
}
