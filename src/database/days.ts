import type { SqlExecutor } from '../device/sqlite';
import type { DayLog } from '../types/day';
import type { SymptomLevel } from '../types/record';
import type { LocalDate, Period } from '../types/time';
import { readDosesInPeriod } from './doses';
import { readRecordSummariesOnDate } from './recordSummaries';

export async function readDayLog(sql: SqlExecutor, localDate: LocalDate): Promise<DayLog> {
  const records = await readRecordSummariesOnDate(sql, localDate);
  const doses = await readDosesInPeriod(sql, { startDate: localDate, endDate: localDate });
  return { records, doses: doses.reverse() };
}

/** Has no entry for a day without a record. */
export async function readHighestPainByDate(
  sql: SqlExecutor,
  { startDate, endDate }: Period,
): Promise<Map<LocalDate, SymptomLevel>> {
  const rows = await sql.getAll<{ local_date: LocalDate; pain_level: SymptomLevel }>(
    `SELECT local_date, max(pain_level) AS pain_level FROM records
     WHERE local_date BETWEEN ? AND ? GROUP BY local_date`,
    [startDate, endDate],
  );
  return new Map(rows.map((row) => [row.local_date, row.pain_level]));
}
