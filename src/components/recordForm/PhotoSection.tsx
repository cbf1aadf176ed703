import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_PHOTOS_PER_RECORD } from '../../constants/limits';
import { countFreePhotoSlots } from '../../domain/draftPhotos';
import { useDraftField, useFormState } from '../../state/recordForm/form';
import { addPhotos, type PhotoSource } from '../../state/recordForm/photos';
import { useAction } from '../../state/useAction';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { FieldError } from '../ui/FieldError';
import { Section } from '../ui/Section';
import { EarlierPhotos } from './EarlierPhotos';
import { ImportProgress } from './ImportProgress';
import { PhotoGrid } from './PhotoGrid';
import { PhotoProblems } from './PhotoProblems';
import type { FormSectionProps } from './sectionProps';

/** The record's photos, the camera and library buttons, and the earlier photos to frame by. */
export function PhotoSection({ form, error }: FormSectionProps): ReactElement {
  const { t } = useTranslation();
  const photos = useDraftField(form, 'photos');
  const progress = useFormState(form, (state) => state.importProgress);
  const isFull = useFormState(form, ({ draft }) => countFreePhotoSlots(draft) === 0);
  const [openPicker, isAdding] = useAction((source: PhotoSource) => addPhotos(form, source));
  const limit = MAX_PHOTOS_PER_RECORD;
  const buttonProps = {
    variant: 'secondary',
    size: 'large',
    isDisabled: isFull || isAdding,
  } as const;

  return (
    <Section
      title={t('recordForm.photos.title')}
      accessory={t('recordForm.photos.total', { total: photos.length, limit })}
    >
      <PhotoGrid photos={photos} />
      <FieldError error={error} />
      {progress && <ImportProgress {...progress} />}
      {!progress && !isAdding && <PhotoProblems form={form} />}
      <ButtonRow>
        <Button
          {...buttonProps}
          label={t('recordForm.photos.takePhoto')}
          icon="camera-outline"
          onPress={() => openPicker('camera')}
        />
        <Button
          {...buttonProps}
          label={t('recordForm.photos.pickPhotos')}
          icon="images-outline"
          onPress={() => openPicker('library')}
        />
      </ButtonRow>
      {photos.length === limit && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('recordForm.photos.full', { limit })}
        </AppText>
      )}
      <EarlierPhotos form={form} />
    </Section>
  );
}
