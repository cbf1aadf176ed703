import { replaceRows } from '../../database/backup/copyRows';
import { updateSettings } from '../../database/settings';
import { getPhotoName } from '../../domain/photoFiles';
import type { PreparedRestore } from '../../types/backup';
import type { AppDependencies } from '../dependencies';
import { requestNotificationPermission } from '../requestNotificationPermission';
import { syncReminders } from '../syncReminders';
import { discardFile } from '../temporaryFiles';
import { deleteUnusedPhotos, discardRestore } from './discardRestore';

/** Receives the fraction of the tables that has been copied. */
type ProgressListener = (fraction: number) => void;

/** Replaces all rows in one transaction. Returns the files that `photos` held at that time. */
async function commitRestore(
  { database, fileStore }: AppDependencies,
  { stagingFile, requiredFileNames }: PreparedRestore,
  onProgress?: ProgressListener,
): Promise<Set<string>> {
  const staging = await database.openDatabase(stagingFile);
  try {
    return await database.write(async (sql) => {
      // Any time may have passed since the photos were staged.
      const fileNames = new Set(await fileStore.listFileNames('photos'));
      const absentName = requiredFileNames.find((name) => !fileNames.has(name));
      if (absentName) throw new Error(`Staged photo file ${absentName} no longer exists`);

      await replaceRows(sql, staging, onProgress);
      await updateSettings(sql, { isOnboardingComplete: true });
      return fileNames;
    });
  } finally {
    await Promise.allSettled([staging.close()]);
  }
}

async function replaceData(
  dependencies: AppDependencies,
  restore: PreparedRestore,
  onProgress?: ProgressListener,
): Promise<void> {
  const fileNames = await commitRestore(dependencies, restore, onProgress).catch(
    async (error: unknown) => {
      await discardRestore(dependencies, restore);
      throw error;
    },
  );
  await discardFile(dependencies, restore.stagingFile);
  const photoNames = new Set([...fileNames].map(getPhotoName));
  await Promise.allSettled([deleteUnusedPhotos(dependencies, photoNames)]);
}

/** A restore on a new device skips the onboarding step that asks for the permission. */
async function scheduleReminders(
  dependencies: AppDependencies,
  { backupCounts }: PreparedRestore,
): Promise<void> {
  const permissionStatus = await dependencies.reminderScheduler.getPermissionStatus();
  if (permissionStatus === 'undetermined' && backupCounts.reminders > 0) {
    await requestNotificationPermission(dependencies);
  } else {
    await syncReminders(dependencies);
  }
}

/**
 * Replaces all data with the prepared backup, or rejects and changes nothing. A failure after the
 * commit is not reported: the next launch deletes the old photo files and syncs the reminders.
 */
export async function restoreBackup(
  dependencies: AppDependencies,
  restore: PreparedRestore,
  onProgress?: ProgressListener,
): Promise<void> {
  await dependencies.keepAwake.runAwake(() => replaceData(dependencies, restore, onProgress));
  await Promise.allSettled([scheduleReminders(dependencies, restore)]);
}
