import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '../../state/theme';

/** Fills its parent with the primary gradient. Render it first; text on it is `onAccent`. */
export function PrimaryFill({ borderRadius }: { borderRadius: number }): ReactElement {
  const colors = useColors();
  return (
    <LinearGradient
      colors={[colors.primaryStart, colors.primaryEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}
