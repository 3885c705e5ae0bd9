//! Car routing on a contraction hierarchy.
//!
//! At import, [`profile`] interprets tags, `edges` splits the ways at junctions and `build` makes
//! the [`RoadGraph`]. For a request, the [`Router`] snaps both stops to edges and searches between
//! them, and `route` and `landmarks` describe the path.

mod build;
mod edges;
mod graph;
mod landmarks;
mod network;
pub mod profile;
mod route;
mod router;
mod snap;

pub use build::build_graph;
pub use graph::RoadGraph;
pub use landmarks::Pass;
pub use network::{RoadNetwork, Way};
pub use route::Route;
pub use router::{RouteError, Router};
pub use snap::EdgeIndex;
