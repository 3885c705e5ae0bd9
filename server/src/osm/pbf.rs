use std::path::Path;

use anyhow::{Context, bail, ensure};
use chrono::{DateTime, Utc};
use osmpbf::{BlobDecode, BlobReader, Element, ElementReader};

const SUPPORTED_FEATURES: [&str; 2] = ["OsmSchema-V0.6", "DenseNodes"];

/// Validates the structure of the file, and returns the timestamp in its header.
pub fn read_timestamp(path: &Path) -> anyhow::Result<Option<DateTime<Utc>>> {
    validate_file(path).with_context(|| describe_failure(path))
}

pub fn read_elements(path: &Path, visit: impl FnMut(Element)) -> anyhow::Result<()> {
    ElementReader::from_path(path)
        .and_then(|reader| reader.for_each(visit))
        .with_context(|| describe_failure(path))
}

fn describe_failure(path: &Path) -> String {
    format!("cannot read {} as an .osm.pbf file", path.display())
}

fn validate_file(path: &Path) -> anyhow::Result<Option<DateTime<Utc>>> {
    let file_length = path.metadata()?.len();
    let mut reader = BlobReader::seekable_from_path(path)?;
    let first_blob = reader.next().context("the file is empty")?.context("invalid file header")?;
    let BlobDecode::OsmHeader(header) = first_blob.decode()? else {
        bail!("the file header is missing");
    };
    for feature in header.required_features() {
        ensure!(SUPPORTED_FEATURES.contains(&feature.as_str()), "unsupported feature {feature}");
    }

    // osmpbf takes some truncations for the end of the file, so add up the lengths of the blobs.
    let mut end_offset = reader.seek_raw(std::io::SeekFrom::Current(0))?;
    while let Some(Ok(_)) = reader.next_header_skip_blob() {
        end_offset = reader.seek_raw(std::io::SeekFrom::Current(0))?;
    }
    ensure!(end_offset == file_length, "the file is truncated or corrupt; download it again");

    Ok(header.osmosis_replication_timestamp().and_then(DateTime::from_timestamp_secs))
}
