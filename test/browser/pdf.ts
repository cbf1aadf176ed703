import { execFileSync } from 'node:child_process';

/** Returns the text with no white space, so that line wrapping does not affect a match. */
export function extractPdfText(path: string): string {
  // Page numbers are in the bottom margin, and would interrupt text that spans two pages.
  const contentArea = ['-x', '0', '-y', '0', '-W', '595', '-H', '804'];
  const text = execFileSync('pdftotext', ['-raw', ...contentArea, path, '-'], { encoding: 'utf8' });
  return removeWhiteSpace(text);
}

export function removeWhiteSpace(text: string): string {
  return text.replace(/\s/g, '');
}

/** Returns the pixel size of each image, such as `1024x768`. */
export function listPdfImageSizes(path: string): string[] {
  const table = execFileSync('pdfimages', ['-list', path], { encoding: 'utf8' });
  return [...table.matchAll(/ image +(\d+) +(\d+)/g)].map(
    ([, width, height]) => `${width}x${height}`,
  );
}
