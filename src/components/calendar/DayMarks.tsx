import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DaySummary } from '../../types/day';
import { PainDot } from '../records/PainDot';
import { Icon } from '../ui/Icon';

/** A day's highest pain, dose mark and reminder icon. Beside a dot, the two icons stack. */
export function DayMarks({ summary }: { summary: DaySummary }): ReactElement {
  const { highestPainLevel, doseCount, occurrences } = summary;
  const hasDot = highestPainLevel !== null;
  const iconSize = hasDot ? 12 : 16;
  return (
    <View style={styles.row}>
      {hasDot && <PainDot level={highestPainLevel} />}
      <View style={!hasDot && styles.row}>
        {doseCount > 0 && <Icon name="water" size={iconSize} color="dose" />}
        {occurrences.length > 0 && <Icon name="notifications" size={iconSize} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 26 },
});
