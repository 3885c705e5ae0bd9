import type { Page } from '@playwright/test';
import initSqlJs from 'sql.js';

const SQLITE_FILE_SIGNATURE = 'SQLite format 3';

/** Runs in the page. expo-sqlite keeps its files in the origin private file system. */
async function readPoolFiles() {
  const directory = await (
    await navigator.storage.getDirectory()
  ).getDirectoryHandle('expo-sqlite');
  const files: Uint8Array[] = [];
  for await (const handle of directory.values()) {
    files.push(new Uint8Array(await (await handle.getFile()).arrayBuffer()));
  }
  return files;
}

/** Counts the rows of `table` in the app's database file. */
export async function countStoredRows(page: Page, table: string) {
  const files = (await page.evaluate(readPoolFiles)).map((bytes) => Buffer.from(bytes));
  const file = files.find((bytes) => bytes.includes(SQLITE_FILE_SIGNATURE))!;
  const { Database } = await initSqlJs();
  const database = new Database(new Uint8Array(file.subarray(file.indexOf(SQLITE_FILE_SIGNATURE))));
  return database.exec(`SELECT count(*) FROM ${table}`)[0].values[0][0];
}
