import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { formatFullDate, formatTime } from '../../domain/dateFormat';
import { toWallTime, toZonedTime } from '../../domain/time';
import { useDependencies } from '../../state/dependencies';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';

interface BackupDateCardProps {
  caption: string;
  /** Null if there is no backup. */
  createdAt: number | null;
  children?: ReactNode;
}

/** When a backup was made. */
export function BackupDateCard({
  caption,
  createdAt,
  children,
}: BackupDateCardProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const wallTime = createdAt === null ? null : toWallTime(toZonedTime(createdAt, clock));
  return (
    <Card>
      <View style={styles.row}>
        <IconTile name="archive-outline" size={52} />
        <View style={styles.text}>
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
          <AppText variant="headline">
            {wallTime
              ? `${formatFullDate(wallTime.localDate)} ${formatTime(wallTime)}`
              : t('backup.overview.never')}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
