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

/// Two namesakes are adjacent if their circles of this radius overlap.
fn get_merge_radius(feature: &Feature) -> f64 {
    let margin_meters = match feature.kind {
        // Branches of one chain can be close together.
        PlaceKind::Fuel | PlaceKind::Hotel => 100.0,
        _ => 750.0,
    };
    feature.radius_meters + margin_meters
}

/// Returns a cluster id for each entry. A chain of adjacent entries is one cluster.
fn find_clusters(entries: &[Entry]) -> Vec<usize> {
    let circles = entries
        .iter()
        .enumerate()
        .map(|(index, Entry { feature, .. })| {
            (feature.coordinates, get_merge_radius(feature), index)
        })
        .collect_vec();
    let circle_index = CircleIndex::new(circles.iter().copied());
    let mut clusters = UnionFind::new(entries.len());
    for &(center, radius, index) in &circles {
        for other_index in circle_index.list_candidates(center, radius) {
            let (other_center, other_radius, _) = circles[other_index];
            if center.measure_distance(other_center) <= radius + other_radius {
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
