//! What the handlers share, and how it follows the database.

use std::sync::Arc;
use std::time::Duration;

use arc_swap::ArcSwap;
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{PgConnection, PgPool};
use tokio::sync::Semaphore;

use crate::places::index::count_towns;
use crate::routing::{RoadGraph, Router};
use crate::storage::blobs::{fetch_blob, get_blob_id};

const POLL_INTERVAL: Duration = Duration::from_secs(1);
const CONNECT_TIMEOUT: Duration = Duration::from_secs(1);
const MAX_CONCURRENT_SEARCHES: u32 = 8;

pub struct AppState {
    pub(super) search_pool: PgPool,
    /// Searches queue here and not in the pool, whose short timeout is for detecting an outage.
    pub(super) search_permits: Semaphore,
    poll_pool: PgPool,
    pub(super) snapshot: ArcSwap<Snapshot>,
}

/// The result of the latest poll. An outage keeps everything but `is_database_available`.
#[derive(Clone, Default)]
pub(super) struct Snapshot {
    pub is_database_available: bool,
    pub town_count: i32,
    pub router: Option<Arc<Router>>,
    graph_id: Option<i32>,
}

impl AppState {
    pub async fn load(options: &PgConnectOptions) -> Arc<Self> {
        let create_pool = |max_connections| {
            PgPoolOptions::new()
                .max_connections(max_connections)
                .acquire_timeout(CONNECT_TIMEOUT)
                .connect_lazy_with(options.clone())
        };
        let state = Self {
            search_pool: create_pool(MAX_CONCURRENT_SEARCHES),
            search_permits: Semaphore::new(MAX_CONCURRENT_SEARCHES as usize),
            poll_pool: create_pool(1),
            snapshot: ArcSwap::default(),
        };
        state.refresh_snapshot().await;
        Arc::new(state)
    }

    pub(super) async fn poll_database(self: Arc<Self>) {
        loop {
            tokio::time::sleep(POLL_INTERVAL).await;
            self.refresh_snapshot().await;
        }
    }

    /// Checks the database, and loads the road graph if an import has replaced it.
    pub async fn refresh_snapshot(&self) {
        let mut snapshot = Snapshot::clone(&self.snapshot.load());
        let result = self.update_snapshot(&mut snapshot).await;
        match (&result, snapshot.is_database_available) {
            (Err(error), true) => tracing::error!("the database is unavailable: {error}"),
            (Ok(()), false) => tracing::info!("the database is available"),
            _ => {}
        }
        snapshot.is_database_available = result.is_ok();
        self.snapshot.store(Arc::new(snapshot));
    }

    async fn update_snapshot(&self, snapshot: &mut Snapshot) -> anyhow::Result<()> {
        let mut connection = self.poll_pool.acquire().await?;
        snapshot.town_count = count_towns(&mut connection).await?;
        let graph_id = get_blob_id::<RoadGraph>(&mut connection).await?;
        if graph_id != snapshot.graph_id {
            if let Some(router) = load_router(&mut connection).await? {
                snapshot.router = Some(Arc::new(router));
            }
            snapshot.graph_id = graph_id;
        }
        Ok(())
    }
}

/// Returns `None` for a graph that this version cannot decode, so the previous one keeps serving.
async fn load_router(connection: &mut PgConnection) -> anyhow::Result<Option<Router>> {
    let Some(blob) = fetch_blob::<RoadGraph>(connection).await? else {
        return Ok(None);
    };
    let router = tokio::task::spawn_blocking(|| blob.decode().map(Router::new)).await?;
    match &router {
        Ok(router) => {
            tracing::info!("loaded {} junctions", router.get_graph().count_junctions());
        }
        Err(error) => tracing::error!("{error:#}"),
    }
    Ok(router.ok())
}
