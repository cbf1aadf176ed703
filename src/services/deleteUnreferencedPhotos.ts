import { readUnreferencedPhotoNames } from '../database/photoReferences';
import type { StoredFile } from '../types/file';
import type { AppDependencies } from './dependencies';

/** Files per database task. Other queries run between two tasks. */
const BATCH_SIZE = 1000;

/** Returns the photo's `fileName` for any of its files, such as `<fileName>.full.jpg.partial`. */
function getPhotoName(storedName: string): string {
  return storedName.replace(/\..*$/, '');
}

/**
 * Deletes the photo files that no record or draft refers to. A file modified at or after
 * `launchedAt` stays, because an import or a restore may be about to commit its row.
 */
export async function deleteUnreferencedPhotos(
  { database, fileStore }: AppDependencies,
  launchedAt: number,
): Promise<void> {
  // A new database beside existing photos means that the previous database was lost.
  if (database.wasCreated) return;

  const storedNames = await fileStore.listFileNames('photos');
  for (let offset = 0; offset < storedNames.length; offset += BATCH_SIZE) {
    const batch = storedNames.slice(offset, offset + BATCH_SIZE);
    const photoNames = [...new Set(batch.map(getPhotoName))];
    const unreferencedNames = new Set(
      await database.read((sql) => readUnreferencedPhotoNames(sql, photoNames)),
    );
    for (const name of batch.filter((name) => unreferencedNames.has(getPhotoName(name)))) {
      const file: StoredFile = { directory: 'photos', name };
      const info = await fileStore.getFileInfo(file);
      if (info && info.modifiedAt < launchedAt) await fileStore.deleteFile(file);
    }
  }
}
