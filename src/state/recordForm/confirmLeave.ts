import { t } from '../../i18n';
import { discardDraft } from '../../services/drafts';
import { showDialog } from '../dialog';
import { closeForm, writeDraft, type RecordForm } from './form';

/** Asks whether to keep or discard the draft, does so, and resolves to false to stay instead. */
export async function confirmLeave(form: RecordForm): Promise<boolean> {
  const { dependencies, recordId, store, photoLock } = form;
  if (store.getState().isClosed) return true;

  const actionId = await showDialog({
    title: t('recordForm.leave.title'),
    message: t(recordId === null ? 'recordForm.leave.newMessage' : 'recordForm.leave.editMessage'),
    actions: [
      { id: 'keep', label: t('recordForm.leave.keep') },
      { id: 'discard', label: t('common.discard.confirm'), variant: 'danger' },
    ],
    dismissLabel: t('common.discard.keepEditing'),
  });
  if (actionId === null) return false;

  await photoLock.runExclusive(() =>
    actionId === 'keep'
      ? writeDraft(form)
      : closeForm(form, () =>
          discardDraft(dependencies, { recordId, draft: store.getState().draft }),
        ),
  );
  return true;
}
