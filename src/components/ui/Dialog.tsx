import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../state/theme';
import { AppText } from './AppText';
import { FadeIn } from './FadeIn';
import { PrivacyOverlay } from './PrivacyOverlay';
import { RevealingScrollView } from './RevealingScrollView';

interface DialogProps {
  title: string;
  message?: string;
  /** Called for Android's back button. `children` must include a button that does the same. */
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * A modal card, open while it is mounted. The backdrop is not pressable: a control inside another
 * is unreachable by voice on iOS, and a stray touch should not discard an answer.
 */
export function Dialog({ title, message, onDismiss, children }: DialogProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onDismiss}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      >
        <FadeIn
          style={[
            styles.frame,
            { marginTop: insets.top + GUTTER, marginBottom: insets.bottom + GUTTER },
          ]}
        >
          <View
            aria-modal
            onAccessibilityEscape={onDismiss}
            style={[styles.card, { backgroundColor: colors.card, borderColor: colors.hairline }]}
          >
            <RevealingScrollView contentStyle={styles.content}>
              <AppText variant="sectionTitle" role="heading">
                {title}
              </AppText>
              {message ? (
                <AppText variant="control" color="textSecondary">
                  {message}
                </AppText>
              ) : null}
              <View style={styles.body}>{children}</View>
            </RevealingScrollView>
          </View>
        </FadeIn>
      </KeyboardAvoidingView>
      <PrivacyOverlay />
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: GUTTER },
  frame: { flexShrink: 1, width: '100%', maxWidth: 420 },
  card: { flexShrink: 1, borderRadius: RADIUS.feature, borderWidth: 1, overflow: 'hidden' },
  content: { gap: SPACING.sm, padding: SPACING.xl, paddingTop: SPACING.xxl },
  body: { gap: 10, marginTop: SPACING.sm },
});
