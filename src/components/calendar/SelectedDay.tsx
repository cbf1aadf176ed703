import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDateWithWeekday, formatRelativeDay } from '../../domain/dateFormat';
import { useToday } from '../../state/time';
import type { DaySummary } from '../../types/day';
import type { LocalDate } from '../../types/time';
import { DayLogRows } from '../days/DayLogRows';
import { Section } from '../ui/Section';
import { Tag } from '../ui/Tag';
import { DayActions } from './DayActions';
import { EmptyDayCard } from './EmptyDayCard';
import { OccurrenceRows } from './OccurrenceRows';

interface SelectedDayProps {
  localDate: LocalDate;
  /** Undefined while the month loads. */
  summary: DaySummary | undefined;
}

/** The selected day's records, doses and reminders, and what can be added to it. */
export function SelectedDay({ localDate, summary }: SelectedDayProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const relativeDay = formatRelativeDay(localDate, today);
  const emptyCard =
    localDate > today ? (
      <EmptyDayCard title={t('calendar.emptyFuture')} message={t('calendar.emptyFutureMessage')} />
    ) : (
      <EmptyDayCard title={t('calendar.emptyPast')} message={t('calendar.emptyPastMessage')} />
    );

  return (
    <Section
      title={formatDateWithWeekday(localDate, today)}
      accessory={relativeDay && <Tag text={relativeDay} />}
    >
      <DayLogRows
        localDate={localDate}
        emptyContent={summary?.occurrences.length === 0 && emptyCard}
      />
      {summary && <OccurrenceRows occurrences={summary.occurrences} />}
      <DayActions localDate={localDate} />
    </Section>
  );
}
