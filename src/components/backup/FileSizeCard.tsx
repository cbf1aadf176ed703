import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { splitStorageSize } from '../../domain/backupSize';
import { formatInteger } from '../../domain/labels';
import { useColors } from '../../state/theme';
import type { DataCounts } from '../../types/backup';
import { AppText } from '../ui/AppText';
import { useCardStyle } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { IconTile } from '../ui/IconTile';

interface FileSizeCardProps {
  caption: string;
  bytes: number;
  counts: DataCounts;
}

/** A backup's size beside the number of records and photos in it. */
export function FileSizeCard({ caption, bytes, counts }: FileSizeCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const cardStyle = useCardStyle();
  return (
    <LinearGradient
      colors={[colors.selected, colors.card]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[cardStyle, styles.card]}
    >
      <IconTile name="document-outline" size={52} fill="card" />
      <View style={styles.text}>
        <View style={styles.size}>
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
          <Figure {...splitStorageSize(bytes)} />
        </View>
        <View>
          <AppText variant="caption" color="textSecondary">
            {t('backup.recordTotal', { total: formatInteger(counts.records) })}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('backup.photoTotal', { total: formatInteger(counts.photos) })}
          </AppText>
        </View>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  size: { maxWidth: '100%' },
});
