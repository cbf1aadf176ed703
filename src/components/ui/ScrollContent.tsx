import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { GUTTER, SPACING } from '../../constants/layout';
import { FadeIn } from './FadeIn';
import { RevealingScrollView } from './RevealingScrollView';

/** A screen's scrolling body, with the gutter and an even gap between its children. */
export function ScrollContent({
  style,
  children,
}: {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactElement {
  return (
    <RevealingScrollView>
      <FadeIn style={[styles.content, style]}>{children}</FadeIn>
    </RevealingScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xxl,
  },
});
