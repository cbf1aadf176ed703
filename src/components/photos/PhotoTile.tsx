import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { getPhotoFile } from '../../domain/photoFiles';
import { useDependencies } from '../../state/dependencies';
import { useColors } from '../../state/theme';
import type { Photo, PhotoVariant } from '../../types/photo';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface PhotoTileProps {
  photo: Pick<Photo, 'fileName' | 'isSensitive'>;
  variant?: PhotoVariant;
  fit?: 'cover' | 'contain';
  /** Shows a sensitive photo. Only its own record's form and the full-screen viewer may. */
  isRevealed?: boolean;
  /** False for a tile too small to say in words that the photo is hidden or missing. */
  hasCaption?: boolean;
  /** Must give the tile a size. */
  style: StyleProp<ViewStyle>;
}

/** The one component that draws a stored photo. A sensitive or missing one is a neutral tile. */
export function PhotoTile({
  photo,
  variant = 'strong',
  fit = 'cover',
  isRevealed = false,
  hasCaption = true,
  style,
}: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { fileStore } = useDependencies();
  const uri = fileStore.resolveUri(getPhotoFile(photo.fileName, variant));
  // A list reuses this component for other photos, so the failure is remembered by URI.
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const isHidden = photo.isSensitive && !isRevealed;

  return (
    <View style={[styles.tile, { backgroundColor: colors.inset }, style]}>
      {isHidden || failedUri === uri ? (
        <>
          <Icon
            name={isHidden ? 'eye-off-outline' : 'image-outline'}
            size={26}
            color="textSecondary"
          />
          {hasCaption && (
            <AppText
              variant="caption"
              color="textSecondary"
              isCentered
              maxFontSizeMultiplier={1.2}
              style={styles.caption}
            >
              {t(isHidden ? 'records.photo.hidden' : 'records.photo.missing')}
            </AppText>
          )}
        </>
      ) : (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          contentFit={fit}
          // The default disk cache would keep a copy of the photo after it is deleted.
          cachePolicy="memory"
          allowDownscaling={variant !== 'full'}
          accessibilityIgnoresInvertColors
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.input,
    overflow: 'hidden',
  },
  caption: { paddingHorizontal: SPACING.xs },
});
