//! Large serialized values, stored in chunks under a name and a format version.

use anyhow::{Context, ensure};
use futures_util::TryStreamExt;
use serde::Serialize;
use serde::de::DeserializeOwned;
use sqlx::{PgConnection, Row};

const CHUNK_BYTES: usize = 256 * 1024;

pub trait Blob: Serialize + DeserializeOwned {
    const NAME: &str;
    /// Increment this whenever the serialized form of the type or of any of its fields changes.
    const FORMAT_VERSION: i32;
}

/// A stored blob that has not been deserialized yet.
pub struct EncodedBlob {
    format_version: i32,
    bytes: Vec<u8>,
}

impl EncodedBlob {
    pub fn decode<T: Blob>(self) -> anyhow::Result<T> {
        ensure!(
            self.format_version == T::FORMAT_VERSION,
            "the stored {} has format version {}, not {}; run import-osm again",
            T::NAME,
            self.format_version,
            T::FORMAT_VERSION,
        );
        postcard::from_bytes(&self.bytes)
            .with_context(|| format!("the stored {} is corrupt; run import-osm again", T::NAME))
    }
}

/// Replaces the stored value of type `T`. Call this inside a transaction.
pub async fn save_blob<T: Blob>(connection: &mut PgConnection, value: &T) -> anyhow::Result<()> {
    sqlx::query("DELETE FROM blobs WHERE name = $1")
        .bind(T::NAME)
        .execute(&mut *connection)
        .await?;
    let blob_id: i32 =
        sqlx::query_scalar("INSERT INTO blobs (name, format_version) VALUES ($1, $2) RETURNING id")
            .bind(T::NAME)
            .bind(T::FORMAT_VERSION)
            .fetch_one(&mut *connection)
            .await?;
    for (chunk_index, chunk) in (0_i32..).zip(postcard::to_vec(value)?.chunks(CHUNK_BYTES)) {
        sqlx::query("INSERT INTO blob_chunks (blob_id, chunk_index, bytes) VALUES ($1, $2, $3)")
            .bind(blob_id)
            .bind(chunk_index)
            .bind(chunk)
            .execute(&mut *connection)
            .await?;
    }
    Ok(())
}

/// Returns an id that changes each time the value of type `T` is saved.
pub async fn get_blob_id<T: Blob>(connection: &mut PgConnection) -> sqlx::Result<Option<i32>> {
    sqlx::query_scalar("SELECT id FROM blobs WHERE name = $1")
        .bind(T::NAME)
        .fetch_optional(connection)
        .await
}

/// Reads every chunk in one statement, so a concurrent import cannot mix two versions.
pub async fn fetch_blob<T: Blob>(
    connection: &mut PgConnection,
) -> sqlx::Result<Option<EncodedBlob>> {
    let mut rows = sqlx::query(
        "SELECT format_version, bytes FROM blobs JOIN blob_chunks ON blob_id = id
         WHERE name = $1 ORDER BY chunk_index",
    )
    .bind(T::NAME)
    .fetch(connection);

    let mut format_version = None;
    let mut bytes = Vec::new();
    while let Some(row) = rows.try_next().await? {
        format_version = Some(row.try_get("format_version")?);
        bytes.extend_from_slice(row.try_get("bytes")?);
    }
    Ok(format_version.map(|format_version| EncodedBlob { format_version, bytes }))
}
