use std::borrow::Cow;
use std::collections::BTreeMap;
use std::fmt;
use std::sync::LazyLock;

use serde::{Deserialize, Deserializer, Serialize, Serializer, de};
use utoipa::ToSchema;

use crate::language::Language;

/// The ISO 4217 code of a circulating currency.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Hash, ToSchema)]
#[schema(value_type = String, example = "USD")]
pub struct Currency(&'static Definition);

#[derive(PartialEq, Eq, PartialOrd, Ord, Hash)]
struct Definition {
    code: &'static str,
    exponent: u32,
    symbol: &'static str,
    english_name: &'static str,
    spanish_name: &'static str,
}

static DEFINITIONS: LazyLock<BTreeMap<&str, Definition>> = LazyLock::new(|| {
    include_str!("currencies.tsv")
        .lines()
        .filter(|line| !line.starts_with('#'))
        .map(|line| parse_definition(line).expect("currencies.tsv holds an invalid row"))
        .map(|definition| (definition.code, definition))
        .collect()
});

fn parse_definition(line: &'static str) -> Option<Definition> {
    let mut columns = line.split('\t');
    let code = columns.next()?;
    Some(Definition {
        code,
        exponent: iso_currency::Currency::from_code(code)?.exponent()?.into(),
        symbol: columns.next()?,
        english_name: columns.next()?,
        spanish_name: columns.next()?,
    })
}

impl Currency {
    /// Looks up an uppercase `code`.
    pub fn parse(code: &str) -> Option<Self> {
        DEFINITIONS.get(code).map(Self)
    }

    /// Every currency, ordered by code.
    pub fn iter() -> impl Iterator<Item = Self> {
        DEFINITIONS.values().map(Self)
    }

    pub fn code(self) -> &'static str {
        self.0.code
    }

    /// The number of decimal digits of the minor unit.
    pub fn exponent(self) -> u32 {
        self.0.exponent
    }

    pub fn minor_units_per_major(self) -> i64 {
        10_i64.pow(self.exponent())
    }

    /// Empty for a currency that is written with its code alone.
    pub fn symbol(self) -> &'static str {
        self.0.symbol
    }

    pub fn name(self, language: Language) -> &'static str {
        match language {
            Language::En => self.0.english_name,
            Language::Es => self.0.spanish_name,
        }
    }
}

impl fmt::Display for Currency {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str(self.code())
    }
}

impl fmt::Debug for Currency {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str(self.code())
    }
}

impl Serialize for Currency {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        serializer.serialize_str(self.code())
    }
}

impl<'de> Deserialize<'de> for Currency {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        let code = Cow::<str>::deserialize(deserializer)?;
        Self::parse(&code).ok_or_else(|| de::Error::custom(format!("unknown currency {code:?}")))
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn exponents_follow_iso_4217() {
        for (code, exponent) in [("USD", 2), ("JPY", 0), ("CLP", 0), ("COP", 2), ("KWD", 3)] {
            assert_eq!(Currency::parse(code).unwrap().exponent(), exponent);
        }
    }

    #[test]
    fn metals_funds_and_withdrawn_currencies_are_unknown() {
        for code in ["XAU", "XXX", "CLF", "HRK", "usd", ""] {
            assert_eq!(Currency::parse(code), None, "{code}");
        }
    }

    #[test]
    fn json_form_is_the_code() {
        let currency: Currency = serde_json::from_str(r#""EUR""#).unwrap();
        assert_eq!(serde_json::to_string(&currency).unwrap(), r#""EUR""#);
    }
}
