use serde_json::{Value, json};

use crate::harness::{TestApp, TestResponse};

async fn patch_new_profile(update: Value) -> TestResponse {
    let app = TestApp::start().await;
    app.sign_in("ana@example.com", "Ana")
        .await
        .patch("/me", update)
        .await
}

#[actix_web::test]
async fn update_changes_only_the_given_fields() {
    let app = TestApp::start().await;
    let client = app.sign_in("ana@example.com", "Ana").await;
    let mut expected = client.get("/me").await.expect_json();

    client
        .patch("/me", json!({ "timeZone": "America/Lima" }))
        .await
        .expect_status(200);
    client
        .patch("/me", json!({ "remindersEnabled": false }))
        .await
        .expect_status(200);

    expected["timeZone"] = json!("America/Lima");
    expected["remindersEnabled"] = json!(false);
    assert_eq!(client.get("/me").await.expect_json(), expected);
}

#[actix_web::test]
async fn display_name_is_one_line_in_any_script() {
    let user = patch_new_profile(json!({ "displayName": " 張偉\nNúñez 🤝 " }))
        .await
        .expect_json();

    assert_eq!(user["displayName"], "張偉 Núñez 🤝");
}

#[actix_web::test]
async fn display_name_holds_one_to_eighty_code_points() {
    let patch_name = |name: String| patch_new_profile(json!({ "displayName": name }));

    patch_name("🤝".repeat(80)).await.expect_status(200);
    patch_name("🤝".repeat(81))
        .await
        .expect_field_error("displayName", "too_long");
    patch_name(" ".to_owned())
        .await
        .expect_field_error("displayName", "required");
}

#[actix_web::test]
async fn chosen_language_overrides_the_device_language() {
    let update = json!({ "language": "es", "resolvedLanguage": "en" });

    assert_eq!(
        patch_new_profile(update).await.expect_json()["resolvedLanguage"],
        "es"
    );
}

#[actix_web::test]
async fn system_language_follows_the_device() {
    let update = json!({ "language": "system", "resolvedLanguage": "es" });

    assert_eq!(
        patch_new_profile(update).await.expect_json()["resolvedLanguage"],
        "es"
    );
}

#[actix_web::test]
async fn unknown_time_zone_is_refused() {
    let response = patch_new_profile(json!({ "timeZone": "Mars/Olympus" })).await;

    response.expect_field_error("timeZone", "invalid");
}

#[actix_web::test]
async fn default_handles_are_normalized() {
    let update = json!({ "defaultHandles": { "venmo": "@sam-k", "paypal": " " } });

    let user = patch_new_profile(update).await.expect_json();

    assert_eq!(user["defaultHandles"], json!({ "venmo": "sam-k" }));
}

#[actix_web::test]
async fn invalid_default_handle_is_refused() {
    let response = patch_new_profile(json!({ "defaultHandles": { "venmo": "no!" } })).await;

    response.expect_field_error("defaultHandles.venmo", "handle_invalid");
}
