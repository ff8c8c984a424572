use serde_json::json;
use uuid::Uuid;

use crate::harness::*;

/// Maya owes Jo 500.00 USD, and both have confirmed.
async fn create_loan_owed_by_author(app: &TestApp) -> (TestAgreement, Client) {
    let agreement = app
        .create_agreement(merge_json(
            build_loan_content(&["Jo"], 50_000),
            json!({ "payer": "author" }),
        ))
        .await;
    let jo = agreement.confirm(app, 0).await;
    (agreement, jo)
}

#[actix_web::test]
async fn loan_repaid_in_three_parts_is_paid_after_the_last_cent() {
    let app = TestApp::start().await;
    let agreement = app
        .create_agreement(build_loan_content(&["Jo"], 10_000))
        .await;
    agreement
        .pay(&agreement.author, 0, 3333)
        .await
        .expect_status(200);

    let after_second = agreement
        .pay(&agreement.author, 0, 6666)
        .await
        .expect_json();
    let after_third = agreement.pay(&agreement.author, 0, 1).await.expect_json();

    assert_eq!(
        (&after_second["outstandingMinor"], &after_second["paid"]),
        (&json!(1), &json!(false))
    );
    assert_eq!(
        (&after_third["paid"], &after_third["paidAt"]),
        (&json!(true), &json!(START_TIME))
    );
}

#[actix_web::test]
async fn retried_payment_counts_once() {
    let app = TestApp::start().await;
    let agreement = app
        .create_agreement(build_loan_content(&["Jo"], 5000))
        .await;
    let path = agreement.build_path(&format!("/payments/{}", Uuid::new_v4()));
    agreement
        .author
        .put(&path, agreement.build_payment(0, 2000))
        .await
        .expect_status(200);

    let view = agreement
        .author
        .put(&path, agreement.build_payment(0, 2000))
        .await
        .expect_json();

    assert_eq!(view["outstandingMinor"], 3000);
}

#[actix_web::test]
async fn payment_id_cannot_be_reused_for_another_amount() {
    let app = TestApp::start().await;
    let agreement = app
        .create_agreement(build_loan_content(&["Jo"], 5000))
        .await;
    let path = agreement.build_path(&format!("/payments/{}", Uuid::new_v4()));
    agreement
        .author
        .put(&path, agreement.build_payment(0, 2000))
        .await
        .expect_status(200);

    agreement
        .author
        .put(&path, agreement.build_payment(0, 2500))
        .await
        .expect_problem(409, "payment_conflict");
}

#[actix_web::test]
async fn overpayment_does_not_lower_what_another_participant_owes() {
    let app = TestApp::start().await;
    let agreement = app
        .create_agreement(build_loan_content(&["Jo", "Sam"], 10_000))
        .await;

    let balance = &agreement
        .pay(&agreement.author, 0, 7000)
        .await
        .expect_json()["balance"];

    assert_eq!(
        (&balance["overpaidMinor"], &balance["outstandingMinor"]),
        (&json!(2000), &json!(5000))
    );
}

#[actix_web::test]
async fn authors_own_part_is_not_owed() {
    let app = TestApp::start().await;
    let mut content = build_loan_content(&["Jo"], 9000);
    content["participants"][0]["allocationMinor"] = json!(4500);

    assert_eq!(
        app.create_agreement(content).await.view["outstandingMinor"],
        4500
    );
}

#[actix_web::test]
async fn agreement_without_an_amount_takes_no_payment() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo"])).await;

    agreement
        .pay(&agreement.author, 0, 100)
        .await
        .expect_problem(409, "payment_unavailable");
}

#[actix_web::test]
async fn payments_survive_a_revision() {
    let app = TestApp::start().await;
    let mut agreement = app
        .create_agreement(build_loan_content(&["Jo"], 5000))
        .await;
    agreement
        .pay(&agreement.author, 0, 2000)
        .await
        .expect_status(200);

    agreement.revise(json!({ "amountMinor": 6000 })).await;

    assert_eq!(agreement.view["outstandingMinor"], 4000);
}

#[actix_web::test]
async fn payments_follow_someone_who_was_removed_and_added_again() {
    let app = TestApp::start().await;
    let mut agreement = app
        .create_agreement(build_loan_content(&["Jo", "Sam"], 5000))
        .await;
    agreement.confirm(&app, 0).await;
    agreement
        .pay(&agreement.author, 0, 1000)
        .await
        .expect_status(200);
    agreement.remove_participant(0).await;
    agreement.add_participant("Jo").await;

    agreement.confirm(&app, 1).await;

    let parts = &agreement.read().await["balance"]["participants"];
    assert_eq!(collect_field(parts, "name"), ["Sam", "Jo"]);
    assert_eq!(collect_field(parts, "outstandingMinor"), [2500, 1500]);
}

