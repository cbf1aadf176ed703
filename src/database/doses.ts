import type { SqlExecutor } from '../device/sqlite';
import type { DoseInput, DoseLog } from '../types/dose';
import type { Period } from '../types/time';

interface DoseRow {
  id: number;
  given_at: number;
  utc_offset_minutes: number;
  local_date: string;
  note: string;
}

function toDoseLog(row: DoseRow): DoseLog {
  return {
    id: row.id,
    givenAt: {
      epochMs: row.given_at,
      utcOffsetMinutes: row.utc_offset_minutes,
      localDate: row.local_date,
    },
    note: row.note,
  };
}

export async function readDose(sql: SqlExecutor, id: number): Promise<DoseLog | null> {
  const row = await sql.getFirst<DoseRow>('SELECT * FROM dose_logs WHERE id = ?', [id]);
  return row && toDoseLog(row);
}

export async function readLatestDose(sql: SqlExecutor): Promise<DoseLog | null> {
  const row = await sql.getFirst<DoseRow>(
    'SELECT * FROM dose_logs ORDER BY given_at DESC, id DESC LIMIT 1',
  );
  return row && toDoseLog(row);
}

/** Oldest first. */
export async function readDosesInPeriod(
  sql: SqlExecutor,
  { startDate, endDate }: Period,
): Promise<DoseLog[]> {
  const rows = await sql.getAll<DoseRow>(
    'SELECT * FROM dose_logs WHERE local_date BETWEEN ? AND ? ORDER BY local_date, given_at, id',
    [startDate, endDate],
  );
  return rows.map(toDoseLog);
}

/** Includes both `startMs` and `endMs`. */
export async function hasDoseBetween(
  sql: SqlExecutor,
  startMs: number,
  endMs: number,
): Promise<boolean> {
  const row = await sql.getFirst('SELECT 1 FROM dose_logs WHERE given_at BETWEEN ? AND ? LIMIT 1', [
    startMs,
    endMs,
  ]);
  return row !== null;
}

/** Returns the new dose's id. */
export async function insertDose(sql: SqlExecutor, { givenAt, note }: DoseInput): Promise<number> {
  const { lastInsertRowId } = await sql.run(
    'INSERT INTO dose_logs (given_at, utc_offset_minutes, local_date, note) VALUES (?, ?, ?, ?)',
    [givenAt.epochMs, givenAt.utcOffsetMinutes, givenAt.localDate, note],
  );
  return lastInsertRowId;
}

export async function updateDose(sql: SqlExecutor, { id, givenAt, note }: DoseLog): Promise<void> {
  const { changes } = await sql.run(
    'UPDATE dose_logs SET given_at = ?, utc_offset_minutes = ?, local_date = ?, note = ? WHERE id = ?',
    [givenAt.epochMs, givenAt.utcOffsetMinutes, givenAt.localDate, note, id],
  );
  if (changes === 0) throw new Error(`Table dose_logs has no row with id ${id}`);
}

export async function deleteDoseRow(sql: SqlExecutor, id: number): Promise<void> {
  await sql.run('DELETE FROM dose_logs WHERE id = ?', [id]);
}
