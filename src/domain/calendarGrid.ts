import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';

import type { LocalDate, Period } from '../types/time';
import { listPeriodDates, toLocalDate } from './time';

export const DAYS_PER_WEEK = 7;

/** Returns the calendar month that contains `localDate`. */
export function getMonthPeriod(localDate: LocalDate): Period {
  return {
    startDate: `${localDate.slice(0, 7)}-01`,
    endDate: toLocalDate(endOfMonth(parseISO(localDate))),
  };
}

export function isSameMonth(firstDate: LocalDate, secondDate: LocalDate): boolean {
  return firstDate.slice(0, 7) === secondDate.slice(0, 7);
}

/** Returns the weeks of `localDate`'s month, Sunday first. A cell outside the month is null. */
export function buildMonthGrid(localDate: LocalDate): (LocalDate | null)[][] {
  const period = getMonthPeriod(localDate);
  const dates = listPeriodDates(period);
  const leadingCellCount = parseISO(period.startDate).getDay();
  const weekCount = Math.ceil((leadingCellCount + dates.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_day, weekdayIndex) =>
        dates[weekIndex * DAYS_PER_WEEK + weekdayIndex - leadingCellCount] ?? null,
    ),
  );
}
