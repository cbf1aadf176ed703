import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { t } from '../i18n';
import { deleteUnreferencedPhotos } from '../services/deleteUnreferencedPhotos';
import type { AppDependencies } from '../services/dependencies';
import { recoverPendingPhotos } from '../services/recoverPendingPhotos';
import { useDependencies } from './dependencies';
import { showMessage } from './dialog';
import { refreshDrafts } from './drafts';
import { showToast } from './toast';

/** The cleanup shares the database queue with the first screen's queries, so it runs after them. */
const CLEANUP_DELAY_MS = 3000;

async function recoverAndNotify(dependencies: AppDependencies): Promise<void> {
  try {
    const hasRecovered = await recoverPendingPhotos(dependencies);
    if (hasRecovered) showToast({ message: t('recordForm.recovery.done') });
  } catch {
    void showMessage(t('recordForm.recovery.failedTitle'), t('recordForm.recovery.failed'));
  }
}

/** The user can do nothing about a failed cleanup, and the next launch tries again. */
function logCleanupFailure(error: unknown): void {
  console.warn('Photo cleanup failed', error);
}

/** Once per launch, recovers an interrupted camera result and then deletes unreferenced files. */
export function usePhotoMaintenance(): void {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();

  useEffect(() => {
    const launchedAt = dependencies.clock.getCurrentTime();
    const recovery = recoverAndNotify(dependencies).then(() => refreshDrafts(queryClient));
    // The caches are not delayed: a pick or a PDF that the user starts will write to them.
    recovery.then(() => dependencies.fileStore.clearModuleCaches()).catch(logCleanupFailure);

    const timer = setTimeout(() => {
      recovery
        .then(() => deleteUnreferencedPhotos(dependencies, launchedAt))
        .catch(logCleanupFailure);
    }, CLEANUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dependencies, queryClient]);
}
