import { initializeBackup, insertPhotoFile } from '../../database/backup/backupTables';
import { readPhotoNames } from '../../database/backup/photoNames';
import {
  readDatabaseBytes,
  readDataCounts,
  readPhotoBytes,
} from '../../database/backup/statistics';
import type { SqlExecutor } from '../../device/sqlite';
import { listPhotoFiles } from '../../domain/photoFiles';
import type { Backup, BackupEstimate } from '../../types/backup';
import type { StoredFile } from '../../types/file';
import type { AppDependencies } from '../dependencies';
import { throwIfAborted } from '../runAbortable';
import { allocateTemporaryFile, discardFile, readFileSize } from '../temporaryFiles';
import { requireFreeSpace } from './requireFreeSpace';
import { forEachPhoto, type TaskControl } from './taskControl';
import { withConnection } from './withConnection';

export async function estimateBackup({
  database,
  fileStore,
}: AppDependencies): Promise<BackupEstimate> {
  const contents = await database.read(async (sql) => ({
    counts: await readDataCounts(sql),
    bytes: (await readDatabaseBytes(sql)) + (await readPhotoBytes(sql)),
  }));
  return { ...contents, availableBytes: await fileStore.getAvailableBytes() };
}

/** Returns the number of photos with a variant file that is absent or empty. */
async function addPhotoFiles(
  { fileStore }: AppDependencies,
  backup: SqlExecutor,
  control: TaskControl,
): Promise<number> {
  const missingPhotoNames = new Set<string>();
  await forEachPhoto(await readPhotoNames(backup), control, async (photoName) => {
    for (const file of listPhotoFiles(photoName)) {
      const info = await fileStore.getFileInfo(file);
      if (!info?.bytes) {
        missingPhotoNames.add(photoName);
        continue;
      }
      const md5 = await fileStore.computeMd5(file);
      const content = await fileStore.readBytes(file);
      await insertPhotoFile(backup, { name: file.name, md5, content });
    }
  });
  return missingPhotoNames.size;
}

async function writeBackup(
  dependencies: AppDependencies,
  file: StoredFile,
  control: TaskControl,
): Promise<Backup> {
  await requireFreeSpace(dependencies, (await estimateBackup(dependencies)).bytes);
  const createdAt = dependencies.clock.getCurrentTime();
  await dependencies.database.createSnapshot(file);
  const contents = await withConnection(dependencies, file, async (backup) => {
    await initializeBackup(backup, createdAt);
    return {
      counts: await readDataCounts(backup),
      missingPhotoCount: await addPhotoFiles(dependencies, backup, control),
    };
  });
  return { ...contents, file, createdAt, bytes: await readFileSize(dependencies, file) };
}

/** Builds a backup in `temporary`, which the export cleanup leaves alone during this launch. */
export async function createBackup(
  dependencies: AppDependencies,
  control: TaskControl,
): Promise<Backup> {
  const file = allocateTemporaryFile(dependencies, 'backup.sqlite');
  try {
    const backup = await dependencies.keepAwake.runAwake(() =>
      writeBackup(dependencies, file, control),
    );
    throwIfAborted(control.signal);
    return backup;
  } catch (error) {
    await discardFile(dependencies, file);
    throw error;
  }
}
