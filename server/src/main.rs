use std::net::TcpListener;
use std::path::{Path, PathBuf};
use std::process::ExitCode;
use std::sync::Arc;

use anyhow::Context;
use clap::{Parser, Subcommand};
use consta_server::backup::create_backup;
use consta_server::clock::SystemClock;
use consta_server::config::{Config, Environment};
use consta_server::drafting::{DraftingSettings, OpenAiDraftingService};
use consta_server::email::SmtpMailer;
use consta_server::startup::build_application;
use consta_server::state::Dependencies;
use tracing_subscriber::EnvFilter;

#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;

/// Serves the Consta API and pages. Settings are environment variables.
#[derive(Parser)]
#[command(version)]
struct Arguments {
    #[command(subcommand)]
    command: Option<Command>,
}

#[derive(Subcommand)]
enum Command {
    /// Copies the database, attachments and keys of DATA_DIRECTORY, even while a server uses them.
    Backup {
        /// A missing or empty directory.
        directory: PathBuf,
    },
}

#[actix_web::main]
async fn main() -> ExitCode {
    let environment = Environment::from_process();
    let result = match Arguments::parse().command {
        None => run_server(&environment).await,
        Some(Command::Backup { directory }) => run_backup(&environment, &directory).await,
    };
    match result {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("consta-server: {error:#}");
            ExitCode::FAILURE
        }
    }
}

async fn run_backup(environment: &Environment, output_directory: &Path) -> anyhow::Result<()> {
    let data_directory = environment.require("DATA_DIRECTORY", str::parse::<PathBuf>)?;
    create_backup(&data_directory, output_directory).await
}

async fn run_server(environment: &Environment) -> anyhow::Result<()> {
    let config = Config::from_environment(environment)?;
    let dependencies = Dependencies {
        mailer: Arc::new(SmtpMailer::from_environment(environment)?),
        clock: Arc::new(SystemClock),
        drafting_service: match DraftingSettings::from_environment(environment)? {
            Some(settings) => Some(Arc::new(OpenAiDraftingService::new(settings)?)),
            None => None,
        },
    };
    let log_filter = environment.get("RUST_LOG", |text| EnvFilter::try_new(text))?;
    tracing_subscriber::fmt()
        .json()
        .flatten_event(true)
        .with_span_list(false)
        // Reporting a failed write panics if stderr is on the same full disk.
        .log_internal_errors(false)
        .with_env_filter(log_filter.unwrap_or_else(|| EnvFilter::new("warn,consta_server=info")))
        .init();

    let listener = TcpListener::bind(config.bind_address)
        .with_context(|| format!("failed to listen on BIND_ADDRESS {}", config.bind_address))?;
    let application = build_application(config, dependencies).await?;
    application.handle_signals()?;
    tracing::info!(address = %listener.local_addr()?, "listening");
    application.serve(listener).await?;
    tracing::info!("stopped");
    Ok(())
}
