import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { PainLegend } from '../records/PainLegend';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

/** Explains the grid's marks. Screen readers get the same from each day's hint. */
export function CalendarLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.legend}>
      <PainLegend caption={t('calendar.legend.pain')} />
      <View style={styles.icons}>
        <Icon name="water" size={14} color="dose" />
        <AppText variant="caption" color="textSecondary" style={styles.doseCaption}>
          {t('calendar.legend.dose')}
        </AppText>
        <Icon name="notifications" size={14} />
        <AppText variant="caption" color="textSecondary">
          {t('calendar.legend.reminder')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    marginTop: SPACING.xs,
  },
  icons: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  doseCaption: { marginRight: SPACING.sm },
});
