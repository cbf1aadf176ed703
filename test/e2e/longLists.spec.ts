import { expect, test, type Page } from '@playwright/test';

import { launchApp } from '../browser/app';
import { waitUntilStable } from '../browser/stability';

const ITEM_LABEL_PATTERN = /\d+月\d+日/;

/** Five pages of 30. */
const MIN_SEEN_ITEM_COUNT = 150;
const MAX_MOUNTED_ITEM_COUNT = 50;
const MAX_SCROLL_COUNT = 40;
const SCROLL_STEP = 900;

/** Scrolls until `MIN_SEEN_ITEM_COUNT` items have been mounted, or `MAX_SCROLL_COUNT` times. */
async function scrollList(page: Page): Promise<{ seenCount: number; peakMountedCount: number }> {
  const seenLabels = new Set<string | null>();
  let peakMountedCount = 0;
  await page.mouse.move(195, 400);
  for (let step = 0; step < MAX_SCROLL_COUNT && seenLabels.size < MIN_SEEN_ITEM_COUNT; step += 1) {
    await page.mouse.wheel(0, SCROLL_STEP);
    await waitUntilStable(page);
    const labels = await page
      .getByLabel(ITEM_LABEL_PATTERN)
      .evaluateAll((items) => items.map((item) => item.ariaLabel));
    labels.forEach((label) => seenLabels.add(label));
    peakMountedCount = Math.max(peakMountedCount, labels.length);
  }
  return { seenCount: seenLabels.size, peakMountedCount };
}

for (const { name, path } of [
  { name: 'the list of 20,000 records', path: '/records' },
  { name: 'the history of a site with over 3,000 photos', path: '/sites/left_knee' },
]) {
  test(`${name} stays virtualised through five pages`, async ({ page }) => {
    await launchApp(page, { scenario: 'large', path });

    const { seenCount, peakMountedCount } = await scrollList(page);

    expect(seenCount).toBeGreaterThanOrEqual(MIN_SEEN_ITEM_COUNT);
    expect(peakMountedCount).toBeLessThanOrEqual(MAX_MOUNTED_ITEM_COUNT);
  });
}
