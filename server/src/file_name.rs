//! File names that come from users, in storage, headers and archives.

use actix_web::http::header::{
    Charset, ContentDisposition, DispositionParam, DispositionType, ExtendedValue,
};

use crate::validation::normalize_line;

const DEFAULT_FILE_NAME: &str = "file";
/// Leaves room for a prefix and an extension within the 255 bytes that file systems allow.
const MAX_FILE_NAME_BYTES: usize = 200;
const MAX_EXTENSION_BYTES: usize = 8;

/// Returns `text` as one line that can name no other directory and cannot disguise its extension.
pub fn sanitize_file_name(text: &str) -> String {
    let mut name = text.replace(['/', '\\'], " ");
    name.retain(
        |character| !matches!(character, '\u{202a}'..='\u{202e}' | '\u{2066}'..='\u{2069}'),
    );
    let name = normalize_line(&name);
    let name = name.trim_matches(['.', ' ']);
    if name.is_empty() {
        return DEFAULT_FILE_NAME.to_owned();
    }
    let extension_index = name
        .rfind('.')
        .filter(|index| name.len() - index <= MAX_EXTENSION_BYTES);
    let (stem, extension) = name.split_at(extension_index.unwrap_or(name.len()));
    let stem_length = stem.floor_char_boundary(MAX_FILE_NAME_BYTES - extension.len());
    format!("{}{extension}", &stem[..stem_length])
}

/// Names a download in UTF-8, with an ASCII form for clients that ignore RFC 8187.
pub fn build_content_disposition(
    disposition: DispositionType,
    file_name: &str,
) -> ContentDisposition {
    let is_plain =
        |character: char| character.is_ascii_alphanumeric() || " -.()".contains(character);
    ContentDisposition {
        disposition,
        parameters: vec![
            DispositionParam::Filename(file_name.replace(|character| !is_plain(character), "_")),
            DispositionParam::FilenameExt(ExtendedValue {
                charset: Charset::Ext("UTF-8".to_owned()),
                language_tag: None,
                value: file_name.into(),
            }),
        ],
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    #[test]
    fn accents_and_emoji_are_kept() {
        assert_eq!(sanitize_file_name("Préstamo 🏠.pdf"), "Préstamo 🏠.pdf");
    }

    #[test]
    fn directories_and_control_characters_are_removed() {
        assert_eq!(sanitize_file_name("../..\\a\r\nb\u{202e}.pdf"), "a b.pdf");
    }

    #[test]
    fn long_name_keeps_its_extension() {
        let name = sanitize_file_name(&format!("{}.pdf", "é".repeat(300)));
        assert_eq!(name, format!("{}.pdf", "é".repeat(98)));
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..Default::default() })]

        #[test]
        fn any_text_becomes_one_short_path_component(text in "[./\\\\ \n\0aé🏠]{0,150}") {
            let name = sanitize_file_name(&text);
            prop_assert!((1..=MAX_FILE_NAME_BYTES).contains(&name.len()));
            prop_assert!(!name.contains(['/', '\\', '\n', '\0']) && !name.starts_with('.'));
        }
    }
}
