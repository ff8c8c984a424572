use base64::Engine;
use base64::engine::general_purpose::STANDARD;
use reqwest::Method;
use serde_json::json;
use sha2::{Digest, Sha256};

use super::*;
use crate::harness::{AUTHOR_EMAIL, send_request};

const MARKUP: &str = r#""'><img src=x onerror=alert(1)>"#;

#[actix_web::test]
async fn markup_in_any_text_stays_text_on_every_page() {
    let app = TestApp::start().await;
    let author = app.sign_in(AUTHOR_EMAIL, MARKUP).await;
    let texts = json!({ "title": MARKUP, "body": MARKUP });
    let content = merge_json(build_loan_content(&[MARKUP, "Jo"], 5000), texts);
    let mut agreement = TestAgreement::create(&author, content).await;
    agreement
        .revise(json!({ "title": format!("{MARKUP} 2"), "body": "</dd><script>" }))
        .await;

    let link = open_link(&app, &agreement).await;
    let form = link
        .reload()
        .await
        .fill("participantId", agreement.get_participant_id(0))
        .fill("name", &format!("{MARKUP}."));
    let refusal = form.fill("email", MARKUP).press("Send me a code").await;
    let code_step = verify_email(&app, refusal.press("Send me a code").await, DIEGO_EMAIL).await;
    let code_step = code_step.fill("declineReason", MARKUP);
    let receipt = code_step.press("Decline as").await;
    let payment_form = receipt
        .reload()
        .await
        .press("I’ve paid")
        .await
        .fill("amount", MARKUP)
        .press("Tell")
        .await;
    agreement.cancel().await.expect_status(200);
    let cancelled_receipt = receipt.reload().await;
    let version = cancelled_receipt.follow("Version 2").await;

    for document in [
        link,
        refusal,
        code_step,
        receipt,
        payment_form,
        cancelled_receipt,
        version,
    ] {
        document.expect_text(MARKUP);
        assert!(
            document.select("img, [onerror], body script").is_empty(),
            "{}",
            document.url
        );
    }
}

#[actix_web::test]
async fn scanner_that_fetches_every_page_changes_nothing() {
    let participants = build_content(&["Diego", "Jo"])["participants"].clone();
    let overrides = json!({ "participants": participants, "dueDate": "2027-09-01" });
    let (app, agreement) = start_with(build_venmo_loan(overrides)).await;
    let diego = app.sign_in_as("Diego").await;
    let receipt = agreement.respond(&diego, 0, "confirm").await.expect_json();
    let view_before = agreement.read().await;
    let query = "?email=jo@example.com&action=confirm&amount=5&status=received";
    let link_urls = [
        "",
        "/code",
        "/receipt",
        "/payment",
        "/payment/code",
        "/forget",
    ]
    .map(|suffix| format!("{}{suffix}{query}", get_share_url(&agreement)));
    let receipt_urls = ["", "/payment", "/versions/1", "/due-date.ics"]
        .map(|suffix| format!("{}{suffix}{query}", receipt["receiptUrl"].as_str().unwrap()));

    for url in link_urls.iter().chain(&receipt_urls) {
        let get_response = app.anonymous.get(url).await;
        let head_response = send_request(app.anonymous.build_request(Method::HEAD, url)).await;
        assert_eq!(head_response.status, get_response.status, "{url}");
    }

    assert_eq!(agreement.read().await, view_before);
    assert_eq!(
        agreement.list_event_types().await,
        ["finalized", "confirmed"]
    );
    assert!(app.mailer.list_emails_to("jo@example.com").is_empty());
}

#[actix_web::test]
async fn link_preview_names_the_author_and_nothing_of_the_terms() {
    let (app, agreement) = start_with(build_venmo_loan(json!({}))).await;

    let link = open_link(&app, &agreement).await;

    assert_eq!(
        link.list_attributes("[property='og:title']", "content"),
        ["Maya Chen asks you to confirm"]
    );
    let head = link.select("head")[0].html();
    for term in ["Car repair", "clutch", "50.00", "Diego"] {
        assert!(!head.contains(term), "{term}");
    }
}

#[actix_web::test]
async fn link_holder_sees_no_email_reason_or_payment() {
    let (app, agreement) = start_with(build_venmo_loan(json!({}))).await;
    let code_step = reach_code_step(&app, &agreement)
        .await
        .fill("declineReason", "Too soon");
    code_step.press("Decline as Diego").await;
    agreement
        .pay(&agreement.author, 0, 1234)
        .await
        .expect_status(200);

    let html = open_link(&app, &agreement).await.response.text();

    for secret in [
        AUTHOR_EMAIL,
        DIEGO_EMAIL,
        "Too soon",
        "12.34",
        "37.66",
        "/r/",
    ] {
        assert!(!html.contains(secret), "{secret}");
    }
}

