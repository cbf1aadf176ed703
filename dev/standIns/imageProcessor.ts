import type { FileStore } from '../../src/device/fileStore';
import type { ImageProcessor, JpegOptions } from '../../src/device/imageProcessor';

export interface JpegImage {
  width: number;
  height: number;
  bytes: Uint8Array;
}

export function getCanvasContext(canvas: OffscreenCanvas): OffscreenCanvasRenderingContext2D {
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  return context;
}

/** Encodes `source` without metadata, scaled down to `maxLongEdge` if it is larger. */
export async function encodeCanvasJpeg(
  source: ImageBitmap | OffscreenCanvas,
  { maxLongEdge, quality }: Omit<JpegOptions, 'destination'>,
): Promise<JpegImage> {
  const scale = Math.min(1, maxLongEdge / Math.max(source.width, source.height));
  const width = Math.max(1, Math.round(source.width * scale));
  const height = Math.max(1, Math.round(source.height * scale));
  const canvas = new OffscreenCanvas(width, height);
  getCanvasContext(canvas).drawImage(source, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return { width, height, bytes: new Uint8Array(await blob.arrayBuffer()) };
}

export function createCanvasImageProcessor(fileStore: FileStore): ImageProcessor {
  return {
    encodeJpeg: async (sourceUri, options) => {
      const response = await fetch(sourceUri);
      // Decoding applies the EXIF orientation.
      const bitmap = await createImageBitmap(await response.blob());
      const image = await encodeCanvasJpeg(bitmap, options).finally(() => bitmap.close());
      await fileStore.writeBytes(options.destination, image.bytes);
      return { width: image.width, height: image.height, bytes: image.bytes.length };
    },
  };
}
