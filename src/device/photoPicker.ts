import type { StoredFile } from '../types/file';

/** A temporary copy of a photo in any format, which may still hold GPS tags. */
export interface PickedPhoto {
  uri: string;
  /** EXIF `YYYY:MM:DD HH:MM:SS`, local and with no zone, or null if the photo has none. */
  exifDateTime: string | null;
}

export type PhotoPickResult =
  { status: 'picked'; photos: PickedPhoto[] } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  takePhoto: () => Promise<PhotoPickResult>;
  /** Returns at most `limit` photos. `limit` must be at least 1. */
  pickPhotos: (limit: number) => Promise<PhotoPickResult>;
  /** Returns, once, the photos of a pick during which Android killed the process. */
  getPendingPhotos: () => Promise<PickedPhoto[]>;
  /** Moves the picker's copy out of the cache. A move needs no free space. */
  movePhoto: (photo: PickedPhoto, destination: StoredFile) => Promise<void>;
}
