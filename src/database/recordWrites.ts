import type { SqlExecutor, SqlValue } from '../device/sqlite';
import { foldSearchText } from '../domain/searchText';
import type { StoredDressingUse } from '../types/dressing';
import type { RecordInput } from '../types/record';
import { insertDressingUses } from './dressingUses';
import { insertPhotos, readPhotoIds } from './photos';

/** A record whose dressing uses have been applied to stock in the same transaction. */
interface StoredRecordInput extends RecordInput {
  dressingUses: StoredDressingUse[];
}

const INPUT_COLUMNS = `recorded_at, utc_offset_minutes, local_date, pain_level, itch_level,
  skin_conditions, note, search_text`;

/** Returns the values of `INPUT_COLUMNS`, in order. */
function listInputValues(input: RecordInput): SqlValue[] {
  return [
    input.recordedAt.epochMs,
    input.recordedAt.utcOffsetMinutes,
    input.recordedAt.localDate,
    input.painLevel,
    input.itchLevel,
    JSON.stringify(input.skinConditions),
    input.note,
    foldSearchText(input.note),
  ];
}

async function insertChildRows(
  sql: SqlExecutor,
  recordId: number,
  input: StoredRecordInput,
  previousPhotoIds: ReadonlyMap<string, number>,
): Promise<void> {
  const { localDate, epochMs } = input.recordedAt;
  for (const [position, bodySite] of input.bodySites.entries()) {
    await sql.run(
      `INSERT INTO record_sites (record_id, body_site, position, local_date, recorded_at, pain_level)
       VALUES (?, ?, ?, ?, ?, ?)`,
      [recordId, bodySite, position, localDate, epochMs, input.painLevel],
    );
  }
  await insertPhotos(sql, recordId, input, previousPhotoIds);
  await insertDressingUses(sql, recordId, localDate, input.dressingUses);
}

/** Returns the new record's id. */
export async function insertRecord(
  sql: SqlExecutor,
  input: StoredRecordInput,
  nowMs: number,
): Promise<number> {
  const { lastInsertRowId: recordId } = await sql.run(
    `INSERT INTO records (${INPUT_COLUMNS}, created_at, updated_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [...listInputValues(input), nowMs, nowMs],
  );
  await insertChildRows(sql, recordId, input, new Map());
  return recordId;
}

/** Rejects if the record does not exist. */
export async function updateRecord(
  sql: SqlExecutor,
  recordId: number,
  input: StoredRecordInput,
  nowMs: number,
): Promise<void> {
  const { changes } = await sql.run(
    `UPDATE records SET (${INPUT_COLUMNS}, updated_at) = (?, ?, ?, ?, ?, ?, ?, ?, ?) WHERE id = ?`,
    [...listInputValues(input), nowMs, recordId],
  );
  if (changes === 0) throw new Error(`Table records has no row with id ${recordId}`);

  // The child rows repeat the record's date, time and pain, so they are all written again.
  const photoIds = await readPhotoIds(sql, recordId);
  await sql.run('DELETE FROM dressing_uses WHERE record_id = ?', [recordId]);
  await sql.run('DELETE FROM photos WHERE record_id = ?', [recordId]);
  await sql.run('DELETE FROM record_sites WHERE record_id = ?', [recordId]);
  await insertChildRows(sql, recordId, input, photoIds);
}

/** Its sites, photos and dressing uses are deleted by cascade. */
export async function deleteRecordRow(sql: SqlExecutor, recordId: number): Promise<void> {
  await sql.run('DELETE FROM records WHERE id = ?', [recordId]);
}
