//! SQLite access: a pool of readers, and one writer that every change goes through.

mod readers;
mod writer;

use std::path::Path;
use std::sync::Arc;

use deadpool::unmanaged::Object;
use sqlx::sqlite::{SqliteConnectOptions, SqliteJournalMode, SqliteSynchronous};
use sqlx::{ConnectOptions, SqliteConnection};

use crate::clock::Clock;
use crate::cores::run_pinned;
use crate::error::Result;
use readers::Readers;
pub use writer::WriteTransaction;
use writer::Writer;

pub struct Database {
    readers: Readers,
    writer: Writer,
}

impl Database {
    /// Opens or creates the database at `path` and applies pending migrations.
    pub async fn open(
        path: &Path,
        pinned_cores: &[usize],
        clock: Arc<dyn Clock>,
    ) -> anyhow::Result<Self> {
        let options = SqliteConnectOptions::new()
            .filename(path)
            .foreign_keys(true)
            .disable_statement_logging();
        let start_writer =
            async { Writer::start(open_write_connection(options.clone()).await?, clock) };
        Ok(Self {
            writer: run_pinned(pinned_cores.last().copied(), start_writer).await?,
            readers: Readers::open(&options.read_only(true), pinned_cores).await?,
        })
    }

    /// Waits for a read-only connection. Drop it before acquiring another.
    pub async fn acquire_reader(&self) -> Result<Object<SqliteConnection>> {
        self.readers.acquire().await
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

async fn open_write_connection(options: SqliteConnectOptions) -> anyhow::Result<SqliteConnection> {
    let mut connection = options
        .create_if_missing(true)
        .journal_mode(SqliteJournalMode::Wal)
        .synchronous(SqliteSynchronous::Full)
        // Overwrites deleted content, so that a deleted account's email leaves the file.
        .pragma("secure_delete", "ON")
        // Keeps savepoint journals out of temporary files.
        .pragma("temp_store", "MEMORY")
        // 16 MiB, which holds the index pages that writes keep returning to.
        .pragma("cache_size", "-16384")
        // In pages. A longer interval copies a busy page less often, and stalls writes for longer.
        .pragma("wal_autocheckpoint", "3000")
        .connect()
        .await?;
    sqlx::migrate!().run(&mut connection).await?;
    Ok(connection)
}
