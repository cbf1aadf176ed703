import { deleteAllRows } from '../database/deleteAllRows';
import type { AppDependencies } from './dependencies';
import { syncReminders } from './syncReminders';

/** Runs every step in order, also after a failure. Returns true if all of them succeeded. */
async function runAllSteps(steps: (() => Promise<void>)[]): Promise<boolean> {
  let isComplete = true;
  for (const runStep of steps) {
    await runStep().catch(() => {
      isComplete = false;
    });
  }
  return isComplete;
}

/**
 * Removes what a deletion leaves outside the tables and no other launch task removes: the launch
 * cleanups delete photos and temporary files, and the reminder sync cancels notifications. It
 * touches no user data, so it is safe to run when no deletion was interrupted.
 */
export function deleteResidualData({
  database,
  fileStore,
  reminderScheduler,
}: AppDependencies): Promise<boolean> {
  return runAllSteps([
    () => fileStore.clearDirectory('exports'),
    () => fileStore.clearModuleCaches(),
    () => reminderScheduler.dismissDeliveredNotifications(),
    () => database.compact(),
  ]);
}

/**
 * Rejects only if nothing was deleted. `isComplete` is false if the rows are gone but a later step
 * failed; the next launch then finishes the deletion, as it does after the process dies.
 */
export async function deleteAllData(
  dependencies: AppDependencies,
): Promise<{ isComplete: boolean }> {
  const { database, fileStore } = dependencies;
  await database.write(deleteAllRows);

  const isMainDataDeleted = await runAllSteps([
    () => fileStore.clearDirectory('photos'),
    () => fileStore.clearDirectory('temporary'),
    () => syncReminders(dependencies),
  ]);
  const isResidueDeleted = await deleteResidualData(dependencies);
  return { isComplete: isMainDataDeleted && isResidueDeleted };
}
