import type { DoseLog } from './dose';
import type { RecordSummary, SymptomLevel } from './record';
import type { ReminderOccurrence } from './reminder';

/** What was logged on one day. Both lists are newest first. */
export interface DayLog {
  records: RecordSummary[];
  doses: DoseLog[];
}

/** What the month grid marks on one day. */
export interface DaySummary {
  /** Null if the day has no record, which is not the same as pain 0. */
  highestPainLevel: SymptomLevel | null;
  doseCount: number;
  /** Earliest first. */
  occurrences: ReminderOccurrence[];
}
