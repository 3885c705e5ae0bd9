use super::speed::{get_limit, parse_duration};
use super::*;
use crate::geometry::Coordinates;

fn parse_road(tags: &str) -> Option<Road> {
    Road::from_tags(&Tags::parse(tags))
}

/// Returns whole km/h in both directions; 0 against a one-way.
fn get_speeds(tags: &str) -> [f32; 2] {
    parse_road(tags).unwrap().speeds_kmh.map(|speed| speed.unwrap_or(0.0).round())
}

/// Returns the whole seconds for 1,112 m east on a primary road, and then on to `end`.
fn get_duration(control: Option<Control>, end: (f64, f64)) -> f32 {
    let nodes =
        [((0.0, 0.0), None), ((0.0, 0.01), control), (end, None)].map(|((lat, lon), control)| {
            RoadNode {
                id: 0,
                coordinates: Coordinates { lat, lon },
                control,
                intersection: Intersection::default(),
            }
        });
    let road = parse_road("highway=primary").unwrap();
    compute_cost(&road, &nodes, Direction::Forward, 2224.0).unwrap().duration_seconds.round()
}

#[test]
fn a_limit_replaces_the_speed_of_the_class() {
    assert_eq!(get_speeds("highway=primary"), [85.0, 85.0]);
    assert_eq!(get_speeds("highway=primary,maxspeed=100"), [97.0, 97.0]);
}

#[test]
fn a_limit_can_be_in_miles_per_hour() {
    assert_eq!(get_speeds("highway=primary,maxspeed=65 mph"), [101.0, 101.0]);
}

#[test]
fn a_limit_can_apply_to_one_direction() {
    assert_eq!(get_speeds("highway=primary,maxspeed:backward=30"), [85.0, 29.0]);
}

#[test]
fn an_unusable_limit_is_ignored() {
    for value in ["signals", "0", "-5", "NaN", "900", ""] {
        let tags = Tags::from_iter([("maxspeed", value)]);
        assert_eq!(get_limit(&tags, Direction::Forward), None, "{value}");
    }
}

#[test]
fn gravel_caps_the_speed() {
    assert_eq!(get_speeds("highway=primary,maxspeed=80,surface=gravel"), [60.0, 60.0]);
}

#[test]
fn a_motorway_is_one_way_unless_tagged_otherwise() {
    assert_eq!(get_speeds("highway=motorway"), [110.0, 0.0]);
    assert_eq!(get_speeds("highway=motorway,oneway=no"), [110.0, 110.0]);
}

#[test]
fn a_one_way_can_run_against_its_nodes() {
    assert_eq!(get_speeds("highway=primary,oneway=-1"), [0.0, 85.0]);
}

#[test]
fn ways_that_cars_cannot_use_are_not_roads() {
    for tags in [
        "highway=footway",
        "highway=track",
        "highway=construction",
        "highway=primary,access=no",
        "highway=service,area=yes",
        "highway=motorway,oneway=reversible",
        "route=ferry,motorcar=no",
    ] {
        assert_eq!(parse_road(tags), None, "{tags}");
    }
}

#[test]
fn the_most_specific_access_tag_decides() {
    assert!(parse_road("highway=primary,access=no,motorcar=yes").is_some());
    assert!(parse_road("highway=primary,access=yes,motor_vehicle=no").is_none());
}

#[test]
fn a_barrier_blocks_according_to_its_type_and_access() {
    for (tags, expected) in [
        ("barrier=cattle_grid", None),
        ("barrier=block", Some(Control::Barrier)),
        ("barrier=bollard,motorcar=yes", None),
        ("barrier=gate,access=no", Some(Control::Barrier)),
        ("barrier=gate,access=private", Some(Control::PrivateGate)),
    ] {
        assert_eq!(Control::from_tags(&Tags::parse(tags)), expected, "{tags}");
    }
}

#[test]
fn a_ferry_duration_is_read_in_each_common_form() {
    for value in ["75", "1:15", "01:15:00", "01:15 h", "PT1H15M", "75 min"] {
        assert_eq!(parse_duration(value), Some(4500.0), "{value}");
    }
}

#[test]
fn a_signal_adds_eight_seconds() {
    assert_eq!(get_duration(None, (0.0, 0.02)), 94.0);
    assert_eq!(get_duration(Some(Control::Signal), (0.0, 0.02)), 102.0);
}

#[test]
fn a_bend_takes_longer_than_a_straight_road_of_the_same_length() {
    assert_eq!(get_duration(None, (0.01, 0.01)), 98.0);
}
