import type { SqlExecutor } from '../device/sqlite';
import type { Settings, ThemePreference } from '../types/settings';

interface SettingsRow {
  is_onboarding_complete: number;
  partner_product_user: number;
  doctor_email: string | null;
  notifications_allowed: number;
  theme: ThemePreference;
  last_backup_at: number | null;
  backup_notice_dismissed_at: number | null;
}

export async function readSettings(sql: SqlExecutor): Promise<Settings> {
  const row = await sql.getFirst<SettingsRow>('SELECT * FROM settings');
  if (!row) throw new Error('Table settings has no row');
  return {
    isOnboardingComplete: row.is_onboarding_complete === 1,
    partnerProductUser: row.partner_product_user === 1,
    doctorEmail: row.doctor_email,
    notificationsAllowed: row.notifications_allowed === 1,
    theme: row.theme,
    lastBackupAt: row.last_backup_at,
    backupNoticeDismissedAt: row.backup_notice_dismissed_at,
  };
}

export async function updateSettings(sql: SqlExecutor, changes: Partial<Settings>): Promise<void> {
  const settings = { ...(await readSettings(sql)), ...changes };
  await sql.run(
    `UPDATE settings SET is_onboarding_complete = ?, partner_product_user = ?, doctor_email = ?,
       notifications_allowed = ?, theme = ?, last_backup_at = ?, backup_notice_dismissed_at = ?`,
    [
      Number(settings.isOnboardingComplete),
      Number(settings.partnerProductUser),
      settings.doctorEmail,
      Number(settings.notificationsAllowed),
      settings.theme,
      settings.lastBackupAt,
      settings.backupNoticeDismissedAt,
    ],
  );
}
