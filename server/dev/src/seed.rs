use consta_server::state::AppState;
use consta_test_support::create_session;

pub async fn seed_database(state: &AppState) -> anyhow::Result<()> {
    create_session(state, "maya@example.com", Some("Maya Chen".to_owned())).await?;
    Ok(())
}
