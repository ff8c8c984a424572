use serde_json::json;
use uuid::Uuid;

use crate::harness::{TestApp, build_content, build_save_request, merge_json};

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
