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
    /// While false, a request holds the known values and no other optional field.
    pub injects_faults: bool,
    pub random: &'a mut StdRng,
}

impl Generator<'_> {
    pub fn draw_fault(&mut self, probability: f64) -> bool {
        self.injects_faults && self.random.random_bool(probability)
    }

    pub fn generate_field(&mut self, name: &str, schema: &Value) -> Value {
        if self.draw_fault(0.03) {
            return self.choose(&[json!(null), json!([]), json!({}), json!(1.5), json!("text")]);
        }
        match self.known_values[name].as_array().cloned() {
            Some(values) if !self.draw_fault(0.15) => self.choose(&values),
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
            let is_included = if is_required || self.known_values.get(name).is_some() {
                !self.draw_fault(0.05)
            } else {
                self.draw_fault(0.6)
            };
            if is_included {
                object.insert(name.clone(), self.generate_field(name, property));
            }
        }
        if self.draw_fault(0.1) {
            object.insert("undocumentedField".to_owned(), self.generate_string(None));
        }
        object
    }

    fn generate_string(&mut self, format: Option<&str>) -> Value {
        match format {
            Some("uuid") if !self.draw_fault(0.2) => {
                json!(Uuid::from_u128(self.random.random()))
            }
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
                    "e\u{301}\u{200b}\u{feff}\u{10ffff}",
                    "9223372036854775807_00000000000000000000000000000000",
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
