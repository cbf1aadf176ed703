export interface FakeImage {
  width: number;
  height: number;
  /** Distinguishes the bytes of one photo from another's. */
  seed: number;
}

const JPEG_START_MARKER = 0xffd8;
const JPEG_END_MARKER = 0xffd9;
const MIN_IMAGE_BYTES = 12;

/** Returns `image`'s fields between JPEG markers, padded to `byteCount`. It has no pixels. */
export function encodeFakeImage(image: FakeImage, byteCount = MIN_IMAGE_BYTES): Uint8Array {
  const bytes = new Uint8Array(Math.max(byteCount, MIN_IMAGE_BYTES)).fill(image.seed);
  const view = new DataView(bytes.buffer);
  view.setUint16(0, JPEG_START_MARKER);
  view.setUint16(2, image.width);
  view.setUint16(4, image.height);
  view.setUint32(6, image.seed);
  view.setUint16(bytes.length - 2, JPEG_END_MARKER);
  return bytes;
}

export function decodeFakeImage(bytes: Uint8Array): FakeImage {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (bytes.length < MIN_IMAGE_BYTES || view.getUint16(0) !== JPEG_START_MARKER) {
    throw new Error('The source is not an image');
  }
  return { width: view.getUint16(2), height: view.getUint16(4), seed: view.getUint32(6) };
}
