//! Finds the position on a road that is nearest to a stop.

use geo::{Coord, Vector2DOps};
use itertools::Itertools;
use static_aabb2d_index::{StaticAABB2DIndex, StaticAABB2DIndexBuilder};

use super::graph::{Edge, EdgeKind, RoadGraph};
use crate::geometry::{Bounds, Coordinates, LocalPlane};

/// A stop above a tunnel belongs to a surface road, unless that is this much further away.
const TUNNEL_PENALTY_METERS: f64 = 500.0;
/// Most stops are beside a road, so the search starts small and widens.
const SEARCH_RADII_METERS: [f64; 4] = [20.0, 150.0, 1000.0, f64::INFINITY];

/// The bounding box of each edge in degrees, in a packed R-tree.
pub struct EdgeIndex(StaticAABB2DIndex<f32>);

/// A position on an edge.
#[derive(Clone, Copy)]
pub struct Snap<'a> {
    pub edge: &'a Edge,
    pub coordinates: Coordinates,
    /// The position is between the shape points `segment_index` and `segment_index + 1`.
    pub segment_index: usize,
    /// The share of the edge's length that precedes the position.
    pub fraction: f64,
    /// The distance from the stop.
    pub distance_meters: f64,
}

impl Snap<'_> {
    fn get_penalized_distance(&self) -> f64 {
        match self.edge.kind {
            EdgeKind::Tunnel => self.distance_meters + TUNNEL_PENALTY_METERS,
            _ => self.distance_meters,
        }
    }
}

impl EdgeIndex {
    pub fn new(graph: &RoadGraph) -> Self {
        let mut builder = StaticAABB2DIndexBuilder::new(graph.edges.len());
        for edge in &graph.edges {
            let points = graph.get_shape(edge).iter().map(|point| point.unpack());
            let bounds = Bounds::from_points(points).expect("an edge has two or more points");
            let [west, south, east, north] = to_corners(bounds);
            builder.add(west, south, east, north);
        }
        Self(builder.build().expect("every edge has a box"))
    }

    /// Returns the nearest position within `max_meters` on a road that `is_eligible` accepts.
    pub fn snap_stop<'a>(
        &self,
        graph: &'a RoadGraph,
        stop: Coordinates,
        max_meters: f64,
        is_eligible: impl Fn(&Edge) -> bool,
    ) -> Option<Snap<'a>> {
        let plane = LocalPlane::new(stop);
        SEARCH_RADII_METERS.into_iter().find_map(|radius| {
            let [west, south, east, north] = to_corners(plane.get_bounds(radius.min(max_meters)));
            self.0
                .query(west, south, east, north)
                .into_iter()
                .map(|index| &graph.edges[index])
                .filter(|edge| edge.kind != EdgeKind::Ferry && is_eligible(edge))
                .map(|edge| project_origin(graph, edge, &plane))
                .filter(|snap| snap.distance_meters <= max_meters)
                .min_by(|a, b| a.get_penalized_distance().total_cmp(&b.get_penalized_distance()))
                .filter(|snap| snap.get_penalized_distance() <= radius)
        })
    }
}

fn to_corners(bounds: Bounds) -> [f32; 4] {
    [bounds.west, bounds.south, bounds.east, bounds.north].map(|degrees| degrees as f32)
}

/// Returns the position on `edge` that is nearest to the origin of `plane`.
fn project_origin<'a>(graph: &RoadGraph, edge: &'a Edge, plane: &LocalPlane) -> Snap<'a> {
    let shape = graph.get_shape(edge);
    let points = shape.iter().map(|point| plane.project(point.unpack()));

    let (mut segment_index, mut segment_fraction) = (0, 0.0);
    let mut distance_meters = f64::INFINITY;
    let (mut offset_meters, mut length_meters) = (0.0, 0.0);
    for (index, (start, end)) in points.tuple_windows::<(Coord, Coord)>().enumerate() {
        let vector = end - start;
        let squared_length = vector.magnitude_squared();
        let fraction = divide_or_zero(-start.dot_product(vector), squared_length);
        let fraction = fraction.clamp(0.0, 1.0);
        let distance = (start + vector * fraction).magnitude_squared().sqrt();
        if distance < distance_meters {
            (segment_index, segment_fraction) = (index, fraction);
            distance_meters = distance;
            offset_meters = length_meters + fraction * squared_length.sqrt();
        }
        length_meters += squared_length.sqrt();
    }

    let (start, end) = (shape[segment_index].unpack(), shape[segment_index + 1].unpack());
    let coordinates = Coordinates {
        lat: start.lat + (end.lat - start.lat) * segment_fraction,
        lon: start.lon + (end.lon - start.lon) * segment_fraction,
    };
    let fraction = divide_or_zero(offset_meters, length_meters);
    Snap { edge, coordinates, segment_index, fraction, distance_meters }
}

/// Distinct nodes can have the same coordinates, so a length can be zero.
fn divide_or_zero(dividend: f64, divisor: f64) -> f64 {
    if divisor > 0.0 { dividend / divisor } else { 0.0 }
}
