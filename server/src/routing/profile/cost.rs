//! The duration of an edge, and the weight by which routes are chosen.

use std::f64::consts::FRAC_PI_2;
use std::num::NonZeroU32;

use geo::Vector2DOps;
use itertools::Itertools;

use super::{Control, Direction, Road, RoadClass};
use crate::geometry::{Coordinates, LocalPlane};
use crate::routing::graph::Cost;

const SIGNAL_SECONDS: f64 = 8.0;
const YIELD_SECONDS: f64 = 5.0;
const JUNCTION_SECONDS: f64 = 1.5;
const DOCKING_SECONDS: f64 = 360.0;
/// A right-angle bend costs this many seconds at 100 km/h, and proportionally fewer below it.
const BEND_SECONDS: f64 = 4.0;

/// Penalties add to the weight but not to the duration.
const RESTRICTED_PENALTY_SECONDS: f64 = 900.0;
const FERRY_TERMINAL_PENALTY_SECONDS: f64 = 600.0;
/// Drivers do not take a much longer road to save a little time.
const KILOMETER_PENALTY_SECONDS: f64 = 10.0;
/// Drivers choose a route by its roads more than by its bends, signals and junctions.
const DELAY_WEIGHT: f64 = 0.4;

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
    /// The degree without driveways and tracks, which do not slow the traffic that passes them.
    street_degree: u8,
    highest_class: RoadClass,
    has_public_road: bool,
}

impl Intersection {
    pub fn add_road(&mut self, road: &Road, is_endpoint: bool) {
        let arm_count = if is_endpoint { 1 } else { 2 };
        self.degree = self.degree.saturating_add(arm_count);
        if road.class > RoadClass::Service {
            self.street_degree = self.street_degree.saturating_add(arm_count);
        }
        self.highest_class = self.highest_class.max(road.class);
        self.has_public_road |= !road.is_restricted;
    }

    pub fn is_branching(self) -> bool {
        self.degree > 2
    }
}

/// Returns meters.
pub fn measure_length(nodes: &[RoadNode]) -> f64 {
    nodes.iter().tuple_windows().map(|(a, b)| a.coordinates.measure_distance(b.coordinates)).sum()
}

/// Returns the cost of the edge through `nodes`, or `None` if `direction` is closed.
pub fn compute_cost(
    road: &Road,
    nodes: &[RoadNode],
    direction: Direction,
    way_length_meters: f64,
) -> Option<Cost> {
    let speed_kmh = f64::from(road.speeds_kmh[direction as usize]?);
    let [first, inner @ .., last] = nodes else {
        return None;
    };
    // The edges on either side of a junction each take half of its delay and penalty.
    let sum_over_nodes = |get_seconds: fn(&Road, &RoadNode) -> f64| {
        let inner_seconds: f64 = inner.iter().map(|node| get_seconds(road, node)).sum();
        inner_seconds + get_seconds(road, first).midpoint(get_seconds(road, last))
    };

    let length_meters = measure_length(nodes);
    let (cruise_seconds, delay_seconds) = match road.duration_seconds {
        Some(seconds) if road.class == RoadClass::Ferry => {
            let share = length_meters / way_length_meters.max(1.0);
            (f64::from(seconds) * share, 0.0)
        }
        _ => {
            let bend_seconds = count_right_angles(nodes) * BEND_SECONDS * speed_kmh / 100.0;
            (length_meters / (speed_kmh / 3.6), bend_seconds + sum_over_nodes(get_delay))
        }
    };
    let weight_seconds = (cruise_seconds + DELAY_WEIGHT * delay_seconds) * get_weight_factor(road)
        + length_meters / 1000.0 * KILOMETER_PENALTY_SECONDS
        + sum_over_nodes(get_penalty);
    Some(Cost {
        duration_seconds: (cruise_seconds + delay_seconds) as f32,
        weight: NonZeroU32::new((weight_seconds * 100.0) as u32).unwrap_or(NonZeroU32::MIN),
    })
}

/// Returns the total change of heading along `nodes`, in units of 90°.
fn count_right_angles(nodes: &[RoadNode]) -> f64 {
    let segments = nodes
        .iter()
        .tuple_windows()
        .map(|(start, end)| LocalPlane::new(start.coordinates).project(end.coordinates));
    let angles =
        segments.tuple_windows().map(|(a, b)| a.wedge_product(b).atan2(a.dot_product(b)).abs());
    angles.sum::<f64>() / FRAC_PI_2
}

/// Without a limit the speed is an assumption, and least reliable on minor rural roads. Routes take
/// such a road only if it is clearly faster.
fn get_weight_factor(road: &Road) -> f64 {
    match road.class {
        _ if road.has_speed_limit => 1.0,
        RoadClass::Motorway | RoadClass::Trunk | RoadClass::Ferry => 1.0,
        RoadClass::Primary => 1.2,
        RoadClass::Secondary => 1.3,
        RoadClass::Residential | RoadClass::LivingStreet | RoadClass::Service => 1.4,
        RoadClass::Tertiary => 1.6,
        RoadClass::Unclassified | RoadClass::Track => 1.9,
    }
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
    } else if node.intersection.street_degree > 2 {
        JUNCTION_SECONDS
    } else {
        0.0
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
