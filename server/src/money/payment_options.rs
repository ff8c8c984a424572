use serde::Serialize;
use utoipa::ToSchema;

use super::handle_formats::{CLABE_LENGTH, CVU_LENGTH, canonicalize_handle};
use super::{Currency, Handles, PaymentProvider, format_plain_amount};

/// Venmo payments are public by default, so the note holds neither the title nor the link.
const VENMO_NOTE: &str = "Consta";
const PAYPAL_SEND_URL: &str = "https://www.paypal.com/myaccount/transfer/homepage/pay";
const PAYPAL_WHOLE_UNIT_CURRENCIES: [&str; 3] = ["HUF", "JPY", "TWD"];
const ZELLE_BANK_FINDER_URL: &str = "https://www.zellepay.com/get-started";

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum PaymentAction {
    /// The button opens `appUrl` where there is one and it works, and otherwise `webUrl`.
    Open,
    /// No link pays this handle. The button copies it, and `webUrl` is the provider's site.
    Copy,
}

/// One pay button.
#[derive(Debug, Clone, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PaymentOption {
    pub provider: PaymentProvider,
    pub handle: String,
    pub action: PaymentAction,
    pub web_url: String,
    pub app_url: Option<String>,
    /// Whether the URLs carry the amount. Otherwise the payer enters it.
    pub is_amount_filled: bool,
    pub is_currency_supported: bool,
}

/// Builds one option per valid handle. `amount_minor` is `None` while the payer is unknown.
pub fn build_payment_options(
    handles: &Handles,
    amount_minor: Option<i64>,
    currency: Currency,
) -> Vec<PaymentOption> {
    handles
        .iter()
        .filter_map(|(provider, handle)| {
            let handle = canonicalize_handle(provider, handle)?;
            Some(build_option(provider, handle, amount_minor, currency))
        })
        .collect()
}

/// A canonical `handle` that enters a URL here holds only unreserved characters.
fn build_option(
    provider: PaymentProvider,
    handle: String,
    amount_minor: Option<i64>,
    currency: Currency,
) -> PaymentOption {
    let is_currency_supported = provider.supports_currency(currency);
    // A provider would read an amount in an unsupported currency as dollars.
    let amount_minor = amount_minor.filter(|amount| *amount > 0 && is_currency_supported);
    let mut app_url = None;
    let mut is_amount_filled = false;

    let (action, web_url) = match provider {
        PaymentProvider::Venmo => {
            let amount = amount_minor
                .map(|amount| format!("&amount={}", format_plain_amount(amount, currency)));
            is_amount_filled = amount.is_some();
            let details = format!("{}&note={VENMO_NOTE}", amount.unwrap_or_default());
            app_url = Some(format!(
                "venmo://paycharge?txn=pay&recipients={handle}{details}"
            ));
            (
                PaymentAction::Open,
                format!("https://venmo.com/{handle}?txn=pay{details}"),
            )
        }
        PaymentProvider::Paypal if handle.contains('@') => {
            (PaymentAction::Copy, PAYPAL_SEND_URL.to_owned())
        }
        PaymentProvider::Paypal => {
            let path = amount_minor.and_then(|amount| format_paypal_path(amount, currency));
            is_amount_filled = path.is_some();
            let path = path.unwrap_or_default();
            (
                PaymentAction::Open,
                format!("https://paypal.me/{handle}{path}"),
            )
        }
        PaymentProvider::MercadoPago if handle.starts_with("https://") => {
            (PaymentAction::Open, handle.clone())
        }
        PaymentProvider::MercadoPago => {
            let domain = select_mercado_pago_domain(&handle, currency);
            (
                PaymentAction::Copy,
                format!("https://www.mercadopago.{domain}/"),
            )
        }
        PaymentProvider::Zelle => (PaymentAction::Copy, ZELLE_BANK_FINDER_URL.to_owned()),
    };
    PaymentOption {
        provider,
        handle,
        action,
        web_url,
        app_url,
        is_amount_filled,
        is_currency_supported,
    }
}

/// Returns `None` for an amount with decimals that PayPal does not take, instead of rounding it.
fn format_paypal_path(amount_minor: i64, currency: Currency) -> Option<String> {
    if !PAYPAL_WHOLE_UNIT_CURRENCIES.contains(&currency.code()) {
        return Some(format!(
            "/{}{currency}",
            format_plain_amount(amount_minor, currency)
        ));
    }
    let divisor = currency.minor_units_per_major();
    (amount_minor % divisor == 0).then(|| format!("/{}{currency}", amount_minor / divisor))
}

