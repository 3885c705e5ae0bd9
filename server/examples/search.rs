//! Measures the latency and recall of a running server's search, with queries made from towns.

use std::path::PathBuf;
use std::time::{Duration, Instant};

use clap::Parser;
use fairmile_server::geometry::Coordinates;
use fairmile_server::import::read_towns;
use fairmile_server::places::{Area, Feature};
use rand::prelude::*;

const QUERIES_PER_FORM: usize = 400;
const MIN_POPULATION: i32 = 5000;
const SAME_PLACE_METERS: f64 = 2000.0;

type FormatQuery = fn(&str, &Area, &mut StdRng) -> String;

/// A label, whether the request has an origin 30 km from the town, and the text of the query.
const FORMS: [(&str, bool, FormatQuery); 7] = [
    ("name", false, |name, _, _| name.to_lowercase()),
    ("name, state", false, |name, area, _| format!("{name}, {}", area.state_name)),
    ("1 to 3 letters", false, |name, _, rng| name.chars().take(rng.random_range(1..=3)).collect()),
    ("1 to 3 letters, nearby", true, |name, _, rng| {
        name.chars().take(rng.random_range(1..=3)).collect()
    }),
    ("6 letters", false, |name, _, _| name.chars().take(6).collect()),
    ("misspelled", false, |name, _, rng| misspell_name(name, rng)),
    ("misspelled, country", false, |name, area, rng| {
        format!("{} {}", misspell_name(name, rng), area.country_code)
    }),
];

#[derive(Parser)]
struct Arguments {
    server_url: String,
    /// The GeoNames dump that the server has imported.
    towns: PathBuf,
    /// admin1CodesASCII.txt
    regions: PathBuf,
    /// Also print each query that does not find its town.
    #[arg(long)]
    verbose: bool,
}

#[tokio::main(flavor = "current_thread")]
async fn main() -> anyhow::Result<()> {
    let arguments = Arguments::parse();
    let mut towns = read_towns(&arguments.towns, Some(&arguments.regions))?;
    towns.retain(|(town, _)| town.population >= MIN_POPULATION && town.name.chars().count() >= 5);
    let client = reqwest::Client::new();
    let url = format!("{}/places", arguments.server_url);
    let mut rng = StdRng::seed_from_u64(1);

    let mut all_latencies = Vec::new();
    for (label, has_origin, format_query) in FORMS {
        let (mut latencies, mut found_count) = (Vec::new(), 0);
        for (Feature { name, coordinates, .. }, area) in towns.sample(&mut rng, QUERIES_PER_FORM) {
            let text = format_query(name, area, &mut rng);
            let mut request = client.get(&url).query(&[("q", &text)]);
            if has_origin {
                request =
                    request.query(&Coordinates { lat: coordinates.lat - 0.27, ..*coordinates });
            }

            let start = Instant::now();
            let results: Vec<Coordinates> =
                request.send().await?.error_for_status()?.json().await?;
            latencies.push(start.elapsed());

            if results
                .iter()
                .any(|result| result.measure_distance(*coordinates) < SAME_PLACE_METERS)
            {
                found_count += 1;
            } else if arguments.verbose {
                println!("  {text:?} does not find {name}");
            }
        }
        let found_percent = 100.0 * f64::from(found_count) / latencies.len() as f64;
        println!("{label:24} {}, {found_percent:.1}% found", format_latencies(&mut latencies));
        all_latencies.extend(latencies);
    }
    println!("{:24} {}", "all", format_latencies(&mut all_latencies));
    Ok(())
}

/// Applies one random deletion, transposition, substitution or insertion.
fn misspell_name(name: &str, rng: &mut StdRng) -> String {
    let mut letters: Vec<char> = name.to_lowercase().chars().collect();
    let index = rng.random_range(0..letters.len() - 1);
    match rng.random_range(0..4) {
        0 => _ = letters.remove(index),
        1 => letters.swap(index, index + 1),
        2 => letters[index] = rng.random_range('a'..='z'),
        _ => letters.insert(index, rng.random_range('a'..='z')),
    }
    letters.into_iter().collect()
}

fn format_latencies(latencies: &mut [Duration]) -> String {
    latencies.sort();
    let [p50, p95, p99] = [50, 95, 99].map(|percent| latencies[latencies.len() * percent / 100]);
    format!("median {p50:.1?}, p95 {p95:.1?}, p99 {p99:.1?}")
}
