import { MEGABYTE } from '../constants/share';
import { formatInteger } from './labels';

const GIGABYTE = 1000 * MEGABYTE;

/** Covers the rounding of each photo file to whole pages or blocks. */
const OVERHEAD_FACTOR = 1.05;

/** Writes start to fail before the reported free space reaches 0. */
const FREE_SPACE_MARGIN_BYTES = 100 * MEGABYTE;

/** Returns how much more free space a write of `bytes` needs, or 0 if it fits. */
export function computeSpaceShortfall(bytes: number, availableBytes: number): number {
  return Math.max(0, Math.ceil(bytes * OVERHEAD_FACTOR) + FREE_SPACE_MARGIN_BYTES - availableBytes);
}

/** Returns a size in decimal units, as the system's storage settings show it. At least 0.1 MB. */
export function splitStorageSize(bytes: number): { value: string; unit: string } {
  const isGigabytes = Math.round(bytes / MEGABYTE) >= 1000;
  const size = Math.max(0.1, bytes / (isGigabytes ? GIGABYTE : MEGABYTE));
  return {
    value: size < 100 ? size.toFixed(1) : formatInteger(Math.round(size)),
    unit: isGigabytes ? 'GB' : 'MB',
  };
}

/** `1.2GB` */
export function formatStorageSize(bytes: number): string {
  const { value, unit } = splitStorageSize(bytes);
  return value + unit;
}
