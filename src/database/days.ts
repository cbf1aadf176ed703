import type { SqlExecutor } from '../device/sqlite';
import type { DayLog } from '../types/day';
import type { LocalDate } from '../types/time';
import { readDosesInPeriod } from './doses';
import { readRecordSummariesOnDate } from './recordSummaries';

export async function readDayLog(sql: SqlExecutor, localDate: LocalDate): Promise<DayLog> {
  const records = await readRecordSummariesOnDate(sql, localDate);
  const doses = await readDosesInPeriod(sql, { startDate: localDate, endDate: localDate });
  return { records, doses: doses.reverse() };
}
