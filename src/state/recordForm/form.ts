import { Mutex } from 'async-mutex';
import { createStore, useStore, type StoreApi } from 'zustand';

import { reconcilePhotos } from '../../domain/draftPhotos';
import type { AppDependencies } from '../../services/dependencies';
import { discardDraft, storeDraft } from '../../services/drafts';
import type { RecordDraft } from '../../types/recordDraft';
import { createResettableStore } from '../stores';

interface RecordFormState {
  draft: RecordDraft;
  /** True from the start of a save or discard, so that no later write recreates the draft row. */
  isClosed: boolean;
  hasDraftWriteFailed: boolean;
  isPickerOpen: boolean;
  importProgress: { index: number; total: number } | null;
  photoProblem: 'denied' | 'diskFull' | 'failed' | null;
}

/** One open record form. */
export interface RecordForm {
  dependencies: AppDependencies;
  /** Null for a new record. */
  recordId: number | null;
  initialDraft: RecordDraft;
  store: StoreApi<RecordFormState>;
  /** Held while photos are picked or imported. Saving and leaving wait for it. */
  photoLock: Mutex;
}

/** The form that the site picker and the photo viewer, which are routes of their own, act on. */
export const useActiveFormStore = createResettableStore<{ form: RecordForm | null }>({
  form: null,
});

export function createRecordForm(
  options: Pick<RecordForm, 'dependencies' | 'recordId' | 'initialDraft'>,
  draft: RecordDraft = options.initialDraft,
): RecordForm {
  const store = createStore<RecordFormState>(() => ({
    draft,
    isClosed: false,
    hasDraftWriteFailed: false,
    isPickerOpen: false,
    importProgress: null,
    photoProblem: null,
  }));
  return { ...options, store, photoLock: new Mutex() };
}

export function useFormState<Value>(
  form: RecordForm,
  selectValue: (state: RecordFormState) => Value,
): Value {
  return useStore(form.store, selectValue);
}

export function useDraftField<Field extends keyof RecordDraft>(
  form: RecordForm,
  field: Field,
): RecordDraft[Field] {
  return useFormState(form, ({ draft }) => draft[field]);
}

export function hasDraftChanged({ initialDraft }: RecordForm, draft: RecordDraft): boolean {
  return JSON.stringify(draft) !== JSON.stringify(initialDraft);
}

/** An unchanged form has a draft row only while the picker is open, when Android may kill it. */
export async function writeDraft(form: RecordForm): Promise<void> {
  const { dependencies, recordId, store } = form;
  const { draft, isClosed, isPickerOpen } = store.getState();
  if (isClosed) return;
  if (isPickerOpen || hasDraftChanged(form, draft)) {
    await storeDraft(dependencies, { recordId, draft });
  } else {
    await discardDraft(dependencies, { recordId, draft: null });
  }
}

/** Like `writeDraft`, but reports a failure on the form instead of rejecting. */
export async function autosaveDraft(form: RecordForm): Promise<void> {
  try {
    await writeDraft(form);
    form.store.setState({ hasDraftWriteFailed: false });
  } catch {
    form.store.setState({ hasDraftWriteFailed: true });
  }
}

/** Applies the changes that `getChanges` returns, and stores the draft. */
export function updateDraft(
  form: RecordForm,
  getChanges: (draft: RecordDraft) => Partial<RecordDraft>,
): void {
  form.store.setState(({ draft }) => ({
    draft: reconcilePhotos(draft, { ...draft, ...getChanges(draft) }),
  }));
  void autosaveDraft(form);
}

/** Runs `task`, which deletes the draft row, and reopens the form if it rejects. */
export async function closeForm<Result>(
  form: RecordForm,
  task: () => Promise<Result>,
): Promise<Result> {
  form.store.setState({ isClosed: true });
  try {
    return await task();
  } catch (error) {
    form.store.setState({ isClosed: false });
    void autosaveDraft(form);
    throw error;
  }
}
