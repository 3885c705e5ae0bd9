import createLimit from 'p-limit';

import { migrateDatabase } from './migrations';
import type { SqlConnection } from './sql';

export interface Database {
  /** Runs `task` in a transaction, after every transaction requested before it. */
  runTransaction<T>(task: (connection: SqlConnection) => Promise<T>): Promise<T>;
}

/** Migrates `connection`. Transactions share it, so they are queued to keep them from nesting. */
export async function prepareDatabase(connection: SqlConnection): Promise<Database> {
  await migrateDatabase(connection);
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
  const runExclusively = createLimit(1);
  return {
    runTransaction: <T>(task: (connection: SqlConnection) => Promise<T>) =>
      runExclusively(async () => {
        let result!: T;
        await connection.withTransactionAsync(async () => {
          result = await task(connection);
        });
        return result;
      }),
  };
}
