use super::model::PDF_CONTENT_TYPE;

/// How many leading bytes `detect_content_type` needs.
pub const SIGNATURE_LENGTH: usize = 32;

/// Each accepted content type with its extensions, the usual one first.
const FILE_TYPES: [(&str, &[&str]); 4] = [
    ("image/jpeg", &["jpg", "jpeg"]),
    ("image/png", &["png"]),
    ("image/webp", &["webp"]),
    (PDF_CONTENT_TYPE, &["pdf"]),
];

/// Returns `None` for content of a type that is not accepted.
pub fn detect_content_type(signature: &[u8]) -> Option<&'static str> {
    let detected_type = infer::get(signature)?.mime_type();
    get_extensions(detected_type).map(|_| detected_type)
}

/// Appends the extension of `content_type` where `file_name` has another, since the extension
/// decides which program opens a saved file.
pub fn ensure_extension(file_name: &str, content_type: &str) -> String {
    let extension = file_name
        .rsplit_once('.')
        .map(|(_, extension)| extension.to_lowercase());
    match get_extensions(content_type) {
        Some(expected) if !expected.contains(&extension.unwrap_or_default().as_str()) => {
            format!("{file_name}.{}", expected[0])
        }
        _ => file_name.to_owned(),
    }
}

fn get_extensions(content_type: &str) -> Option<&'static [&'static str]> {
    FILE_TYPES
        .into_iter()
        .find_map(|(name, extensions)| (name == content_type).then_some(extensions))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn matching_extension_is_kept() {
        assert_eq!(ensure_extension("IMG_1.JPEG", "image/jpeg"), "IMG_1.JPEG");
    }

    #[test]
    fn misleading_extension_is_followed_by_the_real_one() {
        assert_eq!(
            ensure_extension("quote.html", PDF_CONTENT_TYPE),
            "quote.html.pdf"
        );
    }
}
