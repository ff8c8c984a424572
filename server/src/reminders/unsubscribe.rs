use uuid::Uuid;

use crate::state::AppState;

const TOKEN_PURPOSE: &str = "reminders";

pub fn build_unsubscribe_url(state: &AppState, user_id: Uuid) -> String {
    let signature = state.keys.sign_token(TOKEN_PURPOSE, user_id.as_bytes());
    state
        .config
        .build_url(&format!("/reminders/{}.{signature}", user_id.simple()))
}
