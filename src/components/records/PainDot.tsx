import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PAIN_COLORS } from '../../constants/colors';
import { RADIUS } from '../../constants/layout';
import { useColors } from '../../state/theme';
import type { SymptomLevel } from '../../types/record';
import { AppText } from '../ui/AppText';

/** The pain digit in a circle of its colour. */
export function PainDot({
  level,
  size = 'small',
}: {
  level: SymptomLevel;
  size?: 'small' | 'large';
}): ReactElement {
  const colors = useColors();
  const { fill, text } = PAIN_COLORS[level];
  return (
    <View
      style={[styles.dot, styles[size], { backgroundColor: fill, borderColor: colors.painRing }]}
    >
      <AppText
        variant={size === 'small' ? 'captionStrong' : 'headline'}
        maxFontSizeMultiplier={1.3}
        style={{ color: text }}
      >
        {level}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  small: { minWidth: 24, minHeight: 24 },
  large: { minWidth: 44, minHeight: 44 },
});
