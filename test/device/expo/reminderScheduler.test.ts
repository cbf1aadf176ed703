import { createReminderScheduler } from '../../../src/device/expo/reminderScheduler';
import * as Notifications from './expoNotificationsMock';

jest.mock('expo-notifications', () => jest.requireActual('./expoNotificationsMock'));

const NOW = 1_800_000_000_000;
const CLOCK = { getCurrentTime: () => NOW, getUtcOffsetMinutes: () => 540 };
const REQUEST = { identifier: '1:2', title: '受診', body: '1月10日 10:30', fireAt: NOW + 5000 };

beforeEach(() => {
  jest.resetAllMocks();
});

test('shows a notification that arrives while the app is open', async () => {
  createReminderScheduler(CLOCK);

  const [handler] = Notifications.setNotificationHandler.mock.calls[0];
  expect(await handler.handleNotification()).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

describe('scheduling', () => {
  test('schedules at fireAt under the given identifier', async () => {
    Notifications.scheduleNotificationAsync.mockResolvedValue('1:2');

    const notificationId = await createReminderScheduler(CLOCK).scheduleNotification(REQUEST);

    expect(notificationId).toBe('1:2');
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: '1:2',
      content: { title: '受診', body: '1月10日 10:30', sound: true },
      trigger: { type: 'date', date: NOW + 5000, channelId: 'reminders' },
    });
  });

  test('rejects a fireAt less than 5 seconds ahead', async () => {
    const scheduler = createReminderScheduler(CLOCK);

    await expect(
      scheduler.scheduleNotification({ ...REQUEST, fireAt: NOW + 4999 }),
    ).rejects.toThrow(RangeError);
  });

  test('cancels by id', async () => {
    await createReminderScheduler(CLOCK).cancelNotification('1:2');

    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('1:2');
  });

  test('lists pending notifications, with empty text for null', async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
      { identifier: '1:2', content: { title: '受診', body: null } },
    ]);

    expect(await createReminderScheduler(CLOCK).listPendingNotifications()).toEqual([
      { identifier: '1:2', title: '受診', body: '' },
    ]);
  });

  test('dismisses delivered notifications', async () => {
    await createReminderScheduler(CLOCK).dismissDeliveredNotifications();

    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });
});

describe('permission', () => {
  test.each([
    { status: 'granted', granted: true, canAskAgain: true },
    { status: 'undetermined', granted: false, canAskAgain: true },
    { status: 'denied', granted: false, canAskAgain: false },
  ])('reports $status', async (response) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await createReminderScheduler(CLOCK).getPermissionStatus()).toBe(response.status);
  });

  test('asks for alerts and sounds, and returns the answer', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });

    expect(await createReminderScheduler(CLOCK).requestPermission()).toBe('granted');
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });
});

describe('addResponseListener', () => {
  const listener = jest.fn();
  const subscription = { remove: jest.fn() };

  function createResponse(identifier: string) {
    return { notification: { request: { identifier } } };
  }

  function emitResponse(identifier: string): void {
    const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.calls[0];
    handleResponse(createResponse(identifier));
  }

  beforeEach(() => {
    Notifications.addNotificationResponseReceivedListener.mockReturnValue(subscription);
  });

  test('reports each tapped notification', () => {
    createReminderScheduler(CLOCK).addResponseListener(listener);

    emitResponse('1:2');
    emitResponse('3:4');

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('reports the tap that launched the app and clears it', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(createResponse('1:2'));

    createReminderScheduler(CLOCK).addResponseListener(listener);

    expect(listener).toHaveBeenCalledTimes(1);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test('ignores a replay of the launch tap', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(createResponse('1:2'));
    createReminderScheduler(CLOCK).addResponseListener(listener);

    emitResponse('1:2');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('removes the subscription', () => {
    const removeListener = createReminderScheduler(CLOCK).addResponseListener(listener);

    removeListener();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});
