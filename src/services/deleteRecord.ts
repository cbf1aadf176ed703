import { deleteDraft, readDraft } from '../database/drafts';
import { readPhotoIds } from '../database/photos';
import { deleteRecordRow } from '../database/recordWrites';
import { EMPTY_DRAFT } from '../domain/recordDraft';
import { applyDressingUses } from './applyDressingUses';
import { deletePhotoFiles } from './deletePhotoFiles';
import type { AppDependencies } from './dependencies';
import { discardPendingPhotos } from './importPhoto';

/** Deletes a record, its edit draft and the photos of both, and returns its dressings to stock. */
export async function deleteRecord(dependencies: AppDependencies, recordId: number): Promise<void> {
  const { photoIds, draft } = await dependencies.database.write(async (sql) => {
    const photoIds = await readPhotoIds(sql, recordId);
    const entry = await readDraft(sql, recordId);
    await applyDressingUses(sql, recordId, []);
    await deleteDraft(sql, recordId);
    await deleteRecordRow(sql, recordId);
    return { photoIds, draft: entry?.draft ?? EMPTY_DRAFT };
  });

  const fileNames = new Set([...photoIds.keys(), ...draft.photos.map(({ fileName }) => fileName)]);
  await deletePhotoFiles(dependencies, [...fileNames]);
  await discardPendingPhotos(dependencies, draft.pendingPhotos);
}
