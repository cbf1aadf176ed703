import type { StoredFile } from '../types/file';

export interface PdfRenderer {
  /** True if the page margins must come from the document's CSS `@page` rule. */
  usesCssPageMargins: boolean;
  /**
   * Prints `html` on A4 to `destination`. Calls run one at a time. The native call has no timeout
   * and cannot be cancelled. Rejects if the result is empty.
   */
  renderPdf: (
    html: string,
    options: { destination: StoredFile; marginPoints: number },
  ) => Promise<void>;
}
