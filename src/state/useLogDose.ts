import { t } from '../i18n';
import { deleteDose, logDose } from '../services/doses';
import { useDependencies } from './dependencies';
import { askConfirmation, showError } from './dialog';
import { useServiceMutation } from './queries';
import { showToast } from './toast';
import { useAction } from './useAction';

function confirmDuplicate(): Promise<boolean> {
  return askConfirmation({
    title: t('doses.duplicate.title'),
    message: t('doses.duplicate.message'),
    action: { label: t('doses.duplicate.confirm') },
  });
}

/** Returns the press handler of the one-tap dose, with its duplicate question and undo toast. */
export function useLogDose(): () => void {
  const { haptics } = useDependencies();
  const runLogDose = useServiceMutation(logDose);
  const runDeleteDose = useServiceMutation(deleteDose);

  function undoDose(doseId: number): void {
    runDeleteDose(doseId).then(() => showToast({ message: t('doses.undone') }), showError);
  }

  const [handlePress] = useAction(async () => {
    let doseId = await runLogDose({ allowsDuplicate: false });
    if (doseId === null && (await confirmDuplicate())) {
      doseId = await runLogDose({ allowsDuplicate: true });
    }
    if (doseId === null) return;

    haptics.playSuccess();
    showToast({
      message: t('doses.logged'),
      action: { label: t('common.undo'), onPress: () => undoDose(doseId) },
    });
  });
  return handlePress;
}
