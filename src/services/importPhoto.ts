import { PHOTO_ENCODINGS } from '../constants/photoVariants';
import type { EncodedImage } from '../device/imageProcessor';
import type { PickedPhoto } from '../device/photoPicker';
import { parseExifDateTime } from '../domain/exifDate';
import { getPhotoFile, getSourceFile } from '../domain/photoFiles';
import type { PhotoInput, PhotoVariant } from '../types/photo';
import type { PendingPhoto } from '../types/recordDraft';
import { deletePhotoFiles } from './deletePhotoFiles';
import type { AppDependencies } from './dependencies';

/**
 * Moves picked photos into permanent storage before their import. An import fails mostly on a full
 * disk, which is also when the system purges the cache.
 */
export function storePendingPhotos(
  { idGenerator, photoPicker }: AppDependencies,
  photos: readonly PickedPhoto[],
): Promise<PendingPhoto[]> {
  return Promise.all(
    photos.map(async (photo) => {
      const fileName = idGenerator.generateId();
      await photoPicker.movePhoto(photo, getSourceFile(fileName));
      return { fileName, exifDateTime: photo.exifDateTime };
    }),
  );
}

/** Writes the three variants of `source`, or none if it rejects. `source` is left in place. */
export async function importPhoto(
  dependencies: AppDependencies,
  source: PendingPhoto,
): Promise<PhotoInput> {
  const { clock, fileStore, idGenerator, imageProcessor } = dependencies;
  const fileName = idGenerator.generateId();

  function encodeVariant(sourceUri: string, variant: PhotoVariant): Promise<EncodedImage> {
    const destination = getPhotoFile(fileName, variant);
    return imageProcessor.encodeJpeg(sourceUri, { destination, ...PHOTO_ENCODINGS[variant] });
  }

  try {
    const full = await encodeVariant(fileStore.resolveUri(getSourceFile(source.fileName)), 'full');
    // The source may have 50 megapixels, so it is decoded only once.
    const fullUri = fileStore.resolveUri(getPhotoFile(fileName, 'full'));
    const standard = await encodeVariant(fullUri, 'standard');
    const strong = await encodeVariant(fullUri, 'strong');
    return {
      fileName,
      width: full.width,
      height: full.height,
      bytes: { full: full.bytes, standard: standard.bytes, strong: strong.bytes },
      exifTakenAt: parseExifDateTime(source.exifDateTime, clock),
      bodySite: null,
      isSensitive: false,
    };
  } catch (error) {
    await deletePhotoFiles(dependencies, [fileName]);
    throw error;
  }
}

/** Never rejects: the cleanup at the next launch deletes a file that remains. */
export async function discardPendingPhotos(
  { fileStore }: AppDependencies,
  photos: readonly PendingPhoto[],
): Promise<void> {
  await Promise.allSettled(
    photos.map(({ fileName }) => fileStore.deleteFile(getSourceFile(fileName))),
  );
}
