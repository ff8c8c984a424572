use serde_json::{Value, json};

use crate::harness::*;

fn build_venmo_content(participant_names: &[&str]) -> Value {
    merge_json(
        build_loan_content(participant_names, 5000),
        json!({ "handles": { "venmo": "maya-c" } }),
    )
}

async fn read_link(app: &TestApp, agreement: &TestAgreement, query: &str) -> Value {
    app.anonymous
        .get(&agreement.build_link_path(query))
        .await
        .expect_json()
}

#[actix_web::test]
async fn link_offers_one_option_per_handle_with_the_amount() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_venmo_content(&["Jo"])).await;

    let options = &read_link(&app, &agreement, "").await["paymentOptions"];

    assert_eq!(collect_field(options, "provider"), ["venmo"]);
    assert!(
        options[0]["webUrl"]
            .as_str()
            .unwrap()
            .contains("amount=50.00")
    );
}

#[actix_web::test]
async fn unknown_visitor_of_a_group_gets_no_amount() {
    let app = TestApp::start().await;
    let agreement = app
        .create_agreement(build_venmo_content(&["Jo", "Sam"]))
        .await;

    let view = read_link(&app, &agreement, "").await;

    assert!(
        !view["paymentOptions"][0]["webUrl"]
            .as_str()
            .unwrap()
            .contains("amount=")
    );
}

#[actix_web::test]
async fn typed_amount_replaces_the_default() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_venmo_content(&["Jo"])).await;

    let view = read_link(&app, &agreement, "?payingMinor=1250").await;

    assert!(
        view["paymentOptions"][0]["webUrl"]
            .as_str()
            .unwrap()
            .contains("amount=12.50")
    );
}

#[actix_web::test]
async fn participant_starts_at_their_outstanding_allocation() {
    let app = TestApp::start().await;
    let agreement = app
        .create_agreement(build_venmo_content(&["Jo", "Sam"]))
        .await;
    let jo = agreement.confirm(&app, 0).await;

    agreement
        .pay(&agreement.author, 0, 1000)
        .await
        .expect_status(200);

    assert_eq!(agreement.read_as(&jo).await["payingMinor"], 1500);
}

#[actix_web::test]
async fn author_who_is_paid_gets_no_options() {
    let app = TestApp::start().await;
    assert_eq!(
        app.create_agreement(build_venmo_content(&["Jo"]))
            .await
            .view["paymentOptions"],
        json!([])
    );
}

#[actix_web::test]
async fn only_the_author_gets_options_where_the_author_pays() {
    let app = TestApp::start().await;
    let agreement = app
        .create_agreement(merge_json(
            build_venmo_content(&["Jo"]),
            json!({ "payer": "author" }),
        ))
        .await;

    assert_eq!(agreement.view["payingMinor"], 5000);
    assert_eq!(
        read_link(&app, &agreement, "").await["paymentOptions"],
        json!([])
    );
}

#[actix_web::test]
async fn cancelled_agreement_offers_no_options() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_venmo_content(&["Jo"])).await;

    agreement.cancel().await.expect_status(200);

    assert_eq!(
        read_link(&app, &agreement, "").await["paymentOptions"],
        json!([])
    );
}

#[actix_web::test]
async fn deleted_authors_agreement_offers_no_options() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_venmo_content(&["Jo"])).await;
    let jo = agreement.confirm(&app, 0).await;

    agreement.author.delete("/me").await.expect_status(204);

    assert_eq!(agreement.read_as(&jo).await["paymentOptions"], json!([]));
}
