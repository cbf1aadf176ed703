import { readPhotoNames } from '../../database/backup/photoNames';
import type { PreparedRestore } from '../../types/backup';
import { deletePhotoFiles } from '../deletePhotoFiles';
import type { AppDependencies } from '../dependencies';
import { discardFile } from '../temporaryFiles';

/** Deletes the files of those of `photoNames` that no saved record refers to. */
export async function deleteUnusedPhotos(
  dependencies: AppDependencies,
  photoNames: Iterable<string>,
): Promise<void> {
  const usedNames = new Set(await dependencies.database.read(readPhotoNames));
  for (const photoName of photoNames) {
    if (!usedNames.has(photoName)) await deletePhotoFiles(dependencies, [photoName]);
  }
}

/** Deletes what `prepareRestore` wrote. Never rejects: the launch cleanups delete what remains. */
export async function discardRestore(
  dependencies: AppDependencies,
  { stagingFile, writtenPhotoNames }: Pick<PreparedRestore, 'stagingFile' | 'writtenPhotoNames'>,
): Promise<void> {
  await discardFile(dependencies, stagingFile);
  // A COMMIT that reports an I/O error may have taken effect, so the rows decide what is unused.
  await Promise.allSettled([deleteUnusedPhotos(dependencies, writtenPhotoNames)]);
}
