use serde_json::{Value, json};

use crate::support::{TestApp, TestResponse};

fn list_values(response: &TestResponse, field: &str) -> Value {
    let landmarks = response.body["landmarks"].as_array().unwrap();
    landmarks.iter().map(|item| item[field].clone()).collect()
}

#[tokio::test]
async fn a_crossed_pass_has_its_name_position_and_elevation() {
    let app = TestApp::with_extract("mountains").await;
    let response = app.find_route((0.0, 10.02), (0.0, 10.04)).await;
    assert_eq!(
        response.body["landmarks"],
        json!([{
            "kind": "pass", "name": "High Gap", "lat": 0.0, "lon": 10.03,
            "elevationMeters": 2150, "distanceMeters": 1112,
        }])
    );
}

#[tokio::test]
async fn passes_are_listed_in_driving_order() {
    let app = TestApp::with_extract("mountains").await;
    let response = app.find_route((0.0, 10.1), (0.0, 10.0)).await;
    assert_eq!(list_values(&response, "distanceMeters"), json!([3336, 7784]));
}

#[tokio::test]
async fn a_missing_name_and_an_unreadable_elevation_are_null() {
    let app = TestApp::with_extract("mountains").await;
    let response = app.find_route((0.0, 10.06), (0.0, 10.08)).await;
    assert_eq!(list_values(&response, "name"), json!([null]));
    assert_eq!(list_values(&response, "elevationMeters"), json!([null]));
}

#[tokio::test]
async fn a_pass_beside_the_road_does_not_count() {
    let app = TestApp::with_extract("mountains").await;
    let response = app.find_route((0.0, 10.0), (0.0, 10.02)).await;
    assert_eq!(response.body["landmarks"], json!([]));
}

#[tokio::test]
async fn a_pass_beyond_either_stop_does_not_count() {
    let app = TestApp::with_extract("mountains").await;
    let response = app.find_route((0.0, 10.031), (0.0, 10.069)).await;
    assert_eq!(response.body["landmarks"], json!([]));
}

#[tokio::test]
async fn a_tunnel_of_several_ways_counts_once_and_hides_the_pass_above_it() {
    let app = TestApp::with_extract("mountains").await;
    let response = app.find_route((0.0, 11.0), (0.0, 11.04)).await;
    assert_eq!(
        response.body["landmarks"],
        json!([{
            "kind": "tunnel", "name": "Ridge Tunnel", "lat": 0.0, "lon": 11.01,
            "elevationMeters": null, "distanceMeters": 1112,
        }])
    );
}

#[tokio::test]
async fn the_entrance_of_a_tunnel_depends_on_the_direction() {
    let app = TestApp::with_extract("mountains").await;
    let response = app.find_route((0.0, 11.04), (0.0, 11.0)).await;
    assert_eq!(list_values(&response, "lon"), json!([11.022]));
}

#[tokio::test]
async fn a_tunnel_under_one_kilometer_does_not_count() {
    let app = TestApp::with_extract("mountains").await;
    let response = app.find_route((0.0, 11.04), (0.0, 11.1)).await;
    assert_eq!(response.body["landmarks"], json!([]));
}

#[tokio::test]
async fn a_stop_above_a_tunnel_snaps_to_the_surface_road() {
    let app = TestApp::with_extract("mountains").await;
    let response = app.find_route((0.001, 11.0), (0.0, 11.015)).await;
    assert_eq!(response.body["distanceMeters"], 1668);
}
