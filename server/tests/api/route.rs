use crate::support::{TestApp, TestResponse};

fn decode_points(response: &TestResponse) -> Vec<(f64, f64)> {
    let line = polyline::decode_polyline(response.body["polyline"].as_str().unwrap(), 5).unwrap();
    line.coords().map(|point| (point.y, point.x)).collect()
}

#[tokio::test]
async fn stops_on_one_edge_snap_to_their_nearest_positions() {
    let app = TestApp::with_extract("roads").await;
    let response = app.find_route((0.001, 10.01), (-0.001, 10.04)).await;
    assert_eq!(decode_points(&response), [(0.0, 10.01), (0.0, 10.04)]);
    assert_eq!(response.body["distanceMeters"], 3336);
    assert_eq!(response.body["durationSeconds"], 124);
}

#[tokio::test]
async fn the_polyline_keeps_bends_and_drops_deviations_under_ten_meters() {
    let app = TestApp::with_extract("roads").await;
    let response = app.find_route((0.0, 10.1), (0.0, 10.0)).await;
    assert_eq!(decode_points(&response), [(0.0, 10.1), (0.001, 10.075), (0.0, 10.05), (0.0, 10.0)]);
}

#[tokio::test]
async fn identical_stops_give_a_route_of_zero_length() {
    let app = TestApp::with_extract("roads").await;
    let response = app.find_route((0.0, 11.005), (0.0, 11.005)).await;
    assert_eq!(decode_points(&response), [(0.0, 11.005), (0.0, 11.005)]);
    assert_eq!(response.body["distanceMeters"], 0);
}

#[tokio::test]
async fn stops_along_a_one_way_connect_directly() {
    let app = TestApp::with_extract("roads").await;
    let response = app.find_route((0.0, 11.002), (0.0, 11.008)).await;
    assert_eq!(response.body["distanceMeters"], 667);
}

#[tokio::test]
async fn stops_against_a_one_way_connect_around_the_block() {
    let app = TestApp::with_extract("roads").await;
    let response = app.find_route((0.0, 11.008), (0.0, 11.002)).await;
    assert_eq!(response.body["distanceMeters"], 3781);
}

#[tokio::test]
async fn a_stop_beside_a_dual_carriageway_uses_the_nearer_side() {
    let app = TestApp::with_extract("roads").await;
    let response = app.find_route((-0.0001, 12.02), (-0.0001, 12.08)).await;
    assert_eq!(response.body["distanceMeters"], 6672);
}

#[tokio::test]
async fn the_far_side_of_a_dual_carriageway_is_reached_by_its_link() {
    let app = TestApp::with_extract("roads").await;
    let response = app.find_route((-0.0001, 12.02), (0.0004, 12.08)).await;
    assert_eq!(response.body["distanceMeters"], 11153);
}

#[tokio::test]
async fn a_roundabout_is_one_way() {
    let app = TestApp::with_extract("roads").await;
    let response = app.find_route((0.0, 19.008), (0.0, 19.002)).await;
    assert_eq!(response.body["distanceMeters"], 3781);
}

#[tokio::test]
async fn a_ferry_takes_its_tagged_duration() {
    let app = TestApp::with_extract("roads").await;
    let response = app.find_route((0.0, 13.0), (0.0, 13.05)).await;
    assert_eq!(response.body["durationSeconds"], 2400);
}

#[tokio::test]
async fn a_ferry_without_a_duration_takes_its_crossing_and_docking_time() {
    let app = TestApp::with_extract("roads").await;
    let response = app.find_route((0.0, 14.0), (0.0, 14.05)).await;
    assert_eq!(response.body["durationSeconds"], 1521);
}

#[tokio::test]
async fn a_passenger_ferry_carries_no_cars() {
    let app = TestApp::with_extract("roads").await;
    let response = app.find_route((0.0, 15.0), (0.0, 15.05)).await;
    assert_eq!(response.get_error(), (422, "no_route"));
}

#[tokio::test]
async fn a_stop_does_not_snap_to_a_ferry() {
    let app = TestApp::with_extract("roads").await;
    let response = app.find_route((0.0, 12.99), (0.0, 13.01)).await;
    assert_eq!(decode_points(&response), [(0.0, 12.99), (0.0, 13.0)]);
}

