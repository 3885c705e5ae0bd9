//! Merges the entries that describe one place, such as the ways of a street.

use std::mem::take;

use itertools::Itertools;

use super::Entry;
use crate::geometry::Bounds;
use crate::places::normalize::normalize_name;
use crate::places::{Feature, PlaceKind};

/// Entries merge if they have the same name, category and town, and lie next to each other.
pub fn merge_duplicates(mut entries: Vec<Entry>) -> Vec<Entry> {
    let get_key = |entry: &Entry| {
        let category = get_category(&entry.feature);
        // A road through several towns is a street in each of them.
        let town_name = entry
            .town_names
            .first()
            .filter(|_| category == Category::Street)
            .cloned();
        (
            normalize_name(&entry.feature.name),
            category,
            town_name,
            entry.area.state_code.clone(),
        )
    };
    entries.sort_by_cached_key(get_key);

    let mut merged = Vec::new();
    for (_, group) in &entries.into_iter().chunk_by(get_key) {
        let mut remaining = group.collect_vec();
        while !remaining.is_empty() {
            merged.extend(merge_cluster(take_cluster(&mut remaining)));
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

fn are_adjacent(a: &Feature, b: &Feature) -> bool {
    let max_gap_meters = match get_category(a) {
        Category::Settlement | Category::Street => 1500.0,
        Category::Stop => 250.0,
    };
    a.coordinates.measure_distance(b.coordinates)
        <= a.radius_meters + b.radius_meters + max_gap_meters
}

/// Removes the first entry from `entries`, with all that a chain of adjacent entries links to it.
fn take_cluster(entries: &mut Vec<Entry>) -> Vec<Entry> {
    let mut cluster = vec![entries.remove(0)];
    let mut index = 0;
    while let Some(member) = cluster.get(index) {
        let neighbors =
            entries.extract_if(.., |other| are_adjacent(&member.feature, &other.feature));
        cluster.extend(neighbors.collect_vec());
        index += 1;
    }
    cluster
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
    let alternate_names = cluster
        .iter_mut()
        .map(|entry| take(&mut entry.feature.alternate_names))
        .concat();
    let mut merged = cluster
        .into_iter()
        .min_by(|a, b| get_rank(a).total_cmp(&get_rank(b)))?;
    merged.feature.alternate_names = alternate_names;
    Some(merged)
}
