import type { RecordSummary } from '../types/record';
import type { SitePhoto } from '../types/siteHistory';
import type { LocalDate } from '../types/time';
import {
  formatDate,
  formatDateWithWeekday,
  formatRelativeDay,
  formatYearMonth,
} from './dateFormat';
import { assignUniqueLabels } from './labels';
import { labelRecords } from './recordLabels';

export const PHOTO_COLUMN_COUNT = 3;

export interface LabelledPhoto {
  item: SitePhoto;
  label: string;
}

/** One row of a virtualised list of records or photos. */
export type TimelineRow =
  | { type: 'heading'; key: string; text: string }
  | { type: 'record'; key: string; record: RecordSummary; label: string }
  | { type: 'photos'; key: string; photos: LabelledPhoto[] };

function formatDayHeading(localDate: LocalDate, today: LocalDate): string {
  const date = formatDateWithWeekday(localDate, today);
  const relativeDay = formatRelativeDay(localDate, today);
  return relativeDay ? `${relativeDay}\u3000${date}` : date;
}

/** Puts a heading before each day's records. */
export function buildRecordTimeline(
  records: readonly RecordSummary[],
  today: LocalDate,
): TimelineRow[] {
  return labelRecords(records, today).flatMap(({ item: record, label }, index): TimelineRow[] => {
    const { localDate } = record.recordedAt;
    const row: TimelineRow = { type: 'record', key: `record-${record.id}`, record, label };
    return localDate === records[index - 1]?.recordedAt.localDate
      ? [row]
      : [{ type: 'heading', key: localDate, text: formatDayHeading(localDate, today) }, row];
  });
}

/** Puts a heading before each month's photos, and the photos in rows of three. */
export function buildPhotoTimeline(photos: readonly SitePhoto[], today: LocalDate): TimelineRow[] {
  const rows: TimelineRow[] = [];
  let currentMonth = '';
  for (const photo of assignUniqueLabels(photos, ({ takenAt }) =>
    formatDate(takenAt.localDate, today),
  )) {
    const { id, takenAt } = photo.item;
    if (takenAt.localDate.slice(0, 7) !== currentMonth) {
      currentMonth = takenAt.localDate.slice(0, 7);
      rows.push({ type: 'heading', key: `month-${id}`, text: formatYearMonth(takenAt.localDate) });
    }
    const lastRow = rows.at(-1);
    if (lastRow?.type === 'photos' && lastRow.photos.length < PHOTO_COLUMN_COUNT)
      lastRow.photos.push(photo);
    else rows.push({ type: 'photos', key: `photos-${id}`, photos: [photo] });
  }
  return rows;
}
