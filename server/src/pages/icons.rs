//! The icons that browsers and link previews fetch from well-known paths.

use actix_web::http::header::CACHE_CONTROL;
use actix_web::{HttpResponse, web};

use super::get_or_head;

const FAVICON: &[u8] = include_bytes!("../../static/favicon.ico");
const TOUCH_ICON: &[u8] = include_bytes!("../../static/apple-touch-icon.png");

pub fn configure(config: &mut web::ServiceConfig) {
    for (path, content_type, content) in [
        ("/favicon.ico", "image/x-icon", FAVICON),
        ("/apple-touch-icon.png", "image/png", TOUCH_ICON),
    ] {
        let serve_icon = move || async move {
            HttpResponse::Ok()
                .content_type(content_type)
                .insert_header((CACHE_CONTROL, "public, max-age=86400"))
                .body(content)
        };
        config.service(web::resource(path).route(get_or_head().to(serve_icon)));
    }
}
