//! The PostgreSQL connection, and bulk storage that is not specific to one table.

pub mod blobs;
pub mod partitions;

use std::time::Duration;

use anyhow::{Context, anyhow};
use sqlx::migrate::MigrateDatabase;
use sqlx::postgres::PgPoolOptions;
use sqlx::{PgPool, Postgres};

pub const DEFAULT_DATABASE_URL: &str = "postgres://postgres@localhost/fairmile";

const CONNECT_TIMEOUT: Duration = Duration::from_secs(3);

/// Connects to `url`, after creating its database if it is missing, and applies the migrations.
pub async fn open_database(url: &str) -> anyhow::Result<PgPool> {
    let pool = connect_or_create(url).await.map_err(|error| {
        anyhow!(
            "cannot open the database ({error}). Start PostgreSQL, or set DATABASE_URL to \
             postgres://ROLE:PASSWORD@HOST/fairmile"
        )
    })?;

    let is_read_replica: bool =
        sqlx::query_scalar("SELECT pg_is_in_recovery()").fetch_one(&pool).await?;
    if !is_read_replica {
        sqlx::migrate!().run(&pool).await.context("cannot apply the migrations")?;
    }
    Ok(pool)
}

async fn connect_or_create(url: &str) -> sqlx::Result<PgPool> {
    const UNKNOWN_DATABASE: &str = "3D000";
    let connect = || PgPoolOptions::new().acquire_timeout(CONNECT_TIMEOUT).connect(url);
    match connect().await {
        Err(sqlx::Error::Database(error)) if error.code().as_deref() == Some(UNKNOWN_DATABASE) => {
            // Creation fails harmlessly if another process has just created the database.
            let creation = Postgres::create_database(url).await;
            connect().await.map_err(|error| creation.err().unwrap_or(error))
        }
        result => result,
    }
}
