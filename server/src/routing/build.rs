//! Builds the stored graph from a road network.

use anyhow::Context;
use chrono::{DateTime, Utc};
use fast_paths::{FastGraph, InputGraph};
use petgraph::algo::kosaraju_scc;
use petgraph::graph::DiGraph;

use super::RoadNetwork;
use super::edges::{EdgeList, split_ways};
use super::graph::{Edge, RoadGraph};
use crate::geometry::Bounds;

/// A smaller strongly connected component is a fragment, unless it is the largest.
const MIN_NETWORK_JUNCTIONS: usize = 1000;

pub fn build_graph(network: RoadNetwork, data_date: DateTime<Utc>) -> anyhow::Result<RoadGraph> {
    let EdgeList { junction_count, mut edges, shape_points, passes, tunnel_names } =
        split_ways(network);
    let bounds = Bounds::from_points(shape_points.iter().map(|point| point.unpack()))
        .context("the extracts contain no road that is open to cars")?;

    edges.sort_by_key(Edge::get_lower_junction);
    let edge_offsets = (0..=junction_count)
        .map(|junction| edges.partition_point(|edge| edge.get_lower_junction() < junction) as u32)
        .collect();
    mark_fragments(&mut edges);

    tracing::info!("contracting {junction_count} junctions and {} edges", edges.len());
    let hierarchy = contract_edges(&edges);
    Ok(RoadGraph {
        data_date,
        bounds,
        hierarchy,
        edges,
        edge_offsets,
        shape_points,
        passes,
        tunnel_names,
    })
}

fn mark_fragments(edges: &mut [Edge]) {
    let directed_edges = edges.iter().flat_map(Edge::list_directions);
    let graph: DiGraph<(), ()> =
        DiGraph::from_edges(directed_edges.map(|directed| (directed.source, directed.target)));
    let components = kosaraju_scc(&graph);
    let largest_size = components.iter().map(Vec::len).max().unwrap_or(0);
    let min_size = largest_size.min(MIN_NETWORK_JUNCTIONS);

    let mut is_in_network = vec![false; graph.node_count()];
    for junction in components.iter().filter(|component| component.len() >= min_size).flatten() {
        is_in_network[junction.index()] = true;
    }
    for edge in edges {
        edge.is_fragment = edge.junctions.iter().any(|&junction| !is_in_network[junction as usize]);
    }
}

fn contract_edges(edges: &[Edge]) -> FastGraph {
    let mut input = InputGraph::new();
    for directed in edges.iter().flat_map(Edge::list_directions) {
        let weight = directed.cost.weight.get() as usize;
        input.add_edge(directed.source as usize, directed.target as usize, weight);
    }
    input.freeze();
    fast_paths::prepare(&input)
}
