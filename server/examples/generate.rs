//! Writes seeded synthetic data for the scale benchmarks to standard output.

use std::io::{BufWriter, Write, stdout};
use std::path::{Path, PathBuf};

use clap::Parser;
use itertools::{Itertools, iproduct};
use rand::prelude::*;

/// A town is a square grid of streets with this many junctions along each side.
const TOWN_SIDE: u64 = 15;
const TOWN_SPACING_DEGREES: f64 = 0.09;
const STREET_SPACING_DEGREES: f64 = 0.0015;
const SHAPE_NODE_COUNT: u64 = 4;
const SYLLABLES: [&str; 20] = [
    "al", "ber", "cas", "dor", "el", "fen", "gra", "hol", "is", "ken", "lo", "mar", "nor", "os",
    "pel", "ri", "san", "tor", "val", "wen",
];

#[derive(Parser)]
enum Command {
    /// A road network of SIDE × SIDE towns as OPL. Convert it with `osmium cat -F opl -o FILE`.
    Roads { side: u64 },
    /// 1,000 random pairs of stops in that network, as CSV.
    Pairs { side: u64 },
    /// A GeoNames dump with FACTOR times the rows of FILE, renamed and moved.
    Towns { file: PathBuf, factor: usize },
}

fn main() -> anyhow::Result<()> {
    let mut output = BufWriter::new(stdout().lock());
    let mut rng = StdRng::seed_from_u64(1);
    match Command::parse() {
        Command::Roads { side } => write_roads(&mut output, &mut rng, side * TOWN_SIDE)?,
        Command::Pairs { side } => write_pairs(&mut output, &mut rng, side * TOWN_SIDE)?,
        Command::Towns { file, factor } => write_towns(&mut output, &mut rng, &file, factor)?,
    }
    Ok(output.flush()?)
}

/// Returns the latitude and longitude of the junction in a row and column of the whole grid.
fn locate_junction(junction: [u64; 2]) -> [f64; 2] {
    let [north, east] = junction.map(|index| {
        (index / TOWN_SIDE) as f64 * TOWN_SPACING_DEGREES
            + (index % TOWN_SIDE) as f64 * STREET_SPACING_DEGREES
    });
    [35.0 + north, -105.0 + east]
}

/// The middle street of each town continues to the next town; some of those are highways.
fn get_through_class(line: u64) -> Option<&'static str> {
    (line % TOWN_SIDE == TOWN_SIDE / 2).then_some(match line / TOWN_SIDE % 16 {
        8 => "motorway,oneway=no",
        0 | 4 | 12 => "primary",
        _ => "tertiary",
    })
}

fn generate_name(rng: &mut StdRng, syllable_count: usize) -> String {
    let mut name = SYLLABLES.sample(rng, syllable_count).join("");
    name[..1].make_ascii_uppercase();
    name
}

fn write_roads(output: &mut impl Write, rng: &mut StdRng, size: u64) -> anyhow::Result<()> {
    let get_node_id = |[row, column]: [u64; 2]| row * size + column + 1;
    for (row, column) in iproduct!(0..size, 0..size) {
        let [lat, lon] = locate_junction([row, column]);
        write!(output, "n{} x{lon:.6} y{lat:.6}", get_node_id([row, column]))?;
        if get_through_class(row).and(get_through_class(column)).is_some() {
            write!(output, " Tplace=town,name={}", generate_name(rng, 4))?;
        }
        writeln!(output)?;
    }

    // A PBF file lists every node before the first way.
    let mut ways = Vec::new();
    let mut last_id = size * size;
    let mut name = String::new();
    for (is_row, line, step) in iproduct!([true, false], 0..size, 0..size - 1) {
        if step % TOWN_SIDE == 0 {
            name = generate_name(rng, 3);
        }
        let is_in_town = step % TOWN_SIDE < TOWN_SIDE - 1;
        let street_class = (is_in_town && rng.random_bool(0.65)).then_some("residential");
        let Some(class) = get_through_class(line).or(street_class) else {
            continue;
        };

        let ends = [step, step + 1].map(|step| if is_row { [line, step] } else { [step, line] });
        let [start, end] = ends.map(locate_junction);
        write!(ways, "w{last_id} Thighway={class},name={name}%20%Road Nn{}", get_node_id(ends[0]))?;
        for index in 1..=SHAPE_NODE_COUNT {
            let share = index as f64 / (SHAPE_NODE_COUNT + 1) as f64;
            let jitter = 0.06 * (end[0] - start[0] + end[1] - start[1]);
            let [lat, lon] = [0, 1].map(|axis| {
                start[axis] + (end[axis] - start[axis]) * share + rng.random_range(-jitter..jitter)
            });
            last_id += 1;
            writeln!(output, "n{last_id} x{lon:.6} y{lat:.6}")?;
            write!(ways, ",n{last_id}")?;
        }
        writeln!(ways, ",n{}", get_node_id(ends[1]))?;
    }
    Ok(output.write_all(&ways)?)
}

fn write_pairs(output: &mut impl Write, rng: &mut StdRng, size: u64) -> anyhow::Result<()> {
    writeln!(output, "from_lat,from_lon,to_lat,to_lon")?;
    for _ in 0..1000 {
        let stops = [(); 2].map(|()| locate_junction([(); 2].map(|()| rng.random_range(0..size))));
        writeln!(output, "{:.6}", stops.as_flattened().iter().format(","))?;
    }
    Ok(())
}

fn write_towns(
    output: &mut impl Write,
    rng: &mut StdRng,
    path: &Path,
    factor: usize,
) -> anyhow::Result<()> {
    for line in std::fs::read_to_string(path)?.lines() {
        writeln!(output, "{line}")?;
        for _ in 1..factor {
            let mut columns = line.split('\t').map(String::from).collect_vec();
            let suffix = generate_name(rng, 2);
            for names in &mut columns[1..=3] {
                *names =
                    names.split_terminator(',').map(|name| format!("{name}{suffix}")).join(",");
            }
            for degrees in &mut columns[4..=5] {
                *degrees = format!("{:.5}", degrees.parse::<f64>()? * rng.random_range(0.99..1.0));
            }
            writeln!(output, "{}", columns.join("\t"))?;
        }
    }
    Ok(())
}
