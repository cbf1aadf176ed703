import { md5 } from 'js-md5';

import { readPhotoNames } from '../../../src/database/backup/photoNames';
import { getPhotoFile, listPhotoFiles } from '../../../src/domain/photoFiles';
import { restoreBackup } from '../../../src/services/backup/restoreBackup';
import { deleteRecord } from '../../../src/services/deleteRecord';
import { deleteUnreferencedPhotos } from '../../../src/services/deleteUnreferencedPhotos';
import { deleteStaleTemporaryFiles } from '../../../src/services/exportCleanup';
import { createFakeDependencies, type FakeDependencies } from '../../fakes';
import {
  addDistinctPhoto,
  createUsedDevice,
  exportBackup,
  pickBackup,
  readFileChecksums,
  readUserData,
  restoreFromBytes,
} from '../../support/backups';
import { editDatabaseFile } from '../../support/editDatabaseFile';
import { addPhoto, addRecord } from '../../support/recordBuilders';

/** Returns the MD5 of each variant of each photo in the order of ids, whatever its file name. */
async function readPhotoContents(device: FakeDependencies): Promise<string[]> {
  const rows = await device.database.read((sql) =>
    sql.getAll<{ file_name: string }>('SELECT file_name FROM photos ORDER BY id'),
  );
  const files = rows.flatMap((row) => listPhotoFiles(row.file_name));
  return Promise.all(files.map(async (file) => md5(await device.fileStore.readBytes(file))));
}

describe('when the device has other photos under the same names', () => {
  it('changes no current file before the commit', async () => {
    const target = await createUsedDevice({ label: 'current' });
    const checksumsBefore = readFileChecksums(target);

    await pickBackup(target, await exportBackup(await createUsedDevice()));

    expect(readFileChecksums(target)).toMatchObject(checksumsBefore);
  });

  it("gives each record the backup's photo, and keeps no other file", async () => {
    const source = await createUsedDevice({ recordCount: 10 });
    const target = await createUsedDevice({ label: 'current' });

    await restoreFromBytes(target, await exportBackup(source));

    expect(await readPhotoContents(target)).toEqual(await readPhotoContents(source));
    expect(target.fileStore.files.size).toBe(source.fileStore.files.size);
  });
});

describe("with the device's own backup", () => {
  it('needs no space for a second copy of the photos', async () => {
    const device = await createFakeDependencies();
    const bytes = { full: 5_000_000, standard: 1, strong: 1 };
    await addRecord(device, { photos: [await addPhoto(device, { bytes })] });
    const backupBytes = await exportBackup(device);
    device.fileStore.availableBytes = 103_000_000;

    await pickBackup(device, backupBytes);

    expect(await device.fileStore.listFileNames('photos')).toHaveLength(3);
  });

  it('returns to the state at the backup', async () => {
    const device = await createUsedDevice();
    const dataAtBackup = await readUserData(device);
    const bytes = await exportBackup(device);
    await deleteRecord(device, 1);
    await addRecord(device, { photos: [await addDistinctPhoto(device, 'later')] });

    await restoreFromBytes(device, bytes);

    expect(await readUserData(device)).toEqual(dataAtBackup);
  });

  it('repairs a photo file that was damaged on the device', async () => {
    const device = await createUsedDevice();
    const expectedContents = await readPhotoContents(device);
    const bytes = await exportBackup(device);
    await device.fileStore.writeBytes(getPhotoFile('id-1', 'full'), new Uint8Array(5));

    await restoreFromBytes(device, bytes);

    expect(await readPhotoContents(device)).toEqual(expectedContents);
  });

  it('keeps a photo that the backup lacks', async () => {
    const device = await createUsedDevice();
    const expectedContents = await readPhotoContents(device);
    const bytes = await editDatabaseFile(await exportBackup(device), 'DELETE FROM photo_files');

    await restoreFromBytes(device, bytes);

    expect(await readPhotoContents(device)).toEqual(expectedContents);
  });

  it('combines the variants when each side lacks a different one', async () => {
    const device = await createUsedDevice();
    const expectedContents = await readPhotoContents(device);
    const bytes = await editDatabaseFile(
      await exportBackup(device),
      "DELETE FROM photo_files WHERE name = 'id-1.full.jpg'",
    );
    await device.fileStore.deleteFile(getPhotoFile('id-1', 'strong'));

    await restoreFromBytes(device, bytes);

    expect(await readPhotoContents(device)).toEqual(expectedContents);
  });

  it('does not commit if a reused file was deleted after the check', async () => {
    const device = await createUsedDevice();
    const restore = await pickBackup(device, await exportBackup(device));
    await deleteRecord(device, 1);

    await expect(restoreBackup(device, restore)).rejects.toThrow('no longer exists');
  });
});

describe('when a photo file is on neither side', () => {
  it('restores the rest and reports the count', async () => {
    const source = await createUsedDevice({ recordCount: 3 });
    for (const file of listPhotoFiles('id-2')) await source.fileStore.deleteFile(file);
    const target = await createFakeDependencies();
    const restore = await pickBackup(target, await exportBackup(source));

    await restoreBackup(target, restore);

    expect(restore.missingPhotoCount).toBe(1);
    expect(await readUserData(target)).toEqual(await readUserData(source));
  });
});

describe('when the launch cleanups run between the check and the commit', () => {
  it("loses no photo whose name an interrupted restore's files have", async () => {
    const source = await createUsedDevice();
    const bytes = await exportBackup(source);
    const firstLaunch = await createFakeDependencies();
    await pickBackup(firstLaunch, bytes);
    const device = await createFakeDependencies(firstLaunch);
    device.clock.advanceTime(1000);
    const restore = await pickBackup(device, bytes);

    await deleteUnreferencedPhotos(device, device.clock.getCurrentTime());
    await deleteStaleTemporaryFiles(device);
    await restoreBackup(device, restore);

    expect(await readPhotoContents(device)).toEqual(await readPhotoContents(source));
    expect(device.fileStore.files.size).toBe(
      3 * (await device.database.read(readPhotoNames)).length,
    );
  });
});
