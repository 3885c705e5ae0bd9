//! Compares routes with OSRM's and with published drive times. Fails if a target is missed.

use std::fs::read_dir;
use std::path::{Path, PathBuf};

use anyhow::{Context, ensure};
use clap::Parser;
use fairmile_server::geometry::Coordinates;
use fairmile_server::import::import_osm;
use fairmile_server::routing::{RoadGraph, Route, Router};
use fairmile_server::storage::blobs::fetch_blob;
use itertools::Itertools;
use serde::Deserialize;

#[path = "../tests/api/support/database.rs"]
mod database;

const MIN_ROUTED_PERCENT: f64 = 99.5;
const MIN_SIMILAR_PERCENT: f64 = 90.0;
const MAX_DISTANCE_ERROR_PERCENT: f64 = 10.0;
const MAX_SIGNED_ERROR_PERCENT: f64 = 5.0;
const MAX_ABSOLUTE_ERROR_PERCENT: f64 = 13.0;

#[derive(Parser)]
struct Arguments {
    /// Contains osm/NAME.osm.pbf, routes/NAME.csv and routes/published-drive-times.csv.
    data_directory: PathBuf,
    /// Also print each published drive.
    #[arg(long)]
    verbose: bool,
}

/// A row of either kind of CSV file.
#[derive(Default, Deserialize)]
#[serde(default)]
struct Drive {
    from_lat: f64,
    from_lon: f64,
    to_lat: f64,
    to_lon: f64,
    distance_meters: f64,
    duration_seconds: f64,
    extract: String,
    from_name: String,
    to_name: String,
    published_minutes: f64,
}

impl Drive {
    fn find_route(&self, router: &Router) -> Option<Route> {
        let from = Coordinates { lat: self.from_lat, lon: self.from_lon };
        let to = Coordinates { lat: self.to_lat, lon: self.to_lon };
        router.find_route(from, to).ok()
    }
}

#[derive(Default)]
struct Totals {
    pair_count: usize,
    routed_count: usize,
    similar_count: usize,
    published_errors: Vec<f64>,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let Arguments { data_directory, verbose } = Arguments::parse();
    let published = read_drives(&data_directory.join("routes/published-drive-times.csv"))?;
    let entries: Vec<_> = read_dir(data_directory.join("osm"))?.try_collect()?;

    let mut totals = Totals::default();
    for entry in entries.iter().sorted_by_key(|entry| entry.file_name()) {
        let file_name = entry.file_name().to_string_lossy().into_owned();
        let Some(extract) = file_name.strip_suffix(".osm.pbf") else {
            continue;
        };
        let router = import_router(entry.path()).await?;
        let pairs = read_drives(&data_directory.join(format!("routes/{extract}.csv")))?;
        compare_with_osrm(extract, &router, &pairs, &mut totals);

        for drive in published.iter().filter(|drive| drive.extract == extract) {
            let label = format!("{} to {}", drive.from_name, drive.to_name);
            let route = drive.find_route(&router).with_context(|| format!("no route: {label}"))?;
            let minutes = f64::from(route.duration_seconds) / 60.0;
            let error = compute_error_percent(minutes, drive.published_minutes);
            totals.published_errors.push(error);
            if verbose {
                println!("  {error:+6.1}% {minutes:4.0} min  {label}");
            }
        }
    }
    check_targets(&totals)
}

fn read_drives(path: &Path) -> anyhow::Result<Vec<Drive>> {
    csv::Reader::from_path(path)
        .and_then(|mut reader| reader.deserialize().collect())
        .with_context(|| format!("cannot read {}", path.display()))
}

async fn import_router(path: PathBuf) -> anyhow::Result<Router> {
    let database = database::ScratchDatabase::new();
    let pool = database.open().await;
    import_osm(&pool, &[path]).await?;
    let blob = fetch_blob::<RoadGraph>(&mut *pool.acquire().await?).await?;
    Ok(Router::new(blob.context("the import stored no graph")?.decode()?))
}

fn compare_with_osrm(extract: &str, router: &Router, pairs: &[Drive], totals: &mut Totals) {
    let (mut similar_count, mut duration_errors) = (0, Vec::new());
    for pair in pairs {
        let Some(route) = pair.find_route(router) else {
            continue;
        };
        let error = compute_error_percent(route.distance_meters.into(), pair.distance_meters);
        similar_count += usize::from(error.abs() <= MAX_DISTANCE_ERROR_PERCENT);
        duration_errors
            .push(compute_error_percent(route.duration_seconds.into(), pair.duration_seconds));
    }
    let (pair_count, routed_count) = (pairs.len(), duration_errors.len());
    println!(
        "{extract}: {routed_count} of {pair_count} routed, {similar_count} of similar distance, \
         median duration {:+.1}% against OSRM",
        compute_median(duration_errors.into_iter())
    );
    totals.pair_count += pair_count;
    totals.routed_count += routed_count;
    totals.similar_count += similar_count;
}

fn check_targets(totals: &Totals) -> anyhow::Result<()> {
    let [routed, similar] = [totals.routed_count, totals.similar_count]
        .map(|count| 100.0 * count as f64 / totals.pair_count as f64);
    let signed = compute_median(totals.published_errors.iter().copied());
    let absolute = compute_median(totals.published_errors.iter().map(|error| error.abs()));
    let results = [
        ("pairs with a route", routed, routed >= MIN_ROUTED_PERCENT),
        ("distance within 10% of OSRM's", similar, similar >= MIN_SIMILAR_PERCENT),
        ("median signed duration error", signed, signed.abs() <= MAX_SIGNED_ERROR_PERCENT),
        ("median absolute duration error", absolute, absolute < MAX_ABSOLUTE_ERROR_PERCENT),
    ];
    for (label, percent, is_met) in results {
        println!("{} {label}: {percent:.1}%", if is_met { "ok    " } else { "MISSED" });
    }
    ensure!(results.iter().all(|result| result.2), "an accuracy target was missed");
    Ok(())
}

fn compute_error_percent(actual: f64, expected: f64) -> f64 {
    100.0 * (actual - expected) / expected
}

/// Returns NaN, which meets no target, if `values` is empty.
fn compute_median(values: impl Iterator<Item = f64>) -> f64 {
    let sorted = values.sorted_by(f64::total_cmp).collect_vec();
    match sorted.len() {
        0 => f64::NAN,
        count => sorted[(count - 1) / 2].midpoint(sorted[count / 2]),
    }
}
