import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { MAX_FUTURE_MINUTES } from '../constants/limits';
import type { LocalDate, Period, TimeZone, WallTime, ZonedTime } from '../types/time';

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

/** Returns the calendar day that `date` has in the JavaScript runtime's time zone. */
export function toLocalDate(date: Date): LocalDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function addLocalDays(localDate: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseISO(localDate), dayCount));
}

export function addLocalMonths(localDate: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addMonths(parseISO(localDate), monthCount));
}

/** Returns 0 for the same day, and a negative number if `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Counts both end dates. */
export function countPeriodDays({ startDate, endDate }: Period): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function listPeriodDates(period: Period): LocalDate[] {
  return Array.from({ length: countPeriodDays(period) }, (_, index) =>
    addLocalDays(period.startDate, index),
  );
}

/** Returns the `dayCount` days that end on, and include, `endDate`. */
export function getTrailingPeriod(endDate: LocalDate, dayCount: number): Period {
  return { startDate: addLocalDays(endDate, 1 - dayCount), endDate };
}

// Wall-time arithmetic uses "wall milliseconds": the wall time read as if it were UTC.
function toWallMs({ localDate, minuteOfDay }: WallTime): number {
  return Date.parse(`${localDate}T00:00:00Z`) + minuteOfDay * MINUTE_MS;
}

function fromWallMs(wallMs: number): WallTime {
  const date = new Date(wallMs);
  return {
    localDate: date.toISOString().slice(0, 10),
    minuteOfDay: date.getUTCHours() * 60 + date.getUTCMinutes(),
  };
}

export function isSameWallTime(first: WallTime, second: WallTime): boolean {
  return first.localDate === second.localDate && first.minuteOfDay === second.minuteOfDay;
}

export function addWallMinutes(wallTime: WallTime, minuteCount: number): WallTime {
  return fromWallMs(toWallMs(wallTime) + minuteCount * MINUTE_MS);
}

export function toZonedTime(epochMs: number, timeZone: TimeZone): ZonedTime {
  const utcOffsetMinutes = timeZone.getUtcOffsetMinutes(epochMs);
  const { localDate } = fromWallMs(epochMs + utcOffsetMinutes * MINUTE_MS);
  return { epochMs, utcOffsetMinutes, localDate };
}

export function toWallTime({ epochMs, utcOffsetMinutes }: ZonedTime): WallTime {
  return fromWallMs(epochMs + utcOffsetMinutes * MINUTE_MS);
}

/**
 * Returns the instant at which `timeZone` shows `wallTime`. A time that daylight saving repeats
 * resolves to its first occurrence, and one that it skips moves forward by the gap.
 */
export function resolveWallTime(wallTime: WallTime, timeZone: TimeZone): ZonedTime {
  const wallMs = toWallMs(wallTime);
  const offsetBefore = timeZone.getUtcOffsetMinutes(wallMs - DAY_MS);
  const offsetAfter = timeZone.getUtcOffsetMinutes(wallMs + DAY_MS);
  const offset =
    [offsetBefore, offsetAfter].find(
      (candidate) => timeZone.getUtcOffsetMinutes(wallMs - candidate * MINUTE_MS) === candidate,
    ) ?? offsetBefore;
  return toZonedTime(wallMs - offset * MINUTE_MS, timeZone);
}

/** Returns true if `epochMs` is later than a record or dose may be dated. */
export function isTooFarInFuture(epochMs: number, nowMs: number): boolean {
  return epochMs > nowMs + MAX_FUTURE_MINUTES * MINUTE_MS;
}
