import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmDeletion } from '../../state/dialog';
import { useDraftField, useFormState, type RecordForm } from '../../state/recordForm/form';
import { removePendingPhotos, retryPendingPhotos } from '../../state/recordForm/photos';
import { useAction } from '../../state/useAction';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { RevealedStatus } from './RevealedStatus';

/** Explains a denied permission or a failed import, with the recovery actions for each. */
export function PhotoProblems({ form }: { form: RecordForm }): ReactElement {
  const { t } = useTranslation();
  const problem = useFormState(form, (state) => state.photoProblem);
  const pendingCount = useDraftField(form, 'pendingPhotos').length;
  const pendingTitle = t('recordForm.photos.pendingTitle', { total: pendingCount });
  const [openSettings] = useAction(form.dependencies.systemSettings.openAppSettings);
  const [retryImport] = useAction(() => retryPendingPhotos(form));
  const [cancelImport] = useAction(async () => {
    const isConfirmed = await confirmDeletion(
      t('recordForm.photos.removePendingTitle'),
      t('recordForm.photos.removeMessage'),
    );
    if (isConfirmed) await removePendingPhotos(form);
  });

  return (
    <>
      {problem === 'denied' && (
        <RevealedStatus message={t('recordForm.photos.deniedTitle')}>
          <Banner
            title={t('recordForm.photos.deniedTitle')}
            message={t('recordForm.photos.denied')}
          >
            <Button label={t('common.openSettings')} variant="secondary" onPress={openSettings} />
          </Banner>
        </RevealedStatus>
      )}
      {pendingCount > 0 && (
        <RevealedStatus message={pendingTitle}>
          <Banner
            title={pendingTitle}
            message={t(
              problem === 'diskFull'
                ? 'recordForm.photos.pendingDiskFull'
                : 'recordForm.photos.pendingFailed',
            )}
          >
            <ButtonRow>
              <Button
                label={t('recordForm.photos.removePending')}
                variant="secondary"
                onPress={cancelImport}
              />
              <Button label={t('common.retry')} onPress={retryImport} />
            </ButtonRow>
          </Banner>
        </RevealedStatus>
      )}
    </>
  );
}
