import { toZonedTime } from '../../domain/time';
import type { Backup } from '../../types/backup';
import type { AppDependencies } from '../dependencies';
import { handOffFile, moveToExports } from '../exportFiles';

/** Opens the share sheet, which reports no outcome. `backup.file` no longer exists afterwards. */
export async function shareBackup(dependencies: AppDependencies, backup: Backup): Promise<void> {
  const { clock, keepAwake, shareSheet } = dependencies;
  const file = await moveToExports(dependencies, backup.file, {
    baseName: `teate-biyori-backup_${toZonedTime(backup.createdAt, clock).localDate}`,
    extension: 'sqlite',
  });
  // On iOS the sheet stays open while the receiver copies the file, which can take minutes.
  await handOffFile(dependencies, file, () =>
    keepAwake.runAwake(() => shareSheet.shareFile(file, 'backup')),
  );
}
