use rand::distr::{Alphanumeric, SampleString};
use uuid::Uuid;

use crate::config::Config;
use crate::database::WriteTransaction;
use crate::error::Result;

const SHARE_TOKEN_LENGTH: usize = 32;

pub fn generate_share_token() -> String {
    Alphanumeric.sample_string(&mut rand::rng(), SHARE_TOKEN_LENGTH)
}

pub fn build_share_url(config: &Config, share_token: &str) -> String {
    config.build_url(&format!("/a/{share_token}"))
}

/// Ends the current link and issues one that starts at the current version.
pub async fn replace_share_token(
    transaction: &mut WriteTransaction,
    agreement_id: Uuid,
) -> Result<()> {
    let share_token = generate_share_token();
    sqlx::query!(
        "UPDATE agreements SET share_token = ?, share_token_version = version WHERE id = ?",
        share_token,
        agreement_id,
    )
    .execute(&mut transaction.connection)
    .await?;
    Ok(())
}
