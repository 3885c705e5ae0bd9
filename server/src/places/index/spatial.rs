use rstar::primitives::{GeomWithData, Rectangle};
use rstar::{AABB, RTree};

use super::Entry;
use crate::geometry::Coordinates;

/// A nearest-neighbour index of entries.
pub struct EntryIndex<'a>(RTree<GeomWithData<[f32; 3], &'a Entry>>);

impl<'a> EntryIndex<'a> {
    pub fn new(entries: impl IntoIterator<Item = &'a Entry>) -> Self {
        let to_point =
            |entry: &'a Entry| GeomWithData::new(entry.feature.coordinates.to_cartesian(), entry);
        Self(RTree::bulk_load(entries.into_iter().map(to_point).collect()))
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

/// An index of circles, for overlap queries.
pub struct CircleIndex<T>(RTree<GeomWithData<Rectangle<[f32; 3]>, T>>);

impl<T: Copy> CircleIndex<T> {
    /// Each circle is a centre, a radius in meters and a value.
    pub fn new(circles: impl Iterator<Item = (Coordinates, f64, T)>) -> Self {
        let boxes = circles.map(|(center, radius, value)| {
            GeomWithData::new(enclose_circle(center, radius).into(), value)
        });
        Self(RTree::bulk_load(boxes.collect()))
    }

    /// Returns the values of the circles whose bounding boxes overlap that of the given circle.
    pub fn list_candidates(
        &self,
        center: Coordinates,
        radius_meters: f64,
    ) -> impl Iterator<Item = T> {
        self.0
            .locate_in_envelope_intersecting(enclose_circle(center, radius_meters))
            .map(|found| found.data)
    }
}

fn enclose_circle(center: Coordinates, radius_meters: f64) -> AABB<[f32; 3]> {
    let (center, radius) = (center.to_cartesian(), radius_meters as f32);
    AABB::from_corners(center.map(|axis| axis - radius), center.map(|axis| axis + radius))
}
