import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatInteger } from '../../domain/labels';
import { formatPeriod } from '../../domain/sharePeriod';
import type { ShareRequest } from '../../types/share';
import type { MissingPhotosStep } from '../../types/shareStep';
import { Banner } from '../ui/Banner';
import { CardRow } from '../ui/CardRow';
import { ScrollContent } from '../ui/ScrollContent';
import { StepHeading } from './StepHeading';

interface MissingPhotosPromptProps {
  step: MissingPhotosStep;
  onSend: (request: ShareRequest) => void;
}

/** The step that asks before a report with missing photo files is built. */
export function MissingPhotosPrompt({
  step: { request, photoCount, period },
  onSend,
}: MissingPhotosPromptProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <StepHeading
        icon="image-outline"
        title={t('share.missingPhotos.title', { photos: formatInteger(photoCount) })}
        message={t('share.missingPhotos.message')}
      />
      <Banner
        icon="calendar-clear-outline"
        title={t('share.missingPhotos.period')}
        message={formatPeriod(period)}
      />
      <CardRow
        icon="paper-plane-outline"
        label={t('share.missingPhotos.send')}
        description={t('share.missingPhotos.sendDescription')}
        onPress={() => onSend({ ...request, allowsMissingPhotos: true })}
      />
    </ScrollContent>
  );
}
