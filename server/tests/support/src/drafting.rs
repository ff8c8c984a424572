use consta_server::drafting::{DraftingAnswer, DraftingRequest, DraftingService};
use consta_server::language::Language;
use futures_util::future::{self, BoxFuture};

/// Answers every request with one fixed draft, in the requested language.
pub struct FakeDraftingService;

impl DraftingService for FakeDraftingService {
    fn draft_agreement<'a>(
        &'a self,
        request: &'a DraftingRequest,
    ) -> BoxFuture<'a, anyhow::Result<DraftingAnswer>> {
        let (title, body) = match request.language {
            Language::En => (
                "Car repair loan",
                "I lend Diego the money for the new clutch. He pays it back by February 1, no interest.",
            ),
            Language::Es => (
                "Préstamo para el auto",
                "Le presto a Diego el dinero para el embrague nuevo. Me lo devuelve antes del 1 de febrero, sin intereses.",
            ),
        };
        Box::pin(future::ok(DraftingAnswer {
            title: title.to_owned(),
            body: body.to_owned(),
            amount: 750.into(),
            currency: Some("USD".to_owned()),
            participant_names: Some(vec!["Diego Ramos".to_owned()]),
        }))
    }
}
