import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

/** A small remark behind an information icon. */
export function Footnote({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name="information-circle-outline" size={18} />
      <AppText variant="caption" color="textSecondary">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
});
