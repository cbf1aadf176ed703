import { expect, test, type Page } from '@playwright/test';

import { launchApp } from '../browser/app';

/** Returns the MD5 of each photo file, by name. */
function readPhotoChecksums(page: Page): Promise<Record<string, string>> {
  return page.evaluate(async () => {
    const { fileStore } = window.previewControls.dependencies;
    const checksums: Record<string, string> = {};
    for (const name of await fileStore.listFileNames('photos')) {
      checksums[name] = await fileStore.computeMd5({ directory: 'photos', name });
    }
    return checksums;
  });
}

test('a backup moves every photo to a new device through onboarding', async ({ page }) => {
  const oldDevice = await launchApp(page, { scenario: 'sample', path: '/backup' });
  const expectedChecksums = await readPhotoChecksums(page);
  await oldDevice.pressControl('バックアップを作る');
  const { bytes } = await oldDevice.downloadFile('保存先を選ぶ');
  await oldDevice.pressControl('保存できた');
  const newDevice = await launchApp(page, { scenario: 'empty' });

  await newDevice.pressControl('バックアップから復元');
  await newDevice.chooseFiles('ファイルを選ぶ', [bytes]);
  await newDevice.pressControl('復元する');
  await newDevice.pressControl('置き換える');

  await expect(newDevice.getControl('新しい記録')).toBeVisible();
  expect(Object.keys(expectedChecksums).length).toBeGreaterThan(0);
  expect(await readPhotoChecksums(page)).toEqual(expectedChecksums);
});
