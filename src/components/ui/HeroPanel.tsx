import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { RADIUS } from '../../constants/layout';
import { useColors } from '../../state/theme';

/** The gradient header with two soft circles, which runs under the status bar. */
export function HeroPanel({
  style,
  children,
}: {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactElement {
  const colors = useColors();
  return (
    <LinearGradient colors={[colors.headerStart, colors.headerEnd]} style={[styles.panel, style]}>
      <View style={StyleSheet.absoluteFill} aria-hidden>
        <Svg width="100%" height="100%">
          <Circle cx="10%" cy={180} r={120} fill={colors.headerHighlight} />
          <Circle cx="88%" cy={44} r={96} fill={colors.headerShade} />
        </Svg>
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
    overflow: 'hidden',
  },
});
