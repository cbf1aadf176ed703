import type {
  ReminderInput,
  ReminderNotification,
  ReminderOccurrence,
  UpcomingReminder,
} from '../types/reminder';
import type { TimeZone, WallTime } from '../types/time';
import { resolveFireTime, type SchedulingContext } from './notificationPlan';
import { listNextDueTimes } from './reminderOccurrences';
import { resolveWallTime, toWallTime, toZonedTime } from './time';

/** `fallback` means that the notice time has passed, so the notification is at the due time. */
export type NotificationTiming =
  { type: 'advance' | 'fallback'; fireAt: WallTime } | { type: 'past' };

/** Returns when a reminder that is saved now would first notify. */
export function predictNotificationTiming(
  input: Pick<ReminderInput, 'dueAt' | 'leadMinutes' | 'repeatInterval'>,
  context: SchedulingContext,
): NotificationTiming {
  const { earliestFireAt, timeZone } = context;
  const [dueAt] = listNextDueTimes(input, toWallTime(toZonedTime(earliestFireAt - 1, timeZone)), 1);
  const fireTime = dueAt && resolveFireTime(dueAt, input.leadMinutes, context);
  if (!fireTime) return { type: 'past' };
  return {
    type: fireTime.isFallback ? 'fallback' : 'advance',
    fireAt: toWallTime(toZonedTime(fireTime.fireAt, timeZone)),
  };
}

/** A repeat is never `fired`, since its later occurrences are still to be notified. */
export function toUpcomingReminder(
  { reminder, dueAt }: ReminderOccurrence,
  notifications: readonly ReminderNotification[],
  nowMs: number,
  timeZone: TimeZone,
): UpcomingReminder {
  const notification = notifications.find(
    ({ reminderId, dueDate }) => reminderId === reminder.id && dueDate === dueAt.localDate,
  );
  const oneOffFireAt = reminder.repeatInterval === 'none' ? notification?.fireAt : undefined;
  const isAtDueTime = oneOffFireAt === resolveWallTime(dueAt, timeZone).epochMs;
  const item = { reminder, dueAt, leadMinutes: isAtDueTime ? 0 : reminder.leadMinutes };

  if (oneOffFireAt !== undefined && oneOffFireAt <= nowMs) return { ...item, state: 'fired' };
  return { ...item, state: reminder.isUnscheduled ? 'unscheduled' : 'scheduled' };
}
