import { Mutex } from 'async-mutex';
import { File } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';

import type { StoredFile } from '../../types/file';
import type { PdfRenderer } from '../pdfRenderer';
import { detectDiskFull } from './diskSpace';
import { deleteIfPresent, moveIntoStorage } from './storage';

const A4_POINTS = { width: 595, height: 842 };

// Android ignores the `margins` option and follows the CSS `@page` rule.
const USES_CSS_PAGE_MARGINS = Platform.OS === 'android';

// Concurrent print calls hang on Android.
const queue = new Mutex();

function buildPrintOptions(html: string, margin: number): FilePrintOptions {
  // Without textZoom, Android scales the text by the system font size.
  if (USES_CSS_PAGE_MARGINS) return { html, ...A4_POINTS, textZoom: 100 };
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  return { html, ...A4_POINTS, margins };
}

async function printToStorage(options: FilePrintOptions, destination: StoredFile): Promise<void> {
  const { uri } = await printToFileAsync(options);
  try {
    const output = new File(uri);
    if (output.size === 0) throw new Error('printToFileAsync wrote an empty file');
    await moveIntoStorage(output, destination);
  } finally {
    deleteIfPresent(new File(uri));
  }
}

export const pdfRenderer: PdfRenderer = {
  usesCssPageMargins: USES_CSS_PAGE_MARGINS,
  renderPdf: (html, { destination, marginPoints }) =>
    queue.runExclusive(() =>
      detectDiskFull(() => printToStorage(buildPrintOptions(html, marginPoints), destination)),
    ),
};
