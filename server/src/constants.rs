//! The app id, limits and currency tables that the app's copies are generated from, as `constants.json`.

use serde_json::{Map, Value, json};

use crate::language::Language;
use crate::limits::*;
use crate::money::{Currency, PaymentProvider};

/// The Android package name and the iOS bundle identifier.
pub const APP_ID: &str = "app.consta";

pub fn build_constants() -> Value {
    let provider_currencies: Map<_, _> = PaymentProvider::ALL
        .into_iter()
        .map(|provider| (provider.key().to_owned(), provider.currency_codes().into()))
        .collect();
    json!({
        "appId": APP_ID,
        "limits": {
            "maxRequestBodyBytes": MAX_REQUEST_BODY_BYTES,
            "maxTitleLength": MAX_TITLE_LENGTH,
            "maxBodyLength": MAX_BODY_LENGTH,
            "maxNameLength": MAX_NAME_LENGTH,
            "maxContactLength": MAX_CONTACT_LENGTH,
            "maxHandleLength": MAX_HANDLE_LENGTH,
            "maxDeclineReasonLength": MAX_DECLINE_REASON_LENGTH,
            "maxSearchQueryLength": MAX_SEARCH_QUERY_LENGTH,
            "maxParticipantCount": MAX_PARTICIPANT_COUNT,
            "maxAmountMajor": MAX_AMOUNT_MAJOR,
            "maxAttachmentCount": MAX_ATTACHMENT_COUNT,
            "maxAttachmentBytes": MAX_ATTACHMENT_BYTES,
            "maxAccountStorageBytes": MAX_ACCOUNT_STORAGE_BYTES,
            "minFreeDiskBytes": MIN_FREE_DISK_BYTES,
            "maxDraftCount": MAX_DRAFT_COUNT,
            "maxVersionCount": MAX_VERSION_COUNT,
            "maxPaymentCount": MAX_PAYMENT_COUNT,
            "maxDraftingTextLength": MAX_DRAFTING_TEXT_LENGTH,
            "maxDraftingRequestsPerHour": MAX_DRAFTING_REQUESTS_PER_HOUR,
            "pageSize": PAGE_SIZE,
        },
        "currencies": Currency::iter().map(describe_currency).collect::<Value>(),
        "providerCurrencies": provider_currencies,
    })
}

fn describe_currency(currency: Currency) -> Value {
    json!({
        "code": currency,
        "exponent": currency.exponent(),
        "symbol": currency.symbol(),
        "names": { "en": currency.name(Language::En), "es": currency.name(Language::Es) },
    })
}
