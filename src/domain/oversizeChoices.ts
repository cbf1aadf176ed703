import { MAX_PART_COUNT, MAX_SINGLE_FILE_BYTES } from '../constants/share';
import type { ReportPart } from '../types/report';
import type { OversizeStep } from '../types/shareStep';
import { computeSizeCorrection, estimateRecordsBytes, planParts } from './reportSize';

/** The choices for a PDF over 10 MB. An unavailable choice is null or false. */
export interface OversizeChoices {
  /** The estimated size with Strong compression. */
  strongBytes: number | null;
  canOmitPhotos: boolean;
  parts: ReportPart[] | null;
  /** The number of parts that splitting would need, if that exceeds the limit. */
  refusedPartCount: number | null;
  canSendWhole: boolean;
}

export function listOversizeChoices({
  job,
  part,
  bytes,
  isRendered,
}: OversizeStep): OversizeChoices {
  const { report } = job;
  const { compression } = report.options;
  // A change of options starts again from part 1, which would repeat the parts already sent.
  const canRestart = part.partNumber === 1;
  const canOmitPhotos = canRestart && report.records.some((record) => record.photos.length > 0);
  const sizeCorrection = isRendered ? computeSizeCorrection(part.records, compression, bytes) : 1;
  const parts = canRestart && part.records.length > 1 ? planParts(report, sizeCorrection) : null;
  const isRefused = parts !== null && parts.length > MAX_PART_COUNT;
  return {
    strongBytes:
      canOmitPhotos && compression !== 'strong'
        ? estimateRecordsBytes(report.records, 'strong')
        : null,
    canOmitPhotos,
    parts: isRefused ? null : parts,
    refusedPartCount: isRefused ? parts.length : null,
    canSendWhole: estimateRecordsBytes(part.records, compression) <= MAX_SINGLE_FILE_BYTES,
  };
}
