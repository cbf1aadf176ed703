import type { PreviewApp } from '../../browser/app';
import { createTestPhoto } from '../../browser/testPhoto';
import { editDatabaseFile } from '../../support/editDatabaseFile';
import type { ScreenState } from '../screenState';

const SAMPLE = { scenario: 'sample', path: '/backup' } as const;
const NO_DATA = { scenario: 'onboarded', path: '/backup' } as const;

async function createBackup(app: PreviewApp): Promise<void> {
  await app.pressControl('バックアップを作る');
  await app.waitForText('ファイルができました');
}

async function saveBackup(app: PreviewApp): Promise<Buffer> {
  await createBackup(app);
  const { bytes } = await app.downloadFile('保存先を選ぶ');
  await app.pressControl('保存できた');
  return bytes;
}

async function pickFile(app: PreviewApp, bytes: Uint8Array, expectedText: string): Promise<void> {
  await app.restart('/restore');
  await app.chooseFiles('ファイルを選ぶ', [Buffer.from(bytes)]);
  await app.waitForText(expectedText);
}

async function reviewBackup(app: PreviewApp, statements = ''): Promise<void> {
  const bytes = await editDatabaseFile(await saveBackup(app), statements);
  await pickFile(app, bytes, 'バックアップを作った日時');
}

function createRefusalState(
  name: string,
  expectedText: string,
  damageFile: (bytes: Buffer) => Uint8Array | Promise<Uint8Array>,
): ScreenState {
  return {
    ...NO_DATA,
    name: `restore-refused-${name}`,
    steps: async (app) => pickFile(app, await damageFile(await saveBackup(app)), expectedText),
  };
}

const backupStates: ScreenState[] = [
  { ...SAMPLE, name: 'backup-overview' },
  { ...NO_DATA, name: 'backup-loading', conditions: ['slowRead'] },
  { ...NO_DATA, name: 'backup-error', conditions: ['readFailure'] },
  { ...NO_DATA, name: 'backup-no-space', conditions: ['diskFull'] },
  {
    ...SAMPLE,
    name: 'backup-creating',
    conditions: ['slowFileAccess'],
    steps: async (app) => {
      await app.pressControl('バックアップを作る');
      await app.waitForText(/写真 1 \//);
    },
  },
  { ...SAMPLE, name: 'backup-ready', steps: createBackup },
  {
    ...SAMPLE,
    name: 'backup-missing-photos',
    conditions: ['missingPhotoFiles'],
    steps: createBackup,
  },
  {
    ...NO_DATA,
    name: 'backup-leave',
    path: '/settings',
    steps: async (app) => {
      await app.pressControl('バックアップ');
      await createBackup(app);
      await app.pressControl('戻る');
    },
  },
  {
    ...SAMPLE,
    name: 'backup-shared',
    steps: async (app) => {
      await createBackup(app);
      await app.downloadFile('保存先を選ぶ');
      await app.waitForText('保存できましたか？');
    },
  },
  {
    ...NO_DATA,
    name: 'backup-not-saved',
    steps: async (app) => {
      await createBackup(app);
      await app.downloadFile('保存先を選ぶ');
      await app.pressControl('保存していない');
    },
  },
  { ...SAMPLE, name: 'backup-saved', steps: saveBackup },
  {
    name: 'backup-notice',
    scenario: 'sample',
    sql: 'UPDATE settings SET last_backup_at = NULL, backup_notice_dismissed_at = NULL',
    steps: (app) => app.getControl('バックアップへ').scrollIntoViewIfNeeded(),
  },
];

const restoreStates: ScreenState[] = [
  { name: 'restore-start', scenario: 'empty', path: '/restore' },
  {
    ...SAMPLE,
    name: 'restore-checking',
    steps: async (app) => {
      const bytes = await saveBackup(app);
      await app.restart('/restore');
      await app.applyCondition('slowFileAccess');
      await app.chooseFiles('ファイルを選ぶ', [bytes]);
      await app.waitForText(/写真 1 \//);
    },
  },
  { ...SAMPLE, name: 'restore-review', steps: (app) => reviewBackup(app) },
  {
    ...SAMPLE,
    name: 'restore-review-older-backup',
    steps: (app) =>
      reviewBackup(
        app,
        `UPDATE backup_info SET created_at = created_at - 7 * 86400000;
         DELETE FROM dose_logs WHERE id > 5`,
      ),
  },
  {
    ...NO_DATA,
    name: 'restore-confirm',
    steps: async (app) => {
      await reviewBackup(app);
      await app.pressControl('復元する');
    },
  },
  {
    ...NO_DATA,
    name: 'restore-replacing',
    steps: async (app) => {
      await reviewBackup(app);
      await app.applyCondition('slowWrite');
      await app.pressControl('復元する');
      await app.pressControl('置き換える');
    },
  },
  createRefusalState('empty', 'ファイルが空です', () => new Uint8Array()),
  createRefusalState('zip', '圧縮されたファイルです', () => Buffer.from('PK\x03\x04')),
  createRefusalState('photo', 'バックアップではありません', () => createTestPhoto(0)),
  createRefusalState('truncated', '途中で切れています', (bytes) => bytes.subarray(0, -100)),
  createRefusalState('corrupt', 'ファイルが壊れています', (bytes) => bytes.fill(0, 8192)),
  createRefusalState('other-app', 'ほかのアプリ', (bytes) =>
    editDatabaseFile(bytes, 'PRAGMA application_id = 1'),
  ),
  createRefusalState('newer', 'アプリの更新が必要です', (bytes) =>
    editDatabaseFile(bytes, 'PRAGMA user_version = 999'),
  ),
  createRefusalState('rows', '読み込めない記録があります', (bytes) =>
    editDatabaseFile(bytes, 'DELETE FROM settings'),
  ),
  createRefusalState('name', '写真の名前が正しくありません', (bytes) =>
    editDatabaseFile(bytes, "INSERT INTO photo_files VALUES ('../a', 1, '', x'00')"),
  ),
  {
    ...createRefusalState('checksum', '壊れている写真があります', (bytes) =>
      editDatabaseFile(bytes, "UPDATE photo_files SET md5 = '' WHERE rowid = 1"),
    ),
    ...SAMPLE,
  },
];

export const states: ScreenState[] = [...backupStates, ...restoreStates];
