use consta_server::accounts::{EmailAddress, ProfileUpdate, update_user, upsert_user};
use consta_server::auth::SignInResponse;
use consta_server::auth::sessions::NewSession;
use consta_server::error::Result;
use consta_server::state::AppState;

/// Signs `email` in without a code, and so without a cooldown or an email.
pub async fn create_session(
    state: &AppState,
    email: &str,
    display_name: Option<String>,
) -> Result<SignInResponse> {
    let email = EmailAddress::parse_field("email", email)?;
    let session = NewSession::generate()?;
    let update = ProfileUpdate {
        display_name,
        ..ProfileUpdate::default()
    };
    state
        .database
        .run_write_transaction(async move |transaction| {
            let user_id = upsert_user(transaction, &email, None, None).await?;
            Ok(SignInResponse {
                session_token: session.insert(transaction, user_id).await?,
                user: update_user(transaction, user_id, update).await?,
            })
        })
        .await
}
