//! The client of an OpenAI-compatible chat completions endpoint.

use std::time::Duration;

use anyhow::{Context, anyhow, ensure};
use futures_util::future::BoxFuture;
use reqwest::redirect::Policy;
use reqwest::{Client, Response};
use secrecy::ExposeSecret;
use serde::Deserialize;
use serde::de::DeserializeOwned;
use serde_json::{Value, json};

use super::{DraftingAnswer, DraftingRequest, DraftingService, DraftingSettings};
use crate::config::has_loopback_host;
use crate::language::Language;
use crate::money::Currency;

/// Under the app's own 15 s, so that the app gets an answer instead of a timeout.
const DEFAULT_TIMEOUT: Duration = Duration::from_secs(12);
const MAX_COMPLETION_TOKENS: u32 = 2_000;
const MAX_RESPONSE_BYTES: usize = 256 * 1024;

pub struct OpenAiDraftingService {
    client: Client,
    settings: DraftingSettings,
}

#[derive(Deserialize)]
struct Completion {
    choices: Vec<Choice>,
}

#[derive(Deserialize)]
struct Choice {
    message: ChoiceMessage,
    finish_reason: Option<String>,
}

#[derive(Deserialize)]
struct ChoiceMessage {
    content: Option<String>,
    refusal: Option<String>,
}

impl OpenAiDraftingService {
    pub fn new(settings: DraftingSettings) -> anyhow::Result<Self> {
        Self::with_timeout(settings, DEFAULT_TIMEOUT)
    }

    pub fn with_timeout(mut settings: DraftingSettings, timeout: Duration) -> anyhow::Result<Self> {
        let base_path = settings.url.path().trim_end_matches('/');
        settings
            .url
            .set_path(&format!("{base_path}/chat/completions"));
        // A redirect would send the conversation to a host that the operator did not name.
        let mut builder = Client::builder().timeout(timeout).redirect(Policy::none());
        if has_loopback_host(&settings.url) {
            builder = builder.no_proxy();
        }
        let client = builder.build()?;
        Ok(Self { client, settings })
    }

    async fn request_answer(&self, request: &DraftingRequest) -> anyhow::Result<DraftingAnswer> {
        let mut http_request = self
            .client
            .post(self.settings.url.clone())
            .json(&build_request_body(&self.settings.model, request));
        if let Some(api_key) = &self.settings.api_key {
            http_request = http_request.bearer_auth(api_key.expose_secret());
        }
        let response = http_request
            .send()
            .await
            .map_err(reqwest::Error::without_url)?;
        let status = response.status();
        let body = read_limited_body(response).await?;
        if !status.is_success() {
            let problem: Value = serde_json::from_slice(&body).unwrap_or_default();
            let code = &problem["error"]["code"];
            return Err(anyhow!(
                "the endpoint answered {status} with error code {code}"
            ));
        }
        extract_answer(parse_json("response", &body)?)
    }
}

impl DraftingService for OpenAiDraftingService {
    fn draft_agreement<'a>(
        &'a self,
        request: &'a DraftingRequest,
    ) -> BoxFuture<'a, anyhow::Result<DraftingAnswer>> {
        Box::pin(self.request_answer(request))
    }
}

fn build_request_body(model: &str, request: &DraftingRequest) -> Value {
    let schema = json!({
        "type": "object",
        "properties": {
            "title": { "type": "string" },
            "body": { "type": "string" },
            "amount": { "type": ["number", "null"] },
            "currency": { "type": ["string", "null"] },
            "participantNames": { "type": "array", "items": { "type": "string" } },
        },
        "required": ["title", "body", "amount", "currency", "participantNames"],
        "additionalProperties": false,
    });
    // The prompt repeats the schema, because some endpoints ignore `response_format`.
    let instructions = format!(
        include_str!("prompt.txt"),
        language = match request.language {
            Language::En => "English",
            Language::Es => "Spanish",
        },
        default_currency = request.default_currency.map_or("USD", Currency::code),
        schema = schema,
    );
    json!({
        "model": model,
        "messages": [
            { "role": "system", "content": instructions },
            { "role": "user", "content": request.text },
        ],
        "max_completion_tokens": MAX_COMPLETION_TOKENS,
        "response_format": {
            "type": "json_schema",
            "json_schema": { "name": "agreement_draft", "strict": true, "schema": schema },
        },
    })
}

async fn read_limited_body(mut response: Response) -> anyhow::Result<Vec<u8>> {
    let mut body = Vec::new();
    while let Some(chunk) = response
        .chunk()
        .await
        .map_err(reqwest::Error::without_url)?
    {
        body.extend_from_slice(&chunk);
        ensure!(
            body.len() <= MAX_RESPONSE_BYTES,
            "the response exceeds {MAX_RESPONSE_BYTES} bytes"
        );
    }
    Ok(body)
}

fn extract_answer(completion: Completion) -> anyhow::Result<DraftingAnswer> {
    let choice = completion
        .choices
        .first()
        .context("the response has no choice")?;
    ensure!(
        choice.message.refusal.as_deref().is_none_or(str::is_empty),
        "the model refused"
    );
    if let Some(reason @ ("length" | "content_filter")) = choice.finish_reason.as_deref() {
        return Err(anyhow!(
            "the answer was truncated with finish_reason {reason}"
        ));
    }
    let content = choice
        .message
        .content
        .as_deref()
        .context("the answer has no content")?;
    // Without `response_format`, models tend to wrap the object in a Markdown code block.
    let object = content
        .trim()
        .trim_start_matches("```json")
        .trim_matches('`');
    parse_json("answer", object.as_bytes())
}

/// The error leaves out serde's message, which may quote the conversation.
fn parse_json<T: DeserializeOwned>(subject: &str, json: &[u8]) -> anyhow::Result<T> {
    serde_json::from_slice(json)
        .map_err(|error| anyhow!("the {subject} is malformed: {:?} error", error.classify()))
}
