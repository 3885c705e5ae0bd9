use axum::body::Body;
use axum::http::Request;

use crate::support::TestApp;

#[tokio::test]
async fn an_unknown_path_is_a_404() {
    let app = TestApp::new().await;
    let response = app.get("/trips").await;
    assert_eq!(response.get_error(), (404, "not_found"));
}

#[tokio::test]
async fn a_wrong_method_is_a_405() {
    let app = TestApp::new().await;
    let response = app.get("/route").await;
    assert_eq!(response.get_error(), (405, "method_not_allowed"));
}

#[tokio::test]
async fn a_search_requires_q() {
    let app = TestApp::new().await;
    let response = app.get("/places").await;
    assert_eq!(response.get_error(), (400, "invalid_request"));
    assert!(response.get_message().contains("missing field `q`"));
}

#[tokio::test]
async fn a_search_rejects_lat_without_lon() {
    let app = TestApp::new().await;
    let response = app.get("/places?q=a&lat=1").await;
    assert_eq!(response.get_error(), (400, "invalid_request"));
    assert_eq!(response.get_message(), "lon is required with lat");
}

#[tokio::test]
async fn a_search_rejects_a_latitude_that_is_not_a_number() {
    let app = TestApp::new().await;
    let response = app.get("/places?q=a&lat=NaN&lon=1").await;
    assert_eq!(response.get_error(), (400, "invalid_request"));
    assert_eq!(response.get_message(), "lat must be between -90 and 90");
}

#[tokio::test]
async fn a_route_rejects_malformed_json() {
    let app = TestApp::new().await;
    let response = app.post_route("{").await;
    assert_eq!(response.get_error(), (400, "invalid_request"));
}

#[tokio::test]
async fn a_route_names_a_missing_field() {
    let app = TestApp::new().await;
    let response = app.post_route(r#"{"from":{"lat":1,"lon":2}}"#).await;
    assert_eq!(response.get_error(), (400, "invalid_request"));
    assert!(response.get_message().contains("missing field `to`"));
}

#[tokio::test]
async fn a_route_names_a_field_of_the_wrong_type() {
    let app = TestApp::new().await;
    let response = app.post_route(r#"{"from":{"lat":"1","lon":2}}"#).await;
    assert_eq!(response.get_error(), (400, "invalid_request"));
    assert!(response.get_message().contains("from.lat: invalid type"));
}

#[tokio::test]
async fn a_route_names_a_coordinate_out_of_range() {
    let app = TestApp::new().await;
    let response = app.find_route((0.0, 0.0), (0.0, 181.0)).await;
    assert_eq!(response.get_error(), (400, "invalid_request"));
    assert_eq!(response.get_message(), "to.lon must be between -180 and 180");
}

#[tokio::test]
async fn a_route_requires_the_json_content_type() {
    let app = TestApp::new().await;
    let request = Request::post("/route").body(Body::from("{}")).unwrap();
    let response = app.send_request(request).await;
    assert_eq!(response.get_error(), (415, "unsupported_media_type"));
}
