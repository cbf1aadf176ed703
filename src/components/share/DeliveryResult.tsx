import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeliveryStatus } from '../../types/share';
import type { DeliveredStep } from '../../types/shareStep';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { ScrollContent } from '../ui/ScrollContent';
import { PartList } from './PartList';
import { StepHeading } from './StepHeading';

const STATUS_ICONS: Record<DeliveryStatus, IconName> = {
  sent: 'checkmark',
  saved: 'create-outline',
  cancelled: 'mail-unread-outline',
  mailOpened: 'mail-open-outline',
  sheetOpened: 'share-outline',
  sheetOpenedInsteadOfMail: 'share-outline',
};

/** The step after a hand-off. It says that a mail was sent only if the system reported so. */
export function DeliveryResult({ step }: { step: DeliveredStep }): ReactElement {
  const { t } = useTranslation();
  const { status, missingPhotoCount } = step;
  const { recipient } = step.job.request;
  const usedShareSheet = status === 'sheetOpened' || status === 'sheetOpenedInsteadOfMail';
  return (
    <ScrollContent style={{ justifyContent: 'center' }}>
      <StepHeading
        icon={STATUS_ICONS[status]}
        title={t(`share.delivery.${status}.title`)}
        message={t(`share.delivery.${status}.message`)}
      />
      {missingPhotoCount > 0 && (
        <Banner
          icon="image-outline"
          title={t('share.delivery.missingPhotosTitle', { photos: missingPhotoCount })}
          message={t('share.delivery.missingPhotos')}
        />
      )}
      {usedShareSheet && recipient !== null && (
        <Card style={{ gap: 0 }}>
          <AppText variant="caption" color="textSecondary">
            {t('share.recipient.label')}
          </AppText>
          <AppText variant="headline" selectable>
            {recipient}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('share.recipient.copyHint')}
          </AppText>
        </Card>
      )}
      <PartList step={step} />
    </ScrollContent>
  );
}
