import {
  deleteReminder,
  insertReminder,
  readReminder,
  updateReminder,
} from '../database/reminders';
import type { Clock } from '../device/clock';
import { MIN_SCHEDULE_LEAD_MS } from '../device/reminderScheduler';
import { predictNotificationTiming, type NotificationTiming } from '../domain/reminderState';
import type { ReminderInput } from '../types/reminder';
import type { AppDependencies } from './dependencies';
import { syncReminders } from './syncReminders';

interface ReminderSaveResult {
  id: number;
  outcome: NotificationTiming['type'] | 'unscheduled';
}

/** The change is already committed, so a failed sync must not reject it. The next sync retries. */
async function syncAfterChange(dependencies: AppDependencies): Promise<void> {
  await Promise.allSettled([syncReminders(dependencies)]);
}

function getNotificationTiming(clock: Clock, input: ReminderInput): NotificationTiming {
  const earliestFireAt = clock.getCurrentTime() + MIN_SCHEDULE_LEAD_MS;
  return predictNotificationTiming(input, { earliestFireAt, timeZone: clock });
}

/** Adds a reminder if `id` is null, and otherwise replaces that one and its notifications. */
export async function saveReminder(
  dependencies: AppDependencies,
  { id, input }: { id: number | null; input: ReminderInput },
): Promise<ReminderSaveResult> {
  const { database, clock } = dependencies;
  const savedId = await database.write(async (sql) => {
    if (id === null) return insertReminder(sql, input);
    await updateReminder(sql, id, input);
    return id;
  });
  const timing = getNotificationTiming(clock, input);
  await syncAfterChange(dependencies);

  if (timing.type === 'past') return { id: savedId, outcome: 'past' };
  const reminder = await database.read((sql) => readReminder(sql, savedId));
  return { id: savedId, outcome: reminder?.isUnscheduled ? 'unscheduled' : timing.type };
}

export async function removeReminder(dependencies: AppDependencies, id: number): Promise<void> {
  await dependencies.database.write((sql) => deleteReminder(sql, id));
  await syncAfterChange(dependencies);
}
