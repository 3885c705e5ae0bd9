//! Builds the search index.
//!
//! The GeoNames batch depends on nothing else. The OpenStreetMap batch takes its states, countries
//! and many of its towns from GeoNames, so either import rebuilds it and their order is irrelevant.

mod duplicates;
mod keys;
mod namesakes;
mod spatial;
mod store;
mod towns;

use itertools::Itertools;

use super::{Area, Feature};
use duplicates::merge_duplicates;
use namesakes::qualify_namesakes;
use spatial::EntryIndex;
pub use store::{Source, count_towns, drop_replaced_batches, load_geonames_towns, save_batch};
use towns::{TownIndex, find_area, find_same_town};

/// The rows of one source.
pub struct Batch {
    entries: Vec<Entry>,
    /// Further names for entries of the other source. They add keys, but no places.
    synonyms: Vec<Entry>,
}

/// A feature and where it is.
#[derive(Clone, sqlx::FromRow)]
pub struct Entry {
    id: i32,
    #[sqlx(flatten)]
    feature: Feature,
    #[sqlx(flatten)]
    area: Area,
    /// The town that the entry is in, then other towns that an address might name.
    #[sqlx(skip)]
    town_names: Vec<String>,
    /// A nearby place that tells the entry apart from its namesakes.
    qualifier: Option<String>,
}

impl Entry {
    fn new(id: i32, feature: Feature, area: Area) -> Self {
        Self { id, feature, area, town_names: Vec::new(), qualifier: None }
    }

    /// Returns the two most specific of town, state and country.
    fn list_region_names(&self) -> impl Iterator<Item = &str> {
        let town_name = self.town_names.first().map_or("", String::as_str);
        let names = [town_name, &self.area.state_name, self.area.get_country_name()];
        names.into_iter().filter(|name| !name.is_empty()).dedup().take(2)
    }

    fn format_region(&self) -> String {
        self.qualifier.as_deref().into_iter().chain(self.list_region_names()).join(", ")
    }
}

pub fn build_geonames_batch(towns: Vec<(Feature, Area)>) -> Batch {
    let entries = (1..).zip(towns).map(|(id, (feature, area))| Entry::new(id, feature, area));
    let mut entries = merge_duplicates(entries.collect());
    qualify_namesakes(&mut entries, &[]);
    Batch { entries, synonyms: Vec::new() }
}

pub fn build_osm_batch(features: Vec<Feature>, geonames_towns: &[Entry]) -> Batch {
    let geonames_index = EntryIndex::new(geonames_towns);
    let (mut settlements, mut others, mut synonyms) = (Vec::new(), Vec::new(), Vec::new());
    for (number, feature) in (1..).zip(features) {
        if let Some(town) = find_same_town(&geonames_index, &feature) {
            let mut synonym = town.clone();
            synonym.feature.name = feature.name;
            synonym.feature.alternate_names = feature.alternate_names;
            synonyms.push(synonym);
            continue;
        }
        let area = find_area(&geonames_index, feature.coordinates);
        let entries = if feature.is_settlement() { &mut settlements } else { &mut others };
        entries.push(Entry::new(-number, feature, area));
    }

    let (mut districts, mut entries): (Vec<_>, Vec<_>) =
        merge_duplicates(settlements).into_iter().partition(|entry| entry.feature.is_district);
    let town_index = TownIndex::new(entries.iter().chain(geonames_towns));
    for entry in districts.iter_mut().chain(&mut others) {
        town_index.assign_towns(entry);
    }
    entries.extend(districts);
    entries.extend(merge_duplicates(others));
    qualify_namesakes(&mut entries, geonames_towns);
    Batch { entries, synonyms }
}
