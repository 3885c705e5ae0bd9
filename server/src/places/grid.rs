//! A grid of half-degree cells, which lets a btree index find rows near a position.

use crate::geometry::Coordinates;

const CELLS_PER_DEGREE: f64 = 2.0;
const COLUMN_COUNT: i32 = 720;

pub fn get_cell(Coordinates { lat, lon }: Coordinates) -> i32 {
    let row = ((lat + 90.0) * CELLS_PER_DEGREE) as i32;
    let column = ((lon + 180.0) * CELLS_PER_DEGREE) as i32;
    row * COLUMN_COUNT + column % COLUMN_COUNT
}

/// Returns `cell` and the eight cells around it.
pub fn list_surrounding_cells(cell: i32) -> impl Iterator<Item = i32> {
    let (row, column) = (cell / COLUMN_COUNT, cell % COLUMN_COUNT);
    itertools::iproduct!(row - 1..=row + 1, column - 1..=column + 1)
        .map(|(row, column)| row * COLUMN_COUNT + column.rem_euclid(COLUMN_COUNT))
}
