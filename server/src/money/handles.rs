use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::PaymentProvider;
use super::handle_formats::canonicalize_handle;
use crate::error::FieldErrorCode;
use crate::validation::{Validator, normalize_line};

/// Where the side that is paid takes payments.
#[derive(Debug, Clone, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Handles {
    #[serde(skip_serializing_if = "Option::is_none")]
    pub venmo: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub paypal: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub mercado_pago: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub zelle: Option<String>,
}

impl Handles {
    /// Removes blank handles and canonicalizes valid ones. An invalid handle is only trimmed,
    /// since a draft may hold it.
    pub fn normalize(&mut self) {
        for (provider, handle) in [
            (PaymentProvider::Venmo, &mut self.venmo),
            (PaymentProvider::Paypal, &mut self.paypal),
            (PaymentProvider::MercadoPago, &mut self.mercado_pago),
            (PaymentProvider::Zelle, &mut self.zelle),
        ] {
            *handle = handle
                .as_deref()
                .map(normalize_line)
                .filter(|text| !text.is_empty())
                .map(|text| canonicalize_handle(provider, &text).unwrap_or(text));
        }
    }

    /// Reports each invalid handle at `{field_prefix}.{provider}`.
    pub fn validate(&self, field_prefix: &str, validator: &mut Validator) {
        for (provider, handle) in self.iter() {
            if canonicalize_handle(provider, handle).is_none() {
                let field = format!("{field_prefix}.{}", provider.key());
                validator.add_error(field, FieldErrorCode::HandleInvalid);
            }
        }
    }

    /// The handles that are filled in, in display order.
    pub fn iter(&self) -> impl Iterator<Item = (PaymentProvider, &str)> {
        [
            (PaymentProvider::Venmo, &self.venmo),
            (PaymentProvider::Paypal, &self.paypal),
            (PaymentProvider::MercadoPago, &self.mercado_pago),
            (PaymentProvider::Zelle, &self.zelle),
        ]
        .into_iter()
        .filter_map(|(provider, handle)| Some((provider, handle.as_deref()?)))
    }
}

#[cfg(test)]
mod tests {
    use serde_json::json;

    use super::*;

    fn build_normalized_handles() -> Handles {
        let typed = json!({ "venmo": " @sam-k ", "paypal": "  ", "mercadoPago": " no! " });
        let mut handles: Handles = serde_json::from_value(typed).unwrap();
        handles.normalize();
        handles
    }

    #[test]
    fn normalizing_drops_blank_handles_and_keeps_invalid_ones() {
        let expected = json!({ "venmo": "sam-k", "mercadoPago": "no!" });
        assert_eq!(json!(build_normalized_handles()), expected);
    }

    #[test]
    fn invalid_handle_is_reported_at_its_field() {
        let mut validator = Validator::default();
        build_normalized_handles().validate("handles", &mut validator);

        let expected = json!([{ "field": "handles.mercadoPago", "code": "handle_invalid" }]);
        assert_eq!(
            json!(validator.finish().unwrap_err().field_errors()),
            expected
        );
    }
}
