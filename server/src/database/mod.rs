//! SQLite access: a pool of readers, and one writer that every change goes through.

mod writer;

use std::path::Path;
use std::sync::Arc;
use std::thread::available_parallelism;

use anyhow::Context;
use deadpool::unmanaged::{Object, Pool};
use futures_util::future::try_join_all;
use sqlx::sqlite::{SqliteConnectOptions, SqliteJournalMode, SqliteSynchronous};
use sqlx::{ConnectOptions, SqliteConnection};

use crate::clock::Clock;
use crate::error::Result;
pub use writer::WriteTransaction;
use writer::Writer;

const READERS_PER_CORE: usize = 2;

pub struct Database {
    /// SQLx's own pool pings a connection after each use, which doubles the thread switches of a read.
    readers: Pool<SqliteConnection>,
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
            // 16 MiB, which holds the index pages that writes keep returning to.
            .pragma("cache_size", "-16384")
            // In pages. A page that changes many times between checkpoints is copied only once.
            .pragma("wal_autocheckpoint", "8000")
            .connect()
            .await?;
        sqlx::migrate!().run(&mut write_connection).await?;

        let reader_options = options.read_only(true);
        let reader_count = READERS_PER_CORE * available_parallelism()?.get();
        let readers = try_join_all((0..reader_count).map(|_| reader_options.connect())).await?;
        Ok(Self {
            readers: Pool::from(readers),
            writer: Writer::start(write_connection, clock)?,
        })
    }

    /// Waits for a read-only connection. Drop it before acquiring another.
    pub async fn acquire_reader(&self) -> Result<Object<SqliteConnection>> {
        Ok(self
            .readers
            .get()
            .await
            .context("the reader pool is closed")?)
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
