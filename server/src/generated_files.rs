//! Keeps the generated files current. With `UPDATE_GENERATED` set, these tests rewrite them.

use std::path::Path;
use std::{env, fs};

use crate::constants::build_constants;
use crate::openapi::build_document;

#[track_caller]
fn assert_file_is_current(file_name: &str, json: String) {
    let path = Path::new(env!("CARGO_MANIFEST_DIR")).join(file_name);
    let expected = json + "\n";
    if env::var_os("UPDATE_GENERATED").is_some() {
        fs::write(&path, &expected).unwrap();
    }
    assert!(
        fs::read_to_string(path).is_ok_and(|actual| actual == expected),
        "{file_name} is stale: run `UPDATE_GENERATED=1 cargo test --lib` in server/"
    );
}

#[test]
fn constants_file_is_current() {
    assert_file_is_current("constants.json", format!("{:#}", build_constants()));
}

#[test]
fn openapi_file_is_current() {
    assert_file_is_current("openapi.json", build_document().to_pretty_json().unwrap());
}
