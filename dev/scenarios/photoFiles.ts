import { SENSITIVE_BODY_SITES } from '../../src/constants/bodySites';
import { PHOTO_VARIANTS } from '../../src/constants/photoVariants';
import { getPhotoFile } from '../../src/domain/photoFiles';
import type { PhotoInput } from '../../src/types/photo';
import { type FakeFileStore, getFileKey } from '../../test/fakes/fileStore';
import type { ImageFactory, RecordTemplate, SharedImage } from './history';

/** Returns a function that stores a record's photo files. Equal images share their bytes. */
export function createPhotoWriter(
  fileStore: FakeFileStore,
  createImage: ImageFactory,
): (record: RecordTemplate, modifiedAt: number) => Promise<PhotoInput[]> {
  const images = new Map<string, SharedImage>();
  let photoCount = 0;

  return async (record, modifiedAt) => {
    const photos: PhotoInput[] = [];
    for (const { severity, orientation, bodySite = null } of record.photos) {
      const imageKey = `${severity}-${orientation}`;
      const image = images.get(imageKey) ?? (await createImage({ severity, orientation }));
      images.set(imageKey, image);

      photoCount += 1;
      const fileName = `generated-${photoCount}`;
      for (const variant of PHOTO_VARIANTS) {
        const fileKey = getFileKey(getPhotoFile(fileName, variant));
        fileStore.files.set(fileKey, { bytes: image.variants[variant], modifiedAt });
      }
      const { full, standard, strong } = image.variants;
      photos.push({
        fileName,
        width: image.width,
        height: image.height,
        bytes: { full: full.length, standard: standard.length, strong: strong.length },
        exifTakenAt: null,
        bodySite,
        isSensitive: record.bodySites.some((site) => SENSITIVE_BODY_SITES.includes(site)),
      });
    }
    return photos;
  };
}
