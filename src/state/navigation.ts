import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import * as v from 'valibot';

import { t } from '../i18n';
import { askConfirmation } from './dialog';
import { useAction } from './useAction';

/** Goes back, or to Home if the screen was opened by a link and has no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Returns the route's parameters parsed by `schema`, or null if they are invalid. */
export function useRouteParameters<Schema extends v.GenericSchema>(
  schema: Schema,
): v.InferOutput<Schema> | null {
  const result = v.safeParse(schema, useLocalSearchParams());
  return result.success ? result.output : null;
}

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
