import type { PhotoVariant } from '../types/photo';
import type { Compression } from '../types/share';

export const MAX_SHARE_DAYS = 366;

/** Decimal, which is the stricter reading of a mail server's limit. */
export const MEGABYTE = 1_000_000;

/** Above this, the app suggests a smaller PDF or parts. */
export const MAX_MAIL_BYTES = 10 * MEGABYTE;

/** The print module holds the whole document in memory, so a larger one must be split. */
export const MAX_SINGLE_FILE_BYTES = 30 * MEGABYTE;

export const MAX_PART_COUNT = 20;

export const COMPRESSIONS: readonly Compression[] = ['off', 'standard', 'strong'];

export const COMPRESSION_VARIANTS: Record<Compression, PhotoVariant> = {
  off: 'full',
  standard: 'standard',
  strong: 'strong',
};
