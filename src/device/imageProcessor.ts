import type { StoredFile } from '../types/file';

export interface JpegOptions {
  destination: StoredFile;
  maxLongEdge: number;
  /** 0 to 1. */
  quality: number;
}

export interface EncodedImage {
  width: number;
  height: number;
  bytes: number;
}

export interface ImageProcessor {
  /**
   * Writes the image at `sourceUri` as a JPEG that is upright, has no metadata and is never
   * enlarged. Rejects with `DiskFullError` for lack of space, and with another error if the
   * source is not an image. After a rejection `destination` does not exist.
   */
  encodeJpeg: (sourceUri: string, options: JpegOptions) => Promise<EncodedImage>;
}
