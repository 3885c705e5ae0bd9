//! The car profile: where a car may drive and how long it takes. One profile serves every region.

mod access;
mod cost;
mod speed;

use super::graph::{Direction, EdgeKind};
use crate::osm::Tags;
pub use access::Control;
use access::{Access, get_access, is_direction_open};
pub use cost::{Intersection, RoadNode, compute_cost, measure_length};

/// Highway classes in ascending order of right of way.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, PartialOrd, Ord)]
pub(super) enum RoadClass {
    #[default]
    Ferry,
    Track,
    Service,
    LivingStreet,
    Residential,
    Unclassified,
    Tertiary,
    Secondary,
    Primary,
    Trunk,
    Motorway,
}

/// What the profile needs to know about a way that cars can use.
#[derive(Clone, Debug, PartialEq)]
pub struct Road {
    pub(super) class: RoadClass,
    /// Indexed by [`Direction`]. `None` against a one-way.
    speeds_kmh: [Option<f32>; 2],
    has_speed_limit: bool,
    /// A ferry's crossing time for the whole way.
    duration_seconds: Option<f32>,
    /// Open only to traffic that starts or ends there.
    is_restricted: bool,
    pub(super) kind: EdgeKind,
    pub(super) tunnel_name: Option<Box<str>>,
}

impl Road {
    /// Returns `None` if the way is not a road or is closed to cars.
    pub fn from_tags(tags: &Tags) -> Option<Self> {
        let class = get_class(tags)?;
        let access = get_access(tags, class);
        let speeds_kmh = Direction::BOTH.map(|direction| {
            is_direction_open(tags, direction)
                .then(|| speed::estimate_speed(tags, class, direction))
        });
        if access == Access::Closed || speeds_kmh == [None, None] {
            return None;
        }
        let kind = match class {
            RoadClass::Ferry => EdgeKind::Ferry,
            _ if tags.has_value("tunnel", &["yes", "avalanche_protector"]) => EdgeKind::Tunnel,
            _ => EdgeKind::Surface,
        };
        let name = tags.get_first(&["tunnel:name", "name"]);
        Some(Self {
            class,
            speeds_kmh,
            has_speed_limit: speed::get_limit(tags, Direction::Forward).is_some(),
            duration_seconds: tags.get("duration").and_then(speed::parse_duration),
            is_restricted: access == Access::Restricted,
            kind,
            tunnel_name: name.filter(|_| kind == EdgeKind::Tunnel).map(Box::from),
        })
    }

    /// A ferry's duration applies to one way, so ferries stay separate.
    pub(super) fn can_join(&self, other: &Self) -> bool {
        self == other && self.kind != EdgeKind::Ferry
    }
}

fn get_class(tags: &Tags) -> Option<RoadClass> {
    if tags.has_value("route", &["ferry", "shuttle_train"]) {
        return Some(RoadClass::Ferry);
    }
    parse_class(tags.get("highway")?)
}

fn parse_class(highway: &str) -> Option<RoadClass> {
    Some(match highway.trim_end_matches("_link") {
        "motorway" => RoadClass::Motorway,
        "trunk" => RoadClass::Trunk,
        "primary" => RoadClass::Primary,
        "secondary" => RoadClass::Secondary,
        "tertiary" => RoadClass::Tertiary,
        "unclassified" => RoadClass::Unclassified,
        "residential" => RoadClass::Residential,
        "living_street" => RoadClass::LivingStreet,
        "service" | "road" => RoadClass::Service,
        "track" => RoadClass::Track,
        _ => return None,
    })
}

#[cfg(test)]
mod tests;
