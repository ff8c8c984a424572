//! Turns the failures of Actix's extractors into problem details.
//!
//! Their own messages are dropped, because they quote the input and would reach the log.

use actix_web::http::StatusCode;
use actix_web::{HttpResponse, ResponseError, web};

use crate::error::{Error, ErrorCode, Result};
use crate::limits::MAX_REQUEST_BODY_BYTES;

pub fn configure_extractors(config: &mut web::ServiceConfig) {
    config
        .app_data(
            web::JsonConfig::default()
                .limit(MAX_REQUEST_BODY_BYTES)
                .error_handler(|error, _| convert_body_error(&error)),
        )
        .app_data(
            web::FormConfig::default()
                .limit(MAX_REQUEST_BODY_BYTES)
                .error_handler(|error, _| convert_body_error(&error)),
        )
        .app_data(
            web::QueryConfig::default()
                .error_handler(|_, _| Error::from(ErrorCode::ValidationFailed).into()),
        )
        .app_data(
            web::PathConfig::default()
                .error_handler(|_, _| Error::from(ErrorCode::NotFound).into()),
        );
}

pub async fn refuse_unknown_route() -> Result<HttpResponse> {
    Err(ErrorCode::NotFound.into())
}

fn convert_body_error(error: &dyn ResponseError) -> actix_web::Error {
    let code = match error.status_code() {
        StatusCode::PAYLOAD_TOO_LARGE => ErrorCode::BodyTooLarge,
        _ => ErrorCode::ValidationFailed,
    };
    Error::from(code).into()
}
