import { expect, test } from '@playwright/test';

import { launchApp } from '../browser/app';

test('a list that was scrolled down shows a new record after saving', async ({ page }) => {
  const app = await launchApp(page, { scenario: 'sample', path: '/records' });
  await app.getControl('1月10日 20:15').hover();
  await page.mouse.wheel(0, 1500);
  await expect(app.getControl('部位ごとの経過')).not.toBeInViewport();

  await app.pressControl('新しい記録');
  await app.pressControl('痛み3');
  await app.pressControl('保存');

  await expect(app.getControl('1月10日 20:30')).toBeInViewport();
});
