/** `undetermined` means that the system can still show its permission prompt. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PendingNotification {
  identifier: string;
  title: string;
  body: string;
}

export interface NotificationRequest extends PendingNotification {
  /** Milliseconds since the Unix epoch. */
  fireAt: number;
}

/** A `fireAt` nearer than this is rejected: iOS throws on a past date and Android drops it. */
export const MIN_SCHEDULE_LEAD_MS = 5000;

/** Local notifications. */
export interface ReminderScheduler {
  /** Returns the notification id, which equals `request.identifier`. */
  scheduleNotification: (request: NotificationRequest) => Promise<string>;
  cancelNotification: (notificationId: string) => Promise<void>;
  listPendingNotifications: () => Promise<PendingNotification[]>;
  /** Removes delivered notifications from the notification centre. */
  dismissDeliveredNotifications: () => Promise<void>;
  getPermissionStatus: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /**
   * Calls `listener` once for each tapped notification, including the one that launched the app.
   * Returns a function that removes the listener.
   */
  addResponseListener: (listener: () => void) => () => void;
}
