import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { formatInteger } from '../../domain/labels';
import { formatMegabytes } from '../../domain/reportSize';
import { useColors } from '../../state/theme';
import type { ShareEstimate } from '../../types/share';
import { AppText } from '../ui/AppText';
import { useCardStyle } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { IconTile } from '../ui/IconTile';

/** The estimated size with the record and photo counts. `estimate` is null for an invalid period. */
export function EstimateCard({ estimate }: { estimate: ShareEstimate | null }): ReactElement {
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
      <View style={styles.content}>
        <View style={styles.size}>
          <AppText variant="caption" color="textSecondary">
            {t('share.estimate.title')}
          </AppText>
          {estimate ? (
            <Figure value={formatMegabytes(estimate.bytes)} unit={t('share.megabytes')} />
          ) : (
            <Figure value={t('share.estimate.unknown')} color="textSecondary" />
          )}
        </View>
        {estimate && (
          <View>
            <AppText variant="caption" color="textSecondary">
              {t('share.estimate.records', { records: formatInteger(estimate.recordCount) })}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {t('share.estimate.photos', { photos: formatInteger(estimate.photoCount) })}
            </AppText>
          </View>
        )}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  size: { maxWidth: '100%' },
});
