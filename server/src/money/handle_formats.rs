//! The forms that each provider's handle may take, and the canonical text of each.

use std::ops::RangeInclusive;

use email_address::{EmailAddress, Options};
use url::Url;

use super::PaymentProvider;
use crate::limits::MAX_HANDLE_LENGTH;

pub const CVU_LENGTH: usize = 22;
pub const CLABE_LENGTH: usize = 18;

const MERCADO_PAGO_LINK_HOSTS: [&str; 8] = [
    "mpago.la",
    "link.mercadopago.cl",
    "link.mercadopago.com.ar",
    "link.mercadopago.com.br",
    "link.mercadopago.com.co",
    "link.mercadopago.com.mx",
    "link.mercadopago.com.pe",
    "link.mercadopago.com.uy",
];

/// Returns the canonical form of the trimmed `text`, or `None` if `provider` has no such handle.
pub fn canonicalize_handle(provider: PaymentProvider, text: &str) -> Option<String> {
    match provider {
        PaymentProvider::Venmo => parse_venmo_username(text),
        PaymentProvider::Paypal => parse_paypal_name(text).or_else(|| parse_email(text)),
        PaymentProvider::MercadoPago => parse_mercado_pago_link(text)
            .or_else(|| parse_account_number(text))
            .or_else(|| parse_name(text, 6..=20, &['.', '-'])),
        PaymentProvider::Zelle => parse_email(text).or_else(|| parse_us_phone(text)),
    }
    .filter(|handle| handle.chars().count() <= MAX_HANDLE_LENGTH)
}

fn parse_venmo_username(text: &str) -> Option<String> {
    let url = parse_url(text);
    let username = match url.as_ref().map(split_url) {
        Some(("venmo.com" | "account.venmo.com", segments)) => match segments[..] {
            ["u", username] | [username] => username,
            _ => return None,
        },
        _ => text,
    };
    parse_name(username.trim_start_matches('@'), 5..=30, &['-', '_'])
}

fn parse_paypal_name(text: &str) -> Option<String> {
    let url = parse_url(text);
    let name = match url.as_ref().map(split_url) {
        Some((host, segments)) => match (host, &segments[..]) {
            ("paypal.me", [name, ..]) | ("paypal.com", ["paypalme", name, ..]) => name,
            _ => return None,
        },
        None => text,
    };
    parse_name(name.trim_start_matches('@'), 1..=20, &[])
}

fn parse_mercado_pago_link(text: &str) -> Option<String> {
    let mut url = parse_url(text)?;
    url.set_scheme("https").ok()?;
    let is_valid = MERCADO_PAGO_LINK_HOSTS.contains(&url.host_str()?) && url.path() != "/";
    is_valid.then(|| url.into())
}

/// Reads a CVU or a CLABE.
fn parse_account_number(text: &str) -> Option<String> {
    extract_digits(text, &[' ']).filter(|digits| [CVU_LENGTH, CLABE_LENGTH].contains(&digits.len()))
}

fn parse_us_phone(text: &str) -> Option<String> {
    let national_text = text.strip_prefix("+1").unwrap_or(text);
    let digits = extract_digits(national_text, &[' ', '-', '.', '(', ')'])?;
    let number = digits.strip_prefix('1').unwrap_or(&digits);
    let is_valid = number.len() == 10 && !number.starts_with(['0', '1']);
    is_valid.then(|| format!("{}-{}-{}", &number[..3], &number[3..6], &number[6..]))
}

fn parse_email(text: &str) -> Option<String> {
    let options = Options::default()
        .with_required_tld()
        .without_display_text()
        .without_domain_literal();
    EmailAddress::parse_with_options(text, options).ok()?;
    (!text.contains(['"', '/'])).then(|| text.to_lowercase())
}

fn parse_name(text: &str, lengths: RangeInclusive<usize>, punctuation: &[char]) -> Option<String> {
    let is_valid = lengths.contains(&text.len())
        && text
            .chars()
            .all(|character| character.is_ascii_alphanumeric() || punctuation.contains(&character));
    is_valid.then(|| text.to_owned())
}

fn extract_digits(text: &str, separators: &[char]) -> Option<String> {
    Some(text.replace(separators, ""))
        .filter(|digits| digits.bytes().all(|byte| byte.is_ascii_digit()))
}

/// Reads a pasted web address, with or without its scheme, that has no credentials and no port.
fn parse_url(text: &str) -> Option<Url> {
    if !text.contains('/') || text.contains(char::is_whitespace) {
        return None;
    }
    let url = Url::parse(text)
        .or_else(|_| Url::parse(&format!("https://{text}")))
        .ok()?;
    let is_plain = matches!(url.scheme(), "http" | "https")
        && url.username().is_empty()
        && url.password().is_none()
        && url.port().is_none();
    is_plain.then_some(url)
}

/// Returns the host without `www.`, and the non-empty path segments.
fn split_url(url: &Url) -> (&str, Vec<&str>) {
    let host = url.host_str().unwrap_or_default();
    let segments = url.path().split('/').filter(|segment| !segment.is_empty());
    (host.trim_start_matches("www."), segments.collect())
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::sample::select;
    use proptest::test_runner::RngSeed;
    use serde::Deserialize;

    use super::*;
    use crate::validation::normalize_line;

    #[derive(Deserialize)]
    struct HandleCase {
        provider: PaymentProvider,
        text: String,
        expected: Option<String>,
    }

    #[test]
    fn handles_are_read_as_in_the_app() {
        let table = include_str!("../../../test/fixtures/input-rules/handles.json");
        for case in serde_json::from_str::<Vec<HandleCase>>(table).unwrap() {
            let handle = canonicalize_handle(case.provider, &normalize_line(&case.text));
            assert_eq!(handle, case.expected, "{:?}", case.text);
        }
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..Default::default() })]

        #[test]
        fn canonical_form_is_stable(
            provider in select(PaymentProvider::ALL.to_vec()),
            text in "(@|venmo.com/u/|paypal.me/|mpago.la/|\\+1)?([a-zñA-Z0-9._/-]{1,12}(@a.co)?|[0-9]{10})",
        ) {
            if let Some(handle) = canonicalize_handle(provider, &text) {
                prop_assert_eq!(canonicalize_handle(provider, &handle), Some(handle));
            }
        }
    }
}
