use std::time::Duration;

use consta_test_support::PUBLIC_URL;
use reqwest::Method;
use serde_json::json;

use super::installation::{Installation, RunningServer};
use crate::harness::{AUTHOR_EMAIL, TestAgreement, build_content, send_request, wait_until};

const PARTICIPANT_EMAIL: &str = "ana@example.com";

async fn wait_for_message(installation: &Installation, recipient: &str, index: usize) -> String {
    wait_until("the message arrives", async || {
        installation
            .smtp
            .list_messages_to(recipient)
            .into_iter()
            .nth(index)
    })
    .await
}

async fn wait_until_not_listening(server: &RunningServer) {
    wait_until("the server stops accepting requests", async || {
        let request = server.anonymous.build_request(Method::GET, "/health");
        request.timeout(Duration::from_secs(1)).send().await.err()
    })
    .await;
}

#[actix_web::test]
async fn missing_setting_stops_the_start_with_its_name() {
    let installation = Installation::create().await;

    for name in ["PUBLIC_URL", "DATA_DIRECTORY", "SMTP_URL", "MAIL_FROM"] {
        let output = installation
            .build_command()
            .env_remove(name)
            .output()
            .await
            .unwrap();

        assert_eq!(output.status.code(), Some(1));
        assert_eq!(
            str::from_utf8(&output.stderr).unwrap(),
            format!("consta-server: {name} is required\n")
        );
    }
}

#[actix_web::test]
async fn malformed_smtp_url_is_reported_without_its_password() {
    let installation = Installation::create().await;
    let mut command = installation.build_command();

    let output = command
        .env("SMTP_URL", "ftp://user:hunter2@localhost")
        .output()
        .await
        .unwrap();

    let message = String::from_utf8(output.stderr).unwrap();
    assert!(
        message.contains("SMTP_URL") && !message.contains("hunter2"),
        "{message}"
    );
}

#[actix_web::test]
async fn production_binary_sends_no_cors_headers() {
    let installation = Installation::create().await;
    let server = installation.start_server().await;

    let request = server.anonymous.build_request(Method::GET, "/health");
    let response = send_request(request.header("origin", "http://localhost:8081")).await;

    assert!(!response.headers.contains_key("access-control-allow-origin"));
}

#[actix_web::test]
async fn production_binary_has_no_dev_route() {
    let installation = Installation::create().await;
    let server = installation.start_server().await;

    server
        .anonymous
        .get("/dev/mail.json")
        .await
        .expect_status(404);
    server
        .anonymous
        .post("/dev/sessions", json!({ "email": AUTHOR_EMAIL }))
        .await
        .expect_status(404);
}

#[actix_web::test]
async fn completed_record_arrives_over_smtp_with_its_pdf() {
    let installation = Installation::create().await;
    let server = installation.start_server().await;
    let author = server.sign_in(AUTHOR_EMAIL, "Maya").await;
    let participant = server.sign_in(PARTICIPANT_EMAIL, "Ana").await;
    let agreement = TestAgreement::create(&author, build_content(&["Ana"])).await;

    agreement
        .respond(&participant, 0, "confirm")
        .await
        .expect_status(200);

    let message = wait_for_message(&installation, PARTICIPANT_EMAIL, 1).await;
    for expected in [
        "From: Consta <mail@consta.example>",
        "Content-Type: text/plain",
        "Content-Type: text/html",
        "Content-Type: application/pdf",
        &format!("{PUBLIC_URL}/r/"),
        agreement.view["contentHash"].as_str().unwrap(),
    ] {
        assert!(message.contains(expected), "no {expected} in {message}");
    }
}

#[actix_web::test]
async fn sigterm_lets_a_request_in_progress_finish() {
    let installation = Installation::create().await;
    let server = installation.start_server().await;
    installation.smtp.is_paused.send_replace(true);

    let request = server
        .anonymous
        .post("/auth/code", json!({ "email": AUTHOR_EMAIL }));
    let (response, ()) = tokio::join!(request, async {
        wait_for_message(&installation, AUTHOR_EMAIL, 0).await;
        server.send_sigterm().await;
        wait_until_not_listening(&server).await;
        installation.smtp.is_paused.send_replace(false);
    });

    response.expect_status(204);
    server.wait_for_exit().await;
}

#[actix_web::test]
async fn sigterm_lets_a_delivery_in_progress_finish() {
    let installation = Installation::create().await;
    let server = installation.start_server().await;
    let author = server.sign_in(AUTHOR_EMAIL, "Maya").await;
    let participant = server.sign_in(PARTICIPANT_EMAIL, "Ana").await;
    let agreement = TestAgreement::create(&author, build_content(&["Ana"])).await;
    installation.smtp.is_paused.send_replace(true);
    agreement
        .respond(&participant, 0, "confirm")
        .await
        .expect_status(200);
    wait_for_message(&installation, AUTHOR_EMAIL, 1).await;
    wait_for_message(&installation, PARTICIPANT_EMAIL, 1).await;

    server.send_sigterm().await;
    wait_until_not_listening(&server).await;
    installation.smtp.is_paused.send_replace(false);
    server.wait_for_exit().await;

    assert_eq!(installation.count_queued_emails().await, 0);
}
