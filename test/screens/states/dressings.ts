import { pressControls, type ScreenState } from '../screenState';

const FOAM = 'フォーム材 10×10cm';
const LONGEST_NAME =
  'シリコーンゲル付きの非固着性ポリウレタンフォームドレッシング材（ひじ・ひざ専用）';
const LONGEST_SIZE = '17.5×17.5cm 屈曲部用 厚手型';

// Types 1 to 3 have a month of daily use, 4 and 5 are unused, and 6 is archived.
const STOCK_SQL = `
INSERT INTO dressing_types (name, size, unit, stock, low_stock_at, is_archived) VALUES
  ('フォーム材', '10×10cm', 'sheet', 6, 5, 0), ('ガーゼ', '7.5×10cm', 'sheet', 48, 10, 0),
  ('包帯', '5cm', 'roll', 22, 0, 0), ('ワセリン', '100g', 'tube', 1, 2, 0),
  ('チューブ包帯', '', 'roll', 0, 0, 0), ('メッシュシート', '5×7cm', 'sheet', 4, 0, 1);
INSERT INTO records
  WITH RECURSIVE days (id) AS (SELECT 1 UNION ALL SELECT id + 1 FROM days WHERE id < 30)
  SELECT id, unixepoch('2026-12-11', id || ' days') * 1000, 540, date('2026-12-11', id || ' days'),
    2, NULL, '[]', '', '', 0, 0 FROM days;
INSERT INTO record_sites SELECT id, 'left_knee', 0, local_date, recorded_at, pain_level FROM records;
INSERT INTO dressing_uses
  SELECT NULL, records.id, types.id, 4 - types.id, 0, 0, local_date
  FROM records, dressing_types AS types WHERE types.id <= 3;
INSERT INTO dressing_uses VALUES (NULL, 1, 6, 1, 0, 0, '2026-12-12');
INSERT INTO reminders (title, kind, due_date, due_minute_of_day, lead_minutes, repeat_interval)
  VALUES ('皮膚科の受診', 'clinic', '2027-01-14', 630, 1440, 'none');`;

const LONGEST_TEXT_SQL = `${STOCK_SQL}
UPDATE dressing_types SET name = '${LONGEST_NAME}', size = '${LONGEST_SIZE}', stock = 9999,
  low_stock_at = 9999, units_per_box = 9999 WHERE id IN (1, 6);`;

const LIST = { scenario: 'onboarded', path: '/dressings', sql: STOCK_SQL } as const;
const RECOUNT = { ...LIST, path: '/dressings?recount=1' };
const NEW_FORM = { ...LIST, path: '/dressing-form' };
const EDIT_FORM = { ...LIST, path: '/dressing-form?id=1' };

export const states: ScreenState[] = [
  { name: 'dressings', scenario: 'sample', path: '/dressings' },
  { name: 'dressings-empty', scenario: 'onboarded', path: '/dressings' },
  { ...LIST, name: 'dressings-loading', conditions: ['slowRead'] },
  { ...LIST, name: 'dressings-error', conditions: ['readFailure'] },
  { ...LIST, name: 'dressings-expanded', steps: pressControls(FOAM) },
  { ...LIST, name: 'dressings-box-added', steps: pressControls(FOAM, '1箱追加') },
  { ...LIST, name: 'dressings-archived', steps: pressControls('メッシュシート 5×7cm') },
  {
    ...LIST,
    name: 'dressings-all-archived',
    sql: `${STOCK_SQL} UPDATE dressing_types SET is_archived = 1;`,
  },
  { ...LIST, name: 'dressings-low-stock-notice', path: '/' },
  {
    ...LIST,
    name: 'dressings-restore-duplicate',
    sql: `${STOCK_SQL} UPDATE dressing_types SET name = '包帯', size = '5cm' WHERE id = 6;`,
    steps: pressControls('包帯 5cm (2)', 'また使う'),
  },
  {
    ...LIST,
    name: 'dressings-longest-text',
    sql: LONGEST_TEXT_SQL,
    steps: pressControls(`${LONGEST_NAME} ${LONGEST_SIZE}`),
  },
  { ...RECOUNT, name: 'dressings-recount' },
  { ...RECOUNT, name: 'dressings-recount-invalid', steps: pressControls('保存') },
  {
    ...RECOUNT,
    name: 'dressings-recount-disk-full',
    steps: async (app) => {
      await app.typeText('在庫', '12');
      await app.applyCondition('diskFull');
      await app.pressControl('保存');
    },
  },
  {
    ...LIST,
    name: 'dressings-recounted-after-shortage',
    path: '/',
    steps: async (app) => {
      await pressControls('新しい記録', '痛み3', FOAM)(app);
      await app.typeText('使った数', '9');
      await pressControls('保存', '数え直す')(app);
      await app.typeText('在庫', '40');
      await app.pressControl('保存');
      await app.waitForText('在庫を40枚にしました');
    },
  },
  { ...NEW_FORM, name: 'dressing-form-new' },
  { ...NEW_FORM, name: 'dressing-form-invalid', steps: pressControls('保存') },
  { ...NEW_FORM, name: 'dressing-form-discard', steps: pressControls('巻', '戻る') },
  {
    ...NEW_FORM,
    name: 'dressing-form-duplicate',
    steps: async (app) => {
      await app.typeText('名前', '包帯');
      await app.typeText('サイズ', '5cm');
      await app.typeText('在庫', '12');
      await app.pressControl('保存');
    },
  },
  { ...EDIT_FORM, name: 'dressing-form-edit' },
  { ...EDIT_FORM, name: 'dressing-form-loading', conditions: ['slowRead'] },
  { ...EDIT_FORM, name: 'dressing-form-error', conditions: ['readFailure'] },
  { ...EDIT_FORM, name: 'dressing-form-archive', steps: pressControls('削除') },
  {
    ...EDIT_FORM,
    name: 'dressing-form-delete',
    path: '/dressing-form?id=4',
    steps: pressControls('削除'),
  },
  { ...EDIT_FORM, name: 'dressing-form-not-found', path: '/dressing-form?id=99' },
];
