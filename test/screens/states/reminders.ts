import type { ScreenState } from '../screenState';

const INSERT = `INSERT INTO reminders
  (id, title, kind, due_date, due_minute_of_day, lead_minutes, repeat_interval) VALUES`;
const LONGEST_TITLE = '大学病院の皮膚科と形成外科を続けて受診する。'.repeat(3).slice(0, 60);

const REMINDERS = `${INSERT}
  (1, '皮膚科の受診', 'clinic', '2027-01-14', 630, 1440, 'none'),
  (2, '入浴と交換', 'dressing', '2026-12-01', 1140, 0, 'daily'),
  (3, '被覆材の注文', 'other', '2027-01-11', 540, 1440, 'none'),
  (4, '皮膚科の受診', 'clinic', '2026-12-17', 630, 1440, 'none'),
  (5, '歯科の受診', 'clinic', '2026-12-03', 900, 60, 'none');
  INSERT INTO reminder_notifications (reminder_id, due_date, notification_id, fire_at)
  VALUES (3, '2027-01-11', '3:${Date.parse('2027-01-10T09:00+09:00')}', ${Date.parse('2027-01-10T09:00+09:00')})`;
const LONGEST = `${INSERT}
  (1, '${LONGEST_TITLE}', 'clinic', '2028-12-28', 1380, 2880, 'weekly'),
  (2, '${LONGEST_TITLE}', 'clinic', '2026-12-28', 1380, 2880, 'none')`;
const PAST_ONLY = `WITH RECURSIVE weeks (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM weeks WHERE n < 25)
  INSERT INTO reminders (title, kind, due_date, due_minute_of_day, lead_minutes, repeat_interval)
  SELECT '皮膚科の受診', 'clinic', date('2027-01-10', (-7 * n) || ' days'), 630, 60, 'none' FROM weeks`;

const LIST = { scenario: 'onboarded', path: '/reminders' } as const;
const NEW_FORM = { scenario: 'onboarded', path: '/reminder-form' } as const;
const EDIT_FORM = { scenario: 'onboarded', path: '/reminder-form?id=2', sql: REMINDERS } as const;

export const states: ScreenState[] = [
  { name: 'reminders-empty', ...LIST },
  { name: 'reminders-list', ...LIST, sql: REMINDERS },
  { name: 'reminders-past-only', ...LIST, sql: PAST_ONLY },
  { name: 'reminders-longest-text', ...LIST, sql: LONGEST },
  { name: 'reminders-loading', ...LIST, conditions: ['slowRead'] },
  { name: 'reminders-error', ...LIST, conditions: ['readFailure'] },
  { name: 'reminders-denied', ...LIST, sql: REMINDERS, conditions: ['notificationsDenied'] },
  { name: 'reminders-undetermined', ...LIST, conditions: ['notificationsUndetermined'] },
  { name: 'reminders-failed', ...LIST, sql: REMINDERS, conditions: ['schedulingFailure'] },
  { name: 'reminders-exact-alarm', ...LIST, sql: REMINDERS, conditions: ['exactAlarmSettings'] },
  { name: 'reminder-form-new', ...NEW_FORM },
  { name: 'reminder-form-from-calendar', ...NEW_FORM, path: '/reminder-form?date=2027-04-12' },
  { name: 'reminder-form-denied', ...NEW_FORM, conditions: ['notificationsDenied'] },
  { name: 'reminder-form-invalid', ...NEW_FORM, steps: (app) => app.pressControl('保存') },
  { name: 'reminder-form-date', ...NEW_FORM, steps: (app) => app.pressControl('日時を変える') },
  { name: 'reminder-form-fallback', ...NEW_FORM, steps: (app) => app.pressControl('2日前') },
  {
    name: 'reminder-form-fallback-saved',
    ...NEW_FORM,
    steps: async (app) => {
      await app.pressControl('皮膚科の受診');
      await app.pressControl('2日前');
      await app.pressControl('保存');
    },
  },
  { name: 'reminder-form-edit', ...EDIT_FORM },
  { name: 'reminder-form-past', ...EDIT_FORM, path: '/reminder-form?id=4' },
  { name: 'reminder-form-delete', ...EDIT_FORM, steps: (app) => app.pressControl('削除') },
  { name: 'reminder-form-not-found', ...EDIT_FORM, path: '/reminder-form?id=99' },
];
