import type { BodySite } from './bodySite';
import type { ZonedTime } from './time';

export type PhotoVariant = 'full' | 'standard' | 'strong';

/** An imported photo whose three variant files exist, before or after its record is saved. */
export interface PhotoInput {
  /** The relative name that the variant file names derive from. It is never reused. */
  fileName: string;
  /** Pixel size of the full variant. */
  width: number;
  height: number;
  bytes: Record<PhotoVariant, number>;
  /** The EXIF date, or null if the source had none. */
  exifTakenAt: ZonedTime | null;
  /** One of the record's sites, or null if the photo belongs to all of them. */
  bodySite: BodySite | null;
  isSensitive: boolean;
}

export interface Photo extends PhotoInput {
  id: number;
  recordId: number;
  /** `exifTakenAt` if there is one, else the record's time. */
  takenAt: ZonedTime;
}
