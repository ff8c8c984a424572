//! One log line for each request. It names the route pattern, because paths hold tokens.

use std::time::Instant;

use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::http::header::{HeaderName, HeaderValue};
use actix_web::middleware::Next;
use tracing::Instrument;

use crate::error::Error;

const REQUEST_ID: HeaderName = HeaderName::from_static("x-request-id");

pub async fn log_request(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    let start_time = Instant::now();
    let request_id = format!("{:016x}", rand::random::<u64>());
    let span = tracing::info_span!("request", request_id);
    let mut response = next.call(request).instrument(span).await?;

    let route = response.request().match_pattern();
    let error = response
        .response()
        .error()
        .and_then(|error| error.as_error::<Error>());
    if let Some(Error::Internal(cause)) = error {
        tracing::error!(
            request_id,
            route,
            error = format!("{cause:#}"),
            "request failed"
        );
    }
    tracing::info!(
        request_id,
        method = response.request().method().as_str(),
        route,
        status = response.status().as_u16(),
        error_code = error.map(|error| tracing::field::debug(error.code())),
        duration_us = start_time.elapsed().as_micros() as u64,
        "request completed"
    );
    response
        .headers_mut()
        .insert(REQUEST_ID, HeaderValue::try_from(request_id)?);
    Ok(response)
}
