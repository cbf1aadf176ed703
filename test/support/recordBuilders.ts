import { PHOTO_VARIANTS } from '../../src/constants/photoVariants';
import {
  insertDressingType,
  readDressingStock,
  updateDressingArchived,
} from '../../src/database/dressingTypes';
import { readRecord } from '../../src/database/records';
import { getPhotoFile } from '../../src/domain/photoFiles';
import { resolveWallTime, toZonedTime } from '../../src/domain/time';
import type { AppDependencies } from '../../src/services/dependencies';
import { storePendingPhotos } from '../../src/services/importPhoto';
import { saveRecord, type SaveRecordResult } from '../../src/services/saveRecord';
import type { DressingType } from '../../src/types/dressing';
import type { PhotoInput } from '../../src/types/photo';
import type { CareRecord, RecordInput } from '../../src/types/record';
import type { LocalDate, ZonedTime } from '../../src/types/time';
import type { FakeDependencies } from '../fakes';
import type { PhotoDescription } from '../fakes/photoPicker';
import { buildWallTime } from './reminderBuilders';

/** Returns the instant at which the clock's time zone shows `time` (`HH:mm`) on `localDate`. */
export function buildZonedTime(
  { clock }: AppDependencies,
  localDate: LocalDate,
  time = '09:00',
): ZonedTime {
  return resolveWallTime(buildWallTime(localDate, time), clock);
}

/** Defaults to the left hand with pain 2, at the clock's current time. */
export function buildRecordInput(
  { clock }: AppDependencies,
  overrides: Partial<RecordInput> = {},
): RecordInput {
  return {
    recordedAt: toZonedTime(clock.getCurrentTime(), clock),
    bodySites: ['left_hand'],
    painLevel: 2,
    itchLevel: null,
    skinConditions: [],
    note: '',
    photos: [],
    dressingUses: [],
    ...overrides,
  };
}

/** Saves a new record and returns its id. */
export async function addRecord(
  dependencies: AppDependencies,
  overrides: Partial<RecordInput> = {},
): Promise<number> {
  const input = buildRecordInput(dependencies, overrides);
  const { recordId } = await saveRecord(dependencies, { recordId: null, input });
  return recordId;
}

export async function readStoredRecord(
  { database }: AppDependencies,
  recordId: number,
): Promise<CareRecord> {
  const record = await database.read((sql) => readRecord(sql, recordId));
  if (!record) throw new Error(`No record has recordId ${recordId}`);
  return record;
}

/** Saves a stored record again with `changes` applied. */
export async function changeRecord(
  dependencies: AppDependencies,
  recordId: number,
  changes: Partial<RecordInput>,
): Promise<SaveRecordResult> {
  const record = await readStoredRecord(dependencies, recordId);
  return saveRecord(dependencies, { recordId, input: { ...record, ...changes } });
}

/** Writes a photo's three files, as an import does. They have the stated sizes but no image. */
export async function addPhoto(
  { fileStore, idGenerator }: AppDependencies,
  overrides: Partial<PhotoInput> = {},
): Promise<PhotoInput> {
  const photo: PhotoInput = {
    fileName: idGenerator.generateId(),
    width: 2048,
    height: 1536,
    bytes: { full: 400, standard: 100, strong: 30 },
    exifTakenAt: null,
    bodySite: null,
    isSensitive: false,
    ...overrides,
  };
  for (const variant of PHOTO_VARIANTS) {
    const file = getPhotoFile(photo.fileName, variant);
    await fileStore.writeBytes(file, new Uint8Array(photo.bytes[variant]));
  }
  return photo;
}

/** Stores a picked photo that has not been imported. */
export async function addPendingPhoto(
  dependencies: FakeDependencies,
  description?: PhotoDescription,
) {
  const pickedPhoto = dependencies.photoPicker.createPickedPhoto(description);
  const [pendingPhoto] = await storePendingPhotos(dependencies, [pickedPhoto]);
  return pendingPhoto;
}

/** Stores a type, by default `ガーゼ` with no size and a stock of 10, and returns its id. */
export function addDressingType(
  { database }: AppDependencies,
  { isArchived = false, ...overrides }: Partial<Omit<DressingType, 'id'>> = {},
): Promise<number> {
  return database.write(async (sql) => {
    const id = await insertDressingType(sql, {
      name: 'ガーゼ',
      size: '',
      unit: 'sheet',
      stock: 10,
      lowStockAt: 0,
      unitsPerBox: 10,
      ...overrides,
    });
    await updateDressingArchived(sql, id, isArchived);
    return id;
  });
}

export async function readStock(
  { database }: AppDependencies,
  dressingTypeId: number,
): Promise<number> {
  const { stock } = await database.read((sql) => readDressingStock(sql, dressingTypeId));
  return stock;
}

/** Saves a record that uses `count` of one type, now or on `localDate`, and returns its id. */
export function addDressingUse(
  dependencies: AppDependencies,
  dressingTypeId: number,
  count: number,
  localDate?: LocalDate,
): Promise<number> {
  return addRecord(dependencies, {
    ...(localDate && { recordedAt: buildZonedTime(dependencies, localDate) }),
    dressingUses: [{ dressingTypeId, count }],
  });
}
