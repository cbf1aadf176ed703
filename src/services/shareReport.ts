import { MAX_MAIL_BYTES } from '../constants/share';
import { estimateRecordsBytes } from '../domain/reportSize';
import { findPeriodError, getRecordsPeriod } from '../domain/sharePeriod';
import { countPeriodDays } from '../domain/time';
import type { ReportPart } from '../types/report';
import type { ShareRequest } from '../types/share';
import type { ShareJob, ShareStep } from '../types/shareStep';
import { buildReportPdf, type BuildControl } from './buildReportPdf';
import { deliverReport } from './deliverReport';
import type { AppDependencies } from './dependencies';
import { loadReport } from './loadReport';
import { listMissingPhotos } from './reportPhotos';
import { throwIfAborted } from './runAbortable';
import { discardFile } from './temporaryFiles';

export interface PartRequest {
  job: ShareJob;
  part: ReportPart;
  /** True if the user has agreed to send a file over 10 MB. */
  allowsOversize: boolean;
}

/** Renders one part and delivers it, unless its real size needs the user's decision first. */
export async function sharePart(
  dependencies: AppDependencies,
  { job, part, allowsOversize }: PartRequest,
  control: BuildControl,
): Promise<ShareStep> {
  const { report, request } = job;
  const pdf = await buildReportPdf(dependencies, { report, part }, control);
  const { file, bytes, missingPhotoCount } = pdf;
  if (bytes > MAX_MAIL_BYTES && !allowsOversize) {
    await discardFile(dependencies, file);
    return { kind: 'oversize', job, part, bytes, isRendered: true };
  }
  control.onProgress({ stage: 'opening' });
  const result = await deliverReport(dependencies, { request, part, file });
  return { kind: 'delivered', job, part, bytes, missingPhotoCount, ...result };
}

/**
 * Shares a period as one PDF, unless a photo file is missing or the size is over 10 MB. Returns
 * null if the period has no record.
 */
export async function shareReport(
  dependencies: AppDependencies,
  request: ShareRequest,
  control: BuildControl,
): Promise<ShareStep | null> {
  const { period, compression } = request.options;
  if (findPeriodError(period) !== null) {
    throw new RangeError(`A period of ${countPeriodDays(period)} days cannot be shared`);
  }
  const report = await loadReport(dependencies, request.options);
  if (!report) return null;

  const missingPhotos = request.allowsMissingPhotos
    ? []
    : await listMissingPhotos(dependencies, report);
  throwIfAborted(control.signal);
  if (missingPhotos.length > 0) {
    return {
      kind: 'missingPhotos',
      request,
      photoCount: missingPhotos.length,
      period: getRecordsPeriod(missingPhotos.map(({ record }) => record)),
    };
  }

  const part = { partNumber: 1, partCount: 1, records: report.records };
  const job = { request, report, parts: [part] };
  const bytes = estimateRecordsBytes(part.records, compression);
  if (bytes > MAX_MAIL_BYTES) return { kind: 'oversize', job, part, bytes, isRendered: false };
  return sharePart(dependencies, { job, part, allowsOversize: false }, control);
}