fn select_mercado_pago_domain(handle: &str, currency: Currency) -> &'static str {
    let is_number = handle.bytes().all(|byte| byte.is_ascii_digit());
    match currency.code() {
        _ if is_number && handle.len() == CVU_LENGTH => "com.ar",
        _ if is_number && handle.len() == CLABE_LENGTH => "com.mx",
        "ARS" => "com.ar",
        "BRL" => "com.br",
        "CLP" => "cl",
        "COP" => "com.co",
        "MXN" => "com.mx",
        "PEN" => "com.pe",
        "UYU" => "com.uy",
        _ => "com",
    }
}

#[cfg(test)]
mod tests {
    use serde_json::json;

    use super::*;

    fn build_only_option(
        key: &str,
        handle: &str,
        amount: Option<i64>,
        code: &str,
    ) -> PaymentOption {
        let handles = serde_json::from_value(json!({ key: handle })).unwrap();
        let options = build_payment_options(&handles, amount, Currency::parse(code).unwrap());
        let [option] = options.try_into().unwrap();
        option
    }

    #[test]
    fn venmo_opens_its_app_or_site_with_the_amount() {
        let expected = json!({
            "provider": "venmo",
            "handle": "sam-k",
            "action": "open",
            "webUrl": "https://venmo.com/sam-k?txn=pay&amount=50.00&note=Consta",
            "appUrl": "venmo://paycharge?txn=pay&recipients=sam-k&amount=50.00&note=Consta",
            "isAmountFilled": true,
            "isCurrencySupported": true,
        });
        assert_eq!(
            json!(build_only_option("venmo", "sam-k", Some(5000), "USD")),
            expected
        );
    }

    #[test]
    fn venmo_leaves_out_an_amount_that_is_unknown_settled_or_not_in_dollars() {
        for (amount, code) in [(None, "USD"), (Some(0), "USD"), (Some(5000), "MXN")] {
            let option = build_only_option("venmo", "sam-k", amount, code);
            assert_eq!(
                option.web_url,
                "https://venmo.com/sam-k?txn=pay&note=Consta"
            );
            assert!(!option.is_amount_filled);
        }
    }

    #[test]
    fn paypal_link_carries_only_an_amount_that_paypal_takes() {
        for (amount, code, expected_path) in [
            (1250, "EUR", "/12.50EUR"),
            (1250, "JPY", "/1250JPY"),
            (1200, "HUF", "/12HUF"),
            (1250, "HUF", ""),
            (1250, "ARS", ""),
        ] {
            let option = build_only_option("paypal", "samk", Some(amount), code);
            assert_eq!(
                option.web_url,
                format!("https://paypal.me/samk{expected_path}")
            );
            assert_eq!(option.is_amount_filled, !expected_path.is_empty());
        }
    }

    #[test]
    fn mercado_pago_link_opens_as_it_is() {
        let option = build_only_option("mercadoPago", "https://mpago.la/2aBc", Some(100), "ARS");
        assert_eq!(option.action, PaymentAction::Open);
        assert_eq!(option.web_url, "https://mpago.la/2aBc");
    }

    #[test]
    fn handles_that_no_link_pays_are_copied() {
        for (key, handle, expected_url) in [
            ("paypal", "sam@example.com", PAYPAL_SEND_URL),
            (
                "mercadoPago",
                "ana.nunez.mp",
                "https://www.mercadopago.com.ar/",
            ),
            (
                "mercadoPago",
                "032180000118359719",
                "https://www.mercadopago.com.mx/",
            ),
            ("zelle", "415-555-0134", ZELLE_BANK_FINDER_URL),
        ] {
            let option = build_only_option(key, handle, Some(100), "ARS");
            assert_eq!(option.action, PaymentAction::Copy);
            assert_eq!(option.web_url, expected_url);
        }
    }

    #[test]
    fn invalid_handle_gives_no_option() {
        let handles = serde_json::from_value(json!({ "venmo": "sam-k&amount=999" })).unwrap();
        assert_eq!(
            build_payment_options(&handles, None, Currency::parse("USD").unwrap()),
            []
        );
    }
}
