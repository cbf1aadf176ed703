import { readSettings } from '../../../src/database/settings';
import { InsufficientSpaceError } from '../../../src/domain/backupErrors';
import { discardRestore } from '../../../src/services/backup/discardRestore';
import { prepareRestore } from '../../../src/services/backup/prepareRestore';
import { restoreBackup } from '../../../src/services/backup/restoreBackup';
import { syncReminders } from '../../../src/services/syncReminders';
import { createFakeDependencies } from '../../fakes';
import {
  createTaskControl,
  createUsedDevice,
  exportBackup,
  pickBackup,
  readUserData,
  restoreFromBytes,
} from '../../support/backups';
import { editDatabaseFile } from '../../support/editDatabaseFile';
import { addPhoto, addRecord, buildZonedTime, changeRecord } from '../../support/recordBuilders';

describe('a restore', () => {
  it('reproduces every row and photo of 400 records with 1,200 photos', async () => {
    const source = await createUsedDevice({ recordCount: 400, photosPerRecord: 3 });
    const target = await createFakeDependencies();

    await restoreFromBytes(target, await exportBackup(source));

    const { rows, files } = await readUserData(target);
    expect(rows).toEqual((await readUserData(source)).rows);
    expect(target.fileStore.files).toEqual(source.fileStore.files);
    expect([rows.records.length, rows.photos.length, Object.keys(files).length]).toEqual([
      400, 1200, 3600,
    ]);
  });

  it("accepts a backup made after an edit of a record's date, sites and pain", async () => {
    const source = await createUsedDevice({ photosPerRecord: 2 });
    await changeRecord(source, 1, {
      recordedAt: buildZonedTime(source, '2026-12-31'),
      bodySites: ['left_knee'],
      painLevel: 5,
    });
    const target = await createFakeDependencies();

    await restoreFromBytes(target, await exportBackup(source));

    expect(await readUserData(target)).toEqual(await readUserData(source));
  });

  it('restores the backup of a device with no data', async () => {
    const target = await createUsedDevice();

    await restoreFromBytes(target, await exportBackup(await createFakeDependencies()));

    expect(await readUserData(target)).toMatchObject({ rows: { records: [] } });
    expect(target.fileStore.files.size).toBe(0);
  });

  it('ignores unknown tables and columns', async () => {
    const source = await createUsedDevice();
    const bytes = await editDatabaseFile(
      await exportBackup(source),
      'CREATE TABLE extra (value); ALTER TABLE records ADD COLUMN extra TEXT',
    );
    const target = await createFakeDependencies();

    await restoreFromBytes(target, bytes);

    expect(await readUserData(target)).toEqual(await readUserData(source));
  });

  it('completes onboarding', async () => {
    const target = await createFakeDependencies();

    await restoreFromBytes(target, await exportBackup(await createUsedDevice()));

    expect(await target.database.read(readSettings)).toMatchObject({ isOnboardingComplete: true });
  });

  it('dates the last backup with the time of the restored one', async () => {
    const source = await createFakeDependencies();
    source.clock.setTime(1_790_000_000_000);
    const target = await createFakeDependencies();

    await restoreFromBytes(target, await exportBackup(source));

    expect((await target.database.read(readSettings)).lastBackupAt).toBe(1_790_000_000_000);
  });

  it("deletes the device's drafts", async () => {
    const device = await createUsedDevice();
    const bytes = await exportBackup(device);
    await device.database.write((sql) => sql.run("INSERT INTO drafts VALUES (1, '{}', 0)"));

    await restoreFromBytes(device, bytes);

    expect(await device.database.read((sql) => sql.getAll('SELECT * FROM drafts'))).toEqual([]);
  });

  it("replaces the device's notifications with those of the restored reminders", async () => {
    const target = await createUsedDevice({ label: 'current' });
    await syncReminders(target);

    await restoreFromBytes(target, await exportBackup(await createUsedDevice()));

    expect(target.reminderScheduler.getPendingRequests()).toMatchObject([
      { title: '皮膚科 original' },
    ]);
  });

  it('asks for the notification permission that onboarding would have asked for', async () => {
    const target = await createFakeDependencies();
    target.reminderScheduler.permissionStatus = 'undetermined';

    await restoreFromBytes(target, await exportBackup(await createUsedDevice()));

    expect(target.reminderScheduler.getPendingRequests()).toHaveLength(1);
  });

  it("does not take the notification permission from the backup's device", async () => {
    const source = await createUsedDevice();
    await syncReminders(source);
    const target = await createFakeDependencies();
    target.reminderScheduler.permissionStatus = 'denied';

    await restoreFromBytes(target, await exportBackup(source));

    expect(await target.database.read(readSettings)).toMatchObject({ notificationsAllowed: false });
  });
});

