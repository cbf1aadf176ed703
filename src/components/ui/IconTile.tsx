import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { RADIUS } from '../../constants/layout';
import { useColors } from '../../state/theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  fill?: ColorName;
  isRound?: boolean;
}

/** An icon on a rounded square or a circle. */
export function IconTile({
  name,
  size = 44,
  color = 'accent',
  fill = 'inset',
  isRound = false,
}: IconTileProps): ReactElement {
  const colors = useColors();
  const borderRadius = isRound ? RADIUS.pill : RADIUS.input;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: colors[fill] },
      ]}
    >
      <Icon name={name} size={Math.round(size * 0.46)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
