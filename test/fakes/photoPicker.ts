import type { PhotoPicker, PhotoPickResult, PickedPhoto } from '../../src/device/photoPicker';
import { getFileKey, type FakeFileStore } from './fileStore';
import { encodeFakeImage } from './image';
import { runAsync } from './runAsync';

/** A photo that the user chooses. `{}` is a 4032×3024 photo with no EXIF date. */
export interface PhotoDescription {
  width?: number;
  height?: number;
  exifDateTime?: string;
  /** A file that the image processor rejects. */
  isCorrupt?: boolean;
}

export interface FakePhotoPicker extends PhotoPicker {
  /** What the user chooses in each pick: one photo by default. An empty list cancels. */
  selection: PhotoDescription[];
  isDenied: boolean;
  /** The result of a pick during which Android killed the process. */
  pendingSelection: PhotoDescription[];
  /** Puts a new, distinct photo in the picker's cache without opening the picker. */
  createPickedPhoto: (description?: PhotoDescription) => PickedPhoto;
}

export function createFakePhotoPicker(fileStore: FakeFileStore): FakePhotoPicker {
  let photoCount = 0;

  function createPickedPhoto(description: PhotoDescription = {}): PickedPhoto {
    const { width = 4032, height = 3024, exifDateTime = null, isCorrupt = false } = description;
    photoCount += 1;
    const uri = `file:///cache/ImagePicker/${photoCount}.jpg`;
    const bytes = encodeFakeImage({ width, height, seed: photoCount });
    fileStore.moduleCacheFiles.set(uri, isCorrupt ? bytes.fill(0) : bytes);
    return { uri, exifDateTime };
  }

  function pickSelection(limit: number): PhotoPickResult {
    if (limit < 1) throw new Error(`limit must be at least 1, got ${limit}`);
    if (photoPicker.isDenied) return { status: 'denied' };
    const photos = photoPicker.selection.slice(0, limit).map(createPickedPhoto);
    return photos.length > 0 ? { status: 'picked', photos } : { status: 'cancelled' };
  }

  const photoPicker: FakePhotoPicker = {
    selection: [{}],
    isDenied: false,
    pendingSelection: [],
    createPickedPhoto,
    takePhoto: () => runAsync(() => pickSelection(1)),
    pickPhotos: (limit) => runAsync(() => pickSelection(limit)),
    getPendingPhotos: () =>
      runAsync(() => photoPicker.pendingSelection.splice(0).map(createPickedPhoto)),
    movePhoto: ({ uri }, destination) =>
      runAsync(() => {
        const bytes = fileStore.moduleCacheFiles.get(uri);
        if (!bytes) throw new Error(`No file at uri ${uri}`);
        // A moved file keeps its modification time, which may be long ago.
        fileStore.files.set(getFileKey(destination), { bytes, modifiedAt: 0 });
        fileStore.moduleCacheFiles.delete(uri);
      }),
  };
  return photoPicker;
}
