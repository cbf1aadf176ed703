import { ImageManipulator } from 'expo-image-manipulator';

import { imageProcessor } from '../../../src/device/expo/imageProcessor';
import { DiskFullError } from '../../../src/domain/errors';
import {
  addFile,
  CACHE_URI,
  DOCUMENT_URI,
  listFileUris,
  resetFileSystem,
} from './expoFileSystemMock';

jest.mock('expo-file-system', () => jest.requireActual('./expoFileSystemMock'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SOURCE_URI = `${CACHE_URI}ImagePicker/source.heic`;
const OUTPUT_URI = `${CACHE_URI}ImageManipulator/output.jpg`;
const JPEG_BYTES = [0xff, 0xd8, 0x00, 0xff, 0xd9];
const OPTIONS = {
  destination: { directory: 'photos', name: 'a.jpg' },
  maxLongEdge: 2048,
  quality: 0.85,
} as const;

/** Makes the next source decode to `width` × `height` and encode to `outputBytes`. */
function mockSourceImage(width: number, height: number, outputBytes = JPEG_BYTES) {
  const saveAsync = jest.fn(async () => {
    addFile(OUTPUT_URI, outputBytes);
    return { uri: OUTPUT_URI, width, height };
  });
  const releaseImage = jest.fn();
  const context = {
    renderAsync: jest.fn(async () => ({ width, height, saveAsync, release: releaseImage })),
    resize: jest.fn(),
    release: jest.fn(),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValueOnce(context);
  return { context, saveAsync, releaseImage };
}

beforeEach(resetFileSystem);

test.each([
  [4000, 3000, { width: 2048 }],
  [3000, 4000, { height: 2048 }],
])('resizes %i × %i by its long edge only', async (width, height, expectedSize) => {
  const { context } = mockSourceImage(width, height);

  await imageProcessor.encodeJpeg(SOURCE_URI, OPTIONS);

  expect(context.resize.mock.calls).toEqual([[expectedSize]]);
});

test('does not resize an image within the limit', async () => {
  const { context } = mockSourceImage(2048, 1200);

  await imageProcessor.encodeJpeg(SOURCE_URI, OPTIONS);

  expect(context.resize).not.toHaveBeenCalled();
});

test('saves as JPEG at the given quality', async () => {
  const { saveAsync } = mockSourceImage(800, 600);

  await imageProcessor.encodeJpeg(SOURCE_URI, OPTIONS);

  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.85 });
});

test('returns the dimensions and byte count of the result', async () => {
  mockSourceImage(800, 600);

  const result = await imageProcessor.encodeJpeg(SOURCE_URI, OPTIONS);

  expect(result).toEqual({ width: 800, height: 600, bytes: JPEG_BYTES.length });
});

test('leaves the result at the destination and nothing in the cache', async () => {
  mockSourceImage(800, 600);

  await imageProcessor.encodeJpeg(SOURCE_URI, OPTIONS);

  expect(listFileUris()).toEqual([`${DOCUMENT_URI}photos/a.jpg`]);
});

test.each([
  ['truncated', [0xff, 0xd8, 0x00]],
  ['empty', []],
])('treats a result that is %s as a full disk and leaves no file', async (_name, outputBytes) => {
  mockSourceImage(800, 600, outputBytes);

  await expect(imageProcessor.encodeJpeg(SOURCE_URI, OPTIONS)).rejects.toThrow(DiskFullError);
  expect(listFileUris()).toEqual([]);
});

test('passes on a decoding error and releases the context', async () => {
  const { context } = mockSourceImage(800, 600);
  const error = new Error('Loading bitmap failed');
  context.renderAsync.mockRejectedValue(error);

  await expect(imageProcessor.encodeJpeg(SOURCE_URI, OPTIONS)).rejects.toBe(error);
  expect(context.release).toHaveBeenCalledTimes(1);
});

test('releases the decoded and the resized image when saving fails', async () => {
  const { saveAsync, releaseImage } = mockSourceImage(4000, 3000);
  saveAsync.mockRejectedValue(new Error('open failed: ENOSPC'));

  await expect(imageProcessor.encodeJpeg(SOURCE_URI, OPTIONS)).rejects.toThrow(DiskFullError);
  expect(releaseImage).toHaveBeenCalledTimes(2);
});

test('decodes the next image only after releasing the previous one', async () => {
  const first = mockSourceImage(800, 600);
  const second = mockSourceImage(800, 600);

  await Promise.all([
    imageProcessor.encodeJpeg(SOURCE_URI, OPTIONS),
    imageProcessor.encodeJpeg(SOURCE_URI, OPTIONS),
  ]);

  expect(second.context.renderAsync.mock.invocationCallOrder[0]).toBeGreaterThan(
    first.releaseImage.mock.invocationCallOrder[0],
  );
});
