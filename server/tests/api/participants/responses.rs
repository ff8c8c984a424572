use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::json;

use crate::harness::*;

#[actix_web::test]
async fn confirming_with_a_code_gives_the_time_that_the_author_sees() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo"])).await;
    app.clock.advance(TimeDelta::minutes(2));

    let receipt = agreement.confirm_with_code(&app, 0, "jo@example.com").await;

    let participant = &agreement.read().await["participants"][0];
    assert_eq!(receipt["respondedAt"], "2027-01-10T12:02:00Z");
    assert_eq!(
        (&participant["status"], &participant["respondedAt"]),
        (&json!("confirmed"), &receipt["respondedAt"])
    );
}

#[actix_web::test]
async fn third_confirmation_of_three_confirms_the_agreement() {
    let app = TestApp::start().await;
    let agreement = app
        .create_agreement(build_content(&["Ana", "Jo", "Sam"]))
        .await;
    agreement.confirm(&app, 0).await;
    agreement.confirm(&app, 1).await;
    assert_eq!(agreement.read().await["status"], "pending");

    agreement.confirm(&app, 2).await;

    let row = &agreement.author.get("/agreements").await.expect_json()["items"][0];
    assert_eq!(
        (&row["status"], &row["confirmedCount"]),
        (&json!("confirmed"), &json!(3))
    );
}

#[actix_web::test]
async fn twenty_simultaneous_confirmations_complete_the_agreement_once() {
    let app = TestApp::start().await;
    let names: Vec<String> = (0..20).map(|index| format!("Person{index}")).collect();
    let agreement = app
        .create_agreement(build_content(
            &names.iter().map(String::as_str).collect::<Vec<_>>(),
        ))
        .await;
    let clients = join_all(names.iter().map(|name| app.sign_in_as(name))).await;
    // The outage keeps every queued email in the outbox, where it is counted.
    app.mailer.set_outage(true);

    join_all(
        clients
            .iter()
            .enumerate()
            .map(|(index, client)| agreement.respond(client, index, "confirm")),
    )
    .await;

    let query = "SELECT count(*), count(DISTINCT recipient_id) FROM outbox WHERE notification ->> 'type' = 'completed'";
    let counts: (i64, i64) = sqlx::query_as(query)
        .fetch_one(&mut *app.state.database.acquire_reader().await.unwrap())
        .await
        .unwrap();
    assert_eq!(
        collect_field(&agreement.read().await["participants"], "status"),
        ["confirmed"; 20]
    );
    assert_eq!(counts, (21, 21));
}

#[actix_web::test]
async fn response_needs_a_code_or_a_session() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo"])).await;

    agreement
        .respond(&app.anonymous, 0, "confirm")
        .await
        .expect_field_error("verificationCode", "required");
}

#[actix_web::test]
async fn repeated_confirmation_answers_the_same_and_logs_one_event() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo"])).await;
    let body = agreement
        .build_verified_response(&app, 0, "jo@example.com", "confirm")
        .await;
    let first = app
        .anonymous
        .post(&agreement.build_link_path("/response"), body.clone())
        .await
        .expect_json();
    app.clock.advance(TimeDelta::minutes(1));

    let second = app
        .anonymous
        .post(&agreement.build_link_path("/response"), body)
        .await
        .expect_json();

    assert_eq!(second, first);
    assert_eq!(
        agreement.list_event_types().await,
        ["finalized", "viewed", "confirmed"]
    );
}

#[actix_web::test]
async fn retry_after_a_revision_answers_the_same_and_confirms_nothing_new() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo"])).await;
    let jo = app.sign_in_as("Jo").await;
    let first = agreement.respond(&jo, 0, "confirm").await.expect_json();
    agreement
        .try_revise(json!({ "body": "New terms." }))
        .await
        .expect_status(200);

    assert_eq!(
        agreement.respond(&jo, 0, "confirm").await.expect_json(),
        first
    );
    assert_eq!(agreement.read().await["status"], "pending");
}

#[actix_web::test]
async fn used_code_is_refused_for_a_different_decision() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo"])).await;
    let path = agreement.build_link_path("/response");
    let decline = agreement
        .build_verified_response(&app, 0, "jo@example.com", "decline")
        .await;
    app.anonymous
        .post(&path, decline.clone())
        .await
        .expect_status(200);

    let response = app
        .anonymous
        .post(&path, merge_json(decline, json!({ "decision": "confirm" })))
        .await;

    response.expect_problem(422, "code_expired");
}

