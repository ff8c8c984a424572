use futures_util::future::BoxFuture;
use serde::Deserialize;
use serde_json::Value;
use utoipa::ToSchema;

use crate::language::Language;
use crate::money::Currency;

pub trait DraftingService: Send + Sync {
    /// An error is logged, so it must not quote the conversation.
    fn draft_agreement<'a>(
        &'a self,
        request: &'a DraftingRequest,
    ) -> BoxFuture<'a, anyhow::Result<DraftingAnswer>>;
}

#[derive(Debug, Clone, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DraftingRequest {
    pub text: String,
    #[serde(default)]
    pub language: Language,
    /// Assumed where the text says only "$" or names no currency.
    pub default_currency: Option<Currency>,
}

/// What the model answered. It is untrusted until it has become a `DraftSuggestion`.
#[derive(Debug, Clone, PartialEq, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct DraftingAnswer {
    pub title: String,
    pub body: String,
    /// In major units. Endpoints that ignore the schema may answer with text instead of a number.
    #[serde(default)]
    pub amount: Value,
    pub currency: Option<String>,
    pub participant_names: Option<Vec<String>>,
}
