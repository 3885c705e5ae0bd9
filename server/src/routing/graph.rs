//! The road graph as it is stored: junctions, the edges between them and their hierarchy.

use std::collections::BTreeMap;
use std::ops::Range;

use chrono::{DateTime, Utc};
use fast_paths::FastGraph;
use serde::{Deserialize, Serialize};

use super::Pass;
use crate::geometry::{Bounds, PackedCoordinates};
use crate::storage::blobs::Blob;

pub type JunctionId = u32;

#[derive(Serialize, Deserialize)]
pub struct RoadGraph {
    pub data_date: DateTime<Utc>,
    pub bounds: Bounds,
    pub(super) hierarchy: FastGraph,
    /// Sorted by [`Edge::get_lower_junction`].
    pub(super) edges: Vec<Edge>,
    /// `edge_offsets[j]..edge_offsets[j + 1]` are the edges whose lower junction is `j`.
    pub(super) edge_offsets: Vec<u32>,
    pub(super) shape_points: Vec<PackedCoordinates>,
    pub(super) passes: BTreeMap<JunctionId, Pass>,
    /// Keyed by the `shape.start` of the edge, which sorting the edges does not change.
    pub(super) tunnel_names: BTreeMap<u32, String>,
}

impl Blob for RoadGraph {
    const NAME: &str = "road graph";
    const FORMAT_VERSION: i32 = 1;
}

#[derive(Serialize, Deserialize)]
pub struct Edge {
    /// The junctions at the first and the last shape point.
    pub junctions: [JunctionId; 2],
    /// Indexes into `RoadGraph::shape_points`, both junctions included.
    pub shape: Range<u32>,
    pub length_meters: f32,
    /// Indexed by [`Direction`]. `None` against a one-way.
    pub costs: [Option<Cost>; 2],
    pub kind: EdgeKind,
    /// Whether the edge is outside every large strongly connected component.
    pub is_fragment: bool,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize)]
pub enum EdgeKind {
    Surface,
    Tunnel,
    Ferry,
}

#[derive(Clone, Copy, Serialize, Deserialize)]
pub struct Cost {
    pub duration_seconds: f32,
    /// What the search minimizes: the duration plus the profile's penalties, in centiseconds.
    pub weight: std::num::NonZeroU32,
}

/// A direction of travel, relative to the order of a way's nodes.
#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Direction {
    Forward,
    Backward,
}

impl Direction {
    pub const BOTH: [Self; 2] = [Self::Forward, Self::Backward];
}

/// An edge in a direction that cars may take.
#[derive(Clone, Copy)]
pub struct DirectedEdge<'a> {
    pub edge: &'a Edge,
    pub direction: Direction,
    pub source: JunctionId,
    pub target: JunctionId,
    pub cost: Cost,
}

impl Edge {
    pub fn get_lower_junction(&self) -> JunctionId {
        self.junctions[0].min(self.junctions[1])
    }

    pub fn list_directions(&self) -> impl Iterator<Item = DirectedEdge<'_>> {
        Direction::BOTH.into_iter().filter_map(|direction| self.to_directed(direction))
    }

    fn to_directed(&self, direction: Direction) -> Option<DirectedEdge<'_>> {
        let index = direction as usize;
        Some(DirectedEdge {
            edge: self,
            direction,
            source: self.junctions[index],
            target: self.junctions[1 - index],
            cost: self.costs[index]?,
        })
    }
}

impl RoadGraph {
    pub fn count_junctions(&self) -> usize {
        self.hierarchy.get_num_nodes()
    }

    pub(super) fn get_shape(&self, edge: &Edge) -> &[PackedCoordinates] {
        &self.shape_points[edge.shape.start as usize..edge.shape.end as usize]
    }

    /// Returns the lightest edge from `source` to `target`: the one that the hierarchy keeps.
    pub(super) fn find_edge(
        &self,
        source: JunctionId,
        target: JunctionId,
    ) -> Option<DirectedEdge<'_>> {
        let lower = source.min(target) as usize;
        let indexes = self.edge_offsets[lower] as usize..self.edge_offsets[lower + 1] as usize;
        let mut lightest: Option<DirectedEdge> = None;
        for edge in &self.edges[indexes] {
            let direction =
                if edge.junctions[0] == source { Direction::Forward } else { Direction::Backward };
            if let Some(directed) = edge.to_directed(direction)
                && (directed.source, directed.target) == (source, target)
                && lightest.is_none_or(|other| directed.cost.weight < other.cost.weight)
            {
                lightest = Some(directed);
            }
        }
        lightest
    }
}
