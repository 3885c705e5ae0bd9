pub mod database;

use std::net::SocketAddr;
use std::path::{Path, PathBuf};
use std::sync::Arc;

use axum::Router;
use axum::body::{Body, to_bytes};
use axum::extract::connect_info::MockConnectInfo;
use axum::http::{HeaderMap, Request};
use fairmile_server::http::{AppState, Config, build_app};
use fairmile_server::import::{import_geonames, import_osm};
use serde_json::{Value, json};
use sqlx::PgPool;
use tower::ServiceExt;

use database::ScratchDatabase;

pub struct TestApp {
    pub pool: PgPool,
    pub state: Arc<AppState>,
    router: Router,
    _database: ScratchDatabase,
}

pub struct TestResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub body: Value,
}

impl TestResponse {
    pub fn get_error(&self) -> (u16, &str) {
        (self.status, self.body["code"].as_str().unwrap_or_default())
    }

    pub fn get_message(&self) -> &str {
        self.body["message"].as_str().unwrap()
    }
}

pub fn get_fixture_path(name: &str) -> PathBuf {
    Path::new(env!("CARGO_MANIFEST_DIR")).join("tests/fixtures").join(name)
}

impl TestApp {
    pub async fn new() -> Self {
        Self::with_config(|_| {}).await
    }

    /// Requests come from 10.0.0.1.
    pub async fn with_config(configure: impl FnOnce(&mut Config)) -> Self {
        let mut config = Config {
            listen_address: String::new(),
            rate_limit_per_minute: 0,
            allowed_origins: Vec::new(),
            trusted_proxies: Vec::new(),
        };
        configure(&mut config);
        let database = ScratchDatabase::new();
        let pool = database.open().await;
        let state = AppState::load(&pool.connect_options()).await;
        let peer = MockConnectInfo(SocketAddr::from(([10, 0, 0, 1], 50000)));
        Self {
            router: build_app(state.clone(), &config).layer(peer),
            pool,
            state,
            _database: database,
        }
    }

    pub async fn with_extract(name: &str) -> Self {
        let app = Self::new().await;
        app.import_extracts(&[name]).await;
        app
    }

    pub async fn with_towns() -> Self {
        let app = Self::new().await;
        app.import_towns().await;
        app
    }

    pub async fn with_towns_and_places() -> Self {
        let app = Self::with_towns().await;
        app.import_extracts(&["places"]).await;
        app
    }

    pub async fn import_extracts(&self, names: &[&str]) {
        let get_path = |name| get_fixture_path(&format!("{name}.osm.pbf"));
        import_osm(&self.pool, &Vec::from_iter(names.iter().map(get_path))).await.unwrap();
        self.state.refresh_snapshot().await;
    }

    pub async fn import_towns(&self) {
        let [towns, regions] = ["towns.txt", "regions.txt"].map(get_fixture_path);
        import_geonames(&self.pool, &towns, Some(&regions)).await.unwrap();
        self.state.refresh_snapshot().await;
    }

    pub async fn send_request(&self, request: Request<Body>) -> TestResponse {
        let (parts, body) = self.router.clone().oneshot(request).await.unwrap().into_parts();
        let bytes = to_bytes(body, usize::MAX).await.unwrap();
        let body = serde_json::from_slice(&bytes).unwrap();
        TestResponse { status: parts.status.as_u16(), headers: parts.headers, body }
    }

    pub async fn get(&self, uri: &str) -> TestResponse {
        self.send_request(Request::get(uri).body(Body::empty()).unwrap()).await
    }

    pub async fn post_route(&self, body: impl Into<Body>) -> TestResponse {
        let request = Request::post("/route").header("content-type", "application/json");
        self.send_request(request.body(body.into()).unwrap()).await
    }

    /// Each stop is `(lat, lon)`.
    pub async fn find_route(&self, from: (f64, f64), to: (f64, f64)) -> TestResponse {
        let [from, to] = [from, to].map(|(lat, lon)| json!({ "lat": lat, "lon": lon }));
        self.post_route(json!({ "from": from, "to": to }).to_string()).await
    }

    pub async fn search_places(&self, text: &str) -> Vec<Value> {
        let encoded: String = text.bytes().map(|byte| format!("%{byte:02X}")).collect();
        let response = self.get(&format!("/places?q={encoded}")).await;
        assert_eq!(response.status, 200, "{text:?}: {}", response.body);
        serde_json::from_value(response.body).unwrap()
    }

    /// Returns each result as "name (region)".
    pub async fn search_labels(&self, text: &str) -> Vec<String> {
        let format_label = |place: &Value| {
            let [name, region] = ["name", "region"].map(|field| place[field].as_str().unwrap());
            format!("{name} ({region})")
        };
        self.search_places(text).await.iter().map(format_label).collect()
    }
}
