//! The cruising speed of a way, before delays at bends and junctions.

use super::{Direction, RoadClass};
use crate::osm::Tags;

const KMH_PER_MPH: f32 = 1.609_344;
const SHARE_OF_LIMIT: f32 = 0.97;
const LINK_SPEED_FACTOR: f32 = 0.6;

/// Returns km/h.
pub(super) fn estimate_speed(tags: &Tags, class: RoadClass, direction: Direction) -> f32 {
    let speed = get_limit(tags, direction)
        .map_or_else(|| get_default_speed(tags, class), |kmh| kmh * SHARE_OF_LIMIT);
    [get_surface_cap(tags), get_smoothness_cap(tags)].into_iter().flatten().fold(speed, f32::min)
}

pub(super) fn get_limit(tags: &Tags, direction: Direction) -> Option<f32> {
    let directional_key = match direction {
        Direction::Forward => "maxspeed:forward",
        Direction::Backward => "maxspeed:backward",
    };
    [directional_key, "maxspeed", "maxspeed:type", "source:maxspeed"]
        .into_iter()
        .find_map(|key| parse_limit(tags.get(key)?))
}

fn get_default_speed(tags: &Tags, class: RoadClass) -> f32 {
    let speed = match class {
        RoadClass::Motorway => 110.0,
        RoadClass::Trunk => 90.0,
        RoadClass::Primary => 85.0,
        RoadClass::Secondary => 78.0,
        RoadClass::Tertiary => 68.0,
        RoadClass::Unclassified => 48.0,
        RoadClass::Residential => 32.0,
        RoadClass::Ferry => 25.0,
        RoadClass::Service | RoadClass::Track => 18.0,
        RoadClass::LivingStreet => 10.0,
    };
    let is_link = tags.get("highway").is_some_and(|highway| highway.ends_with("_link"));
    if is_link { speed * LINK_SPEED_FACTOR } else { speed }
}

/// Parses `80`, `55 mph`, `none` or a zone such as `DE:urban` to km/h. Rural and motorway zones
/// differ by country, so they fall back to the speed of the class.
fn parse_limit(value: &str) -> Option<f32> {
    let value = value.split(';').next()?.rsplit(':').next()?.trim();
    let kmh = match value {
        "none" => 130.0,
        "urban" => 50.0,
        "walk" | "living_street" => 10.0,
        _ => match value.strip_suffix("mph") {
            Some(mph) => mph.trim().parse::<f32>().ok()? * KMH_PER_MPH,
            None => {
                value.trim_start_matches("zone").trim_end_matches("km/h").trim().parse().ok()?
            }
        },
    };
    (3.0..=160.0).contains(&kmh).then_some(kmh)
}

fn get_surface_cap(tags: &Tags) -> Option<f32> {
    Some(match tags.get("surface")? {
        "compacted" | "fine_gravel" => 70.0,
        "gravel" | "unpaved" | "pebblestone" => 60.0,
        "dirt" | "ground" | "earth" | "sett" | "paving_stones" | "wood" => 40.0,
        "cobblestone" | "unhewn_cobblestone" | "grass" | "clay" => 30.0,
        "sand" | "rock" | "rocky" | "stone" | "mud" => 20.0,
        _ => return None,
    })
}

fn get_smoothness_cap(tags: &Tags) -> Option<f32> {
    Some(match tags.get_first(&["smoothness", "tracktype"])? {
        "bad" | "grade2" => 50.0,
        "grade3" => 35.0,
        "very_bad" | "grade4" | "grade5" => 25.0,
        "horrible" | "very_horrible" => 12.0,
        _ => return None,
    })
}

/// Parses `mm`, `hh:mm`, `hh:mm:ss` or ISO 8601's `PT1H15M` to seconds.
pub(super) fn parse_duration(value: &str) -> Option<f32> {
    let numbers: Vec<f32> = value
        .split(|character: char| !character.is_ascii_digit() && character != '.')
        .filter_map(|number| number.parse().ok())
        .collect();
    let starts_with_hours = value.contains([':', 'h', 'H']);
    let minutes = match (numbers.as_slice(), starts_with_hours) {
        ([minutes], false) => *minutes,
        ([hours], true) => hours * 60.0,
        ([hours, minutes], true) => hours * 60.0 + minutes,
        ([hours, minutes, seconds], true) => hours * 60.0 + minutes + seconds / 60.0,
        _ => return None,
    };
    (minutes > 0.0).then_some(minutes * 60.0)
}
