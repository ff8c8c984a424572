use rand::distr::{Alphanumeric, SampleString};

use crate::config::Config;

const SHARE_TOKEN_LENGTH: usize = 32;

pub fn generate_share_token() -> String {
    Alphanumeric.sample_string(&mut rand::rng(), SHARE_TOKEN_LENGTH)
}

pub fn build_share_url(config: &Config, share_token: &str) -> String {
    config.build_url(&format!("/a/{share_token}"))
}
