mod browser;
mod code_requests;
mod codes;
mod delete_account;
mod language;
mod link;
mod pay_buttons;
mod payments;
mod receipt;
mod recovery;
mod revisions;
mod security;
mod site;
mod size;
mod slots;
mod verify_record;

use serde_json::{Value, json};

use crate::harness::{TestAgreement, TestApp, build_content, build_loan_content, merge_json};
pub use browser::{Browser, Document};

const DIEGO_EMAIL: &str = "diego@example.com";

/// Starts a server with one finalized agreement.
async fn start_with(content: Value) -> (TestApp, TestAgreement) {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(content).await;
    (app, agreement)
}

async fn start_with_diego() -> (TestApp, TestAgreement) {
    start_with(build_content(&["Diego"])).await
}

/// Diego owes 50.00 USD, to be paid through Venmo.
fn build_venmo_loan(overrides: Value) -> Value {
    let handles = json!({ "handles": { "venmo": "maya-chen" } });
    merge_json(
        merge_json(build_loan_content(&["Diego"], 5000), handles),
        overrides,
    )
}

/// Opens the shared link in a new browser.
async fn open_link(app: &TestApp, agreement: &TestAgreement) -> Document {
    Browser::new(app).open(get_share_url(agreement)).await
}

fn get_share_url(agreement: &TestAgreement) -> &str {
    agreement.view["shareUrl"].as_str().unwrap()
}

/// Returns Diego's code step, with the emailed code typed in.
async fn reach_code_step(app: &TestApp, agreement: &TestAgreement) -> Document {
    verify_email(app, open_link(app, agreement).await, DIEGO_EMAIL).await
}

/// Submits the email step `document`, and types the emailed code into the next.
async fn verify_email(app: &TestApp, document: Document, email: &str) -> Document {
    let code_step = document.fill("email", email).press("Send me a code").await;
    code_step.fill("verificationCode", &app.mailer.get_last_code(email))
}

/// Confirms through the pages, and returns the receipt.
async fn confirm_as_diego(app: &TestApp, agreement: &TestAgreement) -> Document {
    reach_code_step(app, agreement)
        .await
        .press("Confirm as Diego")
        .await
}

fn type_wrong_code(app: &TestApp, code_step: Document) -> Document {
    let is_zero = app.mailer.get_last_code(DIEGO_EMAIL) == "000000";
    code_step.fill(
        "verificationCode",
        if is_zero { "111111" } else { "000000" },
    )
}

/// Returns the code step after the fifth wrong code.
async fn lock_code(app: &TestApp, agreement: &TestAgreement) -> Document {
    let mut code_step = reach_code_step(app, agreement).await;
    for _ in 0..5 {
        code_step = type_wrong_code(app, code_step)
            .press("Confirm as Diego")
            .await;
    }
    code_step
}
