import { DAY_MS } from '../domain/time';
import type { StorageDirectory } from '../types/file';
import type { AppDependencies } from './dependencies';

/** Android's receiving apps read an export some time after the share call returns. */
const EXPORT_LIFETIME_MS = DAY_MS;

/** One file that cannot be read or deleted does not stop the deletion of the others. */
async function deleteMatchingFiles(
  { fileStore }: AppDependencies,
  directory: StorageDirectory,
  shouldDelete: (modifiedAt: number) => boolean,
): Promise<void> {
  const names = await fileStore.listFileNames(directory);
  await Promise.allSettled(
    names.map(async (name) => {
      const info = await fileStore.getFileInfo({ directory, name });
      if (info && shouldDelete(info.modifiedAt)) await fileStore.deleteFile({ directory, name });
    }),
  );
}

export function deleteExpiredExports(dependencies: AppDependencies): Promise<void> {
  const now = dependencies.clock.getCurrentTime();
  // The absolute difference also expires a file that was written while the clock was set ahead.
  return deleteMatchingFiles(
    dependencies,
    'exports',
    (modifiedAt) => Math.abs(now - modifiedAt) >= EXPORT_LIFETIME_MS,
  );
}

/** Deletes the temporary files of an earlier process. Call it at launch only. */
export function deleteStaleTemporaryFiles(dependencies: AppDependencies): Promise<void> {
  const launchedAt = dependencies.clock.getCurrentTime();
  return deleteMatchingFiles(dependencies, 'temporary', (modifiedAt) => modifiedAt < launchedAt);
}
