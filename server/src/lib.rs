//! Place search and car routing from open data.
//!
//! [`import`] writes a road graph and a search index to PostgreSQL, and [`http`] serves them.

pub mod geometry;
pub mod http;
pub mod import;
pub mod osm;
pub mod places;
pub mod routing;
pub mod storage;
