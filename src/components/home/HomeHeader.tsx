import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, SPACING } from '../../constants/layout';
import { formatDateWithWeekday } from '../../domain/dateFormat';
import { getDayFigures } from '../../domain/dayFigures';
import { useSettings } from '../../state/settings';
import { useToday } from '../../state/time';
import { useDayLog } from '../../state/useDayLog';
import { AppText } from '../ui/AppText';
import { HeroPanel } from '../ui/HeroPanel';
import { TodayFigure } from './TodayFigure';

/** The date, a greeting and today's three figures. */
export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const today = useToday();
  const { partnerProductUser } = useSettings();
  const { data: dayLog } = useDayLog(today);
  const figures = dayLog && getDayFigures(dayLog);

  return (
    <HeroPanel style={[styles.panel, { paddingTop: insets.top + SPACING.lg }]}>
      <AppText variant="captionStrong" color="headerTextSecondary" style={styles.date}>
        {formatDateWithWeekday(today, today)}
      </AppText>
      <AppText variant="screenTitle" role="heading" maxFontSizeMultiplier={1.4}>
        {t('home.greeting')}
      </AppText>
      <View style={styles.figures}>
        <TodayFigure
          caption={t('home.todayRecords')}
          value={figures?.recordCount}
          unit={t('common.units.records')}
        />
        <TodayFigure caption={t('home.highestPain')} value={figures?.highestPainLevel} />
        {partnerProductUser ? (
          <TodayFigure
            caption={t('home.todayDoses')}
            value={figures?.doseCount}
            unit={t('common.units.times')}
          />
        ) : (
          <TodayFigure
            caption={t('home.todaySites')}
            value={figures?.siteCount}
            unit={t('home.siteUnit')}
          />
        )}
      </View>
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: GUTTER, paddingBottom: SPACING.lg },
  date: { letterSpacing: 1 },
  figures: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.md },
});
