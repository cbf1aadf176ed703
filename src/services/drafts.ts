import { deleteDraft, upsertDraft } from '../database/drafts';
import { readUnreferencedPhotoNames } from '../database/photoReferences';
import { toZonedTime } from '../domain/time';
import type { RecordDraft } from '../types/recordDraft';
import { deletePhotoFiles } from './deletePhotoFiles';
import type { AppDependencies } from './dependencies';
import { discardPendingPhotos } from './importPhoto';

/** Joins the database queue before it returns, so writes apply in the order of the calls. */
export function storeDraft(
  { clock, database }: AppDependencies,
  { recordId, draft }: { recordId: number | null; draft: RecordDraft },
): Promise<void> {
  const nowMs = clock.getCurrentTime();
  const recordedAt = draft.recordedAt ?? toZonedTime(nowMs, clock);
  return database.write((sql) => upsertDraft(sql, recordId, { ...draft, recordedAt }, nowMs));
}

/** Deletes the files of those photos that neither a saved record nor a stored draft refers to. */
export async function releasePhotos(
  dependencies: AppDependencies,
  fileNames: readonly string[],
): Promise<void> {
  const unreferencedNames = await dependencies.database.read((sql) =>
    readUnreferencedPhotoNames(sql, fileNames),
  );
  await deletePhotoFiles(dependencies, unreferencedNames);
}

/** Deletes a draft and the photos that only it has. `draft` is null if it did not parse. */
export async function discardDraft(
  dependencies: AppDependencies,
  { recordId, draft }: { recordId: number | null; draft: RecordDraft | null },
): Promise<void> {
  await dependencies.database.write((sql) => deleteDraft(sql, recordId));
  if (!draft) return;
  await discardPendingPhotos(dependencies, draft.pendingPhotos);
  await releasePhotos(
    dependencies,
    draft.photos.map(({ fileName }) => fileName),
  );
}
