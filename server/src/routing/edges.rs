//! Splits ways into edges between junctions.

use std::collections::{BTreeMap, HashMap};

use geo::{LineString, Simplify};

use super::graph::{Direction, Edge, JunctionId};
use super::profile::{Control, Road, RoadNode, compute_cost, measure_length};
use super::{Pass, RoadNetwork};
use crate::geometry::{LocalPlane, PackedCoordinates};

const SIMPLIFICATION_METERS: f64 = 10.0;

/// The fields correspond to those of `RoadGraph`.
#[derive(Default)]
pub struct EdgeList {
    pub junction_count: u32,
    pub edges: Vec<Edge>,
    pub shape_points: Vec<PackedCoordinates>,
    pub passes: BTreeMap<JunctionId, Pass>,
    pub tunnel_names: BTreeMap<u32, String>,
}

pub fn split_ways(mut network: RoadNetwork) -> EdgeList {
    network.join_ways();
    network.sort_ways();
    let intersections = network.find_intersections();
    let mut splitter =
        Splitter { network: &network, junction_ids: HashMap::new(), output: EdgeList::default() };
    for way in &network.ways {
        let resolve_node = |&id: &i64| {
            let (index, coordinates) = network.nodes.find_node(id)?;
            let control = network.controls.get(&id).copied();
            Some(RoadNode { id, coordinates, control, intersection: intersections[index] })
        };
        let nodes: Vec<_> = way.node_ids.iter().map(resolve_node).collect();
        // A missing node leaves a gap: a line across it would be a road that may not exist.
        for run in nodes.split(Option::is_none) {
            splitter.add_run(&way.road, &run.iter().flatten().copied().collect::<Vec<_>>());
        }
    }
    splitter.output
}

struct Splitter<'a> {
    network: &'a RoadNetwork,
    junction_ids: HashMap<i64, JunctionId>,
    output: EdgeList,
}

impl Splitter<'_> {
    fn add_run(&mut self, road: &Road, nodes: &[RoadNode]) {
        let way_length_meters = measure_length(nodes);
        let mut start = 0;
        for end in 1..nodes.len() {
            if end < nodes.len() - 1 && !self.is_junction(&nodes[end]) {
                continue;
            }
            // fast_paths ignores an edge from a junction to itself, so a loop becomes two edges.
            if nodes[start].id == nodes[end].id {
                let middle = start.midpoint(end);
                self.add_edge(road, &nodes[start..=middle], way_length_meters);
                start = middle;
            }
            self.add_edge(road, &nodes[start..=end], way_length_meters);
            start = end;
        }
    }

    /// A pass is a junction so that a route crosses it exactly when its path includes it.
    fn is_junction(&self, node: &RoadNode) -> bool {
        node.intersection.is_branching()
            || node.control == Some(Control::Barrier)
            || self.network.passes.contains_key(&node.id)
    }

    fn add_edge(&mut self, road: &Road, nodes: &[RoadNode], way_length_meters: f64) {
        let [first, .., last] = nodes else { return };
        if first.id == last.id {
            return;
        }
        let junctions = [self.assign_junction(first), self.assign_junction(last)];

        let plane = LocalPlane::new(first.coordinates);
        let line: LineString = nodes.iter().map(|node| plane.project(node.coordinates)).collect();
        let shape_start = self.output.shape_points.len() as u32;
        for index in line.simplify_idx(SIMPLIFICATION_METERS) {
            self.output.shape_points.push(PackedCoordinates::pack(nodes[index].coordinates));
        }

        if let Some(name) = &road.tunnel_name {
            self.output.tunnel_names.insert(shape_start, name.to_string());
        }
        self.output.edges.push(Edge {
            junctions,
            shape: shape_start..self.output.shape_points.len() as u32,
            length_meters: measure_length(nodes) as f32,
            costs: Direction::BOTH
                .map(|direction| compute_cost(road, nodes, direction, way_length_meters)),
            kind: road.kind,
            is_fragment: false,
        });
    }

    fn assign_junction(&mut self, node: &RoadNode) -> JunctionId {
        if let Some(&junction) = self.junction_ids.get(&node.id) {
            return junction;
        }
        let junction = self.output.junction_count;
        self.output.junction_count += 1;
        // Each edge at a barrier gets a junction of its own, so no path leads through it.
        if node.control != Some(Control::Barrier) {
            self.junction_ids.insert(node.id, junction);
        }
        if let Some(pass) = self.network.passes.get(&node.id) {
            self.output.passes.insert(junction, pass.clone());
        }
        junction
    }
}
