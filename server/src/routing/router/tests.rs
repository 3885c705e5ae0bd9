//! Compares the contraction hierarchy with plain Dijkstra on seeded random networks.

use chrono::DateTime;
use petgraph::algo::dijkstra;
use petgraph::graph::{DiGraph, NodeIndex};
use rand::prelude::*;

use super::*;
use crate::osm::{NodeTable, Tags};
use crate::routing::graph::Direction;
use crate::routing::profile::Road;
use crate::routing::{RoadNetwork, Way, build_graph};

const GRID_SIZE: i64 = 12;
const SPACING_DEGREES: f64 = 0.01;
const ROAD_TAGS: [&str; 6] = [
    "highway=primary",
    "highway=residential",
    "highway=motorway",
    "highway=secondary,oneway=-1",
    "highway=tertiary,surface=gravel",
    "highway=service,access=private",
];

/// A grid with missing, parallel, one-way and private roads.
fn generate_router(rng: &mut StdRng) -> Router {
    let node_count = GRID_SIZE * GRID_SIZE;
    let mut nodes = NodeTable::new((0..node_count).collect());
    let mut ways = Vec::new();
    for id in 0..node_count {
        let [lat, lon] = [id / GRID_SIZE, id % GRID_SIZE]
            .map(|step| (step as f64 + rng.random_range(0.0..0.5)) * SPACING_DEGREES);
        nodes.set_coordinates(id, Coordinates { lat, lon });
        for neighbor in [id + 1, id + 1, id + GRID_SIZE, id + GRID_SIZE] {
            let road = Road::from_tags(&Tags::parse(ROAD_TAGS.choose(rng).unwrap())).unwrap();
            if rng.random_bool(0.45) {
                ways.push(Way { node_ids: vec![id, neighbor], road });
            }
        }
    }
    let network =
        RoadNetwork { ways, nodes, controls: Default::default(), passes: Default::default() };
    Router::new(build_graph(network, DateTime::UNIX_EPOCH).unwrap())
}

fn generate_stop<'a>(router: &'a Router, rng: &mut StdRng) -> Snap<'a> {
    let [lat, lon] = [(); 2].map(|()| rng.random_range(0.0..GRID_SIZE as f64 * SPACING_DEGREES));
    router.snap_to_road(Coordinates { lat, lon }).unwrap()
}

/// Inserts both stops as nodes into a copy of the graph, and returns the lightest path's weight.
fn run_dijkstra(graph: &RoadGraph, stops: [&Snap; 2]) -> Option<f64> {
    let stop_ids = [0, 1].map(|index| graph.count_junctions() as u32 + index);
    let mut arcs = Vec::new();
    for directed in graph.edges.iter().flat_map(|edge| edge.list_directions()) {
        let mut points = vec![(0.0, directed.source)];
        for (stop, id) in stops.into_iter().zip(stop_ids) {
            if std::ptr::eq(stop.edge, directed.edge) {
                let is_forward = directed.direction == Direction::Forward;
                points.push((if is_forward { stop.fraction } else { 1.0 - stop.fraction }, id));
            }
        }
        points.push((1.0, directed.target));
        points.sort_by(|a, b| a.0.total_cmp(&b.0));
        let weight = f64::from(directed.cost.weight.get());
        arcs.extend(points.iter().tuple_windows().map(|(a, b)| (a.1, b.1, (b.0 - a.0) * weight)));
    }
    let [start, end] = stop_ids.map(NodeIndex::from);
    let plain_graph = DiGraph::<(), f64>::from_edges(arcs);
    dijkstra(&plain_graph, start, None, |arc| *arc.weight()).get(&end).copied()
}

#[test]
fn the_hierarchy_finds_the_same_weights_as_dijkstra() {
    let mut path_count = 0;
    for seed in 0..30 {
        let mut rng = StdRng::seed_from_u64(seed);
        let router = generate_router(&mut rng);
        for _ in 0..50 {
            let [start, end] = [(); 2].map(|()| generate_stop(&router, &mut rng));
            let expected = run_dijkstra(&router.graph, [&start, &end]);
            let legs = router.find_legs(&start, &end);

            assert_eq!(legs.is_some(), expected.is_some(), "seed {seed}");
            if let (Some(legs), Some(expected)) = (legs, expected) {
                let actual = legs.iter().map(Leg::get_weight).sum::<usize>() as f64;
                // The first and the last leg each round down.
                assert!((actual - expected).abs() <= 2.0, "seed {seed}: {actual} != {expected}");
                path_count += 1;
            }
        }
    }
    assert!(path_count > 1000, "only {path_count} pairs were connected");
}
