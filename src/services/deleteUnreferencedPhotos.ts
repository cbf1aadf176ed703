import { readUnreferencedPhotoNames } from '../database/photoReferences';
import { getPhotoName } from '../domain/photoFiles';
import type { StoredFile } from '../types/file';
import type { AppDependencies } from './dependencies';

/** Files per database task. Other queries run between two tasks. */
const BATCH_SIZE = 1000;

/** Marks photos that outlived their database. No row refers to them, but they are the only copies. */
const LOST_DATABASE_MARKER: StoredFile = { directory: 'photos', name: 'lost-database' };

/**
 * Deletes the photo files that no record or draft refers to. A file modified at or after
 * `launchedAt` stays, because an import or a restore may be about to commit its row.
 */
export async function deleteUnreferencedPhotos(
  { database, fileStore }: AppDependencies,
  launchedAt: number,
): Promise<void> {
  const storedNames = await fileStore.listFileNames('photos');
  if (storedNames.includes(LOST_DATABASE_MARKER.name)) return;

  for (let offset = 0; offset < storedNames.length; offset += BATCH_SIZE) {
    const batch = storedNames.slice(offset, offset + BATCH_SIZE);
    const photoNames = [...new Set(batch.map(getPhotoName))];
    const unreferencedNames = new Set(
      await database.read((sql) => readUnreferencedPhotoNames(sql, photoNames)),
    );
    for (const name of batch.filter((name) => unreferencedNames.has(getPhotoName(name)))) {
      const file: StoredFile = { directory: 'photos', name };
      const info = await fileStore.getFileInfo(file);
      if (!info || info.modifiedAt >= launchedAt) continue;
      // An older file beside a new database means that the previous database was lost.
      if (database.wasCreated) return fileStore.writeBytes(LOST_DATABASE_MARKER, new Uint8Array(1));
      await fileStore.deleteFile(file);
    }
  }
}
