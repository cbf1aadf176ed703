import { MAX_PENDING_NOTIFICATIONS } from '../constants/reminders';
import { t } from '../i18n';
import type { LeadMinutes, Reminder, ReminderNotification } from '../types/reminder';
import type { TimeZone, WallTime } from '../types/time';
import { formatDateWithWeekday, formatTime } from './dateFormat';
import { listNextDueTimes } from './reminderOccurrences';
import { MINUTE_MS, resolveWallTime, toWallTime, toZonedTime } from './time';

export interface PlannedNotification extends ReminderNotification {
  title: string;
  body: string;
}

export interface SchedulingContext {
  /** The earliest `fireAt` that the scheduler accepts. */
  earliestFireAt: number;
  timeZone: TimeZone;
}

/** `isFallback` means that the notice time has passed and `fireAt` is the due time instead. */
export function resolveFireTime(
  dueAt: WallTime,
  leadMinutes: LeadMinutes,
  { earliestFireAt, timeZone }: SchedulingContext,
): { fireAt: number; isFallback: boolean } | null {
  const dueMs = resolveWallTime(dueAt, timeZone).epochMs;
  const noticeMs = dueMs - leadMinutes * MINUTE_MS;
  if (noticeMs >= earliestFireAt) return { fireAt: noticeMs, isFallback: false };
  return dueMs >= earliestFireAt ? { fireAt: dueMs, isFallback: true } : null;
}

function isNotified(
  firedNotifications: readonly ReminderNotification[],
  reminderId: number,
  dueAt: WallTime,
): boolean {
  return firedNotifications.some(
    (fired) => fired.reminderId === reminderId && fired.dueDate === dueAt.localDate,
  );
}

function planReminder(
  reminder: Reminder,
  firedNotifications: readonly ReminderNotification[],
  context: SchedulingContext,
): PlannedNotification[] {
  const now = toWallTime(toZonedTime(context.earliestFireAt - 1, context.timeZone));
  // A daily repeat's fallback can coincide with a later occurrence's notice, which replaces it.
  const notificationsByTime = new Map<number, PlannedNotification>();

  for (const dueAt of listNextDueTimes(reminder, now, MAX_PENDING_NOTIFICATIONS)) {
    const fireTime = resolveFireTime(dueAt, reminder.leadMinutes, context);
    if (!fireTime || isNotified(firedNotifications, reminder.id, dueAt)) continue;
    notificationsByTime.set(fireTime.fireAt, {
      notificationId: `${reminder.id}:${fireTime.fireAt}`,
      reminderId: reminder.id,
      dueDate: dueAt.localDate,
      fireAt: fireTime.fireAt,
      title: reminder.title,
      body: t('reminders.notificationBody', {
        date: formatDateWithWeekday(dueAt.localDate, dueAt.localDate),
        time: formatTime(dueAt),
      }),
    });
  }
  return [...notificationsByTime.values()];
}

/**
 * Returns the notifications that are still to fire, in order of priority: one-off reminders, so
 * that a daily repeat never displaces a clinic visit, and then the nearest occurrences of repeats.
 */
export function planNotifications(
  reminders: readonly Reminder[],
  firedNotifications: readonly ReminderNotification[],
  context: SchedulingContext,
): PlannedNotification[] {
  const oneOffReminders = reminders.filter(({ repeatInterval }) => repeatInterval === 'none');
  const repeatingReminders = reminders.filter(({ repeatInterval }) => repeatInterval !== 'none');
  return [oneOffReminders, repeatingReminders].flatMap((group) =>
    group
      .flatMap((reminder) => planReminder(reminder, firedNotifications, context))
      .sort((first, second) => first.fireAt - second.fireAt),
  );
}
