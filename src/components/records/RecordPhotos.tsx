import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { formatDate } from '../../domain/dateFormat';
import { useToday } from '../../state/time';
import type { Photo } from '../../types/photo';
import type { CareRecord } from '../../types/record';
import { PhotoButton } from '../photos/PhotoButton';
import { Section } from '../ui/Section';

/** A record's photos, each of which opens the viewer. */
export function RecordPhotos({ record }: { record: CareRecord }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { photos, recordedAt } = record;
  const width = photos.length === 3 || photos.length > 4 ? '33.33%' : '50%';

  function formatCaption({ bodySite, takenAt }: Photo): string {
    const isOtherDay = takenAt.localDate !== recordedAt.localDate;
    return [
      bodySite && t(`body.sites.${bodySite}`),
      isOtherDay && t('records.photo.takenOn', { date: formatDate(takenAt.localDate, today) }),
    ]
      .filter(Boolean)
      .join('\n');
  }

  return (
    <Section
      title={t('records.detail.photos')}
      accessory={photos.length + t('common.units.photos')}
    >
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <PhotoButton
            key={photo.id}
            photo={photo}
            label={t('records.photo.numbered', { number: index + 1 })}
            caption={formatCaption(photo)}
            onPress={() => router.navigate(`/photo/${photo.id}`)}
            style={[styles.photo, { width }]}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    marginHorizontal: -SPACING.xs,
  },
  photo: { paddingHorizontal: SPACING.xs },
});
