//! Turns the text of a conversation into a draft, through the operator's language model.

mod openai;
mod routes;
mod service;
mod settings;
mod suggestion;

pub use openai::OpenAiDraftingService;
pub use routes::{configure, create_rate_limiter};
pub use service::{DraftingAnswer, DraftingRequest, DraftingService};
pub use settings::DraftingSettings;
pub use suggestion::DraftSuggestion;
