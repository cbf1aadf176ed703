import { PHOTO_VARIANTS } from '../constants/photoVariants';
import type { StoredFile } from '../types/file';
import type { PhotoVariant } from '../types/photo';

/** Returns the file that holds one variant of the photo named `fileName`. */
export function getPhotoFile(fileName: string, variant: PhotoVariant): StoredFile {
  return { directory: 'photos', name: `${fileName}.${variant}.jpg` };
}

export function listPhotoFiles(fileName: string): StoredFile[] {
  return PHOTO_VARIANTS.map((variant) => getPhotoFile(fileName, variant));
}

/** Returns the file that holds a pending photo as it was picked, in any image format. */
export function getSourceFile(fileName: string): StoredFile {
  return { directory: 'photos', name: `${fileName}.source.jpg` };
}

/** Returns the photo's `fileName` for any of its files, such as `<fileName>.full.jpg.partial`. */
export function getPhotoName(storedName: string): string {
  return storedName.replace(/\..*$/, '');
}
