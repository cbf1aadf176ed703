import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { t } from '../i18n';
import { askConfirmation } from './dialog';
import { navigateBack } from './navigation';
import { useAction } from './useAction';

function confirmDiscard(): Promise<boolean> {
  return askConfirmation({
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    action: { label: t('common.discard.confirm'), variant: 'danger' },
    dismissLabel: t('common.discard.keepEditing'),
  });
}

/**
 * Calls `confirmLeave` before 戻る, Android's back button or the iOS swipe removes a screen that
 * `hasChanges`. Returns a function that leaves without asking, for use after a save.
 */
export function useLeaveGuard(
  hasChanges: boolean,
  confirmLeave: () => Promise<boolean> = confirmDiscard,
): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const isLeaveAllowedRef = useRef(false);
  // An action ignores a second call, so a double tap on 戻る asks once.
  const [leaveIfConfirmed] = useAction(async (leave: () => void) => {
    if (await confirmLeave()) leave();
  });

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isLeaveAllowedRef.current) navigation.dispatch(action);
    else leaveIfConfirmed(() => navigation.dispatch(action));
  });

  return (navigate = navigateBack) => {
    isLeaveAllowedRef.current = true;
    navigate();
  };
}
