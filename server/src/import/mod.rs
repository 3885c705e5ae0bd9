//! The import commands. Each reads its files completely, then writes in one transaction, so a
//! failure at any point leaves the previous data serving.

mod extract;
mod geonames;
mod osm_features;

use std::path::{Path, PathBuf};

use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgPool, PgTransaction};

use crate::places::index::{self, Source};
use crate::places::{Feature, PlaceKind};
use crate::routing::{EdgeIndex, RoadGraph, build_graph};
use crate::storage::blobs::{Blob, fetch_blob, save_blob};
pub use geonames::read_towns;

/// The centre of a larger park can be far from every road.
const LARGE_PARK_RADIUS_METERS: f64 = 2000.0;

/// Kept so that `import-geonames` can relate the features to the new towns.
#[derive(Serialize, Deserialize)]
struct OsmFeatures(Vec<Feature>);

impl Blob for OsmFeatures {
    const NAME: &str = "OpenStreetMap feature list";
    const FORMAT_VERSION: i32 = 1;
}

pub async fn import_osm(pool: &PgPool, paths: &[PathBuf]) -> anyhow::Result<()> {
    let extract = extract::read_extracts(paths)?;
    let graph = build_graph(extract.network, extract.data_date)?;
    let mut features = OsmFeatures(extract.features);
    move_large_parks_to_roads(&mut features.0, &graph);

    let mut transaction = begin_import(pool).await?;
    tracing::info!("storing the road graph");
    save_blob(&mut transaction, &graph).await?;
    drop(graph);
    save_blob(&mut transaction, &features).await?;
    index_osm_features(&mut transaction, features).await?;
    commit_import(transaction).await
}

pub async fn import_geonames(
    pool: &PgPool,
    towns_path: &Path,
    regions_path: Option<&Path>,
) -> anyhow::Result<()> {
    tracing::info!("reading {}", towns_path.display());
    let batch = index::build_geonames_batch(read_towns(towns_path, regions_path)?);

    let mut transaction = begin_import(pool).await?;
    index::save_batch(&mut transaction, Source::Geonames, batch).await?;
    if let Some(blob) = fetch_blob::<OsmFeatures>(&mut transaction).await? {
        index_osm_features(&mut transaction, blob.decode()?).await?;
    }
    commit_import(transaction).await
}

fn move_large_parks_to_roads(features: &mut [Feature], graph: &RoadGraph) {
    let index = EdgeIndex::new(graph);
    for park in features {
        if park.kind == PlaceKind::Park
            && park.radius_meters > LARGE_PARK_RADIUS_METERS
            && let Some(snap) =
                index.snap_stop(graph, park.coordinates, park.radius_meters, |edge| {
                    !edge.is_fragment
                })
        {
            park.coordinates = snap.coordinates;
        }
    }
}

async fn index_osm_features(
    connection: &mut PgConnection,
    OsmFeatures(features): OsmFeatures,
) -> anyhow::Result<()> {
    let towns = index::load_geonames_towns(connection, &features).await?;
    index::save_batch(connection, Source::Osm, index::build_osm_batch(features, &towns)).await
}

/// Imports run one at a time, because each reads what the other kind has stored.
async fn begin_import(pool: &PgPool) -> sqlx::Result<PgTransaction<'static>> {
    pool.begin_with("BEGIN; LOCK TABLE place_batches IN EXCLUSIVE MODE").await
}

async fn commit_import(mut transaction: PgTransaction<'_>) -> anyhow::Result<()> {
    index::drop_replaced_batches(&mut transaction).await?;
    transaction.commit().await?;
    tracing::info!("import complete");
    Ok(())
}
