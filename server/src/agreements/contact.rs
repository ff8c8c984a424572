//! The email address or phone number that an author types for a participant.

use crate::accounts::EmailAddress;
use crate::error::FieldErrorCode;
use crate::limits::MAX_CONTACT_LENGTH;
use crate::validation::normalize_line;

/// Returns the canonical form of an email address, other text trimmed, and `None` for blank text.
pub fn normalize_contact(typed_contact: &str) -> Option<String> {
    let mut contact = normalize_line(typed_contact);
    // Address books wrap a copied phone number in invisible direction marks.
    contact.retain(|character| {
        !matches!(character, '\u{200e}' | '\u{200f}' | '\u{202a}'..='\u{202e}')
    });
    match EmailAddress::parse(&contact) {
        Some(email) => Some(email.as_str().to_owned()),
        None => Some(contact).filter(|contact| !contact.is_empty()),
    }
}

/// Checks a normalized `contact` against the author's email and those of the other slots.
pub fn validate_contact(
    contact: &str,
    author_email: &str,
    taken_emails: &[&str],
) -> Result<(), FieldErrorCode> {
    if contact.chars().count() > MAX_CONTACT_LENGTH {
        Err(FieldErrorCode::TooLong)
    } else if is_phone_number(contact) {
        Ok(())
    } else if EmailAddress::parse(contact).is_none() {
        Err(FieldErrorCode::ContactInvalid)
    } else if contact == author_email {
        Err(FieldErrorCode::ContactIsAuthor)
    } else if taken_emails.contains(&contact) {
        Err(FieldErrorCode::Duplicate)
    } else {
        Ok(())
    }
}

/// Turns `ana@example.com` into `a•••@example.com`.
pub fn mask_email(email: &str) -> Option<String> {
    let (local_part, domain) = email.rsplit_once('@')?;
    Some(format!("{}•••@{domain}", local_part.chars().next()?))
}

fn is_phone_number(text: &str) -> bool {
    let digit_count = text.chars().filter(char::is_ascii_digit).count();
    let is_allowed = |character: char| {
        character.is_ascii_digit() || " +-.()\u{2011}\u{2013}".contains(character)
    };
    (7..=15).contains(&digit_count) && text.chars().all(is_allowed)
}

#[cfg(test)]
mod tests {
    use serde::Deserialize;

    use super::*;

    #[derive(Deserialize)]
    struct ContactCase {
        text: String,
        expected: Option<String>,
    }

    #[test]
    fn contacts_are_read_as_in_the_app() {
        let table = include_str!("../../../test/fixtures/input-rules/contacts.json");
        for case in serde_json::from_str::<Vec<ContactCase>>(table).unwrap() {
            let contact = normalize_contact(&case.text)
                .filter(|contact| validate_contact(contact, "author@example.com", &[]).is_ok());
            assert_eq!(contact, case.expected, "{:?}", case.text);
        }
    }
}
