import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  computeSpaceShortfall,
  formatStorageSize,
  splitStorageSize,
} from '../../domain/backupSize';
import { estimateBackup } from '../../services/backup/createBackup';
import { useServiceQuery } from '../../state/queries';
import { useSettings } from '../../state/settings';
import { useForegroundEffect } from '../../state/useForegroundEffect';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { CardRow } from '../ui/CardRow';
import { QueryContent } from '../ui/QueryContent';
import { ScrollContent } from '../ui/ScrollContent';
import { Section } from '../ui/Section';
import { BackupDateCard } from './BackupDateCard';
import { FileSizeCard } from '../ui/FileSizeCard';
import { UnencryptedWarning } from './UnencryptedWarning';

/** The last backup, what a new one would hold, and the link to restore. */
export function BackupOverview(): ReactElement {
  const { t } = useTranslation();
  const { lastBackupAt } = useSettings();
  // Other apps change the free space, so the result is neither cached nor kept in the background.
  const query = useServiceQuery(['backupEstimate'], estimateBackup, { gcTime: 0 });
  useForegroundEffect(() => void query.refetch());

  return (
    <QueryContent query={query} skeletonHeights={[164, 130, 88, 120]}>
      {({ counts, bytes, availableBytes }) => {
        const shortfallBytes = computeSpaceShortfall(bytes, availableBytes);
        return (
          <ScrollContent>
            {shortfallBytes > 0 && (
              <Banner
                tone="danger"
                title={t('common.errors.diskFullTitle')}
                message={t('backup.spaceShortfall', { size: formatStorageSize(shortfallBytes) })}
              />
            )}
            <BackupDateCard caption={t('backup.overview.last')} createdAt={lastBackupAt}>
              <AppText variant="control" color="textSecondary">
                {t('backup.overview.intro')}
              </AppText>
            </BackupDateCard>
            <Section
              title={t('backup.overview.fileSection')}
              accessory={t('backup.overview.freeSpace', {
                size: formatStorageSize(availableBytes),
              })}
            >
              <FileSizeCard
                caption={t('backup.overview.estimate')}
                size={splitStorageSize(bytes)}
                counts={counts}
              />
              <UnencryptedWarning />
            </Section>
            <Section title={t('backup.overview.restoreSection')}>
              <CardRow
                icon="download-outline"
                label={t('backup.restoreTitle')}
                description={t('backup.overview.restoreHint')}
                onPress={() => router.navigate('/restore')}
              />
            </Section>
          </ScrollContent>
        );
      }}
    </QueryContent>
  );
}
