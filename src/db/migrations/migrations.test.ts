import { openTestConnection } from '../../../test/sqlite';
import { migrateDatabase, MIGRATIONS } from '.';

const CREATE_NOTES = "CREATE TABLE notes (body TEXT); INSERT INTO notes VALUES ('first')";
const ADD_NOTE = "INSERT INTO notes VALUES ('second')";

test('a new database gets every migration', async () => {
  const connection = await openTestConnection();

  await migrateDatabase(connection);

  expect(await connection.readPragma('user_version')).toBe(MIGRATIONS.length);
  expect(await connection.countRows('trips')).toBe(0);
});

test('an older database gets only the migrations that it lacks', async () => {
  const connection = await openTestConnection();
  await migrateDatabase(connection, [CREATE_NOTES]);

  await migrateDatabase(connection, [CREATE_NOTES, ADD_NOTE]);

  expect(await connection.countRows('notes')).toBe(2);
});

test('a migration that fails partway leaves the previous version with its data', async () => {
  const connection = await openTestConnection();

  const migration = migrateDatabase(connection, [
    CREATE_NOTES,
    'DELETE FROM notes; DROP TABLE missing',
  ]);

  await expect(migration).rejects.toThrow('no such table');
  expect(await connection.readPragma('user_version')).toBe(1);
  expect(await connection.countRows('notes')).toBe(1);
});

test('a migration that was interrupted before its commit applies once on the next launch', async () => {
  const connection = await openTestConnection();
  connection.failingSql = /COMMIT/;
  await expect(migrateDatabase(connection, [CREATE_NOTES])).rejects.toThrow('disk I/O error');
  connection.failingSql = null;

  await migrateDatabase(connection, [CREATE_NOTES]);

  expect(await connection.countRows('notes')).toBe(1);
});
