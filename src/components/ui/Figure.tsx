import type { ReactElement } from 'react';

import type { ColorName } from '../../constants/colors';
import { AppText } from './AppText';

interface FigureProps {
  value: string;
  unit?: string;
  size?: 'figure' | 'headline';
  color?: ColorName;
}

/** A large number with a small unit. */
export function Figure({
  value,
  unit,
  size = 'figure',
  color = 'text',
}: FigureProps): ReactElement {
  return (
    <AppText variant={size} color={color}>
      {value}
      {unit ? (
        <AppText variant="caption" color={color}>
          {unit}
        </AppText>
      ) : null}
    </AppText>
  );
}
