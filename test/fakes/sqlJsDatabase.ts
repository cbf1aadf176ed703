import type { Database, SqlJsStatic } from 'sql.js';

import type { SqlExecutor, SqlValue } from '../../src/device/sqlite';
import { runAsync } from './runAsync';

/** A sql.js connection to the content of one database file. */
export interface SqlJsDatabase {
  executor: SqlExecutor;
  /** Throws while a write transaction is open. */
  exportBytes: () => Uint8Array;
  /** Loses an open transaction, as a process exit does. Returns the file, or null if unchanged. */
  close: () => Promise<Uint8Array | null>;
}

const CHANGE_STATE_SQL =
  'SELECT total_changes(); PRAGMA schema_version; PRAGMA user_version; PRAGMA application_id';

function selectRows<Row>(database: Database, sql: string, parameters: SqlValue[] = []): Row[] {
  const statement = database.prepare(sql);
  try {
    statement.bind(parameters);
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    statement.free();
  }
}

function createSqlExecutor(database: Database): SqlExecutor {
  return {
    execute: (sql) =>
      runAsync(() => {
        database.exec(sql);
      }),
    run: (sql, parameters) =>
      runAsync(() => {
        selectRows(database, sql, parameters);
        return {
          changes: database.getRowsModified(),
          lastInsertRowId: Number(database.exec('SELECT last_insert_rowid()')[0]?.values[0]?.[0]),
        };
      }),
    getAll: <Row>(sql: string, parameters?: SqlValue[]) =>
      runAsync(() => selectRows<Row>(database, sql, parameters)),
    getFirst: <Row>(sql: string, parameters?: SqlValue[]) =>
      runAsync(() => selectRows<Row>(database, sql, parameters)[0] ?? null),
  };
}

/** Returns a value that every write changes, or null for a file that SQLite cannot read. */
function readChangeState(database: Database): Promise<string | null> {
  return runAsync(() => JSON.stringify(database.exec(CHANGE_STATE_SQL))).catch(() => null);
}

export async function openSqlJsDatabase(
  sqlJs: SqlJsStatic,
  bytes: Uint8Array,
): Promise<SqlJsDatabase> {
  const database = new sqlJs.Database(new Uint8Array(bytes));
  const executor = createSqlExecutor(database);
  const initialState = await readChangeState(database);
  return {
    executor,
    exportBytes: () => database.export(),
    close: async () => {
      // ROLLBACK fails when no transaction is open, and sql.js has no way to ask.
      await Promise.allSettled([executor.execute('ROLLBACK')]);
      // An export rebuilds the file, which would repair a truncated one that was only read.
      const isChanged = (await readChangeState(database)) !== initialState;
      const changedBytes = isChanged ? database.export() : null;
      database.close();
      return changedBytes;
    },
  };
}
