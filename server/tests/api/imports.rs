use fairmile_server::import::{import_geonames, import_osm};
use tempfile::NamedTempFile;

use crate::support::{TestApp, get_fixture_path};

fn create_file(contents: impl AsRef<[u8]>) -> NamedTempFile {
    let file = NamedTempFile::new().unwrap();
    std::fs::write(&file, contents).unwrap();
    file
}

/// Returns a GeoNames row in which the optional columns are empty.
fn format_row(name: &str, lat: &str) -> String {
    format!("1\t{name}\t\t\t{lat}\t9.5\t\tPPL\tLI\t\t11\t\t\t\t900\t\t\t\t")
}

async fn import_rows(app: &TestApp, text: &str) -> Result<(), String> {
    let result = import_geonames(&app.pool, create_file(text).path(), None).await;
    result.map_err(|error| format!("{error:#}"))
}

async fn get_extract_error(app: &TestApp, bytes: &[u8]) -> String {
    let result = import_osm(&app.pool, &[create_file(bytes).path().into()]).await;
    format!("{:#}", result.unwrap_err())
}

#[tokio::test]
async fn the_order_of_the_imports_makes_no_difference() {
    let towns_first = TestApp::with_towns_and_places().await;
    let extract_first = TestApp::with_extract("places").await;
    extract_first.import_towns().await;
    for query in ["c", "s", "queen", "islander", "goethe", "46.4, -63.8"] {
        assert_eq!(
            towns_first.search_places(query).await,
            extract_first.search_places(query).await
        );
    }
}

#[tokio::test]
async fn an_extract_replaces_the_previous_roads() {
    let app = TestApp::with_extract("roads").await;
    app.import_extracts(&["west"]).await;
    let response = app.find_route((0.0, 11.0), (0.0, 11.01)).await;
    assert_eq!(response.get_error(), (422, "no_road_nearby"));
}

#[tokio::test]
async fn an_extract_replaces_the_previous_places_but_not_the_towns() {
    let app = TestApp::with_towns_and_places().await;
    app.import_extracts(&["west"]).await;
    assert!(app.search_places("summerside").await.is_empty());
    assert_eq!(app.search_labels("vaduz").await, ["Vaduz (Liechtenstein)"]);
}

#[tokio::test]
async fn a_dump_replaces_the_previous_towns() {
    let app = TestApp::with_towns().await;
    import_rows(&app, &format_row("Planken", "47.2")).await.unwrap();
    assert_eq!(app.search_labels("p").await, ["Planken (Liechtenstein)"]);
}

#[tokio::test]
async fn a_place_in_two_extracts_appears_once() {
    let app = TestApp::new().await;
    app.import_extracts(&["west", "east"]).await;
    assert_eq!(app.search_labels("borderton").await, ["Borderton ()"]);
}

#[tokio::test]
async fn a_search_returns_at_most_ten_of_the_imported_towns() {
    let app = TestApp::new().await;
    let rows = (30..45).map(|lat| format_row(&format!("Town {lat}"), &lat.to_string()) + "\n");
    import_rows(&app, &rows.collect::<String>()).await.unwrap();
    assert_eq!(app.search_places("town").await.len(), 10);
}

#[tokio::test]
async fn a_dump_may_have_a_byte_order_mark_crlf_and_blank_lines() {
    let app = TestApp::new().await;
    let text = format!("\u{feff}{}\r\n\r\n", format_row("Vaduz", "47.1"));
    import_rows(&app, &text).await.unwrap();
    assert_eq!(app.search_labels("vaduz").await, ["Vaduz (Liechtenstein)"]);
}

#[tokio::test]
async fn a_row_with_missing_columns_is_named_by_its_line() {
    let app = TestApp::new().await;
    let text = format_row("Vaduz", "47.1") + "\n2\tSchaan\n";
    let error = import_rows(&app, &text).await.unwrap_err();
    assert!(error.ends_with("line 2: expected 19 tab-separated columns, found 2"));
}

