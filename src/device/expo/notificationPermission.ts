import { PermissionStatus as ExpoPermissionStatus } from 'expo';
import {
  AndroidImportance,
  getNotificationChannelAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  type NotificationPermissionsStatus,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { t } from '../../i18n';
import type { PermissionStatus } from '../reminderScheduler';

export const CHANNEL_ID = 'reminders';

/** Does nothing if the channel exists: Android keeps the user's own settings for it. */
export async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: t('reminders.title'),
    importance: AndroidImportance.HIGH,
  });
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === AndroidImportance.NONE;
}

// Android 13 and later report `status: 'denied'` both before the first prompt and when
// notifications are switched off while the permission is held (`granted: true`).
async function toPermissionStatus({
  status,
  granted,
  canAskAgain,
}: NotificationPermissionsStatus): Promise<PermissionStatus> {
  if (!granted) return canAskAgain ? 'undetermined' : 'denied';
  return status === ExpoPermissionStatus.GRANTED && !(await isChannelBlocked())
    ? 'granted'
    : 'denied';
}

export async function getPermissionStatus(): Promise<PermissionStatus> {
  return toPermissionStatus(await getPermissionsAsync());
}

export async function requestPermission(): Promise<PermissionStatus> {
  await createChannel();
  return toPermissionStatus(
    await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
  );
}
