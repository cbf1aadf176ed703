import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { AppText } from './AppText';

interface SectionProps {
  title: string;
  /** A caption, tag or link button at the end of the title line. */
  accessory?: ReactNode;
  children?: ReactNode;
}

/** A serif heading over its content. */
export function Section({ title, accessory, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <AppText variant="sectionTitle" role="heading">
          {title}
        </AppText>
        {typeof accessory === 'string' ? (
          <AppText variant="caption" color="textSecondary">
            {accessory}
          </AppText>
        ) : (
          accessory
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, marginTop: SPACING.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
});