#[actix_web::test]
async fn cross_site_post_to_any_form_is_refused() {
    let (app, agreement) = start_with(build_venmo_loan(json!({}))).await;
    let receipt_url = confirm_as_diego(&app, &agreement).await.url;
    let link_urls = ["", "/code", "/receipt", "/receipt/code", "/forget"]
        .map(|suffix| format!("{}{suffix}", get_share_url(&agreement)));
    let receipt_urls = ["", "/payment"].map(|suffix| format!("{receipt_url}{suffix}"));
    let site_urls = ["/account/delete", "/account/delete/code", "/verify-record"].map(String::from);

    for url in link_urls.iter().chain(&receipt_urls).chain(&site_urls) {
        for (name, value) in [
            ("sec-fetch-site", "cross-site"),
            ("sec-fetch-site", "same-site"),
            ("origin", "https://other.example"),
            ("origin", "null"),
        ] {
            let browser = Browser::new(&app).with_header(name, value);
            let request = browser
                .client
                .build_request(Method::POST, url)
                .form(&[("email", "jo@example.com")]);

            browser
                .navigate(request)
                .await
                .expect_status(403)
                .expect_text("Nothing was changed.");
        }
    }
    assert!(app.mailer.list_emails_to("jo@example.com").is_empty());
}

#[actix_web::test]
async fn link_opened_from_another_site_is_shown() {
    let (app, agreement) = start_with_diego().await;
    let browser = Browser::new(&app).with_header("sec-fetch-site", "cross-site");

    browser
        .open(get_share_url(&agreement))
        .await
        .expect_status(200);
}

#[actix_web::test]
async fn policy_allows_only_the_inline_styles_and_script_of_the_page() {
    let app = TestApp::start().await;

    let home = Browser::new(&app).open("/").await;

    let [style_hashes, script_hashes] = ["style", "script"].map(|tag| {
        let hashes = home.select(tag).into_iter().map(|element| {
            let digest = Sha256::digest(element.text().collect::<String>());
            format!("'sha256-{}'", STANDARD.encode(digest))
        });
        hashes.collect::<Vec<_>>().join(" ")
    });
    assert_eq!(
        home.response.get_header("content-security-policy"),
        format!(
            "default-src 'none'; style-src {style_hashes}; script-src {script_hashes}; \
             img-src 'self' data:; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
        )
    );
}

#[actix_web::test]
async fn page_is_not_cached_indexed_or_named_to_other_sites() {
    let (app, agreement) = start_with_diego().await;

    let response = open_link(&app, &agreement).await.response;

    assert_eq!(response.get_header("cache-control"), "no-store");
    assert_eq!(response.get_header("referrer-policy"), "same-origin");
    assert_eq!(response.get_header("x-robots-tag"), "noindex");
}

#[actix_web::test]
async fn cookie_is_secure_hidden_from_scripts_and_limited_to_its_link() {
    let public_url = "https://consta.example".parse().unwrap();
    let app = TestApp::start_with_config(|config| config.public_url = public_url).await;
    let agreement = app.create_agreement(build_content(&["Diego"])).await;
    let path = format!("/a/{}", agreement.view["shareToken"].as_str().unwrap());
    let form = [
        ("participantId", agreement.get_participant_id(0)),
        ("name", "Diego"),
        ("email", DIEGO_EMAIL),
    ];

    let response = send_request(app.anonymous.build_request(Method::POST, &path).form(&form)).await;

    let cookie = response.expect_status(303).get_header("set-cookie");
    assert!(
        cookie.contains(&format!("; HttpOnly; SameSite=Lax; Secure; Path={path};")),
        "{cookie}"
    );
}

#[actix_web::test]
async fn receipt_cookie_of_another_agreement_is_ignored() {
    let (app, agreement) = start_with_diego().await;
    let other_agreement = app.create_agreement(build_content(&["Diego"])).await;
    let receipt = other_agreement
        .confirm_with_code(&app, 0, DIEGO_EMAIL)
        .await;
    let cookie = format!(
        "receipt={}; response=%%%",
        receipt["receiptToken"].as_str().unwrap()
    );

    let link = Browser::new(&app)
        .with_header("cookie", &cookie)
        .open(get_share_url(&agreement))
        .await;

    link.expect_text("Send me a code")
        .expect_text("Already responded?");
}

#[actix_web::test]
async fn form_over_the_body_limit_gets_an_error_page() {
    let (app, agreement) = start_with_diego().await;

    let link = open_link(&app, &agreement)
        .await
        .fill("name", &"a".repeat(128 * 1024));

    link.press("Send me a code")
        .await
        .expect_status(413)
        .expect_text("That was too much text.");
}
