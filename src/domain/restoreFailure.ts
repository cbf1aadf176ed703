import { t } from '../i18n';
import { InsufficientSpaceError, InvalidBackupError } from './backupErrors';
import { formatStorageSize } from './backupSize';
import { isDiskFullError } from './errors';

export interface RestoreFailure {
  title: string;
  message: string;
}

/** Names the cause of a refused or failed restore, and what to do about it. */
export function describeRestoreFailure(error: unknown): RestoreFailure {
  if (error instanceof InvalidBackupError) {
    return {
      title: t(`backup.refusals.${error.reason}.title`),
      message: t(`backup.refusals.${error.reason}.message`),
    };
  }
  if (isDiskFullError(error)) {
    return {
      title: t('common.errors.diskFullTitle'),
      message:
        error instanceof InsufficientSpaceError
          ? t('backup.spaceShortfall', { size: formatStorageSize(error.shortfallBytes) })
          : t('backup.restore.diskFull'),
    };
  }
  return { title: t('backup.restore.failedTitle'), message: t('backup.restore.failed') };
}
