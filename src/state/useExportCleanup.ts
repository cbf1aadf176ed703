import { useEffect } from 'react';

import { deleteExpiredExports, deleteStaleTemporaryFiles } from '../services/exportCleanup';
import { useDependencies } from './dependencies';
import { useForegroundEffect } from './useForegroundEffect';

/**
 * Deletes expired exports at launch and on foreground, and an earlier process's temporary files
 * at launch. A failure is not shown: the user started nothing, and the next run tries again.
 */
export function useExportCleanup(): void {
  const dependencies = useDependencies();

  useEffect(() => {
    void Promise.allSettled([
      deleteExpiredExports(dependencies),
      deleteStaleTemporaryFiles(dependencies),
    ]);
  }, [dependencies]);

  useForegroundEffect(() => void Promise.allSettled([deleteExpiredExports(dependencies)]));
}
