import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { PhotoPicker, PhotoPickResult, PickedPhoto } from '../photoPicker';
import { detectDiskFull } from './diskSpace';
import { moveIntoStorage, prepareDestination } from './storage';

// With quality 1 the picker copies the file instead of decoding and compressing it.
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1, exif: true };

// Android 7 to 9 ask for storage access inside launchCameraAsync and reject with the first code.
const PERMISSION_ERROR_CODES = ['ERR_USER_REJECTED_PERMISSIONS', 'ERR_MISSING_CAMERA_PERMISSION'];

const EXIF_DATE_TIME_PATTERN = /^\d{4}:\d{2}:\d{2} \d{2}:\d{2}:\d{2}$/;

function toPickedPhoto({ uri, exif }: ImagePickerAsset): PickedPhoto {
  const dateTime = String(exif?.DateTimeOriginal);
  return { uri, exifDateTime: EXIF_DATE_TIME_PATTERN.test(dateTime) ? dateTime : null };
}

function isPermissionError(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && PERMISSION_ERROR_CODES.includes(String(error.code))
  );
}

async function runPicker(launch: () => Promise<ImagePickerResult>): Promise<PhotoPickResult> {
  try {
    const result = await launch();
    if (result.canceled) return { status: 'cancelled' };
    return { status: 'picked', photos: result.assets.map(toPickedPhoto) };
  } catch (error) {
    if (isPermissionError(error)) return { status: 'denied' };
    throw error;
  }
}

export const photoPicker: PhotoPicker = {
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) return { status: 'denied' };
    return detectDiskFull(() => runPicker(() => launchCameraAsync(PICKER_OPTIONS)));
  },

  async pickPhotos(limit) {
    // A selectionLimit of 0 means unlimited. Both platforms enforce any other value natively.
    if (limit < 1) throw new RangeError(`limit must be at least 1, but is ${limit}`);
    const options = {
      ...PICKER_OPTIONS,
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: limit,
    };
    return detectDiskFull(() => runPicker(() => launchImageLibraryAsync(options)));
  },

  async getPendingPhotos() {
    const result = await getPendingResultAsync();
    if (result === null) return [];
    if ('code' in result) throw new Error(`Pending pick failed: ${result.code} ${result.message}`);
    return result.canceled ? [] : result.assets.map(toPickedPhoto);
  },

  movePhoto: ({ uri }, destination) =>
    detectDiskFull(() =>
      // For an unknown media type Android returns the content:// URI of the user's original.
      uri.startsWith('file://')
        ? moveIntoStorage(new File(uri), destination)
        : new File(uri).copy(prepareDestination(destination)),
    ),
};
