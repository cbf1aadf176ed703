import type { SqlExecutor } from '../device/sqlite';

/**
 * Commits if `task` resolves and rolls back if it rejects. expo-sqlite's own helpers are not used:
 * one takes no lock, and the other opens a second connection with foreign keys off.
 */
export async function runTransaction<Result>(
  sql: SqlExecutor,
  task: (sql: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await sql.execute('BEGIN IMMEDIATE');
  try {
    const result = await task(sql);
    await sql.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLITE_FULL may have ended the transaction already. ROLLBACK then fails, and its error
    // must not replace the cause.
    await Promise.allSettled([sql.execute('ROLLBACK')]);
    throw error;
  }
}
