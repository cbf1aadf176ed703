import { md5 } from 'js-md5';

import type { Clock } from '../../src/device/clock';
import type { FileStore } from '../../src/device/fileStore';
import { DiskFullError } from '../../src/domain/errors';
import type { StorageDirectory, StoredFile } from '../../src/types/file';
import { runAsync } from './runAsync';

export interface FileEntry {
  bytes: Uint8Array;
  modifiedAt: number;
}

export interface FakeFileStore extends FileStore {
  /** The stored files, by `directory/name`. */
  files: Map<string, FileEntry>;
  /** The copies that the picker leaves in the cache, by URI. */
  moduleCacheFiles: Map<string, Uint8Array>;
  /** The free space. A larger write rejects with `DiskFullError`, so 0 is a full disk. */
  availableBytes: number;
  /** Changes the container path, as an iOS update does. Earlier URIs no longer resolve. */
  moveDocumentRoot: () => void;
  /** Returns the bytes at `uri`, or null if no file is there. */
  readUri: (uri: string) => Uint8Array | null;
}

export const DEFAULT_AVAILABLE_BYTES = 64_000_000_000;

/** `String.fromCharCode` takes its bytes as arguments, and the argument count is limited. */
const BASE64_CHUNK_BYTES = 32_768;

export function getFileKey({ directory, name }: StoredFile): string {
  return `${directory}/${name}`;
}

function encodeBase64(bytes: Uint8Array): string {
  let binary = '';
  for (let offset = 0; offset < bytes.length; offset += BASE64_CHUNK_BYTES) {
    binary += String.fromCharCode(...bytes.subarray(offset, offset + BASE64_CHUNK_BYTES));
  }
  return btoa(binary);
}

export function createFakeFileStore(clock: Clock): FakeFileStore {
  const files = new Map<string, FileEntry>();
  const moduleCacheFiles = new Map<string, Uint8Array>();
  let containerIndex = 1;

  const getRootUri = (): string => `file:///container-${containerIndex}/`;
  const listKeys = (directory: StorageDirectory): string[] =>
    [...files.keys()].filter((key) => key.startsWith(`${directory}/`));

  function getEntry(file: StoredFile): FileEntry {
    const entry = files.get(getFileKey(file));
    if (!entry) throw new Error(`File ${getFileKey(file)} does not exist`);
    return entry;
  }

  const fileStore: FakeFileStore = {
    files,
    moduleCacheFiles,
    availableBytes: DEFAULT_AVAILABLE_BYTES,
    moveDocumentRoot: () => {
      containerIndex += 1;
    },
    readUri: (uri) =>
      moduleCacheFiles.get(uri) ?? files.get(uri.replace(getRootUri(), ''))?.bytes ?? null,

    resolveUri: (file) => getRootUri() + getFileKey(file),
    getFileInfo: (file) =>
      runAsync(() => {
        const entry = files.get(getFileKey(file));
        return entry ? { bytes: entry.bytes.length, modifiedAt: entry.modifiedAt } : null;
      }),
    computeMd5: (file) => runAsync(() => md5(getEntry(file).bytes)),
    listFileNames: (directory) =>
      runAsync(() => listKeys(directory).map((key) => key.slice(directory.length + 1))),
    readBytes: (file) => runAsync(() => getEntry(file).bytes.slice()),
    readHeader: (file, byteCount) => runAsync(() => getEntry(file).bytes.slice(0, byteCount)),
    readBase64: (file) => runAsync(() => encodeBase64(getEntry(file).bytes)),
    writeBytes: (file, bytes) =>
      runAsync(() => {
        if (bytes.length > fileStore.availableBytes) {
          throw new DiskFullError(`No space for ${bytes.length} bytes at ${getFileKey(file)}`);
        }
        const entry = { bytes: new Uint8Array(bytes), modifiedAt: clock.getCurrentTime() };
        files.set(getFileKey(file), entry);
      }),
    moveFile: (source, destination) =>
      runAsync(() => {
        const entry = getEntry(source);
        files.delete(getFileKey(source));
        files.set(getFileKey(destination), entry);
      }),
    deleteFile: (file) =>
      runAsync(() => {
        files.delete(getFileKey(file));
      }),
    clearDirectory: (directory) =>
      runAsync(() => listKeys(directory).forEach((key) => files.delete(key))),
    clearModuleCaches: () => runAsync(() => moduleCacheFiles.clear()),
    getAvailableBytes: () => runAsync(() => fileStore.availableBytes),
  };
  return fileStore;
}
