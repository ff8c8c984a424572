mod contents;
mod outbox;
mod reminders;
mod unsubscribe;

use consta_server::email::Email;

use crate::harness::TestApp;

const ANA_EMAIL: &str = "ana@example.com";
const JO_EMAIL: &str = "jo@example.com";

async fn list_subjects(app: &TestApp, recipient: &str) -> Vec<String> {
    app.flush_outbox().await;
    app.mailer
        .list_emails_to(recipient)
        .into_iter()
        .map(|email| email.subject)
        .collect()
}

async fn get_last_email(app: &TestApp, recipient: &str) -> Email {
    app.flush_outbox().await;
    app.mailer.list_emails_to(recipient).pop().unwrap()
}

/// Asserts that both the text and the HTML of `email` hold each of `phrases`.
#[track_caller]
fn assert_contains(email: &Email, phrases: &[&str]) {
    let html = scraper::Html::parse_document(&email.html);
    let links = scraper::Selector::parse("a").unwrap();
    let urls = html.select(&links).filter_map(|link| link.attr("href"));
    let html_text: String = html.root_element().text().chain(urls).collect();
    for phrase in phrases {
        assert!(
            email.text.contains(phrase),
            "no {phrase:?} in {}",
            email.text
        );
        assert!(
            html_text.contains(phrase),
            "no {phrase:?} in {}",
            email.html
        );
    }
}
