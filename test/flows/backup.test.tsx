import { act, screen } from '@testing-library/react-native';

import { readSettings } from '../../src/database/settings';
import { getPhotoFile } from '../../src/domain/photoFiles';
import { DAY_MS } from '../../src/domain/time';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import { flushUpdates, pressControl, queryControl, renderApp } from '../support';
import { addPhoto, addRecord } from '../support/recordBuilders';

async function createDeviceWithPhoto(): Promise<FakeDependencies> {
  const device = await createFakeDependencies();
  await addRecord(device, { photos: [await addPhoto(device)] });
  return device;
}

async function openBackupScreen(): Promise<FakeDependencies> {
  return renderApp({ dependencies: await createDeviceWithPhoto(), initialUrl: '/backup' });
}

describe('the backup screen', () => {
  it('warns that the file is unencrypted before the share sheet opens', async () => {
    const { shareSheet } = await openBackupScreen();

    await pressControl('バックアップを作る');

    expect(screen.getByText('ファイルは暗号化されません')).toBeOnTheScreen();
    expect(shareSheet.sharedFiles).toEqual([]);
  });

  it('shows the date once the user confirms that the file was saved', async () => {
    await openBackupScreen();
    await pressControl('バックアップを作る');
    await pressControl('保存先を選ぶ');

    await pressControl('保存できた');

    expect(screen.getByText('2027年1月10日 20:15')).toBeOnTheScreen();
  });

  it('does not count a file that the user did not save', async () => {
    const { database } = await openBackupScreen();
    await pressControl('バックアップを作る');
    await pressControl('保存先を選ぶ');

    await pressControl('保存していない');

    expect(await database.read(readSettings)).toMatchObject({ lastBackupAt: null });
  });

  it('says how many photos had no file', async () => {
    const { fileStore } = await openBackupScreen();
    await fileStore.deleteFile(getPhotoFile('id-1', 'full'));

    await pressControl('バックアップを作る');

    expect(screen.getByText('見つからない写真が1枚あります')).toBeOnTheScreen();
  });

  it('says how much more free space is needed', async () => {
    const dependencies = await createDeviceWithPhoto();
    dependencies.fileStore.availableBytes = 40_000_000;

    await renderApp({ dependencies, initialUrl: '/backup' });

    expect(screen.getByText(/あと60\.\dMBの空きが必要です/)).toBeOnTheScreen();
  });

  it('returns to the overview with no error when the backup is cancelled', async () => {
    const { fileStore } = await openBackupScreen();
    let resolveMd5: (md5: string) => void = () => undefined;
    jest
      .spyOn(fileStore, 'computeMd5')
      .mockReturnValueOnce(new Promise((resolve) => (resolveMd5 = resolve)));
    await pressControl('バックアップを作る');

    await pressControl('キャンセル');
    await act(async () => resolveMd5(''));
    await flushUpdates();

    expect(queryControl('バックアップを作る')).toBeOnTheScreen();
  });

  it('deletes an unshared file when the user leaves', async () => {
    const { fileStore } = await renderApp({ initialUrl: '/settings' });
    await pressControl('バックアップ');
    await pressControl('バックアップを作る');

    await pressControl('戻る');
    await pressControl('保存せずにやめる');

    expect(fileStore.files.size).toBe(0);
  });

  it.each([
    ['confirms the save', ['保存できた']],
    ['denies the save', ['保存していない']],
    ['leaves without an answer', ['戻る', '答えずに戻る']],
  ])('deletes the shared file on iOS when the user %s', async (_name, controlNames) => {
    const { fileStore } = await renderApp({ initialUrl: '/settings' });
    await pressControl('バックアップ');
    await pressControl('バックアップを作る');
    await pressControl('保存先を選ぶ');

    for (const name of controlNames) await pressControl(name);

    expect(fileStore.files.size).toBe(0);
  });

  it('keeps the shared file on Android after the user confirms the save', async () => {
    const { fileStore, shareSheet } = await openBackupScreen();
    shareSheet.platform = 'android';
    await pressControl('バックアップを作る');
    await pressControl('保存先を選ぶ');

    await pressControl('保存できた');

    expect(await fileStore.listFileNames('exports')).toHaveLength(1);
  });

  it('rebuilds a file that would expire soon after it is shared', async () => {
    const { clock, shareSheet } = await openBackupScreen();
    await pressControl('バックアップを作る');
    clock.advanceTime(DAY_MS);

    await pressControl('保存先を選ぶ');
    await pressControl('保存先を選ぶ');

    expect(shareSheet.sharedFiles).toMatchObject([
      { file: { name: 'teate-biyori-backup_2027-01-11.sqlite' } },
    ]);
  });
});

describe("Home's backup notice", () => {
  async function openHomeAfterOneWeek(): Promise<void> {
    const dependencies = await createDeviceWithPhoto();
    dependencies.clock.advanceTime(7 * DAY_MS);
    await renderApp({ dependencies });
  }

  it('leads to the backup screen', async () => {
    await openHomeAfterOneWeek();

    await pressControl('バックアップへ');

    expect(screen).toHavePathname('/backup');
  });

  it('disappears when it is dismissed', async () => {
    await openHomeAfterOneWeek();

    await pressControl('あとで');

    expect(queryControl('バックアップへ')).toBeNull();
  });
});
