import { createReminderScheduler } from '../../../src/device/expo/reminderScheduler';
import * as Notifications from './expoNotificationsMock';

jest.mock('expo-notifications', () => jest.requireActual('./expoNotificationsMock'));

const NOW = 1_800_000_000_000;
const CLOCK = { getCurrentTime: () => NOW, getUtcOffsetMinutes: () => 540 };
const REQUEST = { identifier: '1:2', title: '受診', body: '1月10日 10:30', fireAt: NOW + 5000 };

beforeEach(() => {
  jest.resetAllMocks();
});

test.each([
  [
    'before the first prompt',
    { status: 'denied', granted: false, canAskAgain: true },
    'undetermined',
  ],
  ['after a final refusal', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ['when switched off', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  ['when allowed', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
])('maps the permission %s', async (_situation, response, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createReminderScheduler(CLOCK).getPermissionStatus()).toBe(expectedStatus);
});

test('reports denied when the user has blocked only the channel', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
  Notifications.getNotificationChannelAsync.mockResolvedValue({
    importance: Notifications.AndroidImportance.NONE,
  });

  expect(await createReminderScheduler(CLOCK).getPermissionStatus()).toBe('denied');
});

test('creates the channel before it prompts', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });

  await createReminderScheduler(CLOCK).requestPermission();

  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test('creates a high-importance channel with a Japanese name when it schedules', async () => {
  await createReminderScheduler(CLOCK).scheduleNotification(REQUEST);

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('reminders', {
    name: '予定と通知',
    importance: Notifications.AndroidImportance.HIGH,
  });
});
