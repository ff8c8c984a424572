//! The files of `static/`, which are compiled into the binary.

use std::sync::LazyLock;

use actix_web::http::header::CACHE_CONTROL;
use actix_web::{HttpResponse, web};
use sha2::{Digest, Sha256};

use super::get_or_head;

const STYLESHEET: &str = concat!(
    include_str!("../../static/base.css"),
    include_str!("../../static/layout.css"),
    include_str!("../../static/controls.css"),
    include_str!("../../static/record.css"),
);
const SCRIPT: &str = include_str!("../../static/pages.js");
const FAVICON: &[u8] = include_bytes!("../../static/favicon.ico");
const TOUCH_ICON: &[u8] = include_bytes!("../../static/apple-touch-icon.png");

const CACHE_FOREVER: &str = "public, max-age=31536000, immutable";
const CACHE_FOR_A_DAY: &str = "public, max-age=86400";

/// Pages put this in the URLs of the stylesheet and the script, which can then be cached forever.
pub fn get_version() -> &'static str {
    static VERSION: LazyLock<String> = LazyLock::new(|| {
        let digest = Sha256::new().chain_update(STYLESHEET).chain_update(SCRIPT);
        hex::encode(&digest.finalize()[..6])
    });
    &VERSION
}

pub fn configure(config: &mut web::ServiceConfig) {
    for (path, content_type, cache_control, content) in [
        (
            "/static/pages.css",
            "text/css; charset=utf-8",
            CACHE_FOREVER,
            STYLESHEET.as_bytes(),
        ),
        (
            "/static/pages.js",
            "text/javascript; charset=utf-8",
            CACHE_FOREVER,
            SCRIPT.as_bytes(),
        ),
        ("/favicon.ico", "image/x-icon", CACHE_FOR_A_DAY, FAVICON),
        (
            "/apple-touch-icon.png",
            "image/png",
            CACHE_FOR_A_DAY,
            TOUCH_ICON,
        ),
    ] {
        let serve_asset = move || async move {
            HttpResponse::Ok()
                .content_type(content_type)
                .insert_header((CACHE_CONTROL, cache_control))
                .body(content)
        };
        config.service(web::resource(path).route(get_or_head().to(serve_asset)));
    }
}
