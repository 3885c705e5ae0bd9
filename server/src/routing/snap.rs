//! Finds the position on a road that is nearest to a stop.

use geo::{Coord, Vector2DOps};
use itertools::Itertools;
use rstar::primitives::{GeomWithData, Rectangle};
use rstar::{AABB, RTree};

use super::graph::{Edge, EdgeKind, RoadGraph};
use crate::geometry::{Coordinates, LocalPlane};

/// A stop above a tunnel belongs to a surface road, unless that is this much further away.
const TUNNEL_PENALTY_METERS: f64 = 500.0;

/// One bounding box for each edge that a stop can be on.
pub struct EdgeIndex(RTree<GeomWithData<Rectangle<[f32; 3]>, u32>>);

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

impl EdgeIndex {
    pub fn new(graph: &RoadGraph) -> Self {
        let boxes = (0..)
            .zip(&graph.edges)
            .filter(|(_, edge)| edge.kind != EdgeKind::Ferry)
            .map(|(index, edge)| {
                let shape = graph.get_shape(edge).iter();
                let points = shape
                    .map(|point| point.unpack().to_cartesian())
                    .collect_vec();
                GeomWithData::new(AABB::from_points(&points).into(), index)
            });
        Self(RTree::bulk_load(boxes.collect()))
    }

    /// Returns the nearest position within `radius_meters` on an edge that `is_eligible` accepts.
    pub fn snap_stop<'a>(
        &self,
        graph: &'a RoadGraph,
        stop: Coordinates,
        radius_meters: f64,
        is_eligible: impl Fn(&Edge) -> bool,
    ) -> Option<Snap<'a>> {
        let plane = LocalPlane::new(stop);
        let mut best = None;
        let mut best_score = f64::INFINITY;
        for (entry, box_distance) in self
            .0
            .nearest_neighbor_iter_with_distance_2(stop.to_cartesian())
        {
            if f64::from(box_distance.sqrt()) > best_score.min(radius_meters) {
                break;
            }
            let edge = &graph.edges[entry.data as usize];
            if !is_eligible(edge) {
                continue;
            }
            let snap = project_origin(graph, edge, &plane);
            let penalty = if edge.kind == EdgeKind::Tunnel {
                TUNNEL_PENALTY_METERS
            } else {
                0.0
            };
            if snap.distance_meters <= radius_meters && snap.distance_meters + penalty < best_score
            {
                best_score = snap.distance_meters + penalty;
                best = Some(snap);
            }
        }
        best
    }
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
        let fraction = divide_or_zero(-start.dot_product(vector), vector.magnitude_squared());
        let fraction = fraction.clamp(0.0, 1.0);
        let distance = (start + vector * fraction).magnitude();
        if distance < distance_meters {
            (segment_index, segment_fraction) = (index, fraction);
            distance_meters = distance;
            offset_meters = length_meters + fraction * vector.magnitude();
        }
        length_meters += vector.magnitude();
    }

    let (start, end) = (
        shape[segment_index].unpack(),
        shape[segment_index + 1].unpack(),
    );
    let coordinates = Coordinates {
        lat: start.lat + (end.lat - start.lat) * segment_fraction,
        lon: start.lon + (end.lon - start.lon) * segment_fraction,
    };
    let fraction = divide_or_zero(offset_meters, length_meters);
    Snap {
        edge,
        coordinates,
        segment_index,
        fraction,
        distance_meters,
    }
}

/// Distinct nodes can have the same coordinates, so a length can be zero.
fn divide_or_zero(dividend: f64, divisor: f64) -> f64 {
    if divisor > 0.0 {
        dividend / divisor
    } else {
        0.0
    }
}
