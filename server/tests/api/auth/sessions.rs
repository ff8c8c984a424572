use chrono::TimeDelta;
use serde_json::json;

use super::EMAIL;
use crate::harness::{Client, TestApp};

#[actix_web::test]
async fn request_without_a_token_is_unauthorized() {
    let app = TestApp::start().await;

    app.anonymous
        .get("/me")
        .await
        .expect_problem(401, "session_invalid");
}

#[actix_web::test]
async fn token_with_a_wrong_secret_or_format_is_unauthorized() {
    let app = TestApp::start().await;
    let token = app.sign_in(EMAIL, "Ana").await.session_token.unwrap();
    let (id, _) = token.split_once('.').unwrap();

    for token in [
        format!("{id}.{}", "A".repeat(43)),
        format!("{id}."),
        id.to_owned(),
    ] {
        let response = Client::new(&app.base_url, Some(token)).get("/me").await;

        response.expect_problem(401, "session_invalid");
    }
}

#[actix_web::test]
async fn secret_is_stored_only_as_an_argon2_hash() {
    let app = TestApp::start().await;
    app.sign_in(EMAIL, "Ana").await;

    let hash: String = app.query_scalar("SELECT secret_hash FROM sessions").await;

    assert!(hash.starts_with("$argon2id$"), "{hash}");
}

#[actix_web::test]
async fn sign_out_revokes_only_its_own_session() {
    let app = TestApp::start().await;
    let phone = app.sign_in(EMAIL, "Ana").await;
    let tablet = app.sign_in(EMAIL, "Ana").await;

    phone
        .post("/auth/sign-out", json!({}))
        .await
        .expect_status(204);

    phone
        .get("/me")
        .await
        .expect_problem(401, "session_invalid");
    tablet.get("/me").await.expect_status(200);
}

#[actix_web::test]
async fn session_expires_after_ninety_days_unused() {
    let app = TestApp::start().await;
    let client = app.sign_in(EMAIL, "Ana").await;

    app.clock.advance(TimeDelta::days(90));

    client
        .get("/me")
        .await
        .expect_problem(401, "session_invalid");
}

#[actix_web::test]
async fn using_a_session_extends_it() {
    let app = TestApp::start().await;
    let client = app.sign_in(EMAIL, "Ana").await;

    for _ in 0..2 {
        app.clock
            .advance(TimeDelta::days(90) - TimeDelta::seconds(1));

        client.get("/me").await.expect_status(200);
    }
}
