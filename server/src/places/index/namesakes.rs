//! Makes sure that no two places have the same name and region.

use std::collections::HashSet;

use itertools::Itertools;
use rayon::prelude::*;

use super::Entry;
use super::spatial::EntryIndex;
use crate::places::PlaceKind;
use crate::places::normalize::normalize_name;

const MAX_TOWN_DISTANCE_METERS: f64 = 200_000.0;
const MAX_STREET_DISTANCE_METERS: f64 = 1_000.0;
const MAX_CANDIDATES: usize = 60;
/// A place this much more prominent than its namesakes is the one that the plain name means.
const DOMINANT_WEIGHT_MARGIN: f32 = 1.0;

/// Gives each of `entries` that reads like another entry, or like one of `stored_towns`, a
/// qualifier of its own.
pub fn qualify_namesakes(entries: &mut [Entry], stored_towns: &[Entry]) {
    let all_entries = entries.iter().chain(stored_towns).collect_vec();
    let list_entries = || all_entries.iter().copied();
    let towns = EntryIndex::new(list_entries().filter(|entry| entry.feature.is_settlement()));
    let streets =
        EntryIndex::new(list_entries().filter(|entry| entry.feature.kind == PlaceKind::Street));

    let mut labels: Vec<_> = (0..all_entries.len())
        .into_par_iter()
        .map(|index| (format_label(all_entries[index]), index))
        .collect();
    labels.par_sort_unstable();
    let mut qualifiers = Vec::new();
    for group in labels.chunk_by(|a, b| a.0 == b.0).filter(|group| group.len() > 1) {
        let indexes = group.iter().map(|(_, index)| *index).collect_vec();
        let namesakes = indexes.iter().map(|&index| all_entries[index]).collect_vec();
        let mut used: HashSet<_> =
            namesakes.iter().filter_map(|entry| entry.qualifier.clone()).collect();
        // A stored town cannot be changed here, so it may already have the plain label.
        let is_plain_free = indexes.iter().all(|&index| index < entries.len());
        for index in indexes.into_iter().filter(|&index| index < entries.len()) {
            if is_plain_free && is_dominant(&entries[index], &namesakes) {
                continue;
            }
            let mut candidates = list_qualifiers(&entries[index], &towns, &streets);
            qualifiers.push((index, candidates.find(|qualifier| used.insert(qualifier.clone()))));
        }
    }
    for (index, qualifier) in qualifiers {
        entries[index].qualifier = qualifier;
    }
}

fn is_dominant(entry: &Entry, namesakes: &[&Entry]) -> bool {
    let max_weight = entry.feature.get_weight() - DOMINANT_WEIGHT_MARGIN;
    namesakes.iter().all(|other| other.id == entry.id || other.feature.get_weight() <= max_weight)
}

fn format_label(entry: &Entry) -> String {
    format!("{}, {}", normalize_name(&entry.feature.name), entry.list_region_names().join(", "))
}

/// Lists qualifiers, best first: streets (for a stop), larger towns, any towns, and then numbers.
fn list_qualifiers<'a>(
    entry: &Entry,
    towns: &EntryIndex<'a>,
    streets: &EntryIndex<'a>,
) -> impl Iterator<Item = String> {
    let feature = &entry.feature;

    let nearby_streets = streets
        .list_nearest(feature.coordinates, MAX_STREET_DISTANCE_METERS)
        .take_while(|_| feature.is_stop());
    let list_towns =
        || towns.list_nearest(feature.coordinates, MAX_TOWN_DISTANCE_METERS).take(MAX_CANDIDATES);
    let larger_towns = list_towns().filter(|town| town.feature.population > feature.population);

    (nearby_streets.map(|street| &street.feature.name))
        .chain(larger_towns.chain(list_towns()).map(|town| &town.feature.name))
        .filter(|&name| *name != feature.name && Some(name) != entry.town_names.first())
        .map(|name| format!("Near {name}"))
        .chain((1..).map(|number| format!("No. {number}")))
}
