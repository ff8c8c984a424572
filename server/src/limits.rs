//! Product limits. Lengths count Unicode code points.

use std::num::NonZeroU32;

pub const MAX_REQUEST_BODY_BYTES: usize = 128 * 1024;

pub const MAX_CODE_ATTEMPT_COUNT: i64 = 5;
pub const MAX_CODE_REQUESTS_PER_ADDRESS: NonZeroU32 = NonZeroU32::new(60).unwrap();
pub const MAX_UNUSED_CODES_PER_ADDRESS: usize = 10;
pub const MAX_UNUSED_CODES_PER_EMAIL: usize = 30;

pub const MAX_TITLE_LENGTH: usize = 120;
pub const MAX_BODY_LENGTH: usize = 5_000;
pub const MAX_NAME_LENGTH: usize = 80;
pub const MAX_CONTACT_LENGTH: usize = 254;
pub const MAX_HANDLE_LENGTH: usize = 254;
pub const MAX_DECLINE_REASON_LENGTH: usize = 500;
pub const MAX_SEARCH_QUERY_LENGTH: usize = 200;
pub const MAX_PARTICIPANT_COUNT: usize = 20;
pub const MAX_AMOUNT_MAJOR: i64 = 1_000_000;

pub const MAX_ATTACHMENT_COUNT: usize = 10;
/// Per agreement, whether or not a version names them. Every read of the record loads their rows.
pub const MAX_UPLOAD_COUNT: i64 = 1_000;
pub const MAX_ATTACHMENT_BYTES: u64 = 15 * 1024 * 1024;
pub const MAX_ACCOUNT_STORAGE_BYTES: u64 = 2 * 1024 * 1024 * 1024;
pub const MIN_FREE_DISK_BYTES: u64 = 1024 * 1024 * 1024;

pub const MAX_DRAFT_COUNT: i64 = 1_000;
pub const MAX_VERSION_COUNT: i64 = 100;
pub const MAX_PAYMENT_COUNT: usize = 500;

pub const MAX_DRAFTING_TEXT_LENGTH: usize = 10_000;
pub const MAX_DRAFTING_REQUESTS_PER_HOUR: u32 = 30;

pub const PAGE_SIZE: usize = 30;
