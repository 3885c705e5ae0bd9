//! Writes batches to PostgreSQL, and reads back what an import needs.

use std::iter::repeat;

use itertools::Itertools;
use rayon::prelude::*;
use sqlx::PgConnection;

use super::keys::{format_contexts, list_keys};
use super::{Batch, Entry};
use crate::places::grid::{get_cell, list_surrounding_cells};
use crate::places::{Feature, find_time_zone};
use crate::storage::partitions::{attach_partition, drop_partition};

#[derive(Clone, Copy, Debug, sqlx::Type)]
#[sqlx(type_name = "place_source", rename_all = "lowercase")]
pub enum Source {
    Geonames,
    Osm,
}

/// Adds `batch` beside the previous batch of `source`: see [`drop_replaced_batches`].
pub async fn save_batch(
    connection: &mut PgConnection,
    source: Source,
    batch: Batch,
) -> anyhow::Result<()> {
    tracing::info!(?source, "indexing {} places", batch.entries.len());
    let batch_id: i32 = sqlx::query_scalar(
        "INSERT INTO place_batches (source, place_count) VALUES ($1, $2) RETURNING id",
    )
    .bind(source)
    .bind(i32::try_from(batch.entries.len())?)
    .fetch_one(&mut *connection)
    .await?;
    save_keys(connection, batch_id, &batch).await?;
    save_places(connection, batch_id, &batch.entries).await
}

async fn save_places(
    connection: &mut PgConnection,
    batch_id: i32,
    entries: &[Entry],
) -> anyhow::Result<()> {
    let rows = entries.iter().map(|entry @ Entry { feature, area, .. }| {
        (
            batch_id,
            entry.id,
            feature.coordinates,
            feature.kind,
            &feature.name,
            entry.format_region(),
            find_time_zone(feature.coordinates),
            feature.is_district,
            get_cell(feature.coordinates),
            feature.population,
            &area.country_code,
            &area.state_code,
            &area.state_name,
            &entry.qualifier,
            feature.alternate_names.join("\t"),
        )
    });
    attach_partition(connection, "places", batch_id, rows).await
}

async fn save_keys(
    connection: &mut PgConnection,
    batch_id: i32,
    batch: &Batch,
) -> anyhow::Result<()> {
    let entries = batch.entries.par_iter().chain(&batch.synonyms);
    let owners: Vec<_> = entries.map(|entry| (entry, format_contexts(entry))).collect();
    let mut keys: Vec<_> = owners
        .par_iter()
        .flat_map_iter(|owner| list_keys(&owner.0.feature).into_iter().zip(repeat(owner)))
        .collect();
    // In this order a range of keys is contiguous on disk, and equal keys are read heaviest first.
    keys.par_sort_by(|(a, _), (b, _)| a.text.cmp(&b.text).then(b.weight.total_cmp(&a.weight)));

    let rows = keys.into_iter().map(|(key, (entry, contexts))| {
        let position = entry.feature.coordinates;
        (
            batch_id,
            entry.id,
            position,
            get_cell(position),
            key.weight,
            key.matches_prefix,
            key.text,
            contexts,
        )
    });
    attach_partition(connection, "place_keys", batch_id, rows).await
}

/// Drops all but the latest batch of each source. This blocks searches, so commit right after it.
pub async fn drop_replaced_batches(connection: &mut PgConnection) -> sqlx::Result<()> {
    let batch_ids: Vec<i32> = sqlx::query_scalar(
        "DELETE FROM place_batches
         WHERE id NOT IN (SELECT max(id) FROM place_batches GROUP BY source) RETURNING id",
    )
    .fetch_all(&mut *connection)
    .await?;
    for batch_id in batch_ids {
        // A search locks the tables in this order too, which rules out a deadlock.
        drop_partition(connection, "place_keys", batch_id).await?;
        drop_partition(connection, "places", batch_id).await?;
    }
    Ok(())
}

/// Returns the towns of the latest GeoNames batch that are in or around the cells of `features`.
pub async fn load_geonames_towns(
    connection: &mut PgConnection,
    features: &[Feature],
) -> sqlx::Result<Vec<Entry>> {
    let cells = features.iter().map(|feature| get_cell(feature.coordinates)).unique();
    sqlx::query_as(
        r"SELECT id, name, string_to_array(alternate_names, E'\t') AS alternate_names, kind,
                 lat, lon, population, is_district, country_code, state_code, state_name,
                 nullif(qualifier, '') AS qualifier
          FROM places
          WHERE batch_id = (SELECT max(id) FROM place_batches WHERE source = 'geonames')
            AND cell IN (SELECT unnest($1))
          ORDER BY id",
    )
    .bind(cells.flat_map(list_surrounding_cells).unique().collect_vec())
    .fetch_all(connection)
    .await
}

/// Returns the number of GeoNames towns.
pub async fn count_towns(connection: &mut PgConnection) -> sqlx::Result<i32> {
    sqlx::query_scalar(
        "SELECT coalesce(max(place_count), 0) FROM place_batches WHERE source = 'geonames'",
    )
    .fetch_one(connection)
    .await
}
