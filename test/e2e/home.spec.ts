import { expect, test } from '@playwright/test';

import { launchApp } from '../browser/app';
import { emulatePhone } from '../screens/display';

test('both daily actions are above the tab bar of a 320 × 568 pt phone', async ({ page }) => {
  await emulatePhone(page, {
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
  });

  const app = await launchApp(page, { scenario: 'sample' });

  await expect(app.getControl('新しい記録')).toBeInViewport({ ratio: 1 });
  await expect(app.getControl('投与を記録')).toBeInViewport({ ratio: 1 });
});
