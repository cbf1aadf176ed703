import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { formatDate } from '../../domain/dateFormat';
import { useToday } from '../../state/time';
import type { BodySite } from '../../types/bodySite';
import type { SitePhoto } from '../../types/siteHistory';
import { PhotoTile } from '../photos/PhotoTile';
import { PainBadge } from '../records/PainBadge';
import { AppText } from '../ui/AppText';
import { Control } from '../ui/Control';
import { Icon } from '../ui/Icon';
import { WrapRow } from '../ui/WrapRow';

interface ComparedPhotoProps {
  label: string;
  photo: SitePhoto;
  bodySite: BodySite;
  /** The frame that both photos share. The photo is never cropped to it. */
  aspectRatio: number;
}

/** One side of the comparison, which opens the viewer. */
export function ComparedPhoto({
  label,
  photo,
  bodySite,
  aspectRatio,
}: ComparedPhotoProps): ReactElement {
  const { t } = useTranslation();
  const date = formatDate(photo.takenAt.localDate, useToday());
  return (
    <Control
      label={label}
      hint={[
        date,
        t('symptoms.pain', { level: photo.painLevel }),
        photo.isSensitive && t('records.photo.hidden'),
      ]
        .filter(Boolean)
        .join(' ')}
      onPress={() => router.navigate(`/photo/${photo.id}?site=${bodySite}`)}
      titleProps={{ variant: 'captionStrong', color: 'accent', maxFontSizeMultiplier: 1.4 }}
      style={styles.side}
    >
      {(title) => (
        <>
          <WrapRow style={styles.titleLine}>
            {title}
            <Icon name="expand-outline" size={16} />
          </WrapRow>
          <PhotoTile photo={photo} variant="standard" fit="contain" style={{ aspectRatio }} />
          <WrapRow style={styles.facts}>
            <AppText variant="captionStrong">{date}</AppText>
            <PainBadge level={photo.painLevel} />
          </WrapRow>
        </>
      )}
    </Control>
  );
}

const styles = StyleSheet.create({
  side: { flex: 1, gap: 6 },
  titleLine: { flexWrap: 'nowrap', justifyContent: 'space-between', paddingHorizontal: 2 },
  facts: { justifyContent: 'space-between', gap: SPACING.xs, paddingLeft: 2 },
});
