import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColors } from '../../state/theme';

/** A hairline between rows. */
export function Divider(): ReactElement {
  const colors = useColors();
  return <View style={{ height: 1, backgroundColor: colors.hairline }} />;
}
