import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PhotoZoom, Size, ZoomChange } from '../../domain/photoZoom';
import type { Photo } from '../../types/photo';
import { PhotoTile } from './PhotoTile';
import { usePinchAndDrag } from './usePinchAndDrag';

interface ZoomablePhotoProps {
  photo: Pick<Photo, 'fileName' | 'isSensitive'>;
  zoom: PhotoZoom;
  onZoomChange: (change: ZoomChange) => void;
  onResize: (viewport: Size) => void;
}

/** A photo that fills the free height. A parent scroll view would intercept its drags. */
export function ZoomablePhoto({
  photo,
  zoom,
  onZoomChange,
  onResize,
}: ZoomablePhotoProps): ReactElement {
  const responderProps = usePinchAndDrag(onZoomChange);
  const transform = [
    { translateX: zoom.offsetX },
    { translateY: zoom.offsetY },
    { scale: zoom.scale },
  ];
  return (
    <View
      {...responderProps}
      onLayout={({ nativeEvent }) => onResize(nativeEvent.layout)}
      style={styles.viewport}
    >
      <PhotoTile
        photo={photo}
        variant="full"
        fit="contain"
        isRevealed
        style={[StyleSheet.absoluteFill, styles.photo, { transform }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 1, minHeight: 240, overflow: 'hidden' },
  photo: { borderRadius: 0, backgroundColor: 'transparent' },
});
