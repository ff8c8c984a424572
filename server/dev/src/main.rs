//! The server with stand-ins for mail and drafting, a mailbox page and test logins.

mod mailbox;
mod seed;
mod sessions;

use std::net::{IpAddr, TcpListener};
use std::num::NonZeroU32;
use std::path::PathBuf;
use std::sync::Arc;

use actix_cors::Cors;
use actix_web::http::header::HeaderValue;
use actix_web::{HttpServer, web};
use anyhow::Context;
use clap::Parser;
use consta_server::clock::SystemClock;
use consta_server::config::{Config, has_loopback_host};
use consta_server::limits::MAX_UNUSED_CODES_PER_EMAIL;
use consta_server::startup::{
    KEEP_ALIVE_TIMEOUT, REQUEST_HEAD_TIMEOUT, build_application, create_app,
};
use consta_server::state::Dependencies;
use consta_test_support::FakeDraftingService;
use url::Url;

use mailbox::Mailbox;

/// Every client of the dev server has the same address.
const MAX_CODE_REQUESTS_PER_ADDRESS: NonZeroU32 = NonZeroU32::new(100_000).unwrap();
const SHUTDOWN_TIMEOUT_SECONDS: u64 = 1;

#[derive(Parser)]
struct Arguments {
    /// 0 picks a free port.
    #[arg(long, default_value_t = 8080)]
    port: u16,
    #[arg(long, default_value = "127.0.0.1")]
    host: IpAddr,
    #[arg(long)]
    data_directory: PathBuf,
    /// The base of links. The default is the listening address.
    #[arg(long)]
    public_url: Option<Url>,
    /// Adds maya@example.com and her sample data, unless she has agreements.
    #[arg(long)]
    seed: bool,
}

#[actix_web::main]
async fn main() -> anyhow::Result<()> {
    let arguments = Arguments::parse();
    tracing_subscriber::fmt()
        .with_env_filter("warn")
        .with_ansi(false)
        .with_writer(std::io::stderr)
        .init();

    let listener = TcpListener::bind((arguments.host, arguments.port))
        .with_context(|| format!("failed to listen on port {}", arguments.port))?;
    let local_url = format!("http://{}", listener.local_addr()?);
    let public_url = arguments.public_url.unwrap_or(local_url.parse()?);
    let config = Config {
        max_code_requests_per_address: MAX_CODE_REQUESTS_PER_ADDRESS,
        max_unused_codes_per_address: MAX_UNUSED_CODES_PER_EMAIL,
        ..Config::new(public_url, arguments.data_directory)
    };
    if arguments.seed {
        seed::seed_database(config.clone()).await?;
    }
    let mailbox = Arc::new(Mailbox::default());
    let dependencies = Dependencies {
        mailer: mailbox.clone(),
        clock: Arc::new(SystemClock),
        drafting_service: Some(Arc::new(FakeDraftingService)),
    };
    let application = build_application(config, dependencies).await?;
    application.handle_signals()?;

    let state = application.state.clone();
    let server = HttpServer::new(move || {
        create_app(state.clone())
            .app_data(web::Data::from(mailbox.clone()))
            .configure(mailbox::configure)
            .configure(sessions::configure)
            .wrap(allow_loopback_origins())
    })
    .workers(2)
    .keep_alive(KEEP_ALIVE_TIMEOUT)
    .client_request_timeout(REQUEST_HEAD_TIMEOUT)
    .shutdown_signal(application.state.shutdown.clone().cancelled_owned())
    .shutdown_timeout(SHUTDOWN_TIMEOUT_SECONDS)
    .listen(listener)?
    .run();
    println!("listening on {local_url}");
    Ok(application.run_with_jobs(server).await?)
}

/// Lets the browser preview, which has a port of its own, call the API.
fn allow_loopback_origins() -> Cors {
    Cors::default()
        .allowed_origin_fn(|origin, _| is_loopback_origin(origin))
        .allow_any_method()
        .allow_any_header()
        .expose_any_header()
        .max_age(3600)
}

fn is_loopback_origin(origin: &HeaderValue) -> bool {
    let url = origin.to_str().ok().and_then(|text| Url::parse(text).ok());
    url.is_some_and(|url| has_loopback_host(&url))
}
