import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatInteger } from '../../domain/labels';
import type { TaskStatus } from '../../state/useCancellableTask';
import { EmptyState } from '../ui/EmptyState';
import { ProgressPanel } from '../ui/ProgressPanel';
import { ScrollContent } from '../ui/ScrollContent';

interface TaskProgressProps {
  title: string;
  status: TaskStatus;
  onCancel: () => void;
}

/** A screen body for a backup or a check that works through the photos. */
export function TaskProgress({ title, status, onCancel }: TaskProgressProps): ReactElement {
  const { t } = useTranslation();
  const { progress, isCancelling } = status;
  const progressMessage = progress
    ? t('backup.progress.photos', {
        completed: formatInteger(progress.completedCount + 1),
        total: formatInteger(progress.totalCount),
      })
    : t('backup.progress.preparing');
  return (
    <ScrollContent>
      <EmptyState icon="images-outline" title={title} message={t('backup.progress.keepOpen')}>
        <ProgressPanel
          message={isCancelling ? t('backup.progress.cancelling') : progressMessage}
          progress={progress ? progress.completedCount / progress.totalCount : 0}
          onCancel={isCancelling ? undefined : onCancel}
        />
      </EmptyState>
    </ScrollContent>
  );
}
