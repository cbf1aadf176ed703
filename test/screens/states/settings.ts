import type { ScreenState } from '../screenState';

const FILLED_SETTINGS = `UPDATE settings SET partner_product_user = 1,
  doctor_email = 'hifuka@hospital.example.jp', last_backup_at = ${Date.parse('2027-01-03T12:00+09:00')}`;

const DOCTOR_EMAIL = { scenario: 'onboarded', path: '/doctor-email' } as const;
const LICENSES = { scenario: 'onboarded', path: '/licenses' } as const;
const DELETE_ALL = { scenario: 'onboarded', path: '/delete-all' } as const;

export const states: ScreenState[] = [
  { name: 'settings-default', scenario: 'onboarded', path: '/settings' },
  { name: 'settings-filled', scenario: 'onboarded', path: '/settings', sql: FILLED_SETTINGS },
  { name: 'doctor-email-empty', ...DOCTOR_EMAIL },
  {
    name: 'doctor-email-invalid',
    ...DOCTOR_EMAIL,
    steps: async (app) => {
      await app.typeText('医師のメールアドレス', 'hifuka@hospital');
      await app.pressControl('保存');
    },
  },
  { name: 'about-app', scenario: 'onboarded', path: '/about' },
  { name: 'licenses-list', ...LICENSES },
  { name: 'licenses-text', ...LICENSES, steps: (app) => app.pressControl('MITライセンス') },
  { name: 'delete-all-initial', ...DELETE_ALL },
  { name: 'delete-all-mismatch', ...DELETE_ALL, steps: (app) => app.pressControl('削除する') },
  {
    name: 'delete-all-busy',
    ...DELETE_ALL,
    steps: async (app) => {
      await app.typeText('確認のことば', '削除');
      await app.applyCondition('slowWrite');
      await app.pressControl('削除する');
    },
  },
  {
    name: 'delete-all-done',
    ...DELETE_ALL,
    steps: async (app) => {
      await app.typeText('確認のことば', '削除');
      await app.pressControl('削除する');
      await app.waitForText('てあて日和へようこそ');
    },
  },
];
