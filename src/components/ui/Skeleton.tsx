import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { GUTTER, RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../state/theme';
import { FadeIn } from './FadeIn';

interface SkeletonProps {
  /** The heights of the cards that will appear, so that nothing jumps when they do. */
  blockHeights: readonly number[];
  style?: StyleProp<ViewStyle>;
}

/** Placeholder blocks while data loads. They fade in, so a fast load shows no flash. */
export function Skeleton({ blockHeights, style }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <FadeIn>
      <View
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        style={[styles.list, style]}
      >
        {blockHeights.map((height, index) => (
          <View
            key={index}
            style={{ height, borderRadius: RADIUS.card, backgroundColor: colors.inset }}
          />
        ))}
      </View>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingTop: SPACING.xs },
});
