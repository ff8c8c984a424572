use chrono::TimeDelta;
use serde_json::json;
use sha2::{Digest, Sha256};

use crate::harness::*;

#[actix_web::test]
async fn finalized_agreement_is_pending_with_a_link_and_the_server_time() {
    let app = TestApp::start().await;
    let view = app.create_agreement(build_content(&["Jo"])).await.view;

    let share_token = view["shareToken"].as_str().unwrap();
    assert_eq!(share_token.len(), 32);
    assert_eq!(
        view["shareUrl"],
        format!("{}/a/{share_token}", app.base_url)
    );
    assert_eq!(
        (&view["status"], &view["finalizedAt"]),
        (&json!("pending"), &json!(START_TIME))
    );
}

#[actix_web::test]
async fn content_hash_is_the_sha256_of_the_snapshot() {
    let app = TestApp::start().await;
    let view = app
        .create_agreement(build_content(&["Núñez 🤝"]))
        .await
        .view;

    assert_eq!(
        view["contentHash"],
        hex::encode(Sha256::digest(view["snapshot"].as_str().unwrap()))
    );
}

#[actix_web::test]
async fn snapshot_is_canonical_json_without_contacts() {
    let app = TestApp::start().await;
    let participant_id = "00000000-0000-4000-8000-000000000001";
    let content = json!({
        "title": "Préstamo", "body": "One\n\"two\"", "amountMinor": 5000, "currency": "USD", "dueDate": "2027-09-01",
        "handles": { "venmo": "@sam-k" },
        "participants": [{ "id": participant_id, "name": "張偉", "contact": "wei@example.com" }],
    });

    let agreement = app.create_agreement(content).await;

    let expected = format!(
        concat!(
            r#"{{"agreementId":"{}","amountMinor":5000,"attachments":[],"authorName":"Maya Chen","#,
            r#""body":"One\n\"two\"","currency":"USD","dueDate":"2027-09-01","formatVersion":1,"#,
            r#""handles":{{"venmo":"sam-k"}},"participants":[{{"allocationMinor":5000,"id":"{}","name":"張偉"}}],"#,
            r#""payer":"participants","title":"Préstamo","version":1}}"#,
        ),
        agreement.id, participant_id,
    );
    assert_eq!(agreement.view["snapshot"], expected);
}

#[actix_web::test]
async fn handles_without_an_amount_stay_out_of_the_record() {
    let app = TestApp::start().await;
    let content = merge_json(
        build_content(&["Jo"]),
        json!({ "handles": { "zelle": AUTHOR_EMAIL } }),
    );

    assert_eq!(
        app.create_agreement(content).await.view["handles"],
        json!({})
    );
}

#[actix_web::test]
async fn amount_is_split_equally_with_remainders_in_order() {
    let app = TestApp::start().await;
    let content = merge_json(
        build_loan_content(&["Ana", "Jo", "Sam"], 1000),
        json!({ "currency": "CLP" }),
    );

    let view = app.create_agreement(content).await.view;

    assert_eq!(
        collect_field(&view["participants"], "allocationMinor"),
        [334, 333, 333]
    );
}

#[actix_web::test]
async fn repeated_finalize_answers_the_same_and_logs_one_event() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo"])).await;
    app.clock.advance(TimeDelta::minutes(1));

    assert_eq!(agreement.finalize().await.expect_json(), agreement.view);
    assert_eq!(agreement.list_event_types().await, ["finalized"]);
}

#[actix_web::test]
async fn finalize_of_an_outdated_lock_version_is_a_conflict() {
    let app = TestApp::start().await;
    let draft = app.create_draft(build_content(&["Jo"])).await;
    draft
        .try_save(build_content(&["Sam"]), 1)
        .await
        .expect_status(200);

    draft.finalize().await.expect_problem(409, "draft_conflict");
}

#[actix_web::test]
async fn later_display_name_does_not_change_the_record() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo"])).await;

    agreement
        .author
        .patch("/me", json!({ "displayName": "Someone Else" }))
        .await
        .expect_status(200);

    assert_eq!(agreement.read().await["authorName"], "Maya Chen");
}
