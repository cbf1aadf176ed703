import type { RecordSummary } from '../types/record';
import type { LocalDate } from '../types/time';
import { formatDateTime } from './dateFormat';
import { assignUniqueLabels } from './labels';
import { toWallTime } from './time';

/** Names each record by its date and time, with a suffix where two share a minute. */
export function labelRecords<Item extends Pick<RecordSummary, 'recordedAt'>>(
  records: readonly Item[],
  today: LocalDate,
): { item: Item; label: string }[] {
  return assignUniqueLabels(records, (record) =>
    formatDateTime(toWallTime(record.recordedAt), today),
  );
}
