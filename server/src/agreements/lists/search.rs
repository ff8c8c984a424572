use unicode_normalization::UnicodeNormalization;
use unicode_normalization::char::is_combining_mark;

/// Joins `texts` in lowercase without accents, the form that queries are matched against.
pub fn build_search_text<'a>(texts: impl IntoIterator<Item = &'a str>) -> String {
    let joined_text = texts.into_iter().collect::<Vec<_>>().join(" ");
    if joined_text.is_ascii() {
        return joined_text.to_ascii_lowercase();
    }
    joined_text
        .nfkd()
        .filter(|character| !is_combining_mark(*character))
        .flat_map(char::to_lowercase)
        .collect()
}

/// Returns the words of `query`, all of which a match contains.
pub fn split_search_words(query: &str) -> Vec<String> {
    build_search_text([query])
        .split_whitespace()
        .map(str::to_owned)
        .collect()
}
