use crate::geometry::{Coordinates, PackedCoordinates};

/// The coordinates of a fixed set of nodes, addressed by a dense index.
pub struct NodeTable {
    sorted_ids: Vec<i64>,
    coordinates: Vec<Option<PackedCoordinates>>,
}

impl NodeTable {
    pub fn new(mut ids: Vec<i64>) -> Self {
        ids.sort_unstable();
        ids.dedup();
        ids.shrink_to_fit();
        Self { coordinates: vec![None; ids.len()], sorted_ids: ids }
    }

    pub fn count_nodes(&self) -> usize {
        self.sorted_ids.len()
    }

    /// Does nothing if `id` is not in the set.
    pub fn set_coordinates(&mut self, id: i64, coordinates: Coordinates) {
        if let Ok(index) = self.sorted_ids.binary_search(&id) {
            self.coordinates[index] = Some(PackedCoordinates::pack(coordinates));
        }
    }

    /// Returns the index and coordinates of a node, or `None` if no extract contains it.
    pub fn find_node(&self, id: i64) -> Option<(usize, Coordinates)> {
        let index = self.sorted_ids.binary_search(&id).ok()?;
        Some((index, self.coordinates[index]?.unpack()))
    }
}
