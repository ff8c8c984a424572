use serde_json::json;

use crate::harness::*;

#[actix_web::test]
async fn revising_a_confirmed_agreement_makes_version_2_and_invites_everyone_again() {
    let app = TestApp::start().await;
    let mut agreement = app.create_agreement(build_content(&["Jo", "Sam"])).await;
    agreement.confirm(&app, 0).await;
    agreement.confirm(&app, 1).await;

    agreement.revise(json!({ "body": "New terms." })).await;

    assert_eq!(
        (&agreement.view["version"], &agreement.view["status"]),
        (&json!(2), &json!("pending"))
    );
    assert_eq!(
        collect_field(&agreement.view["participants"], "status"),
        ["invited", "invited"]
    );
}

#[actix_web::test]
async fn old_link_shows_the_new_version() {
    let app = TestApp::start().await;
    let mut agreement = app.create_agreement(build_content(&["Jo"])).await;
    let link_path = agreement.build_link_path("");

    agreement.revise(json!({ "body": "New terms." })).await;

    assert_eq!(
        app.anonymous.get(&link_path).await.expect_json()["body"],
        "New terms."
    );
}

#[actix_web::test]
async fn earlier_version_keeps_its_confirmations() {
    let app = TestApp::start().await;
    let mut agreement = app.create_agreement(build_content(&["Jo"])).await;
    let jo = agreement.confirm(&app, 0).await;
    agreement.revise(json!({ "body": "New terms." })).await;

    let version = jo
        .get(&agreement.build_path("/versions/1"))
        .await
        .expect_json();

    assert_eq!(
        version["participants"][0]["confirmedHash"],
        version["contentHash"]
    );
}

#[actix_web::test]
async fn last_fully_confirmed_version_is_named_until_a_newer_one_is_confirmed() {
    let app = TestApp::start().await;
    let mut agreement = app.create_agreement(build_content(&["Jo"])).await;
    agreement.confirm(&app, 0).await;

    agreement.revise(json!({ "body": "New terms." })).await;
    assert_eq!(agreement.view["confirmedVersion"]["version"], 1);

    agreement.confirm(&app, 0).await;
    assert_eq!(agreement.read().await["confirmedVersion"]["version"], 2);
}

#[actix_web::test]
async fn differences_mark_the_changed_words() {
    let app = TestApp::start().await;
    let mut agreement = app
        .create_agreement(merge_json(
            build_content(&["Jo"]),
            json!({ "body": "Pay by March." }),
        ))
        .await;

    agreement.revise(json!({ "body": "Pay by April." })).await;

    let segments = &agreement.view["differences"]["body"];
    assert_eq!(
        collect_field(segments, "text"),
        ["Pay by ", "March", "April", "."]
    );
    assert_eq!(
        collect_field(segments, "kind"),
        ["unchanged", "removed", "added", "unchanged"]
    );
}

#[actix_web::test]
async fn differences_list_the_changed_fields() {
    let app = TestApp::start().await;
    let mut agreement = app
        .create_agreement(build_loan_content(&["Jo"], 5000))
        .await;

    agreement.revise(json!({ "amountMinor": 6000, "dueDate": "2027-03-01", "handles": { "venmo": "maya-c" } })).await;

    assert_eq!(
        collect_field(&agreement.view["differences"]["fields"], "type"),
        ["amount", "due_date", "handle"]
    );
}

#[actix_web::test]
async fn second_revision_does_not_hide_what_the_first_changed() {
    let app = TestApp::start().await;
    let mut agreement = app
        .create_agreement(build_loan_content(&["Jo"], 5000))
        .await;
    let jo = agreement.confirm(&app, 0).await;

    agreement.revise(json!({ "amountMinor": 9000 })).await;
    agreement.revise(json!({ "title": "Car loan" })).await;

    assert_eq!(
        agreement.read_as(&jo).await["differences"]["fields"][0]["type"],
        "amount"
    );
}

#[actix_web::test]
async fn unchanged_revision_is_refused() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo"])).await;

    agreement
        .try_revise(json!({}))
        .await
        .expect_problem(422, "revision_unchanged");
}

#[actix_web::test]
async fn repeated_revision_adds_one_version() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo"])).await;
    let (path, body) = (
        agreement.build_path("/revise"),
        agreement.build_revision(json!({ "body": "New terms." })),
    );
    let first = agreement
        .author
        .post(&path, body.clone())
        .await
        .expect_json();

    assert_eq!(
        agreement.author.post(&path, body).await.expect_json(),
        first
    );
}

#[actix_web::test]
async fn revision_of_an_outdated_version_is_a_conflict() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo"])).await;
    agreement
        .try_revise(json!({ "body": "First edit." }))
        .await
        .expect_status(200);

    agreement
        .try_revise(json!({ "body": "Second edit." }))
        .await
        .expect_problem(409, "version_conflict");
}

#[actix_web::test]
async fn removing_a_bound_participant_replaces_the_link() {
    let app = TestApp::start().await;
    let mut agreement = app.create_agreement(build_content(&["Jo", "Sam"])).await;
    agreement.confirm(&app, 1).await;
    let link_path = agreement.build_link_path("");

    agreement.remove_participant(1).await;

    app.anonymous
        .get(&link_path)
        .await
        .expect_problem(404, "link_not_found");
}

#[actix_web::test]
async fn removing_an_unbound_participant_keeps_the_link() {
    let app = TestApp::start().await;
    let mut agreement = app.create_agreement(build_content(&["Jo", "Sam"])).await;
    let link_path = agreement.build_link_path("");

    agreement.remove_participant(1).await;

    app.anonymous.get(&link_path).await.expect_status(200);
}

#[actix_web::test]
async fn agreement_has_at_most_100_versions() {
    let app = TestApp::start().await;
    let mut agreement = app.create_agreement(build_content(&["Jo"])).await;
    for number in 2..=100 {
        agreement
            .revise(json!({ "body": number.to_string() }))
            .await;
    }

    agreement
        .try_revise(json!({ "body": "One more." }))
        .await
        .expect_problem(422, "version_limit_reached");
}
