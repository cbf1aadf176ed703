import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../state/theme';
import { ButtonRow } from './ButtonRow';
import { Control } from './Control';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  /** Null if no option is selected. */
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A row of buttons of which one is selected. */
export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <ButtonRow>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Control
            key={option.label}
            label={option.label}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            titleProps={{
              variant: isSelected ? 'controlStrong' : 'control',
              color: isSelected ? 'onAccent' : 'text',
              isCentered: true,
            }}
            style={[
              styles.segment,
              isSelected
                ? { backgroundColor: colors.accent, borderColor: colors.accent }
                : { backgroundColor: colors.card, borderColor: colors.controlBorder },
            ]}
          />
        );
      })}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  segment: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.input,
    borderWidth: 1,
  },
});
