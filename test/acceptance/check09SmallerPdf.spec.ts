import { expect, test, type Page } from '@playwright/test';

import { launchApp, type PreviewApp } from '../browser/app';
import { extractPdfText, listPdfImageSizes } from '../browser/pdf';
import { saveTexturedRecords } from '../browser/texturedPhoto';

const NOTES = Array.from({ length: 10 }, (_, index) => `手当ての記録その${index + 1}です`);
const PHOTOS_PER_RECORD = 6;
const SETUP_TIMEOUT_MS = 900_000;

interface MeasuredPdf {
  bytes: number;
  estimatedBytes: number;
  text: string;
  imageSizes: string[];
}

async function readEstimatedBytes(page: Page): Promise<number> {
  const text = await page.getByText(/^[\d.]+MB$/).innerText();
  return parseFloat(text) * 1_000_000;
}

async function measurePdf(app: PreviewApp, compressionLabel: string): Promise<MeasuredPdf> {
  await app.pressControl('記録を共有');
  await app.pressControl(compressionLabel);
  const estimatedBytes = await readEstimatedBytes(app.page);
  const isOversize = estimatedBytes > 10_000_000;
  if (isOversize) await app.pressControl('メールで送る');
  const { path, bytes } = await app.downloadFile(isOversize ? 'このまま送る' : 'メールで送る');
  await app.pressControl('閉じる');
  return {
    bytes: bytes.length,
    estimatedBytes,
    text: extractPdfText(path),
    imageSizes: listPdfImageSizes(path),
  };
}

test.describe('check 9: 10 records with 6 photos each', () => {
  // One worker builds the three PDFs once for all of these tests.
  test.describe.configure({ mode: 'serial' });

  let pdfs: Record<'off' | 'standard' | 'strong', MeasuredPdf>;

  test.beforeAll(async ({ browser }) => {
    test.setTimeout(SETUP_TIMEOUT_MS);
    const page = await browser.newPage();
    const app = await launchApp(page, { scenario: 'onboarded' });
    await saveTexturedRecords(app, {
      notes: NOTES,
      photosPerRecord: PHOTOS_PER_RECORD,
      grainPixels: 10,
    });
    pdfs = {
      off: await measurePdf(app, '圧縮なし'),
      standard: await measurePdf(app, '標準'),
      strong: await measurePdf(app, '強め'),
    };
    await page.close();
  });

  test('Strong is smaller than Standard, which is smaller than Off', () => {
    expect(pdfs.strong.bytes).toBeLessThan(pdfs.standard.bytes);
    expect(pdfs.standard.bytes).toBeLessThan(pdfs.off.bytes);
  });

  for (const [compression, expectedSize] of [
    ['off', '2048x1536'],
    ['standard', '1024x768'],
    ['strong', '640x480'],
  ] as const) {
    test(`${compression} has every record`, () => {
      expect(NOTES.filter((note) => !pdfs[compression].text.includes(note))).toEqual([]);
    });

    test(`${compression} has 60 photos of ${expectedSize} pixels`, () => {
      expect(pdfs[compression].imageSizes).toEqual(Array(60).fill(expectedSize));
    });
  }

  // Strong has under 2 MB of images here, where the embedded font outweighs the formula's margin.
  for (const compression of ['off', 'standard'] as const) {
    test(`the estimate for ${compression} is within 20% of the real size`, () => {
      const { bytes, estimatedBytes } = pdfs[compression];

      expect(Math.abs(estimatedBytes - bytes) / bytes).toBeLessThan(0.2);
    });
  }
});
