import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, SPACING } from '../../constants/layout';
import { useColors } from '../../state/theme';
import { FadeIn } from '../ui/FadeIn';

/** Less than the header's top padding, so the backdrop is opaque before any text reaches it. */
const BACKDROP_FADE_DISTANCE = SPACING.md;

interface HeroScrollViewProps {
  /** A `HeroPanel` that starts under the status bar. */
  header: ReactNode;
  children: ReactNode;
}

/** Scrolls a header and a body, and gives the status bar a backdrop once they move under it. */
export function HeroScrollView({ header, children }: HeroScrollViewProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const backdropOpacity = scrollOffset.interpolate({
    inputRange: [0, BACKDROP_FADE_DISTANCE],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });

  return (
    <>
      <Animated.ScrollView
        scrollEventThrottle={16}
        onScroll={Animated.event([{ nativeEvent: { contentOffset: { y: scrollOffset } } }], {
          useNativeDriver: true,
        })}
      >
        <View style={[styles.overscroll, { backgroundColor: colors.headerStart }]} />
        {header}
        <FadeIn style={styles.body}>{children}</FadeIn>
      </Animated.ScrollView>
      <Animated.View
        style={[
          styles.backdrop,
          { height: insets.top, backgroundColor: colors.headerStart, opacity: backdropOpacity },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Continues the header's colour into the gap that iOS opens when the content is pulled down.
  overscroll: { position: 'absolute', left: 0, right: 0, bottom: '100%', height: '100%' },
  body: { gap: SPACING.md, padding: GUTTER, paddingBottom: SPACING.xxl },
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
