use serde_json::json;

use crate::harness::*;

/// Ana, whose phone number the author typed, has declined and reported a payment. Jo has confirmed.
async fn create_agreement_with_private_data(app: &TestApp) -> (TestAgreement, Client) {
    let mut content = build_loan_content(&["Ana", "Jo"], 5000);
    content["participants"][0]["contact"] = json!("555 010 0199");
    let agreement = app.create_agreement(content).await;
    let ana = app.sign_in_as("Ana").await;
    let decline = merge_json(
        agreement.build_response(0, "decline"),
        json!({ "declineReason": "Too much" }),
    );
    ana.post(&agreement.build_link_path("/response"), decline)
        .await
        .expect_status(200);
    agreement.pay(&ana, 0, 1234).await.expect_status(200);
    let jo = agreement.confirm(app, 1).await;
    (agreement, jo)
}

#[actix_web::test]
async fn link_holder_sees_no_contacts_emails_reasons_or_payments() {
    let app = TestApp::start().await;
    let (agreement, _) = create_agreement_with_private_data(&app).await;

    let response = app.anonymous.get(&agreement.build_link_path("")).await;

    for private_text in [
        "555 010",
        "ana@example.com",
        AUTHOR_EMAIL,
        "Too much",
        ":1234",
    ] {
        assert!(
            !response.text().contains(private_text),
            "the answer contains {private_text}"
        );
    }
    assert_eq!(
        collect_field(&response.expect_json()["participants"], "status"),
        ["declined", "confirmed"]
    );
}

#[actix_web::test]
async fn link_holder_sees_a_masked_email() {
    let app = TestApp::start().await;
    let (agreement, _) = create_agreement_with_private_data(&app).await;

    let view = app
        .anonymous
        .get(&agreement.build_link_path(""))
        .await
        .expect_json();

    assert_eq!(view["participants"][0]["emailHint"], "a•••@example.com");
}

#[actix_web::test]
async fn participant_sees_verified_emails_but_no_contacts() {
    let app = TestApp::start().await;
    let (agreement, jo) = create_agreement_with_private_data(&app).await;

    let ana = &agreement.read_as(&jo).await["participants"][0];

    assert_eq!(
        (&ana["verifiedEmail"], &ana["contact"]),
        (&json!("ana@example.com"), &json!(null))
    );
}

#[actix_web::test]
async fn removed_participant_keeps_their_version_and_nothing_later() {
    let app = TestApp::start().await;
    let (mut agreement, jo) = create_agreement_with_private_data(&app).await;
    agreement.remove_participant(1).await;

    agreement.revise(json!({ "title": "Confidential" })).await;

    let view = agreement.read_as(&jo).await;
    assert_eq!(
        (&view["version"], &view["viewerRemoved"], &view["shareUrl"]),
        (&json!(1), &json!(true), &json!(null))
    );
    jo.get(&agreement.build_path("/versions/2"))
        .await
        .expect_status(404);
    for path in [
        agreement.build_path(""),
        "/agreements?scope=shared".to_owned(),
        "/activity".to_owned(),
    ] {
        assert!(
            !jo.get(&path)
                .await
                .expect_status(200)
                .text()
                .contains("Confidential"),
            "{path}"
        );
    }
}

#[actix_web::test]
async fn participant_added_later_cannot_read_earlier_versions() {
    let app = TestApp::start().await;
    let mut agreement = app.create_agreement(build_content(&["Jo"])).await;
    agreement.add_participant("Sam").await;

    let sam = agreement.confirm(&app, 1).await;

    sam.get(&agreement.build_path("/versions/1"))
        .await
        .expect_status(404);
}

#[actix_web::test]
async fn replacement_link_does_not_reveal_earlier_terms() {
    let app = TestApp::start().await;
    let (mut agreement, _) = create_agreement_with_private_data(&app).await;

    agreement.remove_participant(1).await;

    assert_eq!(
        app.anonymous
            .get(&agreement.build_link_path(""))
            .await
            .expect_json()["differences"],
        json!(null)
    );
}

#[actix_web::test]
async fn removed_participant_gets_no_hint_of_who_took_a_slot_later() {
    let app = TestApp::start().await;
    let mut agreement = app.create_agreement(build_content(&["Jo", "Sam"])).await;
    let jo = agreement.confirm(&app, 0).await;
    agreement.remove_participant(0).await;

    agreement.confirm(&app, 0).await;

    let sam = &agreement.read_as(&jo).await["participants"][1];
    assert_eq!(
        (&sam["verifiedEmail"], &sam["emailHint"]),
        (&json!(null), &json!(null))
    );
}
