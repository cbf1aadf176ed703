import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { SYMPTOM_LEVELS } from '../../constants/symptoms';
import { AppText } from '../ui/AppText';
import { WrapRow } from '../ui/WrapRow';
import { PainDot } from './PainDot';

/** A caption followed by the six pain colours. */
export function PainLegend({ caption }: { caption: string }): ReactElement {
  return (
    <WrapRow style={styles.legend}>
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
      {SYMPTOM_LEVELS.map((level) => (
        <PainDot key={level} level={level} />
      ))}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center', gap: SPACING.xs },
});
