import type { SqlExecutor } from '../../device/sqlite';
import type { DataCounts } from '../../types/backup';

/** Returns when the oldest remaining record was saved, or null if there is none. */
export async function readFirstRecordCreatedAt(sql: SqlExecutor): Promise<number | null> {
  const row = await sql.getFirst<{ created_at: number }>(
    'SELECT created_at FROM records ORDER BY id LIMIT 1',
  );
  return row?.created_at ?? null;
}

export async function readDataCounts(sql: SqlExecutor): Promise<DataCounts> {
  const counts = await sql.getFirst<DataCounts>(
    `SELECT (SELECT count(*) FROM records) AS records,
       (SELECT count(*) FROM photos) AS photos,
       (SELECT count(*) FROM dose_logs) AS doses,
       (SELECT count(*) FROM dressing_types) AS dressingTypes,
       (SELECT count(*) FROM reminders) AS reminders`,
  );
  if (!counts) throw new Error('The count query returned no row');
  return counts;
}

export async function countRecordsUpdatedAfter(sql: SqlExecutor, epochMs: number): Promise<number> {
  const row = await sql.getFirst<{ record_count: number }>(
    'SELECT count(*) AS record_count FROM records WHERE updated_at > ?',
    [epochMs],
  );
  return row?.record_count ?? 0;
}

export async function readDatabaseBytes(sql: SqlExecutor): Promise<number> {
  const row = await sql.getFirst<{ bytes: number }>(
    `SELECT (page_count - freelist_count) * page_size AS bytes
     FROM pragma_page_count, pragma_freelist_count, pragma_page_size`,
  );
  return row?.bytes ?? 0;
}

/** Returns the size of all variant files of all photos. */
export async function readPhotoBytes(sql: SqlExecutor): Promise<number> {
  const row = await sql.getFirst<{ bytes: number }>(
    'SELECT total(full_bytes + standard_bytes + strong_bytes) AS bytes FROM photos',
  );
  return row?.bytes ?? 0;
}
