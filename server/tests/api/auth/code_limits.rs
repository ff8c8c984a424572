use std::net::{IpAddr, Ipv4Addr};

use chrono::TimeDelta;
use consta_server::accounts::EmailAddress;
use consta_server::auth::codes::{CodeScope, send_code};
use consta_server::auth::delete_expired_credentials;
use consta_server::language::Language;
use consta_test_support::MailFault;
use futures_util::future::join_all;
use reqwest::Method;
use serde_json::json;

use super::{EMAIL, receive_code, request_code, submit_code};
use crate::harness::{TestApp, TestResponse, send_request};

const COOLDOWN: TimeDelta = TimeDelta::seconds(60);
const LOOPBACK: IpAddr = IpAddr::V4(Ipv4Addr::LOCALHOST);

async fn start_behind_proxy() -> TestApp {
    TestApp::start_with_config(|config| config.trusted_proxies = vec![LOOPBACK]).await
}

async fn request_forwarded_code(app: &TestApp, client_index: u8) -> TestResponse {
    let request = app.anonymous.build_request(Method::POST, "/auth/code");
    let request = request.header("x-forwarded-for", format!("192.0.2.{client_index}"));
    send_request(request.json(&json!({ "email": EMAIL }))).await
}

/// Makes 60 requests from one address. All but the first meet the cooldown.
async fn exhaust_request_limit(app: &TestApp) {
    request_forwarded_code(app, 1).await.expect_status(204);
    for _ in 1..60 {
        request_forwarded_code(app, 1)
            .await
            .expect_problem(429, "code_cooldown");
    }
}

#[actix_web::test]
async fn new_code_can_be_requested_after_sixty_seconds() {
    let app = TestApp::start().await;
    receive_code(&app).await;

    app.clock.advance(COOLDOWN - TimeDelta::milliseconds(1));
    let problem = request_code(&app, EMAIL)
        .await
        .expect_problem(429, "code_cooldown");
    app.clock.advance(TimeDelta::milliseconds(1));

    assert_eq!(problem["retryAfterSeconds"], 1);
    request_code(&app, EMAIL).await.expect_status(204);
}

#[actix_web::test]
async fn simultaneous_requests_send_one_code() {
    let app = TestApp::start().await;

    let responses = join_all((0..8).map(|_| request_code(&app, EMAIL))).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 204)
            .count(),
        1
    );
    assert_eq!(app.mailer.list_emails_to(EMAIL).len(), 1);
}

#[actix_web::test]
async fn cooldown_is_per_email_and_scope() {
    let app = TestApp::start().await;
    receive_code(&app).await;

    request_code(&app, "jo@example.com")
        .await
        .expect_status(204);
    let email = EmailAddress::parse(EMAIL).unwrap();
    send_code(
        &app.state,
        &email,
        CodeScope::Deletion,
        Language::En,
        LOOPBACK.into(),
    )
    .await
    .unwrap();
}

#[actix_web::test]
async fn mail_outage_is_reported_and_starts_no_cooldown() {
    let app = TestApp::start().await;

    app.mailer.set_outage(true);
    request_code(&app, EMAIL)
        .await
        .expect_problem(503, "mail_unavailable");
    app.mailer.set_outage(false);

    request_code(&app, EMAIL).await.expect_status(204);
}

#[actix_web::test]
async fn mail_outage_leaves_the_previous_code_valid() {
    let app = TestApp::start().await;
    let code = receive_code(&app).await;
    app.clock.advance(COOLDOWN);
    app.mailer.set_outage(true);
    request_code(&app, EMAIL).await.expect_status(503);

    submit_code(&app, &code).await.expect_status(200);
}

#[actix_web::test]
async fn stalled_mail_server_fails_only_the_request_that_waits_for_it() {
    let app = TestApp::start().await;
    app.mailer.set_fault(EMAIL, MailFault::Stalled);

    let (stalled, other) = tokio::join!(
        request_code(&app, EMAIL),
        request_code(&app, "jo@example.com")
    );

    stalled.expect_problem(503, "mail_unavailable");
    other.expect_status(204);
}

#[actix_web::test]
async fn one_address_gets_ten_unused_codes_a_day_for_an_email() {
    let app = start_behind_proxy().await;
    for _ in 0..10 {
        request_forwarded_code(&app, 1).await.expect_status(204);
        app.clock.advance(COOLDOWN);
    }

    let problem = request_forwarded_code(&app, 1)
        .await
        .expect_problem(429, "rate_limited");
    request_forwarded_code(&app, 2).await.expect_status(204);

    let retry_after_seconds = problem["retryAfterSeconds"].as_i64().unwrap();
    assert_eq!(retry_after_seconds, 24 * 3600 - 600);
    app.clock.advance(TimeDelta::seconds(retry_after_seconds));
    request_forwarded_code(&app, 1).await.expect_status(204);
}

#[actix_web::test]
async fn email_gets_thirty_unused_codes_a_day_in_all() {
    let app = start_behind_proxy().await;
    for client_index in 1..=30 {
        request_forwarded_code(&app, client_index)
            .await
            .expect_status(204);
        app.clock.advance(COOLDOWN);
    }

    request_forwarded_code(&app, 31)
        .await
        .expect_problem(429, "rate_limited");
}

#[actix_web::test]
async fn used_codes_do_not_count_toward_the_daily_limit() {
    let app = TestApp::start().await;
    for _ in 0..10 {
        submit_code(&app, &receive_code(&app).await)
            .await
            .expect_status(200);
        app.clock.advance(COOLDOWN);
    }

    request_code(&app, EMAIL).await.expect_status(204);
}

#[actix_web::test]
async fn one_address_makes_sixty_requests_in_ten_minutes() {
    let app = start_behind_proxy().await;
    exhaust_request_limit(&app).await;

    request_forwarded_code(&app, 1)
        .await
        .expect_problem(429, "rate_limited");
    request_forwarded_code(&app, 2)
        .await
        .expect_problem(429, "code_cooldown");

    app.clock.advance(TimeDelta::minutes(10));
    exhaust_request_limit(&app).await;
}

#[actix_web::test]
async fn forwarded_header_does_not_count_without_a_trusted_proxy() {
    let app = TestApp::start().await;
    exhaust_request_limit(&app).await;

    request_forwarded_code(&app, 2)
        .await
        .expect_problem(429, "rate_limited");
}

#[actix_web::test]
async fn unverified_email_is_deleted_after_a_day() {
    let app = TestApp::start().await;
    receive_code(&app).await;
    app.clock.advance(TimeDelta::days(1));

    delete_expired_credentials(&app.state).await.unwrap();

    let row_count: i64 = app
        .query_scalar("SELECT count(*) FROM verification_codes")
        .await;
    assert_eq!(row_count, 0);
}

#[actix_web::test]
async fn one_code_is_checked_at_most_thirty_times_at_once() {
    let app = TestApp::start().await;
    let code = receive_code(&app).await;
    for _ in 0..30 {
        submit_code(&app, &code).await.expect_status(200);
    }

    submit_code(&app, &code)
        .await
        .expect_problem(429, "rate_limited");
}
