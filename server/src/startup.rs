//! Builds and runs the server, for production, development and tests alike.

use std::io;
use std::net::TcpListener;
use std::sync::Arc;
use std::sync::atomic::{AtomicUsize, Ordering};
use std::time::Duration;

use actix_web::body::MessageBody;
use actix_web::dev::{Server, ServiceFactory, ServiceRequest, ServiceResponse};
use actix_web::middleware::from_fn;
use actix_web::{App, HttpServer, web};
use tokio::signal::unix::{SignalKind, signal};
use utoipa_actix_web::AppExt;

use crate::agreements::refresh_outdated_listings;
use crate::config::Config;
use crate::cores::pin_thread;
use crate::state::{AppState, Dependencies};
use crate::{http, jobs, pages, routes};

/// Longer than the idle timeout of a reverse proxy, which then never reuses a closing connection.
pub const KEEP_ALIVE_TIMEOUT: Duration = Duration::from_secs(150);
pub const REQUEST_HEAD_TIMEOUT: Duration = Duration::from_secs(15);

pub struct Application {
    pub state: web::Data<AppState>,
}

pub async fn build_application(
    config: Config,
    dependencies: Dependencies,
) -> anyhow::Result<Application> {
    let state = web::Data::new(AppState::open(config, dependencies).await?);
    state
        .database
        .run_write_transaction(refresh_outdated_listings)
        .await?;
    Ok(Application { state })
}

impl Application {
    /// Serves requests and runs the background jobs until `state.shutdown` is cancelled.
    pub async fn serve(self, listener: TcpListener) -> io::Result<()> {
        let state = self.state.clone();
        let started_worker_count = Arc::new(AtomicUsize::new(0));
        // Actix calls this once on each worker thread.
        let start_worker = move || {
            let index = started_worker_count.fetch_add(1, Ordering::Relaxed);
            if let Some(core) = state.config.pinned_cores.get(index) {
                pin_thread(*core);
            }
            create_app(state.clone())
        };
        let server = HttpServer::new(start_worker)
            .tcp_nodelay(true)
            .keep_alive(KEEP_ALIVE_TIMEOUT)
            .client_request_timeout(REQUEST_HEAD_TIMEOUT)
            .shutdown_signal(self.state.shutdown.clone().cancelled_owned())
            .listen(listener)?
            .run();
        self.run_with_jobs(server).await
    }

    /// Returns when `server` has finished its requests and every job has finished its current step.
    pub async fn run_with_jobs(self, server: Server) -> io::Result<()> {
        let jobs = jobs::spawn_jobs(&self.state);
        let result = server.await;
        self.state.shutdown.cancel();
        jobs.join_all().await;
        result
    }

    /// Makes SIGTERM and SIGINT start a graceful shutdown.
    pub fn handle_signals(&self) -> io::Result<()> {
        for kind in [SignalKind::terminate(), SignalKind::interrupt()] {
            let mut signals = signal(kind)?;
            let shutdown = self.state.shutdown.clone();
            tokio::spawn(async move {
                signals.recv().await;
                shutdown.cancel();
            });
        }
        Ok(())
    }
}

/// The routes and middleware of one worker thread.
pub fn create_app(
    state: web::Data<AppState>,
) -> App<
    impl ServiceFactory<
        ServiceRequest,
        Config = (),
        Response = ServiceResponse<impl MessageBody>,
        Error = actix_web::Error,
        InitError = (),
    >,
> {
    App::new()
        .app_data(state)
        .configure(http::configure_extractors)
        .default_service(web::to(http::refuse_unknown_route))
        .into_utoipa_app()
        .configure(routes::configure)
        .into_app()
        .wrap(from_fn(http::enforce_body_timeout))
        .wrap(pages::render_error_pages())
        .wrap(from_fn(http::add_security_headers))
        .wrap(from_fn(http::compress_text))
        .wrap(from_fn(http::log_request))
}
