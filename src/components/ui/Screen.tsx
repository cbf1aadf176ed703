import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, SPACING } from '../../constants/layout';
import { useColors } from '../../state/theme';
import { ToastView } from './ToastView';

export interface ScreenProps {
  header?: ReactNode;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  /** Floats over the bottom right of the content. */
  floatingAction?: ReactNode;
  /** True if the tab bar covers the bottom inset. */
  isTab?: boolean;
  /** Usually `ScrollContent`, a list, or `QueryContent` around one. */
  children: ReactNode;
}

/** The frame of every screen: background, keyboard avoidance, footer and toast. */
export function Screen({
  header,
  footer,
  floatingAction,
  isTab = false,
  children,
}: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const bottomInset = isTab ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      // Android is edge-to-edge and does not resize the window, so it needs padding too.
      behavior="padding"
      // The keyboard covers the bottom inset, so the inset must not be added on top of it.
      keyboardVerticalOffset={-bottomInset}
      // The second tap of a double tap must not reach a screen that is being covered.
      style={[
        styles.fill,
        { backgroundColor: colors.background, pointerEvents: isFocused ? 'auto' : 'none' },
      ]}
      aria-hidden={!isFocused}
    >
      {header}
      <View style={[styles.fill, !footer && { marginBottom: bottomInset }]}>
        {children}
        <View style={styles.overlay}>
          {isFocused && <ToastView />}
          {floatingAction}
        </View>
      </View>
      {footer ? (
        <View
          style={[
            styles.footer,
            {
              backgroundColor: colors.footer,
              borderTopColor: colors.hairline,
              paddingBottom: SPACING.md + bottomInset,
            },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    bottom: SPACING.md,
    alignItems: 'flex-end',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  footer: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.md, borderTopWidth: 1 },
});
