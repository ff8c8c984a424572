use std::str::FromStr;

use anyhow::ensure;
use secrecy::SecretString;
use url::Url;

use crate::config::Environment;

#[derive(Debug, Clone)]
pub struct DraftingSettings {
    /// The base URL, to which `/chat/completions` is appended.
    pub url: Url,
    pub model: String,
    pub api_key: Option<SecretString>,
}

impl DraftingSettings {
    /// Returns `None` while `DRAFTING_URL` is unset.
    pub fn from_environment(environment: &Environment) -> anyhow::Result<Option<Self>> {
        let Some(url) = environment.get("DRAFTING_URL", parse_http_url)? else {
            return Ok(None);
        };
        Ok(Some(Self {
            url,
            model: environment.require("DRAFTING_MODEL", String::from_str)?,
            api_key: environment
                .get("DRAFTING_API_KEY", String::from_str)?
                .map(SecretString::from),
        }))
    }
}

fn parse_http_url(text: &str) -> anyhow::Result<Url> {
    let url = Url::parse(text)?;
    ensure!(
        matches!(url.scheme(), "http" | "https"),
        "expected an http or https URL"
    );
    Ok(url)
}
