use serde_json::json;
use sqlx::{AssertSqlSafe, ConnectOptions};

use crate::support::TestApp;

/// Simulates an outage of the app's database, or its end, without stopping the shared server.
async fn set_database_available(app: &TestApp, is_available: bool) {
    let options = app.pool.connect_options();
    let name = options.get_database().unwrap();
    let mut connection = (*options).clone().database("postgres").connect().await.unwrap();
    let statement = format!("ALTER DATABASE {name} ALLOW_CONNECTIONS {is_available}");
    sqlx::raw_sql(AssertSqlSafe(statement)).execute(&mut connection).await.unwrap();
    sqlx::query("SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1")
        .bind(name)
        .execute(&mut connection)
        .await
        .unwrap();
    app.state.refresh_snapshot().await;
}

#[tokio::test]
async fn an_empty_server_is_healthy() {
    let app = TestApp::new().await;
    let response = app.get("/health").await;
    assert_eq!(response.status, 200);
    assert_eq!(
        response.body,
        json!({
            "databaseAvailable": true, "townCount": 0, "junctionCount": 0,
            "dataDate": null, "bounds": null,
        })
    );
}

#[tokio::test]
async fn health_describes_the_imported_data() {
    let app = TestApp::with_towns().await;
    app.import_extracts(&["west"]).await;
    assert_eq!(
        app.get("/health").await.body,
        json!({
            "databaseAvailable": true, "townCount": 23, "junctionCount": 2,
            "dataDate": "2026-01-15T00:00:00Z",
            "bounds": { "south": 0.0, "west": 10.0, "north": 0.0, "east": 10.1 },
        })
    );
}

#[tokio::test]
async fn health_reports_an_outage_with_status_200() {
    let app = TestApp::new().await;
    set_database_available(&app, false).await;
    let response = app.get("/health").await;
    assert_eq!(response.status, 200);
    assert_eq!(response.body["databaseAvailable"], false);
}

#[tokio::test]
async fn routing_works_during_an_outage() {
    let app = TestApp::with_extract("west").await;
    set_database_available(&app, false).await;
    assert_eq!(app.find_route((0.0, 10.0), (0.0, 10.1)).await.status, 200);
}

#[tokio::test]
async fn search_is_a_503_during_an_outage() {
    let app = TestApp::new().await;
    set_database_available(&app, false).await;
    let response = app.get("/places?q=vaduz").await;
    assert_eq!(response.get_error(), (503, "database_unavailable"));
}

#[tokio::test]
async fn search_recovers_after_an_outage() {
    let app = TestApp::with_towns().await;
    set_database_available(&app, false).await;
    set_database_available(&app, true).await;
    assert_eq!(app.search_labels("vaduz").await, ["Vaduz (Liechtenstein)"]);
}
