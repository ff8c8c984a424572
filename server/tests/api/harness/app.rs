use std::net::TcpListener;
use std::sync::Arc;

use actix_web::web;
use consta_server::config::Config;
use consta_server::drafting::DraftingService;
use consta_server::startup::build_application;
use consta_server::state::{AppState, Dependencies};
use consta_test_support::{FakeClock, FakeDraftingService, FakeMailer, create_session};
use tempfile::TempDir;

use super::Client;

/// What the fake clock reads when a test starts.
pub const START_TIME: &str = "2027-01-10T12:00:00Z";

pub struct TestApp {
    pub base_url: String,
    pub state: web::Data<AppState>,
    pub mailer: Arc<FakeMailer>,
    pub clock: Arc<FakeClock>,
    /// A client with no session.
    pub anonymous: Client,
    _data_directory: TempDir,
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with_config(|_| {}).await
    }

    pub async fn start_with_config(edit_config: impl FnOnce(&mut Config)) -> Self {
        Self::start_with(edit_config, Some(Arc::new(FakeDraftingService))).await
    }

    pub async fn start_with(
        edit_config: impl FnOnce(&mut Config),
        drafting_service: Option<Arc<dyn DraftingService>>,
    ) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").unwrap();
        let base_url = format!("http://{}", listener.local_addr().unwrap());
        let data_directory = TempDir::new().unwrap();
        let mut config = Config::new(base_url.parse().unwrap(), data_directory.path().into());
        edit_config(&mut config);

        let mailer = Arc::new(FakeMailer::default());
        let clock = Arc::new(FakeClock::new(START_TIME.parse().unwrap()));
        let dependencies = Dependencies {
            mailer: mailer.clone(),
            clock: clock.clone(),
            drafting_service,
        };
        let application = build_application(config, dependencies).await.unwrap();
        let state = application.state.clone();
        actix_web::rt::spawn(application.serve(listener));
        Self {
            anonymous: Client::new(&base_url, None),
            base_url,
            state,
            mailer,
            clock,
            _data_directory: data_directory,
        }
    }

    /// Returns a client with a new session. It sends no code and starts no cooldown.
    pub async fn sign_in(&self, email: &str, display_name: &str) -> Client {
        let session = create_session(&self.state, email, Some(display_name.to_owned())).await;
        Client::new(&self.base_url, Some(session.unwrap().session_token))
    }
}
