import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { StoredFile } from '../../types/file';
import type { SqliteConnection, SqliteDriver, SqlValue } from '../sqlite';
import { prepareDestination } from './storage';

const MAIN_DATABASE_NAME = 'teate-biyori.db';

// expo-sqlite otherwise shares one cached connection for each path, open transaction included.
const OPEN_OPTIONS = { useNewConnection: true };

/** SQLite itself takes a decoded absolute path, not a URI. */
function toPath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

function createConnection(database: SQLiteDatabase): SqliteConnection {
  return {
    execute: (sql) => database.execAsync(sql),
    async run(sql, parameters = []) {
      const { lastInsertRowId, changes } = await database.runAsync(sql, parameters);
      return { lastInsertRowId, changes };
    },
    getAll: <Row>(sql: string, parameters: SqlValue[] = []) =>
      database.getAllAsync<Row>(sql, parameters),
    getFirst: <Row>(sql: string, parameters: SqlValue[] = []) =>
      database.getFirstAsync<Row>(sql, parameters),
    async createSnapshot(file) {
      await database.runAsync('VACUUM INTO ?', [toPath(prepareDestination(file).uri)]);
    },
    close: () => database.closeAsync(),
  };
}

async function openStoredDatabase(file: StoredFile): Promise<SQLiteDatabase> {
  // expo-sqlite parses the location as a URL. On iOS, a plain path with a Japanese name would
  // open another file, so the location is passed as a percent-encoded file URI.
  const directoryUri = prepareDestination(file).parentDirectory.uri;
  return openDatabaseAsync(encodeURIComponent(file.name), OPEN_OPTIONS, directoryUri);
}

export const sqliteDriver: SqliteDriver = {
  openMainDatabase: async () =>
    createConnection(await openDatabaseAsync(MAIN_DATABASE_NAME, OPEN_OPTIONS)),
  openDatabase: async (file) => createConnection(await openStoredDatabase(file)),
};
