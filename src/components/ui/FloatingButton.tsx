import type { ReactElement } from 'react';

import { SPACING } from '../../constants/layout';
import { useColors } from '../../state/theme';
import { Button } from './Button';

/** The add button that a screen passes as its `floatingAction`. */
export function FloatingButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  const colors = useColors();
  return (
    <Button
      label={label}
      size="large"
      icon="add"
      onPress={onPress}
      style={{ paddingHorizontal: SPACING.xl, boxShadow: `0 8px 20px ${colors.strongShadow}` }}
    />
  );
}
