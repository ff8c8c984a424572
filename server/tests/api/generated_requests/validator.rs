//! Checks an answer against what the OpenAPI document says of its operation.

use std::collections::HashMap;

use anyhow::{Context, Result, anyhow, ensure};
use boon::{Compiler, SchemaIndex, Schemas};
use reqwest::header::CONTENT_TYPE;
use serde_json::{Value, json};

use crate::harness::TestResponse;

pub struct ResponseValidator<'a> {
    responses: &'a Value,
    schemas: Schemas,
    /// The schema of each JSON body, by its key in `responses`.
    schema_indexes: HashMap<&'a str, SchemaIndex>,
}

impl<'a> ResponseValidator<'a> {
    pub fn new(document: &Value, operation: &'a Value) -> Self {
        let responses = &operation["responses"];
        let mut compiler = Compiler::new();
        compiler.enable_format_assertions();
        let mut schemas = Schemas::new();
        let mut schema_indexes = HashMap::new();
        for (key, response) in responses.as_object().unwrap() {
            let mut media_types = response["content"].as_object().into_iter().flatten();
            if let Some((_, media_type)) = media_types.find(|(name, _)| name.ends_with("json")) {
                let url = format!("urn:response:{key}");
                let schema = json!({ "allOf": [media_type["schema"]], "components": document["components"] });
                compiler.add_resource(&url, schema).unwrap();
                schema_indexes.insert(key.as_str(), compiler.compile(&url, &mut schemas).unwrap());
            }
        }
        Self {
            responses,
            schemas,
            schema_indexes,
        }
    }

    /// No request may cause a 5XX, although the document describes it.
    pub fn check_response(&self, response: &TestResponse) -> Result<()> {
        let key = match response.status {
            400..500 => "4XX".to_owned(),
            status => status.to_string(),
        };
        let documented = self.responses.get(&key).context("unexpected status")?;
        let Some(content) = documented["content"].as_object() else {
            ensure!(response.body.is_empty(), "undocumented body");
            return Ok(());
        };
        ensure!(
            content.contains_key("*/*")
                || content.contains_key(response.get_header("content-type")),
            "undocumented content type"
        );
        match self.schema_indexes.get(key.as_str()) {
            Some(index) => self
                .schemas
                .validate(&response.json(), *index)
                .map_err(|error| anyhow!("the body does not match its schema: {error:#}")),
            None => Ok(()),
        }
    }
}

#[test]
fn body_that_breaks_its_schema_is_reported() {
    let document = json!(consta_server::openapi::build_document());
    let validator = ResponseValidator::new(&document, &document["paths"]["/people"]["get"]);
    let build_response = |name: Value| TestResponse {
        status: 200,
        headers: [(CONTENT_TYPE, "application/json".parse().unwrap())]
            .into_iter()
            .collect(),
        body: json!({ "items": [{ "name": name }] }).to_string().into(),
    };

    assert!(
        validator
            .check_response(&build_response(json!("Ana")))
            .is_ok()
    );
    assert!(validator.check_response(&build_response(json!(1))).is_err());
}
