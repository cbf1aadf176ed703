import { fileStore } from '../../../src/device/expo/fileStore';
import { DiskFullError } from '../../../src/domain/errors';
import type { StoredFile } from '../../../src/types/file';
import {
  addFile,
  CACHE_URI,
  DOCUMENT_URI,
  File,
  files,
  listFileUris,
  MODIFIED_AT,
  openHandles,
  Paths,
  resetFileSystem,
} from './expoFileSystemMock';

jest.mock('expo-file-system', () => jest.requireActual('./expoFileSystemMock'));
jest.mock('expo-file-system/legacy', () => jest.requireActual('./expoFileSystemMock'));

const PHOTO: StoredFile = { directory: 'photos', name: 'a.jpg' };
const PHOTO_URI = `${DOCUMENT_URI}photos/a.jpg`;
const BYTES = new Uint8Array([7, 8, 9]);

function failNextWrite(error: Error): void {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw error;
  });
}

beforeEach(resetFileSystem);

describe('resolveUri', () => {
  test.each([
    ['photos', `${DOCUMENT_URI}photos/a`],
    ['exports', `${CACHE_URI}exports/a`],
    ['temporary', `${CACHE_URI}temporary/a`],
  ] as const)('resolves a file in %s to %s', (directory, expectedUri) => {
    expect(fileStore.resolveUri({ directory, name: 'a' })).toBe(expectedUri);
  });

  test.each(['../SQLite/teate-biyori.db', '..'])('rejects the name %s', (name) => {
    expect(() => fileStore.resolveUri({ directory: 'photos', name })).toThrow('path segment');
  });
});

describe('reading', () => {
  test('returns the size and modification time', async () => {
    addFile(PHOTO_URI, [1, 2, 3]);

    expect(await fileStore.getFileInfo(PHOTO)).toEqual({ bytes: 3, modifiedAt: MODIFIED_AT });
  });

  test('returns null as the info of a missing file', async () => {
    expect(await fileStore.getFileInfo(PHOTO)).toBeNull();
  });

  test('returns the bytes', async () => {
    addFile(PHOTO_URI, [...BYTES]);

    expect(await fileStore.readBytes(PHOTO)).toEqual(BYTES);
  });

  test('returns base64', async () => {
    addFile(PHOTO_URI, [1, 2, 3]);

    expect(await fileStore.readBase64(PHOTO)).toBe('AQID');
  });

  test('returns the native MD5', async () => {
    addFile(PHOTO_URI, []);

    expect(await fileStore.computeMd5(PHOTO)).toBe('d41d8cd98f00b204e9800998ecf8427e');
  });

  test('rejects when the native MD5 is null', async () => {
    await expect(fileStore.computeMd5(PHOTO)).rejects.toThrow('MD5 of a.jpg');
  });

  test('reads a header without loading the file', async () => {
    addFile(PHOTO_URI, [1, 2, 3]);
    const loadFile = jest.spyOn(File.prototype, 'bytes');

    expect(await fileStore.readHeader(PHOTO, 2)).toEqual(new Uint8Array([1, 2]));
    expect(loadFile).not.toHaveBeenCalled();
  });

  test('closes the handle after reading a header', async () => {
    addFile(PHOTO_URI);

    await fileStore.readHeader(PHOTO, 2);

    expect(openHandles.size).toBe(0);
  });

  test('lists the file names of a directory', async () => {
    addFile(PHOTO_URI);

    expect(await fileStore.listFileNames('photos')).toEqual(['a.jpg']);
  });

  test('lists no names for a directory that does not exist', async () => {
    expect(await fileStore.listFileNames('exports')).toEqual([]);
  });

  test('returns the free space', async () => {
    Paths.availableDiskSpace = 123;

    expect(await fileStore.getAvailableBytes()).toBe(123);
  });
});

describe('writing', () => {
  test('creates the directory and leaves only the complete file', async () => {
    await fileStore.writeBytes(PHOTO, BYTES);

    expect([...files]).toEqual([[PHOTO_URI, BYTES]]);
  });

  test('treats a short write as a full disk and leaves no file', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File) {
      addFile(this.uri, [7]);
    });

    await expect(fileStore.writeBytes(PHOTO, BYTES)).rejects.toThrow(DiskFullError);
    expect(listFileUris()).toEqual([]);
  });

  test('treats ENOSPC as a full disk whatever the reported free space', async () => {
    failNextWrite(new Error('write failed: ENOSPC (No space left on device)'));

    await expect(fileStore.writeBytes(PHOTO, BYTES)).rejects.toThrow(DiskFullError);
  });

  test('treats a localised error as a full disk when little space is free', async () => {
    Paths.availableDiskSpace = 4096;
    failNextWrite(new Error('ファイルを保存できません。'));

    await expect(fileStore.writeBytes(PHOTO, BYTES)).rejects.toThrow(DiskFullError);
  });

  test('passes on any other error', async () => {
    const error = new Error('Permission denied');
    failNextWrite(error);

    await expect(fileStore.writeBytes(PHOTO, BYTES)).rejects.toBe(error);
  });

  test('replaces the destination of a move', async () => {
    addFile(PHOTO_URI, [1]);
    addFile(`${CACHE_URI}temporary/b.jpg`, [...BYTES]);

    await fileStore.moveFile({ directory: 'temporary', name: 'b.jpg' }, PHOTO);

    expect([...files]).toEqual([[PHOTO_URI, BYTES]]);
  });
});

describe('deleting', () => {
  test('deletes a file', async () => {
    addFile(PHOTO_URI);

    await fileStore.deleteFile(PHOTO);

    expect(listFileUris()).toEqual([]);
  });

  test('accepts a file that does not exist', async () => {
    await expect(fileStore.deleteFile(PHOTO)).resolves.toBeUndefined();
  });

  test('clears only the given directory', async () => {
    addFile(PHOTO_URI);
    addFile(`${CACHE_URI}exports/report.pdf`);

    await fileStore.clearDirectory('exports');

    expect(listFileUris()).toEqual([PHOTO_URI]);
  });

  test('clears the caches of the modules and keeps exports', async () => {
    for (const name of ['ImagePicker', 'ImageManipulator', 'Print', 'exports']) {
      addFile(`${CACHE_URI}${name}/file`);
    }

    await fileStore.clearModuleCaches();

    expect(listFileUris()).toEqual([`${CACHE_URI}exports/file`]);
  });
});
