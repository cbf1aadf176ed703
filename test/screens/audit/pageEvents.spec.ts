import { expect, test } from '@playwright/test';

import { PREVIEW_URL } from '../../../dev/server/environment';
import { launchApp } from '../../browser/app';
import { isAllowedRequest, watchPageEvents } from './pageEvents';

test('watchPageEvents reports a console error', async ({ page }) => {
  const violations = watchPageEvents(page);

  await page.setContent('<script>console.error("Test message")</script>');

  await expect.poll(() => violations).toEqual(['Console error: Test message']);
});

test('watchPageEvents reports an uncaught exception', async ({ page }) => {
  const violations = watchPageEvents(page);

  await page.setContent('<script>throw new Error("Test message")</script>');

  await expect.poll(() => violations).toEqual(['Uncaught exception: Test message']);
});

test('watchPageEvents reports a request that is not for an asset', async ({ page }) => {
  const violations = watchPageEvents(page);
  await launchApp(page, { scenario: 'onboarded' });

  await page.evaluate(() => fetch('/analytics'));

  expect(violations).toEqual([`Request: GET ${PREVIEW_URL}/analytics`]);
});

test('isAllowedRequest refuses an asset on another host', () => {
  const request = {
    method: 'GET',
    url: 'https://fonts.invalid/assets/a.ttf',
    resourceType: 'font',
  };

  expect(isAllowedRequest(request)).toBe(false);
});
