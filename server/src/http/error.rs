//! Every failure of the API, and its status and body.

use axum::Json;
use axum::extract::rejection::{JsonRejection, QueryRejection};
use axum::http::{StatusCode, header};
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use utoipa::ToSchema;

use super::{MAX_BODY_BYTES, REQUEST_TIMEOUT};
use crate::routing::RouteError;

/// The body of every error response.
#[derive(Serialize, ToSchema)]
pub struct ErrorBody {
    code: ErrorCode,
    /// A description for developers. For invalid input, it names the field.
    message: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum ErrorCode {
    InvalidRequest,
    NotFound,
    MethodNotAllowed,
    PayloadTooLarge,
    UnsupportedMediaType,
    NoRoadNearby,
    NoRoute,
    RateLimited,
    InternalError,
    DatabaseUnavailable,
    Timeout,
}

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("{0}")]
    InvalidRequest(String),
    #[error("no endpoint has this path")]
    NotFound,
    #[error("this endpoint does not support the request method")]
    MethodNotAllowed,
    #[error("the body must be at most {MAX_BODY_BYTES} bytes")]
    PayloadTooLarge,
    #[error("Content-Type must be application/json")]
    UnsupportedMediaType,
    #[error(transparent)]
    Route(#[from] RouteError),
    #[error("rate limit exceeded; retry after {retry_after_seconds} s")]
    RateLimited { retry_after_seconds: u64 },
    #[error("internal server error")]
    Internal,
    #[error("the database is unavailable")]
    DatabaseUnavailable,
    #[error("the request did not complete within {REQUEST_TIMEOUT:?}")]
    Timeout,
}

impl ApiError {
    fn get_status_and_code(&self) -> (StatusCode, ErrorCode) {
        use ErrorCode::*;
        match self {
            Self::InvalidRequest(_) => (StatusCode::BAD_REQUEST, InvalidRequest),
            Self::NotFound => (StatusCode::NOT_FOUND, NotFound),
            Self::MethodNotAllowed => (StatusCode::METHOD_NOT_ALLOWED, MethodNotAllowed),
            Self::PayloadTooLarge => (StatusCode::PAYLOAD_TOO_LARGE, PayloadTooLarge),
            Self::UnsupportedMediaType => {
                (StatusCode::UNSUPPORTED_MEDIA_TYPE, UnsupportedMediaType)
            }
            Self::Route(RouteError::NoRoute) => (StatusCode::UNPROCESSABLE_ENTITY, NoRoute),
            Self::Route(_) => (StatusCode::UNPROCESSABLE_ENTITY, NoRoadNearby),
            Self::RateLimited { .. } => (StatusCode::TOO_MANY_REQUESTS, RateLimited),
            Self::Internal => (StatusCode::INTERNAL_SERVER_ERROR, InternalError),
            Self::DatabaseUnavailable => (StatusCode::SERVICE_UNAVAILABLE, DatabaseUnavailable),
            Self::Timeout => (StatusCode::SERVICE_UNAVAILABLE, Timeout),
        }
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let (status, code) = self.get_status_and_code();
        let message = self.to_string();
        let mut response = (status, Json(ErrorBody { code, message })).into_response();
        if let Self::RateLimited { retry_after_seconds } = self {
            response.headers_mut().insert(header::RETRY_AFTER, retry_after_seconds.into());
        }
        response
    }
}

impl From<JsonRejection> for ApiError {
    fn from(rejection: JsonRejection) -> Self {
        match rejection.status() {
            StatusCode::PAYLOAD_TOO_LARGE => Self::PayloadTooLarge,
            StatusCode::UNSUPPORTED_MEDIA_TYPE => Self::UnsupportedMediaType,
            _ => Self::InvalidRequest(rejection.body_text()),
        }
    }
}

impl From<QueryRejection> for ApiError {
    fn from(rejection: QueryRejection) -> Self {
        Self::InvalidRequest(rejection.body_text())
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        tracing::error!("database query failed: {error}");
        Self::DatabaseUnavailable
    }
}
