import { Mutex } from 'async-mutex';
import { File } from 'expo-file-system';
import {
  ImageManipulator,
  SaveFormat,
  type ImageRef,
  type ImageResult,
} from 'expo-image-manipulator';

import { DiskFullError } from '../../domain/errors';
import type { EncodedImage, ImageProcessor, JpegOptions } from '../imageProcessor';
import { detectDiskFull } from './diskSpace';
import { deleteIfPresent, moveIntoStorage, readByteRange } from './storage';

const JPEG_END_MARKER = [0xff, 0xd9];

// A 50 MP photo decodes to about 200 MB, so only one is in memory at a time.
const queue = new Mutex();

/** Decodes the image upright and scales it down to `maxLongEdge`. The caller releases it. */
async function renderImage(sourceUri: string, maxLongEdge: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    const image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) <= maxLongEdge) return image;
    image.release();
    // `resize` distorts the image when it is given both sides.
    context.resize(width >= height ? { width: maxLongEdge } : { height: maxLongEdge });
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function saveJpeg(image: ImageRef, quality: number): Promise<ImageResult> {
  try {
    return await detectDiskFull(() =>
      image.saveAsync({ format: SaveFormat.JPEG, compress: quality }),
    );
  } finally {
    image.release();
  }
}

function hasJpegEndMarker(file: File): boolean {
  const offset = Math.max(0, file.size - JPEG_END_MARKER.length);
  const lastBytes = readByteRange(file, offset, JPEG_END_MARKER.length);
  return JPEG_END_MARKER.every((byte, index) => lastBytes[index] === byte);
}

async function encodeJpeg(sourceUri: string, options: JpegOptions): Promise<EncodedImage> {
  const image = await renderImage(sourceUri, options.maxLongEdge);
  const { uri, width, height } = await saveJpeg(image, options.quality);
  try {
    const output = new File(uri);
    const bytes = output.size;
    // Android ignores a failed Bitmap.compress, which leaves a truncated file on a full disk.
    if (!hasJpegEndMarker(output)) throw new DiskFullError(`JPEG is truncated at ${bytes} bytes`);
    await detectDiskFull(() => moveIntoStorage(output, options.destination));
    return { width, height, bytes };
  } finally {
    deleteIfPresent(new File(uri));
  }
}

export const imageProcessor: ImageProcessor = {
  encodeJpeg: (sourceUri, options) => queue.runExclusive(() => encodeJpeg(sourceUri, options)),
};
