import { expect, test } from '@playwright/test';

import { launchApp, type PreviewApp } from '../browser/app';
import { extractPdfText, listPdfImageSizes } from '../browser/pdf';
import { saveTexturedRecords } from '../browser/texturedPhoto';

const NOTES = Array.from({ length: 8 }, (_, index) => `手当ての記録その${index + 1}です`);
const PHOTOS_PER_RECORD = 3;
const SETUP_TIMEOUT_MS = 900_000;

/** Gives about 0.5 MB per stored photo, so that few imports exceed the mail limit. */
const GRAIN_PIXELS = 2;

interface PartPdf {
  bytes: number;
  text: string;
  imageCount: number;
}

async function sendAllParts(app: PreviewApp): Promise<PartPdf[]> {
  await app.pressControl('記録を共有');
  await app.pressControl('圧縮なし');
  await app.pressControl('メールで送る');
  const partCount = parseInt(await app.page.getByText(/^\d+通$/).innerText(), 10);

  const parts: PartPdf[] = [];
  for (let partNumber = 1; partNumber <= partCount; partNumber += 1) {
    const controlName = partNumber === 1 ? '分けて送る' : `${partNumber}通目を送る`;
    const { path, bytes } = await app.downloadFile(controlName);
    parts.push({
      bytes: bytes.length,
      text: extractPdfText(path),
      imageCount: listPdfImageSizes(path).length,
    });
  }
  return parts;
}

test.describe('a report over 10 MB that is sent in parts', () => {
  // One worker builds the parts once for all of these tests.
  test.describe.configure({ mode: 'serial' });

  let parts: PartPdf[];

  test.beforeAll(async ({ browser }) => {
    test.setTimeout(SETUP_TIMEOUT_MS);
    const page = await browser.newPage();
    const app = await launchApp(page, { scenario: 'onboarded' });
    await saveTexturedRecords(app, {
      notes: NOTES,
      photosPerRecord: PHOTOS_PER_RECORD,
      grainPixels: GRAIN_PIXELS,
    });
    parts = await sendAllParts(app);
    await page.close();
  });

  test('is over 10 MB in total', () => {
    expect(parts.reduce((sum, part) => sum + part.bytes, 0)).toBeGreaterThan(10_000_000);
  });

  test('has no part over 10 MB', () => {
    expect(Math.max(...parts.map((part) => part.bytes))).toBeLessThanOrEqual(10_000_000);
  });

  test('has every record once, in order', () => {
    const printedNotes = parts.flatMap((part) => part.text.match(/手当ての記録その\dです/g));

    expect(printedNotes).toEqual(NOTES);
  });

  test('has every photo', () => {
    const imageCount = parts.reduce((sum, part) => sum + part.imageCount, 0);

    expect(imageCount).toBe(NOTES.length * PHOTOS_PER_RECORD);
  });

  test('has the summary in the first part only', () => {
    expect(parts.filter((part) => part.text.includes('痛みの平均'))).toEqual([parts[0]]);
  });
});
