import type { PreviewApp } from '../../browser/app';
import type { ScreenState } from '../screenState';

const NEW_FORM = { scenario: 'sample', path: '/record-form' } as const;
const EDIT_FORM = { scenario: 'sample', path: '/record-form?recordId=1' } as const;
const FIRST_FORM = { scenario: 'onboarded', path: '/record-form' } as const;

async function addPhotos(app: PreviewApp, photoCount: number): Promise<void> {
  await app.choosePhotos('写真を選ぶ', photoCount);
  await app.waitForText(`${photoCount} / 6枚`);
}

async function openViewer(app: PreviewApp): Promise<void> {
  await addPhotos(app, 2);
  await app.pressControl('写真1');
}

async function reopenDraft(app: PreviewApp): Promise<void> {
  await addPhotos(app, 2);
  await app.pressControl('戻る');
  await app.pressControl('下書きを残す');
  await app.pressControl('新しい記録');
}

async function leaveChangedForm(app: PreviewApp): Promise<void> {
  await app.pressControl('痛み0');
  await app.pressControl('戻る');
}

async function failImport(app: PreviewApp): Promise<void> {
  await app.choosePhotos('写真を選ぶ', 1);
  await app.waitForText('写真1枚を取り込めませんでした');
}

export const states: ScreenState[] = [
  { name: 'record-form-first', ...FIRST_FORM },
  { name: 'record-form-preselected', ...NEW_FORM },
  { name: 'record-form-loading', ...NEW_FORM, conditions: ['slowRead'] },
  { name: 'record-form-error', ...NEW_FORM, conditions: ['readFailure'] },
  { name: 'record-form-edit', ...EDIT_FORM },
  { name: 'record-form-unknown-id', scenario: 'onboarded', path: '/record-form?recordId=9' },
  {
    name: 'record-form-filled',
    ...NEW_FORM,
    steps: async (app) => {
      await app.pressControl('痛み3');
      await addPhotos(app, 2);
      await app.pressControl('前回と同じ数');
      await app.pressControl('フォーム材 10×10cm');
      await app.typeText('メモ', 'お風呂のあとに交換。\n水ぶくれを1つ処置した。');
    },
  },
  {
    name: 'record-form-symptoms',
    ...FIRST_FORM,
    steps: async (app) => {
      await app.pressControl('かゆみと皮膚の様子');
      await app.pressControl('かゆみ2');
      await app.pressControl('ふさがった');
    },
  },
  { name: 'record-form-time', ...FIRST_FORM, steps: (app) => app.pressControl('日時を変える') },
  {
    name: 'record-form-invalid',
    scenario: 'onboarded',
    path: '/record-form?date=2027-01-11',
    sql: "INSERT INTO dressing_types (name, size, unit, stock, low_stock_at, units_per_box) VALUES ('とても長い名前のシリコーン粘着剤つき非固着性フォームドレッシング材かかと用特大', '12.5×12.5cm 10枚入り大判', 'sheet', 9999, 0, 10)",
    steps: async (app) => {
      await app.pressControl(
        'とても長い名前のシリコーン粘着剤つき非固着性フォームドレッシング材かかと用特大 12.5×12.5cm 10枚入り大判',
      );
      await app.typeText('使った数', '1.5');
      await app.pressControl('保存');
    },
  },
  {
    name: 'record-form-six-photos',
    scenario: 'sample',
    path: '/record-form?bodySite=buttocks',
    steps: (app) => addPhotos(app, 6),
  },
  {
    name: 'record-form-importing',
    ...FIRST_FORM,
    conditions: ['slowPhotoImport'],
    steps: async (app) => {
      await app.choosePhotos('写真を選ぶ', 3);
      await app.waitForText('写真を取り込んでいます');
    },
  },
  {
    name: 'record-form-import-failed',
    ...FIRST_FORM,
    conditions: ['photoImportFailure'],
    steps: failImport,
  },
  {
    name: 'record-form-import-cancel',
    ...FIRST_FORM,
    conditions: ['photoImportFailure'],
    steps: async (app) => {
      await failImport(app);
      await app.pressControl('取り込みをやめる');
    },
  },
  {
    name: 'record-form-camera-denied',
    ...FIRST_FORM,
    conditions: ['cameraDenied'],
    steps: (app) => app.pressControl('カメラで撮る'),
  },
  {
    name: 'record-form-disk-full',
    ...NEW_FORM,
    steps: async (app) => {
      await app.applyCondition('diskFull');
      await app.pressControl('痛み3');
      await app.pressControl('保存');
    },
  },
  {
    name: 'record-form-shortage',
    ...NEW_FORM,
    steps: async (app) => {
      await app.pressControl('痛み3');
      await app.pressControl('フォーム材 10×10cm');
      await app.typeText('使った数', '50');
      await app.pressControl('保存');
    },
  },
  { name: 'record-form-leave', ...NEW_FORM, steps: leaveChangedForm },
  { name: 'record-form-edit-leave', ...EDIT_FORM, steps: leaveChangedForm },
  {
    name: 'record-form-edit-draft',
    ...EDIT_FORM,
    steps: async (app) => {
      await leaveChangedForm(app);
      await app.pressControl('下書きを残す');
      await app.restart(EDIT_FORM.path);
    },
  },
  { name: 'record-form-draft', ...NEW_FORM, steps: reopenDraft },
  {
    name: 'record-form-draft-discard',
    ...NEW_FORM,
    steps: async (app) => {
      await reopenDraft(app);
      await app.pressControl('破棄して新しく書く');
    },
  },
  {
    name: 'record-form-draft-unreadable',
    ...FIRST_FORM,
    sql: "INSERT INTO drafts VALUES (0, '{', 0)",
  },
  { name: 'record-form-sites', ...NEW_FORM, steps: (app) => app.pressControl('ほかの部位を選ぶ') },
  { name: 'record-form-photo', ...NEW_FORM, steps: openViewer },
  {
    name: 'record-form-photo-remove',
    ...NEW_FORM,
    steps: async (app) => {
      await openViewer(app);
      await app.pressControl('この写真を削除');
    },
  },
];
