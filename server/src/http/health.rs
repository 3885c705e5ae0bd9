//! `GET /health`

use std::sync::Arc;

use axum::Json;
use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;

use super::AppState;
use crate::geometry::Bounds;

pub const PATH: &str = "/health";

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Health {
    /// While this is false, `/places` answers 503 and `/route` keeps working.
    database_available: bool,
    /// The number of GeoNames towns. 0 before the first `import-geonames`.
    town_count: i32,
    /// The number of junctions in the road graph. 0 before the first `import-osm`.
    junction_count: usize,
    /// The timestamp of the oldest road extract, or of the import if no extract has one.
    #[schema(required)]
    data_date: Option<DateTime<Utc>>,
    /// The bounding box of the roads.
    #[schema(required)]
    bounds: Option<Bounds>,
}

/// Describe the data that this server has loaded.
///
/// The values follow an import within about a second. This endpoint has no rate limit.
#[utoipa::path(
    get,
    path = PATH,
    operation_id = "getHealth",
    responses((status = 200, description = "The server can answer requests.", body = Health))
)]
pub async fn get_health(State(state): State<Arc<AppState>>) -> Json<Health> {
    let snapshot = state.snapshot.load();
    let graph = snapshot.router.as_ref().map(|router| router.get_graph());
    Json(Health {
        database_available: snapshot.is_database_available,
        town_count: snapshot.town_count,
        junction_count: graph.map_or(0, |graph| graph.count_junctions()),
        data_date: graph.map(|graph| graph.data_date),
        bounds: graph.map(|graph| graph.bounds),
    })
}
