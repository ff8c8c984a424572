use consta_server::email::Email;
use consta_server::reminders::queue_due_reminders;
use serde_json::{Value, json};

use super::{ANA_EMAIL, JO_EMAIL, assert_contains};
use crate::harness::{
    AUTHOR_EMAIL, Client, TestAgreement, TestApp, build_loan_content, merge_json,
};

pub const EARLY_MORNING: &str = "2027-01-29T09:00:00Z";
pub const DUE_MORNING: &str = "2027-02-01T09:00:00Z";

/// $50, due on February 1.
fn build_due_loan(participant_names: &[&str]) -> Value {
    merge_json(
        build_loan_content(participant_names, 5000),
        json!({ "dueDate": "2027-02-01" }),
    )
}

/// Returns the loan and the client of Ana, who confirmed it.
pub async fn confirm_loan(app: &TestApp, overrides: Value) -> (TestAgreement, Client) {
    let content = merge_json(build_due_loan(&["Ana"]), overrides);
    let agreement = app.create_agreement(content).await;
    let ana = agreement.confirm(app, 0).await;
    (agreement, ana)
}

/// Runs the job at `time`, and returns every reminder that `recipient` has had.
pub async fn run_job_at(app: &TestApp, time: &str, recipient: &str) -> Vec<Email> {
    app.clock.set(time.parse().unwrap());
    queue_due_reminders(&app.state).await.unwrap();
    app.flush_outbox().await;
    let mut emails = app.mailer.list_emails_to(recipient);
    emails.retain(|email| email.unsubscribe_url.is_some());
    emails
}

#[actix_web::test]
async fn payer_gets_each_of_two_reminders_once_across_restarts() {
    let mut app = TestApp::start().await;
    confirm_loan(&app, json!({})).await;

    for (time, expected_count) in [
        (EARLY_MORNING, 1),
        (EARLY_MORNING, 1),
        (DUE_MORNING, 2),
        (DUE_MORNING, 2),
    ] {
        assert_eq!(
            run_job_at(&app, time, ANA_EMAIL).await.len(),
            expected_count
        );
        app = app.restart().await;
    }

    let reminders = run_job_at(&app, "2027-02-02T09:00:00Z", ANA_EMAIL).await;
    let subjects: Vec<_> = reminders.iter().map(|email| &email.subject).collect();
    assert_eq!(
        subjects,
        [
            "“Car repair loan” is due on Feb 1, 2027",
            "“Car repair loan” is due today"
        ]
    );
}

#[actix_web::test]
async fn reminder_comes_in_the_payers_morning_and_language() {
    let app = TestApp::start().await;
    let (_, ana) = confirm_loan(&app, json!({})).await;
    ana.patch(
        "/me",
        json!({ "language": "es", "timeZone": "Pacific/Kiritimati" }),
    )
    .await
    .expect_status(200);

    assert!(
        run_job_at(&app, "2027-01-29T08:59:00+14:00", ANA_EMAIL)
            .await
            .is_empty()
    );
    let reminders = run_job_at(&app, "2027-01-29T09:00:00+14:00", ANA_EMAIL).await;

    assert_eq!(
        reminders[0].subject,
        "“Car repair loan” vence el 1 feb 2027"
    );
}

#[actix_web::test]
async fn reminder_names_what_is_left_and_where_to_pay() {
    let app = TestApp::start().await;
    let (agreement, _) = confirm_loan(&app, json!({ "handles": { "venmo": "maya-chen" } })).await;
    agreement
        .pay(&agreement.author, 0, 2000)
        .await
        .expect_status(200);

    let reminders = run_job_at(&app, DUE_MORNING, ANA_EMAIL).await;

    assert_contains(
        &reminders[0],
        &["Your payment to Maya Chen", "$30.00", "maya-chen", "/r/"],
    );
}

#[actix_web::test]
async fn author_who_pays_is_reminded_and_the_payee_is_not() {
    let app = TestApp::start().await;
    confirm_loan(&app, json!({ "payer": "author" })).await;

    assert_contains(
        &run_job_at(&app, DUE_MORNING, AUTHOR_EMAIL).await[0],
        &["Your payment to Ana"],
    );
    assert!(run_job_at(&app, DUE_MORNING, ANA_EMAIL).await.is_empty());
}

#[actix_web::test]
async fn payer_who_reported_the_whole_amount_is_not_reminded() {
    let app = TestApp::start().await;
    let (agreement, ana) = confirm_loan(&app, json!({})).await;

    agreement.pay(&ana, 0, 5000).await.expect_status(200);

    assert!(run_job_at(&app, DUE_MORNING, ANA_EMAIL).await.is_empty());
}

#[actix_web::test]
async fn cancelled_agreement_sends_no_reminder() {
    let app = TestApp::start().await;
    let (agreement, _) = confirm_loan(&app, json!({})).await;

    agreement.cancel().await.expect_status(200);

    assert!(run_job_at(&app, DUE_MORNING, ANA_EMAIL).await.is_empty());
}

#[actix_web::test]
async fn participant_who_declined_is_not_reminded() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_due_loan(&["Jo"])).await;

    agreement
        .respond(&app.sign_in_as("Jo").await, 0, "decline")
        .await
        .expect_status(200);

    assert!(run_job_at(&app, DUE_MORNING, JO_EMAIL).await.is_empty());
}

#[actix_web::test]
async fn reminder_delayed_past_its_due_date_is_dropped() {
    let app = TestApp::start().await;
    confirm_loan(&app, json!({})).await;
    app.mailer.set_outage(true);
    run_job_at(&app, DUE_MORNING, ANA_EMAIL).await;
    app.mailer.set_outage(false);

    assert!(
        run_job_at(&app, "2027-02-02T00:00:00Z", ANA_EMAIL)
            .await
            .is_empty()
    );
}

/// Ana confirms her half of a bill that is due on February 1. Jo has not responded.
async fn confirm_half_of_bill(app: &TestApp) -> TestAgreement {
    let agreement = app.create_agreement(build_due_loan(&["Ana", "Jo"])).await;
    agreement.confirm(app, 0).await;
    agreement
}

#[actix_web::test]
async fn payer_who_confirmed_is_reminded_while_another_has_not_responded() {
    let app = TestApp::start().await;
    confirm_half_of_bill(&app).await;

    let reminders = run_job_at(&app, DUE_MORNING, ANA_EMAIL).await;

    assert_eq!(reminders.len(), 1);
    assert_contains(&reminders[0], &["$25.00 USD"]);
}

#[actix_web::test]
async fn payer_is_not_reminded_of_revised_terms_that_they_have_not_confirmed() {
    let app = TestApp::start().await;
    let mut agreement = confirm_half_of_bill(&app).await;

    agreement.revise(json!({ "amountMinor": 9000 })).await;

    assert!(run_job_at(&app, DUE_MORNING, ANA_EMAIL).await.is_empty());
}

#[actix_web::test]
async fn payer_is_not_reminded_of_terms_that_another_declined() {
    let app = TestApp::start().await;
    let agreement = confirm_half_of_bill(&app).await;

    agreement
        .respond(&app.sign_in_as("Jo").await, 1, "decline")
        .await
        .expect_status(200);

    assert!(run_job_at(&app, DUE_MORNING, ANA_EMAIL).await.is_empty());
}
