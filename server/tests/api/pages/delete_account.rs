use super::*;

async fn reach_deletion_code_step(app: &TestApp) -> Document {
    verify_email(
        app,
        Browser::new(app).open("/account/delete").await,
        DIEGO_EMAIL,
    )
    .await
}

#[actix_web::test]
async fn link_responder_deletes_their_account_and_the_author_keeps_the_record() {
    let (app, agreement) = start_with_diego().await;
    agreement.confirm(&app, 0).await;
    let code_step = reach_deletion_code_step(&app).await;
    code_step.expect_text("What stays");

    code_step
        .press("Delete my account")
        .await
        .expect_text("Your account is deleted");

    let participant = &agreement.read().await["participants"][0];
    assert_eq!(participant["status"], "confirmed");
    assert_eq!(participant["verifiedEmail"], Value::Null);
}

#[actix_web::test]
async fn account_stays_after_a_post_without_the_button() {
    let app = TestApp::start().await;
    let diego = app.sign_in_as("Diego").await;
    let code_step = reach_deletion_code_step(&app).await;

    code_step
        .submit(code_step.select("#verificationCode")[0])
        .await;

    diego.get("/me").await.expect_status(200);
}

#[actix_web::test]
async fn account_stays_after_a_wrong_code() {
    let app = TestApp::start().await;
    let diego = app.sign_in_as("Diego").await;
    let code_step = type_wrong_code(&app, reach_deletion_code_step(&app).await);

    code_step
        .press("Delete my account")
        .await
        .expect_status(422);

    diego.get("/me").await.expect_status(200);
}
