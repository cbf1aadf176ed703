import { md5 } from 'js-md5';

import { BODY_SITES } from '../../src/constants/bodySites';
import { PHOTO_VARIANTS } from '../../src/constants/photoVariants';
import { SKIN_CONDITIONS, SYMPTOM_LEVELS } from '../../src/constants/symptoms';
import { BACKUP_EXCLUSIONS } from '../../src/database/backup/tables';
import { insertDose } from '../../src/database/doses';
import { updateDressingArchived } from '../../src/database/dressingTypes';
import { insertReminder } from '../../src/database/reminders';
import { updateSettings } from '../../src/database/settings';
import type { SqlExecutor } from '../../src/device/sqlite';
import { getPhotoFile } from '../../src/domain/photoFiles';
import { addLocalDays } from '../../src/domain/time';
import { createBackup } from '../../src/services/backup/createBackup';
import { prepareRestore } from '../../src/services/backup/prepareRestore';
import { restoreBackup } from '../../src/services/backup/restoreBackup';
import type { TaskControl } from '../../src/services/backup/taskControl';
import type { AppDependencies } from '../../src/services/dependencies';
import type { PreparedRestore } from '../../src/types/backup';
import type { PhotoInput } from '../../src/types/photo';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import { addDressingType, addPhoto, addRecord, buildZonedTime } from './recordBuilders';

const NOTES = ['', '水ぶくれが広がった。\n"要確認" \\ 😢', '["blister"]', '007', "'); --"];

export function createTaskControl(overrides: Partial<TaskControl> = {}): TaskControl {
  return { signal: new AbortController().signal, onProgress: () => undefined, ...overrides };
}

/** Adds a photo whose three files differ from each other and from those of other `label`s. */
export async function addDistinctPhoto(
  dependencies: AppDependencies,
  label: string,
  overrides: Partial<PhotoInput> = {},
): Promise<PhotoInput> {
  const photo = await addPhoto(dependencies, overrides);
  for (const variant of PHOTO_VARIANTS) {
    const content = Buffer.alloc(photo.bytes[variant], md5(`${label} ${variant}`), 'hex');
    await dependencies.fileStore.writeBytes(getPhotoFile(photo.fileName, variant), content);
  }
  return photo;
}

interface DeviceContents {
  recordCount?: number;
  photosPerRecord?: number;
  /** Devices with different labels have the same photo names, with different content. */
  label?: string;
}

/** Returns a device on which every table has rows and every setting differs from its default. */
export async function createUsedDevice(contents: DeviceContents = {}): Promise<FakeDependencies> {
  const { recordCount = 2, photosPerRecord = 1, label = 'original' } = contents;
  const device = await createFakeDependencies();
  const gauzeId = await addDressingType(device, { name: `ガーゼ ${label}`, stock: 500 });
  const bandageId = await addDressingType(device, { name: '包帯', size: '5cm', unit: 'roll' });

  for (let index = 0; index < recordCount; index += 1) {
    const bodySites = [0, 7].map((step) => BODY_SITES[(index + step) % BODY_SITES.length]);
    const photos: PhotoInput[] = [];
    for (let position = 0; position < photosPerRecord; position += 1) {
      photos.push(
        await addDistinctPhoto(device, `${label} ${index} ${position}`, {
          bodySite: position === 1 ? bodySites[0] : null,
          exifTakenAt: position === 1 ? buildZonedTime(device, '2024-02-29') : null,
          isSensitive: position === 1,
        }),
      );
    }
    await addRecord(device, {
      recordedAt: buildZonedTime(device, addLocalDays('2027-01-09', -index)),
      bodySites,
      painLevel: SYMPTOM_LEVELS[index % SYMPTOM_LEVELS.length],
      itchLevel: index % 2 === 0 ? null : 3,
      skinConditions: SKIN_CONDITIONS.slice(0, index % SKIN_CONDITIONS.length),
      note: NOTES[index % NOTES.length],
      photos,
      dressingUses: [{ dressingTypeId: index % 2 === 0 ? gauzeId : bandageId, count: 2 }],
    });
  }

  await device.database.write(async (sql) => {
    await updateDressingArchived(sql, bandageId, true);
    await insertDose(sql, { givenAt: buildZonedTime(device, '2027-01-08'), note: '朝の分' });
    await insertReminder(sql, {
      title: `皮膚科 ${label}`,
      kind: 'clinic',
      dueAt: { localDate: '2027-01-14', minuteOfDay: 630 },
      leadMinutes: 1440,
      repeatInterval: 'none',
    });
    await updateSettings(sql, {
      isOnboardingComplete: true,
      partnerProductUser: true,
      doctorEmail: 'doctor@example.com',
      theme: 'dark',
      lastBackupAt: device.clock.getCurrentTime(),
      backupNoticeDismissedAt: 1_700_000_000_000,
    });
  });
  return device;
}

/** Returns the columns of each table, as the database itself declares them. */
export async function readTableColumns(sql: SqlExecutor): Promise<Record<string, string[]>> {
  const tables = await sql.getAll<{ name: string; columns: string }>(
    `SELECT name, (SELECT json_group_array(name) FROM pragma_table_info(tables.name)) AS columns
     FROM sqlite_schema AS tables WHERE type = 'table'`,
  );
  return Object.fromEntries(tables.map(({ name, columns }) => [name, JSON.parse(columns)]));
}

/** Returns the MD5 of every stored file, by `directory/name`. */
export function readFileChecksums({ fileStore }: FakeDependencies): Record<string, string> {
  return Object.fromEntries([...fileStore.files].map(([key, { bytes }]) => [key, md5(bytes)]));
}

/** Returns all rows but those that belong to the device, and the checksums of all files. */
export async function readUserData(
  device: FakeDependencies,
): Promise<{ rows: Record<string, unknown[]>; files: Record<string, string> }> {
  const rows: Record<string, unknown[]> = {};
  await device.database.read(async (sql) => {
    for (const [table, columns] of Object.entries(await readTableColumns(sql))) {
      if (table in BACKUP_EXCLUSIONS) continue;
      const userColumns = columns.filter((column) => !(`${table}.${column}` in BACKUP_EXCLUSIONS));
      rows[table] = await sql.getAll(`SELECT ${userColumns.join()} FROM ${table} ORDER BY 1, 2`);
    }
  });
  return { rows, files: readFileChecksums(device) };
}

/** Returns the content of a backup of `device`, and leaves no file on it. */
export async function exportBackup(device: AppDependencies): Promise<Uint8Array> {
  const { file } = await createBackup(device, createTaskControl());
  const bytes = await device.fileStore.readBytes(file);
  await device.fileStore.deleteFile(file);
  return bytes;
}

export async function pickBackup(
  device: FakeDependencies,
  bytes: Uint8Array,
  control = createTaskControl(),
): Promise<PreparedRestore> {
  device.filePicker.selectedBytes = bytes;
  const restore = await prepareRestore(device, control);
  if (!restore) throw new Error('prepareRestore reported a cancelled picker');
  return restore;
}

export async function restoreFromBytes(device: FakeDependencies, bytes: Uint8Array): Promise<void> {
  await restoreBackup(device, await pickBackup(device, bytes));
}
