//! `POST /route`

use std::sync::Arc;

use axum::Json;
use axum::extract::State;
use axum::extract::rejection::JsonRejection;
use serde::Deserialize;
use utoipa::ToSchema;

use super::AppState;
use super::error::{ApiError, ErrorBody};
use crate::geometry::Coordinates;
use crate::routing::{Route, RouteError};

#[derive(Deserialize, ToSchema)]
pub struct RouteRequest {
    from: Coordinates,
    to: Coordinates,
}

/// Find the driving route between two stops.
#[utoipa::path(
    post,
    path = "/route",
    operation_id = "findRoute",
    request_body = RouteRequest,
    responses(
        (status = 200, description = "The route.", body = Route),
        (status = 400, description = "The body is invalid.", body = ErrorBody),
        (status = 413, description = "The body is larger than 4 KiB.", body = ErrorBody),
        (status = 415, description = "The body is not application/json.", body = ErrorBody),
        (status = 422, description = "`no_road_nearby` or `no_route`.", body = ErrorBody),
        (status = 429, description = "Rate limit exceeded; see Retry-After.", body = ErrorBody),
    )
)]
pub async fn find_route(
    State(state): State<Arc<AppState>>,
    request: Result<Json<RouteRequest>, JsonRejection>,
) -> Result<Json<Route>, ApiError> {
    let Json(request) = request?;
    let from = validate_stop("from", request.from)?;
    let to = validate_stop("to", request.to)?;
    let snapshot = state.snapshot.load();
    let router = snapshot.router.as_ref().ok_or(RouteError::NoRoadData)?;
    // A typical query is faster than a handoff to the blocking thread pool.
    Ok(Json(router.find_route(from, to)?))
}

fn validate_stop(field: &str, stop: Coordinates) -> Result<Coordinates, ApiError> {
    stop.validate().map_err(|error| ApiError::InvalidRequest(format!("{field}.{error}")))
}
