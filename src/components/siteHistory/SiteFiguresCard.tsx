import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { formatInteger } from '../../domain/labels';
import { countDaysBetween } from '../../domain/time';
import { useToday } from '../../state/time';
import type { SiteFigures } from '../../types/siteHistory';
import { AppText } from '../ui/AppText';
import { Figure } from '../ui/Figure';
import { PrimaryFill } from '../ui/PrimaryFill';

/** A site's record count, photo count and the days since its first record. */
export function SiteFiguresCard({ figures }: { figures: SiteFigures }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const cells = [
    { name: 'records', value: figures.recordCount, unit: 'records' },
    { name: 'photos', value: figures.photoCount, unit: 'photos' },
    {
      name: 'daysSinceFirst',
      value: Math.max(0, countDaysBetween(figures.firstDate, today)),
      unit: 'days',
    },
  ] as const;
  return (
    <View style={styles.card}>
      <PrimaryFill borderRadius={RADIUS.feature} />
      {cells.map(({ name, value, unit }) => (
        <View key={name} accessible style={styles.cell}>
          <Figure value={formatInteger(value)} unit={t(`common.units.${unit}`)} color="onAccent" />
          <AppText variant="caption" color="onAccent">
            {t(`siteHistory.figures.${name}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  cell: { flexGrow: 1, minWidth: '30%', alignItems: 'center', gap: 2 },
});
