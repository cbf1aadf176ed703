import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '../../constants/layout';
import type { Photo } from '../../types/photo';
import { AppText } from '../ui/AppText';
import { Control } from '../ui/Control';
import { PhotoTile } from './PhotoTile';

interface PhotoButtonProps {
  photo: Pick<Photo, 'fileName' | 'isSensitive'>;
  label: string;
  /** A second line under the label. */
  caption?: string;
  onPress: () => void;
  /** Must give the button a width. */
  style: StyleProp<ViewStyle>;
}

/** A square photo with its name under it. */
export function PhotoButton({
  photo,
  label,
  caption,
  onPress,
  style,
}: PhotoButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Control
      label={label}
      hint={[photo.isSensitive && t('records.photo.hidden'), caption].filter(Boolean).join(' ')}
      onPress={onPress}
      titleProps={{ variant: 'captionStrong', isCentered: true }}
      style={style}
    >
      {(title) => (
        <>
          <PhotoTile photo={photo} style={styles.tile} />
          {title}
          {caption ? (
            <AppText variant="caption" color="textSecondary" isCentered>
              {caption}
            </AppText>
          ) : null}
        </>
      )}
    </Control>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, marginBottom: SPACING.xs },
});
