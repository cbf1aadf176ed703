import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { FakeDependencies } from '../fakes';
import { pressControl, renderApp } from '../support';
import { createUsedDevice, exportBackup, readUserData } from '../support/backups';

let backupBytes: Uint8Array;

beforeAll(async () => {
  backupBytes = await exportBackup(await createUsedDevice({ recordCount: 3 }));
});

/** Opens the restore screen from Settings, on a device with two records. */
async function openRestoreScreen(): Promise<FakeDependencies> {
  const dependencies = await createUsedDevice({ label: 'current' });
  dependencies.filePicker.selectedBytes = backupBytes;
  await renderApp({ dependencies });
  await pressControl('設定');
  await pressControl('バックアップ');
  await pressControl('バックアップから復元');
  return dependencies;
}

async function confirmRestore(): Promise<void> {
  await pressControl('復元する');
  await pressControl('置き換える');
}

it('restores from onboarding and opens Home with an empty back stack', async () => {
  const { filePicker } = await renderApp({ skipOnboarding: false });
  filePicker.selectedBytes = backupBytes;
  await pressControl('バックアップから復元');
  await pressControl('ファイルを選ぶ');

  await confirmRestore();

  expect(screen).toHavePathname('/');
  expect(router.canGoBack()).toBe(false);
});

it('restores from Settings and opens Home with the restored data', async () => {
  await openRestoreScreen();
  await pressControl('ファイルを選ぶ');

  await confirmRestore();

  expect(screen).toHavePathname('/');
  expect(screen.getByText(/皮膚科 original/)).toBeOnTheScreen();
});

it("shows the backup's counts beside the device's", async () => {
  await openRestoreScreen();

  await pressControl('ファイルを選ぶ');

  expect(screen.getByLabelText('記録、この端末は2件、バックアップは3件')).toBeOnTheScreen();
});

it('names the cause of a refusal', async () => {
  const { filePicker } = await openRestoreScreen();
  filePicker.selectedBytes = backupBytes.slice(0, -100);

  await pressControl('ファイルを選ぶ');

  expect(screen.getByText('ファイルが途中で切れています')).toBeOnTheScreen();
});

it.each([
  ['cancels the review', ['キャンセル']],
  ['leaves the review', ['戻る', '中止する']],
])('leaves nothing when the user %s', async (_name, controlNames) => {
  const device = await openRestoreScreen();
  const dataBefore = await readUserData(device);
  await pressControl('ファイルを選ぶ');

  for (const name of controlNames) await pressControl(name);

  expect(await readUserData(device)).toEqual(dataBefore);
});

it('cannot be left while the data is being replaced', async () => {
  const { fileStore } = await openRestoreScreen();
  await pressControl('ファイルを選ぶ');
  jest.spyOn(fileStore, 'deleteFile').mockReturnValue(new Promise(() => undefined));
  await confirmRestore();

  await pressControl('戻る');
  await pressControl('閉じる');

  expect(screen).toHavePathname('/restore');
});

it('says that the data is unchanged when the disk is full at the commit', async () => {
  const { sqliteDriver } = await openRestoreScreen();
  await pressControl('ファイルを選ぶ');
  sqliteDriver.isDiskFull = true;

  await confirmRestore();

  expect(screen.getByText('端末の空き容量が足りません')).toBeOnTheScreen();
  expect(screen.getByText('この端末のデータは変わっていません。')).toBeOnTheScreen();
});
