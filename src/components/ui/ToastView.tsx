import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING, TARGET_SIZE } from '../../constants/layout';
import { useColors } from '../../state/theme';
import { hideToast, useToastStore } from '../../state/toast';
import { AppText } from './AppText';
import { Control } from './Control';
import { FadeIn } from './FadeIn';
import { Icon } from './Icon';

/** The current toast. Without an action it lets touches through to the screen. */
export function ToastView(): ReactNode {
  const colors = useColors();
  const toast = useToastStore((state) => state.toast);
  if (!toast) return null;

  const { message, action } = toast;
  return (
    <FadeIn
      style={[
        styles.toast,
        {
          backgroundColor: colors.text,
          boxShadow: `0 6px 18px ${colors.strongShadow}`,
          pointerEvents: action ? 'auto' : 'none',
        },
      ]}
    >
      <Icon name="checkmark-circle" color="background" />
      <AppText variant="control" color="background" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Control
          label={action.label}
          onPress={() => {
            hideToast(toast);
            action.onPress();
          }}
          titleProps={{ color: 'background', style: styles.actionTitle }}
          style={styles.action}
        />
      )}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: SPACING.sm,
    minHeight: TARGET_SIZE.large,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
  action: { justifyContent: 'center', minHeight: TARGET_SIZE.large, paddingLeft: SPACING.sm },
  actionTitle: { textDecorationLine: 'underline' },
});
