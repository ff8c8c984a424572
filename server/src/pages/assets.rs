//! The styles and the script of `static/`. Pages inline them, and so paint after one round trip.

use std::sync::LazyLock;

use actix_web::http::header::HeaderValue;
use base64::Engine;
use base64::engine::general_purpose::STANDARD;
use sha2::{Digest, Sha256};

pub static COMMON_STYLES: LazyLock<String> = LazyLock::new(|| {
    minify_css(concat!(
        include_str!("../../static/base.css"),
        include_str!("../../static/layout.css"),
        include_str!("../../static/buttons.css"),
        include_str!("../../static/fields.css"),
        include_str!("../../static/record.css"),
        include_str!("../../static/payments.css"),
    ))
});

/// Every page has these but the participant page, whose size matters most.
pub static EXTRA_STYLES: LazyLock<String> =
    LazyLock::new(|| minify_css(include_str!("../../static/extra.css")));

pub static SCRIPT: LazyLock<String> = LazyLock::new(|| {
    let script = minifier::js::minify(include_str!("../../static/pages.js"));
    script.expect("pages.js is valid").to_string()
});

/// Allows no other inline style or script. `data:` is for the favicon, which then costs no request.
pub static CONTENT_SECURITY_POLICY: LazyLock<HeaderValue> = LazyLock::new(|| {
    let [common_styles, extra_styles, script] =
        [&COMMON_STYLES, &EXTRA_STYLES, &SCRIPT].map(|text| {
            format!(
                "'sha256-{}'",
                STANDARD.encode(Sha256::digest(text.as_bytes()))
            )
        });
    let policy = format!(
        "default-src 'none'; style-src {common_styles} {extra_styles}; script-src {script}; \
         img-src 'self' data:; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    );
    HeaderValue::try_from(policy).expect("the policy is ASCII")
});

fn minify_css(source: &str) -> String {
    let styles = minifier::css::minify(source);
    styles.expect("the stylesheets are valid").to_string()
}
