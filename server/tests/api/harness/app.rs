use std::io;
use std::net::TcpListener;
use std::path::Path;
use std::process::Command;
use std::sync::Arc;

use actix_web::web;
use consta_server::config::Config;
use consta_server::database::WriteTransaction;
use consta_server::drafting::DraftingService;
use consta_server::startup::build_application;
use consta_server::state::{AppState, Dependencies};
use consta_test_support::{FakeClock, FakeDraftingService, FakeMailer, create_session};
use sqlx::{AssertSqlSafe, Decode, Sqlite, Type};
use tempfile::TempDir;
use tokio::task::JoinHandle;

use super::{Client, wait_until};

/// What the fake clock reads when a test starts.
pub const START_TIME: &str = "2027-01-10T12:00:00Z";

pub struct TestApp {
    pub base_url: String,
    pub state: web::Data<AppState>,
    pub mailer: Arc<FakeMailer>,
    pub clock: Arc<FakeClock>,
    /// A client with no session.
    pub anonymous: Client,
    server: JoinHandle<io::Result<()>>,
    data_directory: TempDir,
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
        let mailer = Arc::new(FakeMailer::default());
        let clock = Arc::new(FakeClock::new(START_TIME.parse().unwrap()));
        Self::serve(
            TempDir::new().unwrap(),
            mailer,
            clock,
            edit_config,
            drafting_service,
        )
        .await
    }

    /// Starts on a copy of the data directory `source`.
    pub async fn start_on_copy(source: &Path) -> Self {
        let data_directory = copy_directory(source);
        let clock = Arc::new(FakeClock::new(START_TIME.parse().unwrap()));
        Self::serve(data_directory, Arc::default(), clock, |_| {}, None).await
    }

    /// Stops the server, and starts another on a new port with the same data, mailer and clock.
    pub async fn restart(self) -> Self {
        self.restart_with_config(|_| {}).await
    }

    pub async fn restart_with_config(self, edit_config: impl FnOnce(&mut Config)) -> Self {
        self.state.shutdown.cancel();
        self.server.await.unwrap().unwrap();
        let drafting_service = self.state.drafting_service.clone();
        Self::serve(
            self.data_directory,
            self.mailer,
            self.clock,
            edit_config,
            drafting_service,
        )
        .await
    }

    async fn serve(
        data_directory: TempDir,
        mailer: Arc<FakeMailer>,
        clock: Arc<FakeClock>,
        edit_config: impl FnOnce(&mut Config),
        drafting_service: Option<Arc<dyn DraftingService>>,
    ) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").unwrap();
        let base_url = format!("http://{}", listener.local_addr().unwrap());
        let mut config = Config::new(base_url.parse().unwrap(), data_directory.path().into());
        edit_config(&mut config);
        let dependencies = Dependencies {
            mailer: mailer.clone(),
            clock: clock.clone(),
            drafting_service,
        };
        let application = build_application(config, dependencies).await.unwrap();
        Self {
            anonymous: Client::new(&base_url, None),
            base_url,
            state: application.state.clone(),
            mailer,
            clock,
            server: actix_web::rt::spawn(application.serve(listener)),
            data_directory,
        }
    }

    /// Waits until every email that is due has been sent, dropped or deferred.
    pub async fn flush_outbox(&self) {
        self.state.outbox_signal.notify_one();
        wait_until("no outbox row is due", async || {
            let sql = format!(
                "SELECT count(*) FROM outbox WHERE next_attempt_at <= '{}'",
                self.state.clock.now().to_rfc3339()
            );
            let due_count: i64 = self.query_scalar(&sql).await;
            (due_count == 0).then_some(())
        })
        .await;
    }

    /// Returns the first column of the first row of `sql`.
    pub async fn query_scalar<T>(&self, sql: &str) -> T
    where
        T: Send + Unpin + Type<Sqlite> + for<'r> Decode<'r, Sqlite>,
    {
        let mut reader = self.state.database.acquire_reader().await.unwrap();
        let query = sqlx::query_scalar(AssertSqlSafe(sql));
        query.fetch_one(&mut *reader).await.unwrap()
    }

    /// Runs `sql` on the writer's connection, to inject a fault or to insert many rows at once.
    pub async fn execute_sql(&self, sql: &str) {
        let query = sqlx::query(AssertSqlSafe(sql));
        let operation = async move |transaction: &mut WriteTransaction| {
            Ok(query.execute(&mut transaction.connection).await?)
        };
        self.state
            .database
            .run_write_transaction(operation)
            .await
            .unwrap();
    }

    /// Returns a client with a new session. It sends no code and starts no cooldown.
    pub async fn sign_in(&self, email: &str, display_name: &str) -> Client {
        let session = create_session(&self.state, email, Some(display_name.to_owned())).await;
        Client::new(&self.base_url, Some(session.unwrap().session_token))
    }
}

pub fn copy_directory(source: &Path) -> TempDir {
    let directory = TempDir::new().unwrap();
    let mut copy_command = Command::new("cp");
    copy_command
        .arg("-R")
        .arg(source.join("."))
        .arg(directory.path());
    assert!(copy_command.status().unwrap().success());
    directory
}
