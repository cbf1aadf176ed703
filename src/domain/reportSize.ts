import { COMPRESSION_VARIANTS, MAX_MAIL_BYTES, MEGABYTE } from '../constants/share';
import type { CareRecord } from '../types/record';
import type { Report, ReportPart } from '../types/report';
import type { Compression, ShareEstimate, ShareOptions, ShareTotals } from '../types/share';

const IMAGE_SIZE_FACTOR = 1.1;
const BASE_BYTES = 50_000;

// The displayed estimate counts neither the embedded Japanese font nor the text. A part must stay
// under the limit, so its plan reserves space for both.
const FONT_BYTES = 800_000;
const RECORD_TEXT_BYTES = 2000;
const NOTE_CHARACTER_BYTES = 8;

function estimatePdfBytes(imageBytes: number): number {
  return Math.round(IMAGE_SIZE_FACTOR * imageBytes) + BASE_BYTES;
}

function sumImageBytes(records: readonly CareRecord[], compression: Compression): number {
  return records
    .flatMap((record) => record.photos)
    .reduce((sum, photo) => sum + photo.bytes[COMPRESSION_VARIANTS[compression]], 0);
}

/** The size of a PDF that holds `records`: 1.1 × the image bytes + 50 KB. */
export function estimateRecordsBytes(
  records: readonly CareRecord[],
  compression: Compression,
): number {
  return estimatePdfBytes(sumImageBytes(records, compression));
}

export function estimateShare(totals: ShareTotals, options: ShareOptions): ShareEstimate {
  const { regularPhotos, sensitivePhotos, recordCount } = totals;
  const allowedGroups = options.includesSensitivePhotos
    ? [regularPhotos, sensitivePhotos]
    : [regularPhotos];
  const groups = options.includesPhotos ? allowedGroups : [];
  const variant = COMPRESSION_VARIANTS[options.compression];
  return {
    recordCount,
    photoCount: groups.reduce((sum, group) => sum + group.photoCount, 0),
    sensitivePhotoCount: sensitivePhotos.photoCount,
    bytes: estimatePdfBytes(groups.reduce((sum, group) => sum + group.bytes[variant], 0)),
  };
}

function computePlannedBytes(record: CareRecord, compression: Compression): number {
  const textBytes = RECORD_TEXT_BYTES + NOTE_CHARACTER_BYTES * record.note.length;
  return IMAGE_SIZE_FACTOR * sumImageBytes([record], compression) + textBytes;
}

/** Returns how many times larger than planned a PDF of `records` was, and at least 1. */
export function computeSizeCorrection(
  records: readonly CareRecord[],
  compression: Compression,
  renderedBytes: number,
): number {
  const plannedBytes = records.reduce(
    (sum, record) => sum + computePlannedBytes(record, compression),
    0,
  );
  return Math.max(1, renderedBytes / plannedBytes);
}

/**
 * Splits a report between records into parts of at most 10 MB, multiplying each record's size by
 * `sizeCorrection`. A record that alone exceeds the limit gets a part of its own.
 */
export function planParts({ records, options }: Report, sizeCorrection = 1): ReportPart[] {
  const groups: { records: CareRecord[]; bytes: number }[] = [];
  for (const record of records) {
    const bytes = sizeCorrection * computePlannedBytes(record, options.compression);
    const group = groups.at(-1);
    if (group && group.bytes + bytes <= MAX_MAIL_BYTES - FONT_BYTES) {
      group.records.push(record);
      group.bytes += bytes;
    } else {
      groups.push({ records: [record], bytes });
    }
  }
  return groups.map((group, index) => ({
    partNumber: index + 1,
    partCount: groups.length,
    records: group.records,
  }));
}

/** `4.6`. It rounds up, so that a size over the limit never reads as the limit itself. */
export function formatMegabytes(bytes: number): string {
  return (Math.ceil((bytes * 10) / MEGABYTE) / 10).toFixed(1);
}
