import { readRecord } from '../../src/database/records';
import { createEditDraft } from '../../src/domain/recordDraft';
import { deleteAllData } from '../../src/services/deleteAllData';
import { deleteRecord } from '../../src/services/deleteRecord';
import { storeDraft } from '../../src/services/drafts';
import { saveRecord } from '../../src/services/saveRecord';
import type { CareRecord, RecordInput } from '../../src/types/record';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import {
  addDistinctPhoto,
  createUsedDevice,
  exportBackup,
  restoreFromBytes,
} from '../support/backups';
import { addRecord } from '../support/recordBuilders';

export interface FaultScenario {
  name: string;
  /** Returns the same device on every call, and the action to run on it. */
  arrange: () => Promise<{
    device: FakeDependencies;
    runAction: (dependencies: FakeDependencies) => Promise<unknown>;
  }>;
}

async function readFirstRecord({ database }: FakeDependencies): Promise<CareRecord> {
  const record = await database.read((sql) => readRecord(sql, 1));
  if (!record) throw new Error('The device has no record with id 1');
  return record;
}

/** Stores a draft with a newly imported photo, as the form does, and returns its input. */
async function fillForm(device: FakeDependencies, recordId: number | null): Promise<RecordInput> {
  const record = await readFirstRecord(device);
  const keptPhotos = recordId === null ? [] : record.photos.slice(1);
  const photos = [...keptPhotos, await addDistinctPhoto(device, 'imported')];
  await storeDraft(device, { recordId, draft: { ...createEditDraft(record), photos } });
  return { ...record, painLevel: 5, photos, dressingUses: [{ dressingTypeId: 1, count: 7 }] };
}

function createSaveScenario(recordId: number | null): FaultScenario['arrange'] {
  return async () => {
    const device = await createUsedDevice({ photosPerRecord: 2 });
    const input = await fillForm(device, recordId);
    return { device, runAction: (dependencies) => saveRecord(dependencies, { recordId, input }) };
  };
}

let backupBytes: Promise<Uint8Array> | undefined;

function createRestoreScenario(
  createDevice: () => Promise<FakeDependencies>,
): FaultScenario['arrange'] {
  return async () => {
    backupBytes ??= createUsedDevice().then(exportBackup);
    const bytes = await backupBytes;
    const device = await createDevice();
    return { device, runAction: (dependencies) => restoreFromBytes(dependencies, bytes) };
  };
}

export const FAULT_SCENARIOS: FaultScenario[] = [
  { name: 'saving a record', arrange: createSaveScenario(null) },
  { name: 'editing a record', arrange: createSaveScenario(1) },
  {
    name: 'deleting a record',
    arrange: async () => {
      const device = await createUsedDevice({ photosPerRecord: 2 });
      await fillForm(device, 1);
      return { device, runAction: (dependencies) => deleteRecord(dependencies, 1) };
    },
  },
  {
    name: 'deleting all data',
    arrange: async () => {
      const device = await createUsedDevice();
      await fillForm(device, null);
      await device.fileStore.writeBytes(
        { directory: 'exports', name: 'report.pdf' },
        new Uint8Array(1),
      );
      return { device, runAction: deleteAllData };
    },
  },
  {
    name: 'restoring on an empty device',
    arrange: createRestoreScenario(createFakeDependencies),
  },
  {
    name: 'restoring over other photos with the same names',
    arrange: createRestoreScenario(() => createUsedDevice({ label: 'current' })),
  },
  {
    name: "restoring the device's own backup",
    arrange: createRestoreScenario(async () => {
      const device = await createUsedDevice();
      await deleteRecord(device, 2);
      await addRecord(device, { photos: [await addDistinctPhoto(device, 'later')] });
      await fillForm(device, null);
      return device;
    }),
  },
];
