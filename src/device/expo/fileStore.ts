import { Directory, Paths } from 'expo-file-system';
// The current API lists and deletes a directory on the JavaScript thread, and ten years of photos
// are 180,000 files. These two functions run off that thread.
import { deleteAsync, readDirectoryAsync } from 'expo-file-system/legacy';

import { DiskFullError } from '../../domain/errors';
import type { StorageDirectory, StoredFile } from '../../types/file';
import type { FileInfo, FileStore } from '../fileStore';
import { detectDiskFull } from './diskSpace';
import {
  deleteIfPresent,
  moveIntoStorage,
  prepareDestination,
  readByteRange,
  resolveDirectory,
  resolveFile,
  runAsPromise,
} from './storage';

const MODULE_CACHE_DIRECTORIES = ['ImagePicker', 'ImageManipulator', 'Print'];

function readFileInfo(storedFile: StoredFile): FileInfo | null {
  const file = resolveFile(storedFile);
  if (!file.exists) return null;
  const { size, lastModified } = file;
  if (lastModified === null) throw new Error(`Cannot read the attributes of ${storedFile.name}`);
  return { bytes: size, modifiedAt: lastModified };
}

function readMd5(storedFile: StoredFile): string {
  const { md5 } = resolveFile(storedFile);
  if (md5 === null) throw new Error(`Cannot compute the MD5 of ${storedFile.name}`);
  return md5;
}

async function readFileNames(storageDirectory: StorageDirectory): Promise<string[]> {
  const directory = resolveDirectory(storageDirectory);
  return directory.exists ? readDirectoryAsync(directory.uri) : [];
}

async function writeAtomically(file: StoredFile, bytes: Uint8Array): Promise<void> {
  const partialFile = { ...file, name: `${file.name}.partial` };
  try {
    await detectDiskFull(async () => {
      const output = prepareDestination(partialFile);
      output.write(bytes);
      // Android calls FileChannel.write once and ignores a short write on a full disk.
      if (output.size !== bytes.length) {
        throw new DiskFullError(`Wrote ${output.size} of ${bytes.length} bytes to ${file.name}`);
      }
      await moveIntoStorage(output, file);
    });
  } finally {
    deleteIfPresent(resolveFile(partialFile));
  }
}

function deleteModuleCaches(): void {
  for (const name of MODULE_CACHE_DIRECTORIES) deleteIfPresent(new Directory(Paths.cache, name));
}

export const fileStore: FileStore = {
  resolveUri: (file) => resolveFile(file).uri,
  getFileInfo: (file) => runAsPromise(() => readFileInfo(file)),
  computeMd5: (file) => runAsPromise(() => readMd5(file)),
  listFileNames: readFileNames,
  readBytes: async (file) => resolveFile(file).bytes(),
  readHeader: (file, byteCount) =>
    runAsPromise(() => readByteRange(resolveFile(file), 0, byteCount)),
  readBase64: async (file) => resolveFile(file).base64(),
  writeBytes: writeAtomically,
  moveFile: (source, destination) =>
    detectDiskFull(() => moveIntoStorage(resolveFile(source), destination)),
  deleteFile: (file) => runAsPromise(() => deleteIfPresent(resolveFile(file))),
  clearDirectory: (directory) => deleteAsync(resolveDirectory(directory).uri, { idempotent: true }),
  clearModuleCaches: () => runAsPromise(deleteModuleCaches),
  getAvailableBytes: () => runAsPromise(() => Paths.availableDiskSpace),
};
