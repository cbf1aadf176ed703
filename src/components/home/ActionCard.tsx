import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../state/theme';
import { AppText } from '../ui/AppText';
import { useCardStyle } from '../ui/Card';
import { Control } from '../ui/Control';
import { PrimaryFill } from '../ui/PrimaryFill';

interface ActionCardProps {
  variant: 'primary' | 'secondary';
  label: string;
  /** Empty while it loads. The card keeps its height. */
  description: string;
  icon: ReactNode;
  onPress: () => void;
}

/** One of Home's two large buttons. */
export function ActionCard({
  variant,
  label,
  description,
  icon,
  onPress,
}: ActionCardProps): ReactElement {
  const colors = useColors();
  const cardStyle = useCardStyle();
  const isPrimary = variant === 'primary';
  return (
    <Control
      label={label}
      hint={description}
      onPress={onPress}
      titleProps={{
        variant: 'headline',
        color: isPrimary ? 'onAccent' : 'text',
        maxFontSizeMultiplier: 1.6,
      }}
      style={[
        isPrimary
          ? { boxShadow: `0 6px 16px ${colors.strongShadow}` }
          : [cardStyle, { borderColor: colors.controlBorder }],
        styles.card,
      ]}
    >
      {(title) => (
        <>
          {isPrimary && <PrimaryFill borderRadius={RADIUS.feature} />}
          <View style={styles.text}>
            {title}
            <AppText
              variant="caption"
              color={isPrimary ? 'onAccent' : 'textSecondary'}
              numberOfLines={2}
              style={styles.description}
            >
              {description}
            </AppText>
          </View>
          {icon}
        </>
      )}
    </Control>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 88,
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.feature,
  },
  text: { flex: 1 },
  description: { minHeight: 20 },
});
