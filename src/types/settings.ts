export type ThemePreference = 'system' | 'light' | 'dark';

export interface Settings {
  isOnboardingComplete: boolean;
  partnerProductUser: boolean;
  doctorEmail: string | null;
  /** The notification permission as the last reminder sync saw it. */
  notificationsAllowed: boolean;
  theme: ThemePreference;
  lastBackupAt: number | null;
  backupNoticeDismissedAt: number | null;
}
