//! Turns the text of a conversation into a draft, through the operator's language model.

mod openai;
mod service;
mod suggestion;

pub use openai::{DraftingSettings, OpenAiDraftingService};
pub use service::{DraftingAnswer, DraftingRequest, DraftingService};
pub use suggestion::DraftSuggestion;
