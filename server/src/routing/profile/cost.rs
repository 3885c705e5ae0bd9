//! The duration of an edge, and the weight by which routes are chosen.

use std::num::NonZeroU32;

use itertools::Itertools;

use super::{Control, Direction, Road, RoadClass};
use crate::geometry::Coordinates;
use crate::routing::graph::Cost;

const SIGNAL_SECONDS: f64 = 10.0;
const YIELD_SECONDS: f64 = 6.0;
const JUNCTION_SECONDS: f64 = 1.5;
const DOCKING_SECONDS: f64 = 360.0;

/// Penalties add to the weight but not to the duration.
const RESTRICTED_PENALTY_SECONDS: f64 = 900.0;
const FERRY_TERMINAL_PENALTY_SECONDS: f64 = 600.0;

#[derive(Clone, Copy)]
pub struct RoadNode {
    pub id: i64,
    pub coordinates: Coordinates,
    pub control: Option<Control>,
    pub intersection: Intersection,
}

/// A summary of the roads that meet at a node.
#[derive(Clone, Copy, Default)]
pub struct Intersection {
    degree: u8,
    highest_class: RoadClass,
    has_public_road: bool,
}

impl Intersection {
    pub fn add_road(&mut self, road: &Road, is_endpoint: bool) {
        self.degree = self.degree.saturating_add(if is_endpoint { 1 } else { 2 });
        self.highest_class = self.highest_class.max(road.class);
        self.has_public_road |= !road.is_restricted;
    }

    pub fn is_branching(self) -> bool {
        self.degree > 2
    }
}

/// Returns meters.
pub fn measure_length(nodes: &[RoadNode]) -> f64 {
    nodes
        .iter()
        .tuple_windows()
        .map(|(a, b)| a.coordinates.measure_distance(b.coordinates))
        .sum()
}

/// Returns the cost of the edge through `nodes`, or `None` if `direction` is closed.
pub fn compute_cost(
    road: &Road,
    nodes: &[RoadNode],
    direction: Direction,
    way_length_meters: f64,
) -> Option<Cost> {
    let speed = f64::from(road.speeds_kmh[direction as usize]?) / 3.6;
    let [first, inner @ .., last] = nodes else {
        return None;
    };
    // The edges on either side of a junction each take half of its delay and penalty.
    let sum_over_nodes = |get_seconds: fn(&Road, &RoadNode) -> f64| {
        let inner_seconds: f64 = inner.iter().map(|node| get_seconds(road, node)).sum();
        inner_seconds + get_seconds(road, first).midpoint(get_seconds(road, last))
    };

    let length_meters = measure_length(nodes);
    let duration = match road.duration_seconds {
        Some(seconds) if road.class == RoadClass::Ferry => {
            f64::from(seconds) * length_meters / way_length_meters.max(1.0)
        }
        _ => length_meters / speed + sum_over_nodes(get_delay),
    };
    let weight_seconds = duration + sum_over_nodes(get_penalty);
    Some(Cost {
        duration_seconds: duration as f32,
        weight: NonZeroU32::new((weight_seconds * 100.0) as u32).unwrap_or(NonZeroU32::MIN),
    })
}

fn get_delay(road: &Road, node: &RoadNode) -> f64 {
    if is_ferry_terminal(road, node) {
        2.0 * DOCKING_SECONDS
    } else if node.control == Some(Control::Signal) {
        SIGNAL_SECONDS
    } else if !node.intersection.is_branching() || road.class == RoadClass::Motorway {
        0.0
    } else if road.class < node.intersection.highest_class {
        YIELD_SECONDS
    } else {
        JUNCTION_SECONDS
    }
}

fn get_penalty(road: &Road, node: &RoadNode) -> f64 {
    if is_ferry_terminal(road, node) {
        2.0 * FERRY_TERMINAL_PENALTY_SECONDS
    } else if node.control == Some(Control::PrivateGate)
        || (road.is_restricted && node.intersection.has_public_road)
    {
        RESTRICTED_PENALTY_SECONDS
    } else {
        0.0
    }
}

fn is_ferry_terminal(road: &Road, node: &RoadNode) -> bool {
    road.class == RoadClass::Ferry && node.intersection.highest_class != RoadClass::Ferry
}
