import type { SqlExecutor } from '../../device/sqlite';
import { BACKUP_COLUMNS } from './tables';

/** Bounds memory: 1,000 records with the longest notes are about 6 MB of JSON. */
export const COPY_BATCH_SIZE = 1000;

/**
 * Each batch crosses the native bridge as one JSON string, which JavaScript does not parse.
 * Paging by offset needs no key, so it skips no row of a table whose key is not unique.
 */
async function copyTable(
  source: SqlExecutor,
  destination: SqlExecutor,
  table: string,
  columns: readonly string[],
): Promise<void> {
  const columnList = columns.join(', ');
  const valueList = columns.map((_column, index) => `value ->> ${index}`).join(', ');
  for (let offset = 0; ; offset += COPY_BATCH_SIZE) {
    const batch = await source.getFirst<{ json: string; row_count: number }>(
      `SELECT json_group_array(json_array(${columnList})) AS json, count(*) AS row_count
       FROM (SELECT ${columnList} FROM ${table} NOT INDEXED LIMIT ? OFFSET ?)`,
      [COPY_BATCH_SIZE, offset],
    );
    if (!batch?.row_count) return;
    await destination.run(
      `INSERT INTO ${table} (${columnList}) SELECT ${valueList} FROM json_each(?)`,
      [batch.json],
    );
  }
}

/**
 * Replaces the rows of `destination` with the known tables and columns of `source`, and deletes
 * its drafts and notification ids. The caller provides the transaction.
 */
export async function replaceRows(
  destination: SqlExecutor,
  source: SqlExecutor,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const tables = ['drafts', 'reminder_notifications', ...Object.keys(BACKUP_COLUMNS).reverse()];
  await destination.execute(tables.map((table) => `DELETE FROM ${table}`).join('; '));
  const entries = Object.entries(BACKUP_COLUMNS);
  for (const [index, [table, columns]] of entries.entries()) {
    await copyTable(source, destination, table, columns);
    onProgress?.((index + 1) / entries.length);
  }
}
