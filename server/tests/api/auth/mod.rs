mod code_limits;
mod codes;
mod sessions;

use serde_json::json;

use crate::harness::{TestApp, TestResponse};

const EMAIL: &str = "ana@example.com";

async fn request_code(app: &TestApp, email: &str) -> TestResponse {
    app.anonymous
        .post("/auth/code", json!({ "email": email, "language": "en" }))
        .await
}

/// Requests a code for `EMAIL` and returns it.
async fn receive_code(app: &TestApp) -> String {
    request_code(app, EMAIL).await.expect_status(204);
    app.mailer.get_last_code(EMAIL)
}

async fn submit_code(app: &TestApp, code: &str) -> TestResponse {
    app.anonymous
        .post(
            "/auth/verify",
            json!({ "email": EMAIL, "verificationCode": code }),
        )
        .await
}

fn derive_wrong_code(code: &str) -> String {
    format!("{:06}", (code.parse::<u32>().unwrap() + 1) % 1_000_000)
}
