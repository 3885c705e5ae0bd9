//! Access tags, one-ways and barriers.

use super::{Direction, RoadClass, parse_class};
use crate::osm::Tags;

/// From the most specific key to the least.
const ACCESS_KEYS: [&str; 4] = ["motorcar", "motor_vehicle", "vehicle", "access"];

const PASSABLE_BARRIERS: [&str; 14] = [
    "arch",
    "border_control",
    "bump_gate",
    "cattle_grid",
    "checkpoint",
    "entrance",
    "gate",
    "height_restrictor",
    "kerb",
    "lift_gate",
    "no",
    "sally_port",
    "swing_gate",
    "toll_booth",
];

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub(super) enum Access {
    Open,
    Restricted,
    Closed,
}

/// A node that delays or stops traffic.
#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Control {
    Signal,
    PrivateGate,
    Barrier,
}

impl Control {
    pub fn from_tags(tags: &Tags) -> Option<Self> {
        let Some(barrier) = tags.get("barrier") else {
            return tags.has_value("highway", &["traffic_signals"]).then_some(Self::Signal);
        };
        let is_passable =
            PASSABLE_BARRIERS.contains(&barrier) || tags.has_value("bollard", &["rising"]);
        match get_tagged_access(tags) {
            Some(Access::Open) => None,
            Some(Access::Restricted) => Some(Self::PrivateGate),
            None if is_passable => None,
            Some(Access::Closed) | None => Some(Self::Barrier),
        }
    }
}

pub(super) fn get_access(tags: &Tags, class: RoadClass) -> Access {
    if tags.has_value("area", &["yes"])
        || tags.has_value("smoothness", &["impassable"])
        || tags.has_value("service", &["emergency_access"])
    {
        return Access::Closed;
    }
    get_tagged_access(tags).unwrap_or(match class {
        RoadClass::Track => Access::Closed,
        RoadClass::Ferry if is_passenger_ferry(tags) => Access::Closed,
        _ => Access::Open,
    })
}

fn is_passenger_ferry(tags: &Tags) -> bool {
    match tags.get("ferry") {
        Some("yes") | None => tags.has_value("foot", &["yes", "designated"]),
        Some(class) => parse_class(class).is_none(),
    }
}

/// Of several values separated by semicolons, the most permissive applies.
fn get_tagged_access(tags: &Tags) -> Option<Access> {
    ACCESS_KEYS.iter().find_map(|key| tags.get(key)?.split(';').filter_map(parse_access).min())
}

fn parse_access(value: &str) -> Option<Access> {
    match value.trim() {
        "yes" | "permissive" | "designated" | "official" | "public" => Some(Access::Open),
        "private" | "destination" | "delivery" | "customers" | "permit" | "residents" => {
            Some(Access::Restricted)
        }
        "no" | "agricultural" | "forestry" | "emergency" | "military" | "psv" | "bus" => {
            Some(Access::Closed)
        }
        _ => None,
    }
}

pub(super) fn is_direction_open(tags: &Tags, direction: Direction) -> bool {
    let is_implied_oneway = tags.has_value("highway", &["motorway"])
        || tags.has_value("junction", &["roundabout", "circular"]);
    match tags.get_first(&["oneway:motorcar", "oneway:motor_vehicle", "oneway:vehicle", "oneway"]) {
        Some("yes" | "true" | "1") => direction == Direction::Forward,
        Some("-1" | "reverse") => direction == Direction::Backward,
        Some("no" | "false" | "0" | "alternating") => true,
        // The open direction depends on the time of day.
        Some("reversible") => false,
        _ => direction == Direction::Forward || !is_implied_oneway,
    }
}
