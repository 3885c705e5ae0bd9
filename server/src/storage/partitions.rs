//! Bulk loading of table partitions.

use serde::Serialize;
use sqlx::{AssertSqlSafe, PgConnection};

const ROWS_PER_MESSAGE: usize = 2_000;

/// Adds the partition `{table}_{batch_id}` to `table`. Each of `rows` lists every column in order.
///
/// Readers are not blocked. Attaching after the `COPY` builds each index in one sorted pass.
pub async fn attach_partition(
    connection: &mut PgConnection,
    table: &'static str,
    batch_id: i32,
    rows: impl Iterator<Item = impl Serialize>,
) -> anyhow::Result<()> {
    let partition = format!("{table}_{batch_id}");
    let create = format!("CREATE TABLE {partition} (LIKE {table})");
    sqlx::raw_sql(AssertSqlSafe(create)).execute(&mut *connection).await?;

    let statement = format!("COPY {partition} FROM STDIN (FORMAT csv, FREEZE)");
    let mut copy = connection.copy_in_raw(&statement).await?;
    let mut rows = rows.peekable();
    while rows.peek().is_some() {
        // PostgreSQL reads an unquoted empty field as NULL.
        let mut writer = csv::WriterBuilder::new()
            .has_headers(false)
            .quote_style(csv::QuoteStyle::Always)
            .from_writer(Vec::new());
        for row in rows.by_ref().take(ROWS_PER_MESSAGE) {
            writer.serialize(row)?;
        }
        copy.send(writer.into_inner()?).await?;
    }
    copy.finish().await?;

    let attach = format!(
        "ALTER TABLE {table} ATTACH PARTITION {partition} FOR VALUES IN ({batch_id});
         ANALYZE {partition}"
    );
    sqlx::raw_sql(AssertSqlSafe(attach)).execute(connection).await?;
    Ok(())
}

/// Blocks readers of `table` until the transaction ends.
pub async fn drop_partition(
    connection: &mut PgConnection,
    table: &'static str,
    batch_id: i32,
) -> sqlx::Result<()> {
    let statement = format!("DROP TABLE {table}_{batch_id}");
    sqlx::raw_sql(AssertSqlSafe(statement)).execute(connection).await?;
    Ok(())
}
