//! OpenStreetMap's file format and data model.

mod nodes;
mod pbf;
mod tags;

pub use nodes::NodeTable;
pub use pbf::{read_elements, read_timestamp};
pub use tags::Tags;
