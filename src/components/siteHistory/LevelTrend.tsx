import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import type { DailyLevel } from '../../domain/chartGeometry';
import { describeLevels, summarizeLevels, type LevelSummary } from '../../domain/levelSummary';
import { useColors } from '../../state/theme';
import { useToday } from '../../state/time';
import type { SymptomLevel } from '../../types/record';
import type { Period } from '../../types/time';
import { AppText } from '../ui/AppText';
import { Figure } from '../ui/Figure';
import { WrapRow } from '../ui/WrapRow';
import { LevelChart } from './LevelChart';

interface LevelTrendProps {
  title: string;
  levels: readonly DailyLevel[];
  period: Period;
  getColor: (level: SymptomLevel) => string;
  /** Replaces the chart if `levels` is empty. */
  emptyMessage: string;
}

function SummaryFigures({ summary }: { summary: LevelSummary }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const today = useToday();
  const cells = [
    { name: 'dayCount', value: summary.dayCount, unit: t('common.units.days') },
    { name: 'maximum', value: summary.maximum, unit: undefined },
    { name: 'minimum', value: summary.minimum, unit: undefined },
    { name: 'latest', value: summary.latestDay.level, unit: undefined },
  ] as const;
  return (
    <View
      accessible
      role="img"
      aria-label={describeLevels(summary, today)}
      style={[styles.figures, { backgroundColor: colors.background }]}
    >
      {cells.map(({ name, value, unit }) => (
        <View key={name} style={styles.cell}>
          <Figure value={String(value)} unit={unit} size="headline" />
          <AppText variant="caption" color="textSecondary">
            {t(`siteHistory.trend.figures.${name}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** One symptom's chart and figures. A screen reader gets the figures as one sentence. */
export function LevelTrend({ title, emptyMessage, ...chartProps }: LevelTrendProps): ReactElement {
  const { t } = useTranslation();
  const summary = summarizeLevels(chartProps.levels);
  return (
    <View style={styles.trend}>
      <WrapRow style={styles.titleLine}>
        <AppText variant="bodyStrong" role="heading">
          {title}
        </AppText>
        {summary && (
          <AppText variant="caption" color="textSecondary">
            {t('siteHistory.trend.dailyMaximum')}
          </AppText>
        )}
      </WrapRow>
      {summary ? (
        <>
          <LevelChart {...chartProps} />
          <SummaryFigures summary={summary} />
        </>
      ) : (
        <AppText variant="control" color="textSecondary">
          {emptyMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  trend: { gap: SPACING.xs },
  titleLine: { justifyContent: 'space-between', rowGap: 0 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.input,
  },
  cell: { flexGrow: 1, minWidth: '20%', alignItems: 'center' },
});
