import type { FileStore } from '../../src/device/fileStore';
import type { PdfRenderer } from '../../src/device/pdfRenderer';
import { getPrintServerUrl } from '../ports';

export function createPrintServerRenderer(fileStore: FileStore): PdfRenderer {
  const printUrl = getPrintServerUrl(Number(window.location.port));
  return {
    usesCssPageMargins: true,
    renderPdf: async (html, { destination }) => {
      const response = await fetch(printUrl, { method: 'POST', body: html });
      if (!response.ok) {
        throw new Error(`Print server returned ${response.status}: ${await response.text()}`);
      }
      await fileStore.writeBytes(destination, new Uint8Array(await response.arrayBuffer()));
    },
  };
}
