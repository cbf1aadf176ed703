import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDateTime } from '../../domain/dateFormat';
import { toWallTime } from '../../domain/time';
import { confirmDeletion } from '../../state/dialog';
import { navigateBack } from '../../state/navigation';
import { useDraftField, type RecordForm } from '../../state/recordForm/form';
import { removePhoto, updatePhoto } from '../../state/recordForm/photos';
import { useToday } from '../../state/time';
import { useAction } from '../../state/useAction';
import { PhotoViewer } from '../photos/PhotoViewer';
import { SensitivePhotoSwitch } from '../photos/SensitivePhotoSwitch';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { WrapRow } from '../ui/WrapRow';

interface DraftPhotoViewerProps {
  form: RecordForm;
  initialIndex: number;
}

/** One of the form's photos, full screen, with its site, its sensitive switch and removal. */
export function DraftPhotoViewer({ form, initialIndex }: DraftPhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const photos = useDraftField(form, 'photos');
  const bodySites = useDraftField(form, 'bodySites');
  const [requestedIndex, setRequestedIndex] = useState(initialIndex);
  const index = Math.min(requestedIndex, photos.length - 1);
  const photo = photos[index];

  const [confirmRemoval] = useAction(async (fileName: string) => {
    const isConfirmed = await confirmDeletion(
      t('recordForm.photos.removeTitle'),
      t('recordForm.photos.removeMessage'),
    );
    if (!isConfirmed) return;
    navigateBack();
    await removePhoto(form, fileName);
  });

  // The last photo was removed, and the screen is closing.
  if (!photo) return null;

  const { fileName, exifTakenAt } = photo;
  const takenOn = exifTakenAt && formatDateTime(toWallTime(exifTakenAt), today);
  return (
    <PhotoViewer
      photo={photo}
      index={index}
      photoCount={photos.length}
      onIndexChange={setRequestedIndex}
      caption={takenOn ? t('records.photo.takenOn', { date: takenOn }) : undefined}
    >
      {bodySites.length > 1 && (
        <>
          <AppText variant="captionStrong" color="textSecondary">
            {t('recordForm.photos.assignment')}
          </AppText>
          <WrapRow>
            {[null, ...bodySites].map((bodySite) => (
              <Chip
                key={bodySite ?? 'all'}
                label={bodySite ? t(`body.sites.${bodySite}`) : t('records.allSites')}
                isSelected={bodySite === photo.bodySite}
                onPress={() => updatePhoto(form, fileName, { bodySite })}
              />
            ))}
          </WrapRow>
        </>
      )}
      <SensitivePhotoSwitch
        isOn={photo.isSensitive}
        onChange={(isSensitive) => updatePhoto(form, fileName, { isSensitive })}
      />
      <Button
        label={t('recordForm.photos.remove')}
        variant="danger"
        icon="trash-outline"
        onPress={() => confirmRemoval(fileName)}
      />
    </PhotoViewer>
  );
}
