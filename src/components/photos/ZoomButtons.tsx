import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_ZOOM, type ZoomChange } from '../../domain/photoZoom';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

const PAN_STEP = 120;

// `direction` is the part of the photo that comes into view, so the offset has the opposite sign.
const PAN_BUTTONS = [
  { direction: 'left', change: { deltaX: PAN_STEP } },
  { direction: 'up', change: { deltaY: PAN_STEP } },
  { direction: 'down', change: { deltaY: -PAN_STEP } },
  { direction: 'right', change: { deltaX: -PAN_STEP } },
] as const;

interface ZoomButtonsProps {
  scale: number;
  onChange: (change: ZoomChange) => void;
}

/** Labelled buttons for everything that a pinch or drag does. */
export function ZoomButtons({ scale, onChange }: ZoomButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {scale > 1 && (
        <ButtonRow>
          {PAN_BUTTONS.map(({ direction, change }) => (
            <Button
              key={direction}
              label={t(`records.photo.pan.${direction}`)}
              variant="secondary"
              onPress={() => onChange(change)}
            />
          ))}
        </ButtonRow>
      )}
      <ButtonRow>
        <Button
          label={t('records.photo.zoomOut')}
          variant="secondary"
          icon="remove"
          isDisabled={scale === 1}
          onPress={() => onChange({ scaleFactor: 0.5 })}
        />
        <Button
          label={t('records.photo.zoomIn')}
          variant="secondary"
          icon="add"
          isDisabled={scale === MAX_ZOOM}
          onPress={() => onChange({ scaleFactor: 2 })}
        />
      </ButtonRow>
    </>
  );
}
