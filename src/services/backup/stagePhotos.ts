import { PHOTO_VARIANTS } from '../../constants/photoVariants';
import { readPhotoFileBytes, readPhotoFiles } from '../../database/backup/backupTables';
import { readPhotoNames, updatePhotoNames } from '../../database/backup/photoNames';
import { readDatabaseBytes } from '../../database/backup/statistics';
import type { SqlExecutor } from '../../device/sqlite';
import { listPhotoFiles } from '../../domain/photoFiles';
import type { StagedPhotos } from '../../types/backup';
import type { StoredFile } from '../../types/file';
import type { AppDependencies } from '../dependencies';
import {
  canReusePhoto,
  chooseUnusedName,
  verifyFiles,
  writePhoto,
  type DevicePhotos,
} from './extractPhoto';
import { requireFreeSpace } from './requireFreeSpace';
import { forEachPhoto, type TaskControl } from './taskControl';

/**
 * Verifies every photo of `backup` and makes its files available in `photos`, without changing
 * any existing file. A photo whose name is taken by other content is renamed in `staging`.
 * Each name is added to `writtenPhotoNames` before its files are written, so that the caller can
 * delete them after a failure.
 */
export async function stagePhotos(
  dependencies: AppDependencies,
  { backup, staging }: { backup: SqlExecutor; staging: SqlExecutor },
  writtenPhotoNames: string[],
  control: TaskControl,
): Promise<StagedPhotos> {
  const device: DevicePhotos = {
    photoNames: new Set(await dependencies.database.read(readPhotoNames)),
    fileNames: new Set(await dependencies.fileStore.listFileNames('photos')),
  };
  // The rows are written twice on confirmation: to the write-ahead log and to the database.
  const rowBytes = 2 * (await readDatabaseBytes(staging));
  const photoBytes = await readPhotoFileBytes(backup, [...device.photoNames]);
  await requireFreeSpace(dependencies, rowBytes + photoBytes);

  const backupPhotoNames = new Set(await readPhotoNames(staging));
  const newNames = new Map<string, string>();
  const requiredFileNames: string[] = [];
  let missingPhotoCount = 0;

  async function stagePhoto(photoName: string): Promise<StoredFile[]> {
    const files = listPhotoFiles(photoName);
    const backupFiles = await readPhotoFiles(
      backup,
      files.map(({ name }) => name),
    );
    if (await canReusePhoto(dependencies, device, photoName, backupFiles)) {
      await verifyFiles(dependencies, backupFiles);
      return files.filter(({ name }) => device.fileNames.has(name));
    }
    const newName = chooseUnusedName(dependencies, device, backupPhotoNames, photoName);
    if (newName !== photoName) newNames.set(photoName, newName);
    writtenPhotoNames.push(newName);
    return writePhoto(dependencies, device, { photoName, newName }, backupFiles);
  }

  await forEachPhoto([...backupPhotoNames], control, async (photoName) => {
    const files = await stagePhoto(photoName);
    requiredFileNames.push(...files.map(({ name }) => name));
    if (files.length < PHOTO_VARIANTS.length) missingPhotoCount += 1;
  });
  await updatePhotoNames(staging, newNames);
  return { requiredFileNames, missingPhotoCount };
}
