use crate::support::TestApp;

#[tokio::test]
async fn a_street_of_several_ways_appears_once_in_each_town() {
    let app = TestApp::with_towns_and_places().await;
    let labels = app.search_labels("queen street").await;
    assert_eq!(
        labels,
        [
            "Queen Street (Charlottetown, Prince Edward Island)",
            "Queen Street (Summerside, Prince Edward Island)"
        ]
    );
}

#[tokio::test]
async fn an_address_finds_its_street() {
    let app = TestApp::with_towns_and_places().await;
    for query in [
        "123 queen st charlottetown",
        "1 Queen Street, Charlottetown, PE C1A 4A2",
        "queen charlottetown",
        "charlottetown queen st",
    ] {
        let labels = app.search_labels(query).await;
        assert_eq!(labels, ["Queen Street (Charlottetown, Prince Edward Island)"], "{query}");
    }
}

#[tokio::test]
async fn a_partly_typed_street_type_finds_the_street() {
    let app = TestApp::with_towns_and_places().await;
    let labels = app.search_labels("queen stre").await;
    assert_eq!(labels[0], "Queen Street (Charlottetown, Prince Edward Island)");
}

#[tokio::test]
async fn a_german_street_is_found_however_it_is_abbreviated() {
    let app = TestApp::with_towns_and_places().await;
    for query in
        ["goethestr leipzig", "Goethestrasse 5, Leipzig", "goethe str leipzig", "goethestra"]
    {
        let labels = app.search_labels(query).await;
        assert_eq!(labels, ["Goethestraße (Leipzig, Saxony)"], "{query}");
    }
}

#[tokio::test]
async fn a_city_precedes_a_street_without_a_position() {
    let app = TestApp::with_towns_and_places().await;
    let labels = app.search_labels("queen").await;
    assert_eq!(labels[0], "Queens (New York, United States)");
}

#[tokio::test]
async fn a_nearby_street_precedes_a_distant_city() {
    let app = TestApp::with_towns_and_places().await;
    let response = app.get("/places?q=queen&lat=46.235&lon=-63.13").await;
    assert_eq!(response.body[0]["name"], "Queen Street");
    assert_eq!(response.body[0]["region"], "Charlottetown, Prince Edward Island");
}

#[tokio::test]
async fn a_town_in_both_sources_appears_once_under_all_its_names() {
    let app = TestApp::with_towns_and_places().await;
    for query in ["charlottetown", "baile shearlot"] {
        let labels = app.search_labels(query).await;
        assert_eq!(labels, ["Charlottetown (Prince Edward Island, Canada)"], "{query}");
    }
}

#[tokio::test]
async fn branches_of_a_chain_are_told_apart_by_their_streets() {
    let app = TestApp::with_towns_and_places().await;
    let labels = app.search_labels("islander").await;
    assert_eq!(
        labels,
        [
            "Islander (Near Mill Road, Charlottetown, Prince Edward Island)",
            "Islander (Near Queen Street, Charlottetown, Prince Edward Island)"
        ]
    );
}

#[tokio::test]
async fn a_stop_is_found_by_its_kind_and_town() {
    let app = TestApp::with_towns_and_places().await;
    for query in ["camping cavendish", "cavendish campground"] {
        let labels = app.search_labels(query).await;
        assert_eq!(labels, ["Campsite (Cavendish, Prince Edward Island)"], "{query}");
    }
}

#[tokio::test]
async fn words_in_the_middle_of_a_name_can_be_omitted() {
    let app = TestApp::with_towns_and_places().await;
    let labels = app.search_labels("brackley airport").await;
    assert_eq!(labels, ["Brackley Regional Airport (Charlottetown, Prince Edward Island)"]);
}

#[tokio::test]
async fn quotes_and_symbols_in_a_name_are_preserved() {
    let app = TestApp::with_towns_and_places().await;
    let places = app.search_places("annes inn").await;
    assert_eq!(places[0]["name"], r#"Anne's "Inn", 100%\"#);
}

#[tokio::test]
async fn a_large_park_is_positioned_on_its_road() {
    let app = TestApp::with_towns_and_places().await;
    let places = app.search_places("red dunes").await;
    assert_eq!(places[0]["kind"], "park");
    assert_eq!(places[0]["lat"], 46.505);
}

#[tokio::test]
async fn an_extract_is_searchable_without_geonames() {
    let app = TestApp::with_extract("places").await;
    let labels = app.search_labels("queen st summerside").await;
    assert_eq!(labels, ["Queen Street (Summerside)"]);
    assert_eq!(app.search_labels("summers").await, ["Summerside ()"]);
}
