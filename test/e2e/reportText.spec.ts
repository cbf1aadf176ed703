import { expect, test, type Page } from '@playwright/test';

import { launchApp, type LaunchOptions } from '../browser/app';
import { extractPdfText, removeWhiteSpace } from '../browser/pdf';

const MARKUP_NOTE = '<img src=x onerror=alert(1)> & "引用" {{count}}';
const LONGEST_NAME =
  'シリコーンゲル付きの非固着性ポリウレタンフォームドレッシング材（ひじ・ひざ専用）';

// 100 numbered lines of 10 characters, line breaks included, which run over more than one page.
const LONGEST_NOTE = Array.from(
  { length: 100 },
  (_, index) => `${String(index).padStart(3, '0')}行目の様子。\n`,
).join('');

async function printSampleWeek(page: Page, options: Partial<LaunchOptions>): Promise<string> {
  const app = await launchApp(page, { scenario: 'sample', path: '/share', ...options });
  await app.pressControl('7日間');
  const { path } = await app.downloadFile('メールで送る');
  return extractPdfText(path);
}

function setLatestNote(note: string): string {
  return `UPDATE records SET note = '${note}' WHERE id = (SELECT max(id) FROM records)`;
}

test('a note with markup prints as text', async ({ page }) => {
  const text = await printSampleWeek(page, { sql: setLatestNote(MARKUP_NOTE) });

  expect(text).toContain(removeWhiteSpace(MARKUP_NOTE));
});

test('a note of 1,000 characters with line breaks prints whole', async ({ page }) => {
  const text = await printSampleWeek(page, { sql: setLatestNote(LONGEST_NOTE) });

  expect(text).toContain(removeWhiteSpace(LONGEST_NOTE));
});

test('a dressing name of 40 characters prints whole in the summary', async ({ page }) => {
  const sql = `UPDATE dressing_types SET name = '${LONGEST_NAME}' WHERE id = 1`;

  const [summary] = (await printSampleWeek(page, { sql })).split('記録（日付順）');

  expect(summary).toContain(LONGEST_NAME);
});

test('a missing photo file prints a placeholder', async ({ page }) => {
  const app = await launchApp(page, {
    scenario: 'sample',
    path: '/share',
    conditions: ['missingPhotoFiles'],
  });
  await app.pressControl('メールで送る');

  const { path } = await app.downloadFile('その写真なしで送る');

  expect(extractPdfText(path)).toContain('写真のファイルが見つかりません');
});