#[tokio::test]
async fn a_private_road_is_not_a_shortcut() {
    let app = TestApp::with_extract("roads").await;
    let response = app.find_route((0.0, 15.99), (0.0, 16.02)).await;
    assert_eq!(response.body["distanceMeters"], 5560);
}

#[tokio::test]
async fn a_private_road_can_be_the_destination() {
    let app = TestApp::with_extract("roads").await;
    let response = app.find_route((0.0, 15.99), (0.0, 16.005)).await;
    assert_eq!(response.body["distanceMeters"], 1668);
}

#[tokio::test]
async fn a_bollard_closes_a_road_to_through_traffic() {
    let app = TestApp::with_extract("roads").await;
    let response = app.find_route((0.0, 16.99), (0.0, 17.02)).await;
    assert_eq!(response.body["distanceMeters"], 5560);
}

#[tokio::test]
async fn the_faster_of_two_parallel_roads_is_chosen() {
    let app = TestApp::with_extract("roads").await;
    let response = app.find_route((0.0, 19.99), (0.0, 20.11)).await;
    assert_eq!(response.body["distanceMeters"], 14200);
}

#[tokio::test]
async fn a_way_with_a_missing_node_keeps_its_known_parts() {
    let app = TestApp::with_extract("roads").await;
    let response = app.find_route((0.0, 18.0), (0.0, 18.01)).await;
    assert_eq!(response.body["distanceMeters"], 1112);
}

#[tokio::test]
async fn no_route_crosses_a_missing_node() {
    let app = TestApp::with_extract("roads").await;
    let response = app.find_route((0.0, 18.0), (0.0, 18.1)).await;
    assert_eq!(response.get_error(), (422, "no_route"));
}

#[tokio::test]
async fn a_stop_in_a_disconnected_car_park_moves_to_the_network() {
    let app = TestApp::with_extract("fragments").await;
    let response = app.find_route((0.0, 10.0), (0.002, 10.02)).await;
    assert_eq!(response.body["distanceMeters"], 2224);
}

#[tokio::test]
async fn a_stop_on_a_one_way_that_leaves_the_extract_moves_to_the_network() {
    let app = TestApp::with_extract("fragments").await;
    let response = app.find_route((0.0, 10.104), (0.0, 10.09)).await;
    assert_eq!(response.body["distanceMeters"], 1112);
}

#[tokio::test]
async fn an_island_has_no_route_to_the_mainland() {
    let app = TestApp::with_extract("fragments").await;
    let response = app.find_route((0.0, 10.0), (0.03, 10.05)).await;
    assert_eq!(response.get_error(), (422, "no_route"));
}

#[tokio::test]
async fn an_island_has_routes_of_its_own() {
    let app = TestApp::with_extract("fragments").await;
    let response = app.find_route((0.03, 10.04), (0.03, 10.05)).await;
    assert_eq!(response.body["distanceMeters"], 1112);
}

#[tokio::test]
async fn a_route_crosses_overlapping_extracts() {
    let app = TestApp::new().await;
    app.import_extracts(&["east", "west"]).await;
    let response = app.find_route((0.0, 10.0), (0.0, 10.2)).await;
    assert_eq!(response.body["distanceMeters"], 22239);
}

#[tokio::test]
async fn a_stop_just_under_five_kilometers_from_a_road_is_routed() {
    let app = TestApp::with_extract("roads").await;
    let response = app.find_route((0.0, 10.0), (-0.044, 10.01)).await;
    assert_eq!(response.body["distanceMeters"], 1112);
}

#[tokio::test]
async fn a_stop_over_five_kilometers_from_a_road_is_named_in_the_error() {
    let app = TestApp::with_extract("roads").await;
    let response = app.find_route((0.0, 10.0), (-0.046, 10.01)).await;
    assert_eq!(response.get_error(), (422, "no_road_nearby"));
    assert_eq!(response.get_message(), "to is more than 5000 m from the nearest road");
}

#[tokio::test]
async fn no_road_is_nearby_before_the_first_import() {
    let app = TestApp::new().await;
    let response = app.find_route((0.0, 10.0), (0.0, 10.1)).await;
    assert_eq!(response.get_error(), (422, "no_road_nearby"));
}
