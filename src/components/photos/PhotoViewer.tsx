import { Stack } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { GUTTER, SPACING } from '../../constants/layout';
import { formatInteger } from '../../domain/labels';
import { applyZoomChange, INITIAL_ZOOM, type ZoomChange } from '../../domain/photoZoom';
import type { PhotoInput } from '../../types/photo';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ViewerScreen } from './ViewerScreen';
import { ZoomablePhoto } from './ZoomablePhoto';
import { ZoomButtons } from './ZoomButtons';

interface PhotoViewerProps {
  photo: Pick<PhotoInput, 'fileName' | 'width' | 'height' | 'isSensitive'>;
  /** The zero-based position of `photo` among `photoCount` photos. */
  index: number;
  photoCount: number;
  onIndexChange: (index: number) => void;
  /** The date and site. */
  caption?: string;
  /** More controls for this photo, under the viewer's own. */
  children?: ReactNode;
}

/** A whole screen that shows one photo, even a sensitive one. */
export function PhotoViewer({
  photo,
  index,
  photoCount,
  onIndexChange,
  caption,
  children,
}: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [zoom, setZoom] = useState(INITIAL_ZOOM);

  function changeZoom(change: ZoomChange): void {
    setZoom((current) => applyZoomChange(current, change, photo, viewport));
  }

  function changeIndex(nextIndex: number): void {
    setZoom(INITIAL_ZOOM);
    onIndexChange(nextIndex);
  }

  const position = { number: formatInteger(index + 1), total: formatInteger(photoCount) };
  return (
    <ViewerScreen title={t('records.photo.position', position)}>
      {/* From iOS 26 the back swipe starts anywhere, so dragging a zoomed photo would trigger it. */}
      <Stack.Screen options={{ gestureEnabled: zoom.scale === 1 }} />
      <ZoomablePhoto photo={photo} zoom={zoom} onZoomChange={changeZoom} onResize={setViewport} />
      <ScrollView bounces={false} style={styles.panel} contentContainerStyle={styles.controls}>
        {caption ? (
          <AppText variant="control" color="textSecondary" isCentered>
            {caption}
          </AppText>
        ) : null}
        <ZoomButtons scale={zoom.scale} onChange={changeZoom} />
        {photoCount > 1 && (
          <ButtonRow>
            <Button
              label={t('records.photo.previous')}
              variant="secondary"
              icon="chevron-back"
              isDisabled={index === 0}
              onPress={() => changeIndex(index - 1)}
            />
            <Button
              label={t('records.photo.next')}
              variant="secondary"
              trailingIcon="chevron-forward"
              isDisabled={index === photoCount - 1}
              onPress={() => changeIndex(index + 1)}
            />
          </ButtonRow>
        )}
        {children}
      </ScrollView>
    </ViewerScreen>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0 },
  controls: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingVertical: SPACING.md },
});
