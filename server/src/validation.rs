//! Normalization of typed text, and collection of field errors so that a client gets all at once.

use crate::error::{Error, FieldError, FieldErrorCode, Result};

#[derive(Debug, Default)]
pub struct Validator {
    errors: Vec<FieldError>,
}

impl Validator {
    pub fn add_error(&mut self, field: impl Into<String>, code: FieldErrorCode) {
        self.errors.push(FieldError {
            field: field.into(),
            code,
        });
    }

    pub fn check(&mut self, field: &str, is_valid: bool, code: FieldErrorCode) {
        if !is_valid {
            self.add_error(field, code);
        }
    }

    pub fn check_required(&mut self, field: &str, text: &str) {
        self.check(field, !text.is_empty(), FieldErrorCode::Required);
    }

    pub fn check_length(&mut self, field: &str, text: &str, max_length: usize) {
        let is_valid = text.chars().count() <= max_length;
        self.check(field, is_valid, FieldErrorCode::TooLong);
    }

    pub fn finish(self) -> Result<()> {
        if self.errors.is_empty() {
            Ok(())
        } else {
            Err(Error::Validation(self.errors))
        }
    }
}

/// Trims `text` and replaces each run of whitespace or control characters with one space.
pub fn normalize_line(text: &str) -> String {
    text.split(|character: char| character.is_whitespace() || character.is_control())
        .filter(|word| !word.is_empty())
        .collect::<Vec<_>>()
        .join(" ")
}

/// Trims `text`, converts its line endings to `\n`, and removes control characters other than tabs.
pub fn normalize_paragraphs(text: &str) -> String {
    let mut text = text.replace("\r\n", "\n").replace('\r', "\n");
    text.retain(|character| !character.is_control() || matches!(character, '\n' | '\t'));
    text.trim().to_owned()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn line_break_in_a_line_becomes_one_space() {
        assert_eq!(normalize_line(" Ana\r\n Núñez\0"), "Ana Núñez");
    }

    #[test]
    fn paragraphs_keep_their_line_breaks() {
        assert_eq!(normalize_paragraphs("One\r\n\r\nTwo\0\n"), "One\n\nTwo");
    }
}
