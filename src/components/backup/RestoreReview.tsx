import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatInteger } from '../../domain/labels';
import type { PreparedRestore } from '../../types/backup';
import { Banner } from '../ui/Banner';
import { ScrollContent } from '../ui/ScrollContent';
import { Section } from '../ui/Section';
import { BackupDateCard } from './BackupDateCard';
import { CountComparison } from './CountComparison';
import { MissingPhotosNotice } from './MissingPhotosNotice';

/** A checked backup's date and counts, and what restoring it would remove. */
export function RestoreReview({ restore }: { restore: PreparedRestore }): ReactElement {
  const { t } = useTranslation();
  const { createdAt, currentCounts, backupCounts, newerRecordCount, missingPhotoCount } = restore;
  const hasCurrentData = Object.values(currentCounts).some((total) => total > 0);
  return (
    <ScrollContent>
      <BackupDateCard caption={t('backup.review.createdAt')} createdAt={createdAt} />
      {newerRecordCount > 0 && (
        <Banner
          tone="danger"
          title={t('backup.review.newerTitle', { total: formatInteger(newerRecordCount) })}
          message={t('backup.review.newerMessage')}
        />
      )}
      {newerRecordCount === 0 && hasCurrentData && (
        <Banner
          title={t('backup.review.replacesTitle')}
          message={t('backup.review.replacesMessage')}
        />
      )}
      <MissingPhotosNotice photoCount={missingPhotoCount} operation="restore" />
      <Section title={t('backup.review.section')}>
        <CountComparison currentCounts={currentCounts} backupCounts={backupCounts} />
      </Section>
    </ScrollContent>
  );
}
