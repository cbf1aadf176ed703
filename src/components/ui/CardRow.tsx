import type { ReactElement } from 'react';

import { SPACING } from '../../constants/layout';
import { useCardStyle } from './Card';
import { IconTile } from './IconTile';
import { ListRow, type ListRowProps } from './ListRow';

/** A `ListRow` that is a card of its own, with its icon on a tile. */
export function CardRow({ icon, leading, style, ...rowProps }: ListRowProps): ReactElement {
  const cardStyle = useCardStyle();
  return (
    <ListRow
      {...rowProps}
      leading={leading ?? (icon && <IconTile name={icon} />)}
      style={[cardStyle, { paddingLeft: SPACING.md, paddingRight: SPACING.lg }, style]}
    />
  );
}
