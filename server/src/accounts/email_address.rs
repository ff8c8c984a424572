use std::fmt;

use crate::error::{Error, FieldErrorCode, Result};

const MAX_EMAIL_BYTES: usize = 254;

/// A trimmed, lowercase address that SMTP can carry.
#[derive(Clone, PartialEq, Eq, Hash)]
pub struct EmailAddress(lettre::Address);

impl EmailAddress {
    pub fn parse(text: &str) -> Option<Self> {
        let text = text.trim().to_lowercase();
        // Quoted local parts and address literals are valid, and give one mailbox many spellings.
        let has_reserved_character = text.contains(|character: char| {
            character.is_whitespace() || character.is_control() || "\"<>[]".contains(character)
        });
        if has_reserved_character || text.len() > MAX_EMAIL_BYTES {
            return None;
        }
        let address: lettre::Address = text.parse().ok()?;
        let (_, top_level_domain) = address.domain().rsplit_once('.')?;
        top_level_domain
            .starts_with(char::is_alphabetic)
            .then_some(Self(address))
    }

    /// Parses the request field named `field`.
    pub fn parse_field(field: &str, text: &str) -> Result<Self> {
        Self::parse(text).ok_or_else(|| Error::invalid_field(field, FieldErrorCode::EmailInvalid))
    }

    pub fn as_str(&self) -> &str {
        self.0.as_ref()
    }
}

impl From<EmailAddress> for lettre::Address {
    fn from(email: EmailAddress) -> Self {
        email.0
    }
}

impl fmt::Debug for EmailAddress {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str("EmailAddress([REDACTED])")
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn address_is_trimmed_and_lowercased() {
        let email = EmailAddress::parse(" Ana+Rent@Example.com\n").unwrap();

        assert_eq!(email.as_str(), "ana+rent@example.com");
    }

    #[test]
    fn malformed_address_is_refused() {
        for text in [
            "",
            "ana",
            "ana@",
            "@example.com",
            "ana@example",
            "ana@example.com.",
            "ana@192.0.2.1",
            "ana@[192.0.2.1]",
            "\"ana\"@example.com",
            "Ana <ana@example.com>",
            "ana@example.com,jo@example.com",
            "ana@example.com\r\nBcc: jo@example.com",
        ] {
            assert!(EmailAddress::parse(text).is_none(), "{text:?}");
        }
    }

    #[test]
    fn debug_output_omits_the_address() {
        let email = EmailAddress::parse("ana@example.com").unwrap();

        assert!(!format!("{email:?}").contains("ana"));
    }
}
