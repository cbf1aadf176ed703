import type { Page } from '@playwright/test';

import { ACTIVE_LAYER_SELECTOR } from '../browser/app';
import { waitUntilStable } from '../browser/stability';
import { scaleText } from './textScale';

interface Phone {
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
}

export const REGULAR_PHONE: Phone = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
};

const SMALL_PHONE: Phone = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
};

const MAX_EXPANDED_HEIGHT = 3000;

export async function emulatePhone(page: Page, { viewport, insets }: Phone): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
}

/** Switches the open state to a 320 pt screen with the largest supported text. */
export async function emulateLargeText(page: Page): Promise<void> {
  await emulatePhone(page, SMALL_PHONE);
  await waitUntilStable(page);
  await scaleText(page);
  // A list renders new rows once its rows have changed height.
  await scaleText(page);
}

/** Heightens the viewport to show all scrolling content. Returns false if nothing scrolls. */
export async function expandViewport(page: Page): Promise<boolean> {
  const { width, height, overflow } = await page
    .locator(ACTIVE_LAYER_SELECTOR)
    .evaluate((layer) => {
      const overflows = [...layer.querySelectorAll('div')]
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .filter((element) => !element.closest('[aria-hidden="true"]'))
        .map((element) => element.scrollHeight - element.clientHeight);
      return { width: innerWidth, height: innerHeight, overflow: Math.max(0, ...overflows) };
    });
  if (overflow === 0) return false;
  await page.setViewportSize({ width, height: Math.min(height + overflow, MAX_EXPANDED_HEIGHT) });
  await waitUntilStable(page);
  if ((await page.locator('[data-scaled]').count()) > 0) await scaleText(page);
  return true;
}
