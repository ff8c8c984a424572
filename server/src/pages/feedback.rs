//! Tells the reader why a form was refused, beside the field at fault where there is one.

use actix_web::http::StatusCode;

use super::Page;
use crate::error::{Error, ErrorCode, FieldErrorCode, Result};
use crate::i18n::Message;
use crate::limits::{MAX_DECLINE_REASON_LENGTH, MAX_NAME_LENGTH};

#[derive(Default)]
pub struct Feedback(Option<Error>);

impl Feedback {
    /// Passes an internal error on, so that it is logged and shown as an error page.
    pub fn from_error(error: Error) -> Result<Self> {
        match error {
            Error::Internal(_) => Err(error),
            _ => Ok(Self(Some(error))),
        }
    }

    pub fn for_field(field: &str, code: FieldErrorCode) -> Self {
        Self(Some(Error::invalid_field(field, code)))
    }

    pub fn code(&self) -> Option<ErrorCode> {
        self.0.as_ref().map(Error::code)
    }

    pub fn status(&self) -> StatusCode {
        self.code().map_or(StatusCode::OK, ErrorCode::http_status)
    }

    pub fn find_field_message(&self, page: &Page, field: &str) -> Option<Message<'static>> {
        let error = self.0.as_ref()?;
        if find_field_of_refusal(error.code()) == Some(field) {
            return Some(describe_refusal(page, error));
        }
        let field_error = error
            .field_errors()
            .iter()
            .find(|error| error.field == field)?;
        Some(describe_field_error(page, field, field_error.code))
    }

    /// The message of a refusal that no single field caused.
    pub fn find_form_message(&self, page: &Page, author_name: &str) -> Option<Message<'static>> {
        let error = self.0.as_ref()?;
        (error.field_errors().is_empty() && find_field_of_refusal(error.code()).is_none())
            .then(|| describe_refusal(page, error).with("author", author_name))
    }
}

fn find_field_of_refusal(code: ErrorCode) -> Option<&'static str> {
    use ErrorCode::*;
    match code {
        CodeInvalid | CodeExpired | CodeLocked => Some("verificationCode"),
        FileTooLarge | FileTypeUnsupported => Some("file"),
        _ => None,
    }
}

fn describe_refusal(page: &Page, error: &Error) -> Message<'static> {
    use ErrorCode::*;
    let seconds = error.retry_after_seconds().unwrap_or_default();
    let key = match error.code() {
        CodeInvalid => "refusal-code-invalid",
        CodeExpired => "refusal-code-expired",
        CodeLocked => "refusal-code-locked",
        CodeCooldown => "refusal-code-cooldown",
        RateLimited if seconds > 3600 => "refusal-rate-limited-hours",
        RateLimited => "refusal-rate-limited",
        MailUnavailable => "refusal-mail-unavailable",
        AgreementCancelled => "refusal-agreement-cancelled",
        AuthorDeleted => "refusal-author-deleted",
        ContentHashMismatch => "refusal-content-hash-mismatch",
        AlreadyConfirmed => "refusal-already-confirmed",
        AlreadyDeclined => "refusal-already-declined",
        AuthorCannotRespond => "refusal-author-cannot-respond",
        SlotTaken => "refusal-slot-taken",
        SlotEmailMismatch => "refusal-slot-email-mismatch",
        EmailHoldsOtherSlot => "refusal-email-holds-other-slot",
        NotAParticipant => "refusal-not-a-participant",
        PaymentUnavailable => "refusal-payment-unavailable",
        PaymentConflict => "refusal-payment-conflict",
        PaymentLimitReached => "refusal-payment-limit-reached",
        PaymentTermsLocked => "refusal-payment-terms-locked",
        FileTooLarge => "refusal-file-too-large",
        FileTypeUnsupported => "refusal-file-type-unsupported",
        DiskFull => "refusal-disk-full",
        _ => "refusal-other",
    };
    page.translate(key)
        .with("seconds", seconds)
        .with("minutes", seconds.div_ceil(60))
        .with("hours", seconds.div_ceil(3600))
}

fn describe_field_error(page: &Page, field: &str, code: FieldErrorCode) -> Message<'static> {
    use FieldErrorCode::*;
    let too_long = |limit: usize| page.translate("field-too-long").with("limit", limit);
    let key = match (field, code) {
        ("name", TooLong) => return too_long(MAX_NAME_LENGTH),
        ("declineReason", _) => return too_long(MAX_DECLINE_REASON_LENGTH),
        ("name", _) => "field-name-required",
        ("email", _) => "field-email-invalid",
        ("participantId", _) => "field-participant-required",
        ("file", _) => "field-file-required",
        (_, AmountZero | AmountNegative) => "field-amount-not-positive",
        (_, AmountTooLarge) => "field-amount-too-large",
        (_, AmountTooPrecise) => "field-amount-too-precise",
        _ => "field-amount-invalid",
    };
    page.translate(key)
}
