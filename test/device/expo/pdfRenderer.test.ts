import { printToFileAsync } from 'expo-print';

import { pdfRenderer } from '../../../src/device/expo/pdfRenderer';
import { addFile, CACHE_URI, listFileUris, resetFileSystem } from './expoFileSystemMock';

jest.mock('expo-file-system', () => jest.requireActual('./expoFileSystemMock'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const printToFile = printToFileAsync as jest.Mock;

const OUTPUT_URI = `${CACHE_URI}Print/output.pdf`;
const OPTIONS = { destination: { directory: 'exports', name: 'a.pdf' }, marginPoints: 36 } as const;

beforeEach(() => {
  resetFileSystem();
  printToFile.mockReset().mockImplementation(async () => {
    addFile(OUTPUT_URI);
    return { uri: OUTPUT_URI };
  });
});

test('prints on A4 with native margins instead of CSS ones', async () => {
  await pdfRenderer.renderPdf('<p></p>', OPTIONS);

  expect(pdfRenderer.usesCssPageMargins).toBe(false);
  expect(printToFile).toHaveBeenCalledWith({
    html: '<p></p>',
    width: 595,
    height: 842,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
  });
});

test('moves the output to the destination', async () => {
  await pdfRenderer.renderPdf('<p></p>', OPTIONS);

  expect(listFileUris()).toEqual([`${CACHE_URI}exports/a.pdf`]);
});

test('rejects an empty output and deletes it', async () => {
  addFile(OUTPUT_URI, []);
  printToFile.mockResolvedValueOnce({ uri: OUTPUT_URI });

  await expect(pdfRenderer.renderPdf('<p></p>', OPTIONS)).rejects.toThrow('empty file');
  expect(listFileUris()).toEqual([]);
});

test('prints again after a failure', async () => {
  printToFile.mockRejectedValueOnce(new Error('Cannot render'));

  const results = await Promise.allSettled([
    pdfRenderer.renderPdf('<p>1</p>', OPTIONS),
    pdfRenderer.renderPdf('<p>2</p>', OPTIONS),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
