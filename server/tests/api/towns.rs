use serde_json::json;

use crate::support::TestApp;

#[tokio::test]
async fn a_town_has_a_position_region_kind_and_time_zone() {
    let app = TestApp::with_towns().await;
    assert_eq!(
        app.search_places("fort collins").await,
        [json!({
            "name": "Fort Collins", "lat": 40.59, "lon": -105.08, "kind": "city",
            "region": "Colorado, United States", "timeZone": "America/Denver",
        })]
    );
}

#[tokio::test]
async fn case_accents_and_spaces_make_no_difference() {
    let app = TestApp::with_towns().await;
    for query in ["zurich", "ZÜRICH", " Zürich ", "Zu\u{308}rich"] {
        let labels = app.search_labels(query).await;
        assert_eq!(labels, ["Zürich (Zurich, Switzerland)"], "{query}");
    }
}

#[tokio::test]
async fn abbreviations_and_punctuation_make_no_difference() {
    let app = TestApp::with_towns().await;
    for query in ["st louis", "saint louis", "St.Louis", "sain"] {
        let labels = app.search_labels(query).await;
        assert_eq!(labels, ["St. Louis (Missouri, United States)"], "{query}");
    }
}

#[tokio::test]
async fn a_name_in_another_language_finds_the_town() {
    let app = TestApp::with_towns().await;
    for query in ["vienna", "wien", "Вена"] {
        let labels = app.search_labels(query).await;
        assert_eq!(labels, ["Vienna (Austria)"], "{query}");
    }
}

#[tokio::test]
async fn the_beginning_of_a_local_spelling_finds_the_town() {
    let app = TestApp::with_towns().await;
    let labels = app.search_labels("münch").await;
    assert_eq!(labels, ["Munich (Bavaria, Germany)"]);
}

#[tokio::test]
async fn a_large_city_precedes_a_small_exact_match() {
    let app = TestApp::with_towns().await;
    let labels = app.search_labels("par").await;
    assert_eq!(labels, ["Paris (France)", "Par (England, United Kingdom)"]);
}

#[tokio::test]
async fn the_beginning_of_a_nickname_does_not_match() {
    let app = TestApp::with_towns().await;
    let labels = app.search_labels("new y").await;
    assert_eq!(labels, ["New York City (New York, United States)"]);
}

#[tokio::test]
async fn a_word_with_an_abbreviation_also_begins_longer_words() {
    let app = TestApp::with_towns().await;
    let labels = app.search_labels("fort").await;
    assert_eq!(labels, ["Fortaleza (Brazil)", "Fort Collins (Colorado, United States)"]);
}

#[tokio::test]
async fn the_last_word_of_a_name_finds_the_town() {
    let app = TestApp::with_towns().await;
    let labels = app.search_labels("collins").await;
    assert_eq!(labels, ["Fort Collins (Colorado, United States)"]);
}

#[tokio::test]
async fn the_larger_namesake_comes_first() {
    let app = TestApp::with_towns().await;
    let labels = app.search_labels("portland").await;
    assert_eq!(labels[0], "Portland (Oregon, United States)");
}

#[tokio::test]
async fn a_state_selects_a_namesake() {
    let app = TestApp::with_towns().await;
    for query in ["portland maine", "Portland, ME", "Portland, ME 04101, USA"] {
        let labels = app.search_labels(query).await;
        assert_eq!(labels, ["Portland (Maine, United States)"], "{query}");
    }
}

#[tokio::test]
async fn the_initials_of_a_country_select_a_namesake() {
    let app = TestApp::with_towns().await;
    let labels = app.search_labels("london uk").await;
    assert_eq!(labels, ["London (England, United Kingdom)"]);
}

#[tokio::test]
async fn unknown_words_after_a_comma_are_ignored() {
    let app = TestApp::with_towns().await;
    let labels = app.search_labels("Fort Collins, Larimer County").await;
    assert_eq!(labels, ["Fort Collins (Colorado, United States)"]);
}

#[tokio::test]
async fn one_edit_is_corrected_in_a_name_or_its_beginning() {
    let app = TestApp::with_towns().await;
    for query in ["harrisbrug", "harisburg", "jarrisburg", "harrisbuurg", "harisb"] {
        let labels = app.search_labels(query).await;
        assert_eq!(labels[0], "Harrisburg (Pennsylvania, United States)", "{query}");
    }
}

#[tokio::test]
async fn a_misspelled_name_can_be_followed_by_its_state() {
    let app = TestApp::with_towns().await;
    let labels = app.search_labels("harrisbrug illinois").await;
    assert_eq!(labels, ["Harrisburg (Illinois, United States)"]);
}

#[tokio::test]
async fn namesakes_in_one_state_are_told_apart_by_a_larger_town() {
    let app = TestApp::with_towns().await;
    let labels = app.search_labels("fairview").await;
    assert_eq!(
        labels,
        [
            "Fairview (Near Harrisburg, Pennsylvania, United States)",
            "Fairview (Near Pittsburgh, Pennsylvania, United States)"
        ]
    );
}

#[tokio::test]
async fn coordinates_are_named_after_the_nearest_town() {
    let app = TestApp::with_towns().await;
    assert_eq!(
        app.search_places("47.141, 9.521").await,
        [json!({
            "name": "Vaduz", "lat": 47.141, "lon": 9.521, "kind": "coordinates",
            "region": "Liechtenstein", "timeZone": "Europe/Vaduz",
        })]
    );
}

#[tokio::test]
async fn coordinates_are_their_own_name_without_towns() {
    let app = TestApp::new().await;
    let labels = app.search_labels("47.141, 9.521").await;
    assert_eq!(labels, ["47.1410, 9.5210 ()"]);
}

#[tokio::test]
async fn symbols_and_sql_match_nothing() {
    let app = TestApp::with_towns().await;
    for query in ["", "%", "_", "'", "\\", "\0", "🚗", "'; DROP TABLE places; --"] {
        assert!(app.search_places(query).await.is_empty(), "{query:?}");
    }
}
