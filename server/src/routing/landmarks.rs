//! The mountain passes and long tunnels on a path.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::graph::{EdgeKind, RoadGraph};
use super::route::Leg;
use crate::geometry::Coordinates;
use crate::osm::Tags;

const MIN_TUNNEL_METERS: f64 = 1000.0;
const METERS_PER_FOOT: f64 = 0.3048;
const ROAD_ELEVATIONS_METERS: std::ops::Range<f64> = -500.0..6500.0;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Landmark {
    pub kind: LandmarkKind,
    #[schema(required)]
    pub name: Option<String>,
    pub lat: f64,
    pub lon: f64,
    #[schema(required)]
    pub elevation_meters: Option<i32>,
    /// The distance along the route from its start.
    pub distance_meters: u32,
}

/// `pass` is the summit of a mountain pass; `tunnel` is the entrance of a tunnel of 1 km or more.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum LandmarkKind {
    Pass,
    Tunnel,
}

#[derive(Clone, Serialize, Deserialize)]
pub struct Pass {
    name: Option<String>,
    elevation_meters: Option<i32>,
}

impl Pass {
    pub fn from_tags(tags: &Tags) -> Option<Self> {
        tags.has_value("mountain_pass", &["yes"]).then(|| Self {
            name: tags.get("name").map(String::from),
            elevation_meters: tags.get("ele").and_then(parse_elevation),
        })
    }
}

/// Parses an `ele` tag to meters. A comma is a thousands separator if three digits follow it.
fn parse_elevation(text: &str) -> Option<i32> {
    let unit_start = text.find(|c: char| c.is_alphabetic() || c == '\'').unwrap_or(text.len());
    let (number, unit) = text.split_at(unit_start);
    let meters_per_unit = match unit.trim().to_lowercase().as_str() {
        "" | "m" | "meters" | "metres" => 1.0,
        "ft" | "feet" | "'" => METERS_PER_FOOT,
        _ => return None,
    };
    let has_thousands = number.split_once(',').is_some_and(|(_, rest)| rest.trim().len() == 3);
    let number = number.replace(',', if has_thousands { "" } else { "." }).replace(' ', "");
    let meters = number.parse::<f64>().ok()? * meters_per_unit;
    ROAD_ELEVATIONS_METERS.contains(&meters).then_some(meters.round() as i32)
}

pub fn find_landmarks(graph: &RoadGraph, legs: &[Leg]) -> Vec<Landmark> {
    let is_tunnel = |leg: &Leg| leg.directed.edge.kind == EdgeKind::Tunnel;
    let mut landmarks = Vec::new();
    let mut offset_meters: f64 = 0.0;

    // A section is one surface leg or a whole tunnel, so a pass node inside a tunnel is skipped.
    for section in legs.chunk_by(|a, b| is_tunnel(a) && is_tunnel(b)) {
        let first = &section[0];
        let length_meters: f64 = section.iter().map(Leg::get_length).sum();
        let mut add_landmark = |kind, name, elevation_meters| {
            let Coordinates { lat, lon } = first.get_first_point(graph);
            let distance_meters = offset_meters.round() as u32;
            landmarks.push(Landmark { kind, name, lat, lon, elevation_meters, distance_meters });
        };

        if first.start.is_none()
            && let Some(pass) = graph.passes.get(&first.directed.source)
        {
            add_landmark(LandmarkKind::Pass, pass.name.clone(), pass.elevation_meters);
        }
        if is_tunnel(first) && length_meters >= MIN_TUNNEL_METERS {
            let get_name = |leg: &Leg| graph.tunnel_names.get(&leg.directed.edge.shape.start);
            add_landmark(LandmarkKind::Tunnel, section.iter().find_map(get_name).cloned(), None);
        }
        offset_meters += length_meters;
    }
    landmarks
}

#[cfg(test)]
mod tests {
    use super::parse_elevation;

    #[test]
    fn an_elevation_is_read_in_each_common_form() {
        for text in ["3250", "3250 m", "3249.6", "3249,6", "3,250", "10,662 ft", "10662'"] {
            assert_eq!(parse_elevation(text), Some(3250), "{text}");
        }
    }

    #[test]
    fn an_unreadable_or_impossible_elevation_is_none() {
        for text in ["", "high", "NaN", "1200;1300", "10662"] {
            assert_eq!(parse_elevation(text), None, "{text}");
        }
    }
}
