import { MAX_SHARE_DAYS } from '../constants/share';
import { t } from '../i18n';
import type { CareRecord } from '../types/record';
import type { Period } from '../types/time';
import { formatFullDate } from './dateFormat';
import { formatInteger } from './labels';
import { countPeriodDays } from './time';

/** Returns the message that refuses `period`, or null if it can be shared. */
export function findPeriodError(period: Period): string | null {
  const dayCount = countPeriodDays(period);
  if (dayCount < 1) return t('share.period.startAfterEnd');
  if (dayCount > MAX_SHARE_DAYS) {
    return t('share.period.tooLong', { limit: MAX_SHARE_DAYS, days: formatInteger(dayCount) });
  }
  return null;
}

/** Returns the days from the first to the last of `records`, which are oldest first. */
export function getRecordsPeriod(records: readonly CareRecord[]): Period {
  const [first, last] = [records[0], records.at(-1)];
  if (!first || !last) throw new Error('records must not be empty');
  return { startDate: first.recordedAt.localDate, endDate: last.recordedAt.localDate };
}

/** `2026年12月12日 〜 2027年1月10日`, or one date for a single day. */
export function formatPeriod({ startDate, endDate }: Period): string {
  if (startDate === endDate) return formatFullDate(startDate);
  return t('share.period.range', {
    start: formatFullDate(startDate),
    end: formatFullDate(endDate),
  });
}
