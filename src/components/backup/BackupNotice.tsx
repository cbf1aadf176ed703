import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { readFirstRecordCreatedAt } from '../../database/backup/statistics';
import { isBackupNoticeDue } from '../../domain/backupNotice';
import { useDependencies } from '../../state/dependencies';
import { useDatabaseQuery } from '../../state/queries';
import { useSettings, useUpdateSettings } from '../../state/settings';
import { useCurrentTime } from '../../state/time';
import { useAction } from '../../state/useAction';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

/** Home's dismissible reminder to make a backup. It renders nothing until one is due. */
export function BackupNotice(): ReactNode {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const nowMs = useCurrentTime();
  const { data: firstRecordCreatedAt = null } = useDatabaseQuery(
    ['firstRecordCreatedAt'],
    readFirstRecordCreatedAt,
  );
  const [dismissNotice] = useAction(() =>
    updateSettings({ backupNoticeDismissedAt: clock.getCurrentTime() }),
  );

  if (!isBackupNoticeDue(settings, firstRecordCreatedAt, nowMs)) return null;
  return (
    <Banner
      tone="neutral"
      icon="archive-outline"
      title={t('backup.notice.title')}
      message={t(settings.lastBackupAt === null ? 'backup.notice.first' : 'backup.notice.repeat')}
    >
      <ButtonRow>
        <Button
          label={t('backup.notice.open')}
          variant="secondary"
          onPress={() => router.navigate('/backup')}
        />
        <Button label={t('backup.notice.dismiss')} variant="link" onPress={dismissNotice} />
      </ButtonRow>
    </Banner>
  );
}
