//! Sample data for maya@example.com.

mod agreements;
mod api;
mod quote_pdf;

use std::sync::Arc;

use actix_web::http::Method;
use anyhow::Result;
use chrono::TimeDelta;
use consta_server::clock::{Clock, SystemClock};
use consta_server::config::Config;
use consta_server::startup::build_application;
use consta_server::state::Dependencies;
use consta_test_support::{FakeClock, FakeMailer};
use serde_json::json;

use api::SeedApi;

/// Adds the sample data, unless Maya has agreements already.
pub async fn seed_database(config: Config) -> Result<()> {
    let start_time = SystemClock.now();
    let clock = Arc::new(FakeClock::new(start_time));
    let dependencies = Dependencies {
        mailer: Arc::new(FakeMailer::default()),
        clock: clock.clone(),
        drafting_service: None,
    };
    let state = build_application(config, dependencies).await?.state;
    let api = SeedApi {
        state,
        clock,
        start_time,
    };
    api.set_age(TimeDelta::days(30));

    let maya = api.sign_in("Maya Chen").await?;
    let page = api
        .send_json(&maya, Method::GET, "/agreements?scope=mine", json!({}))
        .await?;
    if page["items"] != json!([]) {
        return Ok(());
    }
    let profile = json!({ "defaultHandles": agreements::build_handles() });
    api.send_json(&maya, Method::PATCH, "/me", profile).await?;
    agreements::add_agreements(&api, &maya).await?;

    // The mailbox starts empty, so that it shows only what the developer causes.
    let database = &api.state.database;
    database
        .run_write_transaction(async |transaction| {
            sqlx::query("DELETE FROM outbox")
                .execute(&mut transaction.connection)
                .await?;
            Ok(())
        })
        .await?;
    Ok(())
}
