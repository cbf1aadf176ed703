import { Linking, Platform } from 'react-native';

import type { SystemSettings } from '../systemSettings';

const ANDROID_12_API_LEVEL = 31;

export function createSystemSettings(): SystemSettings {
  const hasExactAlarmSetting =
    Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;

  return {
    openAppSettings: () => Linking.openSettings(),
    openExactAlarmSettings: hasExactAlarmSetting
      ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : null,
  };
}
