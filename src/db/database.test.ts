import { openTestConnection } from '../../test/sqlite';
import { prepareDatabase } from './database';

test('a failed transaction rolls back without affecting those requested with it', async () => {
  const connection = await openTestConnection();
  const database = await prepareDatabase(connection);
  const statements = [
    'CREATE TABLE numbers (value INTEGER); INSERT INTO numbers VALUES (1)',
    'INSERT INTO numbers VALUES (2); DROP TABLE missing',
    'INSERT INTO numbers VALUES (3)',
  ];

  const results = await Promise.allSettled(
    statements.map((sql) => database.runTransaction(() => connection.execAsync(sql))),
  );

  expect(results.map((result) => result.status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(await connection.getAllAsync('SELECT * FROM numbers', [])).toEqual([
    { value: 1 },
    { value: 3 },
  ]);
});
