import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/layout';
import { useColors } from '../../state/theme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'label' | 'icon' | 'description'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row that is a switch. The toggle is only drawn, so the whole row is the one target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const colors = useColors();
  const trackStyle = isOn
    ? {
        backgroundColor: colors.accent,
        borderColor: colors.accent,
        alignItems: 'flex-end' as const,
      }
    : { backgroundColor: colors.inset, borderColor: colors.inputBorder };
  return (
    <ListRow
      {...rowProps}
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, trackStyle]}>
          <View
            style={[styles.thumb, { backgroundColor: isOn ? colors.card : colors.inputBorder }]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 52, height: 32, padding: 3, borderWidth: 1, borderRadius: RADIUS.pill },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill },
});