#[actix_web::test]
async fn someone_added_again_reports_a_payment_under_the_earlier_confirmed_version() {
    let app = TestApp::start().await;
    let mut agreement = app
        .create_agreement(build_loan_content(&["Jo", "Sam"], 5000))
        .await;
    agreement.confirm(&app, 0).await;
    agreement.confirm(&app, 1).await;
    agreement.remove_participant(0).await;
    agreement.add_participant("Jo").await;
    let jo = agreement.confirm(&app, 1).await;

    let view = agreement.pay(&jo, 1, 1000).await.expect_json();

    let own_balance = &view["balance"]["participants"][0];
    assert_eq!(own_balance["participantId"], view["viewerParticipantId"]);
    assert_eq!(own_balance["claimedMinor"], 1000);
}

#[actix_web::test]
async fn open_claim_locks_the_currency_and_the_payer() {
    let app = TestApp::start().await;
    let agreement = app
        .create_agreement(build_loan_content(&["Jo"], 5000))
        .await;
    agreement
        .pay(&agreement.confirm(&app, 0).await, 0, 2000)
        .await
        .expect_status(200);

    for overrides in [
        json!({ "currency": "EUR" }),
        json!({ "payer": "author" }),
        json!({ "amountMinor": null }),
    ] {
        agreement
            .try_revise(overrides)
            .await
            .expect_problem(409, "payment_terms_locked");
    }
}

#[actix_web::test]
async fn pending_currency_change_cannot_be_confirmed_over_a_later_payment() {
    let app = TestApp::start().await;
    let mut agreement = app
        .create_agreement(build_loan_content(&["Jo"], 5000))
        .await;
    let jo = agreement.confirm(&app, 0).await;
    agreement.revise(json!({ "currency": "EUR" })).await;
    agreement.pay(&jo, 0, 2000).await.expect_status(200);

    agreement
        .respond(&jo, 0, "confirm")
        .await
        .expect_problem(409, "payment_terms_locked");
}

#[actix_web::test]
async fn borrower_who_is_the_author_cannot_lower_the_balance_by_revising() {
    let app = TestApp::start().await;
    let (mut agreement, jo) = create_loan_owed_by_author(&app).await;

    agreement.revise(json!({ "amountMinor": 100 })).await;

    assert_eq!(agreement.read_as(&jo).await["outstandingMinor"], 50_000);
}

#[actix_web::test]
async fn borrower_who_is_the_author_cannot_replace_the_lender() {
    let app = TestApp::start().await;
    let (agreement, _) = create_loan_owed_by_author(&app).await;

    let response = agreement
        .try_revise(json!({ "participants": [build_participant("Accomplice")] }))
        .await;

    response.expect_problem(409, "payee_required");
}

#[actix_web::test]
async fn borrower_who_is_the_author_cannot_mark_paid() {
    let app = TestApp::start().await;
    let (agreement, _) = create_loan_owed_by_author(&app).await;

    agreement
        .author
        .post(&agreement.build_path("/mark-paid"), build_mutation())
        .await
        .expect_problem(403, "forbidden");
}

#[actix_web::test]
async fn lower_amount_sets_the_balance_once_the_lender_confirms() {
    let app = TestApp::start().await;
    let (mut agreement, _) = create_loan_owed_by_author(&app).await;
    agreement.revise(json!({ "amountMinor": 100 })).await;

    agreement.confirm(&app, 0).await;

    assert_eq!(agreement.read().await["outstandingMinor"], 100);
}

#[actix_web::test]
async fn agreement_has_at_most_500_payments() {
    let app = TestApp::start().await;
    let agreement = app
        .create_agreement(build_loan_content(&["Jo"], 5000))
        .await;
    agreement
        .pay(&agreement.author, 0, 1)
        .await
        .expect_status(200);
    // Going through the API would reload a growing record 500 times.
    app.execute_sql(
        "WITH RECURSIVE counter (number) AS (SELECT 1 UNION ALL SELECT number + 1 FROM counter WHERE number < 498)
         INSERT INTO payments
         SELECT agreement_id, randomblob(16), participant_id, participant_name, amount_minor,
                currency, payer, status, created_at, updated_at
         FROM payments, counter",
    )
    .await;

    agreement
        .pay(&agreement.author, 0, 1)
        .await
        .expect_status(200);
    agreement
        .pay(&agreement.author, 0, 1)
        .await
        .expect_problem(422, "payment_limit_reached");
}
