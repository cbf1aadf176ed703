import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../state/dependencies';
import { showError } from '../../state/dialog';
import { Banner } from '../ui/Banner';

/** Opens Android's exact-alarm permission. It always shows there: its status cannot be queried. */
export function ExactAlarmRow(): ReactNode {
  const { t } = useTranslation();
  const { openExactAlarmSettings } = useDependencies().systemSettings;
  if (!openExactAlarmSettings) return null;
  return (
    <Banner
      tone="neutral"
      icon="alarm-outline"
      title={t('reminders.exactAlarm.label')}
      message={t('reminders.exactAlarm.description')}
      onPress={() => void openExactAlarmSettings().catch(showError)}
    />
  );
}
