//! The SQL of the search. Every scan has a `LIMIT`, so its cost does not grow with the data.

use itertools::Itertools;
use sqlx::PgConnection;

use super::query::{Correction, KeyRange, Split};
use crate::geometry::Coordinates;
use crate::places::Place;
use crate::places::grid::{get_cell, list_surrounding_cells};

#[derive(sqlx::FromRow)]
pub struct KeyMatch {
    pub place_id: i32,
    pub weight: f32,
    pub lat: f32,
    pub lon: f32,
    /// The part of the key after the typed name.
    pub untyped_suffix: String,
    /// The words that were typed after the name.
    pub typed_context: String,
    /// The words of the place's town, state and country, if `typed_context` is not empty.
    pub context: String,
}

/// A short prefix has too many keys to read. Its first keys include the exact matches, and the
/// partial indexes and the grid supply the prominent and the nearby ones.
pub async fn find_prefixes(
    connection: &mut PgConnection,
    ranges: &[KeyRange],
    origin: Option<Coordinates>,
) -> sqlx::Result<Vec<KeyMatch>> {
    sqlx::query_as(
        "SELECT place_id, weight, lat, lon, substr(key, length(low) + 1) AS untyped_suffix,
                '' AS typed_context, '' AS context
         FROM unnest($1::text[], $2::text[]) AS ranges (low, high), LATERAL (
             (SELECT * FROM place_keys
              WHERE key >= low AND key < high AND (matches_prefix OR key = low)
              ORDER BY key LIMIT 200)
             UNION ALL
             (SELECT * FROM place_keys
              WHERE key >= low AND key < high AND matches_prefix AND weight >= 4
              ORDER BY key LIMIT 300)
             UNION ALL
             (SELECT * FROM place_keys
              WHERE key >= low AND key < high AND matches_prefix AND weight >= 5.5
              ORDER BY key LIMIT 300)
             UNION ALL
             SELECT nearby.* FROM unnest($3::integer[]) AS cells (id), LATERAL (
                 SELECT * FROM place_keys
                 WHERE cell = cells.id AND key >= low AND key < high AND matches_prefix
                 ORDER BY key LIMIT 150
             ) AS nearby
         ) AS found",
    )
    .bind(ranges.iter().map(|range| range.start.as_str()).collect_vec())
    .bind(ranges.iter().map(|range| range.end.as_str()).collect_vec())
    .bind(origin.map(get_cell).into_iter().flat_map(list_surrounding_cells).collect_vec())
    .fetch_all(connection)
    .await
}

pub async fn find_in_context(
    connection: &mut PgConnection,
    splits: &[Split],
) -> sqlx::Result<Vec<KeyMatch>> {
    if splits.is_empty() {
        return Ok(Vec::new());
    }
    sqlx::query_as(
        "SELECT place_id, weight, lat, lon, substr(key, length(low) + 1) AS untyped_suffix,
                typed_context, context
         FROM unnest($1::text[], $2::text[], $3::text[]) AS splits (low, high, typed_context),
              to_word_patterns(typed_context) AS patterns, LATERAL (
             SELECT * FROM (
                 SELECT * FROM place_keys WHERE key >= low AND key < high ORDER BY key LIMIT 30000
             ) AS namesakes
             WHERE (matches_prefix OR key = low OR key NOT LIKE '% %')
               AND context || nearby_context LIKE ALL (patterns)
             LIMIT 200
         ) AS found",
    )
    .bind(splits.iter().map(|split| split.keys.start.as_str()).collect_vec())
    .bind(splits.iter().map(|split| split.keys.end.as_str()).collect_vec())
    .bind(splits.iter().map(|split| split.context.as_str()).collect_vec())
    .fetch_all(connection)
    .await
}

/// With `is_prefix`, a key may continue after the corrected name.
pub async fn find_corrections(
    connection: &mut PgConnection,
    correction: &Correction,
    is_prefix: bool,
) -> sqlx::Result<Vec<KeyMatch>> {
    let literal_prefixes =
        correction.patterns.iter().filter_map(|pattern| pattern.split('_').next());
    sqlx::query_as(
        "SELECT place_id, weight, lat, lon, substr(key, length(pattern) + 1) AS untyped_suffix,
                $3 AS typed_context, context
         FROM unnest($1::text[], $2::text[]) AS edits (pattern, low), LATERAL (
             SELECT DISTINCT key AS corrected_key FROM (
                 SELECT key FROM place_keys
                 WHERE key >= low AND key < low || '~' ORDER BY key LIMIT 10000
             ) AS index_only_scan
             WHERE key LIKE (SELECT pattern || CASE WHEN $4 THEN '%' ELSE '' END)
             LIMIT 20
         ) AS corrections, LATERAL (
             SELECT * FROM place_keys
             WHERE key = corrected_key AND (key LIKE pattern OR ($4 AND matches_prefix))
               AND context || nearby_context LIKE ALL ((SELECT to_word_patterns($3))::text[])
             LIMIT 100
         ) AS found
         LIMIT 1000",
    )
    .bind(&correction.patterns)
    .bind(literal_prefixes.collect_vec())
    .bind(&correction.context)
    .bind(is_prefix)
    .fetch_all(connection)
    .await
}

/// Returns the places in the order of `ids`.
pub async fn load_places(connection: &mut PgConnection, ids: &[i32]) -> sqlx::Result<Vec<Place>> {
    sqlx::query_as(
        "SELECT name, lat, lon, region, kind, time_zone FROM places
         WHERE id = ANY ($1) ORDER BY array_position($1, id)",
    )
    .bind(ids)
    .fetch_all(connection)
    .await
}

/// The index measures in degrees, so the nearest town in meters is not always the first.
pub async fn load_towns_around(
    connection: &mut PgConnection,
    position: Coordinates,
) -> sqlx::Result<Vec<Place>> {
    sqlx::query_as(
        "SELECT name, lat, lon, region, kind, time_zone FROM places
         WHERE kind IN ('city', 'town') AND NOT is_district
         ORDER BY point(lon, lat) <-> point($1, $2) LIMIT 30",
    )
    .bind(position.lon)
    .bind(position.lat)
    .fetch_all(connection)
    .await
}
