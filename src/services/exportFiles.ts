import type { HandOffResult } from '../device/shareSheet';
import type { StoredFile } from '../types/file';
import type { AppDependencies } from './dependencies';

/** Never rejects, so it cannot hide an earlier error. The cleanup deletes a file that remains. */
export async function discardFile({ fileStore }: AppDependencies, file: StoredFile): Promise<void> {
  await Promise.allSettled([fileStore.deleteFile(file)]);
}

/**
 * Moves `source` into `exports` as `<baseName>.<extension>`, with a numeric suffix if that name
 * is taken: an Android app may still have to read the earlier file. Deletes `source` on failure.
 */
export async function moveToExports(
  dependencies: AppDependencies,
  source: StoredFile,
  { baseName, extension }: { baseName: string; extension: string },
): Promise<StoredFile> {
  const { fileStore } = dependencies;
  try {
    const usedNames = await fileStore.listFileNames('exports');
    let name = `${baseName}.${extension}`;
    for (let suffix = 2; usedNames.includes(name); suffix += 1) {
      name = `${baseName}_${suffix}.${extension}`;
    }
    const destination: StoredFile = { directory: 'exports', name };
    await fileStore.moveFile(source, destination);
    return destination;
  } catch (error) {
    await discardFile(dependencies, source);
    throw error;
  }
}

/**
 * Calls `openReceiver`, which passes `file` to the mail composer or the share sheet. Deletes the
 * file if that rejects or the receiver has finished with it; otherwise it expires after 24 hours.
 */
export async function handOffFile<Result extends HandOffResult>(
  dependencies: AppDependencies,
  file: StoredFile,
  openReceiver: () => Promise<Result>,
): Promise<Result> {
  try {
    const result = await openReceiver();
    if (result.canDeleteFile) await discardFile(dependencies, file);
    return result;
  } catch (error) {
    await discardFile(dependencies, file);
    throw error;
  }
}
