import type { SqlConnection } from '../sql';
import { INITIAL_SCHEMA } from './001_initial';

/** Append only. `PRAGMA user_version` counts the migrations that a database has applied. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];

export class NewerDatabaseError extends Error {
  constructor(version: number, supportedVersion: number) {
    super(`user_version ${version} is newer than the supported version ${supportedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}

/** Applies each missing migration in its own transaction. Writes nothing to a newer database. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > migrations.length) throw new NewerDatabaseError(version, migrations.length);

  for (const [index, sql] of migrations.entries()) {
    if (index < version) continue;
    await connection.withTransactionAsync(async () => {
      await connection.execAsync(sql);
      await connection.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
