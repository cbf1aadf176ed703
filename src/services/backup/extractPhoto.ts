import { PHOTO_VARIANTS } from '../../constants/photoVariants';
import { InvalidBackupError } from '../../domain/backupErrors';
import { getPhotoFile, listPhotoFiles } from '../../domain/photoFiles';
import type { BackupPhotoFile } from '../../types/backup';
import type { StoredFile } from '../../types/file';
import type { AppDependencies } from '../dependencies';
import { allocateTemporaryFile, discardFile } from '../temporaryFiles';

/** What the device held when the restore began. */
export interface DevicePhotos {
  /** The `file_name` of each saved photo. */
  photoNames: ReadonlySet<string>;
  /** Every file in `photos`, including those of drafts and unreferenced ones. */
  fileNames: ReadonlySet<string>;
}

/** MD5 is computed natively and only from a file, so the content is written first. */
async function extractFile(
  { fileStore }: AppDependencies,
  { name, md5, content }: BackupPhotoFile,
  destination: StoredFile,
): Promise<void> {
  await fileStore.writeBytes(destination, content);
  const actualMd5 = await fileStore.computeMd5(destination);
  if (actualMd5 !== md5) {
    throw new InvalidBackupError('checksumMismatch', `${name} has MD5 ${actualMd5}, not ${md5}`);
  }
}

/** An unreferenced file is never reused: the launch cleanup may be about to delete it. */
export async function canReusePhoto(
  { fileStore }: AppDependencies,
  device: DevicePhotos,
  photoName: string,
  backupFiles: BackupPhotoFile[],
): Promise<boolean> {
  if (!device.photoNames.has(photoName)) return false;
  for (const { name, md5 } of backupFiles) {
    if (!device.fileNames.has(name)) return false;
    if ((await fileStore.computeMd5({ directory: 'photos', name })) !== md5) return false;
  }
  return true;
}

/** A reused photo is verified too, so that a damaged backup is reported on every device. */
export async function verifyFiles(
  dependencies: AppDependencies,
  backupFiles: BackupPhotoFile[],
): Promise<void> {
  const file = allocateTemporaryFile(dependencies, 'checksum.jpg');
  try {
    for (const backupFile of backupFiles) await extractFile(dependencies, backupFile, file);
  } finally {
    await discardFile(dependencies, file);
  }
}

function isNameInUse(device: DevicePhotos, photoName: string): boolean {
  return (
    device.photoNames.has(photoName) ||
    listPhotoFiles(photoName).some(({ name }) => device.fileNames.has(name))
  );
}

/** Returns `photoName` if the device does not use it, else a name that neither side uses. */
export function chooseUnusedName(
  { idGenerator }: AppDependencies,
  device: DevicePhotos,
  backupPhotoNames: ReadonlySet<string>,
  photoName: string,
): string {
  if (!isNameInUse(device, photoName)) return photoName;
  let newName = idGenerator.generateId();
  while (isNameInUse(device, newName) || backupPhotoNames.has(newName)) {
    newName = idGenerator.generateId();
  }
  return newName;
}

/**
 * Writes a photo as `newName`, and returns the files written. A variant that the backup lacks is
 * copied from the device if it is there.
 */
export async function writePhoto(
  dependencies: AppDependencies,
  device: DevicePhotos,
  { photoName, newName }: { photoName: string; newName: string },
  backupFiles: BackupPhotoFile[],
): Promise<StoredFile[]> {
  const { fileStore } = dependencies;
  const writtenFiles: StoredFile[] = [];
  for (const variant of PHOTO_VARIANTS) {
    const source = getPhotoFile(photoName, variant);
    const destination = getPhotoFile(newName, variant);
    const backupFile = backupFiles.find(({ name }) => name === source.name);
    if (backupFile) {
      await extractFile(dependencies, backupFile, destination);
      writtenFiles.push(destination);
    } else if (device.fileNames.has(source.name)) {
      await fileStore.writeBytes(destination, await fileStore.readBytes(source));
      writtenFiles.push(destination);
    }
  }
  return writtenFiles;
}
