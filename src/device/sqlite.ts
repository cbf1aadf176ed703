import type { StoredFile } from '../types/file';

export type SqlValue = string | number | Uint8Array | null;

/** Runs SQL. Parameters are positional: `?` or `?1`. */
export interface SqlExecutor {
  /** Runs one or more statements that take no parameters. */
  execute: (sql: string) => Promise<void>;
  run: (
    sql: string,
    parameters?: SqlValue[],
  ) => Promise<{ lastInsertRowId: number; changes: number }>;
  getAll: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
  getFirst: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row | null>;
}

export interface SqliteConnection extends SqlExecutor {
  /** Writes a consistent, compacted copy to `file`, which must not exist. */
  createSnapshot: (file: StoredFile) => Promise<void>;
  close: () => Promise<void>;
}

export interface SqliteDriver {
  /** Opens the app's own database, and creates it if there is none. */
  openMainDatabase: () => Promise<SqliteConnection>;
  /** Opens a database in the file store. Its changes are in the file once it is closed. */
  openDatabase: (file: StoredFile) => Promise<SqliteConnection>;
}
