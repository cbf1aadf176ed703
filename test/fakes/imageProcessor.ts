import type { ImageProcessor } from '../../src/device/imageProcessor';
import type { FakeFileStore } from './fileStore';
import { decodeFakeImage, encodeFakeImage } from './image';

export interface FakeImageProcessor extends ImageProcessor {
  /** While set, every call rejects with it. */
  error: Error | null;
  /** Output size at quality 1. The default keeps tests fast; a real JPEG has about 300,000. */
  bytesPerMegapixel: number;
}

export function createFakeImageProcessor(fileStore: FakeFileStore): FakeImageProcessor {
  const imageProcessor: FakeImageProcessor = {
    error: null,
    bytesPerMegapixel: 2000,
    encodeJpeg: async (sourceUri, { destination, maxLongEdge, quality }) => {
      if (imageProcessor.error) throw imageProcessor.error;
      const sourceBytes = fileStore.readUri(sourceUri);
      if (!sourceBytes) throw new Error(`No file at sourceUri ${sourceUri}`);

      const source = decodeFakeImage(sourceBytes);
      const scale = Math.min(1, maxLongEdge / Math.max(source.width, source.height));
      const width = Math.round(source.width * scale);
      const height = Math.round(source.height * scale);
      const byteCount = ((width * height) / 1_000_000) * imageProcessor.bytesPerMegapixel * quality;
      const bytes = encodeFakeImage({ width, height, seed: source.seed }, Math.round(byteCount));
      await fileStore.writeBytes(destination, bytes);
      return { width, height, bytes: bytes.length };
    },
  };
  return imageProcessor;
}
