import { listPhotoFiles } from '../domain/photoFiles';
import type { AppDependencies } from './dependencies';

/**
 * Deletes every variant of photos that no row refers to any more. It never rejects: the
 * transaction has committed, and the cleanup at the next launch deletes a file that remains.
 */
export async function deletePhotoFiles(
  { fileStore }: AppDependencies,
  fileNames: readonly string[],
): Promise<void> {
  await Promise.allSettled(
    fileNames.flatMap(listPhotoFiles).map((file) => fileStore.deleteFile(file)),
  );
}
