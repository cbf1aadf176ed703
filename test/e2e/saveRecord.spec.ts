import { expect, test } from '@playwright/test';

import { launchApp } from '../browser/app';
import { createTestPhoto } from '../browser/testPhoto';

test('a record saved with a real JPEG shows that photo at 2048 px after a reload', async ({
  page,
}) => {
  const app = await launchApp(page, { scenario: 'onboarded' });
  await app.pressControl('新しい記録');
  await app.pressControl('左手');
  await app.pressControl('痛み4');
  await app.chooseFiles('写真を選ぶ', [createTestPhoto(0, 2400, 1200)]);
  await app.pressControl('保存');
  await app.waitForText('記録を保存しました');

  await app.restart('/records');
  await app.pressControl('1月10日 20:30');
  await app.pressControl('写真1');

  await expect(page.locator('img').last()).toHaveJSProperty('naturalWidth', 2048);
  await expect(page.locator('img').last()).toHaveJSProperty('naturalHeight', 1024);
});
