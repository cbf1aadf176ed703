import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { StorageDirectory, StoredFile } from '../../types/file';

/** Runs a synchronous native call so that an exception becomes a rejection. */
export function runAsPromise<Result>(call: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(call()));
}

export function resolveDirectory(directory: StorageDirectory): Directory {
  return new Directory(directory === 'photos' ? Paths.document : Paths.cache, directory);
}

export function resolveFile({ directory, name }: StoredFile): File {
  if (name.includes('/') || name === '..') {
    throw new Error(`File name "${name}" is not a single path segment`);
  }
  return new File(resolveDirectory(directory), name);
}

/** Creates the directory before every write, because the system may purge the cache at any time. */
export function prepareDestination(file: StoredFile): File {
  resolveDirectory(file.directory).create({ idempotent: true, intermediates: true });
  return resolveFile(file);
}

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Reads through a handle, so the rest of the file is never loaded. */
export function readByteRange(file: File, offset: number, byteCount: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

/** Replaces `destination`. `source` has the new URI afterwards, so do not delete it. */
export async function moveIntoStorage(source: File, destination: StoredFile): Promise<void> {
  await source.move(prepareDestination(destination), { overwrite: true });
}
