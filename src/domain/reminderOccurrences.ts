import type { Reminder, ReminderInput, ReminderOccurrence } from '../types/reminder';
import type { Period, WallTime } from '../types/time';
import { addWallMinutes, countDaysBetween, countPeriodDays } from './time';

const DAY_MINUTES = 1440;
const INTERVAL_MINUTES = { daily: DAY_MINUTES, weekly: 7 * DAY_MINUTES };

type Recurrence = Pick<ReminderInput, 'dueAt' | 'repeatInterval'>;

/** Returns the wall minutes from `second` to `first`, so it also orders earliest first. */
export function compareWallTimes(first: WallTime, second: WallTime): number {
  const dayCount = countDaysBetween(second.localDate, first.localDate);
  return dayCount * DAY_MINUTES + first.minuteOfDay - second.minuteOfDay;
}

function compareOccurrences(first: ReminderOccurrence, second: ReminderOccurrence): number {
  return compareWallTimes(first.dueAt, second.dueAt) || first.reminder.id - second.reminder.id;
}

/** Returns the latest occurrence at or before `time`, or null if the first one is after it. */
export function findLastDueTime(
  { dueAt, repeatInterval }: Recurrence,
  time: WallTime,
): WallTime | null {
  const elapsedMinutes = compareWallTimes(time, dueAt);
  if (elapsedMinutes < 0) return null;
  if (repeatInterval === 'none') return dueAt;
  const minutesSinceLast = elapsedMinutes % INTERVAL_MINUTES[repeatInterval];
  return addWallMinutes(time, -minutesSinceLast);
}

/** Returns the first `limit` occurrences after `time`, earliest first. */
export function listNextDueTimes(
  recurrence: Recurrence,
  time: WallTime,
  limit: number,
): WallTime[] {
  const { dueAt, repeatInterval } = recurrence;
  const lastDueAt = findLastDueTime(recurrence, time);
  if (repeatInterval === 'none') return lastDueAt ? [] : [dueAt];

  const intervalMinutes = INTERVAL_MINUTES[repeatInterval];
  const nextDueAt = lastDueAt ? addWallMinutes(lastDueAt, intervalMinutes) : dueAt;
  return Array.from({ length: limit }, (_, index) =>
    addWallMinutes(nextDueAt, index * intervalMinutes),
  );
}

/** Returns each reminder's first occurrence after `time`, earliest first. */
export function listNextOccurrences(
  reminders: readonly Reminder[],
  time: WallTime,
): ReminderOccurrence[] {
  return reminders
    .flatMap((reminder) =>
      listNextDueTimes(reminder, time, 1).map((dueAt) => ({ reminder, dueAt })),
    )
    .sort(compareOccurrences);
}

/** Returns every occurrence in `period`, earliest first. */
export function listOccurrencesInPeriod(
  reminders: readonly Reminder[],
  { startDate, endDate }: Period,
): ReminderOccurrence[] {
  const minuteBeforeStart = addWallMinutes({ localDate: startDate, minuteOfDay: 0 }, -1);
  const dayCount = countPeriodDays({ startDate, endDate });
  return reminders
    .flatMap((reminder) =>
      listNextDueTimes(reminder, minuteBeforeStart, dayCount).map((dueAt) => ({ reminder, dueAt })),
    )
    .filter(({ dueAt }) => dueAt.localDate <= endDate)
    .sort(compareOccurrences);
}
