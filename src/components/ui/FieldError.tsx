import { useContext, useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import type { FieldErrorState } from '../../state/useFieldErrors';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { RevealContext } from './RevealingScrollView';

/** A field's error. The first error of each submit scrolls into view and is announced. */
export function FieldError({ error }: { error: FieldErrorState | undefined }): ReactNode {
  const revealNode = useContext(RevealContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (!error?.isFirst) return;
    AccessibilityInfo.announceForAccessibility(error.message);
    if (viewRef.current) revealNode?.(viewRef.current);
  }, [error, revealNode]);

  if (!error) return null;
  return (
    <View ref={viewRef} collapsable={false} style={styles.row}>
      <Icon name="alert-circle" color="danger" />
      <AppText variant="controlStrong" color="danger" role="alert">
        {error.message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACING.xs },
});
