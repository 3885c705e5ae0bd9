//! The HTTP API.

mod error;
mod health;
mod places;
mod rate_limit;
mod route;
mod server;
mod state;

use std::sync::Arc;
use std::time::{Duration, Instant};

use axum::Router;
use axum::extract::{DefaultBodyLimit, MatchedPath, Request};
use axum::http::{Method, header};
use axum::middleware::{self, Next};
use axum::response::{IntoResponse, Response};
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::cors::CorsLayer;
use utoipa::OpenApi;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use error::ApiError;
pub use server::{Config, serve};
pub use state::AppState;

const MAX_BODY_BYTES: usize = 4096;
/// Shorter than the app's timeout of 10 s, so that the app receives the error.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(8);

#[derive(OpenApi)]
#[openapi(info(title = "Fairmile API"))]
struct ApiDocument;

fn build_endpoints() -> OpenApiRouter<Arc<AppState>> {
    OpenApiRouter::with_openapi(ApiDocument::openapi())
        .routes(routes!(places::search_places))
        .routes(routes!(route::find_route))
        .routes(routes!(health::get_health))
}

pub fn build_openapi() -> utoipa::openapi::OpenApi {
    let mut document = build_endpoints().into_openapi();
    document.info.license = None;
    document
}

/// Requests must carry `ConnectInfo<SocketAddr>` unless the rate limit is off.
pub fn build_app(state: Arc<AppState>, config: &Config) -> Router {
    let mut app = Router::from(build_endpoints())
        .fallback(async || ApiError::NotFound)
        .method_not_allowed_fallback(async || ApiError::MethodNotAllowed);
    if let Some(limiter) = rate_limit::ClientLimiter::start(config) {
        app = app.layer(middleware::from_fn_with_state(limiter, rate_limit::limit_rate));
    }
    app = app.layer((
        middleware::from_fn(supervise_request),
        CatchPanicLayer::custom(|_| ApiError::Internal.into_response()),
        DefaultBodyLimit::max(MAX_BODY_BYTES),
    ));
    if !config.allowed_origins.is_empty() {
        app = app.layer(
            CorsLayer::new()
                .allow_origin(config.allowed_origins.clone())
                .allow_methods([Method::GET, Method::POST])
                .allow_headers([header::CONTENT_TYPE])
                .expose_headers([header::RETRY_AFTER]),
        );
    }
    app.with_state(state)
}

/// Applies the timeout and logs the outcome. The URI is not logged: it holds the user's text.
async fn supervise_request(request: Request, next: Next) -> Response {
    let endpoint = request.extensions().get::<MatchedPath>().cloned();
    let start = Instant::now();
    let response = tokio::time::timeout(REQUEST_TIMEOUT, next.run(request))
        .await
        .unwrap_or_else(|_| ApiError::Timeout.into_response());
    tracing::debug!(
        endpoint = endpoint.as_ref().map(MatchedPath::as_str),
        status = response.status().as_u16(),
        elapsed = ?start.elapsed(),
        "request"
    );
    response
}
