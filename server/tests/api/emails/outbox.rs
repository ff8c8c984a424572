use chrono::TimeDelta;
use consta_test_support::MailFault;

use super::{ANA_EMAIL, JO_EMAIL, list_subjects};
use crate::harness::{
    AUTHOR_EMAIL, TestAgreement, TestApp, build_content, build_loan_content, wait_until,
};

const FIRST_RETRY_DELAY: TimeDelta = TimeDelta::seconds(15);

async fn confirm_during_outage(app: &TestApp, participant_names: &[&str]) -> TestAgreement {
    let agreement = app.create_agreement(build_content(participant_names)).await;
    app.mailer.set_outage(true);
    agreement.confirm(app, 0).await;
    app.flush_outbox().await;
    app.mailer.set_outage(false);
    agreement
}

async fn wait_for_email(app: &TestApp, recipient: &str) {
    wait_until("the email is sent", async || {
        app.mailer.list_emails_to(recipient).pop()
    })
    .await;
}

#[actix_web::test]
async fn confirmation_commits_during_an_outage_and_its_copy_arrives_after_the_delay() {
    let app = TestApp::start().await;
    let agreement = confirm_during_outage(&app, &["Ana"]).await;
    assert_eq!(agreement.read().await["status"], "confirmed");

    app.clock.advance(FIRST_RETRY_DELAY - TimeDelta::seconds(1));
    assert!(list_subjects(&app, ANA_EMAIL).await.is_empty());
    app.clock.advance(TimeDelta::seconds(1));
    assert_eq!(list_subjects(&app, ANA_EMAIL).await.len(), 1);
}

#[actix_web::test]
async fn queued_email_survives_a_restart() {
    let app = TestApp::start().await;
    confirm_during_outage(&app, &["Ana"]).await;

    let app = app.restart().await;
    app.clock.advance(FIRST_RETRY_DELAY);

    assert_eq!(list_subjects(&app, ANA_EMAIL).await.len(), 1);
}

#[actix_web::test]
async fn refused_recipient_does_not_hold_the_rest() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Ana"])).await;
    app.mailer.set_fault(ANA_EMAIL, MailFault::Refused);

    agreement.confirm(&app, 0).await;

    assert_eq!(list_subjects(&app, AUTHOR_EMAIL).await.len(), 1);
    assert_eq!(app.mailer.count_attempts_to(ANA_EMAIL), 1);
}

#[actix_web::test]
async fn stalled_recipient_with_a_backlog_does_not_hold_the_rest() {
    let app = TestApp::start().await;
    let agreement = app
        .create_agreement(build_loan_content(&["Ana", "Jo"], 5000))
        .await;
    app.mailer.set_fault(AUTHOR_EMAIL, MailFault::Stalled);
    let ana = agreement.confirm(&app, 0).await;
    for _ in 0..8 {
        agreement.pay(&ana, 0, 100).await.expect_status(200);
    }

    agreement.confirm(&app, 1).await;

    wait_for_email(&app, JO_EMAIL).await;
    assert!(app.mailer.list_emails_to(AUTHOR_EMAIL).is_empty());
    assert!(app.mailer.count_attempts_to(AUTHOR_EMAIL) < 4);
}

#[actix_web::test]
async fn recipient_who_deleted_their_account_gets_nothing() {
    let app = TestApp::start().await;
    confirm_during_outage(&app, &["Ana"]).await;

    app.sign_in_as("Ana")
        .await
        .delete("/me")
        .await
        .expect_status(204);
    app.clock.advance(FIRST_RETRY_DELAY);

    assert!(list_subjects(&app, ANA_EMAIL).await.is_empty());
    assert!(
        !app.mailer.list_emails_to(AUTHOR_EMAIL)[0]
            .text
            .contains(ANA_EMAIL)
    );
}

#[actix_web::test]
async fn recipient_whose_slot_was_reset_gets_nothing() {
    let app = TestApp::start().await;
    let agreement = confirm_during_outage(&app, &["Ana", "Jo"]).await;

    agreement.reset_slot(0).await.expect_status(200);
    app.clock.advance(FIRST_RETRY_DELAY);

    assert!(list_subjects(&app, ANA_EMAIL).await.is_empty());
}

#[actix_web::test]
async fn email_is_not_repeated_while_its_row_cannot_be_deleted() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Ana"])).await;
    app.execute_sql(
        "CREATE TRIGGER fault BEFORE DELETE ON outbox BEGIN SELECT RAISE(FAIL, 'full'); END",
    )
    .await;
    agreement.confirm(&app, 0).await;
    wait_for_email(&app, ANA_EMAIL).await;
    wait_for_email(&app, AUTHOR_EMAIL).await;

    app.execute_sql("DROP TRIGGER fault").await;
    app.flush_outbox().await;

    assert_eq!(app.mailer.list_emails().len(), 2);
}
