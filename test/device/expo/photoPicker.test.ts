import * as ImagePicker from 'expo-image-picker';

import { photoPicker } from '../../../src/device/expo/photoPicker';
import { DiskFullError } from '../../../src/domain/errors';
import {
  addFile,
  CACHE_URI,
  DOCUMENT_URI,
  listFileUris,
  resetFileSystem,
} from './expoFileSystemMock';

jest.mock('expo-file-system', () => jest.requireActual('./expoFileSystemMock'));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const getPendingResult = ImagePicker.getPendingResultAsync as jest.Mock;
const launchCamera = ImagePicker.launchCameraAsync as jest.Mock;
const launchLibrary = ImagePicker.launchImageLibraryAsync as jest.Mock;
const requestPermission = ImagePicker.requestCameraPermissionsAsync as jest.Mock;

const URI = `${CACHE_URI}ImagePicker/a.jpg`;
const DATE_TIME = '2027:01:10 20:15:00';
const PICKED = { canceled: false, assets: [{ uri: URI, exif: { DateTimeOriginal: DATE_TIME } }] };
const CANCELLED = { canceled: true, assets: null };
const PHOTO = { uri: URI, exifDateTime: DATE_TIME };

beforeEach(() => {
  resetFileSystem();
  jest.resetAllMocks();
  requestPermission.mockResolvedValue({ granted: true });
  launchCamera.mockResolvedValue(PICKED);
  launchLibrary.mockResolvedValue(PICKED);
});

describe('takePhoto', () => {
  test('asks for an uncompressed image with EXIF', async () => {
    await photoPicker.takePhoto();

    expect(launchCamera).toHaveBeenCalledWith({ mediaTypes: ['images'], quality: 1, exif: true });
  });

  test('returns the photo with its EXIF date', async () => {
    expect(await photoPicker.takePhoto()).toEqual({ status: 'picked', photos: [PHOTO] });
  });

  test('reports a cancel', async () => {
    launchCamera.mockResolvedValue(CANCELLED);

    expect(await photoPicker.takePhoto()).toEqual({ status: 'cancelled' });
  });

  test('does not open the camera without permission', async () => {
    requestPermission.mockResolvedValue({ granted: false });

    expect(await photoPicker.takePhoto()).toEqual({ status: 'denied' });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  test.each(['ERR_USER_REJECTED_PERMISSIONS', 'ERR_MISSING_CAMERA_PERMISSION'])(
    'reports %s as denied',
    async (code) => {
      launchCamera.mockRejectedValue(Object.assign(new Error(), { code }));

      expect(await photoPicker.takePhoto()).toEqual({ status: 'denied' });
    },
  );

  test('passes on any other error', async () => {
    const error = Object.assign(new Error(), { code: 'ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT' });
    launchCamera.mockRejectedValue(error);

    await expect(photoPicker.takePhoto()).rejects.toBe(error);
  });
});

describe('pickPhotos', () => {
  test('asks for up to the limit of images, in the order chosen', async () => {
    await photoPicker.pickPhotos(4);

    expect(launchLibrary).toHaveBeenCalledWith({
      mediaTypes: ['images'],
      quality: 1,
      exif: true,
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: 4,
    });
  });

  test('requests no permission', async () => {
    await photoPicker.pickPhotos(1);

    expect(requestPermission).not.toHaveBeenCalled();
  });

  test('rejects a limit of 0, which the picker reads as unlimited', async () => {
    await expect(photoPicker.pickPhotos(0)).rejects.toThrow(RangeError);
  });

  test.each([null, {}, { DateTimeOriginal: '    :  :     :  :  ' }])(
    'returns no date for the EXIF %j',
    async (exif) => {
      launchLibrary.mockResolvedValue({ canceled: false, assets: [{ uri: URI, exif }] });

      expect(await photoPicker.pickPhotos(1)).toMatchObject({ photos: [{ exifDateTime: null }] });
    },
  );

  test('reports a full disk', async () => {
    launchLibrary.mockRejectedValue(new Error('Failed to write a file: ENOSPC'));

    await expect(photoPicker.pickPhotos(1)).rejects.toThrow(DiskFullError);
  });
});

describe('getPendingPhotos', () => {
  test('returns the photos of an interrupted pick', async () => {
    getPendingResult.mockResolvedValue(PICKED);

    expect(await photoPicker.getPendingPhotos()).toEqual([PHOTO]);
  });

  test.each([null, CANCELLED])('returns no photos for %j', async (result) => {
    getPendingResult.mockResolvedValue(result);

    expect(await photoPicker.getPendingPhotos()).toEqual([]);
  });

  test('rejects for an error result', async () => {
    getPendingResult.mockResolvedValue({ code: 'ERR_READ', message: 'Cannot read the file' });

    await expect(photoPicker.getPendingPhotos()).rejects.toThrow('ERR_READ');
  });
});

describe('movePhoto', () => {
  const DESTINATION = { directory: 'photos', name: 'b.jpg' } as const;
  const DESTINATION_URI = `${DOCUMENT_URI}photos/b.jpg`;

  test("moves the picker's copy out of the cache", async () => {
    addFile(URI);

    await photoPicker.movePhoto(PHOTO, DESTINATION);

    expect(listFileUris()).toEqual([DESTINATION_URI]);
  });

  test("keeps the user's original behind a content URI", async () => {
    const uri = 'content://media/picker/1';
    addFile(uri);

    await photoPicker.movePhoto({ uri, exifDateTime: null }, DESTINATION);

    expect(listFileUris()).toEqual([uri, DESTINATION_URI]);
  });
});
