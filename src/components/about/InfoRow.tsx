import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';

interface InfoRowProps {
  icon: IconName;
  title: string;
  message: string;
}

/** A titled paragraph in a list card. It is not a control. */
export function InfoRow({ icon, title, message }: InfoRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.titleLine}>
        <IconTile name={icon} size={36} isRound />
        <AppText variant="bodyStrong">{title}</AppText>
      </View>
      <AppText variant="control" color="textSecondary">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingVertical: SPACING.lg },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
