import { Mutex } from 'async-mutex';

import { readDrafts } from '../database/drafts';
import { addImportedPhoto, addPendingPhotos } from '../domain/draftPhotos';
import type { PendingPhoto, RecordDraft } from '../types/recordDraft';
import type { AppDependencies } from './dependencies';
import { storeDraft } from './drafts';
import { discardPendingPhotos, importPhoto, storePendingPhotos } from './importPhoto';

const recoveryLock = new Mutex();

/** The form stores its draft before it opens the picker, so that draft is the latest. */
async function addToLatestDraft(
  dependencies: AppDependencies,
  photos: PendingPhoto[],
): Promise<void> {
  const [entry] = await dependencies.database.read(readDrafts);
  if (!entry?.draft) throw new Error(`No readable draft for ${photos.length} pending photos`);

  const { recordId } = entry;
  let draft: RecordDraft = addPendingPhotos(entry.draft, photos);
  await storeDraft(dependencies, { recordId, draft });
  for (const source of draft.pendingPhotos) {
    draft = addImportedPhoto(draft, source, await importPhoto(dependencies, source));
    await storeDraft(dependencies, { recordId, draft });
    await discardPendingPhotos(dependencies, [source]);
  }
}

/**
 * Imports the result of a pick during which Android killed the process, and resolves to true if
 * there was one. A photo whose import rejects stays pending in its draft, for a retry on the form.
 */
export function recoverPendingPhotos(dependencies: AppDependencies): Promise<boolean> {
  return recoveryLock.runExclusive(async () => {
    const photos = await dependencies.photoPicker.getPendingPhotos();
    if (photos.length > 0) {
      await addToLatestDraft(dependencies, await storePendingPhotos(dependencies, photos));
    }
    return photos.length > 0;
  });
}

/** A form that read its draft during the recovery would overwrite the recovered photos. */
export function waitForPhotoRecovery(): Promise<void> {
  return recoveryLock.waitForUnlock();
}
