use super::*;

fn open_spanish_browser(app: &TestApp) -> Browser {
    Browser::new(app).with_header("accept-language", "es-MX,es;q=0.9,en;q=0.8")
}

#[actix_web::test]
async fn spanish_browser_gets_page_code_and_receipt_in_spanish_from_an_english_author() {
    let (app, agreement) = start_with_diego().await;
    let link = open_spanish_browser(&app)
        .open(get_share_url(&agreement))
        .await;
    assert_eq!(link.list_attributes("html", "lang"), ["es"]);

    let code_step = link
        .fill("email", DIEGO_EMAIL)
        .press("Enviarme un código")
        .await;
    assert!(
        app.mailer.list_emails_to(DIEGO_EMAIL)[0]
            .subject
            .contains("código")
    );
    let code_step = code_step.fill("verificationCode", &app.mailer.get_last_code(DIEGO_EMAIL));

    code_step
        .press("Confirmar como Diego")
        .await
        .expect_text("Confirmaste el 10 ene 2027");
}

#[actix_web::test]
async fn unsupported_browser_language_gets_english() {
    let (app, agreement) = start_with_diego().await;
    let browser = Browser::new(&app).with_header("accept-language", "fr-FR");

    browser
        .open(get_share_url(&agreement))
        .await
        .expect_text("asks you to confirm");
}

#[actix_web::test]
async fn switch_overrides_the_browser_on_later_pages() {
    let (app, agreement) = start_with_diego().await;
    let link = open_spanish_browser(&app)
        .open(get_share_url(&agreement))
        .await;

    let link = link.follow("English").await;

    verify_email(&app, link, DIEGO_EMAIL)
        .await
        .expect_text("Confirm as Diego");
}

#[actix_web::test]
async fn switch_keeps_the_step_and_its_query() {
    let (app, agreement) = start_with(build_venmo_loan(json!({}))).await;
    let payment_form = confirm_as_diego(&app, &agreement)
        .await
        .fill("amount", "20")
        .press("I’ve paid")
        .await;

    let payment_form = payment_form.follow("Español").await;

    assert_eq!(
        payment_form
            .expect_text("¿Cuánto pagaste?")
            .get_value("amount"),
        "20.00"
    );
}

#[actix_web::test]
async fn error_page_follows_the_browser_language() {
    let app = TestApp::start().await;

    open_spanish_browser(&app)
        .open("/a/unknown")
        .await
        .expect_text("Este enlace ya no funciona");
}
