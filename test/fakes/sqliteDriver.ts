import initSqlJs, { type SqlJsConfig } from 'sql.js';

import type { FileStore } from '../../src/device/fileStore';
import type { SqliteConnection, SqliteDriver } from '../../src/device/sqlite';
import type { StoredFile } from '../../src/types/file';
import { openSqlJsDatabase, type SqlJsDatabase } from './sqlJsDatabase';

export interface FakeSqliteDriver extends SqliteDriver {
  /**
   * While true, every COMMIT on the main database fails with SQLITE_FULL's message. For a real
   * SQLITE_FULL, run `PRAGMA max_page_count = 1` and write more than fits in the existing pages.
   */
  isDiskFull: boolean;
  /** Returns the main database file. Throws while a write transaction is open. */
  readMainBytes: () => Uint8Array;
  /** Replaces the main database file, and abandons its connection if one is open. */
  replaceMainBytes: (bytes: Uint8Array) => void;
}

/** Real SQLite through sql.js. Opening the main database again ends its earlier connection. */
export function createFakeSqliteDriver(
  fileStore: FileStore,
  sqlJsConfig?: SqlJsConfig,
): FakeSqliteDriver {
  let mainBytes: Uint8Array = new Uint8Array();
  let mainDatabase: SqlJsDatabase | null = null;

  async function loadDatabase(bytes: Uint8Array): Promise<SqlJsDatabase> {
    return openSqlJsDatabase(await initSqlJs(sqlJsConfig), bytes);
  }

  async function writeSnapshot(database: SqlJsDatabase, file: StoredFile): Promise<void> {
    if (await fileStore.getFileInfo(file)) throw new Error('output file already exists');
    const copy = await loadDatabase(database.exportBytes());
    await copy.executor.execute('VACUUM');
    const bytes = copy.exportBytes();
    await copy.close();
    await fileStore.writeBytes(file, bytes);
  }

  async function closeMainDatabase(): Promise<void> {
    const database = mainDatabase;
    mainDatabase = null;
    mainBytes = (await database?.close()) ?? mainBytes;
  }

  async function openMainDatabase(): Promise<SqliteConnection> {
    await closeMainDatabase();
    const database = await loadDatabase(mainBytes);
    mainDatabase = database;
    return {
      ...database.executor,
      execute: (sql) =>
        driver.isDiskFull && sql === 'COMMIT'
          ? Promise.reject(new Error('database or disk is full'))
          : database.executor.execute(sql),
      createSnapshot: (file) => writeSnapshot(database, file),
      close: closeMainDatabase,
    };
  }

  async function openDatabase(file: StoredFile): Promise<SqliteConnection> {
    const fileInfo = await fileStore.getFileInfo(file);
    const database = await loadDatabase(
      fileInfo ? await fileStore.readBytes(file) : new Uint8Array(),
    );
    return {
      ...database.executor,
      createSnapshot: (destination) => writeSnapshot(database, destination),
      close: async () => {
        const changedBytes = await database.close();
        if (changedBytes) await fileStore.writeBytes(file, changedBytes);
      },
    };
  }

  const driver: FakeSqliteDriver = {
    isDiskFull: false,
    readMainBytes: () => mainDatabase?.exportBytes() ?? mainBytes,
    replaceMainBytes: (bytes) => {
      mainDatabase = null;
      mainBytes = bytes;
    },
    openMainDatabase,
    openDatabase,
  };
  return driver;
}
