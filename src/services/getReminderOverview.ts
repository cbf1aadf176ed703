import { MAX_LISTED_PAST_REMINDERS } from '../constants/reminders';
import { readNotifications } from '../database/reminderNotifications';
import { readPastReminders, readUpcomingReminders } from '../database/reminders';
import { listNextOccurrences } from '../domain/reminderOccurrences';
import { toUpcomingReminder } from '../domain/reminderState';
import type { Reminder, UpcomingReminder } from '../types/reminder';
import type { AppDependencies } from './dependencies';
import { getCurrentWallTime } from './getCurrentWallTime';
import { waitForReminderSync } from './syncReminders';

/** Why notifications will not arrive: the permission status, or a failure to schedule. */
export type NotificationProblem = 'denied' | 'undetermined' | 'failed';

export interface ReminderOverview {
  upcoming: UpcomingReminder[];
  /** The latest past reminders, latest first. */
  past: Reminder[];
  hasOlderPast: boolean;
  problem: NotificationProblem | null;
}

export async function getReminderOverview({
  database,
  clock,
  reminderScheduler,
}: AppDependencies): Promise<ReminderOverview> {
  // During a sync, a reminder that is about to be scheduled would read as a failure.
  await waitForReminderSync();
  const permissionStatus = await reminderScheduler.getPermissionStatus();
  const now = getCurrentWallTime(clock);
  const { reminders, notifications, past } = await database.read(async (sql) => ({
    reminders: await readUpcomingReminders(sql, now),
    notifications: await readNotifications(sql),
    past: await readPastReminders(sql, now, MAX_LISTED_PAST_REMINDERS + 1),
  }));

  const upcoming = listNextOccurrences(reminders, now).map((occurrence) =>
    toUpcomingReminder(occurrence, notifications, clock.getCurrentTime(), clock),
  );
  const schedulingProblem = upcoming.some(({ state }) => state === 'unscheduled') ? 'failed' : null;
  return {
    upcoming,
    past: past.slice(0, MAX_LISTED_PAST_REMINDERS),
    hasOlderPast: past.length > MAX_LISTED_PAST_REMINDERS,
    problem: permissionStatus === 'granted' ? schedulingProblem : permissionStatus,
  };
}
