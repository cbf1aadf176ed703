import {
  addNotificationResponseReceivedListener,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationHandler,
  type NotificationResponse,
} from 'expo-notifications';

import type { Clock } from '../clock';
import {
  MIN_SCHEDULE_LEAD_MS,
  type PendingNotification,
  type ReminderScheduler,
} from '../reminderScheduler';
import {
  CHANNEL_ID,
  createChannel,
  getPermissionStatus,
  requestPermission,
} from './notificationPermission';

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function listPendingNotifications(): Promise<PendingNotification[]> {
  const requests = await getAllScheduledNotificationsAsync();
  return requests.map(({ identifier, content }) => ({
    identifier,
    title: content.title ?? '',
    body: content.body ?? '',
  }));
}

function addResponseListener(listener: () => void): () => void {
  let handledIdentifier: string | null = null;

  // The tap that launched the app can arrive both as the last response and as an event.
  function handleResponse({ notification }: NotificationResponse): void {
    clearLastNotificationResponse();
    if (notification.request.identifier === handledIdentifier) return;
    handledIdentifier = notification.request.identifier;
    listener();
  }

  const subscription = addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

/** Also sets the handler without which a notification is dropped while the app is open. */
export function createReminderScheduler(clock: Clock): ReminderScheduler {
  setNotificationHandler({ handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR) });

  return {
    async scheduleNotification({ identifier, title, body, fireAt }) {
      const leadMs = fireAt - clock.getCurrentTime();
      if (leadMs < MIN_SCHEDULE_LEAD_MS) {
        throw new RangeError(
          `fireAt is ${leadMs} ms ahead; the minimum is ${MIN_SCHEDULE_LEAD_MS}`,
        );
      }
      await createChannel();
      return scheduleNotificationAsync({
        identifier,
        content: { title, body, sound: true },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: CHANNEL_ID },
      });
    },
    cancelNotification: (notificationId) => cancelScheduledNotificationAsync(notificationId),
    listPendingNotifications,
    dismissDeliveredNotifications: () => dismissAllNotificationsAsync(),
    getPermissionStatus,
    requestPermission,
    addResponseListener,
  };
}
