import { screen } from '@testing-library/react-native';

import { createFakeDependencies } from '../fakes';
import { pressControl, renderApp } from '../support';
import { createUsedDevice, exportBackup, readUserData, restoreFromBytes } from '../support/backups';

test('a complete backup is saved by control names alone', async () => {
  const device = await renderApp({ dependencies: await createUsedDevice() });

  await pressControl('設定');
  await pressControl('バックアップ');
  await pressControl('バックアップを作る');
  await pressControl('保存先を選ぶ');
  await pressControl('保存できた');

  expect(screen.getByText('バックアップが完了しました')).toBeVisible();
  const newDevice = await createFakeDependencies();
  await restoreFromBytes(newDevice, device.shareSheet.sharedFiles[0].bytes);
  expect(await readUserData(newDevice)).toEqual(await readUserData(device));
});

test('a backup is restored on a new device by control names alone', async () => {
  const oldDevice = await createUsedDevice();
  const dependencies = await createFakeDependencies();
  dependencies.filePicker.selectedBytes = await exportBackup(oldDevice);
  await renderApp({ dependencies, skipOnboarding: false });

  await pressControl('バックアップから復元');
  await pressControl('ファイルを選ぶ');
  await pressControl('復元する');
  await pressControl('置き換える');

  expect(screen.getByText('バックアップから復元しました')).toBeVisible();
  expect(await readUserData(dependencies)).toEqual(await readUserData(oldDevice));
});
