import type { Clock } from '../../src/device/clock';
import {
  MIN_SCHEDULE_LEAD_MS,
  type NotificationRequest,
  type PermissionStatus,
  type ReminderScheduler,
} from '../../src/device/reminderScheduler';
import { createListeners } from './listeners';
import { runAsync } from './runAsync';

export interface FakeReminderScheduler extends ReminderScheduler {
  permissionStatus: PermissionStatus;
  /** The user's answer to the system prompt, which shows only while `undetermined`. */
  promptAnswer: 'granted' | 'denied';
  /** While set, `scheduleNotification` rejects with it. */
  scheduleError: Error | null;
  /** Returns the notifications that are still to fire, earliest first. */
  getPendingRequests: () => NotificationRequest[];
  /** Returns what the notification centre shows. A notification fires when the clock reaches it. */
  getDeliveredRequests: () => NotificationRequest[];
  /** Taps a notification. With no listener yet, it is the tap that launches the app. */
  tapNotification: () => void;
}

/** iOS keeps only this many of the earliest pending notifications. */
const MAX_PENDING_COUNT = 64;

export function createFakeReminderScheduler(clock: Clock): FakeReminderScheduler {
  const responseListeners = createListeners();
  let pendingRequests: NotificationRequest[] = [];
  let deliveredRequests: NotificationRequest[] = [];
  let hasLaunchResponse = false;

  function deliverDueRequests(): void {
    const dueRequests = pendingRequests.filter(({ fireAt }) => fireAt <= clock.getCurrentTime());
    pendingRequests = pendingRequests.slice(dueRequests.length);
    if (scheduler.permissionStatus === 'granted') deliveredRequests.push(...dueRequests);
  }

  function removeRequest(notificationId: string): void {
    deliverDueRequests();
    pendingRequests = pendingRequests.filter(({ identifier }) => identifier !== notificationId);
  }

  function addRequest(request: NotificationRequest): string {
    if (scheduler.scheduleError) throw scheduler.scheduleError;
    if (request.fireAt < clock.getCurrentTime() + MIN_SCHEDULE_LEAD_MS) {
      throw new Error(`fireAt ${request.fireAt} is less than MIN_SCHEDULE_LEAD_MS ahead`);
    }
    removeRequest(request.identifier);
    pendingRequests = [...pendingRequests, request]
      .sort((first, second) => first.fireAt - second.fireAt)
      .slice(0, MAX_PENDING_COUNT);
    return request.identifier;
  }

  const scheduler: FakeReminderScheduler = {
    permissionStatus: 'granted',
    promptAnswer: 'granted',
    scheduleError: null,
    getPendingRequests: () => {
      deliverDueRequests();
      return [...pendingRequests];
    },
    getDeliveredRequests: () => {
      deliverDueRequests();
      return [...deliveredRequests];
    },
    tapNotification: () => {
      hasLaunchResponse = responseListeners.getListenerCount() === 0;
      responseListeners.emit();
    },

    scheduleNotification: (request) => runAsync(() => addRequest(request)),
    cancelNotification: (notificationId) => runAsync(() => removeRequest(notificationId)),
    listPendingNotifications: () =>
      runAsync(() =>
        scheduler
          .getPendingRequests()
          .map(({ identifier, title, body }) => ({ identifier, title, body })),
      ),
    dismissDeliveredNotifications: () =>
      runAsync(() => {
        deliverDueRequests();
        deliveredRequests = [];
      }),
    getPermissionStatus: () => runAsync(() => scheduler.permissionStatus),
    requestPermission: () =>
      runAsync(() => {
        if (scheduler.permissionStatus === 'undetermined') {
          scheduler.permissionStatus = scheduler.promptAnswer;
        }
        return scheduler.permissionStatus;
      }),
    addResponseListener: (listener) => {
      const removeListener = responseListeners.addListener(listener);
      if (hasLaunchResponse) scheduler.tapNotification();
      return removeListener;
    },
  };
  return scheduler;
}
