import { useEffect, useRef, useState } from 'react';

import { MINUTE_MS } from '../domain/time';
import { t } from '../i18n';
import { createBackup } from '../services/backup/createBackup';
import { shareBackup } from '../services/backup/shareBackup';
import { discardFile } from '../services/temporaryFiles';
import type { Backup } from '../types/backup';
import type { StoredFile } from '../types/file';
import { useDependencies } from './dependencies';
import { askConfirmation, showMessage } from './dialog';
import { useUpdateSettings } from './settings';
import { showToast } from './toast';
import { useAction } from './useAction';
import { useCancellableTask, type TaskStatus } from './useCancellableTask';
import { useLeaveGuard } from './useLeaveGuard';

/** An export expires 24 hours after it was written, and Android needs that time after sharing. */
const MAX_UNSHARED_AGE_MS = 6 * 60 * MINUTE_MS;

type BackupStep = { name: 'overview' } | { name: 'ready' | 'shared'; backup: Backup };

interface BackupFlow {
  step: BackupStep;
  taskStatus: TaskStatus | null;
  isSharing: boolean;
  startBackup: () => void;
  cancelBackup: () => void;
  shareFile: (backup: Backup) => void;
  confirmSaved: (backup: Backup) => void;
  denySaved: () => void;
}

function confirmLeave(state: 'creating' | 'ready' | 'shared'): Promise<boolean> {
  return askConfirmation({
    title: t(`backup.leave.${state}.title`),
    message: t(`backup.leave.${state}.message`),
    action: { label: t(`backup.leave.${state}.confirm`), variant: 'danger' },
    dismissLabel: t('backup.leave.stay'),
  });
}

/** Builds a backup, hands it to the share sheet, and counts it once the user says it was saved. */
export function useBackupFlow(): BackupFlow {
  const dependencies = useDependencies();
  const updateSettings = useUpdateSettings();
  const { status, runTask, cancelTask } = useCancellableTask();
  const [step, setStep] = useState<BackupStep>({ name: 'overview' });
  // The file to delete when the user answers or leaves. Null while another app may read it.
  const disposableFileRef = useRef<StoredFile | null>(null);

  useLeaveGuard(status !== null || step.name !== 'overview', () =>
    confirmLeave(step.name === 'overview' ? 'creating' : step.name),
  );
  useEffect(
    () => () => {
      if (disposableFileRef.current) void discardFile(dependencies, disposableFileRef.current);
    },
    [dependencies],
  );

  function returnToOverview(): void {
    if (disposableFileRef.current) void discardFile(dependencies, disposableFileRef.current);
    disposableFileRef.current = null;
    setStep({ name: 'overview' });
  }

  const [startBackup] = useAction(async () => {
    const backup = await runTask((control) => createBackup(dependencies, control));
    if (!backup) return;
    disposableFileRef.current = backup.file;
    setStep({ name: 'ready', backup });
  });

  const [shareFile, isSharing] = useAction(async (backup: Backup) => {
    if (dependencies.clock.getCurrentTime() - backup.createdAt > MAX_UNSHARED_AGE_MS) {
      returnToOverview();
      startBackup();
      return;
    }
    disposableFileRef.current = null;
    try {
      disposableFileRef.current = await shareBackup(dependencies, backup);
      setStep({ name: 'shared', backup });
    } catch (error) {
      returnToOverview();
      throw error;
    }
  });

  const [confirmSaved] = useAction(async (backup: Backup) => {
    await updateSettings({ lastBackupAt: backup.createdAt });
    returnToOverview();
    showToast({ message: t('backup.shared.savedToast') });
  });

  function denySaved(): void {
    returnToOverview();
    void showMessage(t('backup.shared.notSavedTitle'), t('backup.shared.notSavedMessage'));
  }

  return {
    step,
    taskStatus: status,
    isSharing,
    startBackup,
    cancelBackup: cancelTask,
    shareFile,
    confirmSaved,
    denySaved,
  };
}
