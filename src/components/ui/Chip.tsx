import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../state/theme';
import { Control, type ControlProps } from './Control';
import { Icon, type IconName } from './Icon';

interface ChipProps extends Omit<ControlProps, 'children' | 'titleProps' | 'isChecked'> {
  /** Shown in place of the check mark. */
  icon?: IconName;
  trailingIcon?: IconName;
}

/** A pill for a choice that toggles. A selected chip has a check mark as well as a fill. */
export function Chip({
  icon,
  trailingIcon,
  isSelected,
  style,
  ...controlProps
}: ChipProps): ReactElement {
  const colors = useColors();
  const color = isSelected ? 'accent' : 'text';
  const leadingIcon = icon ?? (isSelected ? 'checkmark' : undefined);
  return (
    <Control
      {...controlProps}
      isSelected={isSelected}
      titleProps={{ variant: isSelected ? 'controlStrong' : 'control', color }}
      style={[
        styles.chip,
        isSelected
          ? { backgroundColor: colors.selected, borderColor: colors.accent }
          : { backgroundColor: colors.card, borderColor: colors.controlBorder },
        style,
      ]}
    >
      {(title) => (
        <>
          {leadingIcon && <Icon name={leadingIcon} size={16} color={color} />}
          {title}
          {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
        </>
      )}
    </Control>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
