import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';

/** Shown for a day with no rows. It is short, so that the buttons under it stay in view. */
export function EmptyDayCard({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Card style={styles.card}>
      <IconTile name="leaf-outline" />
      <View style={styles.text}>
        <AppText variant="controlStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {message}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  text: { flex: 1 },
});
