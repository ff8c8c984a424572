//! Settings, read from environment variables.

mod environment;

use std::net::{IpAddr, Ipv4Addr, SocketAddr};
use std::num::NonZeroU32;
use std::path::PathBuf;
use std::str::FromStr;
use std::time::Duration;

use anyhow::ensure;
use url::{Host, Url};

use crate::cores::list_dedicated_cores;
use crate::limits::{
    MAX_CODE_REQUESTS_PER_ADDRESS, MAX_UNUSED_CODES_PER_ADDRESS, MIN_FREE_DISK_BYTES,
};
pub use environment::Environment;

const DEFAULT_BIND_ADDRESS: SocketAddr = SocketAddr::new(IpAddr::V4(Ipv4Addr::LOCALHOST), 8080);
const REQUEST_BODY_TIMEOUT: Duration = Duration::from_secs(30);
const SOCKET_PING_INTERVAL: Duration = Duration::from_secs(25);

#[derive(Debug, Clone)]
pub struct Config {
    pub bind_address: SocketAddr,
    /// The origin of every link. It is never taken from the `Host` header.
    pub public_url: Url,
    pub data_directory: PathBuf,
    pub ios_app_id: Option<String>,
    pub android_certificate_sha256: Option<String>,
    /// The peers whose `X-Forwarded-For` header counts.
    pub trusted_proxies: Vec<IpAddr>,

    // No environment variable sets the fields below.
    /// Per 10 minutes.
    pub max_code_requests_per_address: NonZeroU32,
    /// Per email and day.
    pub max_unused_codes_per_address: usize,
    /// The longest pause within a request body.
    pub request_body_timeout: Duration,
    pub socket_ping_interval: Duration,
    /// Uploads are refused while the data directory's volume has less free space.
    pub min_free_disk_bytes: u64,
    /// The cores that request and database threads are pinned to. Empty leaves them to the scheduler.
    pub pinned_cores: Vec<usize>,
}

impl Config {
    /// The configuration with every optional setting at its default.
    pub fn new(public_url: Url, data_directory: PathBuf) -> Self {
        Self {
            bind_address: DEFAULT_BIND_ADDRESS,
            public_url,
            data_directory,
            ios_app_id: None,
            android_certificate_sha256: None,
            trusted_proxies: Vec::new(),
            max_code_requests_per_address: MAX_CODE_REQUESTS_PER_ADDRESS,
            max_unused_codes_per_address: MAX_UNUSED_CODES_PER_ADDRESS,
            request_body_timeout: REQUEST_BODY_TIMEOUT,
            socket_ping_interval: SOCKET_PING_INTERVAL,
            min_free_disk_bytes: MIN_FREE_DISK_BYTES,
            pinned_cores: Vec::new(),
        }
    }

    pub fn from_environment(environment: &Environment) -> anyhow::Result<Self> {
        let defaults = Self::new(
            environment.require("PUBLIC_URL", parse_public_url)?,
            environment.require("DATA_DIRECTORY", PathBuf::from_str)?,
        );
        Ok(Self {
            bind_address: environment
                .get("BIND_ADDRESS", SocketAddr::from_str)?
                .unwrap_or(DEFAULT_BIND_ADDRESS),
            ios_app_id: environment.get("IOS_APP_ID", parse_ios_app_id)?,
            android_certificate_sha256: environment
                .get("ANDROID_CERTIFICATE_SHA256", parse_certificate_digest)?,
            trusted_proxies: environment
                .get("TRUSTED_PROXIES", |list| {
                    list.split(',').map(|item| item.trim().parse()).collect()
                })?
                .unwrap_or_default(),
            pinned_cores: list_dedicated_cores(),
            ..defaults
        })
    }

    /// The absolute URL of `path`, which starts with a slash.
    pub fn build_url(&self, path: &str) -> String {
        format!("{}{path}", self.public_url.as_str().trim_end_matches('/'))
    }
}

pub fn has_loopback_host(url: &Url) -> bool {
    match url.host() {
        // The `url` crate leaves an IPv4 host of a scheme such as `smtp` unparsed.
        Some(Host::Domain(domain)) => {
            domain == "localhost" || domain.parse().is_ok_and(|ip: Ipv4Addr| ip.is_loopback())
        }
        Some(Host::Ipv4(address)) => address.is_loopback(),
        Some(Host::Ipv6(address)) => address.is_loopback(),
        None => false,
    }
}

fn parse_public_url(text: &str) -> anyhow::Result<Url> {
    let url = Url::parse(text)?;
    ensure!(
        url.scheme() == "https" || (url.scheme() == "http" && has_loopback_host(&url)),
        "expected https, or http with a loopback host"
    );
    ensure!(
        url.as_str().trim_end_matches('/') == url.origin().ascii_serialization(),
        "expected an origin with no path or query, such as https://consta.example"
    );
    Ok(url)
}

fn parse_ios_app_id(text: &str) -> anyhow::Result<String> {
    ensure!(
        text.split_once('.')
            .is_some_and(|(team_id, bundle_id)| team_id.len() == 10 && !bundle_id.is_empty()),
        "expected a 10-character team id, a dot and the bundle id"
    );
    Ok(text.to_owned())
}

fn parse_certificate_digest(text: &str) -> anyhow::Result<String> {
    let is_hex_byte =
        |part: &str| part.len() == 2 && part.bytes().all(|byte| byte.is_ascii_hexdigit());
    ensure!(
        text.split(':').count() == 32 && text.split(':').all(is_hex_byte),
        "expected 32 hexadecimal bytes separated by colons"
    );
    Ok(text.to_ascii_uppercase())
}

#[cfg(test)]
mod tests {
    use super::*;

    fn load_config(overrides: &[(&str, &str)]) -> anyhow::Result<Config> {
        let required = [
            ("PUBLIC_URL", "https://consta.example"),
            ("DATA_DIRECTORY", "/var/lib/consta"),
        ];
        Config::from_environment(&required.iter().chain(overrides).copied().collect())
    }

    #[test]
    fn defaults_listen_on_loopback_and_trust_no_proxy() {
        let config = load_config(&[]).unwrap();

        assert_eq!(config.bind_address.to_string(), "127.0.0.1:8080");
        assert!(config.trusted_proxies.is_empty());
    }

    #[test]
    fn trusted_proxies_are_comma_separated() {
        let config = load_config(&[("TRUSTED_PROXIES", "127.0.0.1, ::1")]).unwrap();

        assert_eq!(config.trusted_proxies.len(), 2);
    }

    #[test]
    fn missing_or_malformed_setting_is_named() {
        for (name, value) in [
            ("PUBLIC_URL", ""),
            ("PUBLIC_URL", "consta.example"),
            ("PUBLIC_URL", "http://consta.example"),
            ("PUBLIC_URL", "https://consta.example/app"),
            ("DATA_DIRECTORY", " "),
            ("BIND_ADDRESS", "8080"),
            ("IOS_APP_ID", "app.consta"),
            ("ANDROID_CERTIFICATE_SHA256", "AB:CD"),
            ("TRUSTED_PROXIES", "proxy"),
        ] {
            let message = load_config(&[(name, value)]).unwrap_err().to_string();

            assert!(message.starts_with(name), "{name}={value}: {message}");
        }
    }
}
