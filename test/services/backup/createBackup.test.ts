import { readSettings } from '../../../src/database/settings';
import { InsufficientSpaceError } from '../../../src/domain/backupErrors';
import { getPhotoFile } from '../../../src/domain/photoFiles';
import { DAY_MS } from '../../../src/domain/time';
import { createBackup, estimateBackup } from '../../../src/services/backup/createBackup';
import { shareBackup } from '../../../src/services/backup/shareBackup';
import { deleteExpiredExports } from '../../../src/services/exportCleanup';
import { createFakeDependencies } from '../../fakes';
import {
  createTaskControl,
  createUsedDevice,
  exportBackup,
  readUserData,
} from '../../support/backups';
import { addPhoto, addRecord } from '../../support/recordBuilders';

describe('createBackup', () => {
  it('estimates the size within 2%', async () => {
    const device = await createFakeDependencies();
    const bytes = { full: 900_000, standard: 120_000, strong: 30_000 };
    await addRecord(device, { photos: [await addPhoto(device, { bytes })] });
    const estimate = await estimateBackup(device);

    const backup = await createBackup(device, createTaskControl());

    expect(Math.abs(backup.bytes / estimate.bytes - 1)).toBeLessThan(0.02);
  });

  it('reports progress before each photo', async () => {
    const device = await createUsedDevice({ recordCount: 2 });
    const onProgress = jest.fn();

    await createBackup(device, createTaskControl({ onProgress }));

    expect(onProgress.mock.calls).toEqual([
      [{ completedCount: 0, totalCount: 2 }],
      [{ completedCount: 1, totalCount: 2 }],
    ]);
  });

  it('keeps the screen awake while it works', async () => {
    const device = await createUsedDevice({ recordCount: 1 });
    const activeTaskCounts: number[] = [];
    const onProgress = () => activeTaskCounts.push(device.keepAwake.activeTaskCount);

    await createBackup(device, createTaskControl({ onProgress }));

    expect(activeTaskCounts).toEqual([1]);
  });

  it('counts photos whose files are absent or empty', async () => {
    const device = await createUsedDevice({ recordCount: 3 });
    await device.fileStore.deleteFile(getPhotoFile('id-1', 'full'));
    await device.fileStore.deleteFile(getPhotoFile('id-1', 'strong'));
    await device.fileStore.writeBytes(getPhotoFile('id-2', 'full'), new Uint8Array());

    const backup = await createBackup(device, createTaskControl());

    expect(backup).toMatchObject({ missingPhotoCount: 2, counts: { photos: 3 } });
  });

  it('rejects rather than omit a photo that exists but cannot be read', async () => {
    const device = await createUsedDevice();
    jest.spyOn(device.fileStore, 'computeMd5').mockRejectedValueOnce(new Error('EIO'));

    await expect(createBackup(device, createTaskControl())).rejects.toThrow('EIO');
  });

  it('writes nothing if the free space is insufficient', async () => {
    const device = await createUsedDevice();
    device.fileStore.availableBytes = 10_000_000;
    const createSnapshot = jest.spyOn(device.database, 'createSnapshot');

    await expect(createBackup(device, createTaskControl())).rejects.toThrow(InsufficientSpaceError);
    expect(createSnapshot).not.toHaveBeenCalled();
  });

  it('leaves no file when it is cancelled', async () => {
    const device = await createUsedDevice();
    const dataBefore = await readUserData(device);
    const controller = new AbortController();

    const backup = createBackup(device, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(backup).rejects.toThrow('aborted');
    expect(await readUserData(device)).toEqual(dataBefore);
  });

  it('leaves no text of a draft in the file', async () => {
    const device = await createUsedDevice();
    await device.database.write((sql) => sql.run("INSERT INTO drafts VALUES (0, 'unsaved', 0)"));

    const bytes = await exportBackup(device);

    expect(Buffer.from(bytes).includes('unsaved')).toBe(false);
  });
});

describe('shareBackup', () => {
  it('names the file with its local date', async () => {
    const device = await createUsedDevice();
    device.clock.setTime('2027-01-11T00:30:00+09:00');

    await shareBackup(device, await createBackup(device, createTaskControl()));

    expect(device.shareSheet.sharedFiles).toMatchObject([
      { type: 'backup', file: { name: 'teate-biyori-backup_2027-01-11.sqlite' } },
    ]);
  });

  it('does not count the backup as made', async () => {
    const device = await createFakeDependencies();

    await shareBackup(device, await createBackup(device, createTaskControl()));

    expect(await device.database.read(readSettings)).toMatchObject({ lastBackupAt: null });
  });

  it('keeps the file on iOS, where the sheet may still be open', async () => {
    const device = await createFakeDependencies();

    await shareBackup(device, await createBackup(device, createTaskControl()));

    expect(await device.fileStore.listFileNames('exports')).toHaveLength(1);
  });

  it('deletes the file if the sheet fails to open', async () => {
    const device = await createFakeDependencies();
    device.shareSheet.error = new Error('No current activity');
    const backup = await createBackup(device, createTaskControl());

    await expect(shareBackup(device, backup)).rejects.toThrow('No current activity');

    expect(device.fileStore.files.size).toBe(0);
  });

  it('keeps the file for 24 hours on Android', async () => {
    const device = await createFakeDependencies();
    device.shareSheet.platform = 'android';
    await shareBackup(device, await createBackup(device, createTaskControl()));

    const fileCounts: number[] = [];
    for (const elapsedMs of [DAY_MS - 1, 1]) {
      device.clock.advanceTime(elapsedMs);
      await deleteExpiredExports(device);
      fileCounts.push(device.fileStore.files.size);
    }

    expect(fileCounts).toEqual([1, 0]);
  });
});
