//! The single writer. Operations that queue up during one disk sync share the next commit,
//! each inside its own savepoint.

use std::panic::AssertUnwindSafe;
use std::sync::Arc;

use anyhow::{Context, anyhow};
use chrono::{DateTime, Utc};
use futures_util::FutureExt;
use futures_util::future::LocalBoxFuture;
use sqlx::SqliteConnection;
use tokio::sync::{mpsc, oneshot};

use crate::clock::Clock;
use crate::cores::disable_wakeup_preemption;
use crate::error::{Error, ErrorCode, Result};

const MAX_BATCH_SIZE: usize = 64;
const QUEUE_CAPACITY: usize = 1024;

pub struct WriteTransaction {
    pub connection: SqliteConnection,
    /// The server time at which the current operation started.
    pub now: DateTime<Utc>,
}

/// Runs the caller's operation and reports whether it succeeded.
type Operation =
    Box<dyn for<'a> FnOnce(&'a mut WriteTransaction) -> LocalBoxFuture<'a, bool> + Send>;

struct Job {
    operation: Operation,
    commit_sender: oneshot::Sender<Result<(), ErrorCode>>,
}

pub(super) struct Writer {
    job_sender: mpsc::Sender<Job>,
}

impl Writer {
    /// Starts the writer thread, which ends when this `Writer` is dropped.
    pub(super) fn start(
        connection: SqliteConnection,
        clock: Arc<dyn Clock>,
    ) -> anyhow::Result<Self> {
        let (job_sender, job_receiver) = mpsc::channel(QUEUE_CAPACITY);
        let runtime = tokio::runtime::Builder::new_current_thread().build()?;
        std::thread::Builder::new()
            .name("database-writer".to_owned())
            .spawn(move || {
                disable_wakeup_preemption();
                runtime.block_on(process_jobs(connection, clock, job_receiver));
            })?;
        Ok(Self { job_sender })
    }

    pub(super) async fn run<T: Send + 'static>(
        &self,
        operation: impl AsyncFnOnce(&mut WriteTransaction) -> Result<T> + Send + 'static,
    ) -> Result<T> {
        let (result_sender, result_receiver) = oneshot::channel();
        let (commit_sender, commit_receiver) = oneshot::channel();
        let operation: Operation = Box::new(move |transaction| {
            Box::pin(async move {
                let result = operation(transaction).await;
                let has_succeeded = result.is_ok();
                // Sending fails only if the caller was cancelled, and the write still stands.
                let _ = result_sender.send(result);
                has_succeeded
            })
        });
        self.job_sender
            .send(Job {
                operation,
                commit_sender,
            })
            .await
            .map_err(|_| anyhow!("the database writer has stopped"))?;

        commit_receiver
            .await
            .context("the database writer has stopped")??;
        result_receiver
            .await
            .context("the write operation panicked")?
    }
}

async fn process_jobs(
    connection: SqliteConnection,
    clock: Arc<dyn Clock>,
    mut job_receiver: mpsc::Receiver<Job>,
) {
    let mut transaction = WriteTransaction {
        connection,
        now: clock.now(),
    };
    let mut jobs = Vec::new();
    while job_receiver.recv_many(&mut jobs, MAX_BATCH_SIZE).await > 0 {
        let (operations, commit_senders): (Vec<_>, Vec<_>) = jobs
            .drain(..)
            .map(|job| (job.operation, job.commit_sender))
            .unzip();

        let mut outcome = Ok(());
        if let Err(error) = commit_batch(&mut transaction, clock.as_ref(), operations).await {
            tracing::error!(%error, "write batch failed");
            // This fails harmlessly where SQLite has already rolled back.
            let _ = execute(&mut transaction, "ROLLBACK").await;
            outcome = Err(Error::from(error).code());
        }
        for commit_sender in commit_senders {
            let _ = commit_sender.send(outcome);
        }
    }
}

async fn commit_batch(
    transaction: &mut WriteTransaction,
    clock: &dyn Clock,
    operations: Vec<Operation>,
) -> sqlx::Result<()> {
    // Each step between two operations is one call, because every call crosses a thread.
    let mut next_statements = "BEGIN IMMEDIATE; SAVEPOINT operation";
    for operation in operations {
        execute(transaction, next_statements).await?;
        transaction.now = clock.now();
        let outcome = AssertUnwindSafe(operation(transaction))
            .catch_unwind()
            .await;
        if !matches!(outcome, Ok(true)) {
            execute(transaction, "ROLLBACK TO operation").await?;
        }
        next_statements = "RELEASE operation; SAVEPOINT operation";
    }
    execute(transaction, "COMMIT").await
}

async fn execute(transaction: &mut WriteTransaction, statements: &'static str) -> sqlx::Result<()> {
    sqlx::query(statements)
        .execute(&mut transaction.connection)
        .await?;
    Ok(())
}
