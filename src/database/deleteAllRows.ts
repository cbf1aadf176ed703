import type { SqlExecutor } from '../device/sqlite';

/** Empties every table, restarts the ids and restores the default settings. Needs a transaction. */
export async function deleteAllRows(sql: SqlExecutor): Promise<void> {
  // Read from the schema, so that a table added later cannot be missed.
  const tables = await sql.getAll<{ name: string }>(
    `SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT GLOB 'sqlite_*'`,
  );
  // Foreign keys are then checked at the commit, so the order of the tables does not matter.
  await sql.execute('PRAGMA defer_foreign_keys = ON');
  for (const { name } of tables) await sql.execute(`DELETE FROM "${name}"`);
  await sql.execute('DELETE FROM sqlite_sequence; INSERT INTO settings (id) VALUES (1)');
}
