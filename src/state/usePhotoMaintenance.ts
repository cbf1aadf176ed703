import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { t } from '../i18n';
import { deleteUnreferencedPhotos } from '../services/deleteUnreferencedPhotos';
import { recoverPendingPhotos } from '../services/recoverPendingPhotos';
import { useDependencies } from './dependencies';
import { showMessage } from './dialog';
import { refreshDrafts } from './drafts';
import { showToast } from './toast';

/** Listing the photo directory is synchronous, so it waits until the first screen has settled. */
const CLEANUP_DELAY_MS = 3000;

/** Once per launch, recovers an interrupted camera result and then deletes unreferenced files. */
export function usePhotoMaintenance(): void {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();

  useEffect(() => {
    const launchedAt = dependencies.clock.getCurrentTime();
    const recovery = recoverPendingPhotos(dependencies)
      .then((hasRecovered) => {
        if (hasRecovered) showToast({ message: t('recordForm.recovery.done') });
      })
      .catch(() => {
        void showMessage(t('recordForm.recovery.failedTitle'), t('recordForm.recovery.failed'));
      })
      .finally(() => refreshDrafts(queryClient));

    const timer = setTimeout(() => {
      recovery
        .then(() => deleteUnreferencedPhotos(dependencies, launchedAt))
        // The user has nothing to do about this, and the next launch tries again.
        .catch((error: unknown) => console.warn('deleteUnreferencedPhotos failed', error));
    }, CLEANUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dependencies, queryClient]);
}
