import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ShareProgress } from '../../types/share';
import { Card } from '../ui/Card';
import { ProgressPanel } from '../ui/ProgressPanel';
import { ScrollContent } from '../ui/ScrollContent';
import { StepHeading } from './StepHeading';

/** The print module reports no progress, so the bar stays at this value while it runs. */
const RENDERING_FRACTION = 0.8;

function computeFraction(progress: ShareProgress): number {
  if (progress.stage === 'photos') {
    return (RENDERING_FRACTION * progress.readCount) / progress.photoCount;
  }
  return { loading: 0, rendering: RENDERING_FRACTION, opening: 1 }[progress.stage];
}

interface BuildProgressProps {
  progress: ShareProgress;
  /** Omit it if the screen shows キャンセル elsewhere. */
  onCancel?: () => void;
}

/** The step in which a PDF is built. */
export function BuildProgress({ progress, onCancel }: BuildProgressProps): ReactElement {
  const { t } = useTranslation();
  const isBuilt = progress.stage === 'opening';
  const message =
    progress.stage === 'photos'
      ? t('share.progress.photos', {
          readCount: progress.readCount,
          photoCount: progress.photoCount,
        })
      : t(`share.progress.${progress.stage}`);
  return (
    <ScrollContent style={{ justifyContent: 'center' }}>
      <StepHeading
        icon="document-text-outline"
        title={t(isBuilt ? 'share.progress.builtTitle' : 'share.progress.title')}
        message={t('share.progress.message')}
      />
      <Card>
        <ProgressPanel
          message={message}
          progress={computeFraction(progress)}
          onCancel={isBuilt ? undefined : onCancel}
        />
      </Card>
    </ScrollContent>
  );
}
