import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, TARGET_SIZE } from '../../constants/layout';
import { AppText } from './AppText';
import { Control, type ControlProps } from './Control';
import { Icon, type IconName } from './Icon';

export interface ListRowProps extends Omit<ControlProps, 'children' | 'titleProps'> {
  icon?: IconName;
  /** Shown in place of `icon`. */
  leading?: ReactNode;
  /** A second line under the title. */
  description?: string;
  /** The current value, at the end of the title line. */
  value?: string;
  /** Shown in place of the chevron. */
  trailing?: ReactNode;
}

function getChevronName(isExpanded: boolean | undefined): IconName {
  if (isExpanded === undefined) return 'chevron-forward';
  return isExpanded ? 'chevron-up' : 'chevron-down';
}

/** A row that opens something, or expands if `isExpanded` is given. Its title is its name. */
export function ListRow({
  icon,
  leading,
  description,
  value,
  trailing,
  hint,
  style,
  ...controlProps
}: ListRowProps): ReactElement {
  return (
    <Control
      {...controlProps}
      hint={hint ?? [value, description].filter(Boolean).join(' ')}
      titleProps={{ variant: 'bodyStrong' }}
      style={[styles.row, style]}
    >
      {(title) => (
        <>
          {leading ?? (icon && <Icon name={icon} />)}
          <View style={styles.text}>
            <View style={styles.titleLine}>
              {title}
              {value ? (
                <AppText variant="control" color="textSecondary">
                  {value}
                </AppText>
              ) : null}
            </View>
            {description ? (
              <AppText variant="caption" color="textSecondary">
                {description}
              </AppText>
            ) : null}
          </View>
          {trailing ?? <Icon name={getChevronName(controlProps.isExpanded)} size={18} />}
        </>
      )}
    </Control>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TARGET_SIZE.large,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
