//! Decides which OpenStreetMap elements are searchable, and as what.

use itertools::Itertools;

use crate::geometry::{Bounds, Coordinates};
use crate::osm::Tags;
use crate::places::{Feature, PlaceKind, clean_name};
use crate::routing::profile::Road;

const ALTERNATE_NAME_KEYS: [&str; 7] =
    ["alt_name", "official_name", "short_name", "int_name", "loc_name", "iata", "brand"];

/// Returns the feature that `tags` describe. Its position is not set: see [`locate_feature`].
pub fn describe_feature(tags: &Tags) -> Option<Feature> {
    let name = tags.get_first(&["name", "name:en", "brand"]);
    let name = clean_name(name.or_else(|| get_generic_name(tags))?)?;
    let default_population = get_default_population(tags);
    let kind = match default_population {
        Some(_) if tags.has_value("place", &["city"]) => PlaceKind::City,
        Some(_) => PlaceKind::Town,
        None => get_stop_kind(tags).or_else(|| is_street(tags).then_some(PlaceKind::Street))?,
    };
    let population = default_population.map_or(0, |default| {
        let digits = tags.get("population").map(|text| text.replace([',', '.', ' '], ""));
        digits.and_then(|digits| digits.parse().ok()).filter(|&count| count > 0).unwrap_or(default)
    });
    let alternate_names = tags
        .iter()
        .filter(|(key, _)| is_alternate_name_key(key))
        .flat_map(|(_, value)| value.split(';'))
        .filter_map(clean_name)
        .filter(|alternate| *alternate != name)
        .unique()
        .collect();
    Some(Feature {
        name,
        alternate_names,
        kind,
        coordinates: Coordinates { lat: 0.0, lon: 0.0 },
        radius_meters: 0.0,
        population,
        is_district: tags.has_value("place", &["borough", "suburb", "quarter", "neighbourhood"]),
        is_notable: tags.get_first(&["wikipedia", "wikidata", "iata"]).is_some(),
    })
}

/// Positions a street on its middle node and an area at its centre. `None` if `points` is empty.
pub fn locate_feature(feature: Feature, points: &[Coordinates]) -> Option<Feature> {
    let coordinates = match feature.kind {
        PlaceKind::Street if points.len() > 2 => points[points.len() / 2],
        _ => Bounds::from_points(points.iter().copied())?.get_center(),
    };
    let distances = points.iter().map(|&point| coordinates.measure_distance(point));
    Some(Feature { coordinates, radius_meters: distances.fold(0.0, f64::max), ..feature })
}

/// These are worth finding even without a name.
fn get_generic_name(tags: &Tags) -> Option<&'static str> {
    tags.iter().find_map(|tag| match tag {
        ("tourism", "camp_site") => Some("Campsite"),
        ("highway", "rest_area") => Some("Rest area"),
        ("amenity", "fuel") => Some("Fuel station"),
        _ => None,
    })
}

/// Accepts `name:de` and `name:zh-Hant`, but not `name:etymology`.
fn is_alternate_name_key(key: &str) -> bool {
    let language = key.strip_prefix("name:").and_then(|suffix| suffix.split('-').next());
    language.is_some_and(|language| language.len() <= 3) || ALTERNATE_NAME_KEYS.contains(&key)
}

/// Returns `None` unless the element is a settlement.
fn get_default_population(tags: &Tags) -> Option<i32> {
    Some(match tags.get("place")? {
        "city" => 100_000,
        "town" => 5_000,
        "borough" | "suburb" => 1_000,
        "village" => 400,
        "hamlet" | "quarter" | "neighbourhood" => 50,
        _ => return None,
    })
}

fn get_stop_kind(tags: &Tags) -> Option<PlaceKind> {
    /// The first rule that matches decides.
    const RULES: &[(PlaceKind, &str, &[&str])] = &[
        (PlaceKind::Pass, "mountain_pass", &["yes"]),
        (PlaceKind::Airport, "aeroway", &["aerodrome"]),
        (PlaceKind::Fuel, "amenity", &["fuel", "charging_station"]),
        (PlaceKind::RestArea, "highway", &["rest_area", "services"]),
        (PlaceKind::RestArea, "tourism", &["picnic_site"]),
        (PlaceKind::Campsite, "tourism", &["camp_site", "caravan_site"]),
        (PlaceKind::Hotel, "tourism", &["hotel", "motel", "hostel"]),
        (PlaceKind::Hotel, "tourism", &["guest_house", "apartment"]),
        (PlaceKind::Hotel, "tourism", &["chalet", "alpine_hut"]),
        (PlaceKind::Park, "boundary", &["national_park"]),
        (PlaceKind::Park, "boundary", &["protected_area"]),
        (PlaceKind::Park, "leisure", &["park", "nature_reserve"]),
        (PlaceKind::Sight, "tourism", &["attraction", "viewpoint"]),
        (PlaceKind::Sight, "tourism", &["museum", "gallery", "zoo"]),
        (PlaceKind::Sight, "tourism", &["theme_park", "aquarium"]),
        (PlaceKind::Sight, "information", &["visitor_centre"]),
        (PlaceKind::Sight, "historic", &["castle", "fort", "ruins"]),
        (PlaceKind::Sight, "historic", &["archaeological_site"]),
        (PlaceKind::Sight, "historic", &["monument"]),
        (PlaceKind::Sight, "natural", &["beach", "peak", "volcano"]),
        (PlaceKind::Sight, "natural", &["geyser", "hot_spring"]),
        (PlaceKind::Sight, "waterway", &["waterfall"]),
        (PlaceKind::Sight, "man_made", &["lighthouse"]),
        (PlaceKind::Sight, "leisure", &["stadium", "water_park"]),
        (PlaceKind::Sight, "landuse", &["winter_sports"]),
        (PlaceKind::Sight, "amenity", &["ferry_terminal"]),
    ];
    RULES.iter().find(|(_, key, values)| tags.has_value(key, values)).map(|rule| rule.0)
}

/// A pedestrian street is closed to cars, but it has addresses that people drive to.
fn is_street(tags: &Tags) -> bool {
    tags.get("highway")
        .is_some_and(|highway| highway == "pedestrian" || Road::from_tags(tags).is_some())
}
