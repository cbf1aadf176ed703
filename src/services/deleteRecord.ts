import { readPhotoIds } from '../database/photos';
import { deleteRecordDraft, deleteRecordRow } from '../database/recordWrites';
import { applyDressingUses } from './applyDressingUses';
import { deletePhotoFiles } from './deletePhotoFiles';
import type { AppDependencies } from './dependencies';

/** Deletes a record with its edit draft and photo files, and returns its dressings to stock. */
export async function deleteRecord(dependencies: AppDependencies, recordId: number): Promise<void> {
  const fileNames = await dependencies.database.write(async (sql) => {
    const photoIds = await readPhotoIds(sql, recordId);
    await applyDressingUses(sql, recordId, []);
    await deleteRecordDraft(sql, recordId);
    await deleteRecordRow(sql, recordId);
    return [...photoIds.keys()];
  });
  await deletePhotoFiles(dependencies, fileNames);
}
