import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../state/theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** `compact` fits inside a card or section; `full` centres itself in a `ScrollContent`. */
  size?: 'full' | 'compact';
  /** The one action. */
  children?: ReactNode;
}

/** An icon in a circle, a serif line, one sentence and one action. */
export function EmptyState({
  icon,
  title,
  message,
  size = 'full',
  children,
}: EmptyStateProps): ReactElement {
  const colors = useColors();
  const isFull = size === 'full';
  return (
    <View style={[styles.container, isFull && styles.fullContainer]}>
      <View
        style={[
          styles.halo,
          { backgroundColor: colors.inset, padding: isFull ? SPACING.xxl : SPACING.sm },
        ]}
      >
        <IconTile name={icon} size={isFull ? 96 : 52} fill="card" isRound />
      </View>
      <AppText variant="sectionTitle" role="heading" isCentered>
        {title}
      </AppText>
      <AppText variant="control" color="textSecondary" isCentered>
        {message}
      </AppText>
      {children ? <View style={styles.action}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
  fullContainer: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxl,
  },
  halo: { borderRadius: RADIUS.pill, marginBottom: SPACING.xs },
  action: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.sm },
});
