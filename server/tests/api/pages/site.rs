use serde_json::json;

use super::*;

#[actix_web::test]
async fn unknown_path_is_a_page_for_a_browser_and_a_problem_for_the_app() {
    let app = TestApp::start().await;

    Browser::new(&app)
        .open("/nothing")
        .await
        .expect_status(404)
        .expect_text("There’s nothing here");
    app.anonymous
        .get("/nothing")
        .await
        .expect_problem(404, "not_found");
}

#[actix_web::test]
async fn home_page_leads_to_privacy_and_on_to_deletion() {
    let app = TestApp::start().await;

    let privacy = Browser::new(&app).open("/").await.follow("Privacy").await;

    privacy
        .expect_text("What is stored")
        .follow("Delete your account")
        .await
        .expect_text("Send me a code");
}

#[actix_web::test]
async fn app_link_files_are_not_found_while_unset() {
    let app = TestApp::start().await;

    app.anonymous
        .get("/.well-known/apple-app-site-association")
        .await
        .expect_status(404);
    app.anonymous
        .get("/.well-known/assetlinks.json")
        .await
        .expect_status(404);
}

#[actix_web::test]
async fn app_link_files_name_the_configured_apps() {
    let app = TestApp::start_with_config(|config| {
        config.ios_app_id = Some("ABCDE12345.app.consta".to_owned());
        config.android_certificate_sha256 = Some("AB:CD".to_owned());
    })
    .await;

    let apple = app
        .anonymous
        .get("/.well-known/apple-app-site-association")
        .await
        .expect_json();
    let android = app
        .anonymous
        .get("/.well-known/assetlinks.json")
        .await
        .expect_json();

    assert_eq!(
        apple["applinks"]["details"][0]["appIDs"],
        json!(["ABCDE12345.app.consta"])
    );
    assert_eq!(
        android[0]["target"]["sha256_cert_fingerprints"],
        json!(["AB:CD"])
    );
}
