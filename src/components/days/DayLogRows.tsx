import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { refreshQueries } from '../../state/queries';
import { useDayLog } from '../../state/useDayLog';
import type { LocalDate } from '../../types/time';
import { DoseRows } from '../doses/DoseRows';
import { RecordRows } from '../records/RecordRows';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Skeleton } from '../ui/Skeleton';

interface DayLogRowsProps {
  localDate: LocalDate;
  /** Shown if the day has no record and no dose. */
  emptyContent: ReactNode;
}

/** One day's records and doses. A failed read leaves the rest of the screen usable. */
export function DayLogRows({ localDate, emptyContent }: DayLogRowsProps): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { data: dayLog, isError } = useDayLog(localDate);

  if (isError) {
    // The retry refreshes every query: the screen's other parts have no retry of their own.
    return (
      <Banner tone="danger" title={t('common.errors.loadTitle')} message={t('common.errors.load')}>
        <Button
          label={t('common.retry')}
          variant="secondary"
          onPress={() => refreshQueries(queryClient)}
        />
      </Banner>
    );
  }
  if (!dayLog) return <Skeleton blockHeights={[94]} style={styles.skeleton} />;
  if (dayLog.records.length === 0 && dayLog.doses.length === 0) return emptyContent;
  return (
    <>
      <RecordRows records={dayLog.records} />
      <DoseRows doses={dayLog.doses} />
    </>
  );
}

const styles = StyleSheet.create({ skeleton: { paddingHorizontal: 0, paddingTop: 0 } });
