use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::Currency;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum PaymentProvider {
    Venmo,
    Paypal,
    MercadoPago,
    Zelle,
}

impl PaymentProvider {
    pub const ALL: [Self; 4] = [Self::Venmo, Self::Paypal, Self::MercadoPago, Self::Zelle];

    /// The provider's value in JSON, which is also its field name in `Handles`.
    pub fn key(self) -> &'static str {
        match self {
            Self::Venmo => "venmo",
            Self::Paypal => "paypal",
            Self::MercadoPago => "mercadoPago",
            Self::Zelle => "zelle",
        }
    }

    pub fn display_name(self) -> &'static str {
        match self {
            Self::Venmo => "Venmo",
            Self::Paypal => "PayPal",
            Self::MercadoPago => "Mercado Pago",
            Self::Zelle => "Zelle",
        }
    }

    pub fn currency_codes(self) -> &'static [&'static str] {
        match self {
            Self::Venmo | Self::Zelle => &["USD"],
            Self::Paypal => &[
                "AUD", "BRL", "CAD", "CHF", "CNY", "CZK", "DKK", "EUR", "GBP", "HKD", "HUF", "ILS",
                "JPY", "MXN", "MYR", "NOK", "NZD", "PHP", "PLN", "SEK", "SGD", "THB", "TWD", "USD",
            ],
            Self::MercadoPago => &["ARS", "BRL", "CLP", "COP", "MXN", "PEN", "UYU"],
        }
    }

    pub fn supports_currency(self, currency: Currency) -> bool {
        self.currency_codes().contains(&currency.code())
    }
}
