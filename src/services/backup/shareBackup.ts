import { toZonedTime } from '../../domain/time';
import type { Backup } from '../../types/backup';
import type { StoredFile } from '../../types/file';
import type { AppDependencies } from '../dependencies';
import { moveToExports, shareExportedFile } from '../exportFiles';

/** Moves `backup.file` to `exports` and shares it. The result is that of `shareExportedFile`. */
export async function shareBackup(
  dependencies: AppDependencies,
  backup: Backup,
): Promise<StoredFile | null> {
  const { clock, keepAwake } = dependencies;
  const file = await moveToExports(dependencies, backup.file, {
    baseName: `teate-biyori-backup_${toZonedTime(backup.createdAt, clock).localDate}`,
    extension: 'sqlite',
  });
  // On iOS the sheet stays open while the receiver copies the file, which can take minutes.
  return keepAwake.runAwake(() => shareExportedFile(dependencies, file, 'backup'));
}
