import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import { formatDressingCount, formatDressingName } from '../../domain/labels';
import { parseRecordDraft, type RecordField } from '../../domain/recordForm';
import { toZonedTime } from '../../domain/time';
import type { FieldMessages } from '../../domain/validation';
import { t } from '../../i18n';
import { saveRecord, type SaveRecordResult } from '../../services/saveRecord';
import type { StockShortage } from '../../types/dressing';
import { showDialog } from '../dialog';
import { useServiceMutation } from '../queries';
import { resetRecordList } from '../recordList';
import { showToast } from '../toast';
import { useAction } from '../useAction';
import { closeForm, type RecordForm } from './form';
import { importPendingPhotos } from './photos';

/** Warns of any shortages. Resolves to the id of the type that the user wants to recount. */
async function offerRecount(shortages: StockShortage[]): Promise<number | null> {
  const [firstShortage] = shortages;
  if (!firstShortage) return null;
  const lines = shortages.map(
    (shortage) =>
      formatDressingName(shortage) +
      t('recordForm.shortage.missing', {
        amount: formatDressingCount(shortage.missingCount, shortage.unit),
      }),
  );
  const actionId = await showDialog({
    title: t('recordForm.shortage.title'),
    message: [t('recordForm.shortage.message'), '', ...lines].join('\n'),
    actions: [{ id: 'recount', label: t('recordForm.shortage.recount') }],
    dismissLabel: t('common.close'),
  });
  return actionId === 'recount' ? firstShortage.dressingTypeId : null;
}

/** Returns the handler of 保存 and 保存して次へ. It opens Record List unless given `onSaved`. */
export function useSaveRecord(
  form: RecordForm,
  showErrors: (messages: FieldMessages<RecordField>) => void,
): [saveForm: (onSaved?: () => void) => void, isSaving: boolean] {
  const { dependencies, recordId, store, photoLock } = form;
  const { clock, haptics } = dependencies;
  const runSaveRecord = useServiceMutation(saveRecord);

  async function submitDraft(): Promise<SaveRecordResult | null> {
    if (store.getState().isClosed) return null;
    await importPendingPhotos(form);
    const now = toZonedTime(clock.getCurrentTime(), clock);
    const result = parseRecordDraft(store.getState().draft, now);
    showErrors(result.isValid ? {} : result.messages);
    return result.isValid
      ? closeForm(form, () => runSaveRecord({ recordId, input: result.output }))
      : null;
  }

  return useAction(async (onSaved?: () => void) => {
    Keyboard.dismiss();
    const result = await photoLock.runExclusive(submitDraft);
    if (!result) return;

    haptics.playSuccess();
    if (recordId === null) resetRecordList();
    const recountTypeId = await offerRecount(result.shortages);
    showToast({ message: t('recordForm.saved') });
    if (recountTypeId !== null)
      router.dismissTo({ pathname: '/dressings', params: { recount: recountTypeId } });
    else if (onSaved) onSaved();
    else router.dismissTo('/records');
  });
}
