use std::convert::Infallible;

use axum::body::Body;
use axum::http::Request;

use crate::support::{TestApp, TestResponse};

/// Allows each client one request a minute.
async fn start_limited_app(trusted_proxy: Option<&str>) -> TestApp {
    TestApp::with_config(|config| {
        config.rate_limit_per_minute = 1;
        config.trusted_proxies = Vec::from_iter(trusted_proxy.map(|text| text.parse().unwrap()));
    })
    .await
}

async fn search_with_header(app: &TestApp, name: &str, value: &str) -> TestResponse {
    let request = Request::get("/places?q=a").header(name, value);
    app.send_request(request.body(Body::empty()).unwrap()).await
}

async fn list_statuses(app: &TestApp, forwarded_values: &[&str]) -> Vec<u16> {
    let mut statuses = Vec::new();
    for value in forwarded_values {
        let response = search_with_header(app, "x-forwarded-for", value).await;
        statuses.push(response.status);
    }
    statuses
}

#[tokio::test]
async fn q_may_have_200_characters() {
    let app = TestApp::new().await;
    assert!(app.search_places(&"é".repeat(200)).await.is_empty());
}

#[tokio::test]
async fn q_may_not_have_201_characters() {
    let app = TestApp::new().await;
    let response = app.get(&format!("/places?q={}", "a".repeat(201))).await;
    assert_eq!(response.get_error(), (400, "invalid_request"));
    assert_eq!(response.get_message(), "q must be at most 200 characters");
}

#[tokio::test]
async fn a_body_over_4_kib_is_a_413() {
    let app = TestApp::new().await;
    let response = app.post_route(" ".repeat(4097)).await;
    assert_eq!(response.get_error(), (413, "payload_too_large"));
}

#[tokio::test]
async fn a_body_that_never_ends_times_out() {
    let app = TestApp::new().await;
    let body = Body::from_stream(futures_util::stream::pending::<Result<String, Infallible>>());
    tokio::time::pause();
    let response = app.post_route(body).await;
    assert_eq!(response.get_error(), (503, "timeout"));
}

#[tokio::test]
async fn a_request_over_the_rate_limit_is_a_429_with_retry_after() {
    let app = start_limited_app(None).await;
    app.get("/places?q=a").await;
    let response = app.get("/places?q=a").await;
    assert_eq!(response.get_error(), (429, "rate_limited"));
    let retry_after = response.headers["retry-after"].to_str().unwrap();
    assert!((1..=60).contains(&retry_after.parse::<u32>().unwrap()));
}

#[tokio::test]
async fn health_has_no_rate_limit() {
    let app = start_limited_app(None).await;
    app.get("/places?q=a").await;
    assert_eq!(app.get("/health").await.status, 200);
}

#[tokio::test]
async fn forwarded_addresses_are_ignored_by_default() {
    let app = start_limited_app(None).await;
    let statuses = list_statuses(&app, &["192.0.2.1", "192.0.2.2"]).await;
    assert_eq!(statuses, [200, 429]);
}

#[tokio::test]
async fn each_client_of_a_trusted_proxy_has_its_own_limit() {
    let app = start_limited_app(Some("10.0.0.0/8")).await;
    let statuses =
        list_statuses(&app, &["192.0.2.1", "192.0.2.2", "192.0.2.1:4000, 10.0.0.2"]).await;
    assert_eq!(statuses, [200, 200, 429]);
}

#[tokio::test]
async fn addresses_that_a_client_prepends_are_ignored() {
    let app = start_limited_app(Some("10.0.0.0/8")).await;
    let statuses = list_statuses(&app, &["192.0.2.1", "192.0.2.9, 192.0.2.1"]).await;
    assert_eq!(statuses, [200, 429]);
}

#[tokio::test]
async fn an_ipv6_subnet_is_one_client() {
    let app = start_limited_app(Some("10.0.0.0/8")).await;
    let statuses = list_statuses(&app, &["2001:db8::1", "2001:db8::2", "2001:db8:0:1::1"]).await;
    assert_eq!(statuses, [200, 429, 200]);
}

#[tokio::test]
async fn no_origin_is_allowed_by_default() {
    let app = TestApp::new().await;
    let response = search_with_header(&app, "origin", "https://example.com").await;
    assert_eq!(response.headers.get("access-control-allow-origin"), None);
}

#[tokio::test]
async fn a_configured_origin_is_allowed() {
    let origin = "https://example.com";
    let app =
        TestApp::with_config(|config| config.allowed_origins = vec![origin.parse().unwrap()]).await;
    let response = search_with_header(&app, "origin", origin).await;
    assert_eq!(response.headers["access-control-allow-origin"], origin);
}
