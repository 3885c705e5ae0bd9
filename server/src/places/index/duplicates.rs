//! Merges the entries that describe one place, such as the ways of a street.

use std::mem::take;

use itertools::Itertools;
use petgraph::unionfind::UnionFind;
use rayon::prelude::*;

use super::Entry;
use super::spatial::CircleIndex;
use crate::geometry::Bounds;
use crate::places::normalize::normalize_name;
use crate::places::{Feature, PlaceKind};

const DEFAULT_GAP_METERS: f64 = 1500.0;
/// Branches of one chain can be close together.
const BUSINESS_GAP_METERS: f64 = 200.0;
/// GeoNames lists some towns twice, with one population and two positions.
const SAME_POPULATION_GAP_METERS: f64 = 5000.0;
const MIN_DISTINCTIVE_POPULATION: i32 = 500;

/// Entries merge if they have the same name and category, and lie next to each other.
pub fn merge_duplicates(mut entries: Vec<Entry>) -> Vec<Entry> {
    let get_key =
        |entry: &Entry| (normalize_name(&entry.feature.name), get_category(&entry.feature));
    entries.par_sort_by_cached_key(get_key);

    let mut merged = Vec::new();
    for (_, namesakes) in &entries.into_iter().chunk_by(get_key) {
        let namesakes = namesakes.collect_vec();
        let get_place_key =
            |(cluster_id, entry): &(usize, Entry)| (*cluster_id, get_division(entry));
        let members = find_clusters(&namesakes).into_iter().zip(namesakes);
        for (_, place) in &members.sorted_by_cached_key(get_place_key).chunk_by(get_place_key) {
            merged.extend(merge_cluster(place.map(|(_, entry)| entry).collect()));
        }
    }
    merged
}

#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
enum Category {
    Settlement,
    Street,
    Stop,
}

fn get_category(feature: &Feature) -> Category {
    match feature.kind {
        PlaceKind::City | PlaceKind::Town => Category::Settlement,
        PlaceKind::Street => Category::Street,
        _ => Category::Stop,
    }
}

/// A road is a street in each town that it crosses, and twin towns at a border stay apart.
fn get_division(entry: &Entry) -> Option<String> {
    match get_category(&entry.feature) {
        Category::Settlement | Category::Street => Some(entry.format_region()),
        Category::Stop => None,
    }
}

fn are_adjacent(a: &Feature, b: &Feature) -> bool {
    let is_business =
        |feature: &Feature| matches!(feature.kind, PlaceKind::Fuel | PlaceKind::Hotel);
    let max_gap_meters =
        if a.population == b.population && a.population >= MIN_DISTINCTIVE_POPULATION {
            SAME_POPULATION_GAP_METERS
        } else if is_business(a) || is_business(b) {
            BUSINESS_GAP_METERS
        } else {
            DEFAULT_GAP_METERS
        };
    let distance = a.coordinates.measure_distance(b.coordinates);
    distance - a.radius_meters - b.radius_meters <= max_gap_meters
}

/// Returns a cluster id for each entry. A chain of adjacent entries is one cluster.
fn find_clusters(entries: &[Entry]) -> Vec<usize> {
    let features = entries.iter().map(|entry| &entry.feature).enumerate();
    let circles = CircleIndex::new(
        features
            .clone()
            .map(|(index, feature)| (feature.coordinates, feature.radius_meters, index)),
    );
    let mut clusters = UnionFind::new(entries.len());
    for (index, feature) in features {
        let radius = feature.radius_meters + SAME_POPULATION_GAP_METERS;
        for other_index in circles.list_candidates(feature.coordinates, radius) {
            if other_index < index && are_adjacent(feature, &entries[other_index].feature) {
                clusters.union(index, other_index);
            }
        }
    }
    clusters.into_labeling()
}

/// Keeps the middle way of a street, the node of a town, and the most prominent entry of a stop.
fn merge_cluster(mut cluster: Vec<Entry>) -> Option<Entry> {
    let center =
        Bounds::from_points(cluster.iter().map(|entry| entry.feature.coordinates))?.get_center();
    let get_rank = |Entry { feature, .. }: &Entry| match get_category(feature) {
        Category::Street => center.measure_distance(feature.coordinates),
        Category::Settlement if feature.radius_meters > 0.0 => feature.radius_meters,
        _ => -f64::from(feature.get_weight()),
    };
    let alternate_names =
        cluster.iter_mut().map(|entry| take(&mut entry.feature.alternate_names)).concat();
    let mut merged = cluster.into_iter().min_by(|a, b| get_rank(a).total_cmp(&get_rank(b)))?;
    merged.feature.alternate_names = alternate_names;
    Some(merged)
}
