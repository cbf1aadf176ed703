import { toZonedTime } from '../../domain/time';
import type { Backup } from '../../types/backup';
import type { StoredFile } from '../../types/file';
import type { AppDependencies } from '../dependencies';
import { discardFile, moveToExports } from '../exportFiles';

/**
 * Moves `backup.file` to `exports` and opens the share sheet, which reports no outcome. Returns the
 * file for the caller to delete at the user's next action, or null if it must stay until it expires.
 * It is not deleted here: iOS also resolves when a receiver is cancelled and the sheet stays open.
 */
export async function shareBackup(
  dependencies: AppDependencies,
  backup: Backup,
): Promise<StoredFile | null> {
  const { clock, keepAwake, shareSheet } = dependencies;
  const file = await moveToExports(dependencies, backup.file, {
    baseName: `teate-biyori-backup_${toZonedTime(backup.createdAt, clock).localDate}`,
    extension: 'sqlite',
  });
  try {
    // On iOS the sheet stays open while the receiver copies the file, which can take minutes.
    const { canDeleteFile } = await keepAwake.runAwake(() => shareSheet.shareFile(file, 'backup'));
    return canDeleteFile ? file : null;
  } catch (error) {
    await discardFile(dependencies, file);
    throw error;
  }
}
