import type { StoredFile } from '../types/file';
import type { AppDependencies } from './dependencies';

/** Returns an unused name, which the launch cleanup cannot have listed. It creates no file. */
export function allocateTemporaryFile(
  { idGenerator }: AppDependencies,
  suffix: string,
): StoredFile {
  return { directory: 'temporary', name: `${idGenerator.generateId()}-${suffix}` };
}

/** Returns the size of `file`, and rejects if it does not exist. */
export async function readFileSize(
  { fileStore }: AppDependencies,
  file: StoredFile,
): Promise<number> {
  const info = await fileStore.getFileInfo(file);
  if (!info) throw new Error(`File ${file.name} does not exist in ${file.directory}`);
  return info.bytes;
}

/** Never rejects, so it cannot hide an earlier error. The cleanup deletes a file that remains. */
export async function discardFile({ fileStore }: AppDependencies, file: StoredFile): Promise<void> {
  await Promise.allSettled([fileStore.deleteFile(file)]);
}
