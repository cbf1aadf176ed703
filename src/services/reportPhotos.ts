import { COMPRESSION_VARIANTS } from '../constants/share';
import { getPhotoFile } from '../domain/photoFiles';
import type { StoredFile } from '../types/file';
import type { Photo } from '../types/photo';
import type { CareRecord } from '../types/record';
import type { Report } from '../types/report';
import type { Compression } from '../types/share';
import type { AppDependencies } from './dependencies';

/** Returns the file that a PDF embeds for `photo`, or null if it is absent or empty. */
export async function findPhotoFile(
  { fileStore }: AppDependencies,
  photo: Photo,
  compression: Compression,
): Promise<StoredFile | null> {
  const file = getPhotoFile(photo.fileName, COMPRESSION_VARIANTS[compression]);
  const info = await fileStore.getFileInfo(file);
  return info && info.bytes > 0 ? file : null;
}

/** Returns each photo of `report` that has no file, with its record, oldest record first. */
export async function listMissingPhotos(
  dependencies: AppDependencies,
  { records, options }: Report,
): Promise<{ record: CareRecord; photo: Photo }[]> {
  const missingPhotos = [];
  for (const record of records) {
    for (const photo of record.photos) {
      const file = await findPhotoFile(dependencies, photo, options.compression);
      if (!file) missingPhotos.push({ record, photo });
    }
  }
  return missingPhotos;
}
