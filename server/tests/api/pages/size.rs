use serde_json::json;

use super::*;

async fn is_link_compressed(body_length: usize) -> bool {
    let overrides = json!({
        "body": "a".repeat(body_length),
        "dueDate": "2027-09-01",
        "handles": { "venmo": "maya-chen", "zelle": "maya@example.com" },
    });
    let content = merge_json(build_loan_content(&["Ana", "Jo", "Sam"], 48000), overrides);
    let (app, agreement) = start_with(content).await;
    let browser = Browser::new(&app)
        .with_header("accept-encoding", "gzip, br")
        .with_header("accept-language", "es");

    let link = browser.open(get_share_url(&agreement)).await;

    link.response.headers.contains_key("content-encoding")
}

/// Compression would cut the page's request rate to a fraction.
#[actix_web::test]
async fn usual_page_of_a_group_is_small_enough_to_need_no_compression() {
    assert!(!is_link_compressed(550).await);
}

#[actix_web::test]
async fn page_with_the_longest_terms_is_compressed() {
    assert!(is_link_compressed(5000).await);
}
