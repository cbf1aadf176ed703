import {
  readLastClinicCandidates,
  readRemindersForPeriod,
  readUpcomingReminders,
} from '../database/reminders';
import {
  compareWallTimes,
  findLastDueTime,
  listNextOccurrences,
  listOccurrencesInPeriod,
} from '../domain/reminderOccurrences';
import type { ReminderOccurrence } from '../types/reminder';
import type { Period, WallTime } from '../types/time';
import type { AppDependencies } from './dependencies';
import { getCurrentWallTime } from './getCurrentWallTime';

/** Returns every occurrence in `period`, those of repeats included, earliest first. */
export async function listReminderOccurrences(
  { database }: AppDependencies,
  period: Period,
): Promise<ReminderOccurrence[]> {
  const reminders = await database.read((sql) => readRemindersForPeriod(sql, period));
  return listOccurrencesInPeriod(reminders, period);
}

/** Returns the next occurrence of each reminder that is not past, earliest first. */
export async function listUpcomingOccurrences({
  database,
  clock,
}: AppDependencies): Promise<ReminderOccurrence[]> {
  const now = getCurrentWallTime(clock);
  return listNextOccurrences(await database.read((sql) => readUpcomingReminders(sql, now)), now);
}

export async function findNextClinicVisit(dependencies: AppDependencies): Promise<WallTime | null> {
  const occurrences = await listUpcomingOccurrences(dependencies);
  return occurrences.find(({ reminder }) => reminder.kind === 'clinic')?.dueAt ?? null;
}

/** Returns the latest clinic visit at or before the current time, which may be earlier today. */
export async function findLastClinicVisit({
  database,
  clock,
}: AppDependencies): Promise<WallTime | null> {
  const now = getCurrentWallTime(clock);
  const reminders = await database.read((sql) => readLastClinicCandidates(sql, now));
  const dueTimes = reminders.flatMap((reminder) => findLastDueTime(reminder, now) ?? []);
  return dueTimes.sort(compareWallTimes).pop() ?? null;
}
