use consta_test_support::UNKNOWN_RECIPIENT;
use serde_json::{Value, json};

use super::installation::Installation;
use crate::harness::{AUTHOR_EMAIL, TestAgreement, build_content, wait_until};

fn parse_lines(log: &str) -> Vec<Value> {
    log.lines()
        .map(|line| serde_json::from_str(line).unwrap())
        .collect()
}

#[actix_web::test]
async fn request_is_logged_as_json_with_its_id_and_route_pattern() {
    let installation = Installation::create().await;
    let server = installation.start_server().await;

    let response = server.anonymous.get("/links/unknown").await;
    server.send_sigterm().await;

    let lines = parse_lines(&server.wait_for_exit().await);
    let request_id = response.get_header("x-request-id");
    let line = lines
        .iter()
        .find(|line| line["request_id"] == request_id)
        .unwrap();
    assert_eq!(line["method"], "GET");
    assert_eq!(line["route"], "/links/{shareToken}");
    assert_eq!(line["status"], 404);
}

#[actix_web::test]
async fn log_holds_no_token_code_email_address_or_terms() {
    let installation = Installation::create().await;
    let server = installation.start_server().await;
    let author = server.sign_in(AUTHOR_EMAIL, "Maya").await;
    let participant = server.sign_in("ana@example.com", "Anabel").await;
    let agreement = TestAgreement::create(&author, build_content(&["Anabel"])).await;
    let receipt = agreement
        .respond(&participant, 0, "confirm")
        .await
        .expect_json();
    let share_token = agreement.view["shareToken"].as_str().unwrap();
    let receipt_token = receipt["receiptToken"].as_str().unwrap();
    for path in [
        format!("/a/{share_token}"),
        format!("/r/{receipt_token}"),
        format!("/unknown/{share_token}"),
        "/agreements?scope=mine&query=clutch".to_owned(),
        "/agreements?scope=clutch".to_owned(),
    ] {
        author.get(&path).await;
    }
    author
        .patch("/me", json!({ "language": "clutch" }))
        .await
        .expect_status(422);
    author
        .post("/auth/code", json!({ "email": UNKNOWN_RECIPIENT }))
        .await
        .expect_status(503);
    wait_until("the outbox is empty", async || {
        (installation.count_queued_emails().await == 0).then_some(())
    })
    .await;

    server.send_sigterm().await;
    let log = server.wait_for_exit().await;

    let (_, session_secret) = author
        .session_token
        .as_ref()
        .unwrap()
        .split_once('.')
        .unwrap();
    for secret in [
        session_secret,
        share_token,
        receipt_token,
        "@",
        "clutch",
        "Car repair",
        "Maya",
        "Anabel",
    ] {
        assert!(!log.contains(secret), "{secret} is in {log}");
    }
    // Timestamps, durations and request ids hold any six digits by chance.
    let code = installation.smtp.get_last_code(AUTHOR_EMAIL);
    for mut line in parse_lines(&log) {
        for field in ["timestamp", "duration_us", "request_id", "span"] {
            line[field].take();
        }
        assert!(!line.to_string().contains(&code), "{line}");
    }
}
