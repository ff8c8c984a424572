use std::path::Path;
use std::process::Stdio;
use std::sync::Arc;

use consta_server::state::DATABASE_FILE_NAME;
use serde_json::{Value, json};
use sqlx::sqlite::SqliteConnectOptions;
use sqlx::{ConnectOptions, SqliteConnection};
use tempfile::TempDir;
use tokio::io::{AsyncBufReadExt, AsyncReadExt, BufReader};
use tokio::process::{Child, Command};
use tokio::task::JoinHandle;
use tokio::time::timeout;

use super::smtp_listener::SmtpListener;
use crate::harness::{Client, TIMEOUT};

pub const PUBLIC_URL: &str = "https://consta.example";

/// What outlives a server process: its data directory and its mail server.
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
        let mut command = Command::new(env!("CARGO_BIN_EXE_consta-server"));
        command
            .env_clear()
            .env("BIND_ADDRESS", "127.0.0.1:0")
            .env("PUBLIC_URL", PUBLIC_URL)
            .env("DATA_DIRECTORY", self.get_path())
            .env("SMTP_URL", &self.smtp.url)
            .env("MAIL_FROM", "Consta <mail@consta.example>")
            .kill_on_drop(true);
        command
    }

    pub async fn start_server(&self) -> ServerProcess {
        let mut child = self.build_command().stdout(Stdio::piped()).spawn().unwrap();
        let mut stdout = BufReader::new(child.stdout.take().unwrap());
        let mut log = String::new();
        timeout(TIMEOUT, stdout.read_line(&mut log))
            .await
            .unwrap()
            .unwrap();
        let first_line: Value = serde_json::from_str(&log).expect("the server did not start");
        let base_url = format!("http://{}", first_line["address"].as_str().unwrap());
        ServerProcess {
            child,
            anonymous: Client::new(&base_url, None),
            smtp: self.smtp.clone(),
            log: tokio::spawn(async move {
                stdout.read_to_string(&mut log).await.unwrap();
                log
            }),
        }
    }
}

pub struct ServerProcess {
    pub anonymous: Client,
    child: Child,
    smtp: Arc<SmtpListener>,
    log: JoinHandle<String>,
}

impl ServerProcess {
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
        let script = format!("kill -TERM {}", self.child.id().unwrap());
        assert!(
            Command::new("sh")
                .args(["-c", &script])
                .status()
                .await
                .unwrap()
                .success()
        );
    }

    /// Asserts exit status 0 and returns the log.
    pub async fn wait_for_exit(mut self) -> String {
        assert!(
            timeout(TIMEOUT, self.child.wait())
                .await
                .unwrap()
                .unwrap()
                .success()
        );
        self.log.await.unwrap()
    }

    pub async fn send_sigkill(mut self) {
        self.child.kill().await.unwrap();
    }
}
