import type { SqlExecutor, SqlValue } from '../device/sqlite';
import type { BodySite } from '../types/bodySite';
import type { DressingUse } from '../types/dressing';
import type { CareRecord, SkinCondition, SymptomLevel } from '../types/record';
import type { Period } from '../types/time';
import { type PhotoRow, toPhoto } from './photos';
import { RECORD_BASE_COLUMNS, type RecordBaseRow, toRecordBase } from './recordRow';

interface RecordRow extends RecordBaseRow {
  itch_level: SymptomLevel | null;
  /** A JSON array. */
  skin_conditions: string;
  created_at: number;
  updated_at: number;
}

interface DressingUseRow extends DressingUse {
  recordId: number;
}

function toCareRecord(row: RecordRow): CareRecord {
  return {
    ...toRecordBase(row),
    itchLevel: row.itch_level,
    skinConditions: JSON.parse(row.skin_conditions) as SkinCondition[],
    photos: [],
    dressingUses: [],
    createdAt: row.created_at,
    updatedAt: row.updated_at,
  };
}

/** Reads the records whose ids `idQuery` selects, oldest first, in three queries. */
async function readRecords(
  sql: SqlExecutor,
  idQuery: string,
  parameters: SqlValue[],
): Promise<CareRecord[]> {
  const recordRows = await sql.getAll<RecordRow>(
    `SELECT ${RECORD_BASE_COLUMNS}, itch_level, skin_conditions, created_at, updated_at
     FROM records WHERE id IN (${idQuery}) ORDER BY local_date, recorded_at, id`,
    parameters,
  );
  const photoRows = await sql.getAll<PhotoRow>(
    `SELECT * FROM photos WHERE record_id IN (${idQuery}) ORDER BY record_id, position`,
    parameters,
  );
  const useRows = await sql.getAll<DressingUseRow>(
    `SELECT record_id AS recordId, dressing_type_id AS dressingTypeId, name, size, unit, count,
       iif(uses.recount_revision = types.recount_revision, deducted_count, 0) AS returnableCount
     FROM dressing_uses AS uses JOIN dressing_types AS types ON types.id = dressing_type_id
     WHERE record_id IN (${idQuery}) ORDER BY record_id, uses.id`,
    parameters,
  );

  const recordsById = new Map(recordRows.map((row) => [row.id, toCareRecord(row)]));
  for (const row of photoRows) recordsById.get(row.record_id)?.photos.push(toPhoto(row));
  for (const { recordId, ...use } of useRows) recordsById.get(recordId)?.dressingUses.push(use);
  return [...recordsById.values()];
}

export async function readRecord(sql: SqlExecutor, id: number): Promise<CareRecord | null> {
  const records = await readRecords(sql, 'SELECT ?', [id]);
  return records[0] ?? null;
}

/** Returns the record that Record List shows first. */
export async function readLatestRecord(sql: SqlExecutor): Promise<CareRecord | null> {
  const records = await readRecords(
    sql,
    'SELECT id FROM records ORDER BY local_date DESC, recorded_at DESC, id DESC LIMIT 1',
    [],
  );
  return records[0] ?? null;
}

/** Oldest first. `bodySite` selects records only: each one keeps all of its sites and photos. */
export function readRecordsInPeriod(
  sql: SqlExecutor,
  { startDate, endDate }: Period,
  bodySite: BodySite | null,
): Promise<CareRecord[]> {
  if (bodySite === null) {
    return readRecords(sql, 'SELECT id FROM records WHERE local_date BETWEEN ? AND ?', [
      startDate,
      endDate,
    ]);
  }
  return readRecords(
    sql,
    'SELECT record_id FROM record_sites WHERE body_site = ? AND local_date BETWEEN ? AND ?',
    [bodySite, startDate, endDate],
  );
}
