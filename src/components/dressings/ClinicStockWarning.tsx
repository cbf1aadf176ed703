import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../domain/dateFormat';
import { formatDressingName } from '../../domain/labels';
import { listTypesRunningOut } from '../../domain/stockForecast';
import { findNextClinicVisit } from '../../services/reminderOccurrences';
import { useServiceQuery } from '../../state/queries';
import { useCurrentTime, useToday } from '../../state/time';
import type { DressingStatus } from '../../types/dressing';
import { Banner } from '../ui/Banner';

/** Names the types that will run out before the next clinic visit, if there are any. */
export function ClinicStockWarning({ statuses }: { statuses: DressingStatus[] }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { data: visit } = useServiceQuery(
    ['nextClinicVisit', useCurrentTime()],
    findNextClinicVisit,
    {
      placeholderData: keepPreviousData,
    },
  );
  if (!visit) return null;

  const typesRunningOut = listTypesRunningOut(statuses, today, visit.localDate);
  if (typesRunningOut.length === 0) return null;
  return (
    <Banner
      title={t('dressings.clinicWarning', { date: formatDate(visit.localDate, today) })}
      message={typesRunningOut.map(formatDressingName).join('\n')}
    />
  );
}
