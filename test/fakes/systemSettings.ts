import type { SystemSettings } from '../../src/device/systemSettings';
import { runAsync } from './runAsync';

export interface FakeSystemSettings extends SystemSettings {
  /** The settings pages that were opened, in order. */
  openedPages: ('app' | 'exactAlarm')[];
  /** Adds the exact-alarm page, as on Android 12 and later. */
  enableExactAlarmSettings: () => void;
}

export function createFakeSystemSettings(): FakeSystemSettings {
  const openPage = (page: 'app' | 'exactAlarm'): Promise<void> =>
    runAsync(() => {
      systemSettings.openedPages.push(page);
    });

  const systemSettings: FakeSystemSettings = {
    openedPages: [],
    enableExactAlarmSettings: () => {
      systemSettings.openExactAlarmSettings = () => openPage('exactAlarm');
    },
    openAppSettings: () => openPage('app'),
    openExactAlarmSettings: null,
  };
  return systemSettings;
}
