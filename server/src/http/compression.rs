//! Compresses the pages that would otherwise exceed their budget of 25 KB.

use std::io::Write;

use actix_web::HttpMessage;
use actix_web::body::{BodySize, BoxBody, EitherBody, MessageBody};
use actix_web::dev::{ResponseHead, ServiceRequest, ServiceResponse};
use actix_web::http::header::{self, AcceptEncoding, Encoding, HeaderValue};
use actix_web::middleware::Next;
use flate2::Compression;
use flate2::write::GzEncoder;

/// Compressing a page takes longer than rendering it, so a usual page is left to the reverse proxy.
const MIN_BODY_BYTES: u64 = 24 * 1024;

pub async fn compress_text<Body: MessageBody + 'static>(
    request: ServiceRequest,
    next: Next<Body>,
) -> actix_web::Result<ServiceResponse<EitherBody<Body>>> {
    let mut response = next.call(request).await?;
    let is_large = matches!(response.response().body().size(), BodySize::Sized(size) if size >= MIN_BODY_BYTES);
    let content_type = response.headers().get(header::CONTENT_TYPE);
    if !is_large || !content_type.is_some_and(|value| value.as_bytes().starts_with(b"text/")) {
        return Ok(response.map_into_left_body());
    }

    response
        .headers_mut()
        .append(header::VARY, HeaderValue::from_static("accept-encoding"));
    let encoding = response
        .request()
        .get_header::<AcceptEncoding>()
        .and_then(|accepted| accepted.negotiate([Encoding::gzip(), Encoding::identity()].iter()));
    if encoding != Some(Encoding::gzip()) {
        return Ok(response.map_into_left_body());
    }
    Ok(response.map_body(compress_body))
}

fn compress_body<Body: MessageBody>(head: &mut ResponseHead, body: Body) -> EitherBody<Body> {
    let bytes = match body.try_into_bytes() {
        Ok(bytes) => bytes,
        Err(stream) => return EitherBody::left(stream),
    };
    let mut encoder = GzEncoder::new(Vec::new(), Compression::fast());
    let compressed = encoder.write_all(&bytes).and_then(|()| encoder.finish());
    head.headers
        .insert(header::CONTENT_ENCODING, HeaderValue::from_static("gzip"));
    EitherBody::right(BoxBody::new(
        compressed.expect("writing to a Vec cannot fail"),
    ))
}

#[cfg(test)]
mod tests {
    use std::io::read_to_string;

    use actix_web::middleware::from_fn;
    use actix_web::test::{TestRequest, call_service, init_service, read_body};
    use actix_web::{App, HttpResponse, web};
    use flate2::read::GzDecoder;

    use super::*;

    const LARGE_SIZE: usize = MIN_BODY_BYTES as usize;

    /// Also asserts that the body decodes to what the handler sent.
    async fn is_compressed(content_type: &'static str, size: usize, accept_encoding: &str) -> bool {
        let handler = move || async move {
            HttpResponse::Ok()
                .content_type(content_type)
                .body("a".repeat(size))
        };
        let app = App::new()
            .default_service(web::to(handler))
            .wrap(from_fn(compress_text));
        let request = TestRequest::get().insert_header((header::ACCEPT_ENCODING, accept_encoding));
        let response = call_service(&init_service(app).await, request.to_request()).await;

        let is_gzip = response.headers().contains_key(header::CONTENT_ENCODING);
        let body = &read_body(response).await[..];
        let text = if is_gzip {
            read_to_string(GzDecoder::new(body))
        } else {
            read_to_string(body)
        };
        assert_eq!(text.unwrap(), "a".repeat(size));
        is_gzip
    }

    #[actix_web::test]
    async fn page_is_compressed_from_the_minimum_size() {
        assert!(is_compressed("text/html", LARGE_SIZE, "gzip, deflate, br").await);
        assert!(!is_compressed("text/html", LARGE_SIZE - 1, "gzip, deflate, br").await);
    }

    #[actix_web::test]
    async fn other_content_types_are_not_compressed() {
        assert!(!is_compressed("application/pdf", LARGE_SIZE, "gzip").await);
    }

    #[actix_web::test]
    async fn client_that_does_not_accept_gzip_gets_none() {
        assert!(!is_compressed("text/html", LARGE_SIZE, "br, gzip;q=0").await);
    }
}
