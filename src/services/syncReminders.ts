import { Mutex } from 'async-mutex';

import { MAX_PENDING_NOTIFICATIONS } from '../constants/reminders';
import {
  deleteNotificationsDueBefore,
  readNotifications,
  replaceNotificationsFrom,
} from '../database/reminderNotifications';
import { readUpcomingReminders, updateReminderUnscheduled } from '../database/reminders';
import { updateSettings } from '../database/settings';
import {
  MIN_SCHEDULE_LEAD_MS,
  type PendingNotification,
  type ReminderScheduler,
} from '../device/reminderScheduler';
import { planNotifications, type PlannedNotification } from '../domain/notificationPlan';
import { addLocalDays } from '../domain/time';
import type { AppDependencies } from './dependencies';
import { getCurrentWallTime } from './getCurrentWallTime';

interface SyncOptions {
  /** Also schedules what is already pending, which replaces it under the same identifier. */
  reschedulesPending: boolean;
}

const syncQueue = new Mutex();

function isSameNotification(pending: PendingNotification, planned: PlannedNotification): boolean {
  return (
    pending.identifier === planned.notificationId &&
    pending.title === planned.title &&
    pending.body === planned.body
  );
}

/** Cancels what `plan` lacks and schedules what it adds. Returns the entries left unscheduled. */
async function applyPlan(
  scheduler: ReminderScheduler,
  pendingNotifications: readonly PendingNotification[],
  plan: readonly PlannedNotification[],
  { reschedulesPending }: SyncOptions,
): Promise<PlannedNotification[]> {
  for (const pending of pendingNotifications) {
    if (plan.some((planned) => isSameNotification(pending, planned))) continue;
    await scheduler.cancelNotification(pending.identifier);
  }

  const rejected: PlannedNotification[] = [];
  for (const planned of plan) {
    const isPending = pendingNotifications.some((pending) => isSameNotification(pending, planned));
    if (isPending && !reschedulesPending) continue;
    const { notificationId: identifier, title, body, fireAt } = planned;
    await scheduler.scheduleNotification({ identifier, title, body, fireAt }).catch(() => {
      if (!isPending) rejected.push(planned);
    });
  }
  return rejected;
}

async function runSync(
  { database, clock, reminderScheduler }: AppDependencies,
  options: SyncOptions,
): Promise<void> {
  const isAllowed = (await reminderScheduler.getPermissionStatus()) === 'granted';
  const pendingNotifications = await reminderScheduler.listPendingNotifications();
  const now = getCurrentWallTime(clock);
  const earliestFireAt = clock.getCurrentTime() + MIN_SCHEDULE_LEAD_MS;
  const { reminders, notifications } = await database.read(async (sql) => ({
    reminders: await readUpcomingReminders(sql, now),
    notifications: await readNotifications(sql),
  }));
  const dueNotifications = notifications.filter(({ fireAt }) => fireAt < earliestFireAt);

  // A due notification that is still pending is about to be delivered, or Android has delayed it.
  // It cannot be scheduled again, so it is left alone.
  const dueIds = new Set(dueNotifications.map(({ notificationId }) => notificationId));
  const replaceable = pendingNotifications.filter(({ identifier }) => !dueIds.has(identifier));
  const capacity = MAX_PENDING_NOTIFICATIONS - (pendingNotifications.length - replaceable.length);
  const context = { earliestFireAt, timeZone: clock };
  const plan = isAllowed
    ? planNotifications(reminders, dueNotifications, context).slice(0, capacity)
    : [];
  const rejected = await applyPlan(reminderScheduler, replaceable, plan, options);

  await database.write(async (sql) => {
    const accepted = plan.filter((planned) => !rejected.includes(planned));
    await replaceNotificationsFrom(sql, earliestFireAt, accepted);
    // A day's margin, because a change of time zone can move the local date back.
    await deleteNotificationsDueBefore(sql, addLocalDays(now.localDate, -1));
    for (const { id, isUnscheduled: wasUnscheduled } of reminders) {
      const isUnscheduled = !isAllowed || rejected.some(({ reminderId }) => reminderId === id);
      if (isUnscheduled !== wasUnscheduled) await updateReminderUnscheduled(sql, id, isUnscheduled);
    }
    await updateSettings(sql, { notificationsAllowed: isAllowed });
  });
}

/**
 * Reconciles the pending notifications with the database. Calls run one at a time, so
 * overlapping ones cannot schedule a duplicate. Do not call it inside a database task.
 */
export function syncReminders(dependencies: AppDependencies): Promise<void> {
  return syncQueue.runExclusive(() => runSync(dependencies, { reschedulesPending: false }));
}

/**
 * Like `syncReminders`, but does not trust the pending list. Android keeps listing a notification
 * whose alarm a force stop cancelled, and applies the exact-alarm permission to new alarms only.
 */
export function rescheduleReminders(dependencies: AppDependencies): Promise<void> {
  return syncQueue.runExclusive(() => runSync(dependencies, { reschedulesPending: true }));
}

export function waitForReminderSync(): Promise<void> {
  return syncQueue.waitForUnlock();
}
