//! Reads roads and named features from OpenStreetMap extracts.
//!
//! There are three passes (relations, ways, nodes), so that each keeps only the elements that the
//! previous one refers to. Elements are keyed by id, which joins overlapping extracts.

use std::collections::{BTreeMap, HashSet};
use std::path::PathBuf;
use std::time::SystemTime;

use anyhow::ensure;
use chrono::{DateTime, Utc};
use itertools::Itertools;
use osmpbf::{Element, RelMemberType};

use super::osm_features::{describe_feature, locate_feature};
use crate::geometry::Coordinates;
use crate::osm::{NodeTable, Tags, read_elements, read_timestamp};
use crate::places::Feature;
use crate::routing::profile::{Control, Road};
use crate::routing::{Pass, RoadNetwork, Way};

pub struct Extract {
    pub network: RoadNetwork,
    pub features: Vec<Feature>,
    pub data_date: DateTime<Utc>,
}

struct RelationRecord {
    way_ids: Vec<i64>,
    feature: Feature,
}

struct WayRecord {
    node_ids: Vec<i64>,
    road: Option<Road>,
    feature: Option<Box<Feature>>,
}

pub fn read_extracts(paths: &[PathBuf]) -> anyhow::Result<Extract> {
    let timestamps: Vec<_> = paths.iter().map(|path| read_timestamp(path)).try_collect()?;
    let data_date = timestamps.into_iter().flatten().min().unwrap_or(SystemTime::now().into());

    let relations = read_relations(paths)?;
    let member_ids = relations.values().flat_map(|relation| &relation.way_ids).copied().collect();
    let ways = read_ways(paths, &member_ids)?;
    let mut network = RoadNetwork {
        ways: Vec::new(),
        nodes: NodeTable::new(ways.values().flat_map(|way| &way.node_ids).copied().collect()),
        controls: Default::default(),
        passes: Default::default(),
    };
    let mut features = read_nodes(paths, &mut network)?;

    let find_point = |&id: &i64| network.nodes.find_node(id).map(|(_, coordinates)| coordinates);
    for relation in relations.into_values() {
        let members = relation.way_ids.iter().filter_map(|id| ways.get(id));
        let points = members.flat_map(|way| &way.node_ids).filter_map(find_point).collect_vec();
        features.extend(locate_feature(relation.feature, &points));
    }
    for WayRecord { node_ids, road, feature } in ways.into_values() {
        if let Some(feature) = feature {
            let points = node_ids.iter().filter_map(find_point).collect_vec();
            features.extend(locate_feature(*feature, &points));
        }
        network.ways.extend(road.map(|road| Way { node_ids, road }));
    }
    Ok(Extract { network, features, data_date })
}

fn read_relations(paths: &[PathBuf]) -> anyhow::Result<BTreeMap<i64, RelationRecord>> {
    let mut relations = BTreeMap::new();
    for path in paths {
        tracing::info!("reading relations from {}", path.display());
        read_elements(path, |element| {
            if let Element::Relation(relation) = element
                && let Some(feature) = describe_feature(&relation.tags().collect())
            {
                let ways =
                    relation.members().filter(|member| member.member_type == RelMemberType::Way);
                let way_ids = ways.map(|member| member.member_id).collect();
                relations.insert(relation.id(), RelationRecord { way_ids, feature });
            }
        })?;
    }
    Ok(relations)
}

fn read_ways(
    paths: &[PathBuf],
    member_ids: &HashSet<i64>,
) -> anyhow::Result<BTreeMap<i64, WayRecord>> {
    let mut ways = BTreeMap::<i64, WayRecord>::new();
    for path in paths {
        tracing::info!("reading ways from {}", path.display());
        let mut has_road = false;
        read_elements(path, |element| {
            let Element::Way(way) = element else { return };
            let tags: Tags = way.tags().collect();
            let road = Road::from_tags(&tags);
            let feature = describe_feature(&tags).map(Box::new);
            has_road |= road.is_some();
            let is_needed = road.is_some() || feature.is_some() || member_ids.contains(&way.id());
            // An extract may clip a way at its border, so the longest copy wins.
            let is_longer = |other: &WayRecord| way.raw_refs().len() > other.node_ids.len();
            if is_needed && ways.get(&way.id()).is_none_or(is_longer) {
                ways.insert(way.id(), WayRecord { node_ids: way.refs().collect(), road, feature });
            }
        })?;
        ensure!(has_road, "{} contains no road that is open to cars", path.display());
    }
    Ok(ways)
}

/// Fills in the nodes of `network`, and returns the features that are nodes.
fn read_nodes(paths: &[PathBuf], network: &mut RoadNetwork) -> anyhow::Result<Vec<Feature>> {
    let mut features = BTreeMap::new();
    let mut add_node = |id: i64, nanodegrees: [i64; 2], tags: Tags| {
        let [lat, lon] = nanodegrees.map(|value| value as f64 / 1e9);
        let Ok(coordinates) = (Coordinates { lat, lon }).validate() else {
            return;
        };
        network.nodes.set_coordinates(id, coordinates);
        if !tags.is_empty() {
            network.controls.extend(Control::from_tags(&tags).map(|control| (id, control)));
            network.passes.extend(Pass::from_tags(&tags).map(|pass| (id, pass)));
            let feature = describe_feature(&tags);
            features.extend(feature.map(|feature| (id, Feature { coordinates, ..feature })));
        }
    };
    for path in paths {
        tracing::info!("reading nodes from {}", path.display());
        read_elements(path, |element| match element {
            Element::Node(node) => {
                add_node(node.id(), [node.nano_lat(), node.nano_lon()], node.tags().collect())
            }
            Element::DenseNode(node) => {
                add_node(node.id(), [node.nano_lat(), node.nano_lon()], node.tags().collect())
            }
            Element::Way(_) | Element::Relation(_) => {}
        })?;
    }
    Ok(features.into_values().collect())
}
