import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PAIN_COLORS } from '../../constants/colors';
import { formatDate } from '../../domain/dateFormat';
import { getTrailingPeriod } from '../../domain/time';
import { useColors } from '../../state/theme';
import { useToday } from '../../state/time';
import type { SiteDay } from '../../types/siteHistory';
import type { LocalDate } from '../../types/time';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { LevelTrend } from './LevelTrend';

const DAY_COUNTS = [30, 90, 365] as const;

interface TrendSectionProps {
  /** The site's days of the last year. */
  days: SiteDay[];
  lastDate: LocalDate;
}

/** A site's pain and itch over a chosen period. */
export function TrendSection({ days, lastDate }: TrendSectionProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const today = useToday();
  // Start with the shortest period that has a record.
  const [dayCount, setDayCount] = useState(
    () =>
      DAY_COUNTS.find((candidate) => getTrailingPeriod(today, candidate).startDate <= lastDate) ??
      365,
  );
  const period = getTrailingPeriod(today, dayCount);
  const periodDays = days.filter(({ localDate }) => localDate >= period.startDate);
  const painLevels = periodDays.map(({ localDate, painLevel }) => ({
    localDate,
    level: painLevel,
  }));
  const itchLevels = periodDays.flatMap(({ localDate, itchLevel }) =>
    itchLevel === null ? [] : [{ localDate, level: itchLevel }],
  );

  return (
    <Section title={t('siteHistory.trend.title')}>
      <Card>
        <SegmentedControl
          options={DAY_COUNTS.map((value) => ({
            value,
            label: t(`siteHistory.trend.periods.${value}`),
          }))}
          value={dayCount}
          onChange={setDayCount}
        />
        <LevelTrend
          title={t('siteHistory.trend.pain')}
          levels={painLevels}
          period={period}
          getColor={(level) => PAIN_COLORS[level].fill}
          emptyMessage={t('siteHistory.trend.noRecord', { date: formatDate(lastDate, today) })}
        />
        <Divider />
        <LevelTrend
          title={t('siteHistory.trend.itch')}
          levels={itchLevels}
          period={period}
          getColor={() => colors.accent}
          emptyMessage={t('siteHistory.trend.noItch')}
        />
      </Card>
    </Section>
  );
}
