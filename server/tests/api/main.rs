//! Tests through the HTTP API, each on a PostgreSQL database of its own.

mod errors;
mod health;
mod imports;
mod landmarks;
mod limits;
mod openapi;
mod places;
#[cfg(unix)]
mod process;
mod route;
mod support;
mod towns;
