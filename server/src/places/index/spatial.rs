use rstar::RTree;
use rstar::primitives::GeomWithData;

use super::Entry;
use crate::geometry::Coordinates;

/// A nearest-neighbour index of entries.
pub struct EntryIndex<'a>(RTree<GeomWithData<[f32; 3], &'a Entry>>);

impl<'a> EntryIndex<'a> {
    pub fn new(entries: impl IntoIterator<Item = &'a Entry>) -> Self {
        let to_point =
            |entry: &'a Entry| GeomWithData::new(entry.feature.coordinates.to_cartesian(), entry);
        Self(RTree::bulk_load(
            entries.into_iter().map(to_point).collect(),
        ))
    }

    /// Returns the entries within `radius_meters` of `origin`, nearest first.
    pub fn list_nearest(
        &self,
        origin: Coordinates,
        radius_meters: f64,
    ) -> impl Iterator<Item = &'a Entry> {
        self.0
            .nearest_neighbor_iter_with_distance_2(origin.to_cartesian())
            .take_while(move |(_, squared_distance)| {
                f64::from(squared_distance.sqrt()) <= radius_meters
            })
            .map(|(point, _)| point.data)
    }
}
