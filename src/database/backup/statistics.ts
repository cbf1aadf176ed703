import type { SqlExecutor } from '../../device/sqlite';

/** Returns when the oldest remaining record was saved, or null if there is none. */
export async function readFirstRecordCreatedAt(sql: SqlExecutor): Promise<number | null> {
  const row = await sql.getFirst<{ created_at: number }>(
    'SELECT created_at FROM records ORDER BY id LIMIT 1',
  );
  return row?.created_at ?? null;
}
