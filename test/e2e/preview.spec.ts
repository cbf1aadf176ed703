import { expect, type Page, test } from '@playwright/test';

import { getPrintServerUrl } from '../../dev/ports';
import { PREVIEW_PORT, PREVIEW_URL } from '../../dev/server/environment';
import { launchApp } from '../browser/app';

const PRINT_SERVER_URL = getPrintServerUrl(PREVIEW_PORT);

function countRecords(page: Page): Promise<number | undefined> {
  return page.evaluate(async () => {
    const row = await window.previewControls.dependencies.database.read((sql) =>
      sql.getFirst<{ total: number }>('SELECT count(*) AS total FROM records'),
    );
    return row?.total;
  });
}

test('the scenario parameter leaves the URL, so that a reload does not reset', async ({ page }) => {
  await launchApp(page, { scenario: 'onboarded', path: '/dressings' });

  await expect(page).toHaveURL('/dressings');
});

test('the preview keeps its data across a restart', async ({ page }) => {
  const app = await launchApp(page, { scenario: 'sample' });

  await app.restart();

  expect(await countRecords(page)).toBeGreaterThan(100);
});

test('the empty scenario discards the stored data', async ({ page }) => {
  const app = await launchApp(page, { scenario: 'sample' });

  await app.restart('/?scenario=empty');

  expect(await countRecords(page)).toBe(0);
});

test('the print server returns a PDF to the preview', async ({ request }) => {
  const response = await request.post(PRINT_SERVER_URL, {
    headers: { origin: PREVIEW_URL },
    data: '<p>記録</p>',
  });

  expect((await response.body()).subarray(0, 5).toString()).toBe('%PDF-');
});

test('the print server refuses a request without the origin of the preview', async ({
  request,
}) => {
  const response = await request.post(PRINT_SERVER_URL, { data: '<p>記録</p>' });

  expect(response.status()).toBe(403);
});
