import type { SqlExecutor } from '../../device/sqlite';

/** Returns the `file_name` of every photo. */
export async function readPhotoNames(sql: SqlExecutor): Promise<string[]> {
  const row = await sql.getFirst<{ json: string }>(
    'SELECT json_group_array(file_name) AS json FROM photos',
  );
  return JSON.parse(row?.json ?? '[]') as string[];
}

/** `newNames` maps a current `file_name` to its replacement. */
export async function updatePhotoNames(
  sql: SqlExecutor,
  newNames: ReadonlyMap<string, string>,
): Promise<void> {
  await sql.run(
    `UPDATE photos SET file_name = pair.value ->> 1
     FROM json_each(?) AS pair WHERE photos.file_name = pair.value ->> 0`,
    [JSON.stringify([...newNames])],
  );
}
