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

test('prints on A4 at a fixed text zoom and leaves the margins to CSS', async () => {
  await pdfRenderer.renderPdf('<p></p>', OPTIONS);

  expect(pdfRenderer.usesCssPageMargins).toBe(true);
  expect(printToFile).toHaveBeenCalledWith({
    html: '<p></p>',
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

test('starts a second print only after the first has finished', async () => {
  const filesAtStart: string[][] = [];
  printToFile.mockImplementation(async () => {
    filesAtStart.push(listFileUris());
    addFile(OUTPUT_URI);
    return { uri: OUTPUT_URI };
  });

  await Promise.all([
    pdfRenderer.renderPdf('<p>1</p>', OPTIONS),
    pdfRenderer.renderPdf('<p>2</p>', OPTIONS),
  ]);

  expect(filesAtStart).toEqual([[], [`${CACHE_URI}exports/a.pdf`]]);
});
