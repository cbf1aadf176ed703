import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { t } from '../i18n';
import { deleteAllData, deleteResidualData } from '../services/deleteAllData';
import { useDependencies } from './dependencies';
import { showMessage } from './dialog';
import { refreshQueries } from './queries';
import { resetStores } from './stores';

/** Returns a function that deletes all data. The reset settings then lead to onboarding. */
export function useDeleteAllData(): () => Promise<void> {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();

  return async () => {
    const { isComplete } = await deleteAllData(dependencies);
    resetStores();
    // `queryClient.clear()` would leave `useSettings` without data, so queries are refetched.
    queryClient.getMutationCache().clear();
    refreshQueries(queryClient);

    const outcome = isComplete ? 'done' : 'incomplete';
    await showMessage(
      t(`settings.deleteAll.${outcome}.title`),
      t(`settings.deleteAll.${outcome}.message`),
    );
  };
}

/** Finishes an interrupted deletion. Onboarding calls it, as the first screen after any deletion. */
export function useDeletionRecovery(): void {
  const dependencies = useDependencies();
  useEffect(() => void deleteResidualData(dependencies), [dependencies]);
}
