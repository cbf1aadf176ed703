import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../ui/Card';
import { ProgressPanel } from '../ui/ProgressPanel';
import { RevealedStatus } from './RevealedStatus';

/** Progress while the photo at the zero-based `index` is imported. */
export function ImportProgress({ index, total }: { index: number; total: number }): ReactElement {
  const { t } = useTranslation();
  const message = t('recordForm.photos.importing', { number: index + 1, total });
  return (
    <RevealedStatus message={message}>
      <Card>
        <ProgressPanel message={message} progress={index / total} />
      </Card>
    </RevealedStatus>
  );
}
