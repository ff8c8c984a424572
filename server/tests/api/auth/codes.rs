use chrono::TimeDelta;
use consta_server::accounts::EmailAddress;
use consta_server::auth::codes::{CodeScope, verify_code};
use consta_server::error::{ErrorCode, Result};
use futures_util::future::join_all;
use serde_json::json;

use super::{EMAIL, derive_wrong_code, receive_code, request_code, submit_code};
use crate::harness::{Client, TestApp};

async fn submit_wrong_codes(app: &TestApp, code: &str, attempt_count: usize) {
    for _ in 0..attempt_count {
        submit_code(app, &derive_wrong_code(code))
            .await
            .expect_problem(422, "code_invalid");
    }
}

async fn verify_and_consume_code(
    app: &TestApp,
    scope: CodeScope,
    code: &str,
    purpose: &'static str,
) -> Result<()> {
    let email = EmailAddress::parse(EMAIL).unwrap();
    let code = verify_code(&app.state, &email, scope, code).await?;
    let database = &app.state.database;
    database
        .run_write_transaction(async move |transaction| code.consume(transaction, purpose).await)
        .await
}

#[actix_web::test]
async fn emailed_code_signs_in_a_new_account() {
    let app = TestApp::start().await;
    let code = receive_code(&app).await;

    let body = submit_code(&app, &code).await.expect_json();

    assert_eq!(body["user"]["email"], EMAIL);
    assert_eq!(body["user"]["displayName"], json!(null));
    let client = Client::new(
        &app.base_url,
        body["sessionToken"].as_str().map(String::from),
    );
    assert_eq!(client.get("/me").await.expect_json(), body["user"]);
}

#[actix_web::test]
async fn spellings_of_one_email_are_one_account() {
    let app = TestApp::start().await;
    let user = app
        .sign_in(EMAIL, "Ana")
        .await
        .get("/me")
        .await
        .expect_json();
    request_code(&app, " Ana@Example.com ")
        .await
        .expect_status(204);

    let body = submit_code(&app, &app.mailer.get_last_code(EMAIL))
        .await
        .expect_json();

    assert_eq!(body["user"]["id"], user["id"]);
}

#[actix_web::test]
async fn malformed_email_is_refused_at_its_field() {
    let app = TestApp::start().await;

    request_code(&app, "ana@example")
        .await
        .expect_field_error("email", "email_invalid");
}

#[actix_web::test]
async fn pasted_code_may_hold_whitespace() {
    let app = TestApp::start().await;
    let code = receive_code(&app).await;

    submit_code(&app, &format!("{} {}\n", &code[..3], &code[3..]))
        .await
        .expect_status(200);
}

#[actix_web::test]
async fn code_email_is_in_the_requested_language() {
    let app = TestApp::start().await;

    app.anonymous
        .post("/auth/code", json!({ "email": EMAIL, "language": "es" }))
        .await;

    let code = app.mailer.get_last_code(EMAIL);
    let email = &app.mailer.list_emails_to(EMAIL)[0];
    assert_eq!(
        email.subject,
        format!("{code} es tu código para entrar a Consta")
    );
    assert!(email.html.contains(r#"<html lang="es">"#) && email.html.contains(&code));
}

#[actix_web::test]
async fn sign_in_stores_the_language_and_time_zone() {
    let app = TestApp::start().await;
    let code = receive_code(&app).await;
    let request = json!({ "email": EMAIL, "verificationCode": code, "language": "es", "timeZone": "America/Lima" });

    let user = &app
        .anonymous
        .post("/auth/verify", request)
        .await
        .expect_json()["user"];

    assert_eq!(user["language"], "system");
    assert_eq!(user["resolvedLanguage"], "es");
    assert_eq!(user["timeZone"], "America/Lima");
}

#[actix_web::test]
async fn code_is_stored_only_as_an_argon2id_hash() {
    let app = TestApp::start().await;
    receive_code(&app).await;

    let hash: String = app
        .query_scalar("SELECT code_hash FROM verification_codes")
        .await;

    assert!(
        hash.starts_with("$argon2id$v=19$m=19456,t=2,p=1$"),
        "{hash}"
    );
}

#[actix_web::test]
async fn right_code_is_accepted_after_four_wrong_ones() {
    let app = TestApp::start().await;
    let code = receive_code(&app).await;
    submit_wrong_codes(&app, &code, 4).await;

    submit_code(&app, &code).await.expect_status(200);
}

#[actix_web::test]
async fn five_wrong_codes_lock_the_code_until_a_new_one_is_sent() {
    let app = TestApp::start().await;
    let code = receive_code(&app).await;
    submit_wrong_codes(&app, &code, 4).await;

    submit_code(&app, &derive_wrong_code(&code))
        .await
        .expect_problem(429, "code_locked");
    submit_code(&app, &code)
        .await
        .expect_problem(429, "code_locked");

    app.clock.advance(TimeDelta::seconds(60));
    submit_code(&app, &receive_code(&app).await)
        .await
        .expect_status(200);
}

#[actix_web::test]
async fn simultaneous_wrong_codes_share_the_five_attempts() {
    let app = TestApp::start().await;
    let wrong_code = derive_wrong_code(&receive_code(&app).await);

    let responses = join_all((0..20).map(|_| submit_code(&app, &wrong_code))).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 422)
            .count(),
        4
    );
    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 429)
            .count(),
        16
    );
}

