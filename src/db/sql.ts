export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

/**
 * Inserts or replaces `rows`, whose keys are column names, in one statement. A statement per row
 * would call into native code thousands of times.
 */
export async function insertRows(
  connection: SqlConnection,
  table: string,
  rows: Record<string, SqlValue>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  if (columns.length === 0) return;
  const values = columns.map((_, index) => `value ->> ${index}`);
  await connection.runAsync(
    `INSERT OR REPLACE INTO ${table} (${columns.join()}) SELECT ${values.join()} FROM json_each(?)`,
    [JSON.stringify(rows.map((row) => columns.map((column) => row[column])))],
  );
}
