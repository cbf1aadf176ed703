import type { DoseLog } from './dose';
import type { RecordSummary } from './record';

/** What was logged on one day. Both lists are newest first. */
export interface DayLog {
  records: RecordSummary[];
  doses: DoseLog[];
}