#[actix_web::test]
async fn simultaneous_right_codes_do_not_lock() {
    let app = TestApp::start().await;
    let code = receive_code(&app).await;

    for response in join_all((0..8).map(|_| submit_code(&app, &code))).await {
        response.expect_status(200);
    }
}

#[actix_web::test]
async fn incomplete_code_costs_no_attempt() {
    let app = TestApp::start().await;
    let code = receive_code(&app).await;
    for _ in 0..5 {
        submit_code(&app, "123")
            .await
            .expect_problem(422, "code_invalid");
    }

    submit_code(&app, &code).await.expect_status(200);
}

#[actix_web::test]
async fn code_expires_after_ten_minutes() {
    let app = TestApp::start().await;
    let code = receive_code(&app).await;

    app.clock
        .advance(TimeDelta::minutes(10) - TimeDelta::milliseconds(1));
    submit_code(&app, &code).await.expect_status(200);
    app.clock.advance(TimeDelta::milliseconds(1));
    submit_code(&app, &code)
        .await
        .expect_problem(422, "code_expired");
}

#[actix_web::test]
async fn new_code_replaces_the_previous_one() {
    let app = TestApp::start().await;
    let first_code = receive_code(&app).await;
    loop {
        app.clock.advance(TimeDelta::seconds(60));
        if receive_code(&app).await != first_code {
            break;
        }
    }

    submit_code(&app, &first_code)
        .await
        .expect_problem(422, "code_invalid");
}

#[actix_web::test]
async fn repeated_sign_in_issues_a_new_token() {
    let app = TestApp::start().await;
    let code = receive_code(&app).await;

    let first = submit_code(&app, &code).await.expect_json();
    let second = submit_code(&app, &code).await.expect_json();

    assert_ne!(first["sessionToken"], second["sessionToken"]);
    assert_eq!(first["user"], second["user"]);
}

#[actix_web::test]
async fn attempts_still_count_on_a_used_code() {
    let app = TestApp::start().await;
    let code = receive_code(&app).await;
    submit_code(&app, &code).await.expect_status(200);
    submit_wrong_codes(&app, &code, 4).await;

    submit_code(&app, &derive_wrong_code(&code))
        .await
        .expect_problem(429, "code_locked");
}

#[actix_web::test]
async fn used_code_is_refused_for_another_purpose() {
    let app = TestApp::start().await;
    let code = receive_code(&app).await;
    verify_and_consume_code(&app, CodeScope::SignIn, &code, "decline")
        .await
        .unwrap();

    let result = verify_and_consume_code(&app, CodeScope::SignIn, &code, "confirm").await;

    assert_eq!(result.unwrap_err().code(), ErrorCode::CodeExpired);
}

#[actix_web::test]
async fn code_is_valid_only_in_its_scope() {
    let app = TestApp::start().await;
    let code = receive_code(&app).await;

    let result = verify_and_consume_code(&app, CodeScope::Deletion, &code, "delete").await;

    assert_eq!(result.unwrap_err().code(), ErrorCode::CodeExpired);
}
