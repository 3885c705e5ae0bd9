import initSqlJs from 'sql.js';

import type { SqlConnection, SqlValue } from '../src/db/sql';

/** Real SQLite in memory, behind expo-sqlite's interface. */
export interface TestConnection extends SqlConnection {
  /** While set, each statement that matches it rejects without running. */
  failingSql: RegExp | null;
  countRows(table: string): Promise<number>;
  readPragma(name: string): Promise<number>;
  /** Returns the database file. This reopens the connection, which resets its pragmas. */
  exportBytes(): Uint8Array;
}

export async function openTestConnection(fileBytes?: Uint8Array): Promise<TestConnection> {
  const { Database } = await initSqlJs();
  const database = new Database(fileBytes?.slice());

  function checkStatement(sql: string): string {
    if (connection.failingSql?.test(sql)) throw new Error('disk I/O error');
    return sql;
  }

  async function selectNumber(sql: string): Promise<number> {
    return Number(database.exec(sql)[0]?.values[0]?.[0]);
  }

  const connection: TestConnection = {
    failingSql: null,
    countRows: (table) => selectNumber(`SELECT count(*) FROM ${table}`),
    readPragma: (name) => selectNumber(`PRAGMA ${name}`),
    exportBytes: () => database.export(),

    async execAsync(sql) {
      database.exec(checkStatement(sql));
    },

    async runAsync(sql, parameters) {
      database.run(checkStatement(sql), parameters);
    },

    async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
      const [{ columns = [], values = [] } = {}] = database.exec(checkStatement(sql), parameters);
      return values.map((rowValues) => {
        const row: Record<string, unknown> = {};
        columns.forEach((column, index) => (row[column] = rowValues[index]));
        return row as Row;
      });
    },

    async withTransactionAsync(task) {
      try {
        await connection.execAsync('BEGIN');
        await task();
        await connection.execAsync('COMMIT');
      } catch (error) {
        await connection.execAsync('ROLLBACK');
        throw error;
      }
    },
  };
  return connection;
}
