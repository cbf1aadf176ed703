import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../state/time';
import { DayLogRows } from '../days/DayLogRows';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Section } from '../ui/Section';

/** Today's records and doses. */
export function TodaySection(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Section title={t('home.todayRecords')}>
      <DayLogRows
        localDate={today}
        emptyContent={
          <Card>
            <EmptyState
              size="compact"
              icon="leaf-outline"
              title={t('home.emptyTitle')}
              message={t('home.emptyMessage')}
            />
          </Card>
        }
      />
    </Section>
  );
}
