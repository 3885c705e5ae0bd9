//! `GET /places`

use std::sync::Arc;

use axum::Json;
use axum::extract::rejection::QueryRejection;
use axum::extract::{Query, State};
use serde::Deserialize;
use utoipa::IntoParams;

use super::AppState;
use super::error::{ApiError, ErrorBody};
use crate::geometry::Coordinates;
use crate::places::{Place, search};

const MAX_QUERY_CHARACTERS: usize = 200;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct SearchParameters {
    /// A name or its beginning, an address, or coordinates such as `47.141, 9.521`.
    #[param(max_length = 200)]
    q: String,
    /// With `lon`, a position near which results are preferred.
    #[param(minimum = -90, maximum = 90)]
    lat: Option<f64>,
    /// With `lat`, a position near which results are preferred.
    #[param(minimum = -180, maximum = 180)]
    lon: Option<f64>,
}

impl SearchParameters {
    fn get_origin(&self) -> Result<Option<Coordinates>, String> {
        match (self.lat, self.lon) {
            (Some(lat), Some(lon)) => {
                Coordinates { lat, lon }.validate().map(Some).map_err(|error| error.to_string())
            }
            (Some(_), None) => Err("lon is required with lat".into()),
            (None, Some(_)) => Err("lat is required with lon".into()),
            (None, None) => Ok(None),
        }
    }
}

/// Search for towns, streets and places to stop at.
#[utoipa::path(
    get,
    path = "/places",
    operation_id = "searchPlaces",
    params(SearchParameters),
    responses(
        (status = 200, description = "At most 10 places, best first.", body = Vec<Place>),
        (status = 400, description = "A parameter is invalid.", body = ErrorBody),
        (status = 429, description = "Rate limit exceeded; see Retry-After.", body = ErrorBody),
        (status = 503, description = "The database is unavailable.", body = ErrorBody),
    )
)]
pub async fn search_places(
    State(state): State<Arc<AppState>>,
    parameters: Result<Query<SearchParameters>, QueryRejection>,
) -> Result<Json<Vec<Place>>, ApiError> {
    let Query(parameters) = parameters?;
    if parameters.q.chars().count() > MAX_QUERY_CHARACTERS {
        let message = format!("q must be at most {MAX_QUERY_CHARACTERS} characters");
        return Err(ApiError::InvalidRequest(message));
    }
    let origin = parameters.get_origin().map_err(ApiError::InvalidRequest)?;
    let _permit = state.search_permits.acquire().await;
    if !state.snapshot.load().is_database_available {
        return Err(ApiError::DatabaseUnavailable);
    }
    Ok(Json(search::search_places(&state.search_pool, &parameters.q, origin).await?))
}
