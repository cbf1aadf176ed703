import { DiskFullError } from '../../src/domain/errors';
import { getPhotoFile, getSourceFile } from '../../src/domain/photoFiles';
import { importPhoto } from '../../src/services/importPhoto';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import { decodeFakeImage } from '../fakes/image';
import { addPendingPhoto } from '../support/recordBuilders';

let dependencies: FakeDependencies;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
});

it.each([
  ['full', 2048],
  ['standard', 1024],
  ['strong', 640],
] as const)('writes the %s variant at %i px and returns its byte count', async (variant, width) => {
  const photo = await importPhoto(dependencies, await addPendingPhoto(dependencies));

  const bytes = await dependencies.fileStore.readBytes(getPhotoFile(photo.fileName, variant));
  expect(decodeFakeImage(bytes).width).toBe(width);
  expect(photo.bytes[variant]).toBe(bytes.length);
});

it('reads the EXIF date in the device’s time zone', async () => {
  const source = await addPendingPhoto(dependencies, {
    exifDateTime: '2022:08:14 14:12:31',
  });

  const photo = await importPhoto(dependencies, source);

  expect(photo.exifTakenAt?.epochMs).toBe(Date.parse('2022-08-14T14:12:31+09:00'));
});

it.each(['0000:00:00 00:00:00', '2023:02:30 10:00:00', '2023:02:01 25:00:00'])(
  'ignores the impossible EXIF date %s',
  async (exifDateTime) => {
    const source = await addPendingPhoto(dependencies, { exifDateTime });

    expect((await importPhoto(dependencies, source)).exifTakenAt).toBeNull();
  },
);

it('leaves only the source when a later variant fails', async () => {
  const { fileStore, imageProcessor } = dependencies;
  const source = await addPendingPhoto(dependencies);
  const { encodeJpeg } = imageProcessor;
  jest
    .spyOn(imageProcessor, 'encodeJpeg')
    .mockImplementationOnce(encodeJpeg)
    .mockRejectedValueOnce(new DiskFullError());

  await expect(importPhoto(dependencies, source)).rejects.toThrow(DiskFullError);

  expect(await fileStore.listFileNames('photos')).toEqual([getSourceFile(source.fileName).name]);
});
