//! Runs the production binary on a free loopback port.

use std::fs::{self, File};
use std::path::Path;
use std::time::Duration;

use anyhow::{Context, Result, ensure};
use serde_json::Value;
use tokio::process::{Child, Command};

pub const PUBLIC_URL: &str = "https://consta.example";
const POLL_INTERVAL: Duration = Duration::from_millis(10);

/// A command with the required settings and no other environment variable.
pub fn build_server_command(binary: &Path, data_directory: &Path, smtp_url: &str) -> Command {
    let mut command = Command::new(binary);
    command
        .env_clear()
        .env("BIND_ADDRESS", "127.0.0.1:0")
        .env("PUBLIC_URL", PUBLIC_URL)
        .env("DATA_DIRECTORY", data_directory)
        .env("SMTP_URL", smtp_url)
        .env("MAIL_FROM", "Consta <mail@consta.example>")
        .kill_on_drop(true);
    command
}

/// Dropping it kills the process.
pub struct ServerProcess {
    pub base_url: String,
    pub child: Child,
}

impl ServerProcess {
    /// Spawns `command` with its log in `log_path`, and waits until it listens.
    pub async fn start(command: &mut Command, log_path: &Path) -> Result<Self> {
        let mut child = command.stdout(File::create(log_path)?).spawn()?;
        loop {
            if let Some((first_line, _)) = fs::read_to_string(log_path)?.split_once('\n') {
                let line: Value = serde_json::from_str(first_line)?;
                let address = line["address"]
                    .as_str()
                    .context("the first log line has no address")?;
                return Ok(Self {
                    base_url: format!("http://{address}"),
                    child,
                });
            }
            ensure!(
                child.try_wait()?.is_none(),
                "the server exited before it listened"
            );
            tokio::time::sleep(POLL_INTERVAL).await;
        }
    }

    pub async fn send_sigterm(&self) -> Result<()> {
        let script = format!(
            "kill -TERM {}",
            self.child.id().context("the server has exited")?
        );
        let status = Command::new("sh").args(["-c", &script]).status().await?;
        ensure!(status.success(), "kill exited with {status}");
        Ok(())
    }
}
