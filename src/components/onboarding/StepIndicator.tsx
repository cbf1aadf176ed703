import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/layout';
import { useColors } from '../../state/theme';

interface StepIndicatorProps {
  stepIndex: number;
  stepCount: number;
}

/** A dot for each step, with the current one widened. */
export function StepIndicator({ stepIndex, stepCount }: StepIndicatorProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.progress', { current: stepIndex + 1, total: stepCount })}
      style={styles.row}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index === stepIndex
              ? { width: 22, backgroundColor: colors.accent }
              : { width: 6, backgroundColor: colors.controlBorder },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  dot: { height: 6, borderRadius: RADIUS.pill },
});
