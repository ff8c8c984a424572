use super::Currency;
use crate::language::Language;

/// Spanish has no single number format, and the server knows no reader's region. The currency
/// stands in for it: these are from regions that write 1.234,50, while the rest write 1,234.50.
const DECIMAL_COMMA_CURRENCIES: [&str; 10] = [
    "ARS", "BOB", "BRL", "CLP", "COP", "CRC", "EUR", "PYG", "UYU", "VES",
];

/// Formats an amount with its symbol, as in `$1,659.84`.
pub fn format_amount(amount_minor: i64, currency: Currency, language: Language) -> String {
    let uses_decimal_comma =
        language == Language::Es && DECIMAL_COMMA_CURRENCIES.contains(&currency.code());
    let (group_separator, decimal_separator) = if uses_decimal_comma {
        ('.', ',')
    } else {
        (',', '.')
    };
    let (integer, fraction) = split_digits(amount_minor, currency);

    let mut text = format!("{}{}", format_sign(amount_minor), currency.symbol());
    if text.ends_with(char::is_alphabetic) {
        text.push('\u{a0}');
    }
    for (index, digit) in integer.char_indices() {
        if index > 0 && (integer.len() - index).is_multiple_of(3) {
            text.push(group_separator);
        }
        text.push(digit);
    }
    if let Some(fraction) = fraction {
        text.push(decimal_separator);
        text.push_str(&fraction);
    }
    text
}

/// Formats an amount as records print it: `$1,659.84 USD`.
pub fn format_amount_with_code(
    amount_minor: i64,
    currency: Currency,
    language: Language,
) -> String {
    let amount = format_amount(amount_minor, currency, language);
    format!("{amount} {currency}")
}

/// Formats an amount for an input or a URL: `1659.84`.
pub fn format_plain_amount(amount_minor: i64, currency: Currency) -> String {
    let sign = format_sign(amount_minor);
    match split_digits(amount_minor, currency) {
        (integer, Some(fraction)) => format!("{sign}{integer}.{fraction}"),
        (integer, None) => format!("{sign}{integer}"),
    }
}

fn format_sign(amount_minor: i64) -> &'static str {
    if amount_minor < 0 { "-" } else { "" }
}

fn split_digits(amount_minor: i64, currency: Currency) -> (String, Option<String>) {
    let divisor = currency.minor_units_per_major();
    let integer = (amount_minor / divisor).unsigned_abs();
    let fraction = (amount_minor % divisor).unsigned_abs();
    let width = currency.exponent() as usize;
    (
        integer.to_string(),
        (width > 0).then(|| format!("{fraction:0width$}")),
    )
}

#[cfg(test)]
mod tests {
    use super::*;

    fn format_with_code(amount_minor: i64, code: &str, language: Language) -> String {
        format_amount_with_code(amount_minor, Currency::parse(code).unwrap(), language)
    }

    #[test]
    fn decimals_follow_the_exponent() {
        assert_eq!(
            format_with_code(165_984, "USD", Language::En),
            "$1,659.84 USD"
        );
        assert_eq!(
            format_with_code(1_000_000, "JPY", Language::En),
            "¥1,000,000 JPY"
        );
        assert_eq!(format_with_code(5, "KWD", Language::En), "0.005 KWD");
    }

    #[test]
    fn spanish_separators_follow_the_region_of_the_currency() {
        assert_eq!(
            format_with_code(123_450, "MXN", Language::Es),
            "$1,234.50 MXN"
        );
        assert_eq!(
            format_with_code(123_450, "ARS", Language::Es),
            "$1.234,50 ARS"
        );
    }

    #[test]
    fn alphabetic_symbol_is_set_apart_from_the_digits() {
        assert_eq!(
            format_with_code(500, "SEK", Language::En),
            "kr\u{a0}5.00 SEK"
        );
    }

    #[test]
    fn negative_amount_keeps_its_sign() {
        assert_eq!(format_with_code(-50, "USD", Language::En), "-$0.50 USD");
    }
}
