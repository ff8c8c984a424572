//! Read-only connections. SQLx's own pool pings a connection after each use, which doubles the
//! thread switches of a read.

use std::thread::available_parallelism;

use anyhow::Context;
use deadpool::unmanaged::{Object, Pool};
use futures_util::future::try_join_all;
use sqlx::sqlite::SqliteConnectOptions;
use sqlx::{ConnectOptions, SqliteConnection};

use crate::cores::{get_current_core, run_pinned};
use crate::error::Result;

const CONNECTIONS_PER_CORE: usize = 2;

/// One pool for each pinned core, or a single pool where none is pinned.
pub(super) struct Readers(Vec<(Option<usize>, Pool<SqliteConnection>)>);

impl Readers {
    pub(super) async fn open(
        options: &SqliteConnectOptions,
        pinned_cores: &[usize],
    ) -> anyhow::Result<Self> {
        let mut pools = Vec::new();
        for &core in pinned_cores {
            pools.push((
                Some(core),
                run_pinned(Some(core), open_pool(options, CONNECTIONS_PER_CORE)).await?,
            ));
        }
        if pools.is_empty() {
            pools.push((
                None,
                open_pool(
                    options,
                    CONNECTIONS_PER_CORE * available_parallelism()?.get(),
                )
                .await?,
            ));
        }
        Ok(Self(pools))
    }

    pub(super) async fn acquire(&self) -> Result<Object<SqliteConnection>> {
        let current_core = Some(get_current_core());
        let (_, pool) = self
            .0
            .iter()
            .find(|(core, _)| *core == current_core)
            .unwrap_or(&self.0[0]);
        Ok(pool.get().await.context("the reader pool is closed")?)
    }
}

async fn open_pool(
    options: &SqliteConnectOptions,
    connection_count: usize,
) -> sqlx::Result<Pool<SqliteConnection>> {
    Ok(
        try_join_all((0..connection_count).map(|_| options.connect()))
            .await?
            .into(),
    )
}
