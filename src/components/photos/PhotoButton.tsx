import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../state/theme';
import type { Photo } from '../../types/photo';
import { AppText } from '../ui/AppText';
import { Control } from '../ui/Control';
import { PhotoTile } from './PhotoTile';

interface PhotoButtonProps {
  photo: Pick<Photo, 'fileName' | 'isSensitive'>;
  label: string;
  /** A second line under the label. */
  caption?: string;
  isSelected?: boolean;
  onPress: () => void;
  /** Must give the button a width. */
  style: StyleProp<ViewStyle>;
}

/** A square photo with its name under it. */
export function PhotoButton({
  photo,
  label,
  caption,
  isSelected,
  onPress,
  style,
}: PhotoButtonProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Control
      label={label}
      hint={[photo.isSensitive && t('records.photo.hidden'), caption].filter(Boolean).join(' ')}
      isSelected={isSelected}
      onPress={onPress}
      titleProps={{ variant: 'captionStrong', isCentered: true }}
      style={style}
    >
      {(title) => (
        <>
          <View style={[styles.frame, isSelected && [styles.ring, { borderColor: colors.accent }]]}>
            <PhotoTile photo={photo} style={styles.tile} />
          </View>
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
  frame: { marginBottom: SPACING.xs },
  // The padding separates the ring from a photo of a similar colour.
  ring: { padding: 3, borderWidth: 3, borderRadius: RADIUS.card },
  tile: { aspectRatio: 1 },
});
