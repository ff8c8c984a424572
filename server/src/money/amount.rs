use super::Currency;
use crate::error::FieldErrorCode;
use crate::limits::MAX_AMOUNT_MAJOR;

const DECIMAL_SEPARATORS: [char; 2] = ['.', ','];
const GROUP_SEPARATORS: [char; 8] = ['.', ',', ' ', '\u{a0}', '\u{2009}', '\u{202f}', '\'', '’'];
const MINUS_SIGNS: [char; 3] = ['-', '−', '–'];
const COMMON_SYMBOLS: [char; 4] = ['$', '€', '£', '¥'];

pub fn validate_amount(amount_minor: i64, currency: Currency) -> Result<(), FieldErrorCode> {
    match amount_minor {
        ..0 => Err(FieldErrorCode::AmountNegative),
        0 => Err(FieldErrorCode::AmountZero),
        _ if amount_minor > MAX_AMOUNT_MAJOR * currency.minor_units_per_major() => {
            Err(FieldErrorCode::AmountTooLarge)
        }
        _ => Ok(()),
    }
}

/// Reads a typed or pasted amount, with either decimal separator, into validated minor units.
pub fn parse_amount(text: &str, currency: Currency) -> Result<i64, FieldErrorCode> {
    if text.trim().is_empty() {
        return Err(FieldErrorCode::Required);
    }
    let signed_number = strip_currency(text, currency);
    let number = signed_number.trim_start_matches(MINUS_SIGNS).trim_start();
    let (integer, fraction) = split_fraction(number, currency);
    let integer = remove_grouping(integer).ok_or(FieldErrorCode::Invalid)?;
    if !is_digits(fraction) || (integer.is_empty() && fraction.is_empty()) {
        return Err(FieldErrorCode::Invalid);
    }
    if number != signed_number {
        return Err(FieldErrorCode::AmountNegative);
    }

    let fraction = fraction.trim_end_matches('0');
    let width = currency.exponent() as usize;
    if fraction.len() > width {
        return Err(FieldErrorCode::AmountTooPrecise);
    }
    // Only digits remain, so overflow is the only way for this to fail.
    let amount_minor = format!("0{integer}{fraction:0<width$}")
        .parse()
        .map_err(|_| FieldErrorCode::AmountTooLarge)?;
    validate_amount(amount_minor, currency)?;
    Ok(amount_minor)
}

/// Divides `total_minor` into `count` allocations. The first ones take the remainder.
pub fn split_equally(total_minor: i64, count: usize) -> Vec<i64> {
    let count = count as i64;
    (0..count)
        .map(|index| total_minor / count + i64::from(index < total_minor % count))
        .collect()
}

/// Removes the currency's code and symbol from both ends of `text`, keeping a leading minus sign.
fn strip_currency(text: &str, currency: Currency) -> String {
    // A code starts with its country, which also qualifies a dollar sign: US$, MX$.
    let qualified_sign = format!("{}$", &currency.code()[..2]);
    let text = text.trim().to_uppercase().replace(&qualified_sign, "$");
    let unsigned = text.trim_start_matches(MINUS_SIGNS);
    let sign = &text[..text.len() - unsigned.len()];
    let mut number = unsigned;
    for label in [currency.code(), &currency.symbol().to_uppercase()] {
        number = number.strip_prefix(label).unwrap_or(number).trim();
        number = number.strip_suffix(label).unwrap_or(number).trim();
    }
    format!("{sign}{}", number.trim_matches(COMMON_SYMBOLS).trim())
}

/// Splits `number` at its decimal separator, if its last `.` or `,` is one.
fn split_fraction(number: &str, currency: Currency) -> (&str, &str) {
    let Some(index) = number.rfind(DECIMAL_SEPARATORS) else {
        return (number, "");
    };
    let (integer, separator, fraction) = (
        &number[..index],
        &number[index..=index],
        &number[index + 1..],
    );
    // In "1.500" three digits cannot be cents, unless the currency has three decimals.
    let is_single_group = fraction.len() == 3
        && currency.exponent() < 3
        && (1..=3).contains(&integer.len())
        && !integer.starts_with('0');
    if is_single_group || integer.contains(separator) {
        (number, "")
    } else {
        (integer, fraction)
    }
}

/// Returns the digits of `integer`, or `None` if it is not a well-grouped number.
fn remove_grouping(integer: &str) -> Option<String> {
    let groups: Vec<_> = integer.split(GROUP_SEPARATORS).collect();
    let is_well_grouped = match groups.as_slice() {
        // Two-digit inner groups are the Indian convention: 1,00,000.
        [first, inner @ .., last] => {
            (1..=3).contains(&first.len())
                && inner.iter().all(|group| (2..=3).contains(&group.len()))
                && last.len() == 3
        }
        _ => true,
    };
    Some(groups.concat()).filter(|digits| is_well_grouped && is_digits(digits))
}

fn is_digits(text: &str) -> bool {
    text.bytes().all(|byte| byte.is_ascii_digit())
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::sample::select;
    use proptest::test_runner::RngSeed;
    use serde::Deserialize;
    use serde_json::{Value, json};

    use super::*;
    use crate::language::Language;
    use crate::money::{format_amount_with_code, format_plain_amount};

    #[derive(Deserialize)]
    struct AmountCase {
        text: String,
        currency: Currency,
        /// Minor units, or the code of the refusal.
        expected: Value,
    }

    #[test]
    fn amounts_are_read_as_in_the_app() {
        let table = include_str!("../../../test/fixtures/input-rules/amounts.json");
        for case in serde_json::from_str::<Vec<AmountCase>>(table).unwrap() {
            let actual = match parse_amount(&case.text, case.currency) {
                Ok(amount_minor) => json!(amount_minor),
                Err(code) => json!(code),
            };
            assert_eq!(actual, case.expected, "{:?}", case.text);
        }
    }

    #[test]
    fn remainder_goes_to_the_first_allocations() {
        assert_eq!(split_equally(1000, 3), [334, 333, 333]);
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..Default::default() })]

        #[test]
        fn formatted_amount_parses_to_itself(
            currency in select(Currency::iter().collect::<Vec<_>>()),
            language in select(vec![Language::En, Language::Es]),
            amount_minor in prop_oneof![1..2_000_i64, 1..=MAX_AMOUNT_MAJOR],
        ) {
            let formatted = format_amount_with_code(amount_minor, currency, language);
            prop_assert_eq!(parse_amount(&formatted, currency), Ok(amount_minor));
            let plain = format_plain_amount(amount_minor, currency);
            prop_assert_eq!(parse_amount(&plain, currency), Ok(amount_minor));
        }

        #[test]
        fn any_parsed_amount_is_valid(text in "[0-9.,’ $€é−-]{0,12}") {
            let currency = Currency::parse("USD").unwrap();
            if let Ok(amount_minor) = parse_amount(&text, currency) {
                prop_assert_eq!(validate_amount(amount_minor, currency), Ok(()));
            }
        }

        #[test]
        fn split_keeps_the_total_within_one_unit(total in 0..100_000_000_i64, count in 1..=21_usize) {
            let allocations = split_equally(total, count);
            prop_assert_eq!(allocations.iter().sum::<i64>(), total);
            prop_assert!(allocations[0] - allocations[count - 1] <= 1);
        }
    }
}
