import type { BodySite } from './bodySite';
import type { PhotoVariant } from './photo';
import type { Period } from './time';

export type Compression = 'off' | 'standard' | 'strong';

/** What goes into a report. */
export interface ShareOptions {
  period: Period;
  /** Null for all sites. */
  bodySite: BodySite | null;
  includesPhotos: boolean;
  includesSensitivePhotos: boolean;
  compression: Compression;
}

export type ShareChannel = 'mail' | 'shareSheet';

export interface ShareRequest {
  options: ShareOptions;
  channel: ShareChannel;
  recipient: string | null;
  /** True once the user has agreed to send a report that lacks some photo files. */
  allowsMissingPhotos?: boolean;
}

export interface ShareEstimate {
  recordCount: number;
  /** The photos that go into the PDF. */
  photoCount: number;
  /** The sensitive photos of the period, whether or not they go into the PDF. */
  sensitivePhotoCount: number;
  bytes: number;
}

export interface PhotoTotals {
  photoCount: number;
  bytes: Record<PhotoVariant, number>;
}

/** The sums of a period and site, from which the estimate for any photo option follows. */
export interface ShareTotals {
  recordCount: number;
  regularPhotos: PhotoTotals;
  sensitivePhotos: PhotoTotals;
}

export type ShareProgress =
  | { stage: 'loading' | 'rendering' | 'opening' }
  | { stage: 'photos'; readCount: number; photoCount: number };

/** Only iOS's mail composer reports `sent`, `saved` or `cancelled`. */
export type DeliveryStatus =
  'sent' | 'saved' | 'cancelled' | 'mailOpened' | 'sheetOpened' | 'sheetOpenedInsteadOfMail';
