//! Prepares users' text so that all of it stays legible on the page.

use std::collections::BTreeSet;

use serde::Serialize;

const ZERO_WIDTH_SPACE: char = '\u{200b}';

#[derive(Serialize)]
pub struct Line {
    text: String,
    is_right_to_left: bool,
}

/// Splits `text` at its line breaks. Each line takes the direction of its first letter.
pub fn split_lines(text: &str) -> Vec<Line> {
    text.lines()
        .map(|line| Line {
            text: line.replace('\t', "    "),
            is_right_to_left: matches!(
                line.chars().find(|character| character.is_alphabetic()),
                Some('\u{590}'..='\u{8ff}' | '\u{fb1d}'..='\u{fdff}' | '\u{fe70}'..='\u{feff}')
            ),
        })
        .collect()
}

/// Allows a line break at every space. Unicode forbids one before `!` or after `(`, for example,
/// so a long series of those would leave the page. The template breaks overlong words.
pub fn allow_breaks_at_spaces(text: &str) -> String {
    let mut result = String::with_capacity(text.len());
    let mut characters = text.chars().peekable();
    while let Some(character) = characters.next() {
        if character == ' ' {
            let follows_word =
                result.ends_with(|last: char| last.is_alphanumeric() || ".,:·".contains(last));
            let precedes_word = characters
                .peek()
                .is_none_or(|next| next.is_alphanumeric() || "$·".contains(*next));
            if !(follows_word && precedes_word) {
                result.push(ZERO_WIDTH_SPACE);
            }
        }
        result.push(character);
    }
    result
}

/// Replaces each character for which `is_missing` holds with its code point, as in `[U+5F35]`,
/// and a break opportunity that spares the template from measuring it.
pub fn escape_characters(text: &str, is_missing: impl Fn(char) -> bool) -> String {
    let mut result = String::with_capacity(text.len());
    for character in text.chars() {
        if is_missing(character) {
            result += &format!("[U+{:04X}]{ZERO_WIDTH_SPACE}", u32::from(character));
        } else {
            result.push(character);
        }
    }
    result
}

/// Escapes the non-ASCII characters of each of `clusters` in `text`.
pub fn escape_clusters(text: &str, clusters: &BTreeSet<String>) -> String {
    // In reverse order, a cluster comes before any shorter one that it starts with.
    clusters
        .iter()
        .rev()
        .filter(|cluster| text.contains(*cluster))
        .fold(text.to_owned(), |text, cluster| {
            text.replace(
                cluster,
                &escape_characters(cluster, |character| !character.is_ascii()),
            )
        })
}
