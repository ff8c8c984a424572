//! Shows an error as a page, where a browser would otherwise get problem details.

use actix_web::HttpMessage;
use actix_web::dev::ServiceResponse;
use actix_web::http::header::ACCEPT;
use actix_web::middleware::{ErrorHandlerResponse, ErrorHandlers};
use askama::Template;

use super::Page;
use super::page::PageMarker;
use crate::error::{Error, ErrorCode};

#[derive(Template)]
#[template(path = "pages/error.html")]
struct ErrorPage<'a> {
    page: &'a Page,
    icon: &'static str,
    title_key: &'static str,
    text_key: &'static str,
}

pub fn render_error_pages<Body: 'static>() -> ErrorHandlers<Body> {
    ErrorHandlers::new().default_handler(render_error_page)
}

fn render_error_page<Body>(
    response: ServiceResponse<Body>,
) -> actix_web::Result<ErrorHandlerResponse<Body>> {
    let error = response.response().error();
    let code = error.and_then(|error| error.as_error()).map(Error::code);
    let Some(code) = code.filter(|_| expects_html(&response)) else {
        return Ok(ErrorHandlerResponse::Response(
            response.map_into_left_body(),
        ));
    };

    let page = &Page::new(response.request());
    let (icon, title_key, text_key) = describe_error(code);
    let template = ErrorPage {
        page,
        icon,
        title_key,
        text_key,
    };
    let (page_head, page_body) = page.render(&template)?.into_parts();
    // The response is edited and not replaced, because the request log reads its error.
    let response = response.map_body(|head, _| {
        for (name, value) in page_head.headers() {
            head.headers.insert(name.clone(), value.clone());
        }
        page_body
    });
    Ok(ErrorHandlerResponse::Response(
        response.map_into_right_body(),
    ))
}

fn expects_html<Body>(response: &ServiceResponse<Body>) -> bool {
    let request = response.request();
    let accept = request.headers().get(ACCEPT);
    request.extensions().contains::<PageMarker>()
        || accept.is_some_and(|accept| accept.as_bytes().starts_with(b"text/html"))
}

/// Returns the icon, and the keys of the title and the text.
fn describe_error(code: ErrorCode) -> (&'static str, &'static str, &'static str) {
    match code {
        ErrorCode::LinkNotFound => ("link", "page-dead-link-title", "page-dead-link-text"),
        ErrorCode::NotFound => ("search", "page-not-found-title", "page-not-found-text"),
        ErrorCode::BodyTooLarge => ("alert", "page-refused-title", "page-too-large-text"),
        ErrorCode::RateLimited => ("clock", "page-refused-title", "page-busy-text"),
        _ if code.http_status().is_client_error() => {
            ("alert", "page-refused-title", "page-refused-text")
        }
        _ => ("alert", "page-failed-title", "page-failed-text"),
    }
}
