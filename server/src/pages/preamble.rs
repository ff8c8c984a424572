//! The start of every page, up to its title. It holds the stylesheet and the script, so that a page
//! paints after one round trip.

use std::sync::LazyLock;

use actix_web::http::header::HeaderValue;
use askama::Template;
use base64::Engine;
use base64::engine::general_purpose::STANDARD;
use sha2::{Digest, Sha256};

use crate::http::PrecompressedPrefix;
use crate::i18n::translate;
use crate::language::Language;

const STYLESHEET: &str = concat!(
    include_str!("../../static/base.css"),
    include_str!("../../static/layout.css"),
    include_str!("../../static/buttons.css"),
    include_str!("../../static/fields.css"),
    include_str!("../../static/record.css"),
    include_str!("../../static/payments.css"),
);
const SCRIPT: &str = include_str!("../../static/pages.js");

/// Allows no other inline style or script. `data:` is for the favicon, which then costs no request.
pub static CONTENT_SECURITY_POLICY: LazyLock<HeaderValue> = LazyLock::new(|| {
    let [style_hash, script_hash] =
        [STYLESHEET, SCRIPT].map(|source| STANDARD.encode(Sha256::digest(source)));
    let policy = format!(
        "default-src 'none'; style-src 'sha256-{style_hash}'; script-src 'sha256-{script_hash}'; \
         img-src 'self' data:; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    );
    // Cloning a static value touches no reference count, which all workers would contend for.
    HeaderValue::from_static(policy.leak())
});

#[derive(Template)]
#[template(path = "pages/preamble.html")]
struct Preamble {
    language: Language,
    description: String,
}

pub fn get_preamble(language: Language) -> &'static PrecompressedPrefix {
    static ENGLISH: LazyLock<PrecompressedPrefix> = LazyLock::new(|| build_preamble(Language::En));
    static SPANISH: LazyLock<PrecompressedPrefix> = LazyLock::new(|| build_preamble(Language::Es));
    match language {
        Language::En => &ENGLISH,
        Language::Es => &SPANISH,
    }
}

fn build_preamble(language: Language) -> PrecompressedPrefix {
    let preamble = Preamble {
        language,
        description: translate(language, "page-description", &[]),
    };
    PrecompressedPrefix::new(preamble.to_string())
}
