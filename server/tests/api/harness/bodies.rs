//! Builds request bodies, and picks fields from answers.

use serde_json::{Value, json};
use uuid::Uuid;

/// Complete content without an amount.
pub fn build_content(participant_names: &[&str]) -> Value {
    let participants: Vec<Value> = participant_names
        .iter()
        .map(|name| build_participant(name))
        .collect();
    json!({
        "title": "Car repair loan",
        "body": "The money for the new clutch is paid back by February 1.",
        "participants": participants,
    })
}

/// Complete content in which the participants owe the author `amount_minor` US cents.
pub fn build_loan_content(participant_names: &[&str], amount_minor: i64) -> Value {
    merge_json(
        build_content(participant_names),
        json!({ "amountMinor": amount_minor, "currency": "USD" }),
    )
}

pub fn build_participant(name: &str) -> Value {
    json!({ "id": Uuid::new_v4(), "name": name })
}

/// Returns `base` with the top-level fields of `overrides`.
pub fn merge_json(mut base: Value, overrides: Value) -> Value {
    let Value::Object(overrides) = overrides else {
        panic!("overrides is not an object")
    };
    base.as_object_mut().unwrap().extend(overrides);
    base
}

/// Returns `field` of each object in the array `items`.
pub fn collect_field(items: &Value, field: &str) -> Vec<Value> {
    items
        .as_array()
        .unwrap()
        .iter()
        .map(|item| item[field].clone())
        .collect()
}

pub fn build_mutation() -> Value {
    json!({ "mutationId": Uuid::new_v4() })
}

pub fn build_save_request(content: Value, lock_version: i64) -> Value {
    merge_json(
        content,
        json!({ "lockVersion": lock_version, "mutationId": Uuid::new_v4() }),
    )
}
