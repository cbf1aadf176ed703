import path from 'node:path';

import { type Page, test } from '@playwright/test';

import { waitUntilStable } from '../browser/stability';
import { emulateLargeText, expandViewport } from './display';
import { listScreenStates, openScreenState } from './screenState';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

async function setColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await waitUntilStable(page);
}

for (const state of listScreenStates()) {
  test(state.name, async ({ page }) => {
    const saveScreenshot = (variant: string, scale: 'device' | 'css'): Promise<Buffer> =>
      page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${state.name}.${variant}.png`),
        animations: 'disabled',
        scale,
      });

    await openScreenState(page, state);
    await saveScreenshot('light', 'device');

    await setColorScheme(page, 'dark');
    await saveScreenshot('dark', 'device');
    await setColorScheme(page, 'light');

    if (await expandViewport(page)) await saveScreenshot('full', 'css');

    await emulateLargeText(page);
    await expandViewport(page);
    await saveScreenshot('large-text', 'css');
  });
}
