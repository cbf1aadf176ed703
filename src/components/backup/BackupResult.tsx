import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { splitStorageSize } from '../../domain/backupSize';
import type { Backup } from '../../types/backup';
import { EmptyState } from '../ui/EmptyState';
import { ScrollContent } from '../ui/ScrollContent';
import { FileSizeCard } from '../ui/FileSizeCard';
import { MissingPhotosNotice } from './MissingPhotosNotice';
import { UnencryptedWarning } from './UnencryptedWarning';

interface BackupResultProps {
  stepName: 'ready' | 'shared';
  backup: Backup;
}

/** A finished backup file, before the share sheet (`ready`) or after it (`shared`). */
export function BackupResult({ stepName, backup }: BackupResultProps): ReactElement {
  const { t } = useTranslation();
  const isReady = stepName === 'ready';
  return (
    <ScrollContent key={stepName}>
      <EmptyState
        icon={isReady ? 'document-attach-outline' : 'help'}
        title={t(`backup.${stepName}.title`)}
        message={t(`backup.${stepName}.message`)}
      />
      <FileSizeCard
        caption={t('backup.size')}
        size={splitStorageSize(backup.bytes)}
        counts={backup.counts}
      />
      {isReady && <MissingPhotosNotice photoCount={backup.missingPhotoCount} operation="backup" />}
      {isReady && <UnencryptedWarning />}
    </ScrollContent>
  );
}
