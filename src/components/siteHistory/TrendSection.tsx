import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PAIN_COLORS } from '../../constants/colors';
import { SPACING } from '../../constants/layout';
import { formatDate } from '../../domain/dateFormat';
import { describeLevels } from '../../domain/levelSummary';
import { getTrailingPeriod } from '../../domain/time';
import { useColors } from '../../state/theme';
import { useToday } from '../../state/time';
import type { SiteDay } from '../../types/siteHistory';
import type { LocalDate } from '../../types/time';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { LevelChart } from './LevelChart';

const DAY_COUNTS = [30, 90, 365] as const;

interface TrendSectionProps {
  /** The site's days of the last year. */
  days: SiteDay[];
  lastDate: LocalDate;
}

/** A site's pain and itch over a chosen period, each as a chart and in words. */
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
        <View style={styles.chart}>
          <AppText variant="controlStrong">{t('siteHistory.trend.pain')}</AppText>
          <LevelChart
            levels={painLevels}
            period={period}
            getDotColor={(level) => PAIN_COLORS[level].fill}
          />
          <AppText variant="caption" color="textSecondary">
            {describeLevels(painLevels, today) ??
              t('siteHistory.trend.noRecord', { date: formatDate(lastDate, today) })}
          </AppText>
        </View>
        <Divider />
        <View style={styles.chart}>
          <AppText variant="controlStrong">{t('siteHistory.trend.itch')}</AppText>
          {itchLevels.length > 0 && (
            <LevelChart levels={itchLevels} period={period} getDotColor={() => colors.accent} />
          )}
          <AppText variant="caption" color="textSecondary">
            {describeLevels(itchLevels, today) ?? t('siteHistory.trend.noItch')}
          </AppText>
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs },
});
