import type { ScreenState } from '../screenState';

const PARTNER_ON = 'UPDATE settings SET partner_product_user = 1;';
const PARTNER_OFF = 'UPDATE settings SET partner_product_user = 0;';

/** Dose 1, at 9:40 on the preview's today. */
function buildDoseSql(note: string): string {
  const givenAt = Date.parse('2027-01-10T09:40:00+09:00');
  return `${PARTNER_ON} INSERT INTO dose_logs VALUES (1, ${givenAt}, 540, '2027-01-10', '${note}');`;
}

const ONE_DOSE = buildDoseSql('左ひざと右ひじに使用');
const LONGEST_TEXT = `${buildDoseSql('お風呂のあとに使用。'.repeat(20))}
  INSERT INTO reminders (title, kind, due_date, due_minute_of_day, lead_minutes, repeat_interval)
  VALUES ('${'大学病院の皮膚科受診'.repeat(6)}', 'clinic', '2027-01-10', 1380, 0, 'daily');`;

const HOME_STATES: ScreenState[] = [
  { name: 'home', scenario: 'sample' },
  {
    name: 'home-scrolled',
    scenario: 'sample',
    steps: (app) => app.getControl('9:40の投与').scrollIntoViewIfNeeded(),
  },
  { name: 'home-partner-off', scenario: 'sample', sql: `${PARTNER_OFF} DELETE FROM dose_logs;` },
  { name: 'home-empty', scenario: 'onboarded', sql: PARTNER_OFF },
  { name: 'home-loading', scenario: 'onboarded', sql: PARTNER_ON, conditions: ['slowRead'] },
  { name: 'home-error', scenario: 'onboarded', sql: PARTNER_ON, conditions: ['readFailure'] },
  {
    name: 'home-dose-logged',
    scenario: 'onboarded',
    sql: PARTNER_ON,
    steps: (app) => app.pressControl('投与を記録'),
  },
  {
    name: 'home-dose-duplicate',
    scenario: 'onboarded',
    sql: PARTNER_ON,
    steps: async (app) => {
      await app.pressControl('投与を記録');
      await app.pressControl('投与を記録');
    },
  },
];

const STORED_DOSE = { scenario: 'onboarded', path: '/dose-form?id=1', sql: ONE_DOSE } as const;

const DOSE_FORM_STATES: ScreenState[] = [
  { ...STORED_DOSE, name: 'dose-form-edit' },
  { ...STORED_DOSE, name: 'dose-form-add', path: '/dose-form?date=2027-01-03' },
  { ...STORED_DOSE, name: 'dose-form-unknown', path: '/dose-form?id=2' },
  { ...STORED_DOSE, name: 'dose-form-loading', conditions: ['slowRead'] },
  { ...STORED_DOSE, name: 'dose-form-error', conditions: ['readFailure'] },
  { ...STORED_DOSE, name: 'dose-form-time', steps: (app) => app.pressControl('日時を変える') },
  { ...STORED_DOSE, name: 'dose-form-delete', steps: (app) => app.pressControl('削除') },
  {
    ...STORED_DOSE,
    name: 'dose-form-invalid',
    path: '/dose-form?date=2027-01-11',
    steps: async (app) => {
      await app.typeText('メモ', 'お風呂のあとに使用。'.repeat(21));
      await app.pressControl('保存');
    },
  },
];

const SAMPLE_MONTH = { scenario: 'sample', path: '/calendar' } as const;
const EMPTY_MONTH = { scenario: 'onboarded', path: '/calendar' } as const;

const CALENDAR_STATES: ScreenState[] = [
  { ...SAMPLE_MONTH, name: 'calendar' },
  { ...SAMPLE_MONTH, name: 'calendar-past-month', steps: (app) => app.pressControl('前の月') },
  { ...SAMPLE_MONTH, name: 'calendar-reminder-day', steps: (app) => app.pressControl('14日') },
  { ...EMPTY_MONTH, name: 'calendar-empty' },
  { ...EMPTY_MONTH, name: 'calendar-future-day', steps: (app) => app.pressControl('20日') },
  { ...EMPTY_MONTH, name: 'calendar-month-dialog', steps: (app) => app.pressControl('年月を選ぶ') },
  { ...EMPTY_MONTH, name: 'calendar-longest-text', sql: LONGEST_TEXT },
  { ...EMPTY_MONTH, name: 'calendar-loading', conditions: ['slowRead'] },
  { ...EMPTY_MONTH, name: 'calendar-error', conditions: ['readFailure'] },
];

export const states: ScreenState[] = [...HOME_STATES, ...DOSE_FORM_STATES, ...CALENDAR_STATES];
