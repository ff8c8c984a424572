use std::time::Duration;

use consta_server::config::Config;
use reqwest::Method;
use serde_json::json;
use tokio::io::{AsyncReadExt, AsyncWriteExt};
use tokio::net::TcpStream;

use crate::harness::{TIMEOUT, TestApp, TestResponse, build_content, send_request};

async fn post_raw_json(app: &TestApp, body: String) -> TestResponse {
    let request = app.anonymous.build_request(Method::POST, "/auth/code");
    send_request(
        request
            .header("content-type", "application/json")
            .body(body),
    )
    .await
}

#[actix_web::test]
async fn health_answers_when_the_database_does() {
    let app = TestApp::start().await;
    app.anonymous.get("/health").await.expect_status(200);

    app.execute_sql("ALTER TABLE users RENAME TO missing_users")
        .await;

    app.anonymous
        .get("/health")
        .await
        .expect_problem(500, "internal");
}

#[actix_web::test]
async fn unknown_route_is_a_problem() {
    let app = TestApp::start().await;

    app.anonymous
        .post("/unknown", json!({}))
        .await
        .expect_problem(404, "not_found");
}

#[actix_web::test]
async fn malformed_json_is_a_validation_problem() {
    let app = TestApp::start().await;

    for body in ["", "{", "[]", r#"{"email":1}"#] {
        post_raw_json(&app, body.to_owned())
            .await
            .expect_problem(422, "validation_failed");
    }
}

#[actix_web::test]
async fn json_body_holds_at_most_128_kib() {
    let app = TestApp::start().await;
    let body = r#"{"email":"ana@example.com"}"#;
    let pad_body = |size: usize| body.to_owned() + &" ".repeat(size - body.len());

    post_raw_json(&app, pad_body(128 * 1024))
        .await
        .expect_status(204);
    post_raw_json(&app, pad_body(128 * 1024 + 1))
        .await
        .expect_problem(413, "body_too_large");
}

#[actix_web::test]
async fn form_body_holds_at_most_128_kib() {
    let app = TestApp::start().await;
    let post_form = async |size: usize| {
        let fields = "email=ana%40example.com&padding=";
        let body = fields.to_owned() + &"a".repeat(size - fields.len());
        let request = app.anonymous.build_request(Method::POST, "/account/delete");
        let content_type = "application/x-www-form-urlencoded";
        send_request(request.header("content-type", content_type).body(body)).await
    };

    post_form(128 * 1024).await.expect_status(303);
    post_form(128 * 1024 + 1).await.expect_status(413);
}

#[actix_web::test]
async fn successes_and_refusals_carry_the_security_headers() {
    let app = TestApp::start().await;

    for path in ["/health", "/me"] {
        let response = app.anonymous.get(path).await;

        assert_eq!(response.get_header("cache-control"), "no-store");
        assert_eq!(response.get_header("x-content-type-options"), "nosniff");
        assert_eq!(response.get_header("referrer-policy"), "same-origin");
        assert_eq!(response.get_header("x-robots-tag"), "noindex");
        assert!(
            response
                .get_header("content-security-policy")
                .contains("frame-ancestors 'none'")
        );
        assert!(
            response
                .get_header("strict-transport-security")
                .starts_with("max-age=")
        );
    }
}

#[actix_web::test]
async fn stalled_json_body_gets_a_timeout_and_its_connection_is_closed() {
    let app = TestApp::start_with_config(shorten_body_timeout).await;

    expect_timeout(
        &app,
        "POST /auth/code HTTP/1.1\r\nContent-Type: application/json",
        "{",
    )
    .await;
}

#[actix_web::test]
async fn stalled_upload_gets_a_timeout_and_leaves_no_file() {
    let app = TestApp::start().await;
    let draft = app.create_draft(build_content(&["Ana"])).await;
    let app = app.restart_with_config(shorten_body_timeout).await;
    let head = format!(
        "POST {} HTTP/1.1\r\nAuthorization: Bearer {}\r\nContent-Type: multipart/form-data; boundary=x",
        draft.build_path("/attachments"),
        draft.author.session_token.as_ref().unwrap(),
    );
    let part = "--x\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\n%PDF-1.7";

    expect_timeout(&app, &head, part).await;

    assert_eq!(app.count_files("uploads"), 0);
}

fn shorten_body_timeout(config: &mut Config) {
    config.request_body_timeout = Duration::from_millis(50);
}

/// Sends `head` and `partial_body`, and reads the answer until the server closes the connection.
async fn expect_timeout(app: &TestApp, head: &str, partial_body: &str) {
    let address = app.base_url.trim_start_matches("http://");
    let mut stream = TcpStream::connect(address).await.unwrap();
    let request =
        format!("{head}\r\nHost: localhost\r\nContent-Length: 1000\r\n\r\n{partial_body}");
    stream.write_all(request.as_bytes()).await.unwrap();

    let mut response = String::new();
    tokio::time::timeout(TIMEOUT, stream.read_to_string(&mut response))
        .await
        .unwrap()
        .unwrap();
    assert!(response.starts_with("HTTP/1.1 408"), "{response}");
    assert!(response.contains("request_timeout"), "{response}");
}
