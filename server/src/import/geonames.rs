//! Reads GeoNames dumps: UTF-8, tab-separated, with no header and no quoting.

use std::collections::HashMap;
use std::fs::File;
use std::io::{BufRead, BufReader};
use std::path::Path;
use std::str::FromStr;

use anyhow::{Context, anyhow, ensure};

use crate::geometry::Coordinates;
use crate::places::{Area, Feature, PlaceKind, clean_name};

const MIN_CITY_POPULATION: i32 = 50_000;

/// State names by `COUNTRY.ADMIN1` code.
type StateNames = HashMap<String, String>;

pub fn read_towns(
    path: &Path,
    regions_path: Option<&Path>,
) -> anyhow::Result<Vec<(Feature, Area)>> {
    let state_names = match regions_path {
        Some(path) => read_rows(path, parse_region)?.into_iter().collect(),
        None => StateNames::new(),
    };
    read_rows(path, |columns| parse_town(columns, &state_names))
}

/// Applies `parse_row` to each line that is not blank. A row that gives `None` is skipped.
fn read_rows<const COLUMN_COUNT: usize, T>(
    path: &Path,
    parse_row: impl Fn([&str; COLUMN_COUNT]) -> anyhow::Result<Option<T>>,
) -> anyhow::Result<Vec<T>> {
    let parse_line = |line: std::io::Result<String>| {
        let line = line?;
        let line = line.trim_start_matches('\u{feff}');
        if line.trim().is_empty() {
            return Ok(None);
        }
        let mut columns: Vec<_> = line.split('\t').map(str::trim).collect();
        while columns.len() > COLUMN_COUNT && columns.last() == Some(&"") {
            columns.pop();
        }
        parse_row(columns.as_slice().try_into().map_err(|_| {
            anyhow!("expected {COLUMN_COUNT} tab-separated columns, found {}", columns.len())
        })?)
    };

    let file = File::open(path).with_context(|| format!("cannot open {}", path.display()))?;
    let mut rows = Vec::new();
    for (line_number, line) in (1_u64..).zip(BufReader::new(file).lines()) {
        rows.extend(
            parse_line(line).with_context(|| format!("{} line {line_number}", path.display()))?,
        );
    }
    ensure!(!rows.is_empty(), "{} has no rows to import", path.display());
    Ok(rows)
}

fn parse_region([code, name, _, _]: [&str; 4]) -> anyhow::Result<Option<(String, String)>> {
    Ok(clean_name(name).map(|name| (code.to_owned(), name)))
}

fn parse_town(
    columns: [&str; 19],
    state_names: &StateNames,
) -> anyhow::Result<Option<(Feature, Area)>> {
    let [_, name, ascii_name, alternate_names, lat, lon, class, code, ..] = columns;
    let (country_code, state_code, population) = (columns[8], columns[10], columns[14]);

    let coordinates =
        Coordinates { lat: parse_number("latitude", lat)?, lon: parse_number("longitude", lon)? };
    let population = match population {
        "" => 0,
        text => parse_number::<u64>("population", text)?.try_into().unwrap_or(i32::MAX),
    };
    ensure!(
        matches!(country_code.as_bytes(), [] | [b'A'..=b'Z', b'A'..=b'Z']),
        "country code {country_code:?} is not two capital letters"
    );
    // Country dumps also list mountains and lakes (other classes), and towns that no longer exist.
    if !matches!(class, "P" | "") || matches!(code, "PPLH" | "PPLW") {
        return Ok(None);
    }

    // Lowercase ASCII entries are machine transliterations of the entries in other scripts.
    let alternate_names = (alternate_names.split(',').chain([ascii_name]))
        .filter(|name| !name.is_ascii() || name.contains(|c: char| c.is_ascii_uppercase()))
        .filter(|alternate| *alternate != name)
        .filter_map(clean_name)
        .collect();
    let feature = Feature {
        name: clean_name(name).context("name is empty")?,
        alternate_names,
        kind: if population >= MIN_CITY_POPULATION { PlaceKind::City } else { PlaceKind::Town },
        coordinates: coordinates.validate().with_context(|| format!("position {lat}, {lon}"))?,
        radius_meters: 0.0,
        population,
        is_district: code == "PPLX",
        is_notable: false,
    };
    let state_name = state_names.get(&format!("{country_code}.{state_code}"));
    let area = Area {
        country_code: country_code.to_owned(),
        state_code: state_code.to_owned(),
        state_name: state_name.cloned().unwrap_or_default(),
    };
    Ok(Some((feature, area)))
}

fn parse_number<T: FromStr>(column: &str, text: &str) -> anyhow::Result<T> {
    text.parse().map_err(|_| anyhow!("{column} {text:?} is not a valid number"))
}
