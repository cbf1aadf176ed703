import initSqlJs from 'sql.js';

/** Returns the SQLite file `bytes` after `statements` have run on it. */
export async function editDatabaseFile(bytes: Uint8Array, statements: string): Promise<Uint8Array> {
  const database = new (await initSqlJs()).Database(new Uint8Array(bytes));
  database.exec(`PRAGMA ignore_check_constraints = ON; ${statements}`);
  const editedBytes = database.export();
  database.close();
  return editedBytes;
}
