//! Random JSON values for OpenAPI schemas, biased toward boundaries.

use rand::RngExt;
use rand::rngs::StdRng;
use rand::seq::IndexedRandom;
use serde_json::{Map, Value, json};
use uuid::Uuid;

use crate::harness::merge_json;

pub struct Generator<'a> {
    pub document: &'a Value,
    /// Valid values by field name, without which few requests would get past the first check.
    pub known_values: Value,
    pub random: &'a mut StdRng,
}

impl Generator<'_> {
    pub fn generate_field(&mut self, name: &str, schema: &Value) -> Value {
        if self.random.random_bool(0.02) {
            return self.choose(&[json!(null), json!([]), json!({}), json!(1.5), json!("text")]);
        }
        match self.known_values[name].as_array().cloned() {
            Some(values) if self.random.random_bool(0.85) => self.choose(&values),
            _ => self.generate_value(schema),
        }
    }

    pub fn generate_value(&mut self, schema: &Value) -> Value {
        if let Some(reference) = schema["$ref"].as_str() {
            return self.generate_value(self.document.pointer(&reference[1..]).unwrap());
        }
        if let Some(values) = schema["enum"].as_array() {
            return self.choose(values);
        }
        if let Some(schemas) = schema["oneOf"].as_array() {
            let schema = self.choose(schemas);
            return self.generate_value(&schema);
        }
        if let Some(schemas) = schema["allOf"].as_array() {
            let parts = schemas.iter().map(|part| self.generate_value(part));
            return parts.reduce(merge_json).unwrap();
        }
        let type_name = match &schema["type"] {
            Value::Array(names) => self.choose(names),
            name => name.clone(),
        };
        match type_name.as_str() {
            Some("object") => Value::Object(self.generate_object(schema)),
            Some("array") => {
                let length = *[0, 1, 1, 1, 2, 21].choose(self.random).unwrap();
                (0..length)
                    .map(|_| self.generate_value(&schema["items"]))
                    .collect()
            }
            Some("string") => self.generate_string(schema["format"].as_str()),
            Some("integer") => {
                json!([0, 1, 2, -1, 2500, 100_000_001, i64::MAX, i64::MIN].choose(self.random))
            }
            Some("boolean") => json!(self.random.random_bool(0.5)),
            _ => Value::Null,
        }
    }

    fn generate_object(&mut self, schema: &Value) -> Map<String, Value> {
        let mut object = Map::new();
        for (name, property) in schema["properties"].as_object().into_iter().flatten() {
            let is_required = schema["required"]
                .as_array()
                .is_some_and(|names| names.contains(&json!(name)));
            if is_required || self.random.random_bool(0.6) {
                object.insert(name.clone(), self.generate_field(name, property));
            }
        }
        object
    }

    fn generate_string(&mut self, format: Option<&str>) -> Value {
        match format {
            Some("uuid") => json!(Uuid::from_u128(self.random.random())),
            Some("date") => self.choose(
                &[
                    "2027-02-01",
                    "0000-01-01",
                    "9999-12-31",
                    "+262142-12-31",
                    "2027-02-30",
                ]
                .map(Value::from),
            ),
            _ => {
                let long_text = "🤝".repeat(300);
                let texts = [
                    "Ana",
                    "",
                    " ",
                    "0",
                    "-1",
                    "a\0\r\nb",
                    "%_\"'<b>*",
                    "\u{202e}محمد 張偉",
                    "a@b.c",
                    &long_text,
                ];
                self.choose(&texts.map(Value::from))
            }
        }
    }

    fn choose(&mut self, values: &[Value]) -> Value {
        values.choose(self.random).unwrap().clone()
    }
}
