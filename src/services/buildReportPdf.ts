import { Mutex } from 'async-mutex';

import { MEGABYTE } from '../constants/share';
import { DiskFullError } from '../domain/errors';
import { estimateRecordsBytes } from '../domain/reportSize';
import { t } from '../i18n';
import { renderReportHtml } from '../report/reportDocument';
import { PAGE_MARGIN_POINTS } from '../report/styles';
import type { StoredFile } from '../types/file';
import type { Report, ReportPart } from '../types/report';
import type { ShareProgress } from '../types/share';
import type { AppDependencies } from './dependencies';
import { findPhotoFile } from './reportPhotos';
import { runAbortable, throwIfAborted } from './runAbortable';
import { allocateTemporaryFile, discardFile, readFileSize } from './temporaryFiles';

export const BUILD_TIMEOUT_MS = 120_000;
const FREE_SPACE_MARGIN_BYTES = 20 * MEGABYTE;

export interface BuildControl {
  signal: AbortSignal;
  onProgress: (progress: ShareProgress) => void;
}

interface PdfContent {
  report: Report;
  part: ReportPart;
}

export interface ReportPdf {
  /** In `temporary`. The caller must deliver or discard it. */
  file: StoredFile;
  bytes: number;
  missingPhotoCount: number;
}

// A cancelled render runs on natively. The next build waits for it, so memory holds one part.
const buildQueue = new Mutex();

async function assertFreeSpace(
  { fileStore }: AppDependencies,
  { report, part }: PdfContent,
): Promise<void> {
  const requiredBytes =
    estimateRecordsBytes(part.records, report.options.compression) + FREE_SPACE_MARGIN_BYTES;
  const availableBytes = await fileStore.getAvailableBytes();
  if (availableBytes < requiredBytes) {
    throw new DiskFullError(`The PDF requires ${requiredBytes} bytes; ${availableBytes} are free`);
  }
}

async function buildHtml(
  dependencies: AppDependencies,
  { report, part }: PdfContent,
  { signal, onProgress }: BuildControl,
): Promise<{ html: string; missingPhotoCount: number }> {
  const { fileStore, pdfRenderer } = dependencies;
  const { usesCssPageMargins } = pdfRenderer;
  const photos = part.records.flatMap((record) => record.photos);
  const images = new Map<number, string>();
  for (const [readCount, photo] of photos.entries()) {
    throwIfAborted(signal);
    onProgress({ stage: 'photos', readCount, photoCount: photos.length });
    const file = await findPhotoFile(dependencies, photo, report.options.compression);
    if (file) images.set(photo.id, await fileStore.readBase64(file));
  }
  throwIfAborted(signal);
  onProgress({ stage: 'rendering' });
  return {
    html: renderReportHtml(t, { report, part, images, usesCssPageMargins }),
    missingPhotoCount: photos.length - images.size,
  };
}

async function writePdf(
  dependencies: AppDependencies,
  content: PdfContent,
  control: BuildControl,
): Promise<ReportPdf> {
  const { pdfRenderer } = dependencies;
  await assertFreeSpace(dependencies, content);
  const { html, missingPhotoCount } = await buildHtml(dependencies, content, control);
  const file = allocateTemporaryFile(dependencies, 'report.pdf');
  try {
    await pdfRenderer.renderPdf(html, { destination: file, marginPoints: PAGE_MARGIN_POINTS });
    const bytes = await readFileSize(dependencies, file);
    throwIfAborted(control.signal);
    return { file, bytes, missingPhotoCount };
  } catch (error) {
    await discardFile(dependencies, file);
    throw error;
  }
}

/**
 * Renders one part to a temporary file. A cancel or the timeout rejects at once. The native render
 * cannot be stopped, so its output is deleted when it arrives.
 */
export function buildReportPdf(
  dependencies: AppDependencies,
  content: PdfContent,
  { signal, onProgress }: BuildControl,
): Promise<ReportPdf> {
  return dependencies.keepAwake.runAwake(() =>
    runAbortable(signal, BUILD_TIMEOUT_MS, (taskSignal) =>
      buildQueue.runExclusive(() =>
        writePdf(dependencies, content, { signal: taskSignal, onProgress }),
      ),
    ),
  );
}
