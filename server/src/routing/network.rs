//! The roads as they are read from the extracts.

use std::cmp::Reverse;
use std::collections::HashMap;
use std::mem::take;

use super::Pass;
use super::profile::{Control, Intersection, Road};
use crate::osm::NodeTable;

const TILES_PER_DEGREE: f64 = 50.0;

/// `controls` and `passes` are keyed by node id.
pub struct RoadNetwork {
    pub ways: Vec<Way>,
    pub nodes: NodeTable,
    pub controls: HashMap<i64, Control>,
    pub passes: HashMap<i64, Pass>,
}

pub struct Way {
    pub node_ids: Vec<i64>,
    pub road: Road,
}

impl RoadNetwork {
    /// Returns the intersection at each node, by its index in `nodes`.
    pub(super) fn find_intersections(&self) -> Vec<Intersection> {
        let mut intersections = vec![Intersection::default(); self.nodes.count_nodes()];
        for way in &self.ways {
            for (position, &id) in way.node_ids.iter().enumerate() {
                if let Some((index, _)) = self.nodes.find_node(id) {
                    let is_endpoint = position == 0 || position == way.node_ids.len() - 1;
                    intersections[index].add_road(&way.road, is_endpoint);
                }
            }
        }
        intersections
    }

    /// Appends to each way the ways that continue it unchanged. Mappers split a road at every
    /// bridge and change of lanes, and each split would cost a junction.
    pub(super) fn join_ways(&mut self) {
        let index_by_first_node: HashMap<i64, usize> = (self.ways.iter().enumerate())
            .filter_map(|(index, way)| Some((*way.node_ids.first()?, index)))
            .collect();
        for index in 0..self.ways.len() {
            while let Some(last_node) = self.ways[index].node_ids.last()
                && let Some(&next_index) = index_by_first_node.get(last_node)
                && let Ok([way, next]) = self.ways.get_disjoint_mut([index, next_index])
                && !next.node_ids.is_empty()
                && way.road.can_join(&next.road)
            {
                way.node_ids.extend(&take(&mut next.node_ids)[1..]);
            }
        }
        self.ways.retain(|way| !way.node_ids.is_empty());
    }

    /// Orders the ways by class and position. Junctions and edges are numbered in this order, so
    /// the main roads that most routes share are contiguous in memory.
    pub(super) fn sort_ways(&mut self) {
        self.ways.sort_by_cached_key(|way| {
            let first_node = way.node_ids.iter().find_map(|&id| self.nodes.find_node(id));
            let tile = first_node.map(|(_, point)| {
                [point.lat, point.lon].map(|degrees| (degrees * TILES_PER_DEGREE) as i32)
            });
            (Reverse(way.road.class), tile)
        });
    }
}
