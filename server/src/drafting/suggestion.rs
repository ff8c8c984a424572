use std::collections::HashSet;

use anyhow::ensure;
use serde::Serialize;
use serde_json::Value;
use utoipa::ToSchema;

use super::DraftingAnswer;
use crate::limits::{MAX_BODY_LENGTH, MAX_NAME_LENGTH, MAX_PARTICIPANT_COUNT, MAX_TITLE_LENGTH};
use crate::money::{Currency, parse_amount, validate_amount};
use crate::validation::{normalize_line, normalize_paragraphs};

/// Speaker labels that the app puts on recognized lines, which are not names.
const SPEAKER_LABELS: [&str; 4] = ["me", "them", "yo", "otra persona"];

/// Content that the Editor can open with: every field is within the limits of a draft.
#[derive(Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DraftSuggestion {
    pub title: String,
    pub body: String,
    pub amount_minor: Option<i64>,
    pub currency: Option<Currency>,
    pub participant_names: Vec<String>,
}

impl DraftSuggestion {
    /// Fails if the body is empty or too long, since cutting terms short would change them.
    pub fn from_answer(answer: DraftingAnswer) -> anyhow::Result<Self> {
        let body = normalize_paragraphs(&answer.body);
        let body_length = body.chars().count();
        ensure!(
            (1..=MAX_BODY_LENGTH).contains(&body_length),
            "the answer's body has {body_length} code points"
        );
        let currency = answer
            .currency
            .and_then(|code| Currency::parse(&code.trim().to_uppercase()));
        let amount_minor = currency.and_then(|currency| convert_amount(&answer.amount, currency));
        Ok(Self {
            title: truncate_line(&answer.title, MAX_TITLE_LENGTH),
            body,
            amount_minor,
            currency: amount_minor.and(currency),
            participant_names: select_names(&answer.participant_names.unwrap_or_default()),
        })
    }
}

/// Returns `None` unless `amount` is exactly a valid number of minor units.
fn convert_amount(amount: &Value, currency: Currency) -> Option<i64> {
    if let Some(text) = amount.as_str() {
        return parse_amount(text, currency).ok();
    }
    let amount_major = amount.as_f64()?;
    let scale = currency.minor_units_per_major() as f64;
    let amount_minor = (amount_major * scale).round() as i64;
    let is_exact = amount_minor as f64 / scale == amount_major;
    (is_exact && validate_amount(amount_minor, currency).is_ok()).then_some(amount_minor)
}

fn select_names(names: &[String]) -> Vec<String> {
    let mut excluded_names: HashSet<_> = SPEAKER_LABELS.map(str::to_owned).into();
    names
        .iter()
        .map(|name| truncate_line(name, MAX_NAME_LENGTH))
        .filter(|name| !name.is_empty() && excluded_names.insert(name.to_lowercase()))
        .take(MAX_PARTICIPANT_COUNT)
        .collect()
}

fn truncate_line(text: &str, max_length: usize) -> String {
    let line: String = normalize_line(text).chars().take(max_length).collect();
    line.trim_end().to_owned()
}

#[cfg(test)]
mod tests {
    use serde_json::json;

    use super::*;

    fn convert_answer(mut fields: Value) -> anyhow::Result<DraftSuggestion> {
        let object = fields.as_object_mut().unwrap();
        object.entry("title").or_insert(json!("Loan"));
        object.entry("body").or_insert(json!("I lend Diego money."));
        DraftSuggestion::from_answer(serde_json::from_value(fields).unwrap())
    }

    #[test]
    fn amount_becomes_minor_units() {
        for (amount, currency, expected) in [
            (json!(19.99), "USD", 1999),
            (json!(1500), "jpy", 1500),
            (json!("1.659,84"), "EUR", 165_984),
        ] {
            let suggestion = convert_answer(json!({ "amount": amount, "currency": currency }));
            assert_eq!(suggestion.unwrap().amount_minor, Some(expected));
        }
    }

    #[test]
    fn amount_that_cannot_be_represented_is_dropped_with_its_currency() {
        for (amount, currency) in [
            (json!(10.5), json!("JPY")),
            (json!(1.125), json!("USD")),
            (json!(0), json!("USD")),
            (json!(-5), json!("USD")),
            (json!(1e300), json!("USD")),
            (json!("a lot"), json!("USD")),
            (json!([5]), json!("USD")),
            (json!(5), json!("BTC")),
            (json!(5), json!(null)),
        ] {
            let suggestion =
                convert_answer(json!({ "amount": amount, "currency": currency })).unwrap();
            assert_eq!(
                (suggestion.amount_minor, suggestion.currency),
                (None, None),
                "{amount}"
            );
        }
    }

    #[test]
    fn title_becomes_one_line_within_the_limit() {
        let suggestion = convert_answer(json!({ "title": format!("a\n{}", "é".repeat(200)) }));
        assert_eq!(suggestion.unwrap().title, format!("a {}", "é".repeat(118)));
    }

    #[test]
    fn blank_repeated_and_placeholder_names_are_dropped() {
        let suggestion =
            convert_answer(json!({ "participantNames": [" Ana\n", "", "ana", "Me", "Jo"] }));
        assert_eq!(suggestion.unwrap().participant_names, ["Ana", "Jo"]);
    }

    #[test]
    fn names_stop_at_the_participant_limit() {
        let names: Vec<_> = (0..30).map(|index| format!("Person {index}")).collect();
        let suggestion = convert_answer(json!({ "participantNames": names })).unwrap();
        assert_eq!(suggestion.participant_names.len(), MAX_PARTICIPANT_COUNT);
    }

    #[test]
    fn empty_or_overlong_body_is_a_failure() {
        assert!(convert_answer(json!({ "body": " " })).is_err());
        assert!(convert_answer(json!({ "body": "a".repeat(MAX_BODY_LENGTH + 1) })).is_err());
    }
}
