import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../state/theme';
import { AppText } from './AppText';

interface TagProps {
  text: string;
  color?: ColorName;
  fill?: ColorName;
}

/** Short text on a tinted background. It is not a control. */
export function Tag({ text, color = 'textSecondary', fill = 'inset' }: TagProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.tag, { backgroundColor: colors[fill] }]}>
      <AppText variant="captionStrong" color={color}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.tag,
  },
});