#[actix_web::test]
async fn confirmation_of_revised_terms_is_refused_without_consuming_the_code() {
    let app = TestApp::start().await;
    let mut agreement = app.create_agreement(build_content(&["Jo"])).await;
    let path = agreement.build_link_path("/response");
    let body = agreement
        .build_verified_response(&app, 0, "jo@example.com", "confirm")
        .await;
    agreement.revise(json!({ "body": "New terms." })).await;

    app.anonymous
        .post(&path, body.clone())
        .await
        .expect_problem(409, "content_hash_mismatch");

    let current_body = merge_json(
        body,
        json!({ "contentHash": agreement.view["contentHash"] }),
    );
    app.anonymous
        .post(&path, current_body)
        .await
        .expect_status(200);
}

#[actix_web::test]
async fn code_of_one_agreement_does_not_confirm_another() {
    let app = TestApp::start().await;
    let first = app.create_agreement(build_content(&["Jo"])).await;
    let second = app.create_agreement(build_content(&["Jo"])).await;
    let body = first
        .build_verified_response(&app, 0, "jo@example.com", "confirm")
        .await;

    let body = merge_json(body, second.build_response(0, "confirm"));

    app.anonymous
        .post(&second.build_link_path("/response"), body)
        .await
        .expect_problem(422, "code_expired");
}

#[actix_web::test]
async fn decline_shows_its_reason_to_the_author() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo", "Sam"])).await;
    let body = merge_json(
        agreement.build_response(0, "decline"),
        json!({ "declineReason": "We said March." }),
    );

    app.sign_in_as("Jo")
        .await
        .post(&agreement.build_link_path("/response"), body)
        .await
        .expect_status(200);

    let view = agreement.read().await;
    assert_eq!(
        (&view["status"], &view["participants"][0]["declineReason"]),
        (&json!("declined"), &json!("We said March."))
    );
}

#[actix_web::test]
async fn decline_reason_is_limited_to_500_code_points() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo"])).await;
    let (jo, path) = (
        app.sign_in_as("Jo").await,
        agreement.build_link_path("/response"),
    );
    let build_decline = |length| {
        merge_json(
            agreement.build_response(0, "decline"),
            json!({ "declineReason": "ñ".repeat(length) }),
        )
    };

    jo.post(&path, build_decline(501))
        .await
        .expect_field_error("declineReason", "too_long");
    jo.post(&path, build_decline(500)).await.expect_status(200);
}

#[actix_web::test]
async fn decline_can_become_a_confirmation() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo"])).await;
    agreement
        .respond(&app.sign_in_as("Jo").await, 0, "decline")
        .await
        .expect_status(200);

    agreement.confirm(&app, 0).await;

    assert_eq!(agreement.read().await["status"], "confirmed");
}

#[actix_web::test]
async fn confirmation_is_final_for_its_version() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo"])).await;
    let jo = agreement.confirm(&app, 0).await;

    agreement
        .respond(&jo, 0, "decline")
        .await
        .expect_problem(409, "already_confirmed");
}

#[actix_web::test]
async fn record_shows_a_typed_name_that_differs() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo"])).await;
    let body = merge_json(
        agreement.build_response(0, "confirm"),
        json!({ "name": "Joanna Walker" }),
    );

    app.sign_in_as("Jo")
        .await
        .post(&agreement.build_link_path("/response"), body)
        .await
        .expect_status(200);

    let participant = &agreement.read().await["participants"][0];
    assert_eq!(
        (&participant["name"], &participant["typedName"]),
        (&json!("Jo"), &json!("Joanna Walker"))
    );
}

#[actix_web::test]
async fn typed_name_is_limited_to_80_code_points() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo"])).await;
    let jo = app.sign_in_as("Jo").await;
    let confirm_with_name = async |length| {
        let name = json!({ "name": "張".repeat(length) });
        let body = merge_json(agreement.build_response(0, "confirm"), name);
        jo.post(&agreement.build_link_path("/response"), body).await
    };

    confirm_with_name(81)
        .await
        .expect_field_error("name", "too_long");
    confirm_with_name(80).await.expect_status(200);
}
