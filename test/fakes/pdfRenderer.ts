import { Mutex } from 'async-mutex';

import type { FileStore } from '../../src/device/fileStore';
import type { PdfRenderer } from '../../src/device/pdfRenderer';

export interface FakePdfRenderer extends PdfRenderer {
  /** The HTML of each call, in order. */
  renderedHtml: string[];
  /** While set, every call rejects with it. */
  error: Error | null;
  /** Overrides the output size, which otherwise is 3/4 of the HTML's, as base64 images decode. */
  outputByteCount: number | null;
  /** Makes calls hang until the returned function is called. */
  pauseRendering: () => () => void;
}

export function createFakePdfRenderer(fileStore: FileStore): FakePdfRenderer {
  const queue = new Mutex();
  let resumed = Promise.resolve();

  const pdfRenderer: FakePdfRenderer = {
    renderedHtml: [],
    error: null,
    outputByteCount: null,
    pauseRendering: () => {
      let resumeRendering: () => void;
      resumed = new Promise((resolve) => {
        resumeRendering = resolve;
      });
      return () => resumeRendering();
    },

    usesCssPageMargins: false,
    renderPdf: (html, { destination }) =>
      queue.runExclusive(async () => {
        pdfRenderer.renderedHtml.push(html);
        await resumed;
        if (pdfRenderer.error) throw pdfRenderer.error;
        const byteCount = pdfRenderer.outputByteCount ?? Math.ceil(html.length * 0.75);
        await fileStore.writeBytes(destination, new Uint8Array(byteCount));
      }),
  };
  return pdfRenderer;
}