describe('a restore that does not commit', () => {
  it('reports the counts of both sides and the records that are newer', async () => {
    const device = await createUsedDevice({ recordCount: 2 });
    const bytes = await exportBackup(device);
    device.clock.advanceTime(1000);
    await addRecord(device);

    const restore = await pickBackup(device, bytes);

    expect(restore).toMatchObject({
      backupCounts: { records: 2, photos: 2, doses: 1, dressingTypes: 2, reminders: 1 },
      currentCounts: { records: 3, photos: 2 },
      newerRecordCount: 1,
    });
  });

  it('returns null if the picker is cancelled', async () => {
    const device = await createUsedDevice();

    expect(await prepareRestore(device, createTaskControl())).toBeNull();
  });

  it('leaves nothing when it is cancelled during the check', async () => {
    const bytes = await exportBackup(await createUsedDevice({ recordCount: 3 }));
    const target = await createUsedDevice({ label: 'current' });
    const dataBefore = await readUserData(target);
    const controller = new AbortController();

    const restore = pickBackup(target, bytes, {
      signal: controller.signal,
      onProgress: ({ completedCount }) => completedCount === 1 && controller.abort(),
    });

    await expect(restore).rejects.toThrow('aborted');
    expect(await readUserData(target)).toEqual(dataBefore);
  });

  it('leaves nothing when it is discarded after the check', async () => {
    const bytes = await exportBackup(await createUsedDevice({ recordCount: 3 }));
    const target = await createUsedDevice({ label: 'current' });
    const dataBefore = await readUserData(target);

    await discardRestore(target, await pickBackup(target, bytes));

    expect(await readUserData(target)).toEqual(dataBefore);
  });

  it('leaves nothing when the database runs out of space', async () => {
    const bytes = await exportBackup(await createUsedDevice({ recordCount: 100 }));
    const target = await createUsedDevice({ label: 'current' });
    const dataBefore = await readUserData(target);
    await target.database.read((sql) => sql.execute('PRAGMA max_page_count = 1'));

    await expect(restoreFromBytes(target, bytes)).rejects.toThrow('database or disk is full');
    expect(await readUserData(target)).toEqual(dataBefore);
  });

  it('keeps the current data if the system has purged the staging database', async () => {
    const bytes = await exportBackup(await createUsedDevice());
    const target = await createUsedDevice({ label: 'current' });
    const dataBefore = await readUserData(target);
    const restore = await pickBackup(target, bytes);
    await target.fileStore.clearDirectory('temporary');

    await expect(restoreBackup(target, restore)).rejects.toThrow('no such table');
    expect(await readUserData(target)).toEqual(dataBefore);
  });

  it('is refused if the photos do not fit in the free space', async () => {
    const source = await createFakeDependencies();
    const bytes = { full: 5_000_000, standard: 1, strong: 1 };
    await addRecord(source, { photos: [await addPhoto(source, { bytes })] });
    const target = await createFakeDependencies();
    target.fileStore.availableBytes = 103_000_000;

    const restore = pickBackup(target, await exportBackup(source));

    await expect(restore).rejects.toThrow(InsufficientSpaceError);
  });
});
