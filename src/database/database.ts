import { Mutex } from 'async-mutex';

import type { SqlExecutor, SqliteConnection, SqliteDriver } from '../device/sqlite';
import type { StoredFile } from '../types/file';
import { readSchemaVersion, runMigrations } from './migrations';
import { runTransaction } from './transaction';

/**
 * The app's one connection. Every call waits in one queue, so a task must use the `sql` that it
 * is given: calling `read` or `write` from inside a task deadlocks.
 */
export interface Database {
  /** True if this launch created the database. */
  wasCreated: boolean;
  read: <Result>(task: (sql: SqlExecutor) => Promise<Result>) => Promise<Result>;
  /** Runs `task` in one transaction. */
  write: <Result>(task: (sql: SqlExecutor) => Promise<Result>) => Promise<Result>;
  /** Rebuilds the file and empties the write-ahead log, so that no deleted text remains. */
  compact: () => Promise<void>;
  createSnapshot: (file: StoredFile) => Promise<void>;
  /** Opens another database file, such as a backup, on a connection of its own. */
  openDatabase: (file: StoredFile) => Promise<SqliteConnection>;
}

/** Returns the schema version found. Nothing is written until that version is known to be ours. */
async function prepareConnection(connection: SqliteConnection): Promise<number> {
  const storedVersion = await readSchemaVersion(connection);
  await connection.execute(
    'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON',
  );
  await runMigrations(connection, storedVersion);
  return storedVersion;
}

/** Opens and migrates the app's database. A corrupt or newer one rejects and stays untouched. */
export async function openAppDatabase(driver: SqliteDriver): Promise<Database> {
  const connection = await driver.openMainDatabase();
  const storedVersion = await prepareConnection(connection).catch(async (error: unknown) => {
    await connection.close();
    throw error;
  });
  const queue = new Mutex();

  return {
    wasCreated: storedVersion === 0,
    read: (task) => queue.runExclusive(() => task(connection)),
    write: (task) => queue.runExclusive(() => runTransaction(connection, task)),
    compact: () =>
      queue.runExclusive(() => connection.execute('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)')),
    createSnapshot: (file) => queue.runExclusive(() => connection.createSnapshot(file)),
    openDatabase: driver.openDatabase,
  };
}
