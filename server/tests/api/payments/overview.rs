use serde_json::{Value, json};

use crate::harness::*;

async fn create_confirmed_loan(app: &TestApp, overrides: Value) -> TestAgreement {
    let agreement = app
        .create_agreement(merge_json(build_loan_content(&["Jo"], 5000), overrides))
        .await;
    agreement.confirm(app, 0).await;
    agreement
}

async fn read_overview(app: &TestApp) -> Value {
    app.sign_in_author()
        .await
        .get("/overview")
        .await
        .expect_json()
}

#[actix_web::test]
async fn totals_keep_currencies_and_directions_apart() {
    let app = TestApp::start().await;
    create_confirmed_loan(&app, json!({})).await;
    create_confirmed_loan(&app, json!({ "payer": "author", "amountMinor": 700 })).await;
    create_confirmed_loan(&app, json!({ "currency": "EUR" })).await;

    let expected = json!([
        { "currency": "USD", "receivableMinor": 5000, "payableMinor": 700 },
        { "currency": "EUR", "receivableMinor": 5000, "payableMinor": 0 },
    ]);
    assert_eq!(read_overview(&app).await["totals"], expected);
}

#[actix_web::test]
async fn totals_leave_out_pending_and_cancelled_agreements() {
    let app = TestApp::start().await;
    app.create_agreement(build_loan_content(&["Jo"], 5000))
        .await;
    create_confirmed_loan(&app, json!({}))
        .await
        .cancel()
        .await
        .expect_status(200);

    let overview = read_overview(&app).await;

    assert_eq!(
        (&overview["totals"], &overview["waitingOnOthersCount"]),
        (&json!([]), &json!(1))
    );
}

#[actix_web::test]
async fn participant_owes_only_their_allocation() {
    let app = TestApp::start().await;
    let agreement = app
        .create_agreement(build_loan_content(&["Jo", "Sam"], 5000))
        .await;
    agreement.confirm(&app, 1).await;

    let overview = agreement
        .confirm(&app, 0)
        .await
        .get("/overview")
        .await
        .expect_json();

    assert_eq!(overview["totals"][0]["payableMinor"], 2500);
}

#[actix_web::test]
async fn next_due_is_the_earliest_date_with_something_outstanding() {
    let app = TestApp::start().await;
    let paid = create_confirmed_loan(&app, json!({ "dueDate": "2027-01-15" })).await;
    paid.pay(&paid.author, 0, 5000).await.expect_status(200);
    create_confirmed_loan(&app, json!({ "dueDate": "2027-09-01" })).await;
    create_confirmed_loan(&app, json!({ "dueDate": "2027-02-01" })).await;

    assert_eq!(
        read_overview(&app).await["nextDue"]["dueDate"],
        "2027-02-01"
    );
}

#[actix_web::test]
async fn participant_who_was_removed_and_added_again_still_owes_under_the_confirmed_version() {
    let app = TestApp::start().await;
    let mut agreement = app
        .create_agreement(build_loan_content(&["Jo", "Sam"], 5000))
        .await;
    let jo = agreement.confirm(&app, 0).await;
    agreement.confirm(&app, 1).await;
    agreement.remove_participant(0).await;
    agreement.add_participant("Jo").await;

    agreement.confirm(&app, 1).await;

    let overview = jo.get("/overview").await.expect_json();
    assert_eq!(overview["totals"][0]["payableMinor"], 2500);
}
