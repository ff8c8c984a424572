use reqwest::Method;
use serde_json::json;

use super::reminders::{DUE_MORNING, EARLY_MORNING, confirm_loan, run_job_at};
use super::{ANA_EMAIL, assert_contains};
use crate::harness::{Client, TestApp, TestResponse, send_request};

/// Returns Ana's client and the unsubscribe URL of her first reminder.
async fn receive_unsubscribe_url(app: &TestApp) -> (Client, String) {
    let (_, ana) = confirm_loan(app, json!({})).await;
    let reminder = run_job_at(app, EARLY_MORNING, ANA_EMAIL).await.remove(0);
    let url = reminder.unsubscribe_url.clone().unwrap();
    assert_contains(&reminder, &[&url]);
    (ana, url)
}

async fn post_one_click(app: &TestApp, url: &str) -> TestResponse {
    let request = app.anonymous.build_request(Method::POST, url);
    send_request(request.form(&[("List-Unsubscribe", "One-Click")])).await
}

#[actix_web::test]
async fn one_click_unsubscribe_stops_later_reminders() {
    let app = TestApp::start().await;
    let (ana, url) = receive_unsubscribe_url(&app).await;

    let response = post_one_click(&app, &url).await;

    assert!(
        response
            .expect_status(200)
            .text()
            .contains("Reminders are off")
    );
    assert_eq!(
        ana.get("/me").await.expect_json()["remindersEnabled"],
        false
    );
    assert_eq!(run_job_at(&app, DUE_MORNING, ANA_EMAIL).await.len(), 1);
}

#[actix_web::test]
async fn opening_the_unsubscribe_link_changes_nothing() {
    let app = TestApp::start().await;
    let (_, url) = receive_unsubscribe_url(&app).await;

    for method in [Method::GET, Method::HEAD] {
        send_request(app.anonymous.build_request(method, &url))
            .await
            .expect_status(200);
    }

    assert_eq!(run_job_at(&app, DUE_MORNING, ANA_EMAIL).await.len(), 2);
}

#[actix_web::test]
async fn unsubscribe_page_turns_reminders_back_on() {
    let app = TestApp::start().await;
    let (_, url) = receive_unsubscribe_url(&app).await;
    post_one_click(&app, &url).await.expect_status(200);

    app.anonymous
        .post(&format!("{url}/enable"), json!({}))
        .await
        .expect_status(303);

    assert_eq!(run_job_at(&app, DUE_MORNING, ANA_EMAIL).await.len(), 2);
}

#[actix_web::test]
async fn altered_unsubscribe_link_is_not_found() {
    let app = TestApp::start().await;
    let (_, url) = receive_unsubscribe_url(&app).await;

    post_one_click(&app, &format!("{url}A"))
        .await
        .expect_status(404);
}

#[actix_web::test]
async fn unsubscribe_link_of_a_deleted_account_is_not_found() {
    let app = TestApp::start().await;
    let (ana, url) = receive_unsubscribe_url(&app).await;

    ana.delete("/me").await.expect_status(204);

    post_one_click(&app, &url).await.expect_status(404);
}
