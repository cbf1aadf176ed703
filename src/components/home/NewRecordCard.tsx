import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { readLatestRecord } from '../../database/records';
import { formatBodySites } from '../../domain/labels';
import { useDatabaseQuery } from '../../state/queries';
import { useStartRecord } from '../../state/useStartRecord';
import { IconTile } from '../ui/IconTile';
import { ActionCard } from './ActionCard';

/** The 新しい記録 button. It names the sites that the form will preselect. */
export function NewRecordCard(): ReactElement {
  const { t } = useTranslation();
  const startRecord = useStartRecord();
  const { data: latestRecord } = useDatabaseQuery(['latestRecord'], readLatestRecord);

  function describeLatestRecord(): string {
    if (latestRecord === undefined) return '';
    if (latestRecord === null) return t('home.firstRecord');
    return t('home.previousSites', { sites: formatBodySites(latestRecord.bodySites) });
  }

  return (
    <ActionCard
      variant="primary"
      label={t('common.newRecord')}
      description={describeLatestRecord()}
      icon={<IconTile name="add" size={52} color="onAccent" fill="onAccentOverlay" isRound />}
      onPress={() => startRecord()}
    />
  );
}
