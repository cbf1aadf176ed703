import { addImportedPhoto, addPendingPhotos, countFreePhotoSlots } from '../../domain/draftPhotos';
import { isDiskFullError } from '../../domain/errors';
import { releasePhotos } from '../../services/drafts';
import { discardPendingPhotos, importPhoto, storePendingPhotos } from '../../services/importPhoto';
import type { PhotoInput } from '../../types/photo';
import { autosaveDraft, updateDraft, writeDraft, type RecordForm } from './form';

export type PhotoSource = 'camera' | 'library';

/** Imports one photo at a time. One that fails stays pending. The caller holds `photoLock`. */
export async function importPendingPhotos(form: RecordForm): Promise<void> {
  const { dependencies, store } = form;
  const { pendingPhotos } = store.getState().draft;
  for (const [index, source] of pendingPhotos.entries()) {
    store.setState({ importProgress: { index, total: pendingPhotos.length } });
    try {
      const photo = await importPhoto(dependencies, source);
      store.setState(({ draft }) => ({ draft: addImportedPhoto(draft, source, photo) }));
      // The draft row must refer to the new files before their source is deleted.
      await autosaveDraft(form);
      if (!store.getState().hasDraftWriteFailed) await discardPendingPhotos(dependencies, [source]);
    } catch (error) {
      store.setState({ photoProblem: isDiskFullError(error) ? 'diskFull' : 'failed' });
    }
  }
  store.setState({ importProgress: null });
}

async function pickPhotos(form: RecordForm, source: PhotoSource): Promise<void> {
  const { dependencies, store } = form;
  store.setState({ isPickerOpen: true, photoProblem: null });
  try {
    // A failure here keeps the camera closed, which is better than losing the photo afterwards.
    await writeDraft(form);
    const result = await (source === 'camera'
      ? dependencies.photoPicker.takePhoto()
      : dependencies.photoPicker.pickPhotos(countFreePhotoSlots(store.getState().draft)));
    if (result.status === 'denied') store.setState({ photoProblem: 'denied' });
    if (result.status === 'picked') {
      const photos = await storePendingPhotos(dependencies, result.photos);
      store.setState(({ draft }) => ({ draft: addPendingPhotos(draft, photos) }));
    }
  } finally {
    store.setState({ isPickerOpen: false });
    void autosaveDraft(form);
  }
}

export function addPhotos(form: RecordForm, source: PhotoSource): Promise<void> {
  return form.photoLock.runExclusive(async () => {
    if (form.store.getState().isClosed) return;
    await pickPhotos(form, source);
    await importPendingPhotos(form);
  });
}

export function retryPendingPhotos(form: RecordForm): Promise<void> {
  return form.photoLock.runExclusive(() => importPendingPhotos(form));
}

export function removePendingPhotos(form: RecordForm): Promise<void> {
  return form.photoLock.runExclusive(async () => {
    const { pendingPhotos } = form.store.getState().draft;
    updateDraft(form, () => ({ pendingPhotos: [] }));
    await discardPendingPhotos(form.dependencies, pendingPhotos);
  });
}

export function updatePhoto(
  form: RecordForm,
  fileName: string,
  changes: Partial<Pick<PhotoInput, 'bodySite' | 'isSensitive'>>,
): void {
  updateDraft(form, ({ photos }) => ({
    photos: photos.map((photo) => (photo.fileName === fileName ? { ...photo, ...changes } : photo)),
  }));
}

/** The files of a photo that the saved record has remain until the edit is saved. */
export function removePhoto(form: RecordForm, fileName: string): Promise<void> {
  updateDraft(form, ({ photos }) => ({
    photos: photos.filter((photo) => photo.fileName !== fileName),
  }));
  return releasePhotos(form.dependencies, [fileName]);
}
