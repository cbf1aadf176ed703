import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { t } from '../i18n';
import type { LocalDate, WallTime } from '../types/time';
import { countDaysBetween } from './time';

/** `2027年1月10日` */
export function formatFullDate(localDate: LocalDate): string {
  return lightFormat(parseISO(localDate), t('common.date.fullDatePattern'));
}

/** `2027年1月` */
export function formatYearMonth(localDate: LocalDate): string {
  return lightFormat(parseISO(localDate), t('common.date.yearMonthPattern'));
}

/** `1月10日`, with the year if it is not the year of `today`. */
export function formatDate(localDate: LocalDate, today: LocalDate): string {
  return localDate.slice(0, 4) === today.slice(0, 4)
    ? lightFormat(parseISO(localDate), t('common.date.monthDayPattern'))
    : formatFullDate(localDate);
}

/** `日` for index 0, Sunday. */
export function formatWeekday(weekdayIndex: number): string {
  return t('common.date.weekdays').charAt(weekdayIndex);
}

/** `1月10日（日）`, with the year if it is not the year of `today`. */
export function formatDateWithWeekday(localDate: LocalDate, today: LocalDate): string {
  return t('common.date.withWeekday', {
    date: formatDate(localDate, today),
    weekday: formatWeekday(parseISO(localDate).getDay()),
  });
}

/** `今日`, `昨日` or `明日`, or null for any other day. */
export function formatRelativeDay(localDate: LocalDate, today: LocalDate): string | null {
  switch (countDaysBetween(today, localDate)) {
    case -1:
      return t('common.date.yesterday');
    case 0:
      return t('common.date.today');
    case 1:
      return t('common.date.tomorrow');
    default:
      return null;
  }
}

/** `8:05` */
export function formatTime({ minuteOfDay }: WallTime): string {
  return `${Math.floor(minuteOfDay / 60)}:${String(minuteOfDay % 60).padStart(2, '0')}`;
}

/** `1月10日 8:05`, with the year if it is not the year of `today`. */
export function formatDateTime(wallTime: WallTime, today: LocalDate): string {
  return `${formatDate(wallTime.localDate, today)} ${formatTime(wallTime)}`;
}
