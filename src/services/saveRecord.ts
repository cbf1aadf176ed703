import { deleteDraft } from '../database/drafts';
import { readPhotoIds } from '../database/photos';
import { insertRecord, updateRecord } from '../database/recordWrites';
import type { StockShortage } from '../types/dressing';
import type { RecordInput } from '../types/record';
import { applyDressingUses } from './applyDressingUses';
import { deletePhotoFiles } from './deletePhotoFiles';
import type { AppDependencies } from './dependencies';

export interface SaveRecordResult {
  recordId: number;
  shortages: StockShortage[];
}

function createRecord(
  { database, clock }: AppDependencies,
  input: RecordInput,
): Promise<SaveRecordResult> {
  return database.write(async (sql) => {
    const { uses, shortages } = await applyDressingUses(sql, null, input.dressingUses);
    const storedInput = { ...input, dressingUses: uses };
    const recordId = await insertRecord(sql, storedInput, clock.getCurrentTime());
    await deleteDraft(sql, null);
    return { recordId, shortages };
  });
}

async function editRecord(
  dependencies: AppDependencies,
  recordId: number,
  input: RecordInput,
): Promise<SaveRecordResult> {
  const { database, clock } = dependencies;
  const { shortages, previousFileNames } = await database.write(async (sql) => {
    const photoIds = await readPhotoIds(sql, recordId);
    const { uses, shortages } = await applyDressingUses(sql, recordId, input.dressingUses);
    await updateRecord(sql, recordId, { ...input, dressingUses: uses }, clock.getCurrentTime());
    await deleteDraft(sql, recordId);
    return { shortages, previousFileNames: [...photoIds.keys()] };
  });

  const removedFileNames = previousFileNames.filter(
    (fileName) => !input.photos.some((photo) => photo.fileName === fileName),
  );
  await deletePhotoFiles(dependencies, removedFileNames);
  return { recordId, shortages };
}

/**
 * Stores a record, adjusts stock and deletes the record's draft, in one transaction. `recordId`
 * is null for a new record. The files of `input.photos` must exist already.
 */
export function saveRecord(
  dependencies: AppDependencies,
  { recordId, input }: { recordId: number | null; input: RecordInput },
): Promise<SaveRecordResult> {
  return recordId === null
    ? createRecord(dependencies, input)
    : editRecord(dependencies, recordId, input);
}
