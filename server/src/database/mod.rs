//! SQLite access: a pool of readers, and one writer that every change goes through.

mod writer;

use std::path::Path;
use std::sync::Arc;
use std::thread::available_parallelism;

use sqlx::sqlite::{SqliteConnectOptions, SqliteJournalMode, SqlitePoolOptions, SqliteSynchronous};
use sqlx::{ConnectOptions, SqlitePool};

use crate::clock::Clock;
use crate::error::Result;
pub use writer::WriteTransaction;
use writer::Writer;

pub struct Database {
    /// Read-only connections.
    pub readers: SqlitePool,
    writer: Writer,
}

impl Database {
    /// Opens or creates the database at `path` and applies pending migrations.
    pub async fn open(path: &Path, clock: Arc<dyn Clock>) -> anyhow::Result<Self> {
        let options = SqliteConnectOptions::new()
            .filename(path)
            .foreign_keys(true)
            .disable_statement_logging();
        let mut write_connection = options
            .clone()
            .create_if_missing(true)
            .journal_mode(SqliteJournalMode::Wal)
            .synchronous(SqliteSynchronous::Full)
            // Overwrites deleted content, so that a deleted account's email leaves the file.
            .pragma("secure_delete", "ON")
            // Keeps savepoint journals out of temporary files.
            .pragma("temp_store", "MEMORY")
            .connect()
            .await?;
        sqlx::migrate!().run(&mut write_connection).await?;

        let readers = SqlitePoolOptions::new()
            .max_connections(2 * u32::try_from(available_parallelism()?.get())?)
            .test_before_acquire(false)
            .connect_with(options.read_only(true))
            .await?;
        Ok(Self {
            readers,
            writer: Writer::start(write_connection, clock)?,
        })
    }

    /// Runs `operation` atomically, and returns once its changes are synced to disk.
    ///
    /// An `Err` from `operation` undoes its changes and no others. Operations run one at a time,
    /// so they make no network call and do no hashing of codes or files.
    pub async fn run_write_transaction<T: Send + 'static>(
        &self,
        operation: impl AsyncFnOnce(&mut WriteTransaction) -> Result<T> + Send + 'static,
    ) -> Result<T> {
        self.writer.run(operation).await
    }
}
