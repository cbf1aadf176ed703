import type { StorageDirectory, StoredFile } from '../types/file';

export interface FileInfo {
  bytes: number;
  modifiedAt: number;
}

/** The app's private files. A write that fails for lack of space rejects with `DiskFullError`. */
export interface FileStore {
  /** Returns a URI that is valid for this launch only. Never store it. */
  resolveUri: (file: StoredFile) => string;
  /** Returns null if the file does not exist. */
  getFileInfo: (file: StoredFile) => Promise<FileInfo | null>;
  /** Returns the MD5 as lowercase hex, computed natively. */
  computeMd5: (file: StoredFile) => Promise<string>;
  listFileNames: (directory: StorageDirectory) => Promise<string[]>;
  readBytes: (file: StoredFile) => Promise<Uint8Array>;
  /** Returns the first `byteCount` bytes, or fewer if the file is shorter. */
  readHeader: (file: StoredFile, byteCount: number) => Promise<Uint8Array>;
  readBase64: (file: StoredFile) => Promise<string>;
  /** Writes under a temporary name and then moves, so `file` is complete or absent. */
  writeBytes: (file: StoredFile, bytes: Uint8Array) => Promise<void>;
  /** Replaces `destination` if it exists. */
  moveFile: (source: StoredFile, destination: StoredFile) => Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile: (file: StoredFile) => Promise<void>;
  clearDirectory: (directory: StorageDirectory) => Promise<void>;
  /** Deletes the copies that the picker, image and print modules leave in the cache. */
  clearModuleCaches: () => Promise<void>;
  getAvailableBytes: () => Promise<number>;
}
