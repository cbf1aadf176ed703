import type { SqlExecutor } from '../device/sqlite';
import { readDrafts } from './drafts';

/**
 * Returns those of `fileNames` that no record or draft refers to. Returns none if a draft does
 * not parse, because that draft may refer to any of them.
 */
export async function readUnreferencedPhotoNames(
  sql: SqlExecutor,
  fileNames: readonly string[],
): Promise<string[]> {
  const entries = await readDrafts(sql);
  if (entries.some(({ draft }) => draft === null)) return [];
  const draftPhotos = entries.flatMap(({ draft }) =>
    draft ? [...draft.photos, ...draft.pendingPhotos] : [],
  );

  const rows = await sql.getAll<{ value: string }>(
    `SELECT value FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM photos WHERE file_name = value)`,
    [JSON.stringify(fileNames)],
  );
  return rows
    .map(({ value }) => value)
    .filter((fileName) => !draftPhotos.some((photo) => photo.fileName === fileName));
}
