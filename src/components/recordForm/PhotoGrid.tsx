import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import type { PhotoInput } from '../../types/photo';
import { PhotoTile } from '../photos/PhotoTile';
import { AppText } from '../ui/AppText';
import { Control } from '../ui/Control';

/** The form's photos, three to a row. Each opens in the form's viewer. */
export function PhotoGrid({ photos }: { photos: readonly PhotoInput[] }): ReactNode {
  const { t } = useTranslation();
  if (photos.length === 0) return null;

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => {
        const remarks = [
          photo.bodySite && t(`body.sites.${photo.bodySite}`),
          photo.isSensitive && t('recordForm.photos.sensitive'),
        ]
          .filter(Boolean)
          .join('\n');
        return (
          <Control
            key={photo.fileName}
            label={t('records.photo.numbered', { number: index + 1 })}
            hint={remarks}
            onPress={() => router.navigate({ pathname: '/record-form/photo', params: { index } })}
            titleProps={{ variant: 'captionStrong', isCentered: true }}
            style={styles.cell}
          >
            {(title) => (
              <>
                <PhotoTile photo={photo} isRevealed style={styles.tile} />
                {title}
                {remarks ? (
                  <AppText variant="caption" color="textSecondary" isCentered>
                    {remarks}
                  </AppText>
                ) : null}
              </>
            )}
          </Control>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
    marginHorizontal: -SPACING.xs,
  },
  cell: { width: '33.3%', paddingHorizontal: SPACING.xs },
  tile: { width: '100%', aspectRatio: 1.15, marginBottom: SPACING.xs },
});
