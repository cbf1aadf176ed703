import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { readLatestDose } from '../../database/doses';
import { formatDateWithWeekday, formatRelativeDay, formatTime } from '../../domain/dateFormat';
import { toWallTime } from '../../domain/time';
import { useDatabaseQuery } from '../../state/queries';
import { useToday } from '../../state/time';
import { useLogDose } from '../../state/useLogDose';
import { IconTile } from '../ui/IconTile';
import { ActionCard } from './ActionCard';

/** The one-tap dose button. It names the last dose, because a treatment may be weekly. */
export function LogDoseCard(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const logDose = useLogDose();
  const { data: latestDose } = useDatabaseQuery(['latestDose'], readLatestDose);

  function describeLatestDose(): string {
    if (latestDose === undefined) return '';
    if (latestDose === null) return t('doses.firstTime');
    const { localDate } = latestDose.givenAt;
    const day = formatRelativeDay(localDate, today) ?? formatDateWithWeekday(localDate, today);
    return t('doses.previous', { time: `${day} ${formatTime(toWallTime(latestDose.givenAt))}` });
  }

  return (
    <ActionCard
      variant="secondary"
      label={t('doses.log')}
      description={describeLatestDose()}
      icon={<IconTile name="water" size={52} color="dose" fill="doseFill" isRound />}
      onPress={logDose}
    />
  );
}
