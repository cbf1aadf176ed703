import { expect, test } from '@playwright/test';

import { launchApp } from '../browser/app';

test('shows onboarding after deleting all data, also after a restart', async ({ page }) => {
  const app = await launchApp(page, { scenario: 'sample', path: '/settings' });
  await app.pressControl('すべてのデータを削除');

  await app.typeText('確認のことば', '削除');
  await app.pressControl('削除する');
  await app.waitForText('てあて日和へようこそ');
  await app.restart('/records');

  await expect(app.getControl('次へ')).toBeVisible();
});
