use std::fs;
use std::path::Path;
use std::sync::Arc;

use consta_server::state::DATABASE_FILE_NAME;
use consta_test_support::{ServerProcess, SmtpListener, build_server_command};
use serde_json::json;
use sqlx::sqlite::SqliteConnectOptions;
use sqlx::{ConnectOptions, SqliteConnection};
use tempfile::{NamedTempFile, TempDir};
use tokio::process::Command;
use tokio::time::timeout;

use crate::harness::{Client, TIMEOUT};

/// What persists across server processes: its data directory and its mail server.
pub struct Installation {
    pub data_directory: TempDir,
    pub smtp: Arc<SmtpListener>,
}

impl Installation {
    pub async fn create() -> Self {
        Self {
            data_directory: TempDir::new().unwrap(),
            smtp: SmtpListener::start().await,
        }
    }

    pub fn get_path(&self) -> &Path {
        self.data_directory.path()
    }

    pub async fn open_database(&self) -> SqliteConnection {
        let options =
            SqliteConnectOptions::new().filename(self.get_path().join(DATABASE_FILE_NAME));
        options.read_only(true).connect().await.unwrap()
    }

    pub async fn count_queued_emails(&self) -> i64 {
        let query = sqlx::query_scalar("SELECT count(*) FROM outbox");
        query
            .fetch_one(&mut self.open_database().await)
            .await
            .unwrap()
    }

    pub fn build_command(&self) -> Command {
        let binary = Path::new(env!("CARGO_BIN_EXE_consta-server"));
        build_server_command(binary, self.get_path(), &self.smtp.url)
    }

    pub async fn start_server(&self) -> RunningServer {
        self.start_command(&mut self.build_command()).await
    }

    pub async fn start_command(&self, command: &mut Command) -> RunningServer {
        let log_file = NamedTempFile::new().unwrap();
        let start = ServerProcess::start(command, log_file.path());
        let process = timeout(TIMEOUT, start).await.unwrap().unwrap();
        RunningServer {
            anonymous: Client::new(&process.base_url, None),
            process,
            smtp: self.smtp.clone(),
            log_file,
        }
    }
}

pub struct RunningServer {
    pub anonymous: Client,
    process: ServerProcess,
    smtp: Arc<SmtpListener>,
    log_file: NamedTempFile,
}

impl RunningServer {
    /// Signs in with a code that arrives over SMTP.
    pub async fn sign_in(&self, email: &str, display_name: &str) -> Client {
        self.anonymous
            .post("/auth/code", json!({ "email": email }))
            .await
            .expect_status(204);
        let body = json!({ "email": email, "verificationCode": self.smtp.get_last_code(email) });
        let session = self
            .anonymous
            .post("/auth/verify", body)
            .await
            .expect_json();
        let token = session["sessionToken"].as_str().map(String::from);
        let client = Client::new(&self.anonymous.base_url, token);
        client
            .patch("/me", json!({ "displayName": display_name }))
            .await
            .expect_status(200);
        client
    }

    /// A client of this process with the session that `client` has from an earlier process.
    pub fn resume_session(&self, client: &Client) -> Client {
        Client::new(&self.anonymous.base_url, client.session_token.clone())
    }

    pub async fn send_sigterm(&self) {
        self.process.send_sigterm().await.unwrap();
    }

    /// Asserts exit status 0 and returns the log.
    pub async fn wait_for_exit(mut self) -> String {
        let status = timeout(TIMEOUT, self.process.child.wait()).await;
        assert!(status.unwrap().unwrap().success());
        fs::read_to_string(self.log_file).unwrap()
    }

    pub async fn send_sigkill(mut self) {
        self.process.child.kill().await.unwrap();
    }
}
