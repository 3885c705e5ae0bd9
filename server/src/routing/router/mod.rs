//! Finds the best path between two stops.

use std::sync::{Mutex, PoisonError};

use fast_paths::PathCalculator;
use itertools::Itertools;

use super::graph::{JunctionId, RoadGraph};
use super::route::{Leg, Route, describe_route};
use super::snap::{EdgeIndex, Snap};
use crate::geometry::Coordinates;

const MAX_SNAP_METERS: f64 = 5000.0;
/// How much further a stop may move to leave a fragment: out of a car park, but not off an island.
const MAX_FRAGMENT_EXIT_METERS: f64 = 1000.0;

#[derive(Debug, PartialEq, thiserror::Error)]
pub enum RouteError {
    #[error("the server has no road data; run import-osm")]
    NoRoadData,
    #[error("{field} is more than {MAX_SNAP_METERS} m from the nearest road")]
    NoRoadNearby { field: &'static str },
    #[error("no road connects from and to")]
    NoRoute,
}

pub struct Router {
    graph: RoadGraph,
    index: EdgeIndex,
    /// One for all threads: it takes 72 bytes per junction, and is locked only for the search.
    calculator: Mutex<PathCalculator>,
}

impl Router {
    pub fn new(graph: RoadGraph) -> Self {
        let index = EdgeIndex::new(&graph);
        let calculator = Mutex::new(fast_paths::create_calculator(&graph.hierarchy));
        Self { graph, index, calculator }
    }

    pub fn get_graph(&self) -> &RoadGraph {
        &self.graph
    }

    pub fn find_route(&self, from: Coordinates, to: Coordinates) -> Result<Route, RouteError> {
        let start = self.snap_to_road(from).ok_or(RouteError::NoRoadNearby { field: "from" })?;
        let end = self.snap_to_road(to).ok_or(RouteError::NoRoadNearby { field: "to" })?;
        let connect = |start: Snap, end: Snap| {
            Some(describe_route(&self.graph, &self.find_legs(&start, &end)?))
        };
        connect(start, end)
            .or_else(|| connect(self.leave_fragment(from, start)?, self.leave_fragment(to, end)?))
            .ok_or(RouteError::NoRoute)
    }

    fn snap_to_road(&self, stop: Coordinates) -> Option<Snap<'_>> {
        self.index.snap_stop(&self.graph, stop, MAX_SNAP_METERS, |_| true)
    }

    fn leave_fragment(&self, stop: Coordinates, nearest: Snap) -> Option<Snap<'_>> {
        let radius = (nearest.distance_meters + MAX_FRAGMENT_EXIT_METERS).min(MAX_SNAP_METERS);
        self.index.snap_stop(&self.graph, stop, radius, |edge| !edge.is_fragment)
    }

    fn find_legs<'a>(&'a self, start: &'a Snap, end: &'a Snap) -> Option<Vec<Leg<'a>>> {
        let via_junctions = self.search_hierarchy(start, end);
        if !std::ptr::eq(start.edge, end.edge) {
            return via_junctions;
        }
        (start.edge.list_directions())
            .map(|directed| Leg { directed, start: Some(start), end: Some(end) })
            .filter(|leg| leg.get_share() >= 0.0)
            .map(|leg| vec![leg])
            .chain(via_junctions)
            .min_by_key(|legs| legs.iter().map(Leg::get_weight).sum::<usize>())
    }

    /// Searches from each junction that `start` leads to, to each junction that leads to `end`.
    fn search_hierarchy<'a>(&'a self, start: &'a Snap, end: &'a Snap) -> Option<Vec<Leg<'a>>> {
        let list_first_legs = || {
            (start.edge.list_directions()).map(|directed| Leg {
                directed,
                start: Some(start),
                end: None,
            })
        };
        let list_last_legs = || {
            (end.edge.list_directions()).map(|directed| Leg {
                directed,
                start: None,
                end: Some(end),
            })
        };
        let sources = list_first_legs().map(|leg| (leg.directed.target as usize, leg.get_weight()));
        let targets = list_last_legs().map(|leg| (leg.directed.source as usize, leg.get_weight()));
        // Every search resets the calculator first, so a poisoned one is still usable.
        let path = self
            .calculator
            .lock()
            .unwrap_or_else(PoisonError::into_inner)
            .calc_path_multiple_sources_and_targets(
                &self.graph.hierarchy,
                sources.collect(),
                targets.collect(),
            )?;

        let mut legs = Vec::with_capacity(path.get_nodes().len() + 1);
        legs.push(list_first_legs().find(|leg| leg.directed.target as usize == path.get_source())?);
        for (&source, &target) in path.get_nodes().iter().tuple_windows() {
            let directed = self.graph.find_edge(source as JunctionId, target as JunctionId)?;
            legs.push(Leg { directed, start: None, end: None });
        }
        legs.push(list_last_legs().find(|leg| leg.directed.source as usize == path.get_target())?);
        Some(legs)
    }
}

#[cfg(test)]
mod tests;
