export interface SystemSettings {
  /** Opens this app's page in the system settings. */
  openAppSettings: () => Promise<void>;
  /** Opens the exact-alarm permission. Null except on Android 12 and later. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}
