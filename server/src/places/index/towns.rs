//! Relates features to the towns around them. Boundaries are not used: extracts often clip them.

use itertools::Itertools;

use super::Entry;
use super::spatial::{CircleIndex, EntryIndex};
use crate::geometry::Coordinates;
use crate::places::normalize::{is_abbreviation, normalize_name};
use crate::places::{Area, Feature, find_time_zone};

/// A town further away says nothing about where a feature is.
const MAX_TOWN_DISTANCE_METERS: f64 = 150_000.0;
/// How far apart the two sources may put the centre of one town.
const SAME_TOWN_METERS: f64 = 8_000.0;
const SIMILAR_NAME_METERS: f64 = 2_000.0;
const MAX_AREA_CANDIDATES: usize = 20;

/// Returns the GeoNames town that `feature` duplicates: either one's name is a name of the other.
pub fn find_same_town<'a>(towns: &EntryIndex<'a>, feature: &Feature) -> Option<&'a Entry> {
    if !feature.is_settlement() {
        return None;
    }
    let key = normalize_name(&feature.name);
    let candidates = towns
        .list_nearest(feature.coordinates, SAME_TOWN_METERS)
        .map(|town| (town, normalize_name(&town.feature.name)));
    candidates
        .filter(|(town, town_key)| {
            let distance = town.feature.coordinates.measure_distance(feature.coordinates);
            *town_key == key
                || has_alternate_name(&town.feature, &key)
                || has_alternate_name(feature, town_key)
                || (distance <= SIMILAR_NAME_METERS
                    && strip_article(&key) == strip_article(town_key))
        })
        .find_or_first(|(_, town_key)| *town_key == key)
        .map(|(town, _)| town)
}

fn has_alternate_name(feature: &Feature, key: &str) -> bool {
    feature.alternate_names.iter().any(|name| normalize_name(name) == key)
}

/// Removes a first word of one or two letters, as in Il-Munxar or El Tarter.
fn strip_article(key: &str) -> &str {
    match key.split_once(' ') {
        Some((article, rest)) if article.len() <= 2 && !is_abbreviation(article) => rest,
        _ => key,
    }
}

/// Returns the area of the nearest town, preferring one in the same time zone: time zones end at
/// national borders.
pub fn find_area(towns: &EntryIndex, position: Coordinates) -> Area {
    let time_zone = find_time_zone(position);
    towns
        .list_nearest(position, MAX_TOWN_DISTANCE_METERS)
        .take(MAX_AREA_CANDIDATES)
        .find_or_first(|town| find_time_zone(town.feature.coordinates) == time_zone)
        .map(|town| town.area.clone())
        .unwrap_or_default()
}

/// The towns that streets and stops can belong to.
pub struct TownIndex<'a> {
    centers: EntryIndex<'a>,
    extents: CircleIndex<&'a Entry>,
}

impl<'a> TownIndex<'a> {
    pub fn new(settlements: impl Iterator<Item = &'a Entry>) -> Self {
        let towns = settlements.filter(|entry| !entry.feature.is_district).collect_vec();
        let extents =
            towns.iter().map(|&town| (town.feature.coordinates, estimate_radius(town), town));
        Self { extents: CircleIndex::new(extents), centers: EntryIndex::new(towns) }
    }

    /// Assigns `entry` to the town whose radius it is deepest inside, otherwise to the nearest.
    pub fn assign_towns(&self, entry: &mut Entry) {
        let position = entry.feature.coordinates;
        let get_relative_distance = |town: &Entry| {
            position.measure_distance(town.feature.coordinates) / estimate_radius(town)
        };
        let is_same_country = |town: &&Entry| town.area.country_code == entry.area.country_code;

        let enclosing = self
            .extents
            .list_candidates(position, 0.0)
            .filter(|town| is_same_country(town) && get_relative_distance(town) <= 1.0)
            .sorted_by(|a, b| get_relative_distance(a).total_cmp(&get_relative_distance(b)));
        let nearest =
            self.centers.list_nearest(position, MAX_TOWN_DISTANCE_METERS).find(is_same_country);
        let towns = enclosing.chain(nearest).unique_by(|town| town.id).collect_vec();

        entry.town_names = towns.iter().map(|town| town.feature.name.clone()).collect();
        if let Some(town) = towns.first() {
            entry.area = town.area.clone();
        }
    }
}

/// Returns meters: 2 km for a thousand inhabitants, 20 km for a million.
fn estimate_radius(town: &Entry) -> f64 {
    200.0 * f64::from(town.feature.population.max(1)).cbrt()
}
