import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '../../constants/layout';
import { PHOTO_COLUMN_COUNT, type TimelineRow } from '../../domain/timeline';
import type { SitePhoto } from '../../types/siteHistory';
import { PhotoButton } from '../photos/PhotoButton';
import { AppText } from '../ui/AppText';
import { RecordRow } from './RecordRow';

interface TimelineRowViewProps {
  row: TimelineRow;
  selectedPhotoId?: number;
  onPhotoPress?: (photo: SitePhoto) => void;
}

/** A heading, a record's card or a line of photos. */
export function TimelineRowView({
  row,
  selectedPhotoId,
  onPhotoPress,
}: TimelineRowViewProps): ReactElement {
  const { t } = useTranslation();
  switch (row.type) {
    case 'heading':
      return (
        <AppText
          variant="captionStrong"
          color="textSecondary"
          role="heading"
          style={styles.heading}
        >
          {row.text}
        </AppText>
      );
    case 'record':
      return (
        <View style={styles.record}>
          <RecordRow record={row.record} label={row.label} />
        </View>
      );
    case 'photos':
      return (
        <View style={styles.photos}>
          {row.photos.map(({ item, label }, columnIndex) => (
            <PhotoButton
              key={columnIndex}
              photo={item}
              label={label}
              caption={
                item.id === selectedPhotoId
                  ? t('siteHistory.comparison.selected')
                  : t('symptoms.pain', { level: item.painLevel })
              }
              isSelected={item.id === selectedPhotoId}
              onPress={() => onPhotoPress?.(item)}
              style={styles.photo}
            />
          ))}
        </View>
      );
  }
}

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: GUTTER + SPACING.xs,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
  record: { paddingHorizontal: GUTTER, paddingBottom: SPACING.md },
  photos: {
    flexDirection: 'row',
    paddingHorizontal: GUTTER - SPACING.xs,
    paddingBottom: SPACING.md,
  },
  photo: { width: `${100 / PHOTO_COLUMN_COUNT}%`, paddingHorizontal: SPACING.xs },
});
