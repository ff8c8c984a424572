use std::sync::Arc;

use anyhow::Context;
use tokio::sync::Notify;
use tokio_util::sync::CancellationToken;
use uuid::Uuid;

use crate::attachments::AttachmentStore;
use crate::auth::codes::CodeGuards;
use crate::blocking::BlockingQueue;
use crate::clock::Clock;
use crate::config::Config;
use crate::database::Database;
use crate::drafting::{self, DraftingService};
use crate::email::Mailer;
use crate::exports::RecordSigner;
use crate::file_system::{create_private_directory, create_private_file};
use crate::keys::Keys;
use crate::live_updates::LiveUpdates;
use crate::rate_limit::RateLimiter;

pub const DATABASE_FILE_NAME: &str = "consta.db";

/// The implementations that differ between production, development and tests.
pub struct Dependencies {
    pub mailer: Arc<dyn Mailer>,
    pub clock: Arc<dyn Clock>,
    /// `None` when the operator has set no drafting endpoint.
    pub drafting_service: Option<Arc<dyn DraftingService>>,
}

/// What every request and background job shares. Handlers take it as `web::Data<AppState>`.
pub struct AppState {
    pub database: Database,
    pub keys: Keys,
    pub record_signer: Arc<RecordSigner>,
    pub pdf_queue: BlockingQueue,
    pub attachment_store: AttachmentStore,
    pub drafting_service: Option<Arc<dyn DraftingService>>,
    pub drafting_limiter: RateLimiter<Uuid>,
    pub code_guards: CodeGuards,
    pub live_updates: LiveUpdates,
    /// Call `notify_one` after committing outbox rows, so that they are sent without delay.
    pub outbox_signal: Notify,
    /// Cancelled when the server starts to shut down.
    pub shutdown: CancellationToken,
    pub mailer: Arc<dyn Mailer>,
    pub clock: Arc<dyn Clock>,
    pub config: Config,
}

impl AppState {
    /// Opens `config.data_directory`, and creates its contents on the first start.
    pub async fn open(config: Config, dependencies: Dependencies) -> anyhow::Result<Self> {
        let directory = &config.data_directory;
        let clock = dependencies.clock;
        create_private_directory(directory)
            .with_context(|| format!("failed to create DATA_DIRECTORY {}", directory.display()))?;
        let database_path = directory.join(DATABASE_FILE_NAME);
        create_private_file(&database_path).with_context(|| {
            format!("failed to write to DATA_DIRECTORY {}", directory.display())
        })?;
        Ok(Self {
            database: Database::open(&database_path, &config.pinned_cores, clock.clone())
                .await
                .context("failed to open the database in DATA_DIRECTORY")?,
            keys: Keys::load(directory)?,
            record_signer: Arc::new(RecordSigner::load(directory)?),
            pdf_queue: BlockingQueue::default(),
            attachment_store: AttachmentStore::open(directory, config.min_free_disk_bytes)
                .context("failed to create the attachment directories in DATA_DIRECTORY")?,
            drafting_service: dependencies.drafting_service,
            drafting_limiter: drafting::create_rate_limiter(clock.clone()),
            code_guards: CodeGuards::new(&config, clock.clone()),
            live_updates: LiveUpdates::default(),
            outbox_signal: Notify::new(),
            shutdown: CancellationToken::new(),
            mailer: dependencies.mailer,
            clock,
            config,
        })
    }
}
