import type { PreviewApp } from '../../browser/app';
import type { ScreenState } from '../screenState';

const SAMPLE = { scenario: 'sample', path: '/share' } as const;

/** The sample month has about 45 photos. Only their stored sizes change, not their files. */
function setPhotoBytes(standardBytes: number): string {
  return `UPDATE photos SET full_bytes = ${standardBytes * 4}, standard_bytes = ${standardBytes},
    strong_bytes = ${standardBytes / 4}`;
}

async function sendMail(app: PreviewApp, expectedText: string): Promise<void> {
  await app.pressControl('メールで送る');
  await app.waitForText(expectedText);
}

async function sendFirstPart(app: PreviewApp): Promise<void> {
  await app.pressControl('メールで送る');
  await app.downloadFile('分けて送る');
  await app.waitForText('2通目を送る');
}

async function sendWeek(app: PreviewApp): Promise<void> {
  await app.pressControl('7日間');
  await app.downloadFile('メールで送る');
  await app.waitForText('もう一度送る');
}

export const states: ScreenState[] = [
  { name: 'share', ...SAMPLE },
  { name: 'share-loading', ...SAMPLE, conditions: ['slowRead'] },
  { name: 'share-error', ...SAMPLE, conditions: ['readFailure'] },
  { name: 'share-empty', scenario: 'onboarded', path: '/share' },
  {
    name: 'share-empty-dialog',
    scenario: 'onboarded',
    path: '/share',
    steps: (app) => app.pressControl('メールで送る'),
  },
  { name: 'share-no-photos', ...SAMPLE, steps: (app) => app.pressControl('写真を含める') },
  { name: 'share-date-dialog', ...SAMPLE, steps: (app) => app.pressControl('開始日') },
  { name: 'share-site-dialog', ...SAMPLE, steps: (app) => app.pressControl('部位で絞る') },
  {
    name: 'share-site-filter',
    ...SAMPLE,
    steps: async (app) => {
      await app.pressControl('部位で絞る');
      await app.pressControl('胴体');
      await app.pressControl('背中');
    },
  },
  {
    name: 'share-invalid',
    ...SAMPLE,
    steps: async (app) => {
      await app.pressControl('終了日');
      await app.pressControl('前の月');
      await app.pressControl('決定');
      await app.typeText('医師のメールアドレス', 'doctor@');
      await app.pressControl('メールで送る');
    },
  },
  { name: 'share-large-estimate', ...SAMPLE, sql: setPhotoBytes(480_000) },
  {
    name: 'share-oversize',
    ...SAMPLE,
    sql: setPhotoBytes(480_000),
    steps: (app) => sendMail(app, '分けて送る'),
  },
  {
    name: 'share-too-many-parts',
    ...SAMPLE,
    sql: setPhotoBytes(4_400_000),
    steps: (app) => sendMail(app, '20通まで'),
  },
  {
    name: 'share-progress',
    ...SAMPLE,
    conditions: ['slowPrint'],
    steps: (app) => sendMail(app, 'ページを整えています'),
  },
  {
    name: 'share-render-failure',
    ...SAMPLE,
    conditions: ['printFailure'],
    steps: (app) => sendMail(app, 'PDFを作れませんでした'),
  },
  {
    name: 'share-missing-photos',
    ...SAMPLE,
    conditions: ['missingPhotoFiles'],
    steps: (app) => sendMail(app, 'その写真なしで送る'),
  },
  { name: 'share-delivered', ...SAMPLE, steps: sendWeek },
  {
    name: 'share-no-mail-account-missing-photos',
    ...SAMPLE,
    conditions: ['noMailAccount', 'missingPhotoFiles'],
    steps: async (app) => {
      await app.pressControl('メールで送る');
      await app.downloadFile('その写真なしで送る');
      await app.waitForText('もう一度送る');
    },
  },
  { name: 'share-parts', ...SAMPLE, sql: setPhotoBytes(480_000), steps: sendFirstPart },
  {
    name: 'share-parts-leave-dialog',
    ...SAMPLE,
    sql: setPhotoBytes(480_000),
    steps: async (app) => {
      await sendFirstPart(app);
      await app.pressControl('戻る');
    },
  },
];
