import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { formatInteger } from '../../domain/labels';
import { useColors } from '../../state/theme';
import { AppText } from './AppText';
import { useCardStyle } from './Card';
import { Figure } from './Figure';
import { IconTile } from './IconTile';

interface FileSizeCardProps {
  caption: string;
  size: { value: string; unit?: string };
  counts?: { records: number; photos: number };
}

/** A PDF's or backup's size beside the number of records and photos in it. */
export function FileSizeCard({ caption, size, counts }: FileSizeCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const cardStyle = useCardStyle();
  return (
    <LinearGradient
      accessible
      aria-live="polite"
      colors={[colors.selected, colors.card]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[cardStyle, styles.card]}
    >
      <IconTile name="document-text-outline" size={48} fill="card" />
      <View style={styles.text}>
        <View style={styles.size}>
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
          <Figure {...size} />
        </View>
        {counts && (
          <View>
            <AppText variant="caption" color="textSecondary">
              {t('common.recordTotal', { total: formatInteger(counts.records) })}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {t('common.photoTotal', { total: formatInteger(counts.photos) })}
            </AppText>
          </View>
        )}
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
    columnGap: SPACING.sm,
  },
  size: { maxWidth: '100%' },
});
