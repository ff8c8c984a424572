use serde_json::json;

use super::*;

const VENMO_URL: &str = "https://venmo.com/maya-chen?txn=pay";

fn list_pay_links(document: &Document) -> Vec<&str> {
    document.list_attributes(".pay-buttons a", "href")
}

#[actix_web::test]
async fn link_shows_one_pay_button_per_handle_with_the_amount() {
    let (app, agreement) = start_with(build_venmo_loan(json!({}))).await;

    let link = open_link(&app, &agreement).await;

    assert_eq!(link.select(".pay-buttons > *").len(), 1);
    assert_eq!(
        list_pay_links(&link),
        [format!("{VENMO_URL}&amount=50.00&note=Consta")]
    );
}

#[actix_web::test]
async fn zelle_is_copied_and_explained() {
    let (app, agreement) = start_with(build_venmo_loan(
        json!({ "handles": { "zelle": "pay@example.com" } }),
    ))
    .await;

    let link = open_link(&app, &agreement).await;

    assert_eq!(
        link.list_attributes(".pay-buttons button", "data-copy"),
        ["pay@example.com"]
    );
    link.expect_text("Zelle: pay@example.com · Send it from your bank’s app.");
}

#[actix_web::test]
async fn visitor_of_a_group_gets_pay_buttons_without_an_amount() {
    let participants = build_content(&["Ana", "Jo"])["participants"].clone();
    let (app, agreement) =
        start_with(build_venmo_loan(json!({ "participants": participants }))).await;

    let link = open_link(&app, &agreement).await;

    assert_eq!(list_pay_links(&link), [format!("{VENMO_URL}&note=Consta")]);
    assert_eq!(link.list_texts(".facts > div"), ["Ana$25.00", "Jo$25.00"]);
}

#[actix_web::test]
async fn side_that_is_paid_sees_its_handle_and_no_pay_button() {
    let (app, agreement) = start_with(build_venmo_loan(json!({ "payer": "author" }))).await;

    let link = open_link(&app, &agreement).await;

    link.expect_text("Maya Chen pays you $50.00")
        .expect_text("maya-chen");
    assert!(link.select("#pay").is_empty());
}

#[actix_web::test]
async fn edited_amount_is_shown_back_and_carried_by_the_pay_buttons() {
    let (app, agreement) = start_with(build_venmo_loan(json!({}))).await;

    let link = open_link(&app, &agreement)
        .await
        .fill("amount", "15,38")
        .press("Use this amount")
        .await;

    assert_eq!(link.get_value("amount"), "15.38");
    assert_eq!(
        list_pay_links(&link),
        [format!("{VENMO_URL}&amount=15.38&note=Consta")]
    );
}

#[actix_web::test]
async fn pay_link_with_an_edited_amount_redirects_to_the_provider() {
    let (app, agreement) = start_with(build_venmo_loan(json!({}))).await;

    let response = app
        .anonymous
        .get(&format!(
            "{}?amount=20&provider=venmo",
            get_share_url(&agreement)
        ))
        .await;

    assert_eq!(
        response.expect_status(303).get_header("location"),
        format!("{VENMO_URL}&amount=20.00&note=Consta")
    );
}

#[actix_web::test]
async fn pay_link_with_an_invalid_amount_shows_the_reason_instead() {
    let (app, agreement) = start_with(build_venmo_loan(json!({}))).await;

    for (amount, reason) in [
        ("0", "Enter an amount above zero."),
        ("1000000.01", "The amount can be one million at most."),
        ("1.2345", "That’s too many decimals for this currency."),
        ("ten", "Enter an amount, like 25 or 25.50."),
    ] {
        let url = format!(
            "{}?amount={amount}&provider=venmo",
            get_share_url(&agreement)
        );
        let link = Browser::new(&app).open(&url).await;

        assert_eq!(link.list_texts("#amount-error"), [reason]);
        assert_eq!(link.get_value("amount"), amount);
    }
}
