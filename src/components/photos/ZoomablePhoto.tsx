import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '../../constants/layout';
import { applyZoomChange, INITIAL_ZOOM, MAX_ZOOM, type ZoomChange } from '../../domain/photoZoom';
import type { PhotoInput } from '../../types/photo';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { PhotoTile } from './PhotoTile';
import { usePinchAndDrag } from './usePinchAndDrag';

export type ViewerPhoto = Pick<PhotoInput, 'fileName' | 'width' | 'height' | 'isSensitive'>;

const PAN_STEP = 120;

// Looking left moves the photo to the right.
const PAN_BUTTONS = [
  { direction: 'left', change: { deltaX: PAN_STEP } },
  { direction: 'up', change: { deltaY: PAN_STEP } },
  { direction: 'down', change: { deltaY: -PAN_STEP } },
  { direction: 'right', change: { deltaX: -PAN_STEP } },
] as const;

/** A photo that fills the free height, with buttons for everything that a pinch or drag does. */
export function ZoomablePhoto({ photo }: { photo: ViewerPhoto }): ReactElement {
  const { t } = useTranslation();
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [zoom, setZoom] = useState(INITIAL_ZOOM);

  function changeZoom(change: ZoomChange): void {
    setZoom((current) => applyZoomChange(current, change, photo, viewport));
  }

  const responderProps = usePinchAndDrag(changeZoom);
  const transform = [
    { translateX: zoom.offsetX },
    { translateY: zoom.offsetY },
    { scale: zoom.scale },
  ];
  return (
    <>
      <View
        {...responderProps}
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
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
      <View style={styles.buttons}>
        {zoom.scale > 1 && (
          <ButtonRow>
            {PAN_BUTTONS.map(({ direction, change }) => (
              <Button
                key={direction}
                label={t(`records.photo.pan.${direction}`)}
                variant="secondary"
                onPress={() => changeZoom(change)}
              />
            ))}
          </ButtonRow>
        )}
        <ButtonRow>
          <Button
            label={t('records.photo.zoomOut')}
            variant="secondary"
            icon="remove"
            isDisabled={zoom.scale === 1}
            onPress={() => changeZoom({ scaleFactor: 0.5 })}
          />
          <Button
            label={t('records.photo.zoomIn')}
            variant="secondary"
            icon="add"
            isDisabled={zoom.scale === MAX_ZOOM}
            onPress={() => changeZoom({ scaleFactor: 2 })}
          />
        </ButtonRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 1, minHeight: 300, overflow: 'hidden' },
  photo: { borderRadius: 0, backgroundColor: 'transparent' },
  buttons: { gap: SPACING.sm, paddingHorizontal: GUTTER },
});
