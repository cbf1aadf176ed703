import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';

import { describeRestoreFailure, type RestoreFailure } from '../domain/restoreFailure';
import { t } from '../i18n';
import { discardRestore } from '../services/backup/discardRestore';
import { prepareRestore } from '../services/backup/prepareRestore';
import { restoreBackup } from '../services/backup/restoreBackup';
import type { PreparedRestore } from '../types/backup';
import { useDependencies } from './dependencies';
import { askConfirmation, showMessage } from './dialog';
import { refreshQueries } from './queries';
import { resetStores } from './stores';
import { showToast } from './toast';
import { useAction } from './useAction';
import { useCancellableTask, type TaskStatus } from './useCancellableTask';
import { useLeaveGuard } from './useLeaveGuard';

type RestoreStep =
  | { name: 'start' }
  | { name: 'replacing' | 'done'; progress: number }
  | { name: 'review'; restore: PreparedRestore }
  | { name: 'failed'; failure: RestoreFailure };

export interface RestoreFlow {
  step: RestoreStep;
  taskStatus: TaskStatus | null;
  pickBackup: () => void;
  cancelCheck: () => void;
  cancelReview: (restore: PreparedRestore) => void;
  replaceData: (restore: PreparedRestore) => void;
}

async function confirmLeave(isReplacing: boolean): Promise<boolean> {
  if (isReplacing) {
    await showMessage(t('backup.restore.replacingTitle'), t('backup.restore.cannotLeave'));
    return false;
  }
  return askConfirmation({
    title: t('backup.leave.restoring.title'),
    message: t('backup.restore.unchanged'),
    action: { label: t('backup.leave.restoring.confirm'), variant: 'danger' },
    dismissLabel: t('backup.leave.stay'),
  });
}

function confirmReplacement(): Promise<boolean> {
  return askConfirmation({
    title: t('backup.review.confirmTitle'),
    message: t('backup.review.confirmMessage'),
    action: { label: t('backup.review.replace'), variant: 'danger' },
  });
}

/** Picks and checks a backup, replaces all data on confirmation, and then opens Home. */
export function useRestoreFlow(): RestoreFlow {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  const isHomeAvailable = useNavigationState(({ routeNames }) => routeNames.includes('(tabs)'));
  const { status, runTask, cancelTask } = useCancellableTask();
  const [step, setStep] = useState<RestoreStep>({ name: 'start' });
  // Null once the replacement has begun, so that an unmount cannot delete its photos.
  const undecidedRestoreRef = useRef<PreparedRestore | null>(null);

  useLeaveGuard(status !== null || step.name === 'review' || step.name === 'replacing', () =>
    confirmLeave(step.name === 'replacing'),
  );
  useEffect(
    () => () => {
      const restore = undecidedRestoreRef.current;
      if (restore) void discardRestore(dependencies, restore);
    },
    [dependencies],
  );
  // During onboarding, the stack has no Home until the root layout renders the restored settings.
  useEffect(() => {
    if (step.name !== 'done' || !isHomeAvailable) return;
    router.dismissTo('/');
    showToast({ message: t('backup.restore.doneToast') });
  }, [step.name, isHomeAvailable]);

  function showFailure(error: unknown): void {
    setStep({ name: 'failed', failure: describeRestoreFailure(error) });
  }

  const [pickBackup] = useAction(async () => {
    const restore = await runTask((control) => prepareRestore(dependencies, control));
    undecidedRestoreRef.current = restore;
    setStep(restore ? { name: 'review', restore } : { name: 'start' });
  }, showFailure);

  const [cancelReview] = useAction(async (restore: PreparedRestore) => {
    undecidedRestoreRef.current = null;
    await discardRestore(dependencies, restore);
    setStep({ name: 'start' });
  });

  const [replaceData] = useAction(async (restore: PreparedRestore) => {
    if (!(await confirmReplacement()) || undecidedRestoreRef.current !== restore) return;
    undecidedRestoreRef.current = null;
    setStep({ name: 'replacing', progress: 0 });
    await restoreBackup(dependencies, restore, (progress) =>
      setStep({ name: 'replacing', progress }),
    );
    resetStores();
    refreshQueries(queryClient);
    setStep({ name: 'done', progress: 1 });
  }, showFailure);

  return {
    step,
    taskStatus: status,
    pickBackup,
    cancelCheck: cancelTask,
    cancelReview,
    replaceData,
  };
}