#[tokio::test]
async fn an_invalid_number_is_named_by_its_line_and_column() {
    let app = TestApp::new().await;
    let error = import_rows(&app, &format_row("Vaduz", "47,1")).await.unwrap_err();
    assert!(error.ends_with(r#"line 1: latitude "47,1" is not a valid number"#));
}

#[tokio::test]
async fn an_empty_dump_leaves_the_previous_towns() {
    let app = TestApp::with_towns().await;
    let error = import_rows(&app, "").await.unwrap_err();
    assert!(error.ends_with("has no rows to import"));
    assert_eq!(app.search_labels("vaduz").await, ["Vaduz (Liechtenstein)"]);
}

#[tokio::test]
async fn an_empty_extract_is_rejected() {
    let app = TestApp::new().await;
    assert!(get_extract_error(&app, b"").await.ends_with("the file is empty"));
}

#[tokio::test]
async fn an_xml_extract_is_rejected() {
    let app = TestApp::new().await;
    let error = get_extract_error(&app, b"<?xml version='1.0'?><osm/>").await;
    assert!(error.contains("as an .osm.pbf file: invalid file header"));
}

#[tokio::test]
async fn an_extract_truncated_at_any_length_leaves_the_previous_roads() {
    let app = TestApp::with_extract("roads").await;
    let bytes = std::fs::read(get_fixture_path("west.osm.pbf")).unwrap();
    for length in 0..bytes.len() {
        get_extract_error(&app, &bytes[..length]).await;
    }
    app.state.refresh_snapshot().await;
    assert_eq!(app.find_route((0.0, 11.0), (0.0, 11.01)).await.status, 200);
}

#[tokio::test]
async fn a_failure_after_the_towns_are_written_rolls_them_back() {
    let app = TestApp::with_towns_and_places().await;
    sqlx::query("UPDATE blobs SET format_version = 0").execute(&app.pool).await.unwrap();
    let error = import_rows(&app, &format_row("Planken", "47.2")).await.unwrap_err();
    assert!(error.ends_with("run import-osm again"));
    assert!(app.search_places("planken").await.is_empty());
    assert_eq!(app.search_labels("vaduz").await, ["Vaduz (Liechtenstein)"]);
}

#[tokio::test]
async fn a_graph_of_another_format_version_is_not_loaded() {
    let app = TestApp::with_extract("west").await;
    import_osm(&app.pool, &[get_fixture_path("roads.osm.pbf")]).await.unwrap();
    sqlx::query("UPDATE blobs SET format_version = 0").execute(&app.pool).await.unwrap();
    app.state.refresh_snapshot().await;
    assert_eq!(app.get("/health").await.body["junctionCount"], 2);
}

#[tokio::test]
async fn an_invalid_country_code_is_rejected() {
    let app = TestApp::new().await;
    let row = format_row("Vaduz", "47.1").replace("LI", "LI.");
    let error = import_rows(&app, &row).await.unwrap_err();
    assert!(error.ends_with(r#"line 1: country code "LI." is not two capital letters"#));
}

#[tokio::test]
async fn a_town_whose_names_differ_by_an_article_appears_once() {
    let app = TestApp::with_extract("west").await;
    let row = format_row("El Borderton", "0.0").replace("9.5", "10.1");
    import_rows(&app, &row).await.unwrap();
    assert_eq!(app.search_places("borderton").await.len(), 1);
}

#[tokio::test]
async fn nearby_rows_with_one_name_and_population_are_one_town() {
    let app = TestApp::new().await;
    let rows = [format_row("Planken", "47.2"), format_row("Planken", "47.23")];
    import_rows(&app, &rows.join("\n")).await.unwrap();
    assert_eq!(app.search_labels("planken").await, ["Planken (Liechtenstein)"]);
}

#[tokio::test]
async fn namesakes_with_no_other_town_nearby_are_numbered() {
    let app = TestApp::new().await;
    let rows = [format_row("Planken", "47.2"), format_row("Planken", "47.3")];
    import_rows(&app, &rows.join("\n")).await.unwrap();
    assert_eq!(
        app.search_labels("planken").await,
        ["Planken (No. 1, Liechtenstein)", "Planken (No. 2, Liechtenstein)"]
    );
}
