//! The one error type of the server, and its RFC 9457 representation.

mod codes;

use std::io;
use std::time::Duration;

use actix_web::http::{StatusCode, header};
use actix_web::{HttpResponse, ResponseError};
use serde::Serialize;
use utoipa::ToSchema;

pub use codes::{ErrorCode, FieldErrorCode};

pub type Result<T, E = Error> = std::result::Result<T, E>;

const SQLITE_FULL: &str = "13";

#[derive(Debug, thiserror::Error)]
pub enum Error {
    #[error("request refused: {0:?}")]
    Refused(ErrorCode),
    #[error("request refused for {retry_after_seconds} s: {code:?}")]
    Throttled {
        code: ErrorCode,
        retry_after_seconds: u64,
    },
    #[error("validation failed: {0:?}")]
    Validation(Vec<FieldError>),
    /// The cause is logged and never sent to the client.
    #[error(transparent)]
    Internal(#[from] anyhow::Error),
}

#[derive(Debug, Clone, PartialEq, Eq, Serialize, ToSchema)]
pub struct FieldError {
    /// Dotted path in the request body, such as `participants.0.name`.
    pub field: String,
    pub code: FieldErrorCode,
}

/// RFC 9457 problem details.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Problem {
    title: &'static str,
    status: u16,
    code: ErrorCode,
    #[serde(skip_serializing_if = "Vec::is_empty")]
    errors: Vec<FieldError>,
    #[serde(skip_serializing_if = "Option::is_none")]
    retry_after_seconds: Option<u64>,
}

impl Error {
    pub fn invalid_field(field: impl Into<String>, code: FieldErrorCode) -> Self {
        Self::Validation(vec![FieldError {
            field: field.into(),
            code,
        }])
    }

    /// A refusal that ends after `delay`, which is rounded up to whole seconds.
    pub fn throttled(code: ErrorCode, delay: Duration) -> Self {
        Self::Throttled {
            code,
            retry_after_seconds: delay.as_secs_f64().ceil() as u64,
        }
    }

    pub fn code(&self) -> ErrorCode {
        match self {
            Self::Refused(code) | Self::Throttled { code, .. } => *code,
            Self::Validation(_) => ErrorCode::ValidationFailed,
            Self::Internal(_) => ErrorCode::Internal,
        }
    }

    pub fn field_errors(&self) -> &[FieldError] {
        match self {
            Self::Validation(errors) => errors,
            _ => &[],
        }
    }

    pub fn retry_after_seconds(&self) -> Option<u64> {
        match self {
            Self::Throttled {
                retry_after_seconds,
                ..
            } => Some(*retry_after_seconds),
            _ => None,
        }
    }
}

impl From<ErrorCode> for Error {
    fn from(code: ErrorCode) -> Self {
        Self::Refused(code)
    }
}

impl From<sqlx::Error> for Error {
    fn from(error: sqlx::Error) -> Self {
        if let sqlx::Error::ColumnDecode { index, .. } = &error {
            // The source quotes the stored value, which must not reach the log.
            return Self::Internal(anyhow::anyhow!("failed to decode column {index}"));
        }
        match error.as_database_error().and_then(|cause| cause.code()) {
            Some(code) if code == SQLITE_FULL => ErrorCode::DiskFull.into(),
            _ => Self::Internal(error.into()),
        }
    }
}

impl From<io::Error> for Error {
    fn from(error: io::Error) -> Self {
        match error.kind() {
            io::ErrorKind::StorageFull => ErrorCode::DiskFull.into(),
            _ => Self::Internal(error.into()),
        }
    }
}

impl ResponseError for Error {
    fn status_code(&self) -> StatusCode {
        self.code().http_status()
    }

    fn error_response(&self) -> HttpResponse {
        let status = self.status_code();
        let mut response = HttpResponse::build(status);
        if let Some(seconds) = self.retry_after_seconds() {
            response.insert_header((header::RETRY_AFTER, seconds));
        }
        response
            .content_type("application/problem+json")
            .json(Problem {
                title: status.canonical_reason().unwrap_or_default(),
                status: status.as_u16(),
                code: self.code(),
                errors: self.field_errors().to_vec(),
                retry_after_seconds: self.retry_after_seconds(),
            })
    }
}
