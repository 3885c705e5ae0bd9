//! Turns a path into the route that the API returns.

use serde::Serialize;
use utoipa::ToSchema;

use super::graph::{DirectedEdge, Direction, RoadGraph};
use super::landmarks::{Landmark, find_landmarks};
use super::snap::Snap;
use crate::geometry::Coordinates;

const POLYLINE_PRECISION: u32 = 5;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Route {
    /// An encoded polyline of precision 5, within about 10 m of the road.
    pub polyline: String,
    pub distance_meters: u32,
    pub duration_seconds: u32,
    /// The passes and long tunnels on the route, in driving order.
    pub landmarks: Vec<Landmark>,
}

/// The part of one edge that a path covers. Without `start` or `end`, it extends to the junction.
#[derive(Clone, Copy)]
pub struct Leg<'a> {
    pub directed: DirectedEdge<'a>,
    pub start: Option<&'a Snap<'a>>,
    pub end: Option<&'a Snap<'a>>,
}

impl Leg<'_> {
    /// Returns the share of the edge that the leg covers. It is negative if `end` precedes `start`.
    pub fn get_share(&self) -> f64 {
        let get_progress = |snap: &Snap| match self.directed.direction {
            Direction::Forward => snap.fraction,
            Direction::Backward => 1.0 - snap.fraction,
        };
        self.end.map_or(1.0, get_progress) - self.start.map_or(0.0, get_progress)
    }

    pub fn get_weight(&self) -> usize {
        (f64::from(self.directed.cost.weight.get()) * self.get_share()) as usize
    }

    pub fn get_length(&self) -> f64 {
        f64::from(self.directed.edge.length_meters) * self.get_share()
    }

    fn get_duration(&self) -> f64 {
        f64::from(self.directed.cost.duration_seconds) * self.get_share()
    }

    pub fn get_first_point(&self, graph: &RoadGraph) -> Coordinates {
        self.start.map_or_else(|| self.get_shape_point(graph, 0), |snap| snap.coordinates)
    }

    /// `index` counts the edge's shape points in the direction of travel.
    fn get_shape_point(&self, graph: &RoadGraph, index: usize) -> Coordinates {
        let shape = graph.get_shape(self.directed.edge);
        match self.directed.direction {
            Direction::Forward => shape[index].unpack(),
            Direction::Backward => shape[shape.len() - 1 - index].unpack(),
        }
    }

    /// Appends every point but the first, which is the last point of the previous leg.
    fn append_points(&self, graph: &RoadGraph, points: &mut Vec<Coordinates>) {
        let point_count = self.directed.edge.shape.len();
        let get_next_index = |snap: &Snap| match self.directed.direction {
            Direction::Forward => snap.segment_index + 1,
            Direction::Backward => point_count - 1 - snap.segment_index,
        };
        let indexes =
            self.start.map_or(1, get_next_index)..self.end.map_or(point_count, get_next_index);
        points.extend(indexes.map(|index| self.get_shape_point(graph, index)));
        points.extend(self.end.map(|snap| snap.coordinates));
    }
}

pub fn describe_route(graph: &RoadGraph, legs: &[Leg]) -> Route {
    let mut points = Vec::with_capacity(legs.iter().map(|leg| leg.directed.edge.shape.len()).sum());
    points.extend(legs.first().map(|leg| leg.get_first_point(graph)));
    for leg in legs {
        leg.append_points(graph, &mut points);
    }
    Route {
        polyline: polyline::encode_coordinates(
            points.into_iter().map(Into::into),
            POLYLINE_PRECISION,
        )
        .expect("the import keeps only nodes with valid coordinates"),
        distance_meters: legs.iter().map(Leg::get_length).sum::<f64>().round() as u32,
        duration_seconds: legs.iter().map(Leg::get_duration).sum::<f64>().round() as u32,
        landmarks: find_landmarks(graph, legs),
    }
}
