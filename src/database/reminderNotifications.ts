import type { SqlExecutor } from '../device/sqlite';
import type { ReminderNotification } from '../types/reminder';
import type { LocalDate } from '../types/time';

/** Returns the pending and the recently fired notifications. */
export function readNotifications(sql: SqlExecutor): Promise<ReminderNotification[]> {
  return sql.getAll<ReminderNotification>(
    `SELECT notification_id AS notificationId, reminder_id AS reminderId, due_date AS dueDate,
       fire_at AS fireAt
     FROM reminder_notifications`,
  );
}

/** Replaces the notifications that have a `fireAt` of `epochMs` or later. */
export async function replaceNotificationsFrom(
  sql: SqlExecutor,
  epochMs: number,
  notifications: readonly ReminderNotification[],
): Promise<void> {
  await sql.run('DELETE FROM reminder_notifications WHERE fire_at >= ?', [epochMs]);
  // The join skips a reminder that was deleted while its notification was being scheduled.
  await sql.run(
    `INSERT OR REPLACE INTO reminder_notifications (reminder_id, due_date, notification_id, fire_at)
     SELECT reminders.id, value ->> 'dueDate', value ->> 'notificationId', value ->> 'fireAt'
     FROM json_each(?) JOIN reminders ON reminders.id = value ->> 'reminderId'`,
    [JSON.stringify(notifications)],
  );
}

export async function deleteNotificationsDueBefore(
  sql: SqlExecutor,
  localDate: LocalDate,
): Promise<void> {
  await sql.run('DELETE FROM reminder_notifications WHERE due_date < ?', [localDate]);
}
