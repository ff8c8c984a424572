use actix_web::http::StatusCode;
use serde::Serialize;
use utoipa::ToSchema;

/// Why a request was refused. The values are stable: clients translate by them.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    SessionInvalid,
    Forbidden,
    NotFound,
    LinkNotFound,
    ValidationFailed,
    BodyTooLarge,
    RequestTimeout,
    RateLimited,
    Internal,

    CodeInvalid,
    CodeExpired,
    CodeLocked,
    CodeCooldown,
    MailUnavailable,

    DisplayNameRequired,
    DraftConflict,
    DraftLimitReached,
    AgreementFinalized,
    AgreementNotFinalized,
    AgreementCancelled,
    AuthorDeleted,
    VersionConflict,
    VersionLimitReached,
    RevisionUnchanged,
    PayeeRequired,

    ContentHashMismatch,
    AlreadyConfirmed,
    AlreadyDeclined,
    AuthorCannotRespond,
    SlotTaken,
    SlotEmailMismatch,
    EmailHoldsOtherSlot,
    SlotResetUnavailable,
    NotAParticipant,

    PaymentUnavailable,
    PaymentConflict,
    PaymentLimitReached,
    PaymentTermsLocked,

    FileTooLarge,
    FileTypeUnsupported,
    AttachmentConflict,
    StorageLimitReached,
    DiskFull,

    DraftingUnavailable,
    DraftingFailed,
}

impl ErrorCode {
    pub fn http_status(self) -> StatusCode {
        use ErrorCode::*;
        match self {
            SessionInvalid => StatusCode::UNAUTHORIZED,
            Forbidden | AuthorCannotRespond | SlotEmailMismatch | NotAParticipant => {
                StatusCode::FORBIDDEN
            }
            NotFound | LinkNotFound => StatusCode::NOT_FOUND,
            DraftConflict
            | AgreementFinalized
            | AgreementNotFinalized
            | AgreementCancelled
            | AuthorDeleted
            | VersionConflict
            | PayeeRequired
            | ContentHashMismatch
            | AlreadyConfirmed
            | AlreadyDeclined
            | SlotTaken
            | EmailHoldsOtherSlot
            | SlotResetUnavailable
            | PaymentUnavailable
            | PaymentConflict
            | PaymentTermsLocked
            | AttachmentConflict => StatusCode::CONFLICT,
            BodyTooLarge | FileTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            RequestTimeout => StatusCode::REQUEST_TIMEOUT,
            FileTypeUnsupported => StatusCode::UNSUPPORTED_MEDIA_TYPE,
            ValidationFailed | CodeInvalid | CodeExpired | DisplayNameRequired
            | RevisionUnchanged | DraftLimitReached | VersionLimitReached | PaymentLimitReached
            | StorageLimitReached => StatusCode::UNPROCESSABLE_ENTITY,
            RateLimited | CodeLocked | CodeCooldown => StatusCode::TOO_MANY_REQUESTS,
            Internal => StatusCode::INTERNAL_SERVER_ERROR,
            DraftingFailed => StatusCode::BAD_GATEWAY,
            MailUnavailable | DraftingUnavailable => StatusCode::SERVICE_UNAVAILABLE,
            DiskFull => StatusCode::INSUFFICIENT_STORAGE,
        }
    }
}

/// Why one field of a request was refused.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum FieldErrorCode {
    Required,
    Invalid,
    TooLong,
    TooMany,
    Duplicate,
    EmailInvalid,
    ContactInvalid,
    ContactIsAuthor,
    HandleInvalid,
    ParticipantsRequired,
    AmountZero,
    AmountNegative,
    AmountTooLarge,
    AmountTooPrecise,
    AllocationsExceedAmount,
    SinglePayeeRequired,
    AttachmentNotUploaded,
}
